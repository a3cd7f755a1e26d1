import partition from 'lodash/partition.js';
import { anyOf } from '#server/db/anyOf.js';
import { underLock } from '#server/features/bank/chunks.js';
import { actThenTell, forgetUntold, noteUntold } from '#server/features/bank/telling.js';
import { reverseParts } from '#server/features/money/index.js';
import { ApiError, notFound } from '#server/http/errors.js';
import { assertAsSeen } from '#server/http/seen.js';
import { textsIn } from '#server/texts/index.js';
import { undoDebitLines } from './debits.js';

/** @import { LineChange } from '#domain/schemas/money/bankLines.js' */
/** @import { Db } from '#server/db/database.js' */
/** @import { Act } from '#server/features/bank/telling.js' */
/** @import { Portal } from '#server/portal.js' */

const OPEN = /** @type {const} */ ({ status: 'open', decidedAt: null });

/**
 * Puts lines back for review, and reverses the receipts that confirming them created. Those entered by hand stay.
 * @param {Db} trx
 * @param {Portal} portal
 * @param {Act} act
 * @param {string[]} lineIds
 */
export async function reopenLines(trx, portal, act, lineIds) {
  const links = await trx.deleteFrom('bankLineReceipts').where('lineId', '=', anyOf(lineIds)).returningAll().execute();
  const groupIds = links.flatMap(({ groupId, isCreated }) => (isCreated ? groupId : []));
  await undoDebitLines(trx, portal, act, lineIds);
  const untold = await forgetUntold(trx, groupIds);
  const parts = await trx
    .selectFrom('payments')
    .select(['id', 'groupId'])
    .where('groupId', '=', anyOf(groupIds))
    .execute();
  const reversal = { reversedBy: act.staffId, reason: textsIn('fr')('entries.statementUndone') };
  const [quiet, told] = partition(parts, ({ groupId }) => untold.has(groupId)).map((some) => some.map(({ id }) => id));
  const reversed = new Set(await reverseParts(trx, portal, [...quiet, ...told], reversal));
  await noteUntold(trx, portal, act, { paymentIds: told.filter((id) => reversed.has(id)), isReversal: true });
  await trx
    .updateTable('bankLines')
    .set({ ...OPEN, decision: null })
    .where('id', '=', anyOf(lineIds))
    .execute();
}

/**
 * @param {Portal} portal
 * @param {string} id
 * @param {(trx: Db, line: { status: string, decidedAt: Date | null }) => Promise<unknown>} change
 */
async function changeLine(portal, id, change) {
  const find = (/** @type {Db} */ db) =>
    db
      .selectFrom('bankLines')
      .select(['buildingId', 'status', 'decidedAt'])
      .where('id', '=', id)
      .executeTakeFirstOrThrow(() => notFound('statement line'));
  await underLock(portal, (await find(portal.db)).buildingId, async (trx) => change(trx, await find(trx)));
}

/**
 * @param {Portal} portal
 * @param {string} staffId
 * @param {string} id
 * @param {LineChange} change
 */
export const reopenLine = (portal, staffId, id, { seen }) =>
  actThenTell(portal, staffId, (act) =>
    changeLine(portal, id, (trx, line) => {
      assertAsSeen(line, seen, { wanted: OPEN });
      return reopenLines(trx, portal, act, [id]);
    }),
  );

/**
 * @param {Portal} portal
 * @param {string} id
 */
export const setLineAside = (portal, id) =>
  changeLine(portal, id, async (trx, { status }) => {
    if (status === 'confirmed')
      throw new ApiError(409, 'line_confirmed', 'This line has been confirmed. Reopen it first.');
    if (status !== 'open') return;
    await trx
      .updateTable('bankLines')
      .set({ status: 'setAside', decidedAt: portal.now() })
      .where('id', '=', id)
      .execute();
  });
