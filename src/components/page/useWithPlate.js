import { useCallback } from 'react';

/** @import { Query } from './QueryState' */

/**
 * For a list whose plate has a query of its own: they are refreshed together, and a failure of either shows.
 * @template {Query<unknown>} ListQuery
 * @param {ListQuery} query
 * @param {Query<unknown>} plateQuery
 */
export function useWithPlate(query, { refetch: refetchPlate, error }) {
  const refetchList = query.refetch;
  const refetch = useCallback(() => Promise.all([refetchList(), refetchPlate()]), [refetchList, refetchPlate]);
  return { ...query, refetch, error: query.error ?? error };
}
