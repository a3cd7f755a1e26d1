// Long work on the main thread, cut so that other requests are answered in between.
import { setImmediate as letRequestsIn } from 'node:timers/promises';

/** A request takes several turns of the event loop, and waits this long in each. */
const TURN_MS = 3;
/** Work on fewer items is over before it matters. */
const ITEMS_AT_ONCE = 100;

/**
 * Like `Array.from(items, change)`.
 * @template Item, Result
 * @param {Iterable<Item>} items
 * @param {(item: Item, index: number) => Result} change
 * @returns {Promise<Result[]>}
 */
export async function mapInTurns(items, change) {
  const results = [];
  // The first break comes early, since the caller may have used up this turn.
  let turnEnd = 0;
  for (const item of items) {
    if (results.length > 0 && results.length % ITEMS_AT_ONCE === 0 && performance.now() >= turnEnd) {
      await letRequestsIn();
      turnEnd = performance.now() + TURN_MS;
    }
    results.push(change(item, results.length));
  }
  return results;
}

/** @type {<Item>(items: Iterable<Item>, work: (item: Item, index: number) => void) => Promise<unknown>} */
export const eachInTurns = (items, work) => mapInTurns(items, (item, index) => void work(item, index));

/**
 * Like lodash's `groupBy`, into a Map, with any number of keys for an item.
 * @template Item
 * @param {Iterable<Item>} items
 * @param {(item: Item) => string[]} keysOf
 */
export async function groupInTurns(items, keysOf) {
  /** @type {Map<string, Item[]>} */
  const groups = new Map();
  await eachInTurns(items, (item) => {
    for (const key of new Set(keysOf(item))) {
      if (!groups.has(key)) groups.set(key, []);
      groups.get(key)?.push(item);
    }
  });
  return groups;
}
