import Inbox from 'lucide-react-native/icons/inbox';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../components/EmptyState';
import { OfflineNotice } from '../../components/OfflineNotice';
import { PagedList } from '../../components/PagedList';
import { RequestDocumentButton } from '../../components/RequestDocumentButton';
import { RequestRow } from '../../components/RequestRow';
import { Screen } from '../../components/Screen';
import { useIsOnline } from '../../redux/connection';
import { useGetMyRequestsInfiniteQuery } from '../../redux/documentRequests';
import { useHasNoLot } from '../../redux/home';
import { openPage } from '../../utils/navigation';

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
