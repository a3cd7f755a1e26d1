import { useSelector } from 'react-redux';

/** @import { Page } from '#domain/schemas/common' */

/**
 * Until a record's own query answers, and for good when offline, gives the copy of it that a list holds.
 * @template {{ id: string }} Item
 * @template {{ currentData?: Item }} Query
 * @param {Query & { currentData?: Item }} query
 * @param {string} listName The endpoint of a paged list of such records.
 * @param {string | undefined} id
 * @returns {Query}
 */
export function useListedMeanwhile(query, listName, id) {
  const listed = useSelector((/** @type {import('#src/redux/store').State} */ state) =>
    Object.values(state.api.queries)
      .filter((entry) => entry?.endpointName === listName)
      .sort((a, b) => (b?.fulfilledTimeStamp ?? 0) - (a?.fulfilledTimeStamp ?? 0))
      .flatMap((entry) => /** @type {{ pages: Page<Item>[] } | undefined} */ (entry?.data)?.pages ?? [])
      .flatMap((page) => page.items)
      .find((item) => item.id === id),
  );
  return query.currentData ? query : { ...query, currentData: listed };
}
