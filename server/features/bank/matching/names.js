// Finds owners' names in a wording, where they come cut short, reordered, joined or split.
import uniq from 'lodash/uniq.js';
import { looseOf, pairOf } from './directory.js';
import { PARTICLES, TITLES } from './wording.js';

/** @import { Directory, Listed, Name } from './directory.js' */
/** @import { Token } from './wording.js' */

/** @typedef {Token & { whole: string[], cut: string[] }} Read With the names' words that it spells, and those that it begins or nearly spells. */

/**
 * @typedef {object} NameMatch
 * @property {number} strength 0 for none, 1 for a word that may be a first name, 2 for a surname, 3 for a person.
 * @property {number} letters How many of the wording's letters it explains.
 * @property {boolean} isPayer Whether the payer's name starts with it.
 * @property {boolean} isForWhom
 * @property {boolean} isContradicted Whether the payer's name holds something else too, such as another first name.
 
 * @property {boolean} isCut Whether it rests on a word cut short.
 * @property {boolean} isWhole Whether no word of the name is missing.
 * @property {string} text
 */

/** Owners who share a word are looked at up to this many, which is enough to know that the word decides nothing. */
export const MAX_NAMESAKES = 8;
const MAX_JOINED = 4;
export const [FIRST_NAME, SURNAME, PERSON] = [1, 2, 3];

/**
 * "MMELEFEVREDUBOIS" is three words.
 * @param {string} text
 * @param {Directory} directory
 * @returns {string[] | null}
 */
function split(text, directory, left = MAX_JOINED) {
  if (directory.byWord.has(text)) return [text];
  for (let end = text.length - 2; left > 1 && end > 0; end -= 1) {
    const start = text.slice(0, end);
    const isName = end > 2 && directory.byWord.has(start);
    const rest =
      isName || PARTICLES.has(start) || TITLES.has(start) ? split(text.slice(end), directory, left - 1) : null;
    if (rest) return isName ? [start, ...rest] : rest;
  }
  return null;
}

/**
 * @param {Token[]} tokens
 * @param {Directory} directory
 * @returns {Read[]}
 */
export function readTokens(tokens, directory) {
  const isKnown = (/** @type {string} */ word) => directory.byWord.has(word);
  return tokens.map((token, at) => {
    const { word, joined, isCommon } = token;
    const [before, after] = [tokens[at - 1]?.word ?? '', tokens[at + 1]?.word ?? ''];
    const whole = uniq([word, joined, joined.replace(/^de/, ''), before + word, word + after]).filter(isKnown);
    if (isCommon) return { ...token, whole, cut: [] };
    const misspelt = whole.length > 0 ? [] : directory.byLoose.all(looseOf(word));
    const cut = [misspelt, directory.byStart.all(word)].flatMap((words) => words.slice(0, MAX_NAMESAKES));
    return { ...token, whole: whole.length > 0 ? whole : (split(word, directory) ?? []), cut };
  });
}

/**
 * The owners that the wording may name. Two words of one name say more than either, so a word is looked up alone only
 * if it is in no such pair.
 * @param {Read[]} tokens
 * @param {number} amountCents
 * @param {Directory} directory
 */
export function ownersNamed(tokens, amountCents, { byPair, byWord, byWordAndAmount }) {
  /** @type {Set<Listed>} */
  const found = new Set();
  const take = (/** @type {Listed[]} */ owners) => owners.slice(0, MAX_NAMESAKES).forEach((owner) => found.add(owner));
  const spellings = tokens.map(({ whole, cut }) => [...whole, ...cut]);
  const paired = new Set();
  for (const [at, words] of spellings.entries()) {
    for (let next = at; next < Math.min(at + 3, tokens.length); next += 1) {
      const others = next === at ? tokens[at].whole : spellings[next];
      for (const pair of words.flatMap((word) => others.map((other) => pairOf(word, other)))) {
        if (!byPair.has(pair)) continue;
        take(byPair.all(pair));
        paired.add(at).add(next);
      }
    }
    if (tokens[at].isCommon) continue;
    for (const word of words) {
      take(byWordAndAmount.all(`${word} ${amountCents}`));
      if (!paired.has(at)) take(byWord.all(word));
    }
  }
  return found;
}

/** @param {Read} token @param {Listed} owner */
export const isOwnWord = ({ whole, cut }, { words }) =>
  whole.some((word) => words.has(word)) || cut.some((word) => words.has(word));

/** One or two letters may be all that is left of a first name. @param {Read} token @param {Listed} owner */
const isInitial = ({ word, isCommon }, { words }) =>
  !isCommon && word.length <= 2 && [...words].some((own) => own.startsWith(word));

/** @param {Read} token @param {Listed} owner */
export const isExplained = (token, owner) => isOwnWord(token, owner) || isInitial(token, owner);

/** @param {Read[]} run Words side by side. @param {Name} name */
function strengthOf(run, { words, surnames }) {
  const whole = words.filter((word) => run.some((token) => token.whole.includes(word)));
  const cut = words.filter(
    (word) => !whole.includes(word) && run.some((token) => token.cut.includes(word) && !whole.includes(token.word)),
  );
  const seen = [...whole, ...cut];
  const isFirm = whole.length > 0 || run.some(({ word }) => word.length > 4);
  const shape = { isCut: cut.length > 0 && whole.length < 2, isWhole: whole.length === words.length };
  if (seen.length === 0 || !isFirm) return { strength: 0, ...shape };
  const ofSurname = seen.filter((word) => surnames.includes(word)).length;
  if (surnames.length > 0 && ofSurname === 0) return { strength: FIRST_NAME, ...shape };
  if (seen.length > Math.max(1, ofSurname)) return { strength: PERSON, ...shape };
  return { strength: SURNAME, ...shape };
}

/**
 * @param {Read[]} tokens
 * @param {Listed} owner
 * @returns {NameMatch}
 */
export function matchName(tokens, owner) {
  /** @type {Read[][]} */
  const runs = [[]];
  for (const token of tokens) {
    if (isExplained(token, owner)) runs[runs.length - 1].push(token);
    else if (runs[runs.length - 1].length > 0) runs.push([]);
  }
  const payer = tokens.filter(({ isPayer }) => isPayer);
  const isContradicted = !payer.every((token) => isExplained(token, owner));
  const isForWhom = runs.flat().some((token) => token.isForWhom);
  let best = {
    strength: 0,
    letters: 0,
    isPayer: false,
    isForWhom,
    isContradicted,
    isCut: false,
    isWhole: false,
    text: '',
  };
  for (const run of runs.filter((each) => each.some(({ isCommon, isPayer }) => !isCommon || isPayer))) {
    const text = run.map(({ word }) => word).join(' ');
    const isInPayer = run.some(({ isPayer }) => isPayer);
    for (const name of owner.names) {
      const { strength: seen, ...shape } = strengthOf(run, name);
      // With no capitals to show the surname, one word of a payer's two may as well be a first name.
      const isUnclear = seen === SURNAME && name.surnames.length === 0 && name.words.length > 1 && isContradicted;
      const strength = isUnclear && isInPayer && !name.isCompany ? FIRST_NAME : seen;
      const gain =
        strength - best.strength || text.length - best.letters || Number(shape.isWhole) - Number(best.isWhole);
      if (!strength || gain <= 0) continue;
      const isPayer = run.includes(payer[0]);
      best = { strength, letters: text.length, isPayer, isForWhom, isContradicted, ...shape, text: text.toUpperCase() };
    }
  }
  return best;
}
