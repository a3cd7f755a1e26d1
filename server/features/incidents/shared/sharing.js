import { randomUUID } from 'node:crypto';
import uniq from 'lodash/uniq.js';
import { isShareable, sharingRules } from '#domain/incidents.js';
import { anyOf } from '#server/db/anyOf.js';
import { describeIncident } from '#server/features/incidents/notices.js';
import { lockIncident, requireIncident } from '#server/features/incidents/queries.js';
import { notify, retitleNotices, withdrawNotices } from '#server/features/notifications/index.js';
import { ApiError, assertValid, notFound } from '#server/http/errors.js';
import { assertAsSeen } from '#server/http/seen.js';
import { assertUnderWay, findFollowers } from './followers.js';
import { lockShared, requireShared } from './queries.js';
import { statusesBefore } from './statuses.js';

/** @import { Retitling, Sharing } from '#domain/schemas/building/sharedIncidents.js' */
/** @import { Db } from '#server/db/database.js' */
/** @import { SignedInUser } from '#server/http/fastify.js' */
/** @import { Portal } from '#server/portal.js' */
/** @import { Shared } from './queries.js' */

const notShareable = () =>
  new ApiError(409, 'not_shareable', 'Only an incident of this building that is under way and not yet shared can be.');

/** In one order, so that two colleagues who share the same breakdown wait for each other. @param {Db} trx @param {string[]} ids */
const lockAll = (trx, ids) =>
  trx.selectFrom('incidents').selectAll().where('id', '=', anyOf(ids)).orderBy('id').forNoKeyUpdate().execute();

/**
 * All or none. One that is attached to it already is left as it is, so that this can be sent again.
 * @param {Db} trx
 * @param {Portal} portal
 * @param {Shared} shared Locked.
 * @param {string[]} incidentIds
 */
export async function attach(trx, portal, shared, incidentIds) {
  const wanted = uniq(incidentIds.map((id) => id.toLowerCase()));
  const found = await lockAll(trx, wanted);
  if (found.length < wanted.length) throw notFound('incident');
  const added = found.filter(({ sharedIncidentId }) => sharedIncidentId !== shared.id);
  if (added.length === 0) return;
  assertUnderWay(shared);
  if (!added.every((incident) => isShareable(incident) && incident.buildingId === shared.buildingId)) {
    throw notShareable();
  }

  const update = trx.updateTable('incidents').where('id', '=', anyOf(added.map(({ id }) => id)));
  await update.set({ sharedIncidentId: shared.id, updatedAt: portal.now() }).execute();
  const behind = statusesBefore(shared.status);
  if (behind.length > 0) await update.set({ status: shared.status }).where('status', 'in', behind).execute();
  // It takes their place in the queue.
  if (added.some(({ urgency }) => urgency === 'urgent')) {
    await trx.updateTable('incidents').set({ urgency: 'urgent' }).where('id', '=', shared.id).execute();
  }
  await notify(trx, portal, {
    kind: 'incidentAttached',
    to: { holdingIds: added.flatMap(({ holdingId }) => holdingId ?? []) },
    targetType: 'sharedIncident',
    targetId: shared.id,
    params: { buildingName: shared.buildingName, title: shared.title },
  });
}

/**
 * An incident of the common parts takes the title itself. One of a lot stays its owners' own, and is attached to a new
 * incident that holds nothing of theirs.
 * @param {Db} trx
 * @param {Portal} portal
 * @param {SignedInUser} user
 * @param {{ id: string } & Sharing} sharing
 */
