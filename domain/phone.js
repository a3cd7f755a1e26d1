// The default metadata takes overseas numbers such as 0590 27 12 34 for +33 ones.
import { parsePhoneNumberFromString } from 'libphonenumber-js/max';

/** Regions whose numbers are dialled in France as ten digits with no prefix. */
const OVERSEAS_REGIONS = /** @type {const} */ (['GP', 'MQ', 'GF', 'RE', 'YT', 'PM']);
/** How their lines begin; trying each region is slow. Service numbers (08, 09) keep the mainland’s prefix. */
const OVERSEAS_LINE = /^(?:26|50|59|63|69|70)\d{7}$/;
/** Set aside by the French regulator for fiction, so samples use it. The library's metadata leaves it out. */
const SAMPLE_MOBILE = /^\+3363998\d{4}$/;
// Phones wrap a copied number in invisible direction marks.
const INVISIBLE_MARKS = /[\u200b-\u200f\u202a-\u202e\u2066-\u2069]/g;

/**
 * Reads a number as people type it, French unless it has a country prefix.
 * @param {string} text
 * @returns {string | null} E.164, or null when it is no valid number.
 */
export function parsePhone(text) {
  const typed = text.replace(INVISIBLE_MARKS, '').replace(/\s/g, '').replace(/^\(\+/, '+(');
  const number = parsePhoneNumberFromString(typed, { defaultCountry: 'FR', extract: false });
  if (!number || number.ext) return null;
  const overseas = number.countryCallingCode === '33' ? findOverseasLine(number.nationalNumber) : undefined;
  return overseas?.number ?? (number.isValid() || SAMPLE_MOBILE.test(number.number) ? number.number : null);
}

/** @param {string} digits What follows the leading 0. */
function findOverseasLine(digits) {
  if (!OVERSEAS_LINE.test(digits)) return undefined;
  const candidates = OVERSEAS_REGIONS.map((region) => parsePhoneNumberFromString(`0${digits}`, region));
  return candidates.find((candidate) => candidate?.isValid());
}

/**
 * @param {string} phone E.164, or a short number such as 18, which is shown as it is.
 */
export function formatPhone(phone) {
  const number = parsePhoneNumberFromString(phone);
  if (!number) return phone;
  return number.country === 'FR' ? number.formatNational() : number.formatInternational();
}
