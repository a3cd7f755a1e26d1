import keyBy from 'lodash/keyBy.js';
import uniq from 'lodash/uniq.js';
import { MAX_AMOUNT_CENTS } from '#domain/money.js';
import { matchLines } from '#server/features/bank/matching/index.js';
import { proposeDebits } from './debitProposals.js';
import { recogniseReceipts } from './recognise.js';

/** @import { EnteredReceipt, ReviewedLine } from '#domain/schemas/money/bankLines.js' */

/** @typedef {Omit<import('#server/features/bank/readers/index.js').Line, 'text'>} Details */
/** @typedef {Details & { text: string | null, payerKeys: string[], twinId: string | null, knownId?: string | null }} Line */
/** @typedef {Pick<ReviewedLine, 'proposal' | 'ownerAccountId' | 'isSure' | 'reason' | 'caution' | 'otherIds'>} Proposal */

const DEBITS_LISTED = 30;

/**
 * What each line seems to be: a direct debit, else a receipt that staff entered, else a new one.
 * @param {Line[]} lines
 * @param {Parameters<typeof matchLines>[1] & { receipts: EnteredReceipt[], balancesDate: string | null }} building
 * @param {import('./debitProposals.js').DebitCandidate[][]} debitCandidates For each line.
 * @returns {(Proposal & Pick<ReviewedLine, 'debits'>)[]}
 */
export function proposeLines(lines, { receipts, balancesDate, ...building }, debitCandidates) {
  const matches = matchLines(
    lines.map((line) => ({ ...line, text: line.text ?? '' })),
    building,
  );
  const ofDebits = proposeDebits(lines, matches, debitCandidates);
  const offers = recogniseReceipts(
    lines.map((line, index) => ({ ...line, match: matches[index], isTaken: Boolean(line.knownId ?? ofDebits[index]) })),
    receipts,
  );
  const receiptById = keyBy(receipts, 'id');

  /** @param {number} index @returns {Omit<Proposal, 'caution'>} */
  function propose(index) {
    const { ownerAccountId, isSure, reason, callIds, otherIds } = matches[index];
    const { amountCents } = lines[index];
    const offer = offers[index];
    if (offer) {
      const ownerIds = uniq(offer.receiptIds.flatMap((id) => receiptById[id].ownerAccountIds));
      return {
        proposal: { receiptIds: offer.receiptIds },
        ownerAccountId: ownerIds.length === 1 ? ownerIds[0] : null,
        isSure: offer.isSure,
        reason: { code: 'entered', value: null, hasAmount: false, doubt: offer.isSure ? null : 'entered' },
        otherIds: uniq([ownerAccountId ?? [], otherIds].flat()),
      };
    }
    const isProposed = ownerAccountId && amountCents <= MAX_AMOUNT_CENTS;
    const proposal = isProposed ? { shares: [{ ownerAccountId, amountCents, callIds }] } : null;
    return { proposal, ownerAccountId, isSure: isSure && !!proposal, reason, otherIds };
  }

  return lines.map(({ date, twinId, knownId, amountCents }, index) => {
    const found = ofDebits[index] ?? propose(index);
    const mayBeCounted = balancesDate && date <= balancesDate && amountCents > 0 && !offers[index] && !ofDebits[index];
    const caution = twinId ? 'twin' : mayBeCounted ? 'beforeBalances' : null;
    const debits = debitCandidates[index]
      .slice(0, DEBITS_LISTED)
      .flatMap(({ debitIds: [id], ownerAccountId, ...debit }) =>
        ownerAccountId ? { id, ownerAccountId, date: debit.date } : [],
      );
    return { ...found, debits, caution, isSure: found.isSure && !caution && !knownId };
  });
}
