import FileText from 'lucide-react-native/icons/file-text';
import Inbox from 'lucide-react-native/icons/inbox';
import sumBy from 'lodash/sumBy';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '#src/components/basics/Button';
import { EmptyState } from '#src/components/basics/EmptyState';
import { Group } from '#src/components/basics/Group';
import { Row } from '#src/components/basics/Row';
import { LotSelect } from '#src/components/buildings/LotSelect';
import { RequestDocumentButton } from '#src/components/documents/RequestDocumentButton';
import { NoResults } from '#src/components/lists/NoResults';
import { itemsOf, PagedList } from '#src/components/lists/PagedList';
import { SearchInput } from '#src/components/lists/SearchInput';
import { OfflineNotice } from '#src/components/page/OfflineNotice';
import { dataOf } from '#src/components/page/QueryState';
import { Screen } from '#src/components/page/Screen';
import { useMyDocuments } from '#src/redux/documents/browsing';
import { useHasNoLot, useMyLots } from '#src/redux/home';
import { openPage } from '#src/utils/navigation';
import { Headings } from './Headings';
import { renderDocument } from './renderDocument';

const LATEST_SHOWN = 3;

/**
 * The latest documents, then the headings. A search takes the place of both.
 * @param {import('#src/utils/navigation').PageProps<'Documents'>} props
 */
export default function DocumentsPage({ route, navigation }) {
  const { lotId, buildingId, audience } = route.params;
  const { t } = useTranslation();
  const [text, setText] = useState('');
  const query = useMyDocuments({ lotId, buildingId, audience, q: text || undefined });
  const documents = itemsOf(dataOf(query));
  const hasNoLot = useHasNoLot();
  const lots = useMyLots();
  const openRequests = sumBy(lots, 'openRequests');
  const isCouncilOnly = audience === 'council';

  return (
    <Screen
      title={t(isCouncilOnly ? 'filing.councilDocuments' : 'menu.Documents')}
      subtitle={lots.find((lot) => lot.buildingId === buildingId)?.building.name}
      scrolls={false}
      action={!hasNoLot && !isCouncilOnly && <RequestDocumentButton lotId={lotId} />}
    >
      <PagedList
        query={text ? query : { ...query, hasNextPage: false }}
        items={text ? documents : documents.slice(0, LATEST_SHOWN)}
        renderItem={renderDocument}
        sectionOf={() => t(text ? 'filing.found' : 'filing.latest')}
        header={
          !hasNoLot && (
            <>
              <OfflineNotice message={t('documents.offline')} />
              {!isCouncilOnly && (
                <Row
                  icon={Inbox}
                  title={t('documents.requests.mine')}
                  detail={openRequests > 0 ? t('documents.requests.openCount', { count: openRequests }) : null}
                  onPress={() => openPage('DocumentRequests')}
                />
              )}
              <Group gap="s">
                {!buildingId && (
                  <LotSelect value={lotId} onChange={(chosen) => navigation.setParams({ lotId: chosen })} />
                )}
                <SearchInput label={t('filing.search')} onSearch={setText} />
              </Group>
            </>
          )
        }
        footer={
          !text && (
            <>
              {documents.length > LATEST_SHOWN && (
                <Button
                  variant="quiet"
                  label={t('documents.seeAll')}
                  onPress={() => openPage('DocumentList', { lotId, buildingId, audience })}
                />
              )}
              <Headings place={{ lotId, buildingId }} isCouncilOnly={isCouncilOnly} />
            </>
          )
        }
        empty={
          text ? (
            <NoResults message={t('filing.searchAgain')} />
          ) : (
            <EmptyState
              icon={FileText}
              title={t('documents.emptyTitle')}
              message={t(hasNoLot ? 'documents.noLots' : 'documents.emptyMessage')}
            />
          )
        }
      />
    </Screen>
  );
}
