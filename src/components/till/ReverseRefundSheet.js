import { useTranslation } from 'react-i18next';
import { showToast } from '#src/components/basics/Toast';
import { ReasonSheet } from '#src/components/sheets/ReasonSheet';
import { useReverseRefundMutation } from '#src/redux/money/till';
import { formatDate, formatMoney } from '#src/utils/format';

/** @param {{ refund: { id: string, date: string, amountCents: number }, onClose: () => void }} props */
export function ReverseRefundSheet({ refund: { id, date, amountCents }, onClose }) {
  const { t } = useTranslation();
  const [reverseRefund] = useReverseRefundMutation();
  /** @param {{ reason: string }} values */
  async function confirm({ reason }) {
    await reverseRefund({ id, reason }).unwrap();
    showToast(t('till.kinds.refundReversal'));
  }
  return (
    <ReasonSheet
      title={t('till.reverseRefund.title')}
      message={t('till.reverseRefund.message', { amount: formatMoney(Math.abs(amountCents)), date: formatDate(date) })}
      confirmLabel={t('moneyIn.reverse.confirm')}
      onConfirm={confirm}
      onClose={onClose}
    />
  );
}
