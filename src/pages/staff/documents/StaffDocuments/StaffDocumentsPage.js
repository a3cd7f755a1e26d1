import { skipToken } from '@reduxjs/toolkit/query';
import Download from 'lucide-react-native/icons/download';
import FileText from 'lucide-react-native/icons/file-text';
import Pencil from 'lucide-react-native/icons/pencil';
import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AUDIENCES, HEADINGS, MAX_DOCUMENTS_AT_ONCE } from '#domain/filing/headings';
import { Button } from '#src/components/basics/Button';
import { EmptyState } from '#src/components/basics/EmptyState';
import { Group } from '#src/components/basics/Group';
import { IconButton } from '#src/components/basics/IconButton';
import { ProgressBar } from '#src/components/basics/ProgressBar';
import { StatusBadge } from '#src/components/basics/StatusBadge';
import { Text } from '#src/components/basics/Text';
import { BuildingFilter } from '#src/components/buildings/BuildingFilter';
import { WithdrawDocumentButton } from '#src/components/documents/WithdrawDocumentButton';
import { useOpenFile } from '#src/components/files/useOpenFile';
import { BuildingStanding } from '#src/components/filing/StandingRow';
import { headingName, headingOptions, readersOf } from '#src/components/filing/words';
import { Choice } from '#src/components/inputs/Choice';
import { Select } from '#src/components/inputs/Select';
import { FilterBar } from '#src/components/lists/FilterBar';
import { NoResults } from '#src/components/lists/NoResults';
import { itemsOf } from '#src/components/lists/PagedList';
import { SearchInput } from '#src/components/lists/SearchInput';
import { Table } from '#src/components/lists/Table';
import { useTicks } from '#src/components/lists/useTicks';
import { useWhenAdded } from '#src/components/lists/useWhenAdded';
import { Screen } from '#src/components/page/Screen';
import { useGetStaffLotQuery } from '#src/redux/buildings/buildings';
import { useGetDocumentsInfiniteQuery } from '#src/redux/documents/filing';
import { useIsOnline } from '#src/redux/offline/connection';
import { formatShortDate } from '#src/utils/format';
import { formatPlace } from '#src/utils/formatPlace';
import { openPage } from '#src/utils/navigation';
import { TickedActions } from './TickedActions';
import { TitleTick } from './TitleTick';

/** @import { Document } from '#domain/schemas/documents' */

const ALL = /** @type {const} */ ('all');
const VIEWS = /** @type {const} */ ([ALL, ...AUDIENCES, 'drafts']);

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
  const { buildingId, lotId, heading, audience } = route.params;
  const { t } = useTranslation();
  const [text, setText] = useState('');
  const [isDraftsOnly, setIsDraftsOnly] = useState(false);
  const { currentData: lot } = useGetStaffLotQuery(lotId ?? skipToken);
  const filters = { heading, audience, q: text || undefined, draft: isDraftsOnly || undefined };
  const query = useGetDocumentsInfiniteQuery({ buildingId, lotId, ...filters });
  const documents = itemsOf(query.currentData);
  const { ticked, tickBoxOf, tickOnly } = useTicks(documents, () => false);
  useWhenAdded('uploadDraft', () => isDraftsOnly && setIsDraftsOnly(false));

  /** Loads the rest first, so that one act, and one notice, covers the whole list. */
  async function tickAll() {
    let all = query.currentData;
    while (all?.pages.at(-1)?.next && itemsOf(all).length < MAX_DOCUMENTS_AT_ONCE) {
      const { data, error } = await query.fetchNextPage();
      if (error) return;
      all = data;
    }
    tickOnly(itemsOf(all).slice(0, MAX_DOCUMENTS_AT_ONCE));
  }

  /** @param {(typeof VIEWS)[number]} view */
  function show(view) {
    setIsDraftsOnly(view === 'drafts');
    navigation.setParams({ audience: view === ALL || view === 'drafts' ? undefined : view });
  }

  return (
    <Screen
      title={t('menu.StaffDocuments')}
      subtitle={lot && formatPlace({ lotNumber: lot.number, buildingName: lot.buildingName })}
      scrolls={false}
      isFullWidth
      action={
        <Button
          icon={Plus}
          label={t('filing.deposit.title')}
          onPress={() => openPage('StaffDocumentForm', { buildingId, lotId })}
        />
      }
      footer={ticked.length > 0 && <TickedActions ticked={ticked} onDone={() => tickOnly([])} />}
    >
      <Table
        query={query}
        columns={[
          {
            title: t('documents.upload.title'),
            flex: 2.8,
            render: (document) => <TitleTick document={document} {...tickBoxOf(document)} />,
          },
          { title: t('filing.heading'), flex: 1.7, render: (document) => headingName(document.heading) },
          { title: t('documents.place'), flex: 1.6, render: (document) => formatPlace(document) },
          {
            title: t('filing.readBy'),
            flex: 1.5,
            render: (document) => (
              <Group gap="xs">
                <Text variant="detail">{readersOf(document)}</Text>
                {document.isDraft && <StatusBadge tone="waiting" label={t('filing.draft')} />}
              </Group>
            ),
          },
          { title: t('filing.date'), flex: 1.2, render: ({ datedOn }) => formatShortDate(datedOn) },
        ]}
        actionsWidth={144}
        renderActions={(document) => (
          <>
            <OpenButton document={document} />
            <IconButton
              icon={Pencil}
              label={t('filing.edit.button', { title: document.title })}
              onPress={() => openPage('StaffDocument', { documentId: document.id })}
            />
            <WithdrawDocumentButton document={document} />
          </>
        )}
        header={
          <>
            {!!buildingId && <BuildingStanding buildingId={buildingId} />}
            <FilterBar>
              {!lotId && <BuildingFilter buildingId={buildingId} />}
              <Select
                label={t('filing.heading')}
                isLabelHidden
                options={[{ value: ALL, label: t('filing.allHeadings') }, ...headingOptions(HEADINGS)]}
                value={heading ?? ALL}
                onChange={(chosen) => navigation.setParams({ heading: chosen === ALL ? undefined : chosen })}
              />
              <SearchInput label={t('filing.search')} addedBy="uploadDraft" onSearch={setText} />
            </FilterBar>
            <Group isInline>
              <View style={{ maxWidth: '100%' }}>
                <Choice
                  label={t('filing.readBy')}
                  isLabelHidden
                  options={VIEWS.map((value) => ({ value, label: t(`filing.views.${value}`) }))}
                  value={isDraftsOnly ? 'drafts' : (audience ?? ALL)}
                  onChange={show}
                />
              </View>
              {documents.length > 1 && (
                <Button
                  isCompact
                  variant="quiet"
                  label={t('filing.tickAll')}
                  isBusy={query.isFetchingNextPage}
                  onPress={tickAll}
                />
              )}
            </Group>
          </>
        }
        empty={
          Object.values(filters).some(Boolean) ? (
            <NoResults />
          ) : (
            <EmptyState icon={FileText} title={t('documents.emptyTitle')} message={t('filing.deposit.emptyMessage')} />
          )
        }
      />
    </Screen>
  );
}
