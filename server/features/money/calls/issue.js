import { randomUUID } from 'node:crypto';
import { sql } from 'kysely';
import uniq from 'lodash/uniq.js';
import { callRules } from '#domain/accounting/calls.js';
import { anyOf } from '#server/db/anyOf.js';
import { assertNotArchived, holdingOn, lockLot } from '#server/features/buildings/index.js';
import { postCalls } from '#server/features/money/ledger/post.js';
import { settleAccounts } from '#server/features/money/ledger/settle.js';
import { openNotices } from '#server/features/money/notices/open.js';
import { notify } from '#server/features/notifications/index.js';
import { isAlreadyCreated } from '#server/http/createOnce.js';
import { assertValid } from '#server/http/errors.js';
import { coveredByCredit } from './covered.js';
import { findCall, selectDues } from './queries.js';
import { idsOf } from './status.js';

/** @import { BreakdownLine, Call, NewCall } from '#domain/schemas/money/calls.js' */
/** @import { Db } from '#server/db/database.js' */
/** @import { Act } from '#server/features/money/notices/open.js' */
/** @import { SignedInUser } from '#server/http/fastify.js' */
/** @import { Portal } from '#server/portal.js' */

/**
 * One amount of a building's call, with each holding's shares and part in the order of the holdings.
 * @typedef {Omit<BreakdownLine, 'shares' | 'amountCents'> & { nature?: Call['nature'], shares: number[], parts: number[] }} SplitLine
 */

/** @typedef {{ label: string, dueDate: string, issuedBy: string | null, nature?: Call['nature'] }} Terms */

/** Credit may have settled one of an owner's new calls, whose others will be debited. @type {import('kysely').RawBuilder<boolean>} */
const IS_NOT_BESIDE_DEBIT = sql`(status <> 'paid' or not exists (select from calls as other
  where other.owner_account_id = calls.owner_account_id and other.batch_id = calls.batch_id and other.debit_id is not null))`;

/**
 * Lets credit settle new calls, sends each account its notice, and tells each person once. An opening balance is no
 * news to its owner.
 * @param {Db} trx
 * @param {Portal} portal
 * @param {{ id: string, ownerAccountId: string }[]} calls
 * @param {Terms & Omit<Act, 'callIds'>} act
 * @returns {Promise<string[]>} The addresses that get a notice by e-mail.
 */
async function announce(trx, portal, calls, act) {
  const { label, dueDate, issuedBy } = act;
  await settleAccounts(trx, portal, uniq(calls.map(({ ownerAccountId }) => ownerAccountId)));
  if (act.kind === 'opening') return [];
  const mailedTo = await openNotices(trx, portal, { ...act, callIds: idsOf(calls) });
  const dues = selectDues(trx).where('id', '=', anyOf(idsOf(calls)));
  // Whoever has a call of this act to pay themselves is asked for that one; the others are told of their debit.
  const dedupeKey = randomUUID();
  const debited = dues.where('debitId', 'is not', null);
  const debit = await debited.select('debitOn').limit(1).executeTakeFirst();
  const shared = { exceptUserId: issuedBy, mailedTo, ...(debit && { dedupeKey }) };
  await notify(trx, portal, {
    ...shared,
    kind: 'callIssued',
    to: { dues: dues.where('debitId', 'is', null).where(IS_NOT_BESIDE_DEBIT), covered: coveredByCredit },
    targetType: 'call',
    params: { label, dueDate },
  });
  if (debit?.debitOn) {
    const params = { label, dueDate: debit.debitOn, status: /** @type {const} */ ('debited') };
    await notify(trx, portal, { ...shared, kind: 'callIssued', to: { dues: debited }, targetType: 'call', params });
  }
  return mailedTo;
}

/**
 * @param {Db} trx
 * @param {import('kysely').RawBuilder<unknown>} insert
 */
async function insertAndPost(trx, insert) {
  /** @type {import('kysely').RawBuilder<{ id: string, ownerAccountId: string, holdingId: string | null, buildingId: string }>} */
  const query = sql`${insert} returning id, owner_account_id, holding_id, building_id`;
  const { rows } = await query.execute(trx);
  await assertNotArchived(trx, uniq(rows.map(({ buildingId }) => buildingId)));
  await postCalls(trx, sql`id = any(${idsOf(rows)}::uuid[])`);
  return rows;
}

/**
 * Adds a batch's calls, or one call, in one statement, and neither settles them nor tells anyone. An amount of zero gets
 * no call. The caller holds the building's lock, and gives the holdings of the due date.
 * @param {Db} trx
 * @param {Portal} portal
 * @param {Terms & { holdingIds: string[], amounts: number[] }
 *   & ({ id: string, batchId?: undefined, lines?: undefined } | { id?: undefined, batchId: string, lines?: SplitLine[] })} issue
 */
