import CircleCheck from 'lucide-react-native/icons/circle-check';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '#src/components/basics/EmptyState';
import { Row } from '#src/components/basics/Row';
import { ScopeChoice, useScope } from '#src/components/desk/ScopeChoice';
import { describeExpiry } from '#src/components/filing/words';
import { PagedList } from '#src/components/lists/PagedList';
import { Screen } from '#src/components/page/Screen';
import { useGetExpiringPapersInfiniteQuery } from '#src/redux/staffHome';
import { openPage } from '#src/utils/navigation';

/** A paper opens its heading, where its successor is filed. */
export default function StaffExpiringPapersPage() {
  const { t } = useTranslation();
  return (
    <Screen title={t('menu.StaffExpiringPapers')} scrolls={false}>
      <PagedList
        query={useGetExpiringPapersInfiniteQuery({ scope: useScope() })}
        header={<ScopeChoice />}
        empty={<EmptyState icon={CircleCheck} title={t('desk.papers.empty')} message={t('desk.papers.emptyMessage')} />}
        renderItem={({ title, heading, expiresOn, buildingId, buildingName }) => (
          <Row
            title={title}
            detail={`${buildingName ?? t('menu.StaffFirm')} · ${describeExpiry(expiresOn)}`}
            onPress={() => openPage('StaffDocuments', { buildingId: buildingId ?? undefined, heading })}
          />
        )}
      />
    </Screen>
  );
}
