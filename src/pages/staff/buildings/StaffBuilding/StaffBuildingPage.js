import Archive from 'lucide-react-native/icons/archive';
import FileUp from 'lucide-react-native/icons/file-up';
import Pencil from 'lucide-react-native/icons/pencil';
import Plus from 'lucide-react-native/icons/plus';
import ReceiptEuro from 'lucide-react-native/icons/receipt-euro';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '#src/components/basics/Button';
import { EmptyState } from '#src/components/basics/EmptyState';
import { Group } from '#src/components/basics/Group';
import { IconButton } from '#src/components/basics/IconButton';
import { SectionTitle } from '#src/components/basics/Section';
import { AccessBadge, LotRow, ownerOf } from '#src/components/buildings/LotRow';
import { FilterBar } from '#src/components/lists/FilterBar';
import { NoResults } from '#src/components/lists/NoResults';
import { SearchInput } from '#src/components/lists/SearchInput';
import { Table } from '#src/components/lists/Table';
import { dataOf, PendingState, useRefreshOnReturn } from '#src/components/page/QueryState';
import { Screen } from '#src/components/page/Screen';
import { useGetBuildingLotsInfiniteQuery, useGetBuildingQuery } from '#src/redux/buildings/buildings';
import { formatFloor, formatNumber } from '#src/utils/format';
import { openPage } from '#src/utils/navigation';
import { BuildingSummary } from './BuildingSummary';
import { HandOverButton } from './HandOverButton';
import { RemoveBuildingSheet } from './RemoveBuildingSheet';

/** @param {import('#src/utils/navigation').PageProps<'StaffBuilding'>} props */
export default function StaffBuildingPage({ route }) {
  const { t } = useTranslation();
  const { buildingId } = route.params;
  const [text, setText] = useState('');
  const [isRemoving, setIsRemoving] = useState(false);
  const query = useGetBuildingQuery(buildingId);
  const lots = useGetBuildingLotsInfiniteQuery({ buildingId, q: text || undefined });
  useRefreshOnReturn(query);
  const building = dataOf(query);
  const open = (/** @type {import('#src/utils/pageParams').PageName} */ page) => () => openPage(page, { buildingId });

  if (!building) {
    return (
      <Screen title={t('staff.terms.building')} isFullWidth>
        <PendingState query={query} />
      </Screen>
    );
  }

  const hasLots = building.lotCount > 0;
  const lotButtons = (
    <Group isInline gap="xs">
      {hasLots && (
        <Button
          isCompact
          variant="quiet"
          icon={FileUp}
          label={t('staff.building.importShort')}
          spokenLabel={t('staff.building.import')}
          onPress={open('StaffImport')}
        />
      )}
      <Button
        isCompact
        variant="quiet"
        icon={Plus}
        label={t('common.add')}
        spokenLabel={t('staff.building.addLot')}
        onPress={open('StaffLotForm')}
      />
    </Group>
  );

  return (
    <Screen
      title={building.name}
      subtitle={building.address}
      isFullWidth
      scrolls={false}
      tools={
        <>
          {!building.archivedAt && (
            <IconButton icon={Archive} label={t('removals.building.open')} onPress={() => setIsRemoving(true)} />
          )}
          <HandOverButton building={building} />
          <IconButton icon={Pencil} label={t('staff.building.editTitle')} onPress={open('StaffBuildingForm')} />
        </>
      }
      action={
        building.archivedAt ? undefined : hasLots ? (
          <Button icon={ReceiptEuro} label={t('staff.terms.newCall')} onPress={open('StaffCallBatchForm')} />
        ) : (
          <Button icon={FileUp} label={t('staff.building.import')} onPress={open('StaffImport')} />
        )
      }
    >
      <Table
        query={lots}
        header={
          <>
            <BuildingSummary building={building} />
            <SectionTitle
              title={hasLots ? t('staff.buildings.lotCount', { count: building.lotCount }) : t('staff.terms.lots')}
              action={lotButtons}
            />
            {hasLots && (
              <FilterBar>
                <SearchInput
                  addedBy="createLot commitImport"
                  label={t('staff.building.searchLots')}
                  onSearch={setText}
                />
              </FilterBar>
            )}
          </>
        }
        columns={[
          { title: t('lots.label'), render: ({ number }) => number },
          { title: t('staff.terms.owner'), flex: 4, render: ownerOf },
          { title: t('staff.lot.type'), flex: 2, render: ({ type }) => t(`lots.types.${type}`) },
          { title: t('staff.lot.floor'), flex: 2, render: ({ floor }) => (floor === null ? '' : formatFloor(floor)) },
          { title: t('staff.lot.shares'), flex: 1.5, align: 'right', render: ({ shares }) => formatNumber(shares) },
          { title: t('staff.lot.access'), flex: 2, render: ({ access }) => <AccessBadge access={access} /> },
        ]}
        onPressRow={({ id }) => openPage('StaffLot', { lotId: id })}
        renderNarrow={(lot) => <LotRow lot={lot} detail={t('staff.lot.shareCount', { count: lot.shares })} />}
        empty={
          text ? (
            <NoResults />
          ) : (
            <EmptyState icon={FileUp} title={t('staff.building.noLots')} message={t('staff.building.noLotsMessage')} />
          )
        }
      />
      {isRemoving && <RemoveBuildingSheet building={building} onClose={() => setIsRemoving(false)} />}
    </Screen>
  );
}
