import { randomUUID } from 'node:crypto';
import uniqBy from 'lodash/uniqBy.js';
import { keyNameRules, lotNumberKey, lotRules, sharesRules } from '#domain/property/buildings.js';
import { checkFields } from '#domain/validation.js';
import { foldText } from '#domain/words.js';
import { findCostKeys } from '#server/features/buildings/keys/keyStore.js';
import { insertOwnerAccounts, renameOwnerAccounts } from '#server/features/buildings/owners/accountStore.js';
import { fromHeldLots, getStaffLot, requireBuilding } from '#server/features/buildings/queries.js';
import { isAlreadyCreated } from '#server/http/createOnce.js';
import { ApiError, assertValid, invalidFields, notFound } from '#server/http/errors.js';
import { assertAsSeen } from '#server/http/seen.js';
import { addLotToOwner } from './joining.js';
import { findHeldLots, insertLots, keySpeller, updateLots } from './lotStore.js';

/** @import { LotChanges, NewLot } from '#domain/schemas/buildings.js' */
/** @import { Db } from '#server/db/database.js' */
/** @import { Portal } from '#server/portal.js' */
/** @import { HeldLot } from './lotStore.js' */

/**
 * An unknown name makes a new key, so one that is given by id takes the name that it has now.
 * @param {Db} trx
 * @param {string} buildingId
 * @param {NonNullable<NewLot['keys']>} keys
 */
async function withPresentNames(trx, buildingId, keys) {
  const names = new Map((await findCostKeys(trx, buildingId)).map(({ id, name }) => [id, name]));
  return keys.map((key) => {
    const name = key.id ? names.get(key.id.toLowerCase()) : key.name;
    if (name === undefined)
      throw new ApiError(409, 'key_removed', 'The building no longer has one of these cost keys.');
    return { name, shares: key.shares };
  });
}

/**
 * @param {NonNullable<NewLot['keys']>} keys
 * @param {HeldLot[]} neighbours
 */
function toKeys(keys, neighbours) {
  for (const key of keys) {
    const errors = checkFields(key, { name: keyNameRules, shares: sharesRules });
    if (errors) throw invalidFields({ keys: errors.name ?? errors.shares });
  }
  if (uniqBy(keys, ({ name }) => foldText(name.trim())).length < keys.length) {
    throw invalidFields({ keys: 'repeated_key' });
  }
  const spell = keySpeller(neighbours);
  return Object.fromEntries(keys.map(({ name, shares }) => [spell(name.trim()), shares]));
}

/**
 * @param {HeldLot & { ownerName: string }} lot
 * @param {HeldLot[]} neighbours The building's other lots.
 */
function checked(lot, neighbours) {
  assertValid(lot, lotRules);
  const numberKey = lotNumberKey(lot.number);
  if (neighbours.some(({ number }) => lotNumberKey(number) === numberKey)) {
    throw new ApiError(409, 'lot_number_taken', 'The building has a lot of this number.', {
      number: 'lot_number_taken',
    });
  }
  return { ...lot, number: lot.number.trim(), ownerName: lot.ownerName.trim() };
}

/**
 * @param {Db} db
 * @param {string} lotId
 */
export async function requireCurrentHolding(db, lotId) {
  const holding = await fromHeldLots(db)
    .select(['holdings.id', 'lots.buildingId', 'ownerAccountId', 'startedOn'])
    .where('lots.id', '=', lotId)
    .executeTakeFirst();
  if (!holding) throw notFound('lot');
  return holding;
}

/**
 * Waits for any import, sale or edit under way in the lot's building, and gives the holding that they leave.
 * @param {Db} trx
 * @param {string} lotId
 */
export async function lockLot(trx, lotId) {
  const { buildingId } = await requireCurrentHolding(trx, lotId);
  await requireBuilding(trx, buildingId, { lock: true });
  return requireCurrentHolding(trx, lotId);
}

/**
 * @param {Portal} portal
 * @param {string} userId
 * @param {string} buildingId
 * @param {NewLot} values
 */
export async function createLot(portal, userId, buildingId, { id = randomUUID(), keys = [], seen, ...values }) {
  await portal.db.transaction().execute(async (trx) => {
    const creation = { id, userId, content: { buildingId, keys, ...values }, read: () => getStaffLot(trx, id) };
    if (await isAlreadyCreated(trx, { table: 'lots', creatorColumn: 'createdBy', ...creation })) return;
    await requireBuilding(trx, buildingId, { lock: true });
    const neighbours = await findHeldLots(trx, buildingId);
    const blank = {
      id,
      holdingId: randomUUID(),
      ownerAccountId: randomUUID(),
      floor: null,
      surfaceM2: null,
      ownerName: '',
    };
    const shares = toKeys(await withPresentNames(trx, buildingId, keys), neighbours);
    const lot = checked({ ...blank, ...values, keys: shares }, neighbours);
    if (values.ownerAccountId) {
      await addLotToOwner(trx, { buildingId, createdBy: userId, lot, seen });
      return;
    }
    await insertOwnerAccounts(trx, buildingId, [{ id: lot.ownerAccountId, name: lot.ownerName }]);
    await insertLots(trx, { buildingId, createdBy: userId, lots: [lot] });
  });
  return id;
}

/**
 * A new `ownerName` corrects the spelling of the owner's account; it is not a sale.
 * @param {Portal} portal
 * @param {string} lotId
 * @param {LotChanges} changes
 */
export async function updateLot(portal, lotId, { keys, seen, ...changes }) {
  await portal.db.transaction().execute(async (trx) => {
    const holding = await lockLot(trx, lotId);
    const lots = await findHeldLots(trx, holding.buildingId);
    const [lot] = lots.filter(({ holdingId }) => holdingId === holding.id);
    const neighbours = lots.filter((other) => other !== lot);
    const shares = keys ? toKeys(await withPresentNames(trx, holding.buildingId, keys), lots) : lot.keys;
    const changed = { ...lot, ...changes, keys: shares };
    const wanted = checked(changed, neighbours);
    assertAsSeen(lot, seen, { wanted });
    await updateLots(trx, [wanted]);
    await renameOwnerAccounts(trx, [{ id: wanted.ownerAccountId, name: wanted.ownerName }]);
  });
}
