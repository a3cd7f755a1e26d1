import Activity from 'lucide-react-native/icons/activity';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { DEFAULT_SUMMARY_DAYS, PERFORMANCE_DAYS_KEPT } from '#domain/performance';
import { EmptyState } from '#src/components/basics/EmptyState';
import { Choice } from '#src/components/inputs/Choice';
import { QueryState } from '#src/components/page/QueryState';
import { Screen } from '#src/components/page/Screen';
import { useGetPerformanceSummaryQuery } from '#src/redux/performance';
import { PerformanceSummary } from './PerformanceSummary';

const PERIODS = [7, DEFAULT_SUMMARY_DAYS, PERFORMANCE_DAYS_KEPT].map(String);

export default function StaffPerformancePage() {
  const { t } = useTranslation();
  const [days, setDays] = useState(String(DEFAULT_SUMMARY_DAYS));
  const query = useGetPerformanceSummaryQuery(days);

  return (
    <Screen
      title={t('menu.StaffPerformance')}
      subtitle={t('performance.subtitle', { days: PERFORMANCE_DAYS_KEPT })}
      onRefresh={query.refetch}
    >
      <Choice
        label={t('performance.period')}
        options={PERIODS.map((value) => ({ value, label: t('performance.days', { days: value }) }))}
        value={days}
        onChange={setDays}
      />
      <QueryState query={query}>
        {(summary) =>
          summary.startup || summary.pages.length + summary.errors.length > 0 ? (
            <PerformanceSummary {...summary} />
          ) : (
            <EmptyState icon={Activity} title={t('performance.emptyTitle')} message={t('performance.emptyMessage')} />
          )
        }
      </QueryState>
    </Screen>
  );
}