export async function share(trx, portal, user, { id, incidentIds = [], ...given }) {
  assertValid(given, sharingRules);
  const title = given.title.trim();
  await lockAll(trx, [id, ...incidentIds]);
  const source = await requireIncident(trx, user, id);
  const isRepeat = (source.title ?? source.sharedTitle) === title;
  if (!isRepeat && !isShareable(source)) throw notShareable();

  const sharedId = source.sharedIncidentId ?? (source.holdingId ? randomUUID() : source.id);
  if (!isRepeat) {
    const { buildingId, category, urgency, assigneeId, createdAt } = source;
    const status = source.status === 'open' ? 'acknowledged' : source.status;
    const made = { buildingId, category, urgency, assigneeId, createdAt, isEnteredByStaff: true, enteredBy: user.id };
    await trx
      .insertInto('incidents')
      .values({ ...made, id: sharedId, title, status, updatedAt: portal.now() })
      .onConflict((conflict) => conflict.column('id').doUpdateSet({ title, status, updatedAt: portal.now() }))
      .execute();
  }
  const others = [id, ...incidentIds].filter((other) => other.toLowerCase() !== sharedId);
  await attach(trx, portal, await requireShared(trx, user, sharedId), others);
  return requireIncident(trx, user, sharedId);
}

/** @param {Db} trx @param {SignedInUser} user @param {{ id: string } & Retitling} change */
export async function retitle(trx, user, { id, seen, ...given }) {
  assertValid(given, sharingRules);
  const wanted = { title: given.title.trim() };
  assertAsSeen(await lockShared(trx, user, id), seen, { wanted });
  await trx.updateTable('incidents').set(wanted).where('id', '=', id).execute();
  // The first title may have named an owner.
  await retitleNotices(trx, { targetType: 'sharedIncident', targetId: id }, wanted.title);
  return requireShared(trx, user, id);
}

/**
 * One that was resolved only because it was attached has to be reopened by hand: its status is left as it is.
 * @param {Db} trx
 * @param {Portal} portal
 * @param {SignedInUser} user
 * @param {{ id: string, incidentId: string }} address
 */
export async function detach(trx, portal, user, { id, incidentId }) {
  const shared = await lockShared(trx, user, id);
  const incident = await lockIncident(trx, user, incidentId);
  if (incident.sharedIncidentId !== shared.id) return;
  await trx
    .updateTable('incidents')
    .set({ sharedIncidentId: null, updatedAt: portal.now() })
    .where('id', '=', incidentId)
    .execute();
  if (!incident.holdingId) return;
  await notify(trx, portal, {
    kind: 'incidentAttached',
    to: { holdingIds: [incident.holdingId] },
    targetType: 'incident',
    targetId: incident.id,
    params: { ...describeIncident(incident), status: 'withdrawn' },
  });
}

/**
 * Takes the title and the updates from owners' sight, notices included: they may be the mistake. What staff wrote for
 * themselves is kept, as an incident of the common parts.
 * @param {Db} trx
 * @param {Portal} portal
 * @param {SignedInUser} user
 * @param {string} id
 */
export async function unshare(trx, portal, user, id) {
  const shared = await lockShared(trx, user, id);
  const { description, noteCount } = await requireIncident(trx, user, id);
  const followers = await findFollowers(trx, shared);
  const told = await withdrawNotices(trx, { targetType: 'sharedIncident', targetId: id });
  await trx.updateTable('incidents').set({ sharedIncidentId: null }).where('sharedIncidentId', '=', id).execute();

  if (description === null && noteCount === 0) {
    await withdrawNotices(trx, { targetType: 'incident', targetId: id });
    await trx.deleteFrom('incidents').where('id', '=', id).execute();
  } else {
    await trx.deleteFrom('incidentUpdates').where('incidentId', '=', id).execute();
    await trx.deleteFrom('incidentFollowers').where('incidentId', '=', id).execute();
    const kept = { title: null, description: description ?? shared.title, updatedAt: portal.now() };
    await trx.updateTable('incidents').set(kept).where('id', '=', id).execute();
  }
  await notify(trx, portal, {
    kind: 'sharedIncidentWithdrawn',
    to: { people: [...followers, ...told] },
    targetType: 'incidentList',
    targetId: shared.buildingId,
    params: { buildingName: shared.buildingName, category: shared.category },
  });
}
