import { sql } from 'kysely';
import chunk from 'lodash/chunk.js';
import mapValues from 'lodash/mapValues.js';
import partition from 'lodash/partition.js';
import truncate from 'lodash/truncate.js';
import { NOTIFICATION_CATEGORY_BY_KIND } from '#domain/notifications.js';
import { selectAudience } from './audience.js';

/** @import { NotificationKind, TargetType } from '#domain/notifications.js' */
/** @import { Db } from '#server/db/database.js' */
/** @import { Portal } from '#server/portal.js' */
/** @import { Audience } from './audience.js' */
/** @import { ParamsByKind } from './kinds.js' */

export const DELIVERY_JOB = 'notifications.deliver';
/** Mailings have their own queue, so that an urgent incident never waits behind one. */
export const BULK_DELIVERY_JOB = 'notifications.deliverBulk';

/** The e-mail about a message waits this long, and does not go if the message is read meanwhile. */
const TIME_TO_READ_MS = 2 * 60_000;
const NOTICES_PER_JOB = 200;
const LONGEST_VALUE = 200;

/**
 * Tells each person in the audience once, unless they turned the category off or did the thing
 * themselves. Costs the same few queries whatever the audience; push or e-mail follow the commit.
 *
 * @template {NotificationKind} Kind
 * @param {Db} trx The transaction of the change that is announced.
 * @param {Portal} portal
 * @param {object} notice
 * @param {Kind} notice.kind
 * @param {Audience} notice.to
 * @param {string | null} [notice.exceptUserId] Who acted; the author, if `params` has an excerpt.
 * @param {string | null} [notice.senderId] A co-owner whom the text names.
 * @param {TargetType} notice.targetType
 * @param {string} [notice.targetId] Not needed with `dues`.
 * @param {ParamsByKind[Kind]} notice.params
 * @param {string} [notice.dedupeKey] Nobody gets two notices of one kind with the same key.
 * @param {string[]} [notice.mailedTo] Addresses, in lower case, that get a letter about the same thing: no second e-mail.
 */
export async function notify(trx, portal, notice) {
  const { kind, exceptUserId = null, senderId = null, targetType, targetId = null, dedupeKey = null } = notice;
  const to = withShortTexts(notice.to);
  const category = kind === 'urgentIncidentReported' && 'staff' in to ? null : NOTIFICATION_CATEGORY_BY_KIND[kind];
  const params = mapValues(notice.params, shorten);
  const quotedUserId = 'excerpt' in params ? exceptUserId : null;

  /** @type {import('kysely').RawBuilder<{ id: string, hasPhone: boolean }>} */
  const insert = sql`
    insert into notifications
      (user_id, holding_id, quoted_user_id, sender_id, kind, target_type, target_id, params, dedupe_key, created_at,
        skips_mail)
    select
      audience.user_id, audience.holding_id, ${quotedUserId}::uuid, ${senderId}::uuid, ${kind},
      case coalesce(jsonb_array_length(audience.params -> 'callIds'), 0)
        when 0 then ${targetType} when 1 then 'call' else 'callGroup' end,
      coalesce(audience.target_id, ${targetId}::uuid), ${JSON.stringify(params)}::jsonb || audience.params,
      ${dedupeKey}, ${portal.now()}::timestamptz,
      lower(users.email) in (select unnest(${notice.mailedTo ?? []}::text[]))
    from (${selectAudience(to)}) as audience
    join users on users.id = audience.user_id
    where users.id is distinct from ${exceptUserId}::uuid
      and coalesce((users.notif_prefs ->> ${category}::text)::boolean, true)
    on conflict do nothing
    returning id, exists (select from push_tokens where push_tokens.user_id = notifications.user_id) as has_phone`;
  const { rows } = await insert.execute(trx);
  if (rows.length === 0 || !(portal.push || portal.mail)) return;

  const isMailing = rows.length > NOTICES_PER_JOB || kind === 'callReminder' || kind === 'meetingReminder';
  const deliver = (/** @type {typeof rows} */ notices, /** @type {Date | undefined} */ startAfter) =>
    portal.jobs.enqueueMany(
      trx,
      isMailing ? BULK_DELIVERY_JOB : DELIVERY_JOB,
      chunk(notices, NOTICES_PER_JOB).map((batch) => ({ ids: batch.map((row) => row.id) })),
      { startAfter },
    );
  const [toHold, toSend] = partition(rows, (row) => kind === 'messageReceived' && !(portal.push && row.hasPhone));
  await deliver(toSend, undefined);
  await deliver(toHold, new Date(portal.now().getTime() + TIME_TO_READ_MS));
}

/**
 * Takes back the notices about something that no longer exists, and gives who had them.
 * @param {Db} trx
 * @param {import('./audience.js').Target & { dedupeKey?: string }} target With a key, only the notices that have it.
 * @param {string} [status] Only those that announced this status.
 */
export function withdrawNotices(trx, { targetType, targetId, dedupeKey }, status) {
  return trx
    .deleteFrom('notifications')
    .where('targetType', '=', sql.lit(targetType))
    .where('targetId', '=', targetId)
    .$if(!!status, (notices) => notices.where(sql`params ->> 'status'`, '=', status))
    .$if(!!dedupeKey, (notices) => notices.where('dedupeKey', '=', dedupeKey ?? null))
    .returning(['userId', 'holdingId'])
    .execute();
}

/**
 * Follows a renaming in the notices that give the title.
 * @param {Db} trx
 * @param {import('./audience.js').Target} target
 * @param {string} title
 */
export const retitleNotices = (trx, { targetType, targetId }, title) =>
  sql`
    update notifications set params = params || jsonb_build_object('title', ${shorten(title)}::text)
    where target_type = ${sql.lit(targetType)} and target_id = ${targetId} and params ->> 'title' is not null
  `.execute(trx);

/** @param {Audience} to @returns {Audience} */
const withShortTexts = (to) =>
  'people' in to
    ? { people: to.people.map((person) => ({ ...person, params: mapValues(person.params, shorten) })) }
    : to;

/**
 * Keeps a text to one short line, cut between characters.
 * @param {unknown} value
 */
function shorten(value) {
  if (typeof value !== 'string') return value;
  return truncate(
    value
      .toWellFormed()
      .replace(/[\s\0]+/g, ' ')
      .trim(),
    {
      length: LONGEST_VALUE,
      omission: '…',
    },
  );
}
