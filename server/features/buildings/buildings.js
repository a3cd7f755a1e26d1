import { randomUUID } from 'node:crypto';
import isEqual from 'lodash/isEqual.js';
import pick from 'lodash/pick.js';
import { parsePhone } from '#domain/phone.js';
import { buildingRules, normalizeIban } from '#domain/property/buildings.js';
import { notify } from '#server/features/notifications/index.js';
import { isAlreadyCreated } from '#server/http/createOnce.js';
import { assertValid, Conflict } from '#server/http/errors.js';
import { assertAsSeen } from '#server/http/seen.js';
import { waitForTurn } from '#server/waitForTurn.js';
import { assertOwnAccountFree, assertTakesCards } from './cardAccounts.js';
import { findTwinId, getBuilding, requireBuilding } from './queries.js';

/** @import { BuildingChanges, NewBuilding, Payee } from '#domain/schemas/buildings.js' */
/** @import { Portal } from '#server/portal.js' */

/** @param {Omit<NewBuilding, 'id'>} values */
function toColumns(values) {
  assertValid(values, buildingRules);
  return {
    name: values.name.trim(),
    address: values.address.trim(),
    managerName: values.managerName.trim(),
    managerPhone: /** @type {string} */ (parsePhone(values.managerPhone)),
    iban: normalizeIban(values.iban ?? '') || null,
    accountHolder: values.accountHolder?.normalize().replace(/\s+/g, ' ').trim() || null,
    cardPayee: values.cardPayee,
    stripeAccountId: values.cardPayee === 'connected' ? (values.stripeAccountId?.trim() ?? null) : null,
  };
}

/** @param {Payee} building */
const payeeOf = (building) => pick(building, 'iban', 'accountHolder', 'cardPayee', 'stripeAccountId');

/**
 * @param {import('#server/db/database.js').Db} trx
 * @param {{ id: string, name: string, address: string }} building
 */
async function assertNoTwin(trx, building) {
  await waitForTurn(trx, 'new buildings');
  const twinId = await findTwinId(trx, building);
  if (twinId) throw new Conflict('building_exists', 'A building has this name and address.', { current: { twinId } });
}

/**
 * @param {Portal} portal
 * @param {string} userId
 * @param {NewBuilding} building
 */
export async function createBuilding(portal, userId, { id = randomUUID(), refuseTwin, ...values }) {
  const columns = toColumns(values);
  const saved = await portal.db.selectFrom('buildings').select('id').where('id', '=', id).executeTakeFirst();
  if (columns.stripeAccountId && !saved) await assertTakesCards(portal, columns.stripeAccountId);
  await portal.db.transaction().execute(async (trx) => {
    const creation = { id, userId, content: columns, read: () => getBuilding(trx, id) };
    if (await isAlreadyCreated(trx, { table: 'buildings', creatorColumn: 'createdBy', ...creation })) return;
    if (refuseTwin) await assertNoTwin(trx, { id, ...columns });
    if (columns.cardPayee === 'firm') await assertOwnAccountFree(trx);
    await trx
      .insertInto('buildings')
      .values({ id, ...columns, createdBy: userId })
      .execute();
  });
  return id;
}

/**
 * @param {Portal} portal
 * @param {string} userId
 * @param {string} id
 * @param {BuildingChanges} changes
 */
export async function updateBuilding(portal, userId, id, { seen, ...changes }) {
  const saved = await requireBuilding(portal.db, id);
  const { stripeAccountId } = toColumns({ ...saved, ...changes });
  if (stripeAccountId && stripeAccountId !== saved.stripeAccountId) await assertTakesCards(portal, stripeAccountId);

  await portal.db.transaction().execute(async (trx) => {
    const building = await requireBuilding(trx, id, { lock: true });
    const columns = toColumns({ ...building, ...changes });
    assertAsSeen(building, seen, { wanted: columns });
    if (columns.cardPayee === 'firm' && building.cardPayee !== 'firm') await assertOwnAccountFree(trx);
    const cardProblem = columns.stripeAccountId === building.stripeAccountId ? building.cardProblem : null;
    await trx
      .updateTable('buildings')
      .set({ ...columns, cardProblem })
      .where('id', '=', id)
      .execute();

    const [before, after] = [payeeOf(building), payeeOf(columns)];
    if (isEqual(before, after)) return;
    await trx
      .insertInto('payeeChanges')
      .values({ buildingId: id, changedAt: portal.now(), changedBy: userId, before, after })
      .execute();
    // The author is told too: if someone else is using their account, this is how they find out.
    await notify(trx, portal, {
      kind: 'payeeChanged',
      to: { staff: true },
      targetType: 'building',
      targetId: id,
      params: { buildingName: columns.name },
    });
  });
}
