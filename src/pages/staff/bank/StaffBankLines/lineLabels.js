import i18next from 'i18next';
import countBy from 'lodash/countBy';
import uniq from 'lodash/uniq';
import { lotsOf, nameOf } from '#src/components/owners/ownerLabels';
import { formatMoney, formatShortDate } from '#src/utils/format';

/** @import { EnteredReceipt } from '#domain/schemas/money/bankLines' */
/** @import { Line, Review } from './useReview' */

const NAMES_SHOWN = 3;

/** @param {{ text: string | null }} line */
export const wordingOf = ({ text }) => (text === null ? i18next.t('bank.erased') : text || i18next.t('bank.noWording'));

/** @param {{ text: string | null, date: string, amountCents: number }} line */
export const summaryOf = (line) =>
  [wordingOf(line), formatMoney(line.amountCents), formatShortDate(line.date)].join(' · ');

/** @param {string[]} ids @param {Review} review */
export function namesOf(ids, { ownerById }) {
  const owners = uniq(ids).map((id) => ownerById[id]);
  const bearers = countBy(owners, 'name');
  const names = owners.map((owner) =>
    !owner ? '…' : bearers[owner.name] > 1 ? `${nameOf(owner)} (${lotsOf(owner)})` : nameOf(owner),
  );
  return [...names.slice(0, NAMES_SHOWN), ...(names.length > NAMES_SHOWN ? ['…'] : [])].join(', ');
}

/** @param {EnteredReceipt} receipt */
export const describeReceipt = ({ method, date, reference }) =>
  [i18next.t(`bank.entered.${method}`, { date: formatShortDate(date) }), reference].filter(Boolean).join(' · ');

/** @param {Review['owners'][number]} owner */
export const describeOwner = (owner) =>
  `${lotsOf(owner)} · ${i18next.t('bank.dueNow', { amount: formatMoney(owner.dueNowCents) })}`;

/** @param {Line} line */
export const isOwnersMoney = ({ amountCents, kind }) => amountCents > 0 && kind !== 'payout';

/** @param {Line} line */
export const isChoosable = (line) => isOwnersMoney(line) || line.debits.length > 0;

/** @param {Line['reason']} reason */
function describeReason({ code, value, hasAmount }) {
  const ground = i18next.t(`bank.reasons.${code}`, { value });
  return hasAmount && code !== 'amount' ? i18next.t('bank.withAmount', { ground }) : ground;
}

/**
 * Whom a line is put on, and why.
 * @param {Line} line
 * @param {Review} review
 */
export function describeAllocation(line, review) {
  const { allocation, isOwn, reason, kind, ownerAccountId, otherIds, debits } = line;
  if (!allocation) {
    const several = otherIds.length > 0 && i18next.t('bank.oneOf', { names: namesOf(otherIds, review) });
    return {
      title: i18next.t(
        kind === 'payout'
          ? 'bank.payout'
          : kind === 'cheques'
            ? 'bank.split.title'
            : isChoosable(line)
              ? 'bank.choose.open'
              : 'bank.views.out',
      ),
      detail: [debits.length > 0 ? i18next.t('bank.severalDebits') : describeReason(reason), several]
        .filter(Boolean)
        .join(' · '),
    };
  }
  const { shares = [], receiptIds = [], debitIds = [] } = allocation;
  const why = isOwn ? i18next.t('bank.reasons.own') : describeReason(reason);
  if (debitIds.length > 1) return { title: i18next.t('bank.run', { count: debitIds.length }), detail: why };
  if (debitIds.length === 1) {
    const debtorId = debits.find(({ id }) => id === debitIds[0])?.ownerAccountId ?? ownerAccountId;
    return { title: namesOf(debtorId ? [debtorId] : [], review), detail: why };
  }

  const receipts = review.receipts.filter(({ id }) => receiptIds.includes(id));
  const ids = [...shares.map((share) => share.ownerAccountId), ...receipts.flatMap((one) => one.ownerAccountIds)];
  const count = shares.length + receiptIds.length;
  const owner = review.ownerById[ids[0]];
  const details =
    count > 1
      ? [
          i18next.t('bank.split.summary', { count }),
          receipts.length > 0 && i18next.t('bank.split.entered', { count: receipts.length }),
        ]
      : receipts.length > 0
        ? [describeReceipt(receipts[0]), i18next.t('bank.entered.noSecond')]
        : [why, owner && (reason.hasAmount && !isOwn ? lotsOf(owner) : describeOwner(owner))];
  return { title: namesOf(ids, review), detail: details.filter(Boolean).join(' · ') };
}
