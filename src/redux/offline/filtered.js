import { OFFLINE } from '#src/redux/api';
import { useIsOnline } from './connection';

/** @import { Page } from '#domain/schemas/common' */

/**
 * The tags of a list that is saved only without these filters. A filtered copy is not refreshed at each start, so it
 * would keep what has since been paid or withdrawn.
 * @param {string} tag
 * @param {string[]} filters
 */
export const savedUnfiltered =
  (tag, filters) =>
  (/** @type {unknown} */ _reply, /** @type {unknown} */ _error, /** @type {Record<string, unknown>} */ arg) =>
    filters.some((name) => arg[name]) ? [tag] : [OFFLINE, tag];

/**
 * Offline, answers a filtered list from the saved whole. If only the start of the whole was saved, the result says
 * that there is more, and is never passed off as empty.
 * @template Item
 * @template {{ currentData?: { pages: Page<Item>[] } }} Query
 * @param {Query} query
 * @param {{ pages: Page<Item>[] } | undefined} whole
 * @param {(item: Item) => boolean} matches
 * @returns {Query}
 */
export function useFilteredOffline(query, whole, matches) {
  if (useIsOnline() || query.currentData || !whole) return query;
  const items = whole.pages.flatMap((page) => page.items).filter(matches);
  const next = whole.pages[whole.pages.length - 1].next;
  if (next && items.length === 0) return query;
  return { ...query, currentData: { pages: [{ items, next }], pageParams: [''] }, hasNextPage: !!next };
}

/** A state hook's option, for a saved list that is of no use online. */
export const useOnlyOffline = () => ({ skip: useIsOnline() });
