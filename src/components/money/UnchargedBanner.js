import { useTranslation } from 'react-i18next';
import { Banner } from '#src/components/basics/Banner';
import { formatMoney } from '#src/utils/format';

/** @typedef {{ receipt: import('#domain/schemas/money/payments').Receipt, isBroken?: boolean }} Uncharged */

/** Nothing if the payer closed the sheet, or was declined, which has its own banner. @param {Uncharged} attempt */
function causeOf({ receipt: { payment, totalCents, dueCents, hasExpired }, isBroken }) {
  if (dueCents < totalCents) return 'settledElsewhere';
  if (payment.status === 'failed') return undefined;
  if (hasExpired) return 'expired';
  return isBroken ? 'broken' : undefined;
}

/** The end of a card payment that took no money: why, and what is still due. @param {Uncharged} props */
export function UnchargedBanner(props) {
  const { t } = useTranslation();
  const cause = causeOf(props);
  const { dueCents } = props.receipt;
  const sentences = [
    cause && t(`payments.uncharged.${cause}`),
    dueCents > 0 && t('payments.uncharged.stillDue', { amount: formatMoney(dueCents) }),
  ];
  return (
    <Banner
      tone={cause ? 'waiting' : 'neutral'}
      title={t('payments.uncharged.title')}
      message={sentences.filter(Boolean).join(' ')}
    />
  );
}
