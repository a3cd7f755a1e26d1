import { skipToken } from '@reduxjs/toolkit/query';
import xor from 'lodash/xor';
import X from 'lucide-react-native/icons/x';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { IconButton } from '#src/components/basics/IconButton';
import { Note } from '#src/components/basics/Note';
import { Row } from '#src/components/basics/Row';
import { useFormField } from '#src/components/form/useFormField';
import { Matches, pendingName, SearchPicker } from '#src/components/inputs/SearchPicker';
import { useGetStaffLotQuery } from '#src/redux/buildings/buildings';
import { useSearchFirmQuery } from '#src/redux/staffHome';
import { formatLot } from '#src/utils/format';
import { placeAndOwnerOf } from './LotRow';

/** @typedef {Partial<import('#src/components/inputs/Labelled').LabelProps> & { name: string, disabled?: boolean }} LotFieldProps */

/** @param {{ text: string, chosenIds: string[], onChoose: (lotId: string) => void }} props */
function LotMatches({ text, chosenIds, onChoose }) {
  const { t } = useTranslation();
  const query = useSearchFirmQuery(text || skipToken);
  if (!text) return <Note text={t('staff.search.examples')} />;
  const matches = query.data?.lots.map((lot) => ({
    value: lot.id,
    title: formatLot(lot),
    detail: placeAndOwnerOf(lot),
  }));
  return (
    <Matches
      query={query}
      matches={matches}
      hasMore={query.data?.hasMore}
      chosenValues={chosenIds}
      onChoose={onChoose}
    />
  );
}

/**
 * @param {Partial<import('#src/components/inputs/Labelled').LabelProps> & {
 *   chosen?: string, placeholder?: string, disabled?: boolean, chosenIds: string[], onChoose: (lotId: string) => void,
 * }} props
 */
function LotPicker({ label, chosenIds, ...props }) {
  const { t } = useTranslation();
  return (
    <SearchPicker
      {...props}
      label={label ?? t('lots.label')}
      searchLabel={t('staff.search.label')}
      renderMatches={(text, choose) => <LotMatches text={text} chosenIds={chosenIds} onChoose={choose} />}
    />
  );
}

/**
 * Holds the id of any lot of the firm.
 * @param {LotFieldProps} props
 */
export function LotField({ name, ...props }) {
  const { value, onChange, error } = useFormField(name);
  const query = useGetStaffLotQuery(value || skipToken);
  const lot = query.currentData;
  const chosen = lot ? `${formatLot(lot)} · ${placeAndOwnerOf(lot)}` : pendingName(query);
  return (
    <LotPicker {...props} error={error} chosen={value ? chosen : undefined} chosenIds={[value]} onChoose={onChange} />
  );
}

/** @param {{ lotId: string, onRemove: () => void }} props */
function ChosenLot({ lotId, onRemove }) {
  const { t } = useTranslation();
  const query = useGetStaffLotQuery(lotId);
  const lot = query.currentData;
  const title = lot ? formatLot(lot) : pendingName(query);
  return (
    <Row
      title={title}
      detail={lot && placeAndOwnerOf(lot)}
      actions={<IconButton icon={X} color="secondary" label={t('staff.picker.remove', { title })} onPress={onRemove} />}
    />
  );
}

/**
 * Holds a list of lot ids.
 * @param {LotFieldProps} props
 */
export function LotsField({ name, ...props }) {
  const { t } = useTranslation();
  const { value, onChange, error } = useFormField(name);
  /** @type {string[]} */
  const lotIds = value ?? [];
  const toggle = (/** @type {string} */ lotId) => onChange(xor(lotIds, [lotId]));
  return (
    <View>
      <LotPicker {...props} error={error} placeholder={t('staff.picker.addLot')} chosenIds={lotIds} onChoose={toggle} />
      {lotIds.map((lotId) => (
        <ChosenLot key={lotId} lotId={lotId} onRemove={() => toggle(lotId)} />
      ))}
    </View>
  );
}
