import { sql } from 'kysely';
import { buildingVisibleTo, isListedFor, isNotArchived } from '#server/features/buildings/index.js';
import { attachmentsOf } from '#server/features/documents/index.js';
import { notFound } from '#server/http/errors.js';
import { paginate } from '#server/http/paging.js';
import { isNearMeeting, upcomingAfter } from './summary.js';

/** @import { MeetingQuery } from '#domain/schemas/meetings.js' */
/** @import { Db } from '#server/db/database.js' */
/** @import { Scope, Viewer } from '#server/features/buildings/index.js' */

/** Given a join, the planner expects many meetings and reads every building. */
const buildingName = /** @type {import('kysely').RawBuilder<string>} */ (
  sql`(select name from buildings where id = meetings.building_id)`
).as('buildingName');

/**
 * @param {Db} db
 * @param {Viewer} user
 */
export const selectMeetings = (db, user) =>
  db
    .selectFrom('meetings')
    .selectAll('meetings')
    .select([buildingName, attachmentsOf(sql.ref('meetings.id')).as('documents')])
    .where(buildingVisibleTo(user, 'meetings.buildingId'));

/**
 * @template {{ documents: { id: string }[] }} Row
 * @param {Row} meeting
 */
const withDocumentIds = (meeting) => ({ ...meeting, documentIds: meeting.documents.map(({ id }) => id) });

/**
 * Upcoming meetings come soonest first; past ones, or all, latest first.
 * @param {Db} db
 * @param {Viewer} user
 * @param {MeetingQuery} query
 * @param {Date} now
 * @param {Scope} inScope
 */
export async function listMeetings(db, user, { when, buildingId, isNear, ...page }, now, inScope) {
  let meetings = selectMeetings(db, user).where(inScope('meetings.buildingId'));
  if (isNear) meetings = meetings.where(isNearMeeting(now));
  if (when) meetings = meetings.where('meetings.startsAt', when === 'upcoming' ? '>' : '<=', upcomingAfter(now));
  if (buildingId) meetings = meetings.where('meetings.buildingId', '=', buildingId);
  else meetings = meetings.where(isListedFor(user, 'meetings.buildingId'));
  const { items, next } = await paginate(meetings, page, {
    by: ['meetings.startsAt', 'meetings.id'],
    direction: when === 'upcoming' ? 'asc' : 'desc',
  });
  return { items: items.map(withDocumentIds), next };
}

/**
 * @param {Db} db
 * @param {Viewer} user
 * @param {string} id
 */
export async function requireMeeting(db, user, id) {
  const meeting = await selectMeetings(db, user)
    .where('meetings.id', '=', id)
    .executeTakeFirstOrThrow(() => notFound('meeting'));
  return withDocumentIds(meeting);
}

/**
 * Those that are not cancelled and start at `from` or later, but before `to`.
 * @param {Db} db
 * @param {Date} from
 * @param {Date} to
 */
export const findMeetingsBetween = (db, from, to) =>
  db
    .selectFrom('meetings')
    .select(['meetings.id', 'buildingId', buildingName, 'startsAt', 'publishedAt'])
    .where('startsAt', '>=', from)
    .where('startsAt', '<', to)
    .where(isNotArchived('meetings.buildingId'))
    .where('cancelledAt', 'is', null)
    .orderBy('startsAt')
    .execute();
