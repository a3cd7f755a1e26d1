import { randomUUID } from 'node:crypto';
import { sql } from 'kysely';
import { callRules } from '../../../domain/calls.js';
import { isAlreadyCreated } from '../../http/createOnce.js';
import { ApiError, assertValid } from '../../http/errors.js';
import { requireHolding } from '../lots/ownership.js';
import { notify } from '../notifications/notify.js';
import { findCall } from './queries.js';

/** @import { BreakdownLine, NewCall } from '../../../domain/schemas/calls.js' */
/** @import { Db } from '../../db/database.js' */
/** @import { SignedInUser } from '../../http/fastify.js' */
/** @import { Portal } from '../../portal.js' */

/**
 * Issues any number of calls in one statement, and tells each owner once.
 * @param {Db} trx
 * @param {Portal} portal
 * @param {object} issue
 * @param {string} issue.label
 * @param {string} issue.dueDate
 * @param {string} [issue.batchId]
 * @param {string} issue.issuedBy
 * @param {{ id?: string, holdingId: string, amountCents: number, breakdown?: BreakdownLine[] }[]} issue.calls
 */
export async function issueCalls(trx, portal, { label, dueDate, batchId, issuedBy, calls }) {
  const rows = calls.map((call) => ({ ...call, id: call.id ?? randomUUID() }));
  // The lock makes a sale wait for these calls, or else makes this see that the holding has ended.
  const { numAffectedRows } = await sql`
    insert into calls
      (id, holding_id, building_id, amount_cents, breakdown, label, due_date, batch_id, issued_by, created_at)
    select
      wanted.id, holdings.id, lots.building_id, wanted."amountCents", wanted.breakdown, ${label}, ${dueDate}::date,
      ${batchId ?? null}::uuid, ${batchId ? null : issuedBy}::uuid, ${portal.now()}::timestamptz
    from jsonb_to_recordset(${JSON.stringify(rows)}::jsonb)
      as wanted (id uuid, "holdingId" uuid, "amountCents" integer, breakdown jsonb)
    join holdings on holdings.id = wanted."holdingId" and holdings.ended_on is null
    join lots on lots.id = holdings.lot_id
    for key share of holdings`.execute(trx);
  if (Number(numAffectedRows) !== rows.length) {
    throw new ApiError(409, 'lot_just_sold', 'A lot was sold while its call was being issued. Try again.');
  }

  await notify(trx, portal, {
    kind: 'callIssued',
    to: { dues: rows.map(({ id, holdingId, amountCents }) => ({ callId: id, holdingId, amountCents })) },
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
    if (await isAlreadyCreated(trx, { table: 'calls', creatorColumn: 'issuedBy', id, userId: user.id })) return;
    const { holdingId } = await requireHolding(trx, user, lotId);
    const calls = [{ id, holdingId, amountCents }];
    await issueCalls(trx, portal, { label: label.trim(), dueDate, issuedBy: user.id, calls });
  });
  return findCall(portal, user, id);
}
