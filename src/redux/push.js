import i18next from 'i18next';
import { promptForPush, readPushState } from '#src/utils/device/push';
import { isConnectionError } from '#src/utils/errors';
import { api } from './api';
import { selectPortal } from './users/session';

/** @import { PushState } from '#src/utils/device/push' */
/** @import { MutationEndpoint, QueryEndpoint } from './api' */
/** @import { CoreState } from './store' */

const hasPush = (/** @type {unknown} */ state) => selectPortal(/** @type {CoreState} */ (state))?.hasPush !== false;

/**
 * @param {PushState} push
 * @param {(request: { url: string, method: string, body?: object }) => unknown} send
 * @returns {Promise<PushState['status']>}
 */
async function tellServer(push, send) {
  if (push.status !== 'on' && push.status !== 'refused') return push.status;
  const request = push.status === 'on' ? { method: 'PUT', body: push.device } : { method: 'DELETE' };
  const { error } = /** @type {{ error?: unknown }} */ (await send({ url: '/me/push-tokens', ...request }));
  // A return from the phone's settings starts no new query while this one runs.
  const latest = await readPushState();
  if (latest.status !== push.status) return tellServer(latest, send);
  return push.status === 'on' && error && !isConnectionError(error) ? 'failed' : push.status;
}

const pushApi = api.enhanceEndpoints({ addTagTypes: ['Push'] }).injectEndpoints({
  endpoints: (build) => ({
    /**
     * Tells the server whether to push to this device, or to send e-mail instead. As a query, it runs again on each
     * return to the app, which is when a change made in the phone's settings shows.
     */
    syncPush: /** @type {QueryEndpoint<PushState['status']>} */ (
      build.query({
        async queryFn(_, { getState }, _options, send) {
          return { data: hasPush(getState()) ? await tellServer(await readPushState(), send) : 'unsupported' };
        },
        providesTags: ['Push'],
      })
    ),
    /** Gives whether the system showed its prompt. */
    promptForPush: /** @type {MutationEndpoint<boolean>} */ (
      build.mutation({
        async queryFn(_, { getState }) {
          if (!hasPush(getState())) return { data: false };
          return { data: await promptForPush(i18next.t('menu.Notifications')).catch(() => false) };
        },
        invalidatesTags: (wasShown) => (wasShown ? ['Push'] : []),
      })
    ),
  }),
});

export const { useSyncPushQuery, usePromptForPushMutation } = pushApi;
