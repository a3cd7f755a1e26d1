import { sql } from 'kysely';
import { anyOf } from '#server/db/anyOf.js';
import { inChunks, underLock } from '#server/features/bank/chunks.js';
import { selectImports } from '#server/features/bank/queries.js';
import { reopenLines } from '#server/features/bank/review/reopen.js';
import { actThenTell } from '#server/features/bank/telling.js';
import { notFound } from '#server/http/errors.js';
import { assertAsSeen } from '#server/http/seen.js';

/** @import { Db } from '#server/db/database.js' */
/** @import { Portal } from '#server/portal.js' */

/**
 * Deletes an import's lines, but for those that a later file also holds, which pass to that import.
 * @param {Db} trx
 * @param {Portal} portal
 * @param {{ id: string, buildingId: string }} undone
 */
async function removeLines(trx, portal, { id, buildingId }) {
  await sql`
    update bank_lines set import_id = heirs.id
    from (
      select id, unnest(known_line_ids) as line_id from bank_imports
      where building_id = ${buildingId} and undone_at is null and id <> ${id}
    ) as heirs
    where bank_lines.id = heirs.line_id and import_id = ${id}`.execute(trx);
  await trx.deleteFrom('bankLines').where('importId', '=', id).execute();
  await trx
    .updateTable('bankImports')
    .set((eb) => ({ undoneAt: portal.now(), knownLineIds: [], revision: eb('revision', '+', 1) }))
    .where('id', '=', id)
    .where('undoneAt', 'is', null)
    .execute();
}

/**
 * Reverses the receipts that an import's lines created, then removes the lines. Asked again, it finishes the work.
 * @param {Portal} portal
 * @param {string} staffId
 * @param {string} id
 * @param {{ confirmedCount: number }} [seen]
 */
export async function undoImport(portal, staffId, id, seen) {
  const record = await selectImports(portal.db)
    .where('bankImports.id', '=', id)
    .executeTakeFirstOrThrow(() => notFound('statement import'));
  if (record.undoneAt) return;
  // Fewer is what an undoing that was cut off leaves.
  if (seen && record.confirmedCount > seen.confirmedCount) assertAsSeen(record, seen);
  const selectConfirmed = (/** @type {Db} */ db) =>
    db.selectFrom('bankLines').select('id').where('importId', '=', id).where('status', '=', 'confirmed');
  const idsOf = (/** @type {{ id: string }[]} */ rows) => rows.map((row) => row.id);

  await actThenTell(portal, staffId, async (act) => {
    // The latest first, so that a return is undone before its credit.
    const confirmed = await selectConfirmed(portal.db).orderBy('date', 'desc').orderBy('amountCents').execute();
    await inChunks(portal, record.buildingId, idsOf(confirmed), async (trx, ids) => {
      const still = await selectConfirmed(trx).where('id', '=', anyOf(ids)).execute();
      await reopenLines(trx, portal, act, idsOf(still));
    });
    await underLock(portal, record.buildingId, async (trx) => {
      await reopenLines(trx, portal, act, idsOf(await selectConfirmed(trx).execute()));
      await removeLines(trx, portal, record);
    });
  });
}
