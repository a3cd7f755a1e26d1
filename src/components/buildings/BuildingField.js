import { skipToken } from '@reduxjs/toolkit/query';
import xor from 'lodash/xor';
import X from 'lucide-react-native/icons/x';
import { useField } from 'react-final-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { IconButton } from '#src/components/basics/IconButton';
import { Row } from '#src/components/basics/Row';
import { useFormField } from '#src/components/form/useFormField';
import { Matches, pendingName, SearchPicker } from '#src/components/inputs/SearchPicker';
import { AS_LOADED } from '#src/redux/api';
import { useGetBuildingQuery, useGetBuildingsInfiniteQuery } from '#src/redux/buildings/buildings';

/**
 * @typedef {Partial<import('#src/components/inputs/Labelled').LabelProps> & { noneLabel?: string, disabled?: boolean }} BuildingProps
 *   With `noneLabel`, "no building" is a choice, and its value is ''.
 */

const BUILDINGS_SHOWN = 50;

/** @param {{ text: string, chosenIds: string[], noneLabel?: string, onChoose: (id: string) => void }} props */
function BuildingMatches({ text, chosenIds, noneLabel, onChoose }) {
  const query = useGetBuildingsInfiniteQuery({ q: text || undefined, limit: BUILDINGS_SHOWN });
  const none = noneLabel && !text ? [{ value: '', title: noneLabel }] : [];
  const found = query.data?.pages[0].items.map(({ id, name, address }) => ({
    value: id,
    title: name,
    detail: address,
  }));
  return (
    <Matches
      query={query}
      matches={found && [...none, ...found]}
      hasMore={query.hasNextPage}
      chosenValues={chosenIds}
      onChoose={onChoose}
    />
  );
}

/**
 * Picks a building outside a form, as a list's filter does.
 * @param {BuildingProps & { value: string | null | undefined, onChange: (buildingId: string) => void }} props
 */
export function BuildingSelect({ value, onChange, noneLabel, label, ...props }) {
  const { t } = useTranslation();
  const query = useGetBuildingQuery(value || skipToken);
  return (
    <SearchPicker
      {...props}
      label={label ?? t('staff.terms.building')}
      chosen={value ? (query.currentData?.name ?? pendingName(query)) : noneLabel}
      searchLabel={t('staff.buildings.search')}
      renderMatches={(text, choose) => (
        <BuildingMatches text={text} chosenIds={[value ?? '']} noneLabel={noneLabel} onChoose={choose} />
      )}
      onChoose={onChange}
    />
  );
}

/**
 * Holds a building's id.
 * @param {BuildingProps & { name: string }} props
 */
export function BuildingField({ name, ...props }) {
  const { initial } = useField(name, { subscription: { initial: true } }).meta;
  const saved = useGetBuildingQuery(initial || skipToken, AS_LOADED);
  const savedName = initial ? (saved.currentData?.name ?? pendingName(saved)) : props.noneLabel;
  const { value, onChange, error } = useFormField(name, () => savedName);
  return <BuildingSelect {...props} value={value} onChange={onChange} error={error} />;
}

/** @param {{ buildingId: string, onRemove: () => void }} props */
function ChosenBuilding({ buildingId, onRemove }) {
  const { t } = useTranslation();
  const query = useGetBuildingQuery(buildingId, AS_LOADED);
  const title = query.currentData?.name ?? pendingName(query);
  return (
    <Row
      title={title}
      detail={query.currentData?.address}
      actions={<IconButton icon={X} color="secondary" label={t('staff.picker.remove', { title })} onPress={onRemove} />}
    />
  );
}

/**
 * Holds a list of building ids.
 * @param {{ name: string, label: string }} props
 */
export function BuildingsField({ name, label }) {
  const { t } = useTranslation();
  const { value, onChange, error } = useFormField(name);
  /** @type {string[]} */
  const ids = value ?? [];
  const toggle = (/** @type {string} */ id) => onChange(xor(ids, [id]));
  return (
    <View>
      <SearchPicker
        label={label}
        error={error}
        placeholder={t('news.staff.addBuilding')}
        searchLabel={t('staff.buildings.search')}
        renderMatches={(text, choose) => <BuildingMatches text={text} chosenIds={ids} onChoose={choose} />}
        onChoose={toggle}
      />
      {ids.map((id) => (
        <ChosenBuilding key={id} buildingId={id} onRemove={() => toggle(id)} />
      ))}
    </View>
  );
}
