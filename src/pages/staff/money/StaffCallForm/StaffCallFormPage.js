import { useTranslation } from 'react-i18next';
import { callRules, MAX_CALL_LABEL_LENGTH } from '#domain/accounting/calls';
import { parseAmount } from '#domain/money';
import { checkFields } from '#domain/validation';
import { Text } from '#src/components/basics/Text';
import { showToast } from '#src/components/basics/Toast';
import { LotField } from '#src/components/buildings/LotField';
import { AmountField } from '#src/components/form/AmountField';
import { DateField } from '#src/components/form/DateField';
import { Form } from '#src/components/form/Form';
import { TextField } from '#src/components/form/TextField';
import { useCreation } from '#src/components/form/useCreation';
import { NatureField } from '#src/components/money/NatureField';
import { Screen } from '#src/components/page/Screen';
import { useIssueCallMutation } from '#src/redux/money/calls';
import { formatDate, formatMoney } from '#src/utils/format';
import { formatPlace } from '#src/utils/formatPlace';
import { useExits } from '#src/utils/navigation';

/** @typedef {{ lotId: string, label: string, amountCents: string, nature: import('#domain/schemas/money/calls').Call['nature'], dueDate: string }} Values */

/** An amount that cannot be read counts as zero, which the rules refuse. @param {Values} values */
const toCall = (values) => ({ ...values, amountCents: parseAmount(values.amountCents ?? '') ?? 0 });

/** @param {import('#src/utils/navigation').PageProps<'StaffCallForm'>} props */
export default function StaffCallFormPage({ route }) {
  const { t } = useTranslation();
  const { replacePage } = useExits();
  const { id, describeSaved } = useCreation((call) => ({
    summary: `${formatPlace(call)} · ${t('conflicts.due', { label: call.label, amount: formatMoney(call.amountCents), date: formatDate(call.dueDate) })}`,
    advice: t('conflicts.advice.call'),
    page: ['StaffCalls', { lotId: call.lotId ?? undefined }],
  }));
  const [issueCall] = useIssueCallMutation();

  /** @param {Values} values */
  async function submit(values) {
    const call = await issueCall({ id, ...toCall(values) }).unwrap();
    showToast(t('moneyIn.issue.done', { amount: formatMoney(call.amountCents) }));
    replacePage('StaffCalls', { lotId: call.lotId ?? undefined });
  }

  return (
    <Screen title={t('staff.terms.lotCall')}>
      <Text color="secondary">{t('moneyIn.issue.intro')}</Text>
      <Form
        initialValues={{ lotId: route.params.lotId, nature: 'other' }}
        validate={(/** @type {Values} */ values) => checkFields(toCall(values), callRules)}
        onSubmit={submit}
        describeSaved={describeSaved}
        submitLabel={t('moneyIn.issue.submit')}
      >
        <LotField name="lotId" />
        <TextField
          name="label"
          label={t('staff.terms.label')}
          hint={t('moneyIn.issue.labelHint')}
          limit={MAX_CALL_LABEL_LENGTH}
        />
        <AmountField name="amountCents" label={t('staff.terms.amount')} />
        <NatureField name="nature" label={t('callBatches.nature')} />
        <DateField name="dueDate" label={t('staff.terms.dueDate')} />
      </Form>
    </Screen>
  );
}
