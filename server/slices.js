// Copying a long list to or from a thread, in one go, would hold up every request.
import { setImmediate as letRequestsIn } from 'node:timers/promises';
import { deserialize, serialize } from 'node:v8';
import chunk from 'lodash/chunk.js';
import isPlainObject from 'lodash/isPlainObject.js';

const ITEMS_PER_SLICE = 500;
/** How deep in a value a long list is looked for. */
const DEPTH = 4;
const SLICES = '#slices';

/**
 * @param {any} value
 * @param {(part: any) => Promise<unknown>} change
 */
async function changeParts(value, change) {
  if (!Array.isArray(value) && !isPlainObject(value)) return value;
  const entries = [];
  for (const [key, part] of Object.entries(value)) {
    entries.push([key, part && typeof part === 'object' ? await change(part) : part]);
  }
  return Array.isArray(value) ? entries.map(([, part]) => part) : Object.fromEntries(entries);
}

/**
 * The value with its long lists as bytes, which cost next to nothing to post.
 * @param {unknown} value
 * @returns {Promise<any>}
 */
export async function slice(value, depth = DEPTH) {
  if (!Array.isArray(value) || value.length <= ITEMS_PER_SLICE) {
    return depth === 0 ? value : changeParts(value, (part) => slice(part, depth - 1));
  }
  const slices = [];
  for (const items of chunk(value, ITEMS_PER_SLICE)) {
    slices.push(serialize(items));
    await letRequestsIn();
  }
  return { [SLICES]: slices };
}

/**
 * @param {any} value From `slice`.
 * @returns {Promise<any>}
 */
export async function unslice(value, depth = DEPTH) {
  if (!value?.[SLICES]) return depth === 0 ? value : changeParts(value, (part) => unslice(part, depth - 1));
  const items = [];
  for (const bytes of value[SLICES]) {
    items.push(...deserialize(bytes));
    await letRequestsIn();
  }
  return items;
}
