import { parsePhone } from '#domain/phone.js';
import { foldText, wordsOf } from '#domain/words.js';
import { textOf, withoutNumberFormat } from '#server/tables/cells.js';
import { Unreadable } from '#server/tables/findings.js';
import { isGarbled } from '#server/tables/garbled.js';

/** @import { Cell } from '#server/tables/cells.js' */
/** @import { Address, Capacity, Delivery } from '#server/features/imports/reader/reading.js' */

const MAX_DETAIL_LENGTH = 200;
/** @type {[RegExp, Capacity][]} The first that matches holds. */
const CAPACITY_WORDS = [
  [/\b(?:nue?s? ?prop\w*|bare)\b|^n ?p$/, 'bareOwner'],
  [/\busufr\w*|^u(?:s|sf|f)?$/, 'usufructuary'],
  [/\b(?:mandataire|representa\w+|gerante?|tut(?:eur|rice)|curat(?:eur|rice)|guardian)\b/, 'representative'],
  [/\b(?:(?:co)?indiv(?:is\w*)?|joint|heriti\w+)\b|^ind$/, 'joint'],
  [/^(?:(?:plein|pleine|toute|full|sole|co) )?(?:(?:co)?prop\w*|owner\w*)|^p ?p?$/, 'owner'],
];
const BY_EMAIL = /\b(?:e?mail|courriel|mel|electronique|demat\w*|numerique|extranet|lre)\b/;
const BY_POST = /\b(?:courrier(?! electronique)|poste?|postale?|papier|paper|lettre|letter|lrar)\b/;
const YES = /^(?:oui|o|x|yes|y|true|vrai|1)$/;
const NO = /^(?:non|n|no|false|faux|0)$/;
const POSTCODE_AND_CITY = /^(?:(.*?)[ ,–-]+)??(?:F-)?(\d{5})[ ,-]+(\p{L}[^\d,]*(?:\d{1,2}\D{0,20})?)(?:, ?(\D+))?$/u;

/** @param {Cell} cell */
export function readDetail(cell) {
  const text = textOf(cell);
  if (text.length > MAX_DETAIL_LENGTH) throw new Unreadable('tooLong', { max: MAX_DETAIL_LENGTH });
  if (isGarbled(text)) throw new Unreadable('garbled');
  return text;
}

/** @param {Cell} cell */
export const readCode = (cell) => withoutNumberFormat(readDetail(cell));

const plainWords = (/** @type {Cell} */ cell) => wordsOf(textOf(cell).slice(0, MAX_DETAIL_LENGTH)).join(' ');

/** @param {Cell} cell */
export const capacityNamedBy = (cell) => CAPACITY_WORDS.find(([pattern]) => pattern.test(plainWords(cell)))?.[1];

/** @param {Cell} cell */
export function readCapacity(cell) {
  const capacity = capacityNamedBy(cell);
  if (!capacity) throw new Unreadable('unknownCapacity');
  return capacity;
}

/**
 * @param {Cell} cell
 * @param {string} heading Says what "oui" means, as in "Envoi par mail".
 * @returns {Delivery}
 */
export function readDelivery(cell, heading) {
  const text = plainWords(cell);
  const isAnswer = YES.test(text) || NO.test(text);
  const subject = isAnswer ? plainWords(heading) : text;
  if (BY_EMAIL.test(subject) === BY_POST.test(subject)) throw new Unreadable('unknownDelivery');
  return BY_EMAIL.test(subject) === NO.test(text) ? 'post' : 'email';
}

/**
 * The first number of a cell, in E.164. A spreadsheet drops the leading 0 or + of what it takes for a figure.
 * @param {Cell} cell
 */
export function readPhone(cell) {
  const text = textOf(cell).slice(0, MAX_DETAIL_LENGTH);
  const candidates = [text, ...text.split(/[/;,]| - |[\p{L}:]+/u)].map((part) =>
    part
      .replace(/^[ .)]+|[ .(]+$|[.,]0$/g, '')
      .replace(/^(?=[1-9]\d{8}$)/, '0')
      .replace(/^(?=33[1-9]\d{8}$)/, '+'),
  );
  const phone = candidates.map(parsePhone).find(Boolean);
  if (!phone) throw new Unreadable('badPhone');
  return phone;
}

/**
 * Puts an address together, whether its parts have a column each or share one.
 * @param {{ lines: string[], postcode: string | null, city: string | null, country: string | null }} parts
 * @returns {Address | null}
 */
export function toAddress(parts) {
  let { postcode, city, country } = parts;
  const lines = parts.lines.filter(Boolean);
  // The house number has its own column in some exports.
  if (lines.length > 1 && /^\d+ ?(?:bis|ter|[a-d])?$/i.test(lines[0])) lines.splice(0, 2, `${lines[0]} ${lines[1]}`);
  const together = postcode ? null : POSTCODE_AND_CITY.exec(city ?? lines.at(-1) ?? '');
  if (together && !/\b(?:bp|cs|tsa)$/i.test(together[1] ?? '')) {
    if (!city) lines.pop();
    if (together[1]) lines.push(together[1]);
    [postcode, city, country] = [together[2], together[3].trim(), country ?? together[4] ?? null];
  }
  if (lines.length === 0 && !postcode && !city) return null;
  // Belgian and Swiss postcodes do have four digits; a French one has lost its first 0.
  const isFrench = !country || /^(?:france|fra?|f)$/.test(foldText(country));
  if (isFrench && postcode) postcode = postcode.replace(/^(0\d) (?=\d{3}$)/, '$1').replace(/^(?=\d{4}$)/, '0');
  return { lines, postcode, city, country };
}
