import { createHash, randomUUID } from 'node:crypto';
import { sql } from 'kysely';
import groupBy from 'lodash/groupBy.js';
import keyBy from 'lodash/keyBy.js';
import sortBy from 'lodash/sortBy.js';
import sumBy from 'lodash/sumBy.js';
import uniq from 'lodash/uniq.js';
import { isNear } from '#domain/accounting/bankLines.js';
import { totalOf } from '#domain/accounting/calls.js';
import { parisDateOf } from '#domain/dates.js';
import { anyOf } from '#server/db/anyOf.js';
import { inChunks } from '#server/features/bank/chunks.js';
import { actThenTell, noteUntold } from '#server/features/bank/telling.js';
import { requireBuilding } from '#server/features/buildings/index.js';
import { receive } from '#server/features/money/index.js';
import { ApiError, invalidFields } from '#server/http/errors.js';
import { applyDebitLines } from './debits.js';
import { findEnteredReceipts } from './receipts.js';

/** @import { Confirmation, Confirmed, Decision, Refusal } from '#domain/schemas/money/bankLines.js' */
/** @import { Db } from '#server/db/database.js' */
/** @import { Tables } from '#server/db/tables/index.js' */
/** @import { Act } from '#server/features/bank/telling.js' */
/** @import { Portal } from '#server/portal.js' */

/** @typedef {ReturnType<typeof normalise>} Wanted */
/** @typedef {Wanted & { line: import('kysely').Selectable<Tables['bankLines']> }} Accepted */

/** @param {Decision} decision */
function normalise({ id, shares = [], receiptIds = [], debitIds = [] }) {
  const lower = (/** @type {string} */ text) => text.toLowerCase();
  const wanted = {
    shares: shares.map((share) => ({
      ownerAccountId: lower(share.ownerAccountId),
      amountCents: share.amountCents,
      callIds: (share.callIds ?? []).map(lower),
    })),
    receiptIds: uniq(receiptIds.map(lower)).sort(),
    debitIds: uniq(debitIds.map(lower)).sort(),
  };
  // The calls that a proposal names change once it is confirmed; whose money it is does not.
  const owners = wanted.shares.map(({ ownerAccountId, amountCents }) => `${ownerAccountId} ${amountCents}`).sort();
  const digest = createHash('sha256').update(JSON.stringify({ ...wanted, shares: owners }));
  return { id: lower(id), ...wanted, digest: digest.digest('base64url') };
}

/**
 * Refuses the whole request for what no change of state could explain.
 * @param {Wanted} wanted
 * @param {{ amountCents: number, kind: string }} line
 */
function assertSound({ id, shares, receiptIds, debitIds }, { amountCents, kind }) {
  if (kind === 'payout') {
    throw new ApiError(
      400,
      'payout_not_a_receipt',
      `Line ${id} is Stripe’s payout, of cards that are already counted.`,
    );
  }
  const isOfReceipts = shares.length + receiptIds.length > 0;
  if (isOfReceipts === debitIds.length > 0 || (isOfReceipts && amountCents <= 0))
    throw invalidFields({ lines: 'invalid' });
  if (!isOfReceipts) return;
  if (receiptIds.length > 0 ? totalOf(shares) >= amountCents : totalOf(shares) !== amountCents) {
    throw new ApiError(400, 'shares_differ', `The shares of line ${id} do not add up to its ${amountCents} cents.`);
  }
}

/**
 * Sorts the decisions into those that can be carried out and those that something has overtaken.
 * @param {Db} trx
 * @param {string} buildingId
 * @param {Wanted[]} decisions
 * @param {Set<string>} seenIds
 */
async function screen(trx, buildingId, decisions, seenIds) {
  const lines = await trx
    .selectFrom('bankLines')
    .selectAll()
    .where('id', '=', anyOf(decisions.map(({ id }) => id)))
    .execute();
  const accountIds = decisions.flatMap(({ shares }) => shares.map(({ ownerAccountId }) => ownerAccountId));
  const accounts = await trx
    .selectFrom('ownerAccounts')
    .select(['id', 'buildingId', 'mergedInto'])
    .where('id', '=', anyOf(accountIds))
    .execute();
  const ownerIds = new Set(
    accounts.filter((one) => one.buildingId === buildingId && !one.mergedInto).map(({ id }) => id),
  );
  const groupIds = decisions.flatMap(({ receiptIds }) => receiptIds);
  const entered = await findEnteredReceipts(trx, buildingId, lines, { accountIds, groupIds });
  const free = new Map(entered.map((receipt) => [receipt.id, receipt]));
  const unseen = entered.filter(({ id }) => !seenIds.has(id));
  const lineById = keyBy(lines, 'id');

  /** @param {Accepted} decision @returns {Refusal | 'repeated' | undefined} */
  function obstacleTo({ line, shares, receiptIds, digest }) {
    if (!line || line.buildingId !== buildingId) return 'lineGone';
    if (line.status !== 'open') return line.decision === digest ? 'repeated' : 'decidedOtherwise';
    if (shares.some(({ ownerAccountId }) => !ownerIds.has(ownerAccountId))) return 'ownerGone';
    const receipts = receiptIds.flatMap((id) => free.get(id) ?? []);
    const isWhole = receipts.length === receiptIds.length && totalOf(receipts) + totalOf(shares) === line.amountCents;
    if (receiptIds.length > 0 && !isWhole) return 'receiptGone';
    const isRepeated = shares.some(({ ownerAccountId, amountCents }) =>
      unseen.some(
        (one) => one.amountCents === amountCents && one.ownerAccountIds.includes(ownerAccountId) && isNear(one, line),
      ),
    );
    if (isRepeated) return 'receiptEntered';
    for (const id of receiptIds) free.delete(id);
    return undefined;
  }
  return decisions.map((wanted) => {
    const decision = { ...wanted, line: lineById[wanted.id] };
    return { decision, obstacle: obstacleTo(decision) };
  });
}

