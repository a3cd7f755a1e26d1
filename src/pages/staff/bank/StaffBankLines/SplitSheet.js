import range from 'lodash/range';
import sum from 'lodash/sum';
import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';
import { useFormState } from 'react-final-form';
import { useTranslation } from 'react-i18next';
import { isNear, REVIEW_LIMITS } from '#domain/accounting/bankLines';
import { totalOf } from '#domain/accounting/calls';
import { parseAmount } from '#domain/money';
import { Banner } from '#src/components/basics/Banner';
import { Button } from '#src/components/basics/Button';
import { Section } from '#src/components/basics/Section';
import { Text } from '#src/components/basics/Text';
import { AmountField } from '#src/components/form/AmountField';
import { Form } from '#src/components/form/Form';
import { useFormField } from '#src/components/form/useFormField';
import { Toggle } from '#src/components/inputs/Toggle';
import { OwnerPicker } from '#src/components/owners/OwnerPicker';
import { Sheet } from '#src/components/sheets/Sheet';
import { formatMoney } from '#src/utils/format';
import { describeReceipt, namesOf, summaryOf } from './lineLabels';

/** @import { EnteredReceipt } from '#domain/schemas/money/bankLines' */
/** @import { EditorProps } from './ChooseSheet' */

/** @typedef {{ count: number, receiptIds: string[], [field: string]: any }} Values */

/** A row left blank is no share. @param {Values} values */
const rowsOf = (values) =>
  range(values.count)
    .map((index) => ({ index, ownerAccountId: values[`owner${index}`], typed: values[`amount${index}`]?.trim() ?? '' }))
    .filter(({ ownerAccountId, typed }) => ownerAccountId || typed)
    .map((row) => ({ ...row, amountCents: parseAmount(row.typed) ?? 0 }));

/** @param {Values} values @param {EnteredReceipt[]} receipts */
const sharedOut = (values, receipts) =>
  sum([totalOf(rowsOf(values)), totalOf(receipts.filter(({ id }) => values.receiptIds.includes(id)))]);

/** @param {{ index: number, buildingId: string }} props */
function ShareFields({ index, buildingId }) {
  const { t } = useTranslation();
  const { value, onChange, error } = useFormField(`owner${index}`);
  const rank = index + 1;
  return (
    <>
      <OwnerPicker
        buildingId={buildingId}
        exceptIds={[]}
        label={t('bank.split.owner', { rank })}
        value={value}
        error={error}
        onChoose={onChange}
      />
      <AmountField name={`amount${index}`} label={t('bank.split.amount', { rank })} />
    </>
  );
}

/** @param {Pick<EditorProps, 'buildingId' | 'line' | 'review'> & { receipts: EnteredReceipt[] }} props */
function SplitFields({ buildingId, line, review, receipts }) {
  const { t } = useTranslation();
  const count = useFormField('count');
  const entered = useFormField('receiptIds');
  const { values, submitFailed } = useFormState({ subscription: { values: true, submitFailed: true } });
  const leftCents = line.amountCents - sharedOut(/** @type {Values} */ (values), receipts);
  /** @type {string[]} */
  const ids = entered.value;
  const state = leftCents === 0 ? 'whole' : leftCents > 0 ? 'left' : 'over';
  return (
    <>
      {receipts.length > 0 && (
        <Section title={t('bank.split.enteredTitle')}>
          {receipts.map((receipt) => (
            <Toggle
              key={receipt.id}
              role="checkbox"
              label={`${namesOf(receipt.ownerAccountIds, review)} · ${formatMoney(receipt.amountCents)}`}
              detail={describeReceipt(receipt)}
              value={ids.includes(receipt.id)}
              onChange={(isIn) => entered.onChange(isIn ? [...ids, receipt.id] : ids.filter((id) => id !== receipt.id))}
            />
          ))}
        </Section>
      )}
      {range(count.value).map((index) => (
        <ShareFields key={index} index={index} buildingId={buildingId} />
      ))}
      {count.value < REVIEW_LIMITS.partsOfLine && (
        <Button
          isCompact
          variant="quiet"
          icon={Plus}
          label={t('bank.split.add')}
          onPress={() => count.onChange(count.value + 1)}
        />
      )}
      <Banner
        tone={state === 'whole' ? 'success' : submitFailed ? 'danger' : 'info'}
        message={t(`bank.split.${state}`, { amount: formatMoney(Math.abs(leftCents)) })}
      />
    </>
  );
}

/** Shares a line between owners, and between receipts that are already entered. @param {EditorProps} props */
export function SplitSheet({ buildingId, line, review, onChoose, onClose }) {
  const { t, i18n } = useTranslation();
  const receipts = review.receipts.filter(
    (one) =>
      one.amountCents <= line.amountCents &&
      isNear(one, line) &&
      (line.kind !== 'cheques' || one.method === 'cheque' || line.allocation?.receiptIds?.includes(one.id)),
  );
  const [initialValues] = useState(() => {
    const { shares = [], receiptIds = [] } = line.allocation ?? {};
    const asTyped = (/** @type {number} */ cents) =>
      (cents / 100).toFixed(2).replace('.', i18n.language === 'fr' ? ',' : '.');
    const fields = shares.flatMap(({ ownerAccountId, amountCents }, index) => [
      [`owner${index}`, ownerAccountId],
      [`amount${index}`, asTyped(amountCents)],
    ]);
    return { count: Math.max(shares.length, receipts.length > 0 ? 1 : 2), receiptIds, ...Object.fromEntries(fields) };
  });

  /** @param {Values} values */
  function validate(values) {
    const errors = rowsOf(values).flatMap(({ index, ownerAccountId, typed, amountCents }) => [
      // Emptying the amount is how a share is removed.
      ...(ownerAccountId ? [] : [[`owner${index}`, 'required']]),
      ...(amountCents > 0 || !typed ? [] : [[`amount${index}`, 'invalid']]),
    ]);
    if (sharedOut(values, receipts) !== line.amountCents) errors.push(['count', 'invalid']);
    return Object.fromEntries(errors);
  }

  /** @param {Values} values */
  const submit = (values) =>
    onChoose({
      shares: rowsOf(values).flatMap(({ ownerAccountId, amountCents }) =>
        amountCents ? { ownerAccountId, amountCents } : [],
      ),
      receiptIds: values.receiptIds.filter((id) => receipts.some((receipt) => receipt.id === id)),
    });

  return (
    <Sheet isOpen title={t('bank.split.title')} onClose={onClose}>
      <Text variant="detail">{summaryOf(line)}</Text>
      <Form
        worksOffline
        initialValues={initialValues}
        validate={validate}
        onSubmit={submit}
        submitLabel={t('bank.split.submit')}
      >
        <SplitFields buildingId={buildingId} line={line} review={review} receipts={receipts} />
      </Form>
    </Sheet>
  );
}
