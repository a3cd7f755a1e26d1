import { skipToken } from '@reduxjs/toolkit/query';
import { useTranslation } from 'react-i18next';
import { Matches, pendingName, SearchPicker } from '#src/components/inputs/SearchPicker';
import { itemsOf } from '#src/components/lists/PagedList';
import { useGetOwnersInfiniteQuery, useGetStaffOwnerQuery } from '#src/redux/buildings/owners';
import { lotsOf, nameOf } from './ownerLabels';

/** @typedef {{ buildingId: string, exceptIds: string[], value?: string | null, onChoose: (id: string) => void }} Scope */

/** @param {Scope & { text: string }} props */
function OwnerMatches({ buildingId, exceptIds, value, text, onChoose }) {
  const query = useGetOwnersInfiniteQuery({ buildingId, q: text || undefined });
  const matches = itemsOf(query.data)
    .filter(({ id }) => !exceptIds.includes(id))
    .map((owner) => ({ value: owner.id, title: nameOf(owner), detail: lotsOf(owner) }));
  return (
    <Matches
      query={query}
      matches={query.data && matches}
      hasMore={query.hasNextPage}
      chosenValues={value ? [value] : []}
      onChoose={onChoose}
    />
  );
}

/**
 * Picks one of a building's owners.
 * @param {Scope & import('#src/components/inputs/Labelled').LabelProps} props
 */
export function OwnerPicker({ buildingId, exceptIds, value, ...props }) {
  const { t } = useTranslation();
  const query = useGetStaffOwnerQuery(value || skipToken);
  const owner = query.currentData;
  const chosen = owner ? `${nameOf(owner)} · ${lotsOf(owner)}` : pendingName(query);
  return (
    <SearchPicker
      {...props}
      chosen={value ? chosen : undefined}
      searchLabel={t('owners.search')}
      renderMatches={(text, choose) => (
        <OwnerMatches buildingId={buildingId} exceptIds={exceptIds} value={value} text={text} onChoose={choose} />
      )}
    />
  );
}
