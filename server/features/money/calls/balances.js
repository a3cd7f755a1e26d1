import { sql } from 'kysely';
import { totalOf } from '#domain/calls.js';
import { parisDateOf } from '#domain/dates.js';
import { MAX_CALLS_PER_PAYMENT } from '#domain/payments.js';
import { callTakingCredit } from '#domain/settlement.js';
import { accountVisibleTo, isOfLot } from '#server/features/buildings/index.js';
import { selectOwnStandings } from '#server/features/money/ledger/standing.js';
import { moneyVisibleTo } from '#server/features/money/visibility.js';
import { acceptsCards, isOfGroup } from './queries.js';
import { idsOf } from './status.js';
import { IS_UNPAID } from './summary.js';

/** @import { RawBuilder } from 'kysely' */

/**
 * Where a co-owner stands on each account that has an unpaid call or credit.
 * @param {import('#server/portal.js').Portal} portal
 * @param {import('#server/http/fastify.js').SignedInUser} user
 * @param {import('#domain/schemas/calls.js').BalanceQuery} filters
 */
export async function listBalances(portal, user, { lotId, groupId }) {
  const today = parisDateOf(portal.now());
  /** @type {RawBuilder<boolean>} */
  const only = sql`${lotId ? isOfLot('calls.holdingId', lotId) : sql`true`} and ${groupId ? isOfGroup(user, groupId) : sql`true`}`;
  const accounts = await portal.db
    .selectFrom(selectOwnStandings(user.id, sql`${today}::date`, only).as('standing'))
    .innerJoin('ownerAccounts', 'ownerAccounts.id', 'standing.ownerAccountId')
    .innerJoin('buildings', 'buildings.id', 'ownerAccounts.buildingId')
    .selectAll('standing')
    .select(['ownerAccounts.name as ownerName', 'reference', accountVisibleTo(user, 'ownerAccounts.id').as('isMember')])
    .select(['buildingId', 'buildings.name as buildingName', 'iban', 'cardPayee'])
    .$if(Boolean(lotId || groupId), (query) => query.where(sql`due_cents + processing_cents`, '>', 0))
    .orderBy('nextDueDate')
    .orderBy('buildings.name')
    .execute();
  const unpaid = await portal.db
    .selectFrom('calls')
    .select(['id', 'ownerAccountId', 'amountCents', 'heldCents', 'dueDate', 'status', 'attemptId'])
    .where((eb) => eb.and([IS_UNPAID, moneyVisibleTo(user, 'calls'), only]))
    .orderBy('dueDate')
    .orderBy('id')
    .execute();

  const items = accounts.map((account) => {
    const calls = unpaid.filter(({ ownerAccountId }) => ownerAccountId === account.ownerAccountId);
    const payable = calls.filter(({ status }) => status !== 'processing').slice(0, MAX_CALLS_PER_PAYMENT);
    const attempted = calls.filter(({ attemptId }) => attemptId);
    return {
      ...account,
      isMember: Boolean(account.isMember),
      acceptsCards: acceptsCards(portal, account),
      attemptedCents: attempted.reduce((total, { amountCents, heldCents }) => total + amountCents - heldCents, 0),
      dueNowCallIds: idsOf(payable.filter(({ dueDate }) => dueDate <= today)),
      payableCallIds: idsOf(payable),
      payableCents: totalOf(payable) - (callTakingCredit(payable, account.creditCents) ? account.creditCents : 0),
    };
  });
  return { items, next: null };
}
