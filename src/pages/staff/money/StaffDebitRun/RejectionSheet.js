import upperFirst from 'lodash/upperFirst';
import { useTranslation } from 'react-i18next';
import { endsMandate, REJECTION_CODES, rejectionRules } from '#domain/accounting/debits';
import { checkFields } from '#domain/validation';
import { Text } from '#src/components/basics/Text';
import { showToast } from '#src/components/basics/Toast';
import { Form } from '#src/components/form/Form';
import { SelectField } from '#src/components/form/SelectField';
import { ConfirmSheet } from '#src/components/sheets/ConfirmSheet';
import { Sheet } from '#src/components/sheets/Sheet';
import { useChangeDebitMutation } from '#src/redux/money/debits';
import { formatMoney } from '#src/utils/format';

/** Records a rejection, or takes one back. @param {{ debit: import('#domain/schemas/money/debits').Debit, onClose: () => void }} props */
export function RejectionSheet({ debit: { id, status, ownerName, amountCents }, onClose }) {
  const { t } = useTranslation();
  const [changeDebit] = useChangeDebitMutation();
  const action = status === 'rejected' ? 'unreject' : 'reject';
  const say = (/** @type {string} */ key) =>
    t(`debits.run.${action}.${key}`, { name: ownerName, amount: formatMoney(amountCents) });

  /** @param {{ reason?: string }} [values] */
  async function save(values) {
    await changeDebit({ ...values, id, action }).unwrap();
    showToast(say('done'));
    onClose();
  }

  if (action === 'unreject') {
    return (
      <ConfirmSheet
        isOpen
        title={say('open')}
        message={say('message')}
        confirmLabel={say('open')}
        cancelLabel={t('debits.run.back')}
        onConfirm={save}
        onClose={onClose}
      />
    );
  }
  const options = REJECTION_CODES.map((code) => ({
    value: code,
    label: `${code} · ${upperFirst(t(`debits.reasons.${code}`))}${endsMandate(code) ? ` (${say('endsMandate')})` : ''}`,
  }));
  return (
    <Sheet isOpen title={say('title')} onClose={onClose}>
      <Text>{say('message')}</Text>
      <Form
        isDestructive
        submitLabel={say('confirm')}
        validate={(values) => checkFields(values, rejectionRules)}
        onSubmit={save}
      >
        <SelectField name="reason" label={say('reason')} options={options} />
      </Form>
    </Sheet>
  );
}
