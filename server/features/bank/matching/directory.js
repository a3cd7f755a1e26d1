// A building's owners, indexed so that the work for one line does not grow with their number.
import sortBy from 'lodash/sortBy.js';
import uniq from 'lodash/uniq.js';
import { callReference } from '#domain/accounting/calls.js';
import { wordsOf } from '#domain/words.js';
import { namesACompany, PARTICLES, spokenWordsOf, TITLES } from './wording.js';

/**
 * @typedef {object} Owner
 * @property {string} id
 * @property {string} name
 * @property {string[]} peopleNames
 * @property {string | null} code The firm's own.
 * @property {string | null} reference
 * @property {string[]} [formerReferences] Of the accounts merged into it, which a standing order goes on quoting.
 * @property {string[]} lotNumbers
 * @property {number} dueNowCents
 * @property {number} balanceCents Positive when owed.
 * @property {{ id: string, amountCents: number, dueDate: string }[]} openCalls
 */

/** @typedef {{ words: string[], surnames: string[], isCompany: boolean }} Name `surnames` is empty when the spelling does not show them. */
/** @typedef {Owner & { names: Name[], words: Set<string>, amounts: Set<number> }} Listed */

const SHORTEST_START = 3;
const MAX_NAME_WORDS = 8;

/** @template Value @extends {Map<string | number, Value[]>} */
class Index extends Map {
  /** Values come grouped, so a repeat is always the last. @param {string | number} key @param {Value} value */
  add(key, value) {
    const values = this.get(key);
    if (!values) this.set(key, [value]);
    else if (values.at(-1) !== value) values.push(value);
  }

  /** @param {string | number} key */
  all(key) {
    return this.get(key) ?? [];
  }
}

/** N'Diaye and O'Neill are one word. @param {string} text */
const nameWordsOf = (text) =>
  spokenWordsOf(text.replace(/\b([NO])['’]/gi, '$1')).filter(
    (word) => word.length > 1 && !PARTICLES.has(word) && !TITLES.has(word),
  );

/** French lists put the surname in capitals. @param {string} text @returns {Name} */
function nameOf(text) {
  const words = uniq(nameWordsOf(text)).slice(0, MAX_NAME_WORDS);
  const capitals = nameWordsOf((text.match(/(?<!\p{L})(?:[NO]['’])?\p{Lu}{2,}(?!\p{L})/gu) ?? []).join(' '));
  const surnames = words.filter((word) => capitals.includes(word));
  return {
    words,
    isCompany: namesACompany(text),
    surnames: surnames.length < words.length || words.length === 1 ? surnames : [],
  };
}

/** What an owner may well pay: what is due, the balance, a call, one day's calls, or the oldest so many. @param {Owner} owner */
function amountsOf({ dueNowCents, balanceCents, openCalls }) {
  const amounts = new Set([dueNowCents, balanceCents]);
  const byDay = new Map();
  let total = 0;
  for (const { amountCents, dueDate } of sortBy(openCalls, 'dueDate')) {
    byDay.set(dueDate, (byDay.get(dueDate) ?? 0) + amountCents);
    amounts.add(amountCents).add((total += amountCents));
  }
  return new Set([...amounts, ...byDay.values()].filter((cents) => cents > 0));
}

/** @param {string} one @param {string} other */
export const pairOf = (one, other) => (one < other ? `${one} ${other}` : `${other} ${one}`);

/** What is left when doubled letters are single, and "ue" stands for "ü": Colette is Collette. @param {string} word */
export const looseOf = (word) =>
  word
    .replace(/(?<=[aou])e(?=.)/g, '')
    .replace(/(.)\1+/g, '$1')
    .replaceAll('y', 'i');

/** A code or a lot's number, however it is spaced or padded. @param {string} text */
export const plainCode = (text) =>
  wordsOf(text)
    .join('')
    .replace(/^0+(?=.)/, '');

/**
 * @param {Owner[]} owners
 * @param {{ key: string, ownerAccountId: string }[]} knownPayers
 */
export function directoryOf(owners, knownPayers) {
  const index = () => /** @type {Index<Listed>} */ (new Index());
  const directory = {
    byReference: index(),
    byCode: index(),
    byLot: index(),
    byPayer: index(),
    byWord: index(),
    byPair: index(),
    byAmount: index(),
    byWordAndAmount: index(),
    /** @type {Index<string>} The names' words, by each way to cut them short. */
    byStart: new Index(),
    /** @type {Index<string>} */
    byLoose: new Index(),
    /** @type {Map<string, { owner: Listed, callId: string }>} */
    calls: new Map(),
  };
  /** @type {Map<string, Listed>} */
  const byId = new Map();
  for (const given of owners) {
    const names = uniq([given.name, ...given.peopleNames]).map(nameOf);
    const owner = { ...given, names, words: new Set(names.flatMap(({ words }) => words)), amounts: amountsOf(given) };
    byId.set(owner.id, owner);
    for (const reference of [owner.reference ?? [], owner.formerReferences ?? []].flat())
      directory.byReference.add(reference, owner);
    if (owner.code) directory.byCode.add(plainCode(owner.code), owner);
    for (const number of owner.lotNumbers) directory.byLot.add(plainCode(number), owner);
    for (const { id } of owner.openCalls) directory.calls.set(callReference(id), { owner, callId: id });
    for (const cents of owner.amounts) directory.byAmount.add(cents, owner);
    for (const word of owner.words) {
      directory.byWord.add(word, owner);
      for (const cents of owner.amounts) directory.byWordAndAmount.add(`${word} ${cents}`, owner);
    }
    for (const { words } of names) {
      for (const [at, word] of words.entries()) {
        for (const other of words.slice(at + 1)) directory.byPair.add(pairOf(word, other), owner);
      }
    }
  }
  for (const word of /** @type {Iterable<string>} */ (directory.byWord.keys())) {
    directory.byLoose.add(looseOf(word), word);
    for (let end = SHORTEST_START; end < word.length; end += 1) directory.byStart.add(word.slice(0, end), word);
  }
  for (const { key, ownerAccountId } of sortBy(knownPayers, 'ownerAccountId')) {
    const owner = byId.get(ownerAccountId);
    if (owner) directory.byPayer.add(key, owner);
  }
  return directory;
}

/** @typedef {ReturnType<typeof directoryOf>} Directory */
