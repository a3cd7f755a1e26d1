import { keyNameRules, lotRules, sharesRules } from '#domain/buildings';
import { doubtfulMarkOf, parseFigure, writeFigure } from '#domain/figures';
import { checkFields } from '#domain/validation';
import { foldText } from '#domain/words';

/** @import { NewLot, StaffLot } from '#domain/schemas/buildings' */

/** @typedef {Record<string, any>} LotValues The form's fields as typed, and `otherKeys`, which were added since it opened. */

/** A key's name may hold dots and brackets, which a field's name may not. */
export const keyField = (/** @type {number} */ index) => `key${index}`;

/** @param {string | undefined} text */
function toNumber(text) {
  if (!text?.trim()) return null;
  const figure = text.replace(/^\s*[-−]/, '');
  return figure === text ? parseFigure(figure) : -parseFigure(figure);
}

/**
 * @param {StaffLot} lot
 * @param {string[]} keyNames The building's.
 * @param {string} language
 * @returns {LotValues}
 */
export function valuesOf(lot, keyNames, language) {
  const write = (/** @type {number | null | undefined} */ figure) =>
    typeof figure === 'number' ? writeFigure(figure, language) : undefined;
  return {
    number: lot.number,
    type: lot.type,
    ownerName: lot.ownerName,
    floor: write(lot.floor),
    surfaceM2: write(lot.surfaceM2),
    shares: write(lot.shares),
    ...Object.fromEntries(keyNames.map((name, index) => [keyField(index), write(lot.keys[name])])),
    otherKeys: Object.entries(lot.keys).flatMap(([name, shares]) => (keyNames.includes(name) ? [] : { name, shares })),
  };
}

/**
 * @param {LotValues} values
 * @param {string[]} keyNames
 */
export function toLot(values, keyNames) {
  const keys = [
    ...keyNames.map((name, index) => ({ name, shares: toNumber(values[keyField(index)]) })),
    ...(values.otherKeys ?? []).filter(
      (/** @type {{ name: string }} */ { name }) => foldText(name) !== foldText(values.newKeyName?.trim() ?? ''),
    ),
    { name: values.newKeyName, shares: toNumber(values.newKeyShares) },
  ];
  return /** @type {NewLot} */ ({
    number: values.number,
    type: values.type,
    ...(values.isOfExistingOwner
      ? { ownerAccountId: values.ownerAccountId, seen: { memberIds: values.memberIds } }
      : { ownerName: values.ownerName ?? '' }),
    floor: toNumber(values.floor),
    surfaceM2: toNumber(values.surfaceM2),
    shares: toNumber(values.shares),
    keys: keys.filter(({ shares }) => shares !== null),
  });
}

/**
 * @param {LotValues} values
 * @param {string[]} keyNames
 */
export function validateLot(values, keyNames) {
  const { newKeyName } = values;
  const newKeyShares = toNumber(values.newKeyShares);
  const filledKeys = keyNames.map((_, index) => keyField(index)).filter((field) => toNumber(values[field]) !== null);
  const isRepeated = keyNames.some((name) => foldText(name) === foldText(newKeyName?.trim() ?? ''));
  const newKeyRules = {
    newKeyName: isRepeated ? { custom: { test: () => 'repeated_key' } } : keyNameRules,
    newKeyShares: sharesRules,
  };
  const doubtful = ['shares', 'surfaceM2', 'newKeyShares', ...filledKeys].filter((field) =>
    doubtfulMarkOf(values[field] ?? ''),
  );
  return checkFields(
    {
      ...toLot(values, keyNames),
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
