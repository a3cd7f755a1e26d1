/**
 * One item for each key, in the order first met. For Home's code, to which lodash's `uniqBy` would add 6 kB.
 * @type {<Item>(items: Item[], keyOf: (item: Item) => unknown) => Item[]}
 */
export const oneForEach = (items, keyOf) => [...new Map(items.map((item) => [keyOf(item), item])).values()];
