import { sql } from 'kysely';
import { parisDateOf } from '#domain/dates.js';
import {
  buildingVisibleTo,
  councilVisibleTo,
  holdingVisibleTo,
  selectCouncilMembers,
} from '#server/features/buildings/index.js';

/** @import { RawBuilder, SqlBool } from 'kysely' */
/** @import { Db } from '#server/db/database.js' */
/** @import { Reader, Viewer } from '#server/features/buildings/index.js' */
/** @import { Portal } from '#server/portal.js' */

/** @typedef {Viewer & { today: string }} Visitor A seat on a council depends on the day. */

/** @param {Pick<Portal, 'now'>} portal @param {Viewer} user @returns {Visitor} */
export const visitorOf = (portal, { id, role }) => ({ id, role, today: parisDateOf(portal.now()) });

/**
 * The one definition of who reads the `documents` row in scope, and so of who finds it, counts it and is told of it.
 * @param {Db} db
 * @param {Reader & { today: string }} user
 * @returns {RawBuilder<SqlBool>}
 */
export function isReadBy(db, user) {
  if (user.role === 'staff') return sql`true`;
  const seats = selectCouncilMembers(db, user.today).where(sql`council_seats.user_id`, '=', user.id);
  // In this shape, each of the three alternatives has an index.
  return sql`(not documents.is_draft and (
    (documents.holding_id is null and ${buildingVisibleTo(/** @type {Viewer} */ (user), 'documents.buildingId')}
      and (documents.audience = 'building' or ${councilVisibleTo(user, 'documents.buildingId', user.today)}))
    or ${holdingVisibleTo(user, 'documents.holdingId')}
    or (documents.building_id is null and exists ${seats})))`;
}

/**
 * @typedef {object} Reading A person, and what they read of some documents.
 * @property {string} userId
 * @property {string} holdingId One that entitles them.
 * @property {number} count
 * @property {string} documentId One of those documents.
 * @property {boolean} wasTold
 */

/**
 * Everyone who reads one of these documents. Those with the same readers are judged once, not one by one.
 * @param {Db} trx
 * @param {Portal} portal
 * @param {string[]} ids
 */
export async function findReaders(trx, portal, ids) {
  const today = parisDateOf(portal.now());
  const candidate = /** @type {const} */ ({ id: sql.ref('candidate.userId'), role: 'coowner', today });
  /** @type {RawBuilder<Reading>} */
  const query = sql`
    with alike as (
      select audience, building_id, holding_id, is_draft, publication_id, array_agg(id) as ids
      from documents where id = any(${ids}::uuid[])
      group by audience, building_id, holding_id, is_draft, publication_id
    )
    select
      user_id, min(candidate.holding_id) as holding_id, sum(cardinality(ids))::int as count,
      min(ids[1]::text) as document_id,
      bool_or(user_id = any(told.user_ids)) as was_told
    from alike as documents
    cross join lateral (
      select array(
        select user_id from notifications where target_type = 'document' and target_id = any(ids)
        union select user_id from notifications where target_type = 'documentGroup' and target_id = publication_id
      ) as user_ids offset 0
    ) as told
    cross join lateral (
      select user_id, min(holding_id::text) as holding_id from (
        select user_id, holding_id from holding_owners where holding_id = documents.holding_id
        union all
        select user_id, holding_id from lots
        join holdings on holdings.lot_id = lots.id join holding_owners on holding_owners.holding_id = holdings.id
        where documents.holding_id is null and lots.building_id = documents.building_id
        union all
        select user_id, holding_id from holding_owners
        where documents.building_id is null
          and user_id in ${selectCouncilMembers(trx, today).clearSelect().select('councilSeats.userId')}
      ) as near group by user_id
    ) as candidate
    where ${isReadBy(trx, candidate)}
    group by user_id`;
  return (await query.execute(trx)).rows;
}
