import i18next from 'i18next';
import { isConnectionError } from '../utils/errors';
import { promptForPush, readPushState } from '../utils/push';
import { api } from './api';
import { selectPortal } from './session';

/** @import { PushState } from '../utils/push' */
/** @import { MutationEndpoint, QueryEndpoint } from './api' */
/** @import { CoreState } from './store' */

const hasPush = (/** @type {unknown} */ state) => selectPortal(/** @type {CoreState} */ (state))?.hasPush !== false;

const pushApi = api.enhanceEndpoints({ addTagTypes: ['Push'] }).injectEndpoints({
  endpoints: (build) => ({
    /**
     * Tells the server whether to push to this device, or to send e-mail instead. As a query, it runs again on each
     * return to the app, which is when a change made in the phone's settings shows.
     */
    syncPush: /** @type {QueryEndpoint<PushState['status']>} */ (
      build.query({
        async queryFn(_, { getState }, _options, send) {
          const push = hasPush(getState()) ? await readPushState() : { status: /** @type {const} */ ('unsupported') };
          const url = '/me/push-tokens';
          if (push.status === 'refused') await send({ url, method: 'DELETE' });
          if (push.status !== 'on') return { data: push.status };
          const { error } = await send({ url, method: 'PUT', body: push.device });
          return { data: error && !isConnectionError(error) ? 'failed' : 'on' };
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
