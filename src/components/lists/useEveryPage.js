import { useEffect } from 'react';

/**
 * Loads a paged query to its end, for a page that acts on the whole list.
 * @param {{ hasNextPage: boolean, isFetching: boolean, isError: boolean, fetchNextPage: () => unknown }} query
 */
export function useEveryPage({ hasNextPage, isFetching, isError, fetchNextPage }) {
  useEffect(
    () => void (hasNextPage && !isFetching && !isError && fetchNextPage()),
    [hasNextPage, isFetching, isError, fetchNextPage],
  );
}
