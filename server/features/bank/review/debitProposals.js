// Which of its possible debits a line is. Each is offered to one line at most.
import sortBy from 'lodash/sortBy.js';
import uniqBy from 'lodash/uniqBy.js';
import { payerWordsOf } from '#domain/wording.js';
import { wordsOf } from '#domain/words.js';

/** @import { Match } from '#server/features/bank/matching/index.js' */
/** @import { Line, Proposal } from './proposals.js' */

/**
 * @typedef {object} DebitCandidate A run, a part of one, or a single debit.
 * @property {string[]} debitIds
 * @property {string} date
 * @property {string | null} ownerAccountId Of a single debit.
 * @property {string} ownerName
 * @property {boolean} isNamed The line quotes its id or its mandate.
 * @property {boolean} hasOwnId The line quotes its id, which only the bank was given.
 * @property {boolean} isRecorded Staff have already confirmed or rejected it.
 * @property {boolean} isRejected Of a single debit.
 */

/**
 * Those whose owner the line names best, or all of them if it names none.
 * @param {Line} line
 * @param {DebitCandidate[]} candidates
 */
function narrowByName({ text, payerName }, candidates) {
  const written = new Set(wordsOf(`${payerName ?? ''} ${text ?? ''}`));
  const scores = candidates.map(
    ({ ownerName }) => payerWordsOf(ownerName).words.filter((word) => written.has(word)).length,
  );
  const best = Math.max(...scores);
  return candidates.filter((_, index) => scores[index] === best);
}

/** @param {Line} line @param {DebitCandidate} candidate */
function codeOf({ amountCents }, { ownerAccountId, isRecorded }) {
  if (amountCents < 0) return isRecorded ? 'debitRejected' : 'debitToReject';
  if (ownerAccountId) return isRecorded ? 'debitConfirmed' : 'debitToConfirm';
  return isRecorded ? 'runConfirmed' : 'runToConfirm';
}

/**
 * @param {Line[]} lines
 * @param {Match[]} matches
 * @param {DebitCandidate[][]} candidatesByLine
 * @returns {(Omit<Proposal, 'caution'> | undefined)[]}
 */
export function proposeDebits(lines, matches, candidatesByLine) {
  /** @type {Set<string>} */
  const taken = new Set();
  /** @type {(Omit<Proposal, 'caution'> | undefined)[]} */
  const proposals = lines.map(() => undefined);
  const saysSo = (/** @type {number} */ index) => ['debitRun', 'debitReturn'].includes(matches[index].kind);
  // The lines that say most choose first.
  const inTurn = sortBy(
    [...lines.keys()].filter((index) => candidatesByLine[index].length > 0),
    [(index) => !candidatesByLine[index][0].isNamed, (index) => !saysSo(index)],
  );

  for (const index of inTurn) {
    const [line, match] = [lines[index], matches[index]];
    const keysOf = (/** @type {DebitCandidate} */ { debitIds }) =>
      debitIds.map((id) => `${id} ${line.amountCents < 0}`);
    // Money from an owner may be their own debit, however the bank words it, but it is no other owner's.
    const fits = (/** @type {DebitCandidate} */ { isNamed, ownerAccountId }) =>
      isNamed || !match.ownerAccountId || (ownerAccountId ? ownerAccountId === match.ownerAccountId : !match.isSure);
    // After a rejection the owner pays the same sum by transfer. Taken for the debit, it would be credited to nobody.
    const isOwnersTransfer = match.kind === 'transfer' && !!match.ownerAccountId && match.reason.code !== 'amount';
    const makesUpFor = (/** @type {DebitCandidate} */ one) => isOwnersTransfer && one.isRejected && !one.hasOwnId;
    const free = candidatesByLine[index].filter(
      (one) => fits(one) && !makesUpFor(one) && !keysOf(one).some((key) => taken.has(key)),
    );
    if (free.length === 0) continue;
    const likely = narrowByName(line, free);
    const [best] = likely;
    // A return that could be several owners' is for staff to choose: a wrong one tells an owner that they did not pay.
    if (line.amountCents < 0 && uniqBy(likely, 'ownerAccountId').length > 1) continue;
    for (const key of keysOf(best)) taken.add(key);
    // A transfer, or the refund of one, may quote the mandate too.
    const isShown = best.hasOwnId || (saysSo(index) && (best.isNamed || line.amountCents > 0));
    const isSure = likely.length === 1 && isShown;
    proposals[index] = {
      proposal: { debitIds: best.debitIds },
      ownerAccountId: best.ownerAccountId,
      isSure,
      reason: { code: codeOf(line, best), value: null, hasAmount: false, doubt: isSure ? null : 'debit' },
      otherIds: [],
    };
  }
  return proposals;
}
