import FileText from 'lucide-react-native/icons/file-text';
import Inbox from 'lucide-react-native/icons/inbox';
import sumBy from 'lodash/sumBy';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { DocumentKindSelect } from '../../components/DocumentKindSelect';
import { DocumentRow } from '../../components/DocumentRow';
import { EmptyState } from '../../components/EmptyState';
import { Group } from '../../components/Group';
import { LotSelect } from '../../components/LotSelect';
import { OfflineNotice } from '../../components/OfflineNotice';
import { PagedList } from '../../components/PagedList';
import { RequestDocumentButton } from '../../components/RequestDocumentButton';
import { Row } from '../../components/Row';
import { Screen } from '../../components/Screen';
import { useGetMyDocumentsInfiniteQuery } from '../../redux/documents';
import { useHasNoLot, useMyLots } from '../../redux/home';
import { formatDate } from '../../utils/format';
import { formatPlace } from '../../utils/formatPlace';
import { openPage } from '../../utils/navigation';

/** @import { Document, DocumentKind } from '../../../domain/schemas/documents' */

const renderDocument = (/** @type {Document} */ document) => (
  <DocumentRow document={document} detail={`${formatPlace(document)}\n${formatDate(document.publishedAt)}`} />
);

/** @param {import('../../utils/navigation').PageProps<{ lotId?: string }>} props */
export default function DocumentsPage({ route, navigation }) {
  const { lotId } = route.params;
  const { t } = useTranslation();
  const [kind, setKind] = useState(/** @type {DocumentKind | undefined} */ (undefined));
  const query = useGetMyDocumentsInfiniteQuery({ lotId, kind });
  const hasNoLot = useHasNoLot();
  const openRequests = sumBy(useMyLots(), 'openRequests');

  return (
    <Screen title={t('menu.Documents')} scrolls={false} action={!hasNoLot && <RequestDocumentButton lotId={lotId} />}>
      <PagedList
        query={query}
        renderItem={renderDocument}
        header={
          !hasNoLot && (
            <>
              <OfflineNotice message={t('documents.offline')} />
              <Row
                icon={Inbox}
                title={t('documents.requests.mine')}
                detail={openRequests > 0 ? t('documents.requests.openCount', { count: openRequests }) : null}
                onPress={() => openPage('DocumentRequests')}
              />
              <Group gap="s">
                <LotSelect value={lotId} onChange={(chosen) => navigation.setParams({ lotId: chosen })} />
                <DocumentKindSelect isLabelHidden value={kind} onChange={setKind} />
              </Group>
            </>
          )
        }
        empty={
          <EmptyState
            icon={FileText}
            title={t(kind ? 'documents.emptyOfKind' : 'documents.emptyTitle')}
            message={t(hasNoLot ? 'documents.noLots' : 'documents.emptyMessage')}
          />
        }
      />
    </Screen>
  );
}
