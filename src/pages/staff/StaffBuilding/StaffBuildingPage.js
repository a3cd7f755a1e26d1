import FileUp from 'lucide-react-native/icons/file-up';
import Pencil from 'lucide-react-native/icons/pencil';
import Plus from 'lucide-react-native/icons/plus';
import ReceiptEuro from 'lucide-react-native/icons/receipt-euro';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/Button';
import { EmptyState } from '../../../components/EmptyState';
import { FilterBar } from '../../../components/FilterBar';
import { Group } from '../../../components/Group';
import { IconButton } from '../../../components/IconButton';
import { AccessBadge, LotRow, ownerOf } from '../../../components/LotRow';
import { NoResults } from '../../../components/NoResults';
import { dataOf, PendingState, useRefreshOnReturn } from '../../../components/QueryState';
import { Screen } from '../../../components/Screen';
import { SearchInput } from '../../../components/SearchInput';
import { SectionTitle } from '../../../components/Section';
import { Table } from '../../../components/Table';
import { useGetBuildingLotsInfiniteQuery, useGetBuildingQuery } from '../../../redux/buildings';
import { formatFloor, formatNumber } from '../../../utils/format';
import { openPage } from '../../../utils/navigation';
import { BuildingSummary } from './BuildingSummary';

/** @param {import('../../../utils/navigation').PageProps<{ buildingId: string }>} props */
export default function StaffBuildingPage({ route }) {
  const { t } = useTranslation();
  const { buildingId } = route.params;
  const [text, setText] = useState('');
  const query = useGetBuildingQuery(buildingId);
  const lots = useGetBuildingLotsInfiniteQuery({ buildingId, q: text || undefined });
  useRefreshOnReturn(query);
  const building = dataOf(query);
  const open = (/** @type {string} */ page) => () => openPage(page, { buildingId });

  if (!building) {
    return (
      <Screen title={t('desk.terms.building')} isFullWidth>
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
          label={t('desk.building.importShort')}
          spokenLabel={t('desk.building.import')}
          onPress={open('StaffImport')}
        />
      )}
      <Button
        isCompact
        variant="quiet"
        icon={Plus}
        label={t('common.add')}
        spokenLabel={t('desk.building.addLot')}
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
      tools={<IconButton icon={Pencil} label={t('desk.building.editTitle')} onPress={open('StaffBuildingForm')} />}
      action={
        hasLots ? (
          <Button icon={ReceiptEuro} label={t('desk.terms.newCall')} onPress={open('StaffCallBatchForm')} />
        ) : (
          <Button icon={FileUp} label={t('desk.building.import')} onPress={open('StaffImport')} />
        )
      }
    >
      <Table
        query={lots}
        header={
          <>
            <BuildingSummary building={building} />
            <SectionTitle
              title={hasLots ? t('desk.buildings.lotCount', { count: building.lotCount }) : t('desk.terms.lots')}
              action={lotButtons}
            />
            {hasLots && (
              <FilterBar>
                <SearchInput label={t('desk.building.searchLots')} onSearch={setText} />
              </FilterBar>
            )}
          </>
        }
        columns={[
          { title: t('lots.label'), render: ({ number }) => number },
          { title: t('desk.terms.owner'), flex: 4, render: ownerOf },
          { title: t('desk.lot.type'), flex: 2, render: ({ type }) => t(`lots.types.${type}`) },
          { title: t('desk.lot.floor'), flex: 2, render: ({ floor }) => (floor === null ? '' : formatFloor(floor)) },
          { title: t('desk.lot.shares'), flex: 1.5, align: 'right', render: ({ shares }) => formatNumber(shares) },
          { title: t('desk.lot.access'), flex: 2, render: ({ access }) => <AccessBadge access={access} /> },
        ]}
        onPressRow={({ id }) => openPage('StaffLot', { lotId: id })}
        renderNarrow={(lot) => <LotRow lot={lot} detail={t('desk.lot.shareCount', { count: lot.shares })} />}
        empty={
          text ? (
            <NoResults />
          ) : (
            <EmptyState icon={FileUp} title={t('desk.building.noLots')} message={t('desk.building.noLotsMessage')} />
          )
        }
      />
    </Screen>
  );
}
