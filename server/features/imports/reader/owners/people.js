import uniq from 'lodash/uniq.js';
import { isEmail } from '#domain/email.js';
import { LOT_LIMITS } from '#domain/property/buildings.js';
import { foldText, wordsOf } from '#domain/words.js';
import { textOf } from '#server/tables/cells.js';
import { Unreadable } from '#server/tables/findings.js';
import { isGarbled } from '#server/tables/garbled.js';

/** @import { Cell } from '#server/tables/cells.js' */

const MAX_EMAILS_LENGTH = 3000;
const DITTO = /^(?:["”»〃]+|''|idem|id\.|ditto)$/i;
const NO_EMAIL = /^(?:(?:pas d|sans|no|aucune?)[e' ’-]*(?:mail|courriel|adresse)|(?:par )?courrier|non|no|sans|0)$/;
const CONNECTORS = new Set(['et', 'ou', 'and', 'or', '&', '-', '+']);
/** @type {Record<string, string[]>} */
const COURTESIES = {
  man: ['m', 'mr', 'monsieur'],
  woman: ['mme', 'mlle', 'melle', 'madame', 'mademoiselle', 'mrs', 'ms', 'miss'],
};
const NO_TITLE = /^(?:\d+|autres?|societe|ste\.?|entreprise|personne \w+|particulier|company|other)$/;
const COMMON_WORDS = new Set('sci sarl sas les des and indivision succession consorts societe'.split(' '));

/** @param {Cell} cell */
export function readName(cell) {
  const name = textOf(cell);
  if (DITTO.test(name)) throw new Unreadable('ditto');
  if (isGarbled(name)) throw new Unreadable('garbled');
  return name;
}

/**
 * Takes the e-mail addresses out of a name, where some lists put them.
 * @param {string} text
 */
export function splitEmails(text) {
  if (!text.includes('@') || text.length > MAX_EMAILS_LENGTH) return { name: text, emails: [] };
  const found = text
    .replace(/mailto:/gi, ' ')
    .split(/[ ;,/|<>()[\]]+/)
    .filter((word) => isEmail(word));
  const name = found
    .reduce((rest, email) => rest.replace(email, ''), text)
    .replace(/mailto:|<\s*>|\(\s*\)|\[\s*\]/gi, '')
    .replace(/^[ ;,/|:–-]+|[ ;,/|:–-]+$/g, '');
  return { name: CONNECTORS.has(name) ? '' : name, emails: found.map((email) => email.toLowerCase()) };
}

/**
 * Whom a name's courtesies address: a man, a woman or both.
 * @param {string} name
 */
export function courtesiesOf(name) {
  const words = wordsOf(name);
  return Object.keys(COURTESIES).filter((kind) => words.some((word) => COURTESIES[kind].includes(word)));
}

/**
 * Puts "Mme" or "SCI" before a name that does not have it yet.
 * @param {string} name
 * @param {string | null} [title]
 */
export function withTitle(name, title) {
  if (!title || NO_TITLE.test(foldText(title))) return name;
  const words = wordsOf(name);
  const isThere = wordsOf(title).every((word) => words.includes(word));
  return isThere || (courtesiesOf(title).length > 0 && courtesiesOf(words[0] ?? '').length > 0)
    ? name
    : `${title} ${name}`;
}

/**
 * Whether two names have a word in common, other than a title.
 * @param {string} first
 * @param {string} second
 */
export function shareAName(first, second) {
  const [one, other] = [first, second].map((name) =>
    uniq(wordsOf(name)).filter((word) => word.length > 2 && !COMMON_WORDS.has(word) && courtesiesOf(word).length === 0),
  );
  return one.some((word) => other.includes(word));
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
