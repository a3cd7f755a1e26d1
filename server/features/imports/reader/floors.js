import { LOT_LIMITS } from '#domain/property/buildings.js';
import { foldText } from '#domain/words.js';
import { textOf } from '#server/tables/cells.js';
import { Unreadable } from '#server/tables/findings.js';

/** @import { Cell } from '#server/tables/cells.js' */

const MAX_FLOOR_LENGTH = 60;
const ORDINALS = [
  'premiere?|first',
  'deuxieme|seconde?',
  'troisieme|third',
  'quatrieme|fourth',
  'cinquieme|fifth',
  'sixieme|sixth',
  'septieme|seventh',
  'huitieme|eighth',
  'neuvieme|ninth',
  'dixieme|tenth',
  'onzieme|eleventh',
  'douzieme|twelfth',
].map((spellings) => new RegExp(`\\b(?:${spellings})\\b`));
const ORDINAL_ENDING = /(\d) ?(?:i?e(?:re?|me?)?|n?de?|st|rd|th|[°o])(?![a-z])/g;
const ASIDES =
  /\b(?:au|etages?|etg?|niveau|niv|floor|level|porte|gauche|droite?|face|fond|milieu|left|right|(?<=\d +)[dg]|sur (?:rue|cour))\b/g;
const GROUND =
  /^(?:r ?d ?[cj]h?|r ?[cj]h?|r|rez(?:[ -]?de[ -]?(?:ch[a-z]*|jardin|cour))?|ground|gf?)(?: (?:haut|bas))?$/;
const BELOW = '(?:sous[ -]?sols?|s[ /-]?sol|s[ /-]?s|basement|caves?)';
const BASEMENT = new RegExp(`^(?:-?(\\d+) ?)?${BELOW}(?: ?\\(?-? ?(\\d+)\\)?)?$|^[sb] ?-?(\\d+)$`);
const NUMBERED = /^(?:[rne] ?)?([+-]?) ?(\d+)(?:[ ,]0+)?$/;
const UNNUMBERED =
  /^(?:ext(?:erieure?)?|cour|jardin|(?:sous )?combles?|entre[ -]?sol|mezzanine|attique|dernier|toit|outside|outdoor|attic|lower ground|lgf?)$/;

/** @param {string} text */
function simplify(text) {
  const spelled = foldText(text).replace(/[−‐‑–—]/g, '-');
  return ORDINALS.reduce((rest, ordinal, index) => rest.replace(ordinal, String(index + 1)), spelled)
    .replace(ORDINAL_ENDING, '$1 ')
    .replace(/^\((\d+)\)$|^(\d+)-$/, '-$1$2')
    .replace(ASIDES, ' ')
    .replace(/[. ]+/g, ' ')
    .trim();
}

/** @param {string} text */
function toFloor(text) {
  if (GROUND.test(text)) return 0;
  const basement = BASEMENT.exec(text);
  if (basement) return -Number(basement[1] ?? basement[2] ?? basement[3] ?? 1);
  const numbered = NUMBERED.exec(text);
  return numbered ? Number(numbered[1] + numbered[2]) : NaN;
}

/**
 * Reads "RDC", "3e étage", "R+2", "2ème sous-sol", "ground floor"…
 * @param {Cell} cell
 * @returns {number | null} Null for a place that has no number, such as the attic or the yard.
 */
export function readFloor(cell) {
  const text = simplify(textOf(cell).slice(0, MAX_FLOOR_LENGTH));
  if (UNNUMBERED.test(text)) return null;
  const floor = toFloor(text);
  if (!(floor >= LOT_LIMITS.lowestFloor && floor <= LOT_LIMITS.highestFloor)) throw new Unreadable('badFloor');
  return floor === 0 ? 0 : floor;
}
