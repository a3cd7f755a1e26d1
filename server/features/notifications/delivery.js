import { jsonArrayFrom } from 'kysely/helpers/postgres';
import chunk from 'lodash/chunk.js';
import partition from 'lodash/partition.js';
import { anyOf } from '#server/db/anyOf.js';
import { PushError } from '#server/gateways/push.js';
import { senderName, writeMail, writeNotice } from './wording.js';

/** @import { Db } from '#server/db/database.js' */
/** @import { Portal } from '#server/portal.js' */

const PUSHES_AT_ONCE = 10;
const MAILS_AT_ONCE = 4;

/** @typedef {Awaited<ReturnType<typeof findUndelivered>>[number]} Undelivered */

/**
 * Sends notices by push, or by e-mail to those whom no push reaches. It throws if any is left, and
 * the retry sends only those.
 * @param {Portal} portal
 * @param {{ ids: string[] }} batch
 */
export async function deliverNotices(portal, { ids }) {
  const notices = await findUndelivered(portal.db, ids);
  const [toPush, toMail] = partition(notices, (notice) => portal.push && notice.devices.length > 0);
  const failures = [
    ...(await sendInWaves(portal, chunk(toPush, PUSHES_AT_ONCE), pushOrMail)),
    ...(await sendInWaves(portal, chunk(toMail, MAILS_AT_ONCE), mail)),
  ];
  const [longestWait] = failures.sort((a, b) => (b.retryAfterSeconds ?? 0) - (a.retryAfterSeconds ?? 0));
  if (longestWait) throw longestWait;
}

/**
 * @param {Db} db
 * @param {string[]} ids
 */
function findUndelivered(db, ids) {
  return db
    .selectFrom('notifications')
    .innerJoin('users', 'users.id', 'notifications.userId')
    .select(['notifications.id', 'kind', 'targetType', 'targetId', 'params', 'pushedTo', 'email', 'locale'])
    .select(['skipsMail', senderName])
    .select((eb) =>
      jsonArrayFrom(
        eb
          .selectFrom('pushTokens')
          .select(['sessionId as session', 'token'])
          .whereRef('pushTokens.userId', '=', 'users.id'),
      ).as('devices'),
    )
    .where('notifications.id', '=', anyOf(ids))
    .where('delivered', '=', false)
    .where('read', '=', false)
    .execute();
}

/**
 * Stops at a wave that fails whole or is told to wait, to spare a service that is struggling.
 * @param {Portal} portal
 * @param {Undelivered[][]} waves
 * @param {(portal: Portal, notice: Undelivered) => Promise<void>} send
 */
async function sendInWaves(portal, waves, send) {
  /** @type {(Error & { retryAfterSeconds?: number })[]} */
  const failures = [];
  for (const wave of waves) {
    const outcomes = await Promise.allSettled(wave.map((notice) => send(portal, notice)));
    const sentIds = wave.filter((_, index) => outcomes[index].status === 'fulfilled').map(({ id }) => id);
    failures.push(...outcomes.flatMap((outcome) => (outcome.status === 'rejected' ? [outcome.reason] : [])));
    if (sentIds.length === 0) break;
    await portal.db
      .updateTable('notifications')
      .set({ delivered: true, pushedTo: [] })
      .where('id', '=', anyOf(sentIds))
      .execute();
    if (failures.some((failure) => failure.retryAfterSeconds)) break;
  }
  return failures;
}

/**
 * @param {Portal} portal
 * @param {Undelivered} notice
 */
async function pushOrMail(portal, notice) {
  const { id, targetType, targetId, devices, pushedTo } = notice;
  const message = { ...writeNotice(notice, notice.locale), data: { notificationId: id, targetType, targetId } };
  const reached = [...pushedTo];
  let outage;
  for (const { session, token } of devices.filter((device) => !pushedTo.includes(device.session))) {
    try {
      await portal.push?.send(token, message);
      reached.push(session);
    } catch (error) {
      if (!(error instanceof PushError) || error.reason === 'unavailable') outage = error;
      else if (error.reason === 'refused') portal.log.error({ err: error, notificationId: id }, 'push refused');
      else await portal.db.deleteFrom('pushTokens').where('token', '=', token).execute();
    }
  }
  if (outage) {
    await portal.db.updateTable('notifications').set({ pushedTo: reached }).where('id', '=', id).execute();
    throw outage;
  }
  if (reached.length === 0) await mail(portal, notice);
}

/**
 * @param {Portal} portal
 * @param {Undelivered} notice
 */
async function mail(portal, notice) {
  const { id, email, locale, skipsMail } = notice;
  if (skipsMail) return;
  const outcome = await portal.mail?.send({ id, to: email, ...writeMail(notice, locale, portal.settings) });
  if (outcome === 'addressRefused') portal.log.warn({ notificationId: id }, 'the mail server refused an address');
}
