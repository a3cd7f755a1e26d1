import Plus from 'lucide-react-native/icons/plus';
import { useForm, useFormState } from 'react-final-form';
import { useTranslation } from 'react-i18next';
import { issueDateOf, MAX_INSTALMENTS } from '#domain/accounting/budgets';
import { isCalendarDate, parisDateOf } from '#domain/dates';
import { Button } from '#src/components/basics/Button';
import { Fact } from '#src/components/basics/Fact';
import { Group } from '#src/components/basics/Group';
import { SectionTitle } from '#src/components/basics/Section';
import { ChoiceField } from '#src/components/form/ChoiceField';
import { DateField } from '#src/components/form/DateField';
import { TextField } from '#src/components/form/TextField';
import { useFormField } from '#src/components/form/useFormField';
import { Choice } from '#src/components/inputs/Choice';
import { DateInput } from '#src/components/inputs/DateInput';
import { formatDate, formatMoney } from '#src/utils/format';
import { amountsOf, scheduleOf } from './budgetValues';

/** @import { BudgetValues, InstalmentValues } from './budgetValues' */

const COUNTS = ['4', '12', '2', '1'];

/** Fills in the due dates, each of which can then be moved. */
function Schedule() {
  const { t } = useTranslation();
  const form = useForm();
  const first = useFormField('firstDate');
  const count = useFormField('count');

  /** @param {string} name @returns {(value: string | null) => void} */
  const change = (name) => (value) => {
    form.change(name, value);
    const { values } = form.getState();
    if (isCalendarDate(values.firstDate)) form.change('instalments', scheduleOf(values.firstDate, values.count));
  };

  return (
    <>
      <Choice
        label={t('budgets.form.pace')}
        options={COUNTS.map((value) => ({ value, label: t(`budgets.form.paces.${value}`) }))}
        value={count.value}
        onChange={change('count')}
      />
      <DateInput label={t('budgets.form.firstDate')} value={first.value} onChange={change('firstDate')} />
    </>
  );
}

/** @param {{ index: number, instalment: InstalmentValues, cents: number, leadDays: number, onRemove?: () => void }} props */
function Instalment({ index, instalment: { dueDate, choice, isIssued }, cents, leadDays, onRemove }) {
  const { t } = useTranslation();
  const number = index + 1;
  const label = t('budgets.form.instalment', { number });
  const amount = formatMoney(cents);
  if (isIssued)
    return <Fact label={`${label} · ${formatDate(dueDate)}`} value={t('budgets.form.issued', { amount })} />;

  const issueDate = isCalendarDate(dueDate) ? issueDateOf(dueDate, leadDays) : null;
  const hasCome = !!issueDate && issueDate <= parisDateOf(new Date());
  const isAsked = hasCome || !!choice;
  return (
    <Group gap="s">
      <DateField
        name={`instalments[${index}].dueDate`}
        label={label}
        hint={issueDate && !isAsked ? t('budgets.form.willIssue', { amount, date: formatDate(issueDate) }) : amount}
      />
      {isAsked && (
        <ChoiceField
          name={`instalments[${index}].choice`}
          label={t('budgets.form.choice', { number })}
          options={[
            { value: 'issue', label: t(hasCome ? 'budgets.form.issueNow' : 'budgets.form.issueLater') },
            { value: 'calledElsewhere', label: t('budgets.form.calledElsewhere') },
          ]}
        />
      )}
      {onRemove && (
        <Button isCompact variant="quietDanger" label={t('budgets.form.remove', { number })} onPress={onRemove} />
      )}
    </Group>
  );
}

/** @param {{ saved?: import('#domain/schemas/money/budgets').Budget }} props */
export function InstalmentFields({ saved }) {
  const { t } = useTranslation();
  const form = useForm();
  const values = /** @type {BudgetValues} */ (useFormState({ subscription: { values: true } }).values);
  const { instalments } = values;
  const amounts = amountsOf(values, saved);
  const setInstalments = (/** @type {InstalmentValues[]} */ list) => form.change('instalments', list);

  return (
    <Group gap="l">
      <SectionTitle title={t('budgets.instalments')} />
      {!!values.count && <Schedule />}
      <TextField
        kind="integer"
        name="leadDays"
        label={t('budgets.form.leadDays')}
        hint={t('budgets.form.leadDaysHint')}
      />
      {instalments.map((instalment, index) => (
        <Instalment
          key={index}
          index={index}
          instalment={instalment}
          cents={amounts[index]}
          leadDays={Number(values.leadDays) || 0}
          onRemove={
            instalments.length > 1
              ? () => setInstalments(instalments.filter((other) => other !== instalment))
              : undefined
          }
        />
      ))}
      {instalments.length < MAX_INSTALMENTS && (
        <Button
          isCompact
          variant="secondary"
          icon={Plus}
          label={t('budgets.form.add')}
          onPress={() => setInstalments([...instalments, { dueDate: '' }])}
        />
      )}
    </Group>
  );
}
