import uniqBy from 'lodash/uniqBy';
import { doubtfulMarkOf, parseFigure, writeFigure } from '#domain/figures';
import { keyNameRules, lotRules, sharesRules } from '#domain/property/buildings';
import { checkFields } from '#domain/validation';
import { foldText } from '#domain/words';

/** @import { CostKey, NewLot, StaffLot } from '#domain/schemas/buildings' */

/** @typedef {Record<string, any>} LotValues The form's fields as typed, and `otherKeys`, which were added since it opened. */

/** @typedef {{ field: string, id?: string, name: string, firstName: string }} KeyField */

/**
 * A field for each key known as the form opens. They are numbered, since a field's name may hold no dot or bracket.
 * @param {CostKey[]} keys The building's, which may have been read before the lot's.
 * @param {StaffLot} [lot]
 * @returns {KeyField[]}
 */
export function keyFieldsOf(keys, lot) {
  const ids = new Map(keys.map(({ name, id }) => [name, id]));
  const names = new Set([...ids.keys(), ...Object.keys(lot?.keys ?? {})]);
  return [...names].map((name, index) => ({ field: `key${index}`, id: ids.get(name), name, firstName: name }));
}

/**
 * The same fields under their keys' present names, less those whose key is gone.
 * @param {KeyField[]} keyFields
 * @param {CostKey[]} keys
 */
export function followKeys(keyFields, keys) {
  const followed = keyFields.flatMap((keyField) => {
    const key = keyField.id ? keys.find(({ id }) => id === keyField.id) : keyField;
    return key ? { ...keyField, name: key.name } : [];
  });
  return uniqBy(followed, 'name');
}

/** @param {string | undefined} text */
function toNumber(text) {
  if (!text?.trim()) return null;
  const figure = text.replace(/^\s*[-−]/, '');
  return figure === text ? parseFigure(figure) : -parseFigure(figure);
}

/**
 * @param {StaffLot} lot
 * @param {KeyField[]} keyFields
 * @param {string} language
 * @returns {LotValues}
 */
export function valuesOf(lot, keyFields, language) {
  const write = (/** @type {number | null | undefined} */ figure) =>
    typeof figure === 'number' ? writeFigure(figure, language) : undefined;
  const nameInLot = (/** @type {KeyField} */ { name, firstName }) => (Object.hasOwn(lot.keys, name) ? name : firstName);
  const shownNames = keyFields.map(nameInLot);
  return {
    number: lot.number,
    type: lot.type,
    ownerName: lot.ownerName,
    floor: write(lot.floor),
    surfaceM2: write(lot.surfaceM2),
    shares: write(lot.shares),
    ...Object.fromEntries(keyFields.map((key) => [key.field, write(lot.keys[nameInLot(key)])])),
    otherKeys: Object.entries(lot.keys).flatMap(([name, shares]) =>
      shownNames.includes(name) ? [] : { name, shares },
    ),
  };
}

/**
 * @param {LotValues} values
 * @param {KeyField[]} keyFields
 */
export function toLot(values, keyFields) {
  const keys = [
    ...keyFields.map(({ field, id, name }) => ({ id, name, shares: toNumber(values[field]) })),
    ...(values.otherKeys ?? []).filter(
      (/** @type {{ name: string }} */ { name }) => foldText(name) !== foldText(values.newKeyName?.trim() ?? ''),
    ),
    { name: values.newKeyName, shares: toNumber(values.newKeyShares) },
  ];
  return /** @type {NewLot} */ ({
    number: values.number,
    type: values.type,
    ...(values.isOfExistingOwner
      ? { ownerAccountId: values.ownerAccountId, seen: values.seen }
      : { ownerName: values.ownerName ?? '' }),
    floor: toNumber(values.floor),
    surfaceM2: toNumber(values.surfaceM2),
    shares: toNumber(values.shares),
    keys: keys.filter(({ shares }) => shares !== null),
  });
}

/**
 * @param {LotValues} values
 * @param {KeyField[]} keyFields
 */
export function validateLot(values, keyFields) {
  const { newKeyName } = values;
  const newKeyShares = toNumber(values.newKeyShares);
  const filledKeys = keyFields.map(({ field }) => field).filter((field) => toNumber(values[field]) !== null);
  const isRepeated = keyFields.some(({ name }) => foldText(name) === foldText(newKeyName?.trim() ?? ''));
  const newKeyRules = {
    newKeyName: isRepeated ? { custom: { test: () => 'repeated_key' } } : keyNameRules,
    newKeyShares: sharesRules,
  };
  const doubtful = ['shares', 'surfaceM2', 'newKeyShares', ...filledKeys].filter((field) =>
    doubtfulMarkOf(values[field] ?? ''),
  );
  return checkFields(
    {
      ...toLot(values, keyFields),
      ...Object.fromEntries(filledKeys.map((field) => [field, toNumber(values[field])])),
      newKeyName,
      newKeyShares,
    },
    {
      ...lotRules,
      ...(values.isOfExistingOwner && { ownerAccountId: { presence: true } }),
      ...Object.fromEntries(filledKeys.map((field) => [field, sharesRules])),
      ...((newKeyName || newKeyShares !== null) && newKeyRules),
      ...Object.fromEntries(doubtful.map((field) => [field, { custom: { test: () => 'ambiguous_figure' } }])),
    },
  );
}
