import sumBy from 'lodash/sumBy';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { isStuck, isToCall } from '#domain/accounting/budgets';
import { Banner } from '#src/components/basics/Banner';
import { Button } from '#src/components/basics/Button';
import { Group } from '#src/components/basics/Group';
import { Plate } from '#src/components/basics/Plate';
import { Row } from '#src/components/basics/Row';
import { Section } from '#src/components/basics/Section';
import { showToast } from '#src/components/basics/Toast';
import { QueryState } from '#src/components/page/QueryState';
import { Screen } from '#src/components/page/Screen';
import { ConfirmSheet } from '#src/components/sheets/ConfirmSheet';
import { useDeleteBudgetMutation, useGetBudgetQuery, useStopBudgetMutation } from '#src/redux/money/budgets';
import { formatMoney } from '#src/utils/format';
import { formatBatchLine } from '#src/utils/formatBatchLine';
import { openPage, useExits } from '#src/utils/navigation';
import { InstalmentRow } from './InstalmentRow';

/** @typedef {{ budget: import('#domain/schemas/money/budgets').Budget }} Props */

/** @param {Props} props */
function Actions({ budget: { id, buildingId, isStopped, instalments } }) {
  const { t } = useTranslation();
  const { replacePage } = useExits();
  const [question, setQuestion] = useState(/** @type {'stop' | 'delete' | null} */ (null));
  const [stop] = useStopBudgetMutation();
  const [remove] = useDeleteBudgetMutation();

  async function confirm() {
    await (question === 'stop' ? stop(id) : remove(id)).unwrap();
    showToast(t(`budgets.${question}.done`));
    if (question === 'delete') replacePage('StaffBudgets', { buildingId });
  }

  return (
    <Group gap="s">
      <Button
        variant="secondary"
        label={t('budgets.copy')}
        onPress={() => openPage('StaffBudgetForm', { copyOf: id })}
      />
      {!isStopped && instalments.some(isToCall) && (
        <Button variant="quietDanger" label={t('budgets.stop.open')} onPress={() => setQuestion('stop')} />
      )}
      {!instalments.some(({ batchId }) => batchId) && (
        <Button variant="quietDanger" label={t('budgets.delete.open')} onPress={() => setQuestion('delete')} />
      )}
      {question && (
        <ConfirmSheet
          isOpen
          isDestructive
          title={t(`budgets.${question}.title`)}
          message={t(`budgets.${question}.message`)}
          confirmLabel={t(`budgets.${question}.confirm`)}
          onConfirm={confirm}
          onClose={() => setQuestion(null)}
        />
      )}
    </Group>
  );
}

/** @param {Props} props */
function BudgetDetails({ budget }) {
  const { t } = useTranslation();
  const { lines, instalments, totalCents, calledCents } = budget;
  const isUneven = lines.some(
    ({ amountCents }, index) => amountCents !== sumBy(instalments, ({ amounts }) => amounts[index]),
  );
  const stuckCount = instalments.filter(isStuck).length;

  return (
    <>
      <Plate
        overline={budget.buildingName}
        amount={formatMoney(totalCents)}
        detail={t('budgets.calledSoFar', { amount: formatMoney(calledCents) })}
      />
      {budget.isArchived && <Banner message={t('budgets.archived')} />}
      {!budget.isArchived && stuckCount > 0 && (
        <Banner tone="danger" title={t('budgets.stuck', { count: stuckCount })} message={t('budgets.stuckAdvice')} />
      )}
      {isUneven && <Banner tone="waiting" message={t('budgets.uneven')} />}
      <Section title={t('budgets.instalments')}>
        {instalments.map((instalment) => (
          <InstalmentRow key={instalment.id} budget={budget} instalment={instalment} />
        ))}
      </Section>
      <Section title={t('budgets.lines')}>
        {lines.map((line) => (
          <Row
            key={line.id}
            title={formatBatchLine(line)}
            detail={t(`callBatches.natures.${line.nature}`)}
            value={formatMoney(line.amountCents)}
          />
        ))}
      </Section>
      <Actions budget={budget} />
    </>
  );
}

/** @param {import('#src/utils/navigation').PageProps<'StaffBudget'>} props */
export default function StaffBudgetPage({ route }) {
  const { t } = useTranslation();
  const { budgetId } = route.params;
  const query = useGetBudgetQuery(budgetId);
  const budget = query.currentData;
  return (
    <Screen
      title={budget?.label ?? t('budgets.budget')}
      onRefresh={query.refetch}
      action={
        budget &&
        !budget.isArchived && (
          <Button
            label={t(budget.isStopped ? 'budgets.resume' : 'common.edit')}
            onPress={() => openPage('StaffBudgetForm', { budgetId })}
          />
        )
      }
    >
      <QueryState query={query}>{(loaded) => <BudgetDetails budget={loaded} />}</QueryState>
    </Screen>
  );
}
