import { anyOf } from '#server/db/anyOf.js';
import { accountVisibleTo } from '#server/features/buildings/index.js';
import { DECLINED_PAYER } from './calls/queries.js';
import { eraseMandates, exportMandates } from './debits/personalData.js';
import { eraseNoticeAddress, exportNotices } from './notices/personalData.js';
import { moneyVisibleTo } from './visibility.js';

/** @import { Db } from '#server/db/database.js' */
/** @import { Portal } from '#server/portal.js' */

/**
 * The law keeps a payment's amount, date and reference. Who paid, why a card was declined and staff's notes go.
 * @param {Db} trx
 * @param {Portal} portal
 * @param {{ userId: string, pastAndPresentHoldingIds: string[] }} account
 */
export async function erasePersonalData(trx, portal, { userId, pastAndPresentHoldingIds }) {
  await eraseMandates(trx, portal, userId);
  const declined = trx
    .selectFrom('payments')
    .select('callId')
    .where('userId', '=', userId)
    .where('status', '=', 'failed');
  await trx.updateTable('cardAttempts').set({ userId: null }).where('userId', '=', userId).execute();
  await trx
    .updateTable('calls')
    .set({ decline: null })
    .where('id', 'in', declined)
    .where(DECLINED_PAYER, '=', userId)
    .execute();
  // A cheque or a transfer names no account, so any of them on the person's lots may be theirs.
  await trx
    .updateTable('payments')
    .set({ note: null, reversalReason: null })
    .where((eb) =>
      eb('userId', '=', userId).or(
        eb('userId', 'is', null).and(
          eb('holdingId', '=', anyOf(pastAndPresentHoldingIds)).or(
            accountVisibleTo({ id: userId, role: 'coowner' }, 'ownerAccountId'),
          ),
        ),
      ),
    )
    .where((eb) => eb('note', 'is not', null).or('reversalReason', 'is not', null))
    .execute();
  await trx
    .updateTable('accountEntries')
    .set({ note: null })
    .where(accountVisibleTo({ id: userId, role: 'coowner' }, 'ownerAccountId'))
    .where('note', 'is not', null)
    .execute();
  await trx.updateTable('payments').set({ userId: null, decline: null }).where('userId', '=', userId).execute();
  await eraseNoticeAddress(trx, userId);
}

/**
 * The calls, payments, entries and notices that the user may see, and the payments that they made for lots that they have lost.
 * @param {Db} db
 * @param {string} userId
 */
export async function exportPersonalData(db, userId) {
  const owner = /** @type {const} */ ({ id: userId, role: 'coowner' });
  const calls = await db
    .selectFrom('calls')
    .leftJoin('holdings', 'holdings.id', 'calls.holdingId')
    .select(['calls.id', 'lotId', 'label', 'amountCents', 'dueDate', 'status', 'paidAt'])
    .where(moneyVisibleTo(owner, 'calls'))
    .orderBy('dueDate')
    .execute();
  const selectPayments = db
    .selectFrom('payments')
    .select(['id', 'callId', 'amountCents', 'method', 'status', 'date', 'reference'])
    .select((eb) => eb.case().when('userId', '=', userId).then(eb.ref('decline')).end().as('decline'));
  const payments = await selectPayments
    .where(moneyVisibleTo(owner, 'payments'))
    .union(selectPayments.where('userId', '=', userId))
    .orderBy('date')
    .execute();
  const entries = await db
    .selectFrom('accountEntries')
    .select(['ownerAccountId', 'date', 'kind', 'label', 'method', 'amountCents'])
    .where(accountVisibleTo(owner, 'ownerAccountId'))
    .orderBy('date')
    .orderBy('position')
    .execute();
  return { calls, payments, entries, notices: await exportNotices(db, userId), ...(await exportMandates(db, userId)) };
}
