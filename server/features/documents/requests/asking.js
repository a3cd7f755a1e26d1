import { randomUUID } from 'node:crypto';
import { sql } from 'kysely';
import { MAX_OPEN_REQUESTS, requestDetailRules } from '#domain/documents.js';
import { blankToNull } from '#domain/text.js';
import { requireHolding, staffInChargeOf } from '#server/features/buildings/index.js';
import { notify, withdrawNotices } from '#server/features/notifications/index.js';
import { isAlreadyCreated } from '#server/http/createOnce.js';
import { ApiError, assertValid } from '#server/http/errors.js';
import { assertAsSeen } from '#server/http/seen.js';
import { lockRequestFor, requireRequest } from './queries.js';
import { openRequestCountOf } from './summary.js';

/** @import { DocumentRequestChanges, NewDocumentRequest } from '#domain/schemas/documents.js' */
/** @import { Db } from '#server/db/database.js' */
/** @import { Viewer } from '#server/features/buildings/index.js' */
/** @import { Portal } from '#server/portal.js' */

/**
 * Requests for one lot take turns, and each counts in a statement of its own, after the one before has committed.
 * @param {Db} trx
 * @param {string} holdingId
 */
async function assertRoomForRequest(trx, holdingId) {
  await trx.selectFrom('holdings').select('id').where('id', '=', holdingId).forNoKeyUpdate().execute();
  const { open } = await trx.selectNoFrom(openRequestCountOf(sql.val(holdingId)).as('open')).executeTakeFirstOrThrow();
  if (open >= MAX_OPEN_REQUESTS) {
    throw new ApiError(409, 'too_many_requests_open', `A lot may have at most ${MAX_OPEN_REQUESTS} open requests.`);
  }
}

/**
 * @param {Db} trx
 * @param {Portal} portal
 * @param {Viewer} user
 * @param {NewDocumentRequest} request
 */
export async function submitRequest(trx, portal, user, { id = randomUUID(), lotId, type, note }) {
  const { holdingId } = await requireHolding(trx, user, lotId);
  assertValid({ type, note }, requestDetailRules);
  const read = () => requireRequest(trx, user, id);
  const creation = { id, userId: user.id, content: { lotId, type, note }, read };
  if (await isAlreadyCreated(trx, { table: 'documentRequests', creatorColumn: 'userId', ...creation })) return read();
  await assertRoomForRequest(trx, holdingId);
  const now = portal.now();
  await trx
    .insertInto('documentRequests')
    .values({
      id,
      holdingId,
      userId: user.id,
      type,
      note: blankToNull(note),
      status: 'submitted',
      createdAt: now,
      updatedAt: now,
    })
    .execute();

  const request = await requireRequest(trx, user, id);
  await notify(trx, portal, {
    kind: 'requestSubmitted',
    to: staffInChargeOf(portal, request.buildingId),
    senderId: user.id,
    targetType: 'documentRequest',
    targetId: id,
    params: { type, buildingName: request.buildingName, lotNumber: request.lotNumber },
  });
  return request;
}

/**
 * A joint owner who rewrites the note takes the request over, so that a note always goes with its author's data.
 * @param {Db} trx
 * @param {Portal} portal
 * @param {Viewer} user
 * @param {string} id
 * @param {DocumentRequestChanges} changes
 */
export async function editRequest(trx, portal, user, id, { seen, ...changes }) {
  const request = await lockRequestFor(trx, user, id, 'edit');
  const { type, note } = { ...request, ...changes };
  assertValid({ type, note }, requestDetailRules);
  const wanted = { type, note: blankToNull(note) };
  assertAsSeen(request, seen, { wanted });
  if (wanted.type === request.type && wanted.note === request.note) return request;
  const userId = note === request.note ? request.userId : user.id;
  const columns = { ...wanted, userId, revision: request.revision + 1, updatedAt: portal.now() };
  await trx.updateTable('documentRequests').set(columns).where('id', '=', id).execute();
  return { ...request, ...columns };
}

/**
 * @param {Db} trx
 * @param {Portal} portal
 * @param {Viewer} user
 * @param {string} id
 */
export async function withdrawRequest(trx, portal, user, id) {
  const { type, buildingId, buildingName, lotNumber } = await lockRequestFor(trx, user, id, 'withdraw');
  await trx.deleteFrom('documentRequests').where('id', '=', id).execute();
  const target = /** @type {const} */ ({ targetType: 'documentRequest', targetId: id });
  await notify(trx, portal, {
    kind: 'requestWithdrawn',
    to: { toldOf: target },
    exceptUserId: user.id,
    senderId: user.id,
    targetType: 'requestList',
    targetId: buildingId,
    params: { type, buildingName, lotNumber },
  });
  await withdrawNotices(trx, target);
}
