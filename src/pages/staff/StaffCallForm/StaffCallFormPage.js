import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { callRules, MAX_CALL_LABEL_LENGTH } from '../../../../domain/calls';
import { parseAmount } from '../../../../domain/money';
import { checkFields } from '../../../../domain/validation';
import { AmountField } from '../../../components/form/AmountField';
import { DateField } from '../../../components/form/DateField';
import { Form } from '../../../components/form/Form';
import { TextField } from '../../../components/form/TextField';
import { LotField } from '../../../components/LotField';
import { Screen } from '../../../components/Screen';
import { Text } from '../../../components/Text';
import { showToast } from '../../../components/Toast';
import { useIssueCallMutation } from '../../../redux/calls';
import { formatMoney } from '../../../utils/format';
import { newId } from '../../../utils/ids';
import { useExits } from '../../../utils/navigation';

/** @typedef {{ lotId: string, label: string, amountCents: string, dueDate: string }} Values */

/** An amount that cannot be read counts as zero, which the rules refuse. @param {Values} values */
const toCall = (values) => ({ ...values, amountCents: parseAmount(values.amountCents ?? '') ?? 0 });

/** @param {import('../../../utils/navigation').PageProps<{ lotId?: string }>} props */
export default function StaffCallFormPage({ route }) {
  const { t } = useTranslation();
  const { replacePage } = useExits();
  const [id] = useState(newId);
  const [issueCall] = useIssueCallMutation();

  /** @param {Values} values */
  async function submit(values) {
    const call = await issueCall({ id, ...toCall(values) }).unwrap();
    showToast(t('moneyIn.issue.done', { amount: formatMoney(call.amountCents) }));
    replacePage('StaffCalls', { lotId: call.lotId });
  }

  return (
    <Screen title={t('desk.terms.lotCall')}>
      <Text color="secondary">{t('moneyIn.issue.intro')}</Text>
      <Form
        initialValues={{ lotId: route.params.lotId }}
        validate={(/** @type {Values} */ values) => checkFields(toCall(values), callRules)}
        onSubmit={submit}
        submitLabel={t('moneyIn.issue.submit')}
      >
        <LotField name="lotId" />
        <TextField
          name="label"
          label={t('desk.terms.label')}
          hint={t('moneyIn.issue.labelHint')}
          limit={MAX_CALL_LABEL_LENGTH}
        />
        <AmountField name="amountCents" label={t('desk.terms.amount')} />
        <DateField name="dueDate" label={t('desk.terms.dueDate')} />
      </Form>
    </Screen>
  );
}
