// A sale, its cancellation, a merge and a move each work out a list of changes. The summary and the write both come
// from that list, so they cannot differ.
import { createHash } from 'node:crypto';
import { sql } from 'kysely';
import groupBy from 'lodash/groupBy.js';
import sumBy from 'lodash/sumBy.js';
import { syncRoomMembers } from '#server/features/incidents/index.js';
import { notify } from '#server/features/notifications/index.js';
import { addToInvitations, takeFromInvitations } from '#server/features/users/index.js';
import { assertAsSeen } from '#server/http/seen.js';

/** @import { Sight } from '#domain/schemas/owners/sight.js' */
/** @import { Db } from '#server/db/database.js' */
/** @import { Portal } from '#server/portal.js' */
/** @import { Lot, Person } from './people.js' */

/**
 * @typedef {object} Change
 * @property {Person} person
 * @property {Lot[]} gained
 * @property {Lot[]} lost
 * @property {string | false} [joins] The account whose statement they gain.
 * @property {string[]} [leaves]
 */

/**
 * @param {Lot[]} lots
 * @param {{ statement: boolean, building: boolean }} rest
 * @returns {Sight | null}
 */
function sightOf(lots, rest) {
  if (lots.length === 0 && !rest.statement) return null;
  const counts = { tenantCount: sumBy(lots, 'tenantCount'), documentCount: sumBy(lots, 'documentCount') };
  return { lotNumbers: lots.map(({ number }) => number), ...counts, ...rest };
}

/** @param {Change} change */
function describe({ person: { email, name, holdingIds }, gained, lost, joins, leaves = [] }) {
  const [hadLots, hasLots] = [holdingIds.length > 0, holdingIds.length + gained.length > lost.length];
  const gains = sightOf(gained, { statement: !!joins, building: hasLots && !hadLots });
  const loses = sightOf(lost, { statement: leaves.length > 0, building: hadLots && !hasLots });
  return gains || loses ? [{ email, name, gains, loses }] : [];
}

/**
 * @template {object} Facts
 * @param {Facts} facts All else that the summary shows.
 * @param {Change[]} changes
 */
export function summarize(facts, changes) {
  const summary = { ...facts, people: changes.flatMap(describe) };
  return { ...summary, fingerprint: createHash('sha256').update(JSON.stringify(summary)).digest('base64url') };
}

/**
 * @param {{ fingerprint: string }} summary
 * @param {{ fingerprint?: string } | undefined} seen
 */
export const assertAsSummarized = ({ fingerprint }, seen) =>
  assertAsSeen({ fingerprint }, seen, { code: 'summary_changed' });

/** @param {string[][]} pairs */
const rowsOf = (pairs) =>
  sql`select * from unnest(${pairs.map(([first]) => first)}::uuid[], ${pairs.map(([, second]) => second)}::uuid[])`;

/**
 * Gives and takes access. A newcomer is left to the caller, who invites them.
 * @param {Db} trx
 * @param {Portal} portal
 * @param {Change[]} changes
 */
export async function applyChanges(trx, portal, changes) {
  /** @param {(change: Change) => string[]} idsOf */
  const withUsers = (idsOf) =>
    rowsOf(
      changes.flatMap(({ person: { userId } }, at) => (userId ? idsOf(changes[at]).map((id) => [id, userId]) : [])),
    );
  const holdingIdsOf = (/** @type {Lot[]} */ lots) => lots.map(({ holdingId }) => holdingId);

  await sql`
    with lost as (
      delete from holding_owners where (holding_id, user_id) in (${withUsers(({ lost }) => holdingIdsOf(lost))})
    ), gained as (
      insert into holding_owners (holding_id, user_id) ${withUsers(({ gained }) => holdingIdsOf(gained))}
      on conflict do nothing
    ), gone as (
      delete from account_members where (owner_account_id, user_id) in (${withUsers(({ leaves }) => leaves ?? [])})
    )
    insert into account_members (owner_account_id, user_id) ${withUsers(({ joins }) => (joins ? [joins] : []))}
    on conflict do nothing`.execute(trx);

  await addToInvitations(
    trx,
    changes.flatMap(({ person: { invitationId }, gained }) =>
      invitationId ? gained.map(({ holdingId }) => ({ invitationId, holdingId })) : [],
    ),
  );
  await takeFromInvitations(
    trx,
    changes.flatMap(({ person: { userId, email }, lost }) =>
      userId ? [] : lost.map(({ holdingId }) => ({ email, holdingId })),
    ),
  );
  const holdingIds = changes.flatMap(({ lost }) => holdingIdsOf(lost));
  if (holdingIds.length > 0) await syncRoomMembers(trx, portal, { holdingIds: [...new Set(holdingIds)] });
}

/**
 * One notification for each signed-in person whose lots have changed.
 * @param {Db} trx
 * @param {Portal} portal
 * @param {Change[]} changes
 * @param {{ buildingId: string, status?: 'saleCancelled' }} act
 */
export async function tellOfChanges(trx, portal, changes, { buildingId, status }) {
  const notices = changes.flatMap(({ person: { userId }, gained, lost }) => {
    const kind = gained.length > 0 ? /** @type {const} */ ('lotsGained') : /** @type {const} */ ('lotsLost');
    const numbers = (gained.length > 0 ? gained : lost).map(({ number }) => number);
    return userId && numbers.length > 0 ? [{ userId, kind, numbers }] : [];
  });
  const { name: buildingName } = await trx
    .selectFrom('buildings')
    .select('name')
    .where('id', '=', buildingId)
    .executeTakeFirstOrThrow();
  for (const alike of Object.values(groupBy(notices, ({ kind, numbers }) => [kind, ...numbers].join()))) {
    const [{ kind, numbers }] = alike;
    await notify(trx, portal, {
      kind,
      to: { userIds: alike.map(({ userId }) => userId) },
      targetType: 'lotList',
      targetId: buildingId,
      params: { buildingName, lotNumber: numbers.join(', '), count: numbers.length, status },
    });
  }
}
