import isEqual from 'lodash/isEqual';
import pickBy from 'lodash/pickBy';
import { checkOwnerChanges } from '#domain/property/ownerRules';
import { tidyAddress } from '#domain/property/postalAddress';

/** @import { OwnerFields, OwnerRecord } from '#domain/schemas/owners/ownerRecord' */

/** @typedef {Record<string, any>} Values A form's fields, as typed. */

/**
 * @param {Pick<OwnerRecord, 'address' | 'delivery'>} owner
 * @returns {Values}
 */
export const mailingValuesOf = ({ address, delivery }) => ({
  lines: address?.lines.join('\n') ?? '',
  postcode: address?.postcode ?? '',
  city: address?.city ?? '',
  country: address?.country ?? '',
  delivery,
});

/** @param {Values} values */
export const toMailing = ({ lines, postcode, city, country, delivery }) => ({
  address: tidyAddress({ lines: lines.split('\n'), postcode, city, country }),
  delivery,
});

/**
 * Checks the fields that differ from the saved ones, as the server will.
 * @param {Partial<OwnerFields>} typed
 * @param {Partial<OwnerFields> & Pick<OwnerFields, 'address' | 'delivery'>} saved
 */
export const checkAgainstSaved = (typed, saved) =>
  checkOwnerChanges(
    pickBy(typed, (value, name) => !isEqual(value, saved[/** @type {keyof OwnerFields} */ (name)])),
    saved,
  );
