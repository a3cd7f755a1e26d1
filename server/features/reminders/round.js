import max from 'lodash/max.js';
import { addDays, parisDateOf, parisInstant } from '#domain/dates.js';
import { DELETION_REMINDER_DAYS } from '#domain/privacy.js';
import { findMeetingsBetween } from '#server/features/meetings/index.js';
import { coveredByCredit, selectUnpaidDues } from '#server/features/money/index.js';
import { notify } from '#server/features/notifications/index.js';
import { findDeletionRequestsDueBy } from '#server/features/privacy/index.js';
import { waitForTurn } from '#server/waitForTurn.js';

/** @import { Db } from '#server/db/database.js' */
/** @import { Portal } from '#server/portal.js' */

const ROUND_TIME = '09:00';
const DAYS_BEFORE_CALL = [7, 1];
const DAYS_BEFORE_MEETING = 3;

/**
 * The days whose reminders are owed: one as a rule, more after downtime.
 * @typedef {{ first: string, last: string }} Days
 */

/**
 * Sends the reminders of each 09:00 in Paris that has passed since the last round. The round is
 * recorded in the transaction that creates its notices, so each goes once however often, and in
 * however many processes, this runs.
 * @param {Portal} portal
 */
export async function sendReminders(portal) {
  const now = portal.now();
  const today = parisDateOf(now);
  const last = now >= parisInstant(today, ROUND_TIME) ? today : addDays(today, -1);

  await portal.db.transaction().execute(async (trx) => {
    const days = await claimDaysUpTo(trx, last, today);
    if (!days) return;
    await remindOfCalls(trx, portal, days);
    await remindOfMeetings(trx, portal, days);
    await remindOfDeletions(trx, portal, days);
  });
}

/**
 * A round dated after today was made by a clock that ran ahead, and does not stand for the real one.
 * @param {Db} trx
 * @param {string} last
 * @param {string} today
 * @returns {Promise<Days | null>}
 */
async function claimDaysUpTo(trx, last, today) {
  await waitForTurn(trx, 'reminder rounds');
  const previous = await trx
    .selectFrom('reminderRounds')
    .select('day')
    .where('day', '<=', today)
    .orderBy('day', 'desc')
    .limit(1)
    .executeTakeFirst();
  if (previous && previous.day >= last) return null;
  // Only now, or a process whose clock is still ahead would repeat its round every few minutes.
  await trx.deleteFrom('reminderRounds').where('day', '>', today).execute();
  await trx.insertInto('reminderRounds').values({ day: last }).execute();
  return { first: previous ? addDays(previous.day, 1) : last, last };
}

/**
 * The moments, within these days, at which reminders of a date were to go.
 * @param {string} date
 * @param {number[]} leadDays How many days ahead of the date its reminders go.
 * @param {Days} days
 */
function momentsOwed(date, leadDays, { first, last }) {
  return leadDays
    .map((lead) => addDays(date, -lead))
    .filter((day) => day >= first && day <= last)
    .map((day) => parisInstant(day, ROUND_TIME));
}

/**
 * @param {Db} trx
 * @param {Portal} portal
 * @param {Days} days
 */
async function remindOfCalls(trx, portal, days) {
  const latestDueDate = addDays(days.last, Math.max(...DAYS_BEFORE_CALL));
  for (let dueDate = parisDateOf(portal.now()); dueDate <= latestDueDate; dueDate = addDays(dueDate, 1)) {
    const issuedBefore = max(momentsOwed(dueDate, DAYS_BEFORE_CALL, days));
    if (!issuedBefore) continue;
    await notify(trx, portal, {
      kind: 'callReminder',
      to: { dues: selectUnpaidDues(trx, { dueDate, issuedBefore }), covered: coveredByCredit },
      targetType: 'call',
      params: { dueDate },
    });
  }
}

/**
 * @param {Db} trx
 * @param {Portal} portal
 * @param {Days} days
 */
async function remindOfMeetings(trx, portal, days) {
  const meetings = await findMeetingsBetween(
    trx,
    portal.now(),
    parisInstant(addDays(days.last, DAYS_BEFORE_MEETING + 1)),
  );
  for (const { id, buildingId, buildingName, startsAt, publishedAt } of meetings) {
    const moments = momentsOwed(parisDateOf(startsAt), [DAYS_BEFORE_MEETING], days);
    if (!moments.some((moment) => publishedAt < moment)) continue;
    await notify(trx, portal, {
      kind: 'meetingReminder',
      to: { buildingId },
      targetType: 'meeting',
      targetId: id,
      params: { buildingName, startsAt },
    });
  }
}

/**
 * A missed reminder goes even past the deadline, since the deletion is still owed.
 * @param {Db} trx
 * @param {Portal} portal
 * @param {Days} days
 */
async function remindOfDeletions(trx, portal, days) {
  const requests = await findDeletionRequestsDueBy(trx, addDays(days.last, Math.max(...DELETION_REMINDER_DAYS)));
  for (const { id, dueDate } of requests) {
    if (momentsOwed(dueDate, DELETION_REMINDER_DAYS, days).length === 0) continue;
    await notify(trx, portal, {
      kind: 'deletionReminder',
      to: { staff: true },
      targetType: 'deletionRequest',
      targetId: id,
      params: { dueDate },
    });
  }
}
