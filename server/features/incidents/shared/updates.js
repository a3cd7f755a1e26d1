import { randomUUID } from 'node:crypto';
import { MAX_UPDATES, PENDING_STATUSES, updateRules } from '#domain/incidents.js';
import { notify, withdrawNotices } from '#server/features/notifications/index.js';
import { isAlreadyCreated } from '#server/http/createOnce.js';
import { ApiError, assertValid, notFound } from '#server/http/errors.js';
import { assertAsSeen } from '#server/http/seen.js';
import { findFollowers } from './followers.js';
import { lockShared, requireShared } from './queries.js';
import { setSharedStatus } from './statuses.js';

/** @import { NewUpdate, UpdateCorrection } from '#domain/schemas/building/sharedIncidents.js' */
/** @import { Db } from '#server/db/database.js' */
/** @import { Viewer } from '#server/features/buildings/index.js' */
/** @import { Portal } from '#server/portal.js' */
/** @import { Shared } from './queries.js' */

/** @typedef {{ incidentId: string, updateId: string }} Address */

/** An update's notices carry its id as their key. @param {Shared} shared @param {string} updateId */
const noticesOf = ({ id }, updateId) => ({
  targetType: /** @type {const} */ ('sharedIncident'),
  targetId: id,
  dedupeKey: updateId.toLowerCase(),
});

/**
 * @param {Db} trx
 * @param {Portal} portal
 * @param {Shared} shared
 * @param {{ updateId: string, people: { userId: string, holdingId: string | null }[], status?: string }} news
 * @param {{ excerpt: string } | { publishedAt: Date }} words
 */
const tell = (trx, portal, shared, { updateId, people, status }, words) =>
  notify(trx, portal, {
    ...noticesOf(shared, updateId),
    kind: 'sharedIncidentUpdated',
    to: { people },
    params: { buildingName: shared.buildingName, title: shared.title, status, ...words },
  });

/** @param {Db} trx @param {Portal} portal @param {Viewer} user @param {string} incidentId @param {NewUpdate} update */
export async function postUpdate(trx, portal, user, incidentId, { id = randomUUID(), resolves = false, ...given }) {
  assertValid(given, updateRules);
  const body = given.body.trim();
  const read = () => requireShared(trx, user, incidentId);
  const creation = { id, userId: user.id, content: { incidentId, body, resolves }, read };
  if (await isAlreadyCreated(trx, { table: 'incidentUpdates', ...creation })) return read();

  const shared = await lockShared(trx, user, incidentId);
  if (shared.status === 'closed') throw new ApiError(409, 'incident_over', 'The incident is closed.');
  if (shared.updates.length >= MAX_UPDATES) {
    throw new ApiError(409, 'too_many_updates', `An incident has at most ${MAX_UPDATES} updates.`);
  }
  await trx.insertInto('incidentUpdates').values({ id, incidentId, body, createdAt: portal.now() }).execute();
  await trx.updateTable('incidents').set({ updatedAt: portal.now() }).where('id', '=', incidentId).execute();
  const isResolving = resolves && PENDING_STATUSES.includes(shared.status);
  const status = isResolving ? await setSharedStatus(trx, portal, shared, 'resolved') : undefined;
  const people = await findFollowers(trx, shared);
  await tell(trx, portal, shared, { updateId: id, people, status }, { excerpt: body });
  return read();
}

/** The new notice takes the place of the first. @param {Db} trx @param {Portal} portal @param {Viewer} user @param {Address & UpdateCorrection} correction */
export async function correctUpdate(trx, portal, user, { incidentId, updateId, seen, ...given }) {
  assertValid(given, updateRules);
  const body = given.body.trim();
  const shared = await lockShared(trx, user, incidentId);
  const update = shared.updates.find(({ id }) => id === updateId.toLowerCase());
  if (!update) throw notFound('update');
  if (update.body === body) return shared;
  assertAsSeen(update, seen);

  await trx
    .updateTable('incidentUpdates')
    .set({ body, correctedAt: portal.now() })
    .where('id', '=', updateId)
    .execute();
  const people = [...(await withdrawNotices(trx, noticesOf(shared, updateId))), ...(await findFollowers(trx, shared))];
  await tell(trx, portal, shared, { updateId, people, status: 'corrected' }, { excerpt: body });
  return requireShared(trx, user, incidentId);
}

/** The status stays, even if the update resolved the incident. @param {Db} trx @param {Portal} portal @param {Viewer} user @param {Address} address */
export async function withdrawUpdate(trx, portal, user, { incidentId, updateId }) {
  const shared = await lockShared(trx, user, incidentId);
  const update = await trx
    .deleteFrom('incidentUpdates')
    .where('id', '=', updateId)
    .where('incidentId', '=', incidentId)
    .returning('createdAt')
    .executeTakeFirst();
  if (!update) return shared;
  const people = [...(await withdrawNotices(trx, noticesOf(shared, updateId))), ...(await findFollowers(trx, shared))];
  await tell(trx, portal, shared, { updateId, people, status: 'withdrawn' }, { publishedAt: update.createdAt });
  return requireShared(trx, user, incidentId);
}
