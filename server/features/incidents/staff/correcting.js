import pick from 'lodash/pick.js';
import { entryRules, isCorrectable, PENDING_STATUSES, QUESTION } from '#domain/incidents.js';
import { notifyOtherSide } from '#server/features/incidents/notices.js';
import { lockIncident, requireIncident } from '#server/features/incidents/queries.js';
import { ApiError, assertValid } from '#server/http/errors.js';
import { assertAsSeen } from '#server/http/seen.js';

/** @import { EntryCorrection } from '#domain/schemas/incidents.js' */
/** @import { Db } from '#server/db/database.js' */
/** @import { SignedInUser } from '#server/http/fastify.js' */
/** @import { Portal } from '#server/portal.js' */

const READ_BY_OWNERS = /** @type {const} */ (['category', 'urgency', 'description']);

/**
 * Corrects what staff entered. The place stays, since its owners have the thread.
 * @param {Db} trx
 * @param {Portal} portal
 * @param {SignedInUser} user
 * @param {{ id: string } & EntryCorrection} correction
 */
export async function correctEntry(trx, portal, user, { id, seen, ...given }) {
  const before = await lockIncident(trx, user, id);
  if (!isCorrectable(before)) throw new ApiError(409, 'not_correctable', 'Only what staff entered can be corrected.');
  const typed = { ...before, ...given, ...(before.kind === 'question' && QUESTION) };
  assertValid(typed, entryRules);
  const wanted = { ...pick(typed, READ_BY_OWNERS), reportedBy: typed.reportedBy?.trim() || null };
  assertAsSeen(before, seen, { wanted });

  const isNews = READ_BY_OWNERS.some((name) => wanted[name] !== before[name]);
  const changes = { ...wanted, ...(isNews && { updatedAt: portal.now() }) };
  await trx.updateTable('incidents').set(changes).where('id', '=', id).execute();
  const after = await requireIncident(trx, user, id);
  if (!isNews) return after;

  const isNowUrgent =
    after.urgency === 'urgent' && before.urgency !== 'urgent' && PENDING_STATUSES.includes(after.status);
  const kind = isNowUrgent ? 'urgentIncidentReported' : 'incidentReported';
  await notifyOtherSide(trx, portal, after, { kind, details: { status: 'corrected' }, actor: user });
  return after;
}
