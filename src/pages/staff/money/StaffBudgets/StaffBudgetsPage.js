import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import Plus from 'lucide-react-native/icons/plus';
import { useTranslation } from 'react-i18next';
import { isStuck, isToCall } from '#domain/accounting/budgets';
import { Button } from '#src/components/basics/Button';
import { EmptyState } from '#src/components/basics/EmptyState';
import { Row } from '#src/components/basics/Row';
import { StatusBadge } from '#src/components/basics/StatusBadge';
import { BuildingFilterBar } from '#src/components/buildings/BuildingFilterBar';
import { useScope } from '#src/components/desk/ScopeChoice';
import { Choice } from '#src/components/inputs/Choice';
import { Table } from '#src/components/lists/Table';
import { Screen } from '#src/components/page/Screen';
import { useGetBudgetsInfiniteQuery } from '#src/redux/money/budgets';
import { formatMoney, formatShortDate } from '#src/utils/format';
import { openPage } from '#src/utils/navigation';

/** @import { Budget } from '#domain/schemas/money/budgets' */

/** @param {Budget} budget */
const openBudget = ({ id }) => openPage('StaffBudget', { budgetId: id });

/** @param {{ budget: Budget }} props */
function NextStep({ budget: { instalments, isArchived } }) {
  const { t } = useTranslation();
  const next = instalments.find(isToCall);
  if (!next) return <StatusBadge tone="success" label={t('budgets.allCalled')} />;
  if (isArchived || next.status === 'stopped') return <StatusBadge label={t('budgets.stopped')} />;
  if (instalments.some(isStuck)) return <StatusBadge tone="danger" label={t('budgets.needsYou')} />;
  return <StatusBadge tone="info" label={t('budgets.nextIssue', { date: formatShortDate(next.issueDate) })} />;
}

/** @param {import('#src/utils/navigation').PageProps<'StaffBudgets'>} props */
export default function StaffBudgetsPage({ route, navigation }) {
  const { t } = useTranslation();
  const { buildingId, view = 'all' } = route.params;
  const query = useGetBudgetsInfiniteQuery({
    buildingId,
    isStuck: view === 'stuck',
    isNear: view === 'near',
    scope: useScope(buildingId),
  });

  return (
    <Screen
      isFullWidth
      scrolls={false}
      title={t('menu.StaffBudgets')}
      action={
        <Button icon={Plus} label={t('budgets.add')} onPress={() => openPage('StaffBudgetForm', { buildingId })} />
      }
    >
      <Table
        query={query}
        header={
          <BuildingFilterBar isQueue addedBy="createBudget" buildingId={buildingId}>
            <Choice
              isLabelHidden
              label={t('staff.terms.followUp')}
              options={['all', 'near', 'stuck'].map((value) => ({ value, label: t(`budgets.views.${value}`) }))}
              value={view}
              onChange={(chosen) => navigation.setParams({ view: chosen })}
            />
          </BuildingFilterBar>
        }
        empty={
          <EmptyState
            icon={CalendarClock}
            title={t(
              view === 'stuck' ? 'budgets.noneStuck' : view === 'near' ? 'budgets.noneNear' : 'budgets.emptyTitle',
            )}
            message={t('budgets.emptyMessage')}
          />
        }
        onPressRow={openBudget}
        columns={[
          { title: t('staff.terms.label'), flex: 2, render: (budget) => budget.label },
          { title: t('staff.terms.building'), flex: 2, render: (budget) => budget.buildingName },
          { title: t('staff.terms.total'), align: 'right', render: (budget) => formatMoney(budget.totalCents) },
          { title: t('budgets.called'), align: 'right', render: (budget) => formatMoney(budget.calledCents) },
          {
            title: t('staff.terms.followUp'),
            flex: 2,
            align: 'right',
            render: (budget) => <NextStep budget={budget} />,
          },
        ]}
        renderNarrow={(budget) => (
          <Row
            title={budget.label}
            detail={budget.buildingName}
            value={formatMoney(budget.totalCents)}
            badge={<NextStep budget={budget} />}
            onPress={() => openBudget(budget)}
          />
        )}
      />
    </Screen>
  );
}
