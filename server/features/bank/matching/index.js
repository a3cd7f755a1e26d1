import orderBy from 'lodash/orderBy.js';
import { directoryOf } from './directory.js';
import { doubtOf } from './doubts.js';
import { gatherEvidence } from './evidence.js';
import { FIRST_NAME, PERSON, SURNAME } from './names.js';
import { kindOf, outsiderIn, payerKeysOf, tokensOf } from './wording.js';

/** @import { Directory } from './directory.js' */
/** @import { Doubt } from './doubts.js' */
/** @import { Candidate, Evidence } from './evidence.js' */
/** @import { BankLine, Kind } from './wording.js' */

/** @typedef {import('./directory.js').Owner} Owner */

/**
 * @typedef {object} Reason
 * @property {'reference' | 'code' | 'knownPayer' | 'name' | 'lot' | 'amount' | 'namesakes' | 'insurer' | 'refund'
 *   | 'unknownReference' | 'nothing' | 'moneyOut' | Exclude<Kind, 'transfer'>} code The strongest evidence for the owner
 *   proposed, or why there is none.
 * @property {string | null} value The reference, code, name or lot number that was found.
 * @property {boolean} hasAmount Whether the amount is one that the owner owes.
 * @property {Doubt | null} doubt Why an owner who is proposed is not sure.
 */

/**
 * @typedef {object} Match
 * @property {Kind} kind
 * @property {string | null} ownerAccountId
 * @property {boolean} isSure
 * @property {Reason} reason
 * @property {string[]} callIds The calls that the payer named.
 * @property {string[]} otherIds Other owners that it could be, the likeliest first.
 */

const MAX_OTHERS = 5;
/** A reference or a code outweighs all the rest. To have seen an agency before, or a bare surname, weighs little. */
const WEIGHTS = {
  reference: 400,
  code: 200,
  known: 20,
  vaguelyKnown: 4,
  person: 12,
  surname: 6,
  lot: 7,
  amount: 5,
  forWhom: 8,
};

/** @param {Candidate} candidate @param {Evidence} evidence */
function weightOf({ reference, hasCode, isKnown, name, lot, hasAmount }, { isFromAgency, isDistinctPayer }) {
  const isNamed = name.strength >= SURNAME;
  return (
    (reference ? WEIGHTS.reference : 0) +
    (hasCode ? WEIGHTS.code : 0) +
    (isKnown ? WEIGHTS[isFromAgency || !isDistinctPayer ? 'vaguelyKnown' : 'known'] : 0) +
    (name.strength === PERSON ? WEIGHTS.person : isNamed ? WEIGHTS.surname : 0) +
    (isNamed && name.isForWhom ? WEIGHTS.forWhom : 0) +
    (lot ? WEIGHTS.lot : 0) +
    (hasAmount ? WEIGHTS.amount + (lot ? 1 : 0) : 0) +
    // The fuller name, or the one with its initial, wins a tie.
    (isNamed || (hasAmount && name.strength === FIRST_NAME) ? (name.letters + Number(name.isWhole) / 2) / 1000 : 0)
  );
}

/** @param {Candidate} candidate @returns {Pick<Reason, 'code' | 'value'>} */
function groundOf({ owner, reference, hasCode, isKnown, name, lot }) {
  if (reference) return { code: 'reference', value: reference };
  if (hasCode) return { code: 'code', value: owner.code };
  if (isKnown) return { code: 'knownPayer', value: null };
  if (name.strength >= SURNAME) return { code: 'name', value: name.text };
  return lot ? { code: 'lot', value: lot } : { code: 'amount', value: null };
}

const idsOf = (/** @type {Candidate[]} */ candidates) => candidates.slice(0, MAX_OTHERS).map(({ owner }) => owner.id);

/**
 * @param {Kind} kind
 * @param {Reason['code']} code
 * @param {Candidate[]} [possible]
 * @returns {Match}
 */
const nobody = (kind, code, possible = []) => ({
  kind,
  ownerAccountId: null,
  isSure: false,
  reason: { code, value: null, hasAmount: false, doubt: null },
  callIds: [],
  otherIds: idsOf(possible),
});

/**
 * Why nobody is proposed, though some may be possible.
 * @param {Candidate[]} ranked
 * @param {Evidence} evidence
 * @returns {Reason['code'] | null}
 */
function refusalOf([best, second], evidence) {
  const { tokens, hasUnknownReference, isFromCompany } = evidence;
  const isItsOwn = (/** @type {Evidence['tokens'][number]} */ { whole }) =>
    whole.some((word) => best?.owner.words.has(word));
  const outsider = outsiderIn(tokens.filter((token) => !isItsOwn(token)));
  const isFromOwner = best?.name.isPayer && (best.name.strength === PERSON || !best.name.isContradicted);
  const isClaimed = best && (best.reference || best.hasCode || best.isKnown || isFromOwner);
  const isOwedSum = outsider === 'refund' && best?.hasAmount && (best.lot || best.name.strength >= SURNAME);
  if ((outsider === 'insurer' || outsider === 'refund') && !isClaimed && !isOwedSum) return outsider;
  if (!best) return hasUnknownReference ? 'unknownReference' : 'nothing';
  // A supplier may bear an owner's surname.
  if (isFromCompany && !isClaimed && !best.hasAmount && !best.lot && best.name.strength < PERSON) return 'nothing';
  if (!second || best.reference || weightOf(best, evidence) > weightOf(second, evidence)) return null;
  return best.name.strength >= SURNAME ? 'namesakes' : 'nothing';
}

/**
 * @param {BankLine} line
 * @param {Directory} directory
 * @returns {Match}
 */
function matchLine(line, directory) {
  const kind = kindOf(line);
  if (kind === 'other' && line.amountCents < 0) return nobody(kind, 'moneyOut');
  if (kind !== 'transfer' && kind !== 'cheques') return nobody(kind, kind);

  const evidence = gatherEvidence(line, directory);
  const weigh = (/** @type {Candidate} */ candidate) => weightOf(candidate, evidence);
  const isPossible = (/** @type {Candidate} */ candidate) =>
    kind === 'cheques' ? candidate.reference || candidate.name.strength >= SURNAME : weigh(candidate) > 0;
  const ranked = orderBy(evidence.candidates.filter(isPossible), weigh, 'desc');
  const refusal = refusalOf(ranked, evidence);
  if (refusal) return nobody(kind, kind === 'cheques' ? kind : refusal, ranked);

  const [best, ...others] = ranked;
  const doubt = kind === 'cheques' ? kind : doubtOf(best, others, evidence, directory);
  return {
    kind,
    ownerAccountId: best.owner.id,
    isSure: doubt === null,
    reason: { ...groundOf(best), hasAmount: best.hasAmount, doubt },
    callIds: best.callIds,
    otherIds: doubt ? idsOf(others) : [],
  };
}

/**
 * Says whose money each line of one building's statement is.
 * @param {BankLine[]} lines
 * @param {{ owners: Owner[], knownPayers?: { key: string, ownerAccountId: string }[] }} building
 * @returns {Match[]} One for each line.
 */
export function matchLines(lines, { owners, knownPayers = [] }) {
  const directory = directoryOf(owners, knownPayers);
  return lines.map((line) => matchLine(line, directory));
}

/**
 * What stays the same from one of a payer's transfers to the next: their IBAN, or else their name.
 * @param {BankLine} line
 * @returns {string | null} Null for anything but a transfer that shows its payer.
 */
export const payerKeyOf = (line) =>
  kindOf(line) === 'transfer' ? (payerKeysOf(line, tokensOf(line))[0] ?? null) : null;
