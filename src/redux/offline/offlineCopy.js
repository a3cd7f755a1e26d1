import { OFFLINE } from '#src/redux/api';

/** @typedef {ReturnType<typeof import('#src/redux/api').api.reducer>} ApiState */
/** @typedef {{ queries: Record<string, Record<string, unknown>>, mutations: {}, provided: { keys: Record<string, unknown> } }} OfflineCopy */

const MAX_SAVED_PAGES = 2;
// Android cannot read back a stored value above 2 MB, and this one also holds the session and the drafts.
const MAX_SAVED_CHARACTERS = 1_000_000;

/** @type {WeakMap<object, { data: unknown, size: number }>} */
const trimmed = new WeakMap();

/** A reply as it is saved, with its size: a long list keeps only its first pages. */
function trim(/** @type {Record<string, any>} */ reply) {
  let saved = trimmed.get(reply);
  if (!saved) {
    const data = reply.pageParams
      ? { pages: reply.pages.slice(0, MAX_SAVED_PAGES), pageParams: reply.pageParams.slice(0, MAX_SAVED_PAGES) }
      : reply;
    saved = { data, size: JSON.stringify(data).length };
    trimmed.set(reply, saved);
  }
  return saved;
}

/**
 * The replies marked for offline use, most recent first while there is room. One whose refresh is running or has
 * failed is saved as it last was, and every one comes back as stale.
 * @param {ApiState} state
 */
function copyForOffline({ queries, provided }) {
  /** @type {OfflineCopy} */
  const cache = { queries: {}, mutations: {}, provided: { keys: {} } };
  const newestFirst = Object.entries(queries).sort(
    ([, a], [, b]) => (b?.startedTimeStamp ?? 0) - (a?.startedTimeStamp ?? 0),
  );
  let room = MAX_SAVED_CHARACTERS;

  for (const [key, entry] of newestFirst) {
    const tags = provided.keys[/** @type {keyof typeof provided.keys} */ (key)];
    if (!entry?.data || !tags?.some((tag) => tag.type === OFFLINE)) continue;
    const { data, size } = trim(entry.data);
    if (size > room) continue;
    room -= size;
    const { endpointName, originalArgs, requestId, startedTimeStamp } = entry;
    cache.queries[key] = {
      status: 'fulfilled',
      endpointName,
      originalArgs,
      requestId,
      startedTimeStamp,
      fulfilledTimeStamp: 1,
      data,
    };
    cache.provided.keys[key] = tags;
  }
  return cache;
}

/** @param {OfflineCopy} a @param {OfflineCopy} b */
const holdSameReplies = ({ queries: a }, { queries: b }) =>
  Object.keys({ ...a, ...b }).every((key) => a[key]?.data === b[key]?.data);

/**
 * Saving writes every reply out again, so a refresh that brings nothing new must leave the copy as it is.
 * @param {OfflineCopy | null} copy
 * @param {ApiState} state
 */
export function updateOfflineCopy(copy, state) {
  const next = copyForOffline(state);
  return copy && holdSameReplies(copy, next) ? copy : next;
}
