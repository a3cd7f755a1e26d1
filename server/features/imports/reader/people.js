import uniq from 'lodash/uniq.js';
import { LOT_LIMITS } from '#domain/buildings.js';
import { isEmail } from '#domain/email.js';
import { foldText } from '#domain/words.js';
import { textOf } from '#server/tables/cells.js';
import { Unreadable } from '#server/tables/findings.js';
import { isGarbled } from '#server/tables/garbled.js';

/** @import { Cell } from '#server/tables/cells.js' */

const MAX_EMAILS_LENGTH = 3000;
const DITTO = /^(?:["”»〃]+|''|idem|id\.|ditto)$/i;
const NO_EMAIL = /^(?:(?:pas d|sans|no|aucune?)[e' ’-]*(?:mail|courriel|adresse)|(?:par )?courrier|non|no|sans|0)$/;
const CONNECTORS = new Set(['et', 'ou', 'and', 'or', '&', '-', '+']);

/** @param {Cell} cell */
export function readName(cell) {
  const name = textOf(cell);
  if (DITTO.test(name)) throw new Unreadable('ditto');
  if (isGarbled(name)) throw new Unreadable('garbled');
  return name;
}

/**
 * Pairs the name columns with the first-name columns, in order.
 * @param {string[]} names
 * @param {string[]} firstNames
 * @returns {string | null}
 */
export function joinOwnerNames(names, firstNames) {
  const people = Array.from({ length: Math.max(names.length, firstNames.length) }, (_, index) =>
    `${firstNames[index] ?? ''} ${names[index] ?? ''}`.trim(),
  );
  return uniq(people.filter(Boolean)).join(' / ') || null;
}

/**
 * Reads one or several addresses, also as mail programs copy them: `Zoé <zoe@example.com>`.
 * @param {Cell} cell
 * @returns {string[]}
 */
export function readEmails(cell) {
  const text = textOf(cell);
  if (text.length > MAX_EMAILS_LENGTH) throw new Unreadable('tooManyEmails', { max: LOT_LIMITS.emails });
  if (NO_EMAIL.test(foldText(text))) return [];
  const emails = text
    .toLowerCase()
    .replace(/(^|[;,>])[^;<>@]*(?=<)/g, '$1')
    .replace(/\([^()@]*\)|mailto:/g, ' ')
    .split(/[ ;,/|<>"]+/)
    .filter((word) => word && !CONNECTORS.has(word));
  if (emails.length === 0 || !emails.every((email) => isEmail(email))) throw new Unreadable('badEmail');
  return emails;
}
