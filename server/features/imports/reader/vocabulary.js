import { foldText } from '#domain/words.js';

/** @import { ColumnRole } from '#domain/property/imports.js' */

/**
 * @typedef {object} Meaning
 * @property {ColumnRole} role
 * @property {number} rank Decides between columns that claim one role.
 */

export const RANK = { lastResort: 0, guess: 1, likely: 2, certain: 3 };

/** @param {string} list */
export const words = (list) => new Set(list.trim().split(/\s+/));

const FILLER = words('de du des d l la le les en au aux dans a of the in et and ou or s nouveau nouveaux nouvelle new');
export const NUMBER = words('n no nr num numero numeros number ref reference code id identifiant');
export const OWNER =
  words(`coproprietaire coproprietaires proprietaire proprietaires proprio coprop copropr coproprietai
  owner owners coowner coowners titulaire titulaires landlord proprietor proprietors leaseholder leaseholders`);

/** @param {string} heading */
export const splitCamelCase = (heading) => heading.replace(/(\p{Ll})(\p{Lu})/gu, '$1 $2');

/**
 * Splits "N°Lot", "lot_number", "NumLot" and "Clé2" alike.
 * @param {string} heading
 */
function tokensOf(heading) {
  const spaced = splitCamelCase(heading).replace(/[°º#№]/g, ' no ');
  const folded = foldText(spaced)
    .replace(/\bq\.? ?p\b/, 'qp')
    .replace(/\b(?:common|undivided) interest\b/, 'shares')
    .replace(/\b(n[ou]m?|type|code)(lot|copro\w*)\b/, '$1 $2');
  return folded.replace(/‰/g, ' milliemes ').match(/m2\b|\p{L}+|\d+/gu) ?? [];
}

/**
 * @param {ColumnRole} role
 * @param {number} [rank]
 * @returns {Meaning}
 */
export const meaning = (role, rank = RANK.certain) => ({ role, rank });

/** @typedef {ReturnType<typeof vocabularyOf>} Words */

/** @param {string} heading */
export function vocabularyOf(heading) {
  const all = tokensOf(heading);
  const tokens = all.filter((token) => (all.length === 1 || !FILLER.has(token)) && !/^\d+$/.test(token));
  return {
    isEmpty: tokens.length === 0,
    has: (/** @type {Set<string>} */ set) => tokens.some((token) => set.has(token)),
    hasOnly: (/** @type {Set<string>[]} */ ...sets) => tokens.every((token) => sets.some((set) => set.has(token))),
    says: (/** @type {RegExp} */ pattern) => pattern.test(tokens.join(' ')),
  };
}
