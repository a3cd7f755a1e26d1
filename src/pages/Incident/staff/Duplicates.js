import sortBy from 'lodash/sortBy';
import { useTranslation } from 'react-i18next';
import { isShareable, MAX_ATTACHED_AT_ONCE } from '#domain/incidents';
import { Note } from '#src/components/basics/Note';
import { Section } from '#src/components/basics/Section';
import { Toggle } from '#src/components/inputs/Toggle';
import { itemsOf } from '#src/components/lists/PagedList';
import { useTicks } from '#src/components/lists/useTicks';
import { PendingState } from '#src/components/page/QueryState';
import { useGetIncidentQueueInfiniteQuery } from '#src/redux/incidents/incidents';
import { formatPlace } from '#src/utils/formatPlace';

/** Nothing is added to the list, and ticked, while staff are reading it. */
const ONCE = { refetchOnFocus: false, refetchOnReconnect: false };

/**
 * The building's other incidents in the queue. Those of the same category come first, ticked.
 * @param {import('#domain/schemas/incidents').Incident} incident
 */
export function useDuplicates({ id, buildingId, category }) {
  const query = useGetIncidentQueueInfiniteQuery({ buildingId, limit: MAX_ATTACHED_AT_ONCE }, ONCE);
  const others = itemsOf(query.currentData).filter((other) => other.id !== id && isShareable(other));
  const candidates = sortBy(others, (other) => other.category !== category);
  const { ticked, tickBoxOf } = useTicks(candidates, (other) => other.category === category);
  return { query, candidates, tickBoxOf, incidentIds: ticked.map((other) => other.id) };
}

/** @param {{ duplicates: ReturnType<typeof useDuplicates> }} props */
export function Duplicates({ duplicates: { query, candidates, tickBoxOf } }) {
  const { t } = useTranslation();
  return (
    <Section title={t('incidents.sharing.duplicates')}>
      {!query.currentData && <PendingState query={query} />}
      {query.currentData && candidates.length === 0 && <Note text={t('incidents.sharing.noDuplicates')} />}
      {candidates.map((other) => (
        <Toggle
          key={other.id}
          label={`${t(`incidents.categories.${other.category}`)} · ${formatPlace(other)}`}
          detail={other.description ?? undefined}
          {...tickBoxOf(other)}
        />
      ))}
    </Section>
  );
}
