import AsyncStorage from '@react-native-async-storage/async-storage';
import { KEY_PREFIX } from 'redux-persist';
import { accountSlices } from '#src/redux/slices';

/** @import { PersistConfig, PersistedState } from 'redux-persist' */

/** Raise it when a saved reply changes shape: the offline copy is then dropped, while the session and drafts stay. */
export const FORMAT_VERSION = 3;

const LASTING_KEYS = [
  'session',
  'parkedWork',
  ...accountSlices.filter(({ isSaved }) => isSaved).map(({ slice }) => slice.reducerPath),
];

/**
 * State 2 did not record the session's last use, which its newest saved reply dates. It also kept the language of
 * whoever had left.
 * @param {Record<string, any>} saved
 */
function sessionOfState2({ session, offlineCopy }) {
  const askedAt = Object.values(offlineCopy?.queries ?? {}).map(({ startedTimeStamp }) => startedTimeStamp ?? 0);
  const locale = session.endReason ? null : session.locale;
  return { ...session, locale, usedAt: Math.max(0, ...askedAt), grants: [], expiredUserId: null };
}

/** @type {PersistConfig<any>} */
export const persistConfig = {
  key: 'copro',
  version: FORMAT_VERSION,
  storage: AsyncStorage,
  whitelist: [...LASTING_KEYS, 'offlineCopy'],
  async migrate(saved) {
    if (!saved || saved._persist.version === FORMAT_VERSION) return saved;
    const lasting = Object.fromEntries(Object.entries(saved).filter(([key]) => LASTING_KEYS.includes(key)));
    const upgraded = saved._persist.version === 2 ? { ...lasting, session: sessionOfState2(saved) } : lasting;
    return /** @type {PersistedState} */ (upgraded);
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
