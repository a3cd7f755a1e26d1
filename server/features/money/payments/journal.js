// The cash journal: the entries by which money came in or went out. A reversal belongs to the period in which it was
// made, since the one that it undoes may be with the accountant already.
import { sql } from 'kysely';
import { callReference } from '#domain/accounting/calls.js';
import { staffName } from '#server/features/money/calls/queries.js';
import { isStandingRefund } from '#server/features/money/ledger/statement.js';
import { dateCell, moneyCell, readAll } from '#server/features/money/spreadsheet.js';
import { paginate } from '#server/http/paging.js';

/** @import { TFunction } from 'i18next' */
/** @import { RawBuilder } from 'kysely' */
/** @import { JournalQuery, Movement, Period } from '#domain/schemas/money/payments.js' */
/** @import { Db } from '#server/db/database.js' */

const IN_ORDER = ['accountEntries.date', 'accountEntries.position'];

/** @param {Db} db @param {Partial<Period> & { ownerAccountId?: string }} filters */
function selectCash(db, { from, to, buildingId, ownerAccountId }) {
  // Spelled as the partial index is. A call's entry has no method.
  let query = db.selectFrom('accountEntries').where('accountEntries.method', '<>', sql.lit('credit'));
  if (from) query = query.where('accountEntries.date', '>=', from);
  if (to) query = query.where('accountEntries.date', '<=', to);
  if (ownerAccountId) query = query.where('accountEntries.ownerAccountId', '=', ownerAccountId);
  if (buildingId) {
    const accounts = sql`any(array(select id from owner_accounts where building_id = ${buildingId}))`;
    query = query.where(sql`account_entries.owner_account_id`, '=', accounts);
  }
  return query;
}

/**
 * @typedef {object} Part
 * @property {string} id
 * @property {boolean} isReversed
 * @property {string | null} callId
 * @property {string | null} label
 * @property {string | null} lot
 * @property {string | null} reference
 * @property {string | null} by
 * @property {string | null} note
 */

/**
 * The parts of a payment that the entry in scope brought or took back.
 * @type {RawBuilder<Part[]>}
 */
const PARTS = sql`(
  select coalesce(jsonb_agg(jsonb_build_object(
    'id', payments.id, 'isReversed', payments.status = 'reversed', 'callId', payments.call_id, 'label', calls.label,
    'lot', lots.number, 'reference', payments.reference, 'by', users.display_name,
    'note', case account_entries.kind when 'receipt' then payments.note else reversal_reason end
  ) order by lots.position, calls.due_date, payments.id), '[]')
  from payments
  left join calls on calls.id = payments.call_id
  left join holdings on holdings.id = payments.holding_id left join lots on lots.id = holdings.lot_id
  left join users on users.id = case account_entries.kind when 'receipt' then payments.recorded_by else reversed_by end
  where payments.group_id = account_entries.group_id and payments.owner_account_id = account_entries.owner_account_id
    and account_entries.created_at = case account_entries.kind
      when 'receipt' then payments.created_at when 'reversal' then reversed_at end)`;

/** @param {Db} db @param {Parameters<typeof selectCash>[1]} filters */
const selectMovements = (db, filters) =>
  selectCash(db, filters)
    .innerJoin('ownerAccounts', 'ownerAccounts.id', 'accountEntries.ownerAccountId')
    .innerJoin('buildings', 'buildings.id', 'ownerAccounts.buildingId')
    .select(['accountEntries.id', 'date', 'kind', 'method', 'label', 'amountCents', 'ownerAccountId', 'note'])
    .select(['ownerAccounts.name as ownerName', 'ownerAccounts.code as ownerCode', 'buildings.name as buildingName'])
    .select([PARTS.as('parts'), isStandingRefund('accountEntries').as('isStanding'), staffName('recordedBy').as('by')]);

/**
 * @param {Db} db
 * @param {JournalQuery} filters
 */
export async function listMovements(db, filters) {
  const by = filters.ownerAccountId ? ['accountEntries.position'] : IN_ORDER;
  const { items, next } = await paginate(selectMovements(db, filters), filters, { by, direction: 'desc' });
  const movements = items.map(({ parts, isStanding, ...entry }) => {
    const standing = parts.filter(({ isReversed }) => !isReversed);
    return {
      ...entry,
      kind: /** @type {Movement['kind']} */ (entry.kind),
      method: /** @type {Movement['method']} */ (entry.method),
      amountCents: -entry.amountCents,
      paymentId: (standing[0] ?? parts[0])?.id ?? null,
      isReversed: entry.kind === 'receipt' ? standing.length === 0 : entry.kind === 'refund' && !isStanding,
      by: entry.by ?? parts[0]?.by ?? null,
    };
  });
  return { items: movements, next };
}

/** @param {Db} db @param {Period} period */
export function sumPeriod(db, period) {
  /** @param {string[]} kinds @returns {RawBuilder<number>} */
  const sumOf = (...kinds) => sql`coalesce(sum(amount_cents) filter (where kind = any(${kinds}::text[])), 0)::bigint`;
  return selectCash(db, period)
    .select([
      /** @type {RawBuilder<number>} */ (sql`-${sumOf('receipt')}`).as('receivedCents'),
      sumOf('reversal').as('reversedCents'),
      sumOf('refund', 'refundReversal').as('refundedCents'),
    ])
    .executeTakeFirstOrThrow();
}

const COLUMNS = [
  ...['date', 'building', 'owner', 'lot', 'call', 'reference', 'method', 'paymentReference', 'received', 'reversed'],
  ...['by', 'note', 'code', 'refunded', 'refundReversed'],
];
const AMOUNT_COLUMNS = {
  receipt: 'received',
  reversal: 'reversed',
  refund: 'refunded',
  refundReversal: 'refundReversed',
};

/** @param {(string | null)[]} texts */
const listCell = (texts) => [...new Set(texts.filter(Boolean))].join(', ') || null;

/**
 * A row for each movement, however many calls it covers.
 * @param {Db} db
 * @param {TFunction} t
 * @param {Period} period
 */
export async function* journalRows(db, t, period) {
  yield COLUMNS.map((column) => t(`payments.columns.${column}`));
  for await (const { parts, ...entry } of readAll(selectMovements(db, period), IN_ORDER)) {
    const [first] = parts;
    // The words before a lot or cheque number keep Excel from reading "007" as 7, or "1-2" as a date.
    /** @type {Record<string, unknown>} */
    const cells = {
      date: dateCell(entry.date),
      building: entry.buildingName,
      owner: entry.ownerName,
      code: entry.ownerCode,
      lot: listCell(parts.map(({ lot }) => lot && t('payments.lot', { number: lot }))),
      call: listCell(parts.map(({ label }) => label ?? t('payments.surplus'))),
      reference: listCell(parts.map(({ callId }) => callId && callReference(callId))),
      method: t(`payments.methods.${entry.method}`),
      paymentReference: first?.reference && t('payments.reference', { reference: first.reference }),
      [AMOUNT_COLUMNS[/** @type {Movement['kind']} */ (entry.kind)]]: moneyCell(Math.abs(entry.amountCents)),
      by: first ? first.by : entry.by,
      note: first ? first.note : (entry.note ?? entry.label),
    };
    yield COLUMNS.map((column) => cells[column] ?? null);
  }
}
