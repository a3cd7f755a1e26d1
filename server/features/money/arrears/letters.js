import { sql } from 'kysely';
import { MAX_OWNERS_CHASED } from '#domain/accounting/chasing.js';
import { pastDateRules } from '#domain/accounting/payments.js';
import { parisDateOf } from '#domain/dates.js';
import { anyOf } from '#server/db/anyOf.js';
import { isNotArchived } from '#server/features/buildings/index.js';
import { ApiError, assertValid, invalidFields, notFound } from '#server/http/errors.js';
import { paginate } from '#server/http/paging.js';
import { textsIn } from '#server/texts/index.js';
import { debtsFrom, OBSTACLE, selectLateCalls } from './debts.js';
import { printLetters } from './letterPdf.js';

/** @import { RawBuilder } from 'kysely' */
/** @import { ChaseLetterQuery, Posting } from '#domain/schemas/money/chasing.js' */
/** @import { Db } from '#server/db/database.js' */
/** @import { Portal } from '#server/portal.js' */
/** @import { Scope } from '#server/features/buildings/index.js' */

/**
 * The letter in scope asks for what is no longer to be asked.
 * @param {Portal} portal
 * @returns {RawBuilder<boolean>}
 */
export function isOvertaken(portal) {
  const late = selectLateCalls(portal).where(sql`calls.owner_account_id`, '=', sql`chase_letters.owner_account_id`);
  // Another debt, fallen due or merged in since, may have taken the place of what was paid.
  const paidSince = sql`(
    select coalesce(-sum(entry.amount_cents), 0) from account_entries as entry
    where entry.owner_account_id = chase_letters.owner_account_id and entry.kind in ('receipt', 'reversal')
      and entry.created_at > chase_letters.created_at)`;
  return sql`(not (
    ${isNotArchived('chaseLetters.buildingId')} and ${paidSince} <= 0 and exists (
      select from ${debtsFrom(late)} where total_cents >= chase_letters.amount_cents and ${OBSTACLE} is null)))`;
}

/** @param {Portal} portal @returns {RawBuilder<boolean>} */
const isOutdated = (portal) => sql`(chase_letters.status = 'toPost' and ${isOvertaken(portal)})`;

/** @param {Portal} portal @param {Scope} inScope */
const selectPile = (portal, inScope) =>
  portal.db
    .selectFrom('chaseLetters')
    .where(inScope('chaseLetters.buildingId'))
    .where('status', '=', sql.lit('toPost'))
    .where(isOvertaken(portal), '=', false);

/** @param {Portal} portal @param {Scope} inScope */
export async function countLettersToPost(portal, inScope) {
  const pile = selectPile(portal, inScope).select(({ fn }) => fn.countAll().as('count'));
  return Number((await pile.executeTakeFirstOrThrow()).count);
}

/**
 * The latest first.
 * @param {Portal} portal
 * @param {ChaseLetterQuery} filters
 * @param {Scope} inScope
 */
export function listLetters(portal, { buildingId, ownerAccountId, toPost, ...page }, inScope) {
  let query = portal.db
    .selectFrom('chaseLetters')
    .innerJoin('ownerAccounts', 'ownerAccounts.id', 'chaseLetters.ownerAccountId')
    .innerJoin('buildings', 'buildings.id', 'chaseLetters.buildingId')
    .select(['chaseLetters.id', 'ownerAccountId', 'step', 'status', 'sentOn', 'amountCents', 'chaseLetters.createdAt'])
    .select(['ownerAccounts.name as ownerName', 'buildings.name as buildingName', isOutdated(portal).as('isOutdated')])
    .where(inScope('chaseLetters.buildingId'));
  if (buildingId) query = query.where('chaseLetters.buildingId', '=', buildingId);
  if (ownerAccountId) query = query.where('ownerAccountId', '=', ownerAccountId);
  if (toPost) query = query.where('status', '=', sql.lit('toPost'));
  return paginate(query, page, { by: ['chaseLetters.createdAt', 'chaseLetters.id'], direction: 'desc' });
}

/** @param {Portal} portal @param {string} id */
export async function printLetter(portal, id) {
  const letter = await portal.db
    .selectFrom('chaseLetters')
    .selectAll()
    .where('id', '=', id)
    .executeTakeFirstOrThrow(() => notFound('letter'));
  return printLetters(portal, [letter]);
}

/**
 * What waits to be posted, less the letters that a payment or a hold has overtaken.
 * @param {Portal} portal
 * @param {import('#domain/schemas/users.js').Locale} locale
 * @param {string | undefined} buildingId
 * @param {Scope} inScope
 */
export async function printPile(portal, locale, buildingId, inScope) {
  let query = selectPile(portal, inScope).selectAll();
  if (buildingId) query = query.where('buildingId', '=', buildingId);
  const letters = await query.orderBy('createdAt', 'desc').orderBy('id', 'desc').limit(MAX_OWNERS_CHASED).execute();
  if (letters.length === 0) throw new ApiError(409, 'no_letter_to_post', 'No letter is waiting to be posted.');
  return printLetters(portal, letters, textsIn(locale)('chasing.pile'));
}

/**
 * Sending it again changes nothing, and another date corrects the first.
 * @param {Portal} portal
 * @param {Posting} posting
 */
export function recordPosting({ db, now }, { ids, date }) {
  assertValid({ date }, { date: pastDateRules(parisDateOf(now())) });
  return db.transaction().execute(async (trx) => {
    const letters = await trx
      .updateTable('chaseLetters')
      .set({ status: 'posted', sentOn: date })
      .where('id', '=', anyOf(ids))
      .where('status', 'in', ['toPost', 'posted'])
      .returning('createdAt')
      .execute();
    if (letters.length < new Set(ids.map((id) => id.toLowerCase())).size) {
      throw new ApiError(409, 'letter_changed', 'A letter was cancelled, or is not one to post.');
    }
    if (letters.some(({ createdAt }) => date < parisDateOf(createdAt))) throw invalidFields({ date: 'before_letter' });
  });
}

/**
 * For a letter that is not to go, or was marked as posted by mistake. An e-mail cannot be taken back.
 * @param {Db} db
 * @param {string} id
 */
export async function cancelLetter(db, id) {
  const { numUpdatedRows } = await db
    .updateTable('chaseLetters')
    .set({ status: 'cancelled', sentOn: null })
    .where('id', '=', id)
    .where('status', '<>', 'emailed')
    .executeTakeFirst();
  if (!numUpdatedRows) throw new ApiError(409, 'letter_changed', 'This letter was e-mailed, or does not exist.');
}

/**
 * Costs of recovery fall on an owner only from the formal demand on (loi 65-557, article 10-1).
 * @param {Portal} portal
 * @param {string} ownerAccountId
 */
export async function assertDemandPosted(portal, ownerAccountId) {
  const demand = await portal.db
    .selectFrom('chaseLetters')
    .innerJoin(debtsFrom(selectLateCalls(portal).where('calls.ownerAccountId', '=', ownerAccountId)), (join) =>
      join.onRef('debts.ownerAccountId', '=', 'chaseLetters.ownerAccountId').onRef('sentOn', '>', 'oldestDueDate'),
    )
    .select('id')
    .where('step', '=', 'demand')
    .executeTakeFirst();
  if (!demand) throw new ApiError(409, 'no_demand_yet', 'No formal demand has been posted for the present debt.');
}
