import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '#src/components/basics/Button';
import { Group } from '#src/components/basics/Group';
import { BuildingFilter } from '#src/components/buildings/BuildingFilter';
import { ownerOf } from '#src/components/buildings/LotRow';
import { Choice } from '#src/components/inputs/Choice';
import { FilterBar } from '#src/components/lists/FilterBar';
import { itemsOf } from '#src/components/lists/PagedList';
import { SearchInput } from '#src/components/lists/SearchInput';
import { Screen } from '#src/components/page/Screen';
import { StaffCallSheet } from '#src/components/till/StaffCallSheet';
import { useGetFirmCallsInfiniteQuery } from '#src/redux/money/calls';
import { openPage } from '#src/utils/navigation';
import { CallsTable } from './CallsTable';

/** @import { Call, CallQuery, Calls } from '#domain/schemas/money/calls' */
/** @typedef {Pick<CallQuery, 'buildingId' | 'lotId' | 'batchId' | 'ownerOf'>} Scope */

const SHOWN = /** @type {const} */ (['unpaid', 'all']);

/** @param {import('#src/utils/navigation').PageProps<'StaffCalls'>} props */
export default function StaffCallsPage({ route, navigation }) {
  const { t } = useTranslation();
  const { buildingId, lotId, batchId, ownerOf: holdingId } = route.params;
  const isNarrowed = !!(lotId || batchId || holdingId);
  const isInBuilding = !!(buildingId || batchId);
  const [search, setSearch] = useState('');
  const [shown, setShown] = useState(/** @type {(typeof SHOWN)[number]} */ (lotId || batchId ? 'all' : 'unpaid'));
  const [opened, setOpened] = useState(/** @type {Call | null} */ (null));

  const query = useGetFirmCallsInfiniteQuery({
    buildingId,
    lotId,
    batchId,
    ownerOf: holdingId,
    search: search || undefined,
    unpaid: shown === 'unpaid' || undefined,
  });
  const [first] = itemsOf(query.data);
  const isTooBroad = /** @type {Calls | undefined} */ (query.currentData?.pages[0])?.isTooBroad;
  const noMatch = isInBuilding ? 'noMatch' : 'noMatchInFirm';
  /** @param {Call} call */
  function subjectOf(call) {
    if (batchId) return call.label;
    return lotId ? t('lots.number', { number: call.lotNumber }) : ownerOf(call);
  }

  const seeWholeBuilding = () =>
    navigation.setParams({
      buildingId: buildingId ?? first?.buildingId,
      lotId: undefined,
      batchId: undefined,
      ownerOf: undefined,
    });

  const header = (
    <FilterBar>
      {!isNarrowed && <BuildingFilter addedBy="issueCall" buildingId={buildingId} />}
      {!lotId && !holdingId && (
        <SearchInput
          addedBy="issueCall"
          label={t(isInBuilding ? 'moneyIn.searchInBuilding' : 'moneyIn.search')}
          onSearch={setSearch}
        />
      )}
      <Group isInline gap="s">
        <Choice
          label={t('moneyIn.shown.label')}
          isLabelHidden
          options={SHOWN.map((value) => ({ value, label: t(`moneyIn.shown.${value}`) }))}
          value={shown}
          onChange={setShown}
        />
        {isNarrowed && (
          <Button isCompact variant="quiet" label={t('moneyIn.seeWholeBuilding')} onPress={seeWholeBuilding} />
        )}
      </Group>
    </FilterBar>
  );

  return (
    <Screen
      isFullWidth
      scrolls={false}
      title={t('menu.StaffCalls')}
      subtitle={isNarrowed && first ? `${subjectOf(first)} · ${first.buildingName}` : undefined}
      action={
        <Button
          variant="secondary"
          icon={Plus}
          label={t('staff.terms.lotCall')}
          onPress={() => openPage('StaffCallForm', { lotId })}
        />
      }
    >
      <CallsTable
        query={query}
        header={header}
        emptyText={isTooBroad ? 'tooBroad' : search ? noMatch : shown}
        onOpen={setOpened}
      />
      {opened && <StaffCallSheet callId={opened.id} known={opened} onClose={() => setOpened(null)} />}
    </Screen>
  );
}
