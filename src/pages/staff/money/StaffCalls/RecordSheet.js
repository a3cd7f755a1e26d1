import groupBy from 'lodash/groupBy';
import uniq from 'lodash/uniq';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { MAX_REASON_LENGTH, totalOf } from '#domain/calls';
import { parisDateOf } from '#domain/dates';
import { RECORDED_METHODS, recordedPaymentRules } from '#domain/payments';
import { checkFields } from '#domain/validation';
import { Banner } from '#src/components/basics/Banner';
import { Figure } from '#src/components/basics/Figure';
import { Text } from '#src/components/basics/Text';
import { showToast } from '#src/components/basics/Toast';
import { ownerOf } from '#src/components/buildings/LotRow';
import { ChoiceField } from '#src/components/form/ChoiceField';
import { DateField } from '#src/components/form/DateField';
import { Form } from '#src/components/form/Form';
import { TextField } from '#src/components/form/TextField';
import { useCreation } from '#src/components/form/useCreation';
import { Sheet } from '#src/components/sheets/Sheet';
import { useRecordPaymentMutation } from '#src/redux/money/payments';
import { formatDate, formatMoney } from '#src/utils/format';

/** @import { Call } from '#domain/schemas/calls' */
/** @typedef {Omit<import('#domain/schemas/payments').RecordedPayment, 'callIds'>} Values */

/**
 * Names every call, since one ticked before the last search may no longer be in view.
 * @param {{ calls: Call[], onRecorded: (calls: Call[]) => void, onClose: () => void }} props
 */
export function RecordSheet({ calls, onRecorded, onClose }) {
  const { t } = useTranslation();
  const { id, describeSaved } = useCreation(({ payment, totalCents }) => ({
    summary: [
      formatMoney(totalCents),
      t(`payments.methods.${payment.method}`),
      formatDate(payment.date),
      payment.reference,
    ]
      .filter(Boolean)
      .join(' · '),
    advice: t('conflicts.advice.payment'),
    page: ['Receipt', { paymentId: payment.id }],
  }));
  const [today] = useState(() => parisDateOf(new Date()));
  const [recordPayment] = useRecordPaymentMutation();
  const amount = formatMoney(totalOf(calls));

  /** @param {Values} values */
  async function submit(values) {
    await recordPayment({ ...values, id, callIds: calls.map((call) => call.id) }).unwrap();
    showToast(t('moneyIn.record.done', { amount }));
    onRecorded(calls);
    onClose();
  }

  return (
    <Sheet isOpen title={t('moneyIn.record.title')} onClose={onClose}>
      <View>
        <Figure text={amount} />
        <Text variant="detail" color="secondary">
          {`${t('moneyIn.record.inFull', { count: calls.length })} · ${calls[0].buildingName}`}
        </Text>
      </View>
      {Object.entries(groupBy(calls, 'lotId')).map(([lotId, ofLot]) => (
        <View key={lotId}>
          <Text variant="strong">
            {`${uniq(ofLot.map(ownerOf)).join(', ')} · ${t('lots.number', { number: ofLot[0].lotNumber })}`}
          </Text>
          {ofLot.map((call) => (
            <Text key={call.id} variant="detail" color="secondary">
              {`${call.label} · ${formatMoney(call.amountCents)}`}
            </Text>
          ))}
        </View>
      ))}
      {calls.some((call) => call.status === 'processing') && (
        <Banner tone="waiting" message={t('moneyIn.record.cardUnderWay')} />
      )}
      <Form
        initialValues={{ date: today }}
        validate={(/** @type {Values} */ values) => checkFields(values, recordedPaymentRules(today))}
        onSubmit={submit}
        describeSaved={describeSaved}
        submitLabel={t('moneyIn.record.submit', { amount })}
      >
        <ChoiceField
          name="method"
          label={t('staff.terms.method')}
          options={RECORDED_METHODS.map((value) => ({ value, label: t(`payments.methods.${value}`) }))}
        />
        <DateField name="date" label={t('moneyIn.record.date')} />
        <TextField name="reference" isOptional label={t('moneyIn.record.reference')} />
        <TextField
          name="note"
          isOptional
          label={t('payments.receipt.facts.note')}
          hint={t('moneyIn.staffOnly')}
          limit={MAX_REASON_LENGTH}
        />
      </Form>
    </Sheet>
  );
}
