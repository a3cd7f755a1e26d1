import { skipToken } from '@reduxjs/toolkit/query';
import { useField } from 'react-final-form';
import { useTranslation } from 'react-i18next';
import { useFormField } from '#src/components/form/useFormField';
import { Matches, pendingName, SearchPicker } from '#src/components/inputs/SearchPicker';
import { AS_LOADED } from '#src/redux/api';
import { useGetBuildingQuery, useGetBuildingsInfiniteQuery } from '#src/redux/buildings/buildings';

/**
 * @typedef {Partial<import('#src/components/inputs/Labelled').LabelProps> & { noneLabel?: string, disabled?: boolean }} BuildingProps
 *   With `noneLabel`, "no building" is a choice, and its value is ''.
 */

const BUILDINGS_SHOWN = 50;

/** @param {{ text: string, value: string, noneLabel?: string, onChoose: (id: string) => void }} props */
function BuildingMatches({ text, value, noneLabel, onChoose }) {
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
      chosenValues={[value]}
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
        <BuildingMatches text={text} value={value ?? ''} noneLabel={noneLabel} onChoose={choose} />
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
