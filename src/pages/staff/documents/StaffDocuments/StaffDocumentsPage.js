import { skipToken } from '@reduxjs/toolkit/query';
import Download from 'lucide-react-native/icons/download';
import FileText from 'lucide-react-native/icons/file-text';
import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '#src/components/basics/Button';
import { EmptyState } from '#src/components/basics/EmptyState';
import { IconButton } from '#src/components/basics/IconButton';
import { ProgressBar } from '#src/components/basics/ProgressBar';
import { BuildingFilter } from '#src/components/buildings/BuildingFilter';
import { DocumentKindSelect } from '#src/components/documents/DocumentKindSelect';
import { DocumentRow } from '#src/components/documents/DocumentRow';
import { WithdrawDocumentButton } from '#src/components/documents/WithdrawDocumentButton';
import { useOpenFile } from '#src/components/files/useOpenFile';
import { FilterBar } from '#src/components/lists/FilterBar';
import { Table } from '#src/components/lists/Table';
import { useWhenAdded } from '#src/components/lists/useWhenAdded';
import { Screen } from '#src/components/page/Screen';
import { useGetStaffLotQuery } from '#src/redux/buildings/buildings';
import { useGetDocumentsInfiniteQuery } from '#src/redux/documents/documents';
import { useIsOnline } from '#src/redux/offline/connection';
import { formatShortDate } from '#src/utils/format';
import { formatPlace } from '#src/utils/formatPlace';
import { openPage } from '#src/utils/navigation';

/** @import { Document, DocumentKind } from '#domain/schemas/documents' */

/** @param {{ document: Document }} props */
function OpenButton({ document: { title, fileUrl, fileName } }) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const { openFile, isOpening, progress } = useOpenFile();
  return (
    <View>
      <IconButton
        icon={Download}
        label={t('documents.open', { title })}
        disabled={!isOnline}
        onPress={() => openFile({ path: fileUrl, fileName })}
      />
      {isOpening && <ProgressBar label={t('documents.downloading')} fraction={progress} />}
    </View>
  );
}

/** @param {import('#src/utils/navigation').PageProps<'StaffDocuments'>} props */
export default function StaffDocumentsPage({ route, navigation }) {
  const { buildingId, lotId } = route.params;
  const { t } = useTranslation();
  const [kind, setKind] = useState(/** @type {DocumentKind | undefined} */ (undefined));
  const { currentData: lot } = useGetStaffLotQuery(lotId ?? skipToken);
  useWhenAdded('publishDocument', (added) => {
    if (added.kind !== kind) setKind(undefined);
    if (lotId && added.lotId !== lotId) navigation.setParams({ lotId: undefined, buildingId: added.buildingId });
  });

  return (
    <Screen
      title={t('menu.StaffDocuments')}
      subtitle={lot && formatPlace({ lotNumber: lot.number, buildingName: lot.buildingName })}
      scrolls={false}
      isFullWidth
      action={
        <Button
          icon={Plus}
          label={t('documents.publish.title')}
          onPress={() => openPage('StaffDocumentForm', { buildingId, lotId })}
        />
      }
    >
      <Table
        query={useGetDocumentsInfiniteQuery({ buildingId, lotId, kind })}
        columns={[
          { title: t('documents.upload.title'), flex: 2.4, render: ({ title }) => title },
          { title: t('documents.kind'), flex: 1.8, render: (document) => t(`documents.kinds.${document.kind}`) },
          { title: t('documents.place'), flex: 2, render: (document) => formatPlace(document) },
          { title: t('documents.publishedOn'), flex: 1.2, render: ({ publishedAt }) => formatShortDate(publishedAt) },
        ]}
        actionsWidth={100}
        renderActions={(document) => (
          <>
            <OpenButton document={document} />
            <WithdrawDocumentButton document={document} />
          </>
        )}
        renderNarrow={(document) => (
          <DocumentRow
            document={document}
            detail={`${formatPlace(document)}\n${formatShortDate(document.publishedAt)}`}
            actions={<WithdrawDocumentButton document={document} />}
          />
        )}
        header={
          <FilterBar>
            {!lotId && <BuildingFilter addedBy="publishDocument" buildingId={buildingId} />}
            <DocumentKindSelect isLabelHidden value={kind} onChange={setKind} />
          </FilterBar>
        }
        empty={
          <EmptyState
            icon={FileText}
            title={t(kind ? 'documents.emptyOfKind' : 'documents.emptyTitle')}
            message={t('documents.publish.emptyMessage')}
          />
        }
      />
    </Screen>
  );
}
