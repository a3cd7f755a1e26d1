import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import { MAX_REASON_LENGTH } from '#domain/accounting/calls';
import { receiptRules } from '#domain/accounting/entries';
import { parisDateOf } from '#domain/dates';
import { checkFields } from '#domain/validation';
import { showToast } from '#src/components/basics/Toast';
import { AmountField } from '#src/components/form/AmountField';
import { DateField } from '#src/components/form/DateField';
import { Form } from '#src/components/form/Form';
import { TextField } from '#src/components/form/TextField';
import { useCreation } from '#src/components/form/useCreation';
import { useSeen } from '#src/components/form/useSeen';
import { itemsOf } from '#src/components/lists/PagedList';
import { PendingState } from '#src/components/page/QueryState';
import { useGetFirmCallsInfiniteQuery } from '#src/redux/money/calls';
import { carryOver, selectCarriedOver } from '#src/redux/money/carriedOver';
import { useRecordReceiptMutation } from '#src/redux/money/till';
import { useAppDispatch } from '#src/redux/store';
import { statusOf } from '#src/utils/errors';
import { formatDate, formatMoney } from '#src/utils/format';
import { AccountSheet } from './AccountSheet';
import { MethodField } from './MethodField';
import { NamedCalls, Settlement } from './Settlement';
import { centsOf } from './tillLabels';

/** @import { Call } from '#domain/schemas/money/calls' */
/** @import { Receipt } from '#domain/schemas/money/payments' */

/**
 * @typedef {{ amountCents: string, method: 'transfer' | 'cheque', date: string, reference?: string, note?: string }} Values
 *
 * @typedef {object} ReceiptProps
 * @property {string[]} [callIds] The calls that the payer named.
 * @property {(receipt: Receipt) => void} [onRecorded]
 * @property {() => void} onClose
 */

const MAX_CALLS_SHOWN = 200;

/** @param {Receipt} receipt */
export const summaryOf = ({ payment, totalCents }, /** @type {import('i18next').TFunction} */ t) =>
  [formatMoney(totalCents), t(`payments.methods.${payment.method}`), formatDate(payment.date), payment.reference]
    .filter(Boolean)
    .join(' · ');

/** @param {ReceiptProps & { owner: import('#domain/schemas/owners/owners').OwnerAccount, unpaid: Call[] }} props */
function ReceiptForm({ owner, unpaid, callIds = [], onRecorded, onClose }) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { id, describeSaved } = useCreation((saved) => ({
    summary: summaryOf(saved, t),
    advice: t('conflicts.advice.payment'),
    page: ['Receipt', { paymentId: saved.payment.id }],
  }));
  const asSeen = useSeen({ balanceCents: owner.balanceCents });
  const [recordReceipt] = useRecordReceiptMutation();
  const [today] = useState(() => parisDateOf(new Date()));
  const { method = 'transfer', date, enteredOn } = useSelector(selectCarriedOver);
  // Yesterday's pile of cheques is not today's.
  const [initialValues] = useState({ method, date: enteredOn === today ? date : today });
  const [namedIds, setNamedIds] = useState(callIds);
  const named = unpaid.filter((call) => namedIds.includes(call.id));
  const toReceipt = (/** @type {Values} */ values) => ({ ...values, amountCents: centsOf(values.amountCents) });
  // Sent again after a lost reply, it must name the same calls, which are no longer unpaid.
  const [unanswered, setUnanswered] = useState(/** @type {string[] | undefined} */ (undefined));

  /** @param {Values} values */
  async function submit(values) {
    const entry = {
      ...toReceipt(values),
      id,
      ownerAccountId: owner.id,
      callIds: unanswered ?? named.map((call) => call.id),
    };
    const receipt = await asSeen((seen) => recordReceipt({ ...entry, seen }).unwrap()).catch((error) => {
      setUnanswered((statusOf(error) ?? 500) < 500 ? undefined : entry.callIds);
      throw error;
    });
    dispatch(carryOver({ method: values.method, date: values.date, enteredOn: today }));
    showToast(t('till.record.done', { amount: formatMoney(entry.amountCents) }));
    onRecorded?.(receipt);
    onClose();
  }

  /** @param {string[]} ids */
  function name(ids) {
    setNamedIds(ids);
    setUnanswered(undefined);
  }

  return (
    <Form
      initialValues={initialValues}
      validate={(/** @type {Values} */ values) => checkFields(toReceipt(values), receiptRules(today))}
      onSubmit={submit}
      describeSaved={describeSaved}
      submitLabel={t('till.record.submit')}
    >
      <AmountField name="amountCents" autoFocus label={t('till.record.amount')} />
      <Settlement ownerAccountId={owner.id} named={named} />
      <NamedCalls unpaid={unpaid} namedIds={namedIds} onChange={name} />
      <MethodField />
      <TextField name="reference" isOptional label={t('till.record.reference')} />
      <DateField name="date" label={t('till.record.date')} />
      <TextField
        name="note"
        isOptional
        label={t('payments.receipt.facts.note')}
        hint={t('moneyIn.staffOnly')}
        limit={MAX_REASON_LENGTH}
      />
    </Form>
  );
}

/** Records any amount received by transfer or cheque. @param {ReceiptProps & { ownerAccountId: string }} props */
export function ReceiptSheet({ ownerAccountId, ...props }) {
  const { t } = useTranslation();
  const calls = useGetFirmCallsInfiniteQuery(
    { ownerOf: ownerAccountId, unpaid: true, limit: MAX_CALLS_SHOWN },
    { refetchOnMountOrArgChange: true },
  );
  return (
    <AccountSheet ownerAccountId={ownerAccountId} title={t('till.record.title')} onClose={props.onClose}>
      {(owner) =>
        calls.currentData ? (
          <ReceiptForm owner={owner} unpaid={itemsOf(calls.currentData)} {...props} />
        ) : (
          <PendingState query={calls} />
        )
      }
    </AccountSheet>
  );
}
