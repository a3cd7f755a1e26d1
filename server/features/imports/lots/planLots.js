import { randomUUID } from 'node:crypto';
import isEqual from 'lodash/isEqual.js';
import mapKeys from 'lodash/mapKeys.js';
import mapValues from 'lodash/mapValues.js';
import memoize from 'lodash/memoize.js';
import round from 'lodash/round.js';
import sum from 'lodash/sum.js';
import uniq from 'lodash/uniq.js';
import { lotNumberKey } from '#domain/property/buildings.js';
import { SHARE_DECIMALS } from '#domain/shares.js';
import { foldText } from '#domain/words.js';
import { keySpeller } from '#server/features/buildings/index.js';
import { eachInTurns, mapInTurns } from '#server/pace.js';

/** @import { ImportChange } from '#domain/schemas/imports.js' */
/** @import { ImportedLot } from '#server/features/imports/reader/lotReader.js' */
/** @import { Building } from './building.js' */
/** @import { Offers } from './offers.js' */

/** @typedef {Building['lots'][number]} Lot */
/** @typedef {{ row: number, lot: ImportedLot, current: Lot | undefined, holdingId: string }} LotRow */
/** @typedef {{ shares: number, keys: Record<string, number> }} Shares */

/**
 * Sets each of the file's lots beside the building's of that number.
 * @param {{ row: number, lot: ImportedLot }[]} entries
 * @param {Building} building
 */
export async function matchLots(entries, { lots }) {
  const unseen = new Map(await mapInTurns(lots, (lot) => /** @type {const} */ ([lotNumberKey(lot.number), lot])));
  const spell = memoize(keySpeller(lots));
  /** @type {LotRow[]} */
  const rows = await mapInTurns(entries, ({ row, lot }) => {
    const current = unseen.get(lotNumberKey(lot.number));
    unseen.delete(lotNumberKey(lot.number));
    const keys = mapKeys(lot.keys, (_, name) => spell(name));
    return { row, lot: { ...lot, keys }, current, holdingId: current?.holdingId ?? randomUUID() };
  });
  return { rows, absent: [...unseen.values()] };
}

/** @param {Shares[]} lots */
const keysOf = (lots) => uniq(lots.flatMap(({ keys }) => Object.keys(keys)));

/**
 * @param {Shares[]} lots
 * @param {string | null} key
 */
function totalOf(lots, key) {
  const shares = lots.flatMap((lot) => (key === null ? lot.shares : Object.hasOwn(lot.keys, key) ? lot.keys[key] : []));
  return shares.length > 0 ? round(sum(shares), SHARE_DECIMALS) : null;
}

/**
 * @param {Lot} before
 * @param {Lot} after
 * @returns {ImportChange[]}
 */
function changesOf(before, after) {
  const fields = /** @type {const} */ (['type', 'floor', 'surfaceM2', 'shares']);
  const values = [
    ...fields.map((field) => ({ field, key: null, from: before[field], to: after[field] })),
    ...Object.entries(after.keys).map(([key, to]) => ({ field: 'key', key, from: totalOf([before], key) ?? 0, to })),
  ];
  return values
    .filter(({ from, to }) => from !== to)
    .map(({ from, to, ...about }) => ({
      ...about,
      lotNumber: before.number,
      ownerName: null,
      before: from?.toString() ?? null,
      after: to?.toString() ?? null,
    }));
}

/**
 * What becomes of the building's lots and keys, and the totals that it will have. A blank never erases what is known.
 * @param {Awaited<ReturnType<typeof matchLots>>} matched
 * @param {Building} building
 * @param {Set<string>} withHistory The absent lots that cannot be deleted.
 * @param {Offers} offers
 */
export async function planLots({ rows, absent }, { lots, removableKeys }, withHistory, offers) {
  const listed = rows.map(({ lot }) => lot);
  const listedKeys = keysOf(listed);
  const droppedKeys = removableKeys.filter(
    ({ id, name }) =>
      !listedKeys.map(foldText).includes(foldText(name)) && offers.isAccepted('dropKey', id, { subject: name }),
  );
  const isKept = (/** @type {string} */ key) => !droppedKeys.some(({ name }) => name === key);

  /** @type {Lot[]} */
  const deleted = [];
  /** @type {[Lot, Lot][]} */
  const kept = [];
  /** @type {string[]} */
  const left = [];
  await eachInTurns(absent, (lot) => {
    const hasHistory = withHistory.has(lot.id);
    const emptied = { ...lot, shares: 0, keys: mapValues(lot.keys, () => 0) };
    const isGone = hasHistory && isEqual(lot, emptied);
    const details = { subject: lot.number, instead: null, hasHistory };
    const isDropped = isGone || offers.isAccepted('dropLot', lot.id, details);
    if (isDropped && !hasHistory) deleted.push(lot);
    else kept.push([lot, isDropped ? emptied : lot]);
    if (!isDropped) left.push(lot.number);
  });
  await eachInTurns(rows, ({ lot, current }) => {
    if (!current) return;
    const { type, floor, surfaceM2, shares, keys } = lot;
    const given = {
      type: type ?? current.type,
      floor: floor ?? current.floor,
      surfaceM2: surfaceM2 ?? current.surfaceM2,
    };
    kept.push([current, { ...current, ...given, shares, keys: { ...current.keys, ...keys } }]);
  });

  const changed = (await mapInTurns(kept, (pair) => (isEqual(...pair) ? [] : [pair]))).flat();
  const after = [...kept.map((pair) => pair[1]), ...rows.flatMap(({ lot, current }) => (current ? [] : lot))];
  return {
    updated: changed.map((pair) => pair[1]),
    deleted,
    droppedKeyIds: droppedKeys.map(({ id }) => id),
    leftNumbers: left,
    changes: (await mapInTurns(changed, (pair) => changesOf(...pair))).flat(),
    totals: [null, ...uniq([...listedKeys, ...keysOf(lots)])].map((key) => ({
      key,
      before: totalOf(lots, key),
      inFile: totalOf(listed, key),
      total: key === null || isKept(key) ? (totalOf(after, key) ?? 0) : null,
    })),
  };
}