/**
 * Each share is a receipt of its own, so that one cheque of a deposit can bounce. None quotes the bank's wording, since
 * the owner reads it.
 * @param {Db} trx
 * @param {Portal} portal
 * @param {Act} act
 * @param {Accepted[]} decisions
 */
async function createReceipts(trx, portal, act, decisions) {
  const today = parisDateOf(portal.now());
  const receipts = decisions.flatMap(({ line, shares }) =>
    shares.map((share) => ({
      ...share,
      id: randomUUID(),
      line,
      date: line.date < today ? line.date : today,
      method: /** @type {'cheque' | 'transfer'} */ (line.kind === 'cheques' ? 'cheque' : 'transfer'),
    })),
  );
  if (receipts.length === 0) return;
  for (const alike of Object.values(groupBy(receipts, ({ date, method }) => `${date} ${method}`))) {
    const [{ line, date, method }] = alike;
    await receive(trx, portal, {
      buildingId: line.buildingId,
      method,
      date,
      recordedBy: act.staffId,
      arrivals: alike.map(({ id, ownerAccountId, amountCents }) => ({ id, parts: [{ ownerAccountId, amountCents }] })),
      namedIds: alike.flatMap(({ callIds }) => callIds),
    });
  }
  const paymentIds = receipts.map(({ id }) => id);
  await sql`
    insert into bank_line_receipts (line_id, group_id, is_created)
    select line_id, (select group_id from payments where id = payment_id), true
    from unnest(${receipts.map(({ line }) => line.id)}::uuid[], ${paymentIds}::uuid[]) as made (line_id, payment_id)`.execute(
    trx,
  );
  await noteUntold(trx, portal, act, { paymentIds, isReversal: false });
}

/**
 * @param {Db} trx
 * @param {Portal} portal
 * @param {Act} act
 * @param {Accepted[]} decisions
 * @returns {Promise<Accepted[]>} Those that were carried out.
 */
async function carryOut(trx, portal, act, decisions) {
  const isOfDebit = (/** @type {Accepted} */ { debitIds }) => debitIds.length > 0;
  const debits = await applyDebitLines(trx, portal, act, decisions.filter(isOfDebit));
  const done = [...decisions.filter((decision) => !isOfDebit(decision)), ...debits];
  await createReceipts(trx, portal, act, done);
  const links = done.flatMap(({ id, receiptIds }) => receiptIds.map((groupId) => ({ id, groupId })));
  await sql`
    with linked as (
      insert into bank_line_receipts (line_id, group_id, is_created)
      select *, false
      from unnest(${links.map(({ id }) => id)}::uuid[], ${links.map(({ groupId }) => groupId)}::uuid[])
    )
    update bank_lines set status = 'confirmed', decided_at = ${portal.now()},
      decision = (${done.map(({ digest }) => digest)}::text[])[array_position(${done.map(({ id }) => id)}::uuid[], id)]
    where id = any(${done.map(({ id }) => id)}::uuid[])`.execute(trx);
  return done;
}

/**
 * Confirms lines. Each is recorded with its receipts or not at all, so sending the request again finishes the work.
 * @param {Portal} portal
 * @param {string} staffId
 * @param {string} id The building's.
 * @param {Confirmation} confirmation
 * @returns {Promise<Confirmed>}
 */
export async function confirmLines(portal, staffId, id, { lines, seen }) {
  const { id: buildingId } = await requireBuilding(portal.db, id);
  const decisions = lines.map(normalise);
  const ids = decisions.map((decision) => decision.id);
  if (new Set(ids).size < ids.length) throw invalidFields({ lines: 'invalid' });
  const facts = await portal.db
    .selectFrom('bankLines')
    .select(['id', 'date', 'amountCents', 'kind'])
    .where('id', '=', anyOf(ids))
    .execute();
  const factsById = keyBy(facts, 'id');
  for (const decision of decisions) if (factsById[decision.id]) assertSound(decision, factsById[decision.id]);
  const seenIds = new Set([...(seen?.receiptIds ?? []), ...decisions.flatMap(({ receiptIds }) => receiptIds)]);

  // In the order in which the money moved, so that a return follows its credit.
  const inOrder = sortBy(decisions, [(one) => factsById[one.id]?.date, (one) => factsById[one.id]?.amountCents < 0]);
  const outcomes = await actThenTell(portal, staffId, (act) =>
    inChunks(portal, buildingId, inOrder, async (trx, some) => {
      const screened = await screen(trx, buildingId, some, seenIds);
      const accepted = screened.flatMap(({ decision, obstacle }) => (obstacle ? [] : decision));
      const done = new Set(await carryOut(trx, portal, act, accepted));
      return screened.map(({ decision, obstacle }) => ({
        id: decision.id,
        outcome: obstacle ?? /** @type {'confirmed' | Refusal} */ (done.has(decision) ? 'confirmed' : 'debitChanged'),
      }));
    }),
  ).then((chunks) => chunks.flat());
  return {
    confirmedCount: sumBy(outcomes, ({ outcome }) => Number(outcome === 'confirmed')),
    repeatedCount: sumBy(outcomes, ({ outcome }) => Number(outcome === 'repeated')),
    refused: outcomes.flatMap(({ outcome, ...line }) =>
      outcome === 'confirmed' || outcome === 'repeated' ? [] : { ...line, reason: outcome },
    ),
  };
}
