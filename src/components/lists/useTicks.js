import { useState } from 'react';

/**
 * Which of a list's rows are ticked. A row follows `isProposed` until the person touches it, so the list may refresh.
 * @template {{ id: string }} Item
 * @param {Item[]} items
 * @param {(item: Item) => boolean} isProposed
 */
export function useTicks(items, isProposed) {
  const [touched, setTouched] = useState(/** @type {Record<string, boolean>} */ ({}));
  const isTicked = (/** @type {Item} */ item) => touched[item.id] ?? isProposed(item);
  return {
    ticked: items.filter(isTicked),
    /** Ticks these rows, and unticks the others. @param {Item[]} chosen */
    tickOnly: (chosen) =>
      setTouched(Object.fromEntries([...items.map(({ id }) => [id, false]), ...chosen.map(({ id }) => [id, true])])),
    /** The props of a row's `Toggle`. @param {Item} item */
    tickBoxOf: (item) => ({
      role: /** @type {const} */ ('checkbox'),
      value: isTicked(item),
      onChange: (/** @type {boolean} */ value) => setTouched((earlier) => ({ ...earlier, [item.id]: value })),
    }),
  };
}
