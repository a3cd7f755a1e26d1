import isEqual from 'lodash/isEqual.js';
import pick from 'lodash/pick.js';
import { Conflict } from './errors.js';

/** @returns {Record<string, unknown>} */
const asShown = (/** @type {object} */ record) => JSON.parse(JSON.stringify(record));

/**
 * Refuses a write whose author saw values that the record no longer has. Call it once the record is locked.
 * @param {object} record With the API's names and values.
 * @param {object | undefined} seen
 * @param {{ wanted?: object, code?: string }} [options] `wanted` is what the write would leave. A field that has that
 *   value already is no obstacle, so that a write whose reply was lost can be sent again.
 */
export function assertAsSeen(record, seen = {}, { wanted = {}, code = 'changed_meanwhile' } = {}) {
  const [now, before, after] = [record, seen, wanted].map(asShown);
  const changed = Object.keys(before).filter(
    (name) => !isEqual(now[name], before[name]) && !isEqual(now[name], after[name]),
  );
  if (changed.length === 0) return;
  throw new Conflict(code, `Changed since it was read: ${changed.join(', ')}.`, { current: pick(now, changed) });
}
