import { wordsOf } from '#domain/words.js';

/** @import { LotType } from '#domain/schemas/lots.js' */

/** @type {Record<LotType, string>} */
const NAMES = {
  apartment: `appartement, ap, appt, apt, appts, apartment, appartment, flat, studio, studette, logement, habitation, duplex,
    triplex, loft, chambre, chbre, maison, villa, pavillon, penthouse, house, dwelling, residential, room, bedsit,
    maisonette, condo, condominium, townhouse, local habitation, local usage habitation`,
  parking: `parking, pkg, pk, pking, garage, gge, box, boxe, stationnement, emplacement, place, carport, car park,
    car space, car bay, aire stationnement`,
  cellar: `cave, cellier, grenier, combles, debarras, remise, reserve, cagibi, cellar, storage, storeroom, store room, basement,
    attic, locker, local velo, local rangement, local stockage, box rangement, box stockage`,
  commercial: `commerce, commercial, commerciale, boutique, magasin, bureau, bureaux, atelier, entrepot, restaurant,
    cabinet, professionnel, shop, office, retail, business, local commercial, local commerce, local cial, local professionnel, local activite,
    local usage commercial, local usage professionnel, local bureau, locaux commerciaux`,
};

const PHRASES = Object.entries(NAMES)
  .flatMap(([type, names]) =>
    names.split(',').map((name) => ({ type: /** @type {LotType} */ (type), words: wordsOf(name) })),
  )
  .sort((a, b) => b.words.length - a.words.length);

const SMALL_WORDS = new Set(['un', 'une', 'a', 'an', 'de', 'd', 'lot', 'grand', 'grande', 'petit', 'petite', 'double']);
const ROOM_COUNT =
  /^(?:[tf] ?\d|type \d|(?:\d|deux|trois|quatre|cinq|six|one|two|three|four|five) ?(?:p\b|pces?|pieces?|bed))/;
const SHORTEST_CUT = 3;

/**
 * Accounting packages cut words off ("Appar") and people shorten them ("Loc. comm.").
 * @param {string | undefined} written
 * @param {string} word
 */
function standsFor(written, word) {
  if (written === undefined) return false;
  const bare = written.replace(/\d+$/, '');
  return bare === word || bare === `${word}s` || (bare.length >= SHORTEST_CUT && word.startsWith(bare));
}

/**
 * The type that a text opens with: "Appartement avec cave" is an apartment.
 * @param {string} text
 * @returns {LotType | null}
 */
function typeNamedBy(text) {
  const written = wordsOf(text).filter((word) => !SMALL_WORDS.has(word));
  if (ROOM_COUNT.test(written.join(' '))) return 'apartment';
  const matches = PHRASES.filter(({ words }) => words.every((word, index) => standsFor(written[index], word)));
  const longest = matches.filter(({ words }) => words.length === matches[0].words.length);
  return new Set(longest.map(({ type }) => type)).size === 1 ? longest[0].type : null;
}

/**
 * @param {string} text The type column.
 * @param {string[]} descriptions Consulted when the type column does not settle it.
 * @returns {LotType | null}
 */
export function readLotType(text, descriptions) {
  const named = [text, ...descriptions].map(typeNamedBy).find(Boolean);
  if (named) return named;
  // A bare "Local" is the trade's word for business premises, unless a description says otherwise.
  const isBareLocal = [text, ...descriptions].filter(Boolean).every((part) => /^loca(?:l|ux)$/i.test(part));
  return text && isBareLocal ? 'commercial' : null;
}
