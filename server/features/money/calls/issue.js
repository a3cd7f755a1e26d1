import { randomUUID } from 'node:crypto';
import { sql } from 'kysely';
import { callRules } from '#domain/calls.js';
import { requireHolding } from '#server/features/buildings/index.js';
import { notify } from '#server/features/notifications/index.js';
import { isAlreadyCreated } from '#server/http/createOnce.js';
import { ApiError, assertValid } from '#server/http/errors.js';
import { findCall, selectDues } from './queries.js';

/** @import { BreakdownLine, NewCall } from '#domain/schemas/calls.js' */
/** @import { Db } from '#server/db/database.js' */
/** @import { SignedInUser } from '#server/http/fastify.js' */
/** @import { Portal } from '#server/portal.js' */

/**
 * One amount of a building's call, with each holding's shares and part in the order of the holdings.
 * @typedef {Omit<BreakdownLine, 'shares' | 'amountCents'> & { shares: number[], parts: number[] }} SplitLine
 */

/**
 * Issues a batch's calls, or one call, in one statement, and tells each owner once. An amount of zero gets no call.
 * @param {Db} trx
 * @param {Portal} portal
 * @param {{ label: string, dueDate: string, issuedBy: string, holdingIds: string[], amounts: number[] }
 *   & ({ id: string, batchId?: undefined, lines?: undefined } | { id?: undefined, batchId: string, lines?: SplitLine[] })} issue
 */
export async function issueCalls(trx, portal, { id, batchId, label, dueDate, issuedBy, holdingIds, amounts, lines }) {
  // The lock makes a sale wait for these calls, or else makes this see that the holding has ended.
  const { numAffectedRows } = await sql`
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
      where part.shares::int > 0
      group by part.rank
    )
    insert into calls
      (id, holding_id, building_id, amount_cents, breakdown, label, due_date, batch_id, issued_by, created_at)
    select
      coalesce(${id ?? null}::uuid, gen_random_uuid()), holdings.id, lots.building_id, wanted.cents::int, breakdown, ${label},
      ${dueDate}::date, ${batchId ?? null}::uuid, ${batchId ? null : issuedBy}::uuid, ${portal.now()}::timestamptz
    from rows from (
      json_array_elements_text(${JSON.stringify(holdingIds)}::json), json_array_elements_text(${JSON.stringify(amounts)}::json)
    ) with ordinality as wanted (holding_id, cents, rank)
    left join breakdowns using (rank)
    join holdings on holdings.id = wanted.holding_id::uuid and holdings.ended_on is null
    join lots on lots.id = holdings.lot_id
    where wanted.cents::int > 0
    for key share of holdings`.execute(trx);
  if (Number(numAffectedRows) !== amounts.filter((cents) => cents > 0).length) {
    throw new ApiError(409, 'lot_just_sold', 'A lot was sold while its call was being issued. Try again.');
  }

  await notify(trx, portal, {
    kind: 'callIssued',
    to: { dues: selectDues(trx).where((eb) => eb.and({ id, batchId })) },
    exceptUserId: issuedBy,
    targetType: 'call',
    params: { label, dueDate },
  });
}

/** @param {Portal} portal @param {SignedInUser} user @param {NewCall} values */
export async function issueCall(portal, user, values) {
  assertValid(values, callRules);
  const { id = randomUUID(), lotId, label, amountCents, dueDate } = values;
  await portal.db.transaction().execute(async (trx) => {
    const read = () => findCall({ ...portal, db: trx }, user, id);
    const creation = { id, userId: user.id, content: { lotId, label, amountCents, dueDate }, read };
    if (await isAlreadyCreated(trx, { table: 'calls', creatorColumn: 'issuedBy', ...creation })) return;
    const { holdingId } = await requireHolding(trx, user, lotId);
    const terms = { label: label.trim(), dueDate, issuedBy: user.id };
    await issueCalls(trx, portal, { id, ...terms, holdingIds: [holdingId], amounts: [amountCents] });
  });
  return findCall(portal, user, id);
}
