import CircleCheck from 'lucide-react-native/icons/circle-check';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '#src/components/basics/EmptyState';
import { Row } from '#src/components/basics/Row';
import { ScopeChoice, useScope } from '#src/components/desk/ScopeChoice';
import { PagedList } from '#src/components/lists/PagedList';
import { Screen } from '#src/components/page/Screen';
import { useGetDebitWorkQuery } from '#src/redux/money/debits';
import { openPage } from '#src/utils/navigation';

/** The buildings that have a file to prepare or a run to confirm. */
export default function StaffDebitQueuePage() {
  const { t } = useTranslation();
  return (
    <Screen title={t('menu.StaffDebitQueue')} scrolls={false}>
      <PagedList
        query={useGetDebitWorkQuery({ scope: useScope() })}
        keyOf={({ buildingId }) => buildingId}
        header={<ScopeChoice />}
        empty={<EmptyState icon={CircleCheck} title={t('desk.debits.empty')} message={t('desk.debits.emptyMessage')} />}
        renderItem={(work) => (
          <Row
            title={work.buildingName}
            detail={
              /** @type {const} */ (['toPrepare', 'toConfirm'])
                .filter((name) => work[name] > 0)
                .map((name) => t(`debits.work.${name}`, { count: work[name] }))
                .join(' · ')
            }
            onPress={() => openPage('StaffDebits', { buildingId: work.buildingId })}
          />
        )}
      />
    </Screen>
  );
}
