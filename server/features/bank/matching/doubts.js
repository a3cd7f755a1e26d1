// Why a proposal is not sure. A wrong tick costs far more than a missing one, so any of these is enough.
import { isExplained, isOwnWord, PERSON, SURNAME } from './names.js';
import { outsiderIn } from './wording.js';

/** @import { Directory } from './directory.js' */
/** @import { Candidate, Evidence } from './evidence.js' */

/**
 * @typedef {'cheques' | 'insurer' | 'notary' | 'refund' | 'agency' | 'severalOwners' | 'unknownReference' | 'otherName'
 *   | 'otherLot' | 'sharedPayer' | 'namesakes' | 'otherAmount' | 'thirdParty' | 'unconfirmed'} Doubt
 */

const ROUND_CENTS = 1000;

/**
 * Whether another owner is named by words that are not this one's, or more fully than this one.
 * @param {Candidate} best
 * @param {Candidate} other
 * @param {Evidence} evidence
 */
const isNamedApart = (best, other, { tokens }) =>
  other.name.strength >= SURNAME &&
  (other.name.strength > best.name.strength ||
    tokens.some((token) => !token.isCommon && isOwnWord(token, other.owner) && !isExplained(token, best.owner)));

/**
 * @param {Candidate} best
 * @param {Candidate[]} others
 * @param {Evidence} evidence
 * @returns {Doubt | null}
 */
function contradictionOf(best, others, evidence) {
  if (others.some(({ reference, hasCode }) => reference || hasCode)) return 'severalOwners';
  if (evidence.hasUnknownReference) return 'unknownReference';
  if (others.some((other) => isNamedApart(best, other, evidence))) return 'otherName';
  if (others.some(({ lot }) => lot && lot !== best.lot)) return 'otherLot';
  return null;
}

/**
 * What is left to doubt when only the payer's name, or the memory of it, points to the owner.
 * @param {Candidate} best
 * @param {Candidate[]} others
 * @param {Evidence} evidence
 * @param {Directory} directory
 * @returns {Doubt | null}
 */
function doubtOfPayer(best, others, evidence, directory) {
  const { name, owner, hasAmount, isKnown, lot } = best;
  const strangers = evidence.tokens.filter((token) => !token.isCommon && !isExplained(token, owner));
  if (others.some((other) => other.isKnown)) return 'sharedPayer';
  if (evidence.hasUnknownLot && !lot) return 'otherLot';
  const ownWords = evidence.tokens.filter((token) => !token.isCommon && isOwnWord(token, owner));
  const isShared = (/** @type {Candidate} */ other) =>
    other.name.strength >= Math.max(name.strength, SURNAME) ||
    (other.name.strength >= SURNAME && ownWords.every((token) => isOwnWord(token, other.owner)));
  const hasNamesake = others.some(isShared) || (name.strength === SURNAME && hasCommonWord(best, evidence, directory));
  if (hasNamesake && !(isKnown && evidence.isKnownByIban && hasAmount)) return 'namesakes';
  // People pay for a parent or a child: the sum is then that owner's.
  const isOthersSum = others.some((other) => other.hasAmount && other.name.strength >= SURNAME);
  if (!hasAmount && (isOthersSum || (evidence.owingCount > 0 && evidence.amountCents % ROUND_CENTS !== 0))) {
    return 'otherAmount';
  }
  const isForAnother = strangers.some(({ isForWhom }) => isForWhom) || others.some((other) => other.name.isForWhom);
  if (isForAnother && !hasAmount) return 'thirdParty';
  // A payer with no title may be an agency, which pays for others too.
  const isOnePerson = evidence.isDistinctPayer && evidence.isFromPerson;
  if (isKnown) return isOnePerson || hasAmount || lot || name.strength >= SURNAME ? null : 'unconfirmed';
  if (!name.isPayer) {
    if (name.strength === PERSON && hasAmount && (lot || name.isForWhom || evidence.isFromAgency)) return null;
    return name.strength >= SURNAME ? 'thirdParty' : 'unconfirmed';
  }
  if (name.strength === PERSON) return hasAmount || !(name.isContradicted || name.isCut) ? null : 'unconfirmed';
  return name.strength === SURNAME && hasAmount && !name.isContradicted && !name.isCut ? null : 'unconfirmed';
}

/** Whether each word that names the owner is also another's. @param {Candidate} best @param {Evidence} evidence @param {Directory} directory */
const hasCommonWord = ({ owner }, { tokens }, { byWord }) =>
  tokens
    .flatMap(({ whole, cut }) => [...whole, ...cut])
    .filter((word) => owner.words.has(word))
    .every((word) => byWord.all(word).length > 1);

/**
 * @param {Candidate} best
 * @param {Candidate[]} others
 * @param {Evidence} evidence
 * @param {Directory} directory
 * @returns {Doubt | null}
 */
export function doubtOf(best, others, evidence, directory) {
  const outsider = outsiderIn(
    evidence.tokens.filter((token) => !token.whole.some((word) => best.owner.words.has(word))),
  );
  if (outsider && outsider !== 'agency') return outsider;
  const contradiction = contradictionOf(best, others, evidence);
  if (contradiction) return contradiction;
  const isNamed = best.name.strength >= SURNAME;
  // A reference has check digits. A code has none, and the next number is the neighbour's.
  if (best.reference) {
    const isOthersPayer = !outsider && !isNamed && !best.isKnown && others.some(({ isKnown }) => isKnown);
    return isOthersPayer ? 'sharedPayer' : null;
  }
  if (best.hasCode) return isNamed || best.hasAmount || best.isKnown || best.lot ? null : 'unconfirmed';
  // An agency pays for many, so having seen it before says little.
  if (outsider && !(best.hasAmount && (best.name.strength === PERSON || (isNamed && best.lot)))) return outsider;
  return doubtOfPayer(best, others, evidence, directory);
}
