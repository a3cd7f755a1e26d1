import { skipToken } from '@reduxjs/toolkit/query';
import pick from 'lodash/pick';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { BUDGET_NATURES, MAX_BUDGET_LABEL_LENGTH } from '#domain/accounting/budgets';
import { Text } from '#src/components/basics/Text';
import { showToast } from '#src/components/basics/Toast';
import { LineFields } from '#src/components/batches/LineFields';
import { BuildingField } from '#src/components/buildings/BuildingField';
import { Form } from '#src/components/form/Form';
import { TextField } from '#src/components/form/TextField';
import { useCreation } from '#src/components/form/useCreation';
import { useSeen } from '#src/components/form/useSeen';
import { QueryState } from '#src/components/page/QueryState';
import { Screen } from '#src/components/page/Screen';
import { useChangeBudgetMutation, useCreateBudgetMutation, useGetBudgetQuery } from '#src/redux/money/budgets';
import { formatMoney } from '#src/utils/format';
import { useExits } from '#src/utils/navigation';
import { blankValues, checkBudget, copyOf, newLine, toTerms, valuesOf } from './budgetValues';
import { InstalmentFields } from './InstalmentFields';

/** @import { Budget } from '#domain/schemas/money/budgets' */
/** @import { BudgetValues } from './budgetValues' */

/** @param {{ saved?: Budget }} props */
function Fields({ saved }) {
  const { t } = useTranslation();
  return (
    <>
      <TextField
        name="label"
        label={t('staff.terms.label')}
        hint={t('budgets.form.labelHint')}
        limit={MAX_BUDGET_LABEL_LENGTH}
      />
      <LineFields title={t('budgets.form.lines')} natures={BUDGET_NATURES} newLine={newLine} />
      <InstalmentFields saved={saved} />
    </>
  );
}

/** @param {{ buildingId?: string, model?: Budget }} props */
function NewBudgetForm({ buildingId = '', model }) {
  const { t } = useTranslation();
  const { replacePage } = useExits();
  const [initialValues] = useState(() => (model ? copyOf(model) : blankValues(buildingId)));
  const [create] = useCreateBudgetMutation();
  const { id, describeSaved } = useCreation((budget) => ({
    summary: `${budget.buildingName} · ${budget.label} · ${formatMoney(budget.totalCents)}`,
    advice: t('budgets.form.alreadySaved'),
    page: ['StaffBudget', { budgetId: budget.id }],
  }));

  /** @param {BudgetValues} values */
  async function submit(values) {
    await create({ id, buildingId: values.buildingId, ...toTerms(values) }).unwrap();
    showToast(t('budgets.form.done'));
    replacePage('StaffBudget', { budgetId: id });
  }

  return (
    <Form
      initialValues={initialValues}
      validate={checkBudget}
      onSubmit={submit}
      describeSaved={describeSaved}
      submitLabel={t('budgets.form.submit')}
    >
      {!model && <BuildingField name="buildingId" label={t('staff.terms.building')} />}
      <Fields />
    </Form>
  );
}

/** @param {{ budget: Budget }} props */
function ChangeForm({ budget }) {
  const { t } = useTranslation();
  const { popTo } = useExits();
  const [saved] = useState(budget);
  const [change] = useChangeBudgetMutation();
  const asSeen = useSeen(pick(budget, ['label', 'leadDays', 'isStopped', 'lines', 'dueDates']));

  /** @param {BudgetValues} values */
  async function submit(values) {
    await asSeen((seen) => change({ id: budget.id, ...toTerms(values), seen }).unwrap());
    showToast(t('budgets.form.done'));
    popTo('StaffBudget', { budgetId: budget.id });
  }

  return (
    <Form
      initialValues={valuesOf(saved)}
      validate={checkBudget}
      onSubmit={submit}
      submitLabel={t('budgets.form.submit')}
    >
      <Text color="secondary">{t(saved.isStopped ? 'budgets.form.resumeIntro' : 'budgets.form.changeIntro')}</Text>
      <Fields saved={saved} />
    </Form>
  );
}

/** @param {import('#src/utils/navigation').PageProps<'StaffBudgetForm'>} props */
export default function StaffBudgetFormPage({ route: { params } }) {
  const { t } = useTranslation();
  const sourceId = params.budgetId ?? params.copyOf;
  const query = useGetBudgetQuery(sourceId ?? skipToken);
  return (
    <Screen
      title={t(params.budgetId ? 'budgets.form.change' : 'budgets.add')}
      subtitle={query.currentData?.buildingName}
    >
      {sourceId ? (
        <QueryState query={query}>
          {(budget) => (params.budgetId ? <ChangeForm budget={budget} /> : <NewBudgetForm model={budget} />)}
        </QueryState>
      ) : (
        <NewBudgetForm buildingId={params.buildingId} />
      )}
    </Screen>
  );
}
