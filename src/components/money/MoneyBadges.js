import { useTranslation } from 'react-i18next';
import { statusOn } from '#domain/accounting/calls';
import { parisDateOf } from '#domain/dates';
import { StatusBadge } from '#src/components/basics/StatusBadge';

/** @import { Call } from '#domain/schemas/money/calls' */
/** @import { Payment } from '#domain/schemas/money/payments' */
/** @import { Tone } from '#src/components/theme' */

/** @type {Record<Call['status'], Tone>} */
const CALL_TONES = {
  open: 'info',
  processing: 'waiting',
  paid: 'success',
  failed: 'danger',
  overdue: 'danger',
  cancelled: 'neutral',
};

/** @type {Record<Payment['status'] | 'surplus', Tone>} */
const PAYMENT_TONES = {
  pending: 'waiting',
  succeeded: 'success',
  surplus: 'waiting',
  failed: 'danger',
  cancelled: 'neutral',
  reversed: 'neutral',
};

/** A call saved on the device turns overdue too, and a decline does not hide it. @param {{ call: Call }} props */
export function CallBadge({ call }) {
  const { t } = useTranslation();
  if (call.debitOn) return <StatusBadge label={t('payments.debitBadge')} tone="info" />;
  const today = parisDateOf(new Date());
  const status = statusOn(call, today);
  const label = status === 'failed' && call.dueDate < today ? 'failedAndOverdue' : status;
  return <StatusBadge label={t(`payments.callStatuses.${label}`)} tone={CALL_TONES[status]} />;
}

/** After a decline, another card in the same sheet may yet be charged. @param {Payment} payment */
export const shownStatusOf = ({ status, isUnderWay }) => (isUnderWay ? 'pending' : status);

/** @param {{ payment: Payment }} props */
export function PaymentBadge({ payment }) {
  const { t } = useTranslation();
  const status = payment.isSurplus && payment.status === 'succeeded' ? 'surplus' : shownStatusOf(payment);
  return <StatusBadge label={t(`payments.statuses.${status}`)} tone={PAYMENT_TONES[status]} />;
}
