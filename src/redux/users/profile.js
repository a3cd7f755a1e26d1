import { api, OFFLINE } from '#src/redux/api';

/** @import { CodeRequest, Config, NewSession, ProfileChanges, Session, User } from '#domain/schemas/users' */
/** @import { MutationEndpoint, QueryEndpoint } from '#src/redux/api' */

export const accountsApi = api.injectEndpoints({
  endpoints: (build) => ({
    getConfig: /** @type {QueryEndpoint<Config>} */ (build.query({ query: () => '/config', providesTags: [OFFLINE] })),
    checkInvitation: /** @type {QueryEndpoint<{ isLive: boolean }, string>} */ (
      build.query({ query: (token) => ({ url: '/invitations/check', method: 'POST', body: { token } }) })
    ),
    requestCode: /** @type {MutationEndpoint<null, CodeRequest>} */ (
      build.mutation({ query: (body) => ({ url: '/auth/email-codes', method: 'POST', body }) })
    ),
    createSession: /** @type {MutationEndpoint<Session, NewSession>} */ (
      build.mutation({ query: (body) => ({ url: '/auth/session', method: 'POST', body }) })
    ),
    deleteSession: /** @type {MutationEndpoint<null>} */ (
      build.mutation({ query: () => ({ url: '/auth/session', method: 'DELETE' }) })
    ),
    updateProfile: /** @type {MutationEndpoint<User, ProfileChanges>} */ (
      build.mutation({ query: (body) => ({ url: '/me', method: 'PATCH', body }) })
    ),
    acceptInvitation: /** @type {MutationEndpoint<unknown, string>} */ (
      build.mutation({
        query: (token) => ({ url: '/invitations/accept', method: 'POST', body: { token } }),
        invalidatesTags: (_, error) => (error ? [] : [OFFLINE]),
      })
    ),
    checkHealth: /** @type {MutationEndpoint<unknown>} */ (build.mutation({ query: () => '/health' })),
  }),
});

export const { useGetConfigQuery, useCheckInvitationQuery, useUpdateProfileMutation, useAcceptInvitationMutation } =
  accountsApi;
