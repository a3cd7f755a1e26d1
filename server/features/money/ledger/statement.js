import { sql } from 'kysely';
import { requireOwnerAccount } from '#server/features/buildings/index.js';
import { readAll } from '#server/features/money/spreadsheet.js';
import { paginate } from '#server/http/paging.js';
import { textsIn } from '#server/texts/index.js';

/** @import { RawBuilder, Selectable } from 'kysely' */
/** @import { EntryQuery } from '#domain/schemas/money/entries.js' */
/** @import { Locale } from '#domain/schemas/users.js' */
/** @import { Db } from '#server/db/database.js' */
/** @import { AccountEntriesTable } from '#server/db/tables/calls.js' */
/** @import { SignedInUser } from '#server/http/fastify.js' */

/**
 * @param {Pick<Selectable<AccountEntriesTable>, 'kind' | 'label' | 'method' | 'amountCents'>} entry
 * @param {Locale} locale
 */
function wordEntry({ kind, label, method, amountCents }, locale) {
  const t = textsIn(locale);
  // Only what Stripe gave back has a label, which says why.
  if (method === 'card' && label) return label;
  const context = method ?? (amountCents > 0 ? 'in' : 'out');
  return t(`entries.${kind}`, { context, label, method: method && t(`payments.methods.${method}`) }).trim();
}

/** @type {RawBuilder<number>} */
const RUNNING_BALANCE = sql`(sum(amount_cents) over (order by date, position))::bigint`;

/** @type {RawBuilder<string | null>} */
const LOT_NUMBER = sql`(
  select number from calls join holdings on holdings.id = calls.holding_id join lots on lots.id = holdings.lot_id
  where calls.id = entries.call_id)`;

/** A call that was passed on is another owner's to open. @type {RawBuilder<string | null>} */
const OWN_CALL_ID = sql`(select id from calls where id = entries.call_id and owner_account_id = entries.owner_account_id)`;

/** A reversal opens a part that it took back. @type {RawBuilder<string | null>} */
const PAYMENT_ID = sql`(
  select id from payments where group_id = entries.group_id and owner_account_id = entries.owner_account_id
  order by (status = 'reversed') = (entries.kind = 'reversal') desc, id limit 1)`;

/** @param {string} entries The name of the entries in scope. @returns {RawBuilder<boolean>} */
export const isStandingRefund = (entries) => sql`(${sql.ref(`${entries}.kind`)} = 'refund' and not exists (
  select from account_entries as later where later.kind = 'refundReversal' and later.group_id = ${sql.ref(`${entries}.id`)}))`;

/**
 * An account's entries, each with the balance after it.
 * @param {Db} db
 * @param {string} accountId
 * @param {number} [lastPosition]
 */
function selectEntries(db, accountId, lastPosition) {
  const all = db
    .selectFrom('accountEntries')
    .selectAll()
    .select(RUNNING_BALANCE.as('balanceCents'))
    .where('ownerAccountId', '=', accountId)
    .$if(lastPosition !== undefined, (entries) => entries.where('position', '<=', Number(lastPosition)));
  return db
    .selectFrom(all.as('entries'))
    .select(['id', 'date', 'kind', 'label', 'method', 'amountCents', 'balanceCents'])
    .select([LOT_NUMBER.as('lotNumber'), OWN_CALL_ID.as('callId'), PAYMENT_ID.as('paymentId')])
    .select(isStandingRefund('entries').as('isStandingRefund'));
}

/**
 * The latest first.
 * @param {Db} db
 * @param {SignedInUser} user
 * @param {string} accountId
 * @param {EntryQuery} filters
 */
export async function listEntries(db, user, accountId, { from, to, ...page }) {
  await requireOwnerAccount(db, user, accountId);
  let query = selectEntries(db, accountId);
  if (from) query = query.where('date', '>=', from);
  if (to) query = query.where('date', '<=', to);
  const { items, next } = await paginate(query, page, { by: ['date', 'position'], direction: 'desc' });
  return { items: items.map((entry) => ({ ...entry, label: wordEntry(entry, user.locale) })), next };
}

/**
 * All of an account's entries up to a point in the ledger, the earliest first.
 * @param {Db} db
 * @param {string} accountId
 * @param {number} lastPosition
 * @param {Locale} locale
 */
export async function* readEntries(db, accountId, lastPosition, locale) {
  for await (const entry of readAll(selectEntries(db, accountId, lastPosition), ['date', 'position']))
    yield { ...entry, label: wordEntry(entry, locale) };
}

/**
 * The earliest entry first. Both balances come from the one reading, so they agree with the entries between them.
 * @param {Db} db
 * @param {string} accountId One that the reader may see.
 * @param {{ from?: string, to: string, limit: number }} period
 * @param {Locale} locale
 */
export async function readPeriod(db, accountId, { from = '0001-01-01', to, limit }, locale) {
  const lastBefore = sql`(
    select id from account_entries where owner_account_id = ${accountId} and date < ${from}
    order by date desc, position desc limit 1)`;
  /** @type {RawBuilder<boolean>} */
  const isWanted = sql`(date between ${from} and ${to} or id = ${lastBefore})`;
  const rows = await selectEntries(db, accountId)
    .where(isWanted)
    .orderBy('date')
    .orderBy('position')
    .limit(limit + 1)
    .execute();
  const before = rows.find(({ date }) => date < from);
  return {
    entries: rows.filter((row) => row !== before).map((entry) => ({ ...entry, label: wordEntry(entry, locale) })),
    openingCents: before?.balanceCents ?? 0,
    closingCents: rows.at(-1)?.balanceCents ?? 0,
  };
}

/**
 * @param {{ db: Db }} portal
 * @param {SignedInUser} staff
 * @param {string} id Of an entry that exists.
 */
export async function findEntry({ db }, staff, id) {
  const { ownerAccountId } = await db
    .selectFrom('accountEntries')
    .select('ownerAccountId')
    .where('id', '=', id)
    .executeTakeFirstOrThrow();
  const entry = await selectEntries(db, ownerAccountId).where('id', '=', id).executeTakeFirstOrThrow();
  return { ...entry, label: wordEntry(entry, staff.locale) };
}
