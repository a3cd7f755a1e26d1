import { api, pagedList } from '#src/redux/api';

/** @import { StaffMember } from '#domain/schemas/building/managers' */
/** @import { Invitation, InvitationQuery, NewInvitation } from '#domain/schemas/invitations' */
/** @import { MutationEndpoint, PagedEndpoint } from '#src/redux/api' */

// A lot shows whether its owner is invited.
const writes = { invalidatesTags: ['Invitation', 'Building'] };

export const {
  useGetInvitationsInfiniteQuery,
  useCreateInvitationMutation,
  useResendInvitationMutation,
  useRevokeInvitationMutation,
  useGetStaffMembersInfiniteQuery,
  useRemoveStaffMemberMutation,
} = api.enhanceEndpoints({ addTagTypes: ['Invitation', 'Building'] }).injectEndpoints({
  endpoints: (build) => ({
    getInvitations: /** @type {PagedEndpoint<Invitation, InvitationQuery>} */ (
      pagedList(build, {
        query: (params) => ({ url: '/invitations', params }),
        providesTags: ['Invitation'],
        keepUnusedDataFor: 60,
      })
    ),
    createInvitation: /** @type {MutationEndpoint<Invitation, NewInvitation>} */ (
      build.mutation({ query: (body) => ({ url: '/invitations', method: 'POST', body }), ...writes })
    ),
    resendInvitation: /** @type {MutationEndpoint<Invitation, string>} */ (
      build.mutation({ query: (id) => ({ url: `/invitations/${id}/resend`, method: 'POST' }), ...writes })
    ),
    revokeInvitation: /** @type {MutationEndpoint<Invitation, string>} */ (
      build.mutation({ query: (id) => ({ url: `/invitations/${id}/revoke`, method: 'POST' }), ...writes })
    ),
    getStaffMembers: /** @type {PagedEndpoint<StaffMember>} */ (
      pagedList(build, { query: () => ({ url: '/staff/members' }), providesTags: ['Invitation'] })
    ),
    removeStaffMember: /** @type {MutationEndpoint<null, string>} */ (
      build.mutation({ query: (id) => ({ url: `/staff/members/${id}`, method: 'DELETE' }), ...writes })
    ),
  }),
});
