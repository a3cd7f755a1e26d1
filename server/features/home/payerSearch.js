// Who paid, from whatever a bank statement or a cheque says.
import { sql } from 'kysely';
import groupBy from 'lodash/groupBy.js';
import sortBy from 'lodash/sortBy.js';
import uniq from 'lodash/uniq.js';
import { findReferences } from '#domain/accounting/calls.js';
import { PayerQuery, Payers } from '#domain/schemas/money/payments.js';
import { findOwnerReferences, payerWordsOf } from '#domain/wording.js';
import { anyOf } from '#server/db/anyOf.js';
import { hasWords } from '#server/features/buildings/index.js';
import { selectAccountsWithFigures } from '#server/features/money/index.js';
import { survivorOf } from '#server/features/owners/index.js';
import { findInTurn } from './findInTurn.js';
import { OWNERS_SHOWN, searchOwners } from './ownerSearch.js';

/** @import { Db } from '#server/db/database.js' */
/** @import { Viewer } from '#server/features/buildings/index.js' */
/** @import { Way } from './findInTurn.js' */

/** @param {Db} db @param {Way[]} ways Best first. */
async function findAccountIds(db, ways) {
  const rows = await db
    .selectFrom(findInTurn(ways, OWNERS_SHOWN).as('matched'))
    .select(survivorOf(sql`matched.id`).as('id'))
    .orderBy('rank')
    .execute();
  return uniq(rows.map(({ id }) => String(id)));
}

/**
 * A reference is sure, so it comes alone. Else the text may be all of a name or code, or a wording that holds one among
 * other words, where two words side by side say more than one.
 * @param {Db} db
 * @param {Viewer} staff
 * @param {string} text
 * @param {string[]} callOwnerIds
 */
async function matchAccounts(db, staff, text, callOwnerIds) {
  const accounts = db.selectFrom('ownerAccounts').select('id');
  const referenced = await findAccountIds(db, [accounts.where('reference', '=', anyOf(findOwnerReferences(text)))]);
  if (referenced.length + callOwnerIds.length > 0) return uniq([...referenced, ...callOwnerIds]);

  const whole = await searchOwners(db, staff, text);
  if (whole.length > 0) return whole.map(({ id }) => id);

  const { codes, pairs, words } = payerWordsOf(text);
  const people = db.selectFrom('ownerPeople').select('ownerAccountId as id');
  const named = (/** @type {string} */ name) => accounts.where(hasWords(sql`name`, name));
  const likely = await findAccountIds(db, [
    ...pairs.flatMap((pair) => [named(pair), people.where(hasWords(sql`name`, pair))]),
    accounts.where(sql`lower(code)`, '=', anyOf(codes)).where('code', 'is not', null),
  ]);
  return likely.length > 0 ? likely : findAccountIds(db, words.map(named));
}

/**
 * @param {import('#server/portal.js').Portal} portal
 * @param {Viewer} staff
 * @param {string} text
 */
async function findPayers(portal, staff, text) {
  const { db } = portal;
  if (!text) return { items: [], hasMore: false };
  const calls = await db
    .selectFrom('calls')
    .select(['id', 'ownerAccountId'])
    .where(sql`right(calls.id::text, 8)`, '=', sql`any(${findReferences(text)}::text[])`)
    .execute();
  const callsByOwner = groupBy(calls, 'ownerAccountId');
  const ids = await matchAccounts(db, staff, text, Object.keys(callsByOwner));
  const owners = await selectAccountsWithFigures(portal, staff)
    .where('ownerAccounts.id', '=', anyOf(ids.slice(0, OWNERS_SHOWN)))
    .execute();
  const items = sortBy(owners, ({ id }) => ids.indexOf(id)).map((owner) => ({
    ...owner,
    callIds: (callsByOwner[owner.id] ?? []).map(({ id }) => id),
  }));
  return { items, hasMore: ids.length > OWNERS_SHOWN };
}

/** @type {import('#server/features/index.js').Routes} */
export function payerRoute(app, portal) {
  app.get(
    '/staff/payers',
    {
      config: { access: 'staff' },
      schema: { summary: 'Find who paid', querystring: PayerQuery, response: { 200: Payers } },
    },
    ({ user, query }) => findPayers(portal, user, query.q.trim()),
  );
}
