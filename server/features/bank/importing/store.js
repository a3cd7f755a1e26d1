import { sql } from 'kysely';
import chunk from 'lodash/chunk.js';
import compact from 'lodash/compact.js';
import { addDays } from '#domain/dates.js';
import { readInPages, underLock } from '#server/features/bank/chunks.js';
import { offThreadIfLarge } from '#server/features/bank/offThread.js';
import { periodOf } from '#server/features/bank/period.js';
import { findDebitCandidates } from '#server/features/bank/review/debits.js';
import { planLines } from './plan.js';
import { SHIFT_DAYS } from './overlap.js';

/** @import { Db } from '#server/db/database.js' */
/** @import { Line } from '#server/features/bank/readers/index.js' */
/** @import { Portal } from '#server/portal.js' */

/** @typedef {{ buildingId: string, format: string, lines: Line[] }} Statement */

const LINES_PER_INSERT = 500;

/**
 * Sets a file's lines against those that the building has.
 * @param {Db} db
 * @param {Statement} statement
 */
export async function compareWithStored(db, { buildingId, format, lines }) {
  if (lines.length === 0) return [];
  const { firstDate, lastDate } = periodOf(lines);
  const stored = await readInPages(
    db
      .selectFrom('bankLines')
      .select(['id', 'format', 'date', 'amountCents', 'text', 'payerName', 'payerIban', 'endToEndId'])
      .where('buildingId', '=', buildingId)
      .where('date', '>=', addDays(firstDate, -SHIFT_DAYS))
      .where('date', '<=', addDays(lastDate, SHIFT_DAYS)),
    ['date', 'position'],
  );
  const task = { run: planLines, module: import.meta.resolve('./plan.js'), size: lines.length + stored.length };
  return offThreadIfLarge(task, stored, lines, format);
}

/**
 * Changes whenever the building gains or loses lines.
 * @param {Db} db
 * @param {string} buildingId
 */
async function revisionOf(db, buildingId) {
  const { revision } = await db
    .selectFrom('bankImports')
    .select(sql`coalesce(sum(revision), 0)`.as('revision'))
    .where('buildingId', '=', buildingId)
    .executeTakeFirstOrThrow();
  return Number(revision);
}

/**
 * @param {Db} trx
 * @param {string} importId
 * @param {Statement} statement
 * @param {object[]} rows
 */
const insertLines = (trx, importId, { buildingId, format }, rows) =>
  sql`
    insert into bank_lines (building_id, import_id, format, date, amount_cents, kind, text, payer_name, payer_iban,
      payer_keys, end_to_end_id, mandate_reference, return_reason, twin_id, status)
    select ${buildingId}, ${importId}, ${format}, * from json_to_recordset(${JSON.stringify(rows)}::json) as given (
      date date, "amountCents" bigint, kind text, text text, "payerName" text, "payerIban" text, "payerKeys" text[],
      "endToEndId" text, "mandateReference" text, "returnReason" text, "twinId" uuid, status text)`.execute(trx);

/**
 * An import of this file that was cut off goes on, rather than start a second.
 * @param {Db} trx
 * @param {Portal} portal
 * @param {Statement} statement
 * @param {{ fileName: string, fileDigest: string }} file
 */
async function openImport(trx, portal, { buildingId, lines }, file) {
  const unfinished = await trx
    .selectFrom('bankImports')
    .select('id')
    .where((eb) => eb.and({ buildingId, fileDigest: file.fileDigest, isComplete: false }))
    .where('undoneAt', 'is', null)
    .executeTakeFirst();
  const values = { buildingId, ...file, ...periodOf(lines), knownLineIds: [], createdAt: portal.now() };
  return (unfinished ?? (await trx.insertInto('bankImports').values(values).returning('id').executeTakeFirstOrThrow()))
    .id;
}

/**
 * Adds the lines that the building lacks, a few at a time. If a colleague adds or removes some meanwhile, the file is
 * compared again.
 * @param {Portal} portal
 * @param {Statement} statement
 * @param {{ fileName: string, fileDigest: string }} file
 */
export async function storeStatement(portal, statement, file) {
  const { buildingId, lines } = statement;
  let id = /** @type {string | null} */ (null);
  let addedCount = 0;

  async function addMissing() {
    let revision = await revisionOf(portal.db, buildingId);
    const planned = await compareWithStored(portal.db, statement);
    const missing = lines.map((line, index) => ({ ...line, ...planned[index] })).filter(({ knownId }) => !knownId);
    const spent = missing.filter(({ amountCents }) => amountCents < 0);
    const debits = await findDebitCandidates(portal.db, buildingId, spent);
    const quiet = new Set(spent.filter(({ kind }, index) => kind !== 'debitReturn' && debits[index].length === 0));
    const rows = missing.map((line) => ({ ...line, status: quiet.has(line) ? 'out' : 'open' }));
    const batches = chunk(rows, LINES_PER_INSERT);
    for (const batch of batches) {
      const isLast = batch === batches.at(-1);
      const isStored = await underLock(portal, buildingId, async (trx) => {
        if ((await revisionOf(trx, buildingId)) !== revision) return false;
        id = await openImport(trx, portal, statement, file);
        await insertLines(trx, id, statement, batch);
        await trx
          .updateTable('bankImports')
          .set((eb) => ({ revision: eb('revision', '+', 1), isComplete: isLast }))
          .$if(isLast, (update) => update.set({ knownLineIds: compact(planned.map(({ knownId }) => knownId)) }))
          .where('id', '=', id)
          .execute();
        return true;
      });
      if (!isStored) return false;
      revision += 1;
      addedCount += batch.length;
    }
    if (batches.length > 0) return true;
    // Another file may have brought what an unfinished import of this one lacked.
    await portal.db
      .updateTable('bankImports')
      .set({ isComplete: true })
      .where((eb) => eb.and({ buildingId, fileDigest: file.fileDigest, isComplete: false }))
      .execute();
    return true;
  }

  for (let isDone = false; !isDone;) isDone = await addMissing();
  return { id, addedCount, knownCount: Math.max(0, lines.length - addedCount) };
}
