import { checkFields } from '#domain/validation.js';
import { foldText } from '#domain/words.js';

/** @import { PostalAddress } from '#domain/schemas/owners/owners.js' */
/** @import { Rules } from '#domain/validation.js' */

/** With the addressee and the town, what the window of an envelope shows. */
const MAX_ADDRESS_LINES = 4;
const MAX_LINE_LENGTH = 100;

/** @param {string | null} text */
const tidy = (text) => text?.replace(/\s+/g, ' ').trim() || null;

/**
 * An address as it is stored, or null if it is blank.
 * @param {PostalAddress} address
 * @returns {PostalAddress | null}
 */
export function tidyAddress(address) {
  const lines = address.lines.flatMap((line) => tidy(line) ?? []);
  const [postcode, city, named] = [address.postcode, address.city, address.country].map(tidy);
  const country = named && foldText(named) !== 'france' ? named : null;
  if (lines.length === 0 && !postcode && !city && !country) return null;
  return { lines, postcode: country ? postcode : (postcode?.replaceAll(' ', '') ?? null), city, country };
}

/** @param {string[]} lines */
function checkLines(lines) {
  if (lines.length > MAX_ADDRESS_LINES) return `too_many_lines:${MAX_ADDRESS_LINES}`;
  return lines.some((line) => line.length > MAX_LINE_LENGTH) && `line_too_long:${MAX_LINE_LENGTH}`;
}

/** @type {Rules} */
const addressRules = {
  lines: { presence: true, custom: { test: checkLines } },
  postcode: {
    length: { maximum: 20 },
    custom: { test: (postcode, { country }) => !country && !/^\d{5}$/.test(postcode ?? '') && 'invalid_postcode' },
  },
  city: { presence: true, length: { maximum: MAX_LINE_LENGTH } },
  country: { length: { maximum: MAX_LINE_LENGTH } },
};

/** @param {PostalAddress} address Tidied. */
export const checkAddress = (address) => checkFields(address, addressRules);

/**
 * The lines under the addressee's name.
 * @param {PostalAddress} address
 */
export const addressLinesOf = ({ lines, postcode, city, country }) =>
  [...lines, [postcode, city].filter(Boolean).join(' '), country ?? ''].filter(Boolean);
