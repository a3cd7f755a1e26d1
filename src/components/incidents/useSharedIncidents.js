import { itemsOf } from '#src/components/lists/PagedList';
import { useRefreshOnReturn } from '#src/components/page/QueryState';
import { useRefetchIfFocused } from '#src/components/page/useRefetchIfFocused';
import { useGetSharedIncidentsInfiniteQuery } from '#src/redux/incidents/sharedIncidents';
import { useUser } from '#src/redux/users/session';

/**
 * The shared incidents of a building, or of all an owner's. An owner's come from the saved list when offline.
 * @param {string} [buildingId]
 */
export function useSharedIncidents(buildingId) {
  const query = useGetSharedIncidentsInfiniteQuery(
    useUser().role === 'staff' ? buildingId : undefined,
    useRefetchIfFocused(),
  );
  useRefreshOnReturn(query);
  return {
    query,
    incidents: itemsOf(query.currentData).filter((item) => !buildingId || item.buildingId === buildingId),
  };
}
