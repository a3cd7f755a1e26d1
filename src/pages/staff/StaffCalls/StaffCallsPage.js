import xorBy from 'lodash/xorBy';
import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { totalOf } from '../../../../domain/calls';
import { BuildingFilter } from '../../../components/BuildingFilter';
import { Button } from '../../../components/Button';
import { Choice } from '../../../components/Choice';
import { FilterBar } from '../../../components/FilterBar';
import { Group } from '../../../components/Group';
import { itemsOf } from '../../../components/PagedList';
import { Screen } from '../../../components/Screen';
import { SearchInput } from '../../../components/SearchInput';
import { Text } from '../../../components/Text';
import { useGetFirmCallsInfiniteQuery } from '../../../redux/calls';
import { formatMoney } from '../../../utils/format';
import { openPage } from '../../../utils/navigation';
import { CallsTable } from './CallsTable';
import { RecordSheet } from './RecordSheet';
import { StaffCallSheet } from './StaffCallSheet';
import { WithdrawBatchButton } from './WithdrawBatchButton';

/** @import { Call } from '../../../../domain/schemas/calls' */

/** @type {Call[]} */
const NO_CALLS = [];
const SHOWN = /** @type {const} */ (['unpaid', 'all']);

/** @param {import('../../../utils/navigation').PageProps<{ buildingId?: string, lotId?: string, batchId?: string, search?: string }>} props */
export default function StaffCallsPage({ route, navigation }) {
  const { t } = useTranslation();
  const { buildingId, lotId, batchId, search: ownerName } = route.params;
  const isNarrowed = !!(lotId || batchId || ownerName);
  const [typed, setTyped] = useState('');
  const [shown, setShown] = useState(/** @type {(typeof SHOWN)[number]} */ (lotId || batchId ? 'all' : 'unpaid'));
  const [selected, setSelected] = useState(NO_CALLS);
  const [recording, setRecording] = useState(NO_CALLS);
  const [opened, setOpened] = useState(/** @type {Call | null} */ (null));

  const search = ownerName ?? (typed || undefined);
  const query = useGetFirmCallsInfiniteQuery({
    buildingId,
    lotId,
    batchId,
    search,
    unpaid: shown === 'unpaid' || undefined,
  });
  const [first] = itemsOf(query.data);
  const subject = first && (batchId ? first.label : lotId ? t('lots.number', { number: first.lotNumber }) : ownerName);
  const deselect = (/** @type {Call[]} */ calls) =>
    setSelected(selected.filter(({ id }) => !calls.some((call) => call.id === id)));

  const header = (
    <>
      <FilterBar>
        {!isNarrowed && <BuildingFilter buildingId={buildingId} />}
        {!lotId && !ownerName && (
          <SearchInput
            label={t(buildingId || batchId ? 'moneyIn.searchAny' : 'moneyIn.searchReference')}
            onSearch={setTyped}
          />
        )}
        <Choice
          label={t('moneyIn.shown.label')}
          isLabelHidden
          options={SHOWN.map((value) => ({ value, label: t(`moneyIn.shown.${value}`) }))}
          value={shown}
          onChange={setShown}
        />
      </FilterBar>
      {isNarrowed && (
        <Group isInline gap="xs" style={{ justifyContent: 'space-between' }}>
          <Button
            isCompact
            variant="quiet"
            label={t('moneyIn.seeWholeBuilding')}
            onPress={() =>
              navigation.setParams({
                buildingId: buildingId ?? first?.buildingId,
                lotId: undefined,
                batchId: undefined,
                search: undefined,
              })
            }
          />
          {!!batchId && query.data && <WithdrawBatchButton batchId={batchId} onDone={() => setSelected(NO_CALLS)} />}
        </Group>
      )}
    </>
  );

  const selection = selected.length > 0 && (
    <Group isInline>
      <Text variant="strong" role="status" style={{ flexGrow: 1 }}>
        {`${t('payments.callCount', { count: selected.length })} · ${formatMoney(totalOf(selected))}`}
      </Text>
      <Button isCompact variant="quiet" label={t('moneyIn.deselect')} onPress={() => setSelected(NO_CALLS)} />
    </Group>
  );

  return (
    <Screen
      isFullWidth
      scrolls={false}
      title={t('menu.StaffCalls')}
      subtitle={subject ? `${subject} · ${first.buildingName}` : t('moneyIn.howTo')}
      footer={selection}
      action={
        selection ? (
          <Button label={t('moneyIn.record.open')} onPress={() => setRecording(selected)} />
        ) : (
          <Button
            variant="secondary"
            icon={Plus}
            label={t('desk.terms.lotCall')}
            onPress={() => openPage('StaffCallForm', { lotId })}
          />
        )
      }
    >
      <CallsTable
        query={query}
        header={header}
        emptyText={search ? (buildingId || batchId ? 'noMatch' : 'noReference') : shown}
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
