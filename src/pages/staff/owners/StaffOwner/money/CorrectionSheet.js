import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { MAX_CALL_LABEL_LENGTH } from '#domain/accounting/calls';
import { creditNoteRules, feeRules, refundRules } from '#domain/accounting/entries';
import { parisDateOf } from '#domain/dates';
import { checkFields } from '#domain/validation';
import { Text } from '#src/components/basics/Text';
import { showToast } from '#src/components/basics/Toast';
import { AmountField } from '#src/components/form/AmountField';
import { DateField } from '#src/components/form/DateField';
import { Form } from '#src/components/form/Form';
import { SwitchField } from '#src/components/form/SwitchField';
import { TextField } from '#src/components/form/TextField';
import { useCreation } from '#src/components/form/useCreation';
import { useSeen } from '#src/components/form/useSeen';
import { AccountSheet } from '#src/components/till/AccountSheet';
import { MethodField } from '#src/components/till/MethodField';
import { centsOf } from '#src/components/till/tillLabels';
import { useCorrectAccountMutation } from '#src/redux/money/till';
import { formatMoney } from '#src/utils/format';

const CORRECTIONS = /** @type {const} */ ({
  creditNote: { path: 'credit-notes', dateName: 'date', rulesOn: creditNoteRules },
  refund: { path: 'refunds', dateName: 'date', rulesOn: refundRules },
  fee: { path: 'fees', dateName: 'dueDate', rulesOn: () => feeRules },
});

/**
 * @typedef {keyof typeof CORRECTIONS} CorrectionKind
 * @typedef {{ kind: CorrectionKind, onClose: () => void }} CorrectionProps
 * @typedef {{ amountCents: string, reason: string }} Values
 */

/** @param {CorrectionProps & { owner: import('#domain/schemas/owners/owners').OwnerAccount }} props */
function CorrectionForm({ owner, kind, onClose }) {
  const { t } = useTranslation();
  const { path, dateName, rulesOn } = CORRECTIONS[kind];
  const { id, describeSaved } = useCreation(({ payment, totalCents, amountCents = totalCents, label }) => ({
    summary: `${formatMoney(amountCents)} · ${label ?? payment.reference}`,
    advice: t('till.correctSaved'),
  }));
  const asSeen = useSeen({ balanceCents: owner.balanceCents });
  const [correctAccount] = useCorrectAccountMutation();
  const [today] = useState(() => parisDateOf(new Date()));
  const toEntry = (/** @type {Values} */ values) => ({ ...values, amountCents: centsOf(values.amountCents) });

  /** @param {Values} values */
  async function submit(values) {
    const entry = { ...toEntry(values), id, path, ownerAccountId: owner.id };
    await asSeen((seen) => correctAccount({ ...entry, seen }).unwrap());
    showToast(t(`till.${kind}.done`, { amount: formatMoney(entry.amountCents) }));
    onClose();
  }

  return (
    <Form
      initialValues={
        /** @type {Partial<Values>} */ ({
          [dateName]: today,
          ...(kind === 'refund' && { method: 'transfer' }),
          ...(kind === 'fee' && { isRecovery: owner.dueNowCents > 0 }),
        })
      }
      validate={(/** @type {Values} */ values) => checkFields(toEntry(values), rulesOn(today))}
      onSubmit={submit}
      describeSaved={describeSaved}
      submitLabel={t(`till.${kind}.submit`)}
    >
      <Text>{t(`till.${kind}.intro`, { amount: formatMoney(owner.creditCents) })}</Text>
      <AmountField name="amountCents" autoFocus label={t('staff.terms.amount')} />
      <TextField name="reason" label={t('moneyIn.reason')} hint={t('till.reasonHint')} limit={MAX_CALL_LABEL_LENGTH} />
      {kind === 'refund' && <MethodField />}
      {kind === 'fee' && (
        <SwitchField name="isRecovery" label={t('chasing.isRecovery')} detail={t('chasing.isRecoveryHint')} />
      )}
      <DateField name={dateName} label={t(`till.${kind}.date`)} />
    </Form>
  );
}

/** A credit note, a refund or a fee. @param {CorrectionProps & { ownerAccountId: string }} props */
export function CorrectionSheet({ ownerAccountId, ...props }) {
  const { t } = useTranslation();
  return (
    <AccountSheet ownerAccountId={ownerAccountId} title={t(`till.${props.kind}.title`)} onClose={props.onClose}>
      {(owner) => <CorrectionForm owner={owner} {...props} />}
    </AccountSheet>
  );
}
