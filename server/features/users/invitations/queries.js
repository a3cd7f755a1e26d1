import { sql } from 'kysely';
import { normalizeEmail } from '#domain/email.js';
import { isOfAccount } from '#server/features/buildings/index.js';
import { notFound } from '#server/http/errors.js';
import { paginate } from '#server/http/paging.js';
import { copiedTokenOf } from './copiedLinks.js';
import { invitationLink } from './mail.js';

/** @import { InferResult, RawBuilder } from 'kysely' */
/** @import { Invitation, InvitationQuery } from '#domain/schemas/invitations.js' */
/** @import { Db } from '#server/db/database.js' */
/** @import { Portal } from '#server/portal.js' */
/** @import { Viewer } from '#server/features/buildings/index.js' */

/** @type {RawBuilder<Invitation['lots']>} */
const lotsJson = sql`(
  select coalesce(json_agg(
    json_build_object('id', lots.id, 'number', lots.number, 'buildingName', buildings.name)
    order by buildings.name, lots.position), '[]')
  from invitation_holdings
  join holdings on holdings.id = invitation_holdings.holding_id
  join lots on lots.id = holdings.lot_id
  join buildings on buildings.id = lots.building_id
  where invitation_holdings.invitation_id = invitations.id)`;

/** @type {RawBuilder<Invitation['acceptedBy']>} */
const acceptedByJson = sql`(
  select json_build_object('id', id, 'email', email, 'displayName', display_name)
  from users where users.id = invitations.accepted_by)`;

/** @param {Db} db */
const selectInvitations = (db) =>
  db
    .selectFrom('invitations')
    .select(['id', 'email', 'role', 'status', 'createdBy', 'createdAt', 'acceptedAt', 'linkToken', 'linkExpiresAt'])
    .select(['mailProblem', lotsJson.as('lots'), acceptedByJson.as('acceptedBy')]);

/**
 * @param {Portal} portal
 * @param {Viewer} staff
 * @param {InferResult<ReturnType<typeof selectInvitations>>[number]} row
 */
function present({ settings, now }, staff, { linkToken, ...invitation }) {
  const isLinkLive = linkToken && Number(invitation.linkExpiresAt) > Number(now());
  return {
    ...invitation,
    lotIds: invitation.lots.map(({ id }) => id),
    link: isLinkLive ? invitationLink(settings, copiedTokenOf({ id: invitation.id, linkToken }, staff.id)) : null,
  };
}

/**
 * @param {Portal} portal
 * @param {Viewer} staff
 * @param {string} id
 */
export async function getInvitation(portal, staff, id) {
  const row = await selectInvitations(portal.db).where('id', '=', id).executeTakeFirst();
  if (!row) throw notFound('invitation');
  return present(portal, staff, row);
}

/**
 * @param {Portal} portal
 * @param {Viewer} staff
 * @param {InvitationQuery} filters
 */
export async function listInvitations(portal, staff, filters) {
  const { status, role, lotId, ownerAccountId, email, mailProblem, ...page } = filters;
  let query = selectInvitations(portal.db);
  if (status) query = query.where('status', '=', status);
  if (role) query = query.where('role', '=', sql.lit(role));
  if (mailProblem) query = query.where('mailProblem', '=', mailProblem);
  if (email) query = query.where('email', '^@', normalizeEmail(email));
  if (lotId) {
    query = query.where('id', 'in', (eb) =>
      eb
        .selectFrom('invitationHoldings')
        .innerJoin('holdings', 'holdings.id', 'invitationHoldings.holdingId')
        .select('invitationId')
        .where('holdings.lotId', '=', lotId)
        .where('holdings.endedOn', 'is', null),
    );
  }
  if (ownerAccountId) {
    const links = portal.db.selectFrom('invitationHoldings').where(isOfAccount('holdingId', ownerAccountId));
    query = query.where(sql`id`, '=', sql`any(array${links.select('invitationId')})`);
  }
  const { items, next } = await paginate(query, page, { by: ['createdAt', 'id'], direction: 'desc' });
  return { items: items.map((row) => present(portal, staff, row)), next };
}

/**
 * Whether a later invitation, not revoked, gives the same address the staff role or one of the same lots.
 * @param {Db} db
 * @param {string} id
 */
export async function hasSuccessor(db, id) {
  const { rows } = await sql`
    select later.id from invitations as own join invitations as later using (email, role)
    where own.id = ${id} and later.id <> own.id and later.created_at >= own.created_at and later.status <> 'revoked'
      and (role = 'staff' or exists (
        select holding_id from invitation_holdings where invitation_id = own.id
        intersect select holding_id from invitation_holdings where invitation_id = later.id))`.execute(db);
  return rows.length > 0;
}
