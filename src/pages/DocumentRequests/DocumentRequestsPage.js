import Inbox from 'lucide-react-native/icons/inbox';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '#src/components/basics/EmptyState';
import { RequestDocumentButton } from '#src/components/documents/RequestDocumentButton';
import { RequestRow } from '#src/components/documents/RequestRow';
import { PagedList } from '#src/components/lists/PagedList';
import { OfflineNotice } from '#src/components/page/OfflineNotice';
import { Screen } from '#src/components/page/Screen';
import { useGetMyRequestsInfiniteQuery } from '#src/redux/documents/documentRequests';
import { useHasNoLot } from '#src/redux/home';
import { useIsOnline } from '#src/redux/offline/connection';
import { openPage } from '#src/utils/navigation';

export default function DocumentRequestsPage() {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const hasNoLot = useHasNoLot();
  return (
    <Screen title={t('documents.requests.mine')} scrolls={false} action={!hasNoLot && <RequestDocumentButton />}>
      <PagedList
        query={useGetMyRequestsInfiniteQuery()}
        renderItem={(request) => (
          <RequestRow request={request} onPress={() => openPage('DocumentRequest', { requestId: request.id })} />
        )}
        header={!isOnline && <OfflineNotice message={t('documents.offline')} />}
        empty={
          <EmptyState
            icon={Inbox}
            title={t('documents.requests.emptyTitle')}
            message={t(hasNoLot ? 'documents.noLots' : 'documents.requests.emptyMessage')}
          />
        }
      />
    </Screen>
  );
}
