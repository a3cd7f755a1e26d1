import xorBy from 'lodash/xorBy';
import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { totalOf } from '#domain/calls';
import { Button } from '#src/components/basics/Button';
import { Group } from '#src/components/basics/Group';
import { Text } from '#src/components/basics/Text';
import { BuildingFilter } from '#src/components/buildings/BuildingFilter';
import { ownerOf } from '#src/components/buildings/LotRow';
import { Choice } from '#src/components/inputs/Choice';
import { FilterBar } from '#src/components/lists/FilterBar';
import { itemsOf } from '#src/components/lists/PagedList';
import { SearchInput } from '#src/components/lists/SearchInput';
import { Screen } from '#src/components/page/Screen';
import { useGetFirmCallsInfiniteQuery } from '#src/redux/money/calls';
import { formatMoney } from '#src/utils/format';
import { openPage } from '#src/utils/navigation';
import { CallsTable } from './CallsTable';
import { RecordSheet } from './RecordSheet';
import { StaffCallSheet } from './StaffCallSheet';

/** @import { Call, CallQuery, Calls } from '#domain/schemas/calls' */
/** @typedef {Pick<CallQuery, 'buildingId' | 'lotId' | 'batchId' | 'ownerOf'>} Scope */

/** @type {Call[]} */
const NO_CALLS = [];
const SHOWN = /** @type {const} */ (['unpaid', 'all']);

/** @param {import('#src/utils/navigation').PageProps<'StaffCalls'>} props */
export default function StaffCallsPage({ route, navigation }) {
  const { t } = useTranslation();
  const { buildingId, lotId, batchId, ownerOf: holdingId } = route.params;
  const isNarrowed = !!(lotId || batchId || holdingId);
  const isInBuilding = !!(buildingId || batchId);
  const [search, setSearch] = useState('');
  const [shown, setShown] = useState(/** @type {(typeof SHOWN)[number]} */ (lotId || batchId ? 'all' : 'unpaid'));
  const [selected, setSelected] = useState(NO_CALLS);
  const [recording, setRecording] = useState(NO_CALLS);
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
  const deselect = (/** @type {Call[]} */ calls) =>
    setSelected(selected.filter(({ id }) => !calls.some((call) => call.id === id)));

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

  const selection = selected.length > 0 && (
    <Group isInline>
      <View role="status" style={{ flexGrow: 1, flexShrink: 1 }}>
        <Text variant="strong">{`${t('payments.callCount', { count: selected.length })} · ${formatMoney(totalOf(selected))}`}</Text>
        <Text variant="detail" color="secondary" numberOfLines={1}>
          {selected[0].buildingName}
        </Text>
      </View>
      <Button isCompact variant="quiet" label={t('moneyIn.deselect')} onPress={() => setSelected(NO_CALLS)} />
    </Group>
  );

  return (
    <Screen
      isFullWidth
      scrolls={false}
      title={t('menu.StaffCalls')}
      subtitle={isNarrowed && first ? `${subjectOf(first)} · ${first.buildingName}` : t('moneyIn.howTo')}
      footer={selection}
      action={
        selection ? (
          <Button label={t('moneyIn.record.open')} onPress={() => setRecording(selected)} />
        ) : (
          <Button
            variant="secondary"
            icon={Plus}
            label={t('staff.terms.lotCall')}
            onPress={() => openPage('StaffCallForm', { lotId })}
          />
        )
      }
    >
      <CallsTable
        query={query}
        header={header}
        emptyText={isTooBroad ? 'tooBroad' : search ? noMatch : shown}
        selected={selected}
        onToggle={(call) => setSelected(xorBy(selected, [call], 'id'))}
        onOpen={setOpened}
      />
      {opened && (
        <StaffCallSheet
          known={opened}
          onRecord={(call) => setRecording([call])}
          onWithdrawn={(call) => deselect([call])}
          onClose={() => setOpened(null)}
        />
      )}
      {recording.length > 0 && (
        <RecordSheet calls={recording} onRecorded={deselect} onClose={() => setRecording(NO_CALLS)} />
      )}
    </Screen>
  );
}
