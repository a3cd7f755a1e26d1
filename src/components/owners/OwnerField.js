import { skipToken } from '@reduxjs/toolkit/query';
import { useTranslation } from 'react-i18next';
import { useFormField } from '#src/components/form/useFormField';
import { Matches, pendingName, SearchPicker } from '#src/components/inputs/SearchPicker';
import { itemsOf } from '#src/components/lists/PagedList';
import { useGetOwnersInfiniteQuery, useGetStaffOwnerQuery } from '#src/redux/buildings/owners';
import { lotsOf, nameOf } from './ownerLabels';

/** @param {{ buildingId: string, text: string, chosenId?: string, onChoose: (id: string) => void }} props */
function OwnerMatches({ buildingId, text, chosenId, onChoose }) {
  const query = useGetOwnersInfiniteQuery({ buildingId, q: text || undefined });
  return (
    <Matches
      query={query}
      matches={
        query.data && itemsOf(query.data).map((one) => ({ value: one.id, title: nameOf(one), detail: lotsOf(one) }))
      }
      hasMore={query.hasNextPage}
      chosenValues={chosenId ? [chosenId] : []}
      onChoose={onChoose}
    />
  );
}

/**
 * Holds the id of one of a building's owner accounts.
 * @param {import('#src/components/inputs/Labelled').LabelProps & { name: string, buildingId: string }} props
 */
export function OwnerField({ name, buildingId, ...labels }) {
  const { t } = useTranslation();
  const { value, onChange, error } = useFormField(name);
  const query = useGetStaffOwnerQuery(value || skipToken);
  const owner = query.currentData;
  const chosen = owner ? `${nameOf(owner)} · ${lotsOf(owner)}` : pendingName(query);
  return (
    <SearchPicker
      {...labels}
      error={error}
      chosen={value ? chosen : undefined}
      searchLabel={t('owners.search')}
      onChoose={onChange}
      renderMatches={(text, choose) => (
        <OwnerMatches buildingId={buildingId} text={text} chosenId={value} onChoose={choose} />
      )}
    />
  );
}