export function insertCalls(trx, portal, { id, batchId, holdingIds, amounts, lines, ...terms }) {
  const { label, dueDate, issuedBy, nature = 'other' } = terms;
  const insert = sql`
    with breakdowns as (
      select part.rank, jsonb_agg(
        facts || jsonb_build_object('shares', part.shares, 'amountCents', part.cents) order by lines.rank
      ) as breakdown
      from (
        select rank, line - 'shares' - 'parts' as facts, line -> 'shares' as shares, line -> 'parts' as parts
        from jsonb_array_elements(${JSON.stringify(lines ?? [])}::jsonb) with ordinality as lines (line, rank) offset 0
      ) as lines,
      rows from (jsonb_array_elements(lines.shares), jsonb_array_elements(lines.parts))
        with ordinality as part (shares, cents, rank)
      where part.shares::numeric > 0
      group by part.rank
    )
    insert into calls
      (id, owner_account_id, holding_id, building_id, amount_cents, breakdown, label, nature, due_date, batch_id,
        issued_by, created_at)
    select
      coalesce(${id ?? null}::uuid, gen_random_uuid()), holdings.owner_account_id, holdings.id, lots.building_id,
      wanted.cents::int, breakdown, ${label}, ${nature}, ${dueDate}::date, ${batchId ?? null}::uuid,
      ${batchId ? null : issuedBy}::uuid, ${portal.now()}::timestamptz
    from rows from (
      json_array_elements_text(${JSON.stringify(holdingIds)}::json), json_array_elements_text(${JSON.stringify(amounts)}::json)
    ) with ordinality as wanted (holding_id, cents, rank)
    left join breakdowns using (rank)
    join holdings on holdings.id = wanted.holding_id::uuid
    join lots on lots.id = holdings.lot_id
    where wanted.cents::int > 0`;
  return insertAndPost(trx, insert);
}

/** @type {(...args: Parameters<typeof insertCalls>) => Promise<string[]>} */
export const issueCalls = async (trx, portal, issue) =>
  announce(trx, portal, await insertCalls(trx, portal, issue), issue);

/**
 * @typedef {{ id?: string, ownerAccountId: string, amountCents: number, breakdown?: BreakdownLine[] }} AccountCall
 * @typedef {Terms & { kind: Call['kind'], batchId?: string, calls: AccountCall[] }} AccountCalls Calls about whole accounts, and no lot.
 */

/**
 * Neither settles them nor tells anyone. The caller holds the building's lock.
 * @param {Db} trx
 * @param {Portal} portal
 * @param {AccountCalls} issue
 */
const insertAccountCalls = (trx, portal, { kind, batchId, label, dueDate, issuedBy, nature = 'other', calls }) =>
  insertAndPost(
    trx,
    sql`
      insert into calls
        (id, owner_account_id, building_id, amount_cents, kind, label, nature, breakdown, batch_id, due_date, issued_by, created_at)
      select coalesce(given.id, gen_random_uuid()), owner_accounts.id, building_id, "amountCents", ${kind}, ${label}, ${nature},
        breakdown, ${batchId ?? null}::uuid, ${dueDate}::date, ${issuedBy}::uuid, ${portal.now()}::timestamptz
      from jsonb_to_recordset(${JSON.stringify(calls)}::jsonb)
        as given (id uuid, "ownerAccountId" uuid, "amountCents" integer, breakdown jsonb)
      join owner_accounts on owner_accounts.id = "ownerAccountId"`,
  );

/**
 * The caller holds the building's lock.
 * @param {Db} trx
 * @param {Portal} portal
 * @param {AccountCalls & Pick<Act, 'credits'>} issue Its credits, already received, get their notices with the calls.
 */
export const issueAccountCalls = async (trx, portal, issue) =>
  announce(trx, portal, await insertAccountCalls(trx, portal, issue), issue);

/** @param {Portal} portal @param {SignedInUser} user @param {NewCall} values */
export async function issueCall(portal, user, values) {
  assertValid(values, callRules);
  const { id = randomUUID(), lotId, label, amountCents, dueDate, nature } = values;
  await portal.db.transaction().execute(async (trx) => {
    const read = () => findCall({ ...portal, db: trx }, user, id);
    const creation = { id, userId: user.id, content: { lotId, label, amountCents, dueDate, nature }, read };
    if (await isAlreadyCreated(trx, { table: 'calls', creatorColumn: 'issuedBy', ...creation })) return;
    await lockLot(trx, lotId);
    const { holdingId } = await trx
      .selectNoFrom(holdingOn(sql.val(lotId), sql.val(dueDate)).as('holdingId'))
      .executeTakeFirstOrThrow();
    const terms = { label: label.trim(), dueDate, nature, issuedBy: user.id };
    await issueCalls(trx, portal, { id, ...terms, holdingIds: [holdingId], amounts: [amountCents] });
  });
  return findCall(portal, user, id);
}
