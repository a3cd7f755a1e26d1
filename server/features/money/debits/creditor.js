import { creditorRules, normalizeCode } from '#domain/accounting/debits.js';
import { requireBuilding } from '#server/features/buildings/index.js';
import { notify } from '#server/features/notifications/index.js';
import { ApiError, assertValid, invalidFields, notFound } from '#server/http/errors.js';
import { assertAsSeen } from '#server/http/seen.js';
import { CREDITOR } from './queries.js';

/** @import { Db } from '#server/db/database.js' */

/** @param {Db} db @param {string} buildingId */
export const findCreditor = (db, buildingId) =>
  db
    .selectFrom('buildings')
    .select(['name as buildingName', 'creditorId', 'iban', 'accountHolder', CREDITOR.as('creditor')])
    .select((eb) =>
      eb
        .selectFrom('mandates')
        .select((inner) => inner.fn.countAll().as('count'))
        .where('buildingId', '=', buildingId)
        .where('endedAt', 'is', null)
        .$castTo()
        .as('mandateCount'),
    )
    .where('id', '=', buildingId)
    .executeTakeFirstOrThrow(() => notFound('building'));

/** @param {Db} db @param {string} buildingId */
export async function requireCreditor(db, buildingId) {
  const { creditor } = await findCreditor(db, buildingId);
  if (creditor) return creditor;
  throw new ApiError(409, 'no_creditor', "Direct debit needs the building's creditor id, IBAN and account holder.");
}

/**
 * Mandates signed under another id stay in force, and their next debit tells the bank of the change.
 * @param {import('#server/portal.js').Portal} portal
 * @param {string} buildingId
 * @param {import('#domain/schemas/money/debits.js').CreditorChange} change
 */
export async function changeCreditor(portal, buildingId, { seen, ...values }) {
  assertValid(values, creditorRules);
  const creditorId = normalizeCode(values.creditorId) || null;
  await portal.db.transaction().execute(async (trx) => {
    await requireBuilding(trx, buildingId, { lock: true });
    const building = await findCreditor(trx, buildingId);
    assertAsSeen(building, seen, { wanted: { creditorId } });
    if (creditorId === building.creditorId) return;
    if (!creditorId && Number(building.mandateCount) > 0) throw invalidFields({ creditorId: 'creditor_in_use' });
    const others = trx.selectFrom('buildings').select('id').where('archivedAt', 'is', null);
    if (creditorId && (await others.where('creditorId', '=', creditorId).executeTakeFirst())) {
      throw invalidFields({ creditorId: 'creditor_id_taken' });
    }
    await trx.updateTable('buildings').set({ creditorId }).where('id', '=', buildingId).execute();
    if (!building.creditorId) return;
    await notify(trx, portal, {
      kind: 'payeeChanged',
      to: { staff: true },
      targetType: 'building',
      targetId: buildingId,
      params: { buildingName: building.buildingName },
    });
  });
}
