import FileText from 'lucide-react-native/icons/file-text';
import Inbox from 'lucide-react-native/icons/inbox';
import sumBy from 'lodash/sumBy';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '#src/components/basics/EmptyState';
import { Group } from '#src/components/basics/Group';
import { Row } from '#src/components/basics/Row';
import { LotSelect } from '#src/components/buildings/LotSelect';
import { DocumentKindSelect } from '#src/components/documents/DocumentKindSelect';
import { DocumentRow } from '#src/components/documents/DocumentRow';
import { RequestDocumentButton } from '#src/components/documents/RequestDocumentButton';
import { PagedList } from '#src/components/lists/PagedList';
import { OfflineNotice } from '#src/components/page/OfflineNotice';
import { Screen } from '#src/components/page/Screen';
import { useMyDocuments } from '#src/redux/documents/documents';
import { useHasNoLot, useMyLots } from '#src/redux/home';
import { formatDate } from '#src/utils/format';
import { formatPlace } from '#src/utils/formatPlace';
import { openPage } from '#src/utils/navigation';

/** @import { Document, DocumentKind } from '#domain/schemas/documents' */

const renderDocument = (/** @type {Document} */ document) => (
  <DocumentRow document={document} detail={`${formatPlace(document)}\n${formatDate(document.publishedAt)}`} />
);

/** @param {import('#src/utils/navigation').PageProps<'Documents'>} props */
export default function DocumentsPage({ route, navigation }) {
  const { lotId } = route.params;
  const { t } = useTranslation();
  const [kind, setKind] = useState(/** @type {DocumentKind | undefined} */ (undefined));
  const query = useMyDocuments({ lotId, kind });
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
