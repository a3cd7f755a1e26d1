import { sql } from 'kysely';
import { MAX_CALLS_PER_PAYMENT } from '#domain/accounting/payments.js';
import { chargeFor, payableOf } from '#domain/accounting/standing.js';
import { parisDateOf } from '#domain/dates.js';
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
 * @param {import('#domain/schemas/money/calls.js').BalanceQuery} filters
 */
export async function listBalances(portal, user, { lotId, groupId }) {
  const today = parisDateOf(portal.now());
  /** @type {RawBuilder<boolean>} */
  const only = sql`${lotId ? isOfLot('calls.holdingId', lotId) : sql`true`} and ${groupId ? isOfGroup(user, groupId) : sql`true`}`;
  /** @type {RawBuilder<number>} */
  const attempted = sql`(
    select coalesce(sum(amount_cents - held_cents), 0)::bigint from calls
    where calls.owner_account_id = standing.owner_account_id and attempt_id is not null
      and ${IS_UNPAID} and ${moneyVisibleTo(user, 'calls')} and ${only})`;
  const accounts = await portal.db
    .selectFrom(selectOwnStandings(user, sql`${today}::date`, only).as('standing'))
    .innerJoin('ownerAccounts', 'ownerAccounts.id', 'standing.ownerAccountId')
    .innerJoin('buildings', 'buildings.id', 'ownerAccounts.buildingId')
    .selectAll('standing')
    .select(attempted.as('attemptedCents'))
    .select(['ownerAccounts.name as ownerName', 'reference', accountVisibleTo(user, 'ownerAccounts.id').as('isMember')])
    .select(['buildingId', 'buildings.name as buildingName', 'iban', 'accountHolder', 'cardPayee', 'cardProblem'])
    .$if(Boolean(lotId || groupId), (query) => query.where(sql`due_cents + processing_cents`, '>', 0))
    .orderBy('nextDueDate')
    .orderBy('buildings.name')
    .execute();

  const items = accounts.map((account) => {
    const payable = payableOf(account).slice(0, MAX_CALLS_PER_PAYMENT);
    return {
      ...account,
      isMember: Boolean(account.isMember),
      acceptsCards: acceptsCards(portal, account),
      payableCallIds: idsOf(payable),
      payableCents: chargeFor(payable, account.creditCents),
    };
  });
  return { items, next: null };
}
