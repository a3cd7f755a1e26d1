import { addDays, parisDateOf } from '#domain/dates.js';
import { FILE_DAYS } from '#domain/accounting/debits.js';
import { anyOf } from '#server/db/anyOf.js';
import { isNotArchived } from '#server/features/buildings/index.js';
import { idsOf } from '#server/features/money/calls/status.js';
import { IS_UNPAID } from '#server/features/money/calls/summary.js';
import { openNoticesOfCalls } from '#server/features/money/notices/open.js';
import { mailAbout } from './mail.js';
import { findAnnounced } from './queries.js';
import { releaseCalls } from './reserve.js';

/** @import { Db } from '#server/db/database.js' */
/** @import { Portal } from '#server/portal.js' */

/**
 * Gives up the announced debits that cannot go as announced, and says so in a new notice of their calls. That notice
 * announces another debit if there is still a mandate, unless the firm let the date go by. The caller holds the lock.
 * @param {Db} trx
 * @param {Portal} portal
 * @param {Parameters<typeof findAnnounced>[1]} scope
 */
export async function dropStaleDebits(trx, portal, scope) {
  const missedBefore = addDays(parisDateOf(portal.now()), -FILE_DAYS);
  for (const debit of await findAnnounced(trx, scope)) {
    const { id, date, announcedCents, calls, callIds, mandateId } = debit;
    const isMissed = date < missedBefore;
    if (!debit.isStale && !isMissed) continue;
    await trx.updateTable('debits').set({ status: 'dropped' }).where('id', '=', id).execute();
    await releaseCalls(trx, [id]);
    if (calls.length > 0) {
      const news = { event: /** @type {const} */ ('dropped'), date, amountCents: announcedCents };
      await openNoticesOfCalls(trx, portal, idsOf(calls), { news, asksToPay: isMissed });
      continue;
    }
    // Of calls that were cancelled, the owner has had word already.
    const kept = trx
      .selectFrom('calls')
      .select('id')
      .where('id', '=', anyOf(callIds))
      .where('status', '<>', 'cancelled');
    if (await kept.executeTakeFirst()) await mailAbout(trx, portal, { event: 'needless', mandateId, debitId: id });
  }
}

/**
 * Announces the calls that were issued before this account's mandate covered them. Late ones stay the owner's to pay.
 * @param {Db} trx
 * @param {Portal} portal
 * @param {string} accountId
 */
export async function announceUpcoming(trx, portal, accountId) {
  const calls = await trx
    .selectFrom('calls')
    .innerJoin('mandates', 'mandates.ownerAccountId', 'calls.ownerAccountId')
    .select('calls.id')
    .where('calls.ownerAccountId', '=', accountId)
    .where('mandates.endedAt', 'is', null)
    .where(isNotArchived('calls.buildingId'))
    .where(IS_UNPAID)
    .where('dueDate', '>=', parisDateOf(portal.now()))
    .where('attemptId', 'is', null)
    .where('debitId', 'is', null)
    .execute();
  if (calls.length > 0) await openNoticesOfCalls(trx, portal, idsOf(calls));
}
