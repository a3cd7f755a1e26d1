import AsyncStorage from '@react-native-async-storage/async-storage';
import { createTransform, KEY_PREFIX } from 'redux-persist';
import { statusOf } from '../utils/errors';
import { api, OFFLINE } from './api';
import { accountSlices } from './slices';

/** @import { PersistConfig } from 'redux-persist' */
/** @typedef {ReturnType<typeof api.reducer>} ApiState */

/** Raise it when a saved reply changes shape: the cache is then dropped, while the session and drafts stay. */
export const FORMAT_VERSION = 1;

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
function selectSavedCache({ queries, provided }) {
  const cache = {
    queries: /** @type {Record<string, object>} */ ({}),
    mutations: {},
    provided: { keys: /** @type {Record<string, unknown>} */ ({}) },
  };
  const newestFirst = Object.entries(queries).sort(
    ([, a], [, b]) => (b?.startedTimeStamp ?? 0) - (a?.startedTimeStamp ?? 0),
  );
  let room = MAX_SAVED_CHARACTERS;

  for (const [key, entry] of newestFirst) {
    const tags = provided.keys[/** @type {keyof typeof provided.keys} */ (key)];
    if (!entry?.data || statusOf(entry.error) === 404 || !tags?.some((tag) => tag.type === OFFLINE)) continue;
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

/** @type {PersistConfig<any>} */
export const persistConfig = {
  key: 'copro',
  version: FORMAT_VERSION,
  storage: AsyncStorage,
  whitelist: [
    'session',
    'parkedWork',
    api.reducerPath,
    ...accountSlices.filter(({ isSaved }) => isSaved).map(({ slice }) => slice.reducerPath),
  ],
  transforms: [createTransform(selectSavedCache, null, { whitelist: [api.reducerPath] })],
  async migrate(saved) {
    if (!saved || saved._persist.version === FORMAT_VERSION) return saved;
    const { api: _cache, ...rest } = /** @type {typeof saved & { api?: unknown }} */ (saved);
    return rest;
  },
  // By default, storage that takes over five seconds to read is taken as empty, then overwritten.
  timeout: 0,
};

export const STORAGE_KEY = KEY_PREFIX + persistConfig.key;

/**
 * @param {string} saved What is stored under STORAGE_KEY.
 * @returns {string | undefined}
 */
export const savedUserId = (saved) => JSON.parse(JSON.parse(saved).session).user?.id;
