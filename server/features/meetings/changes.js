import { randomUUID } from 'node:crypto';
import isEqual from 'lodash/isEqual.js';
import pick from 'lodash/pick.js';
import { parisDateOf } from '#domain/dates.js';
import { isMeetingOver, MAX_ATTACHMENTS, meetingMoveOf, meetingRules } from '#domain/meetings.js';
import { blankToNull } from '#domain/text.js';
import { requireBuilding } from '#server/features/buildings/index.js';
import { announceDocuments, receiveDocument } from '#server/features/documents/index.js';
import { notify } from '#server/features/notifications/index.js';
import { isAlreadyCreated } from '#server/http/createOnce.js';
import { ApiError, assertValid } from '#server/http/errors.js';
import { assertAsSeen } from '#server/http/seen.js';
import { requireMeeting } from './queries.js';

/** @import { FastifyRequest } from 'fastify' */
/** @import { UploadDetails } from '#domain/schemas/documents.js' */
/** @import { Cancellation, MeetingChanges, MeetingFields, NewMeeting } from '#domain/schemas/meetings.js' */
/** @import { Db } from '#server/db/database.js' */
/** @import { Viewer } from '#server/features/buildings/index.js' */
/** @import { Portal } from '#server/portal.js' */

/** @param {MeetingFields} fields */
const toColumns = ({ kind, startsAt, location, videoUrl, agenda }) => ({
  kind,
  startsAt: new Date(startsAt),
  location: blankToNull(location),
  videoUrl: blankToNull(videoUrl?.trim()),
  agenda,
});

/**
 * Tells the building's owners, and returns the meeting as it now stands.
 * @param {Db} trx
 * @param {Portal} portal
 * @param {Viewer} user
 * @param {{ id: string, kind: 'meetingPublished' | 'meetingChanged' | 'meetingCancelled', isMoved?: boolean }} news
 */
async function announce(trx, portal, user, { id, kind, isMoved }) {
  const meeting = await requireMeeting(trx, user, id);
  const { buildingId, buildingName, startsAt, formerStartsAt } = meeting;
  // Putting the record of a past meeting right is not news.
  if (isMeetingOver(meeting, portal.now())) return meeting;
  await notify(trx, portal, {
    kind,
    to: { buildingId },
    exceptUserId: user.id,
    targetType: 'meeting',
    targetId: id,
    params: { buildingName, startsAt, ...(isMoved && { formerStartsAt, status: meetingMoveOf(meeting) }) },
  });
  return meeting;
}

/**
 * Holds a meeting that is not cancelled until the transaction ends. It is read after the wait, attachments included.
 * @param {Db} trx
 * @param {Viewer} user
 * @param {string} id
 */
async function lockMeeting(trx, user, id) {
  await trx.selectFrom('meetings').select('id').where('id', '=', id).forNoKeyUpdate().execute();
  const meeting = await requireMeeting(trx, user, id);
  if (meeting.cancelledAt) throw new ApiError(409, 'meeting_cancelled', 'The meeting is cancelled.');
  return meeting;
}

/**
 * @param {Db} trx
 * @param {Portal} portal
 * @param {Viewer} user
 * @param {NewMeeting} meeting
 */
export async function publishMeeting(trx, portal, user, { id = randomUUID(), ...fields }) {
  const read = () => requireMeeting(trx, user, id);
  const creation = { id, userId: user.id, content: { ...fields, startsAt: new Date(fields.startsAt) }, read };
  if (await isAlreadyCreated(trx, { table: 'meetings', creatorColumn: 'publishedBy', ...creation })) return read();
  const { buildingId } = fields;
  assertValid(fields, meetingRules(portal.now()));
  await requireBuilding(trx, buildingId);
  await trx
    .insertInto('meetings')
    .values({ id, buildingId, ...toColumns(fields), publishedAt: portal.now(), publishedBy: user.id })
    .execute();
  return announce(trx, portal, user, { id, kind: 'meetingPublished' });
}

/**
 * @param {Db} trx
 * @param {Portal} portal
 * @param {Viewer} user
 * @param {{ id: string } & MeetingChanges} correction
 */
export async function correctMeeting(trx, portal, user, { id, seen, ...changes }) {
  const meeting = await lockMeeting(trx, user, id);
  const fields = { ...meeting, startsAt: meeting.startsAt.toISOString(), ...changes };
  assertValid(fields, meetingRules(portal.now(), meeting.startsAt));
  const columns = toColumns(fields);
  assertAsSeen(meeting, seen, { wanted: columns });
  if (isEqual(columns, pick(meeting, Object.keys(columns)))) return meeting;
  const isMoved = !isEqual(columns.startsAt, meeting.startsAt);
  await trx
    .updateTable('meetings')
    .set({ ...columns, ...(isMoved && { formerStartsAt: meeting.startsAt }), revision: meeting.revision + 1 })
    .where('id', '=', id)
    .execute();
  return announce(trx, portal, user, { id, kind: 'meetingChanged', isMoved });
}

/**
 * @param {Db} trx
 * @param {Portal} portal
 * @param {Viewer} user
 * @param {{ id: string } & Cancellation} cancellation
 */
export async function cancelMeeting(trx, portal, user, { id, seen }) {
  const { revision } = await lockMeeting(trx, user, id);
  assertAsSeen({ revision }, seen, { code: 'meeting_changed' });
  await trx
    .updateTable('meetings')
    .set({ cancelledAt: portal.now(), revision: revision + 1 })
    .where('id', '=', id)
    .execute();
  return announce(trx, portal, user, { id, kind: 'meetingCancelled' });
}

/**
 * The file becomes a document of the whole building. Owners hear of the minutes, but not of each paper for the agenda.
 * @param {Portal} portal
 * @param {FastifyRequest} request
 * @param {string} meetingId
 * @param {UploadDetails} details
 */
export async function attachToMeeting(portal, request, meetingId, details) {
  const { user } = request;
  const { buildingId, startsAt } = await requireMeeting(portal.db, user, meetingId);
  const read = (/** @type {Db} */ db) => requireMeeting(db, user, meetingId);
  const attachment = { ...details, buildingId, meetingId, usualDate: parisDateOf(startsAt), read };
  await receiveDocument(portal, request, attachment, async (trx, { id, heading }) => {
    const { documents } = await lockMeeting(trx, user, meetingId);
    if (documents.length > MAX_ATTACHMENTS) {
      throw new ApiError(409, 'too_many_attachments', `A meeting may have at most ${MAX_ATTACHMENTS} attachments.`);
    }
    if (heading === 'minutes') await announceDocuments(trx, portal, [id]);
  });
  return requireMeeting(portal.db, user, meetingId);
}
