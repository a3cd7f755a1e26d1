import { sql } from 'kysely';
import { normalizeEmail } from '#domain/email.js';
import { parsePhone } from '#domain/phone.js';
import { withoutCourtesies } from '#domain/property/owners.js';
import { accountMatches, hasWords, selectOwnerAccounts, startsWith } from '#server/features/buildings/index.js';
import { survivorOf } from '#server/features/owners/index.js';
import { findInTurn } from './findInTurn.js';

/** @import { Expression, SelectQueryBuilder } from 'kysely' */
/** @import { Db } from '#server/db/database.js' */
/** @import { Viewer } from '#server/features/buildings/index.js' */
/** @import { Way } from './findInTurn.js' */

export const OWNERS_SHOWN = 20;

/** @param {SelectQueryBuilder<any, any, { id: string }>} query */
const anyOfFirst = (query) => sql`any(array${query.limit(sql.lit(OWNERS_SHOWN + 1))})`;

/**
 * Asking for the index's order keeps the planner from scanning the table in the hope of an early match.
 * @param {Way} rows
 * @param {string} start
 */
const byEmail = (rows, start) => rows.where(startsWith('email', start)).orderBy(sql`email using ~<~`);

/**
 * The ways in which an owner can match, best first.
 * @param {Db} db
 * @param {string} text
 * @returns {Way[]}
 */
function waysToMatch(db, text) {
  const accounts = db.selectFrom('ownerAccounts').select('id');
  const people = db.selectFrom('ownerPeople').select('ownerAccountId as id');
  const users = db.selectFrom('users').select('id');

  /** @param {Expression<unknown>} holdingIds */
  const ofHoldings = (holdingIds) =>
    db
      .selectFrom('holdings')
      .select('ownerAccountId as id')
      .distinct()
      .where(sql`holdings.id`, '=', sql`any(array${holdingIds})`);
  /** A seller has no lot left, and someone with one lot of two is no member. @param {Way} found */
  const ofUsers = (found) => [
    db
      .selectFrom('accountMembers')
      .select('ownerAccountId as id')
      .distinct()
      .where(sql`user_id`, '=', anyOfFirst(found)),
    ofHoldings(
      db
        .selectFrom('holdingOwners')
        .select('holdingId')
        .where(sql`user_id`, '=', anyOfFirst(found)),
    ),
  ];

  const email = normalizeEmail(text);
  const invitations = byEmail(db.selectFrom('invitations').select('id').where('status', '<>', 'revoked'), email);
  const byAddress = [
    byEmail(accounts, email),
    byEmail(people, email),
    ...ofUsers(byEmail(users, email)),
    ofHoldings(
      db
        .selectFrom('invitationHoldings')
        .select('holdingId')
        .where(sql`invitation_id`, '=', anyOfFirst(invitations)),
    ),
  ];
  if (text.includes('@')) return byAddress;

  const byCode = [
    accounts.where('reference', '=', text.replace(/[\s.-]/g, '').toUpperCase()),
    accounts.where(sql`lower(code)`, '=', sql`lower(${text})`).where('code', 'is not', null),
  ];
  const phone = parsePhone(text);
  if (phone) {
    const byPhone = [accounts.where('phone', '=', phone), people.where('phone', '=', phone)];
    return [...byCode, ...byPhone, ...ofUsers(users.where('phone', '=', phone))];
  }

  const name = withoutCourtesies(text);
  return [
    ...byCode,
    accounts.where(hasWords(sql`name`, name)),
    people.where(hasWords(sql`name`, name)),
    accounts.where(hasWords(sql`addressee`, name)).where('addressee', 'is not', null),
    ...ofUsers(users.where(accountMatches(name))),
    ...(/\s/.test(text) ? [] : byAddress),
  ];
}

/**
 * Finds owners, past and present, by reference, code, phone, name or e-mail: their own, their people's, or those of
 * whoever is invited or signed in. It gives one more than are shown, if there is one.
 * @param {Db} db
 * @param {Viewer} staff
 * @param {string} text
 */
export function searchOwners(db, staff, text) {
  /** @type {import('kysely').RawBuilder<{ id: string, rank: number }>} */
  const found = sql`(
    select ${survivorOf(sql`matched.id`)} as id, min(rank) as rank
    from ${findInTurn(waysToMatch(db, text), OWNERS_SHOWN)} as matched group by 1)`;
  return selectOwnerAccounts(db, staff)
    .innerJoin(found.as('found'), 'found.id', 'ownerAccounts.id')
    .orderBy('found.rank')
    .orderBy(sql`fold_text(owner_accounts.name)`)
    .orderBy('buildings.name')
    .limit(OWNERS_SHOWN + 1)
    .execute();
}
