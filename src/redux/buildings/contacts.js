import { api, OFFLINE, pagedList } from '#src/redux/api';

/** @import { Page } from '#domain/schemas/common' */
/** @import { Contact, ContactChanges, NewContact } from '#domain/schemas/contacts' */
/** @import { MutationEndpoint, PagedEndpoint, QueryEndpoint } from '#src/redux/api' */

const PAGE_SIZE = 200;

export const {
  useGetMyContactsQuery,
  useGetContactsInfiniteQuery,
  useGetContactQuery,
  useAddContactMutation,
  useChangeContactMutation,
  useRemoveContactMutation,
} = api.enhanceEndpoints({ addTagTypes: ['Contact'] }).injectEndpoints({
  endpoints: (build) => ({
    // Every page at once: the list must be whole when there is no network to ask for more.
    getMyContacts: /** @type {QueryEndpoint<{ items: Contact[] }>} */ (
      build.query({
        async queryFn(_arg, _api, _options, send) {
          const items = [];
          /** @type {string | undefined} */
          let cursor;
          do {
            const { data, error } = await send({ url: '/contacts', params: { cursor, limit: PAGE_SIZE } });
            if (error) return { error };
            const page = /** @type {Page<Contact>} */ (data);
            items.push(...page.items);
            cursor = page.next ?? undefined;
          } while (cursor);
          return { data: { items } };
        },
        providesTags: [OFFLINE, 'Contact'],
      })
    ),
    getContacts: /** @type {PagedEndpoint<Contact, { buildingId?: string }>} */ (
      pagedList(build, { query: (params) => ({ url: '/contacts', params }), providesTags: ['Contact'] })
    ),
    getContact: /** @type {QueryEndpoint<Contact, string>} */ (
      build.query({ query: (id) => `/contacts/${encodeURIComponent(id)}`, keepUnusedDataFor: 0 })
    ),
    addContact: /** @type {MutationEndpoint<Contact, NewContact>} */ (
      build.mutation({ query: (body) => ({ url: '/contacts', method: 'POST', body }), invalidatesTags: ['Contact'] })
    ),
    changeContact: /** @type {MutationEndpoint<Contact, { id: string } & ContactChanges>} */ (
      build.mutation({
        query: ({ id, ...body }) => ({ url: `/contacts/${id}`, method: 'PATCH', body }),
        invalidatesTags: ['Contact'],
      })
    ),
    removeContact: /** @type {MutationEndpoint<null, string>} */ (
      build.mutation({ query: (id) => ({ url: `/contacts/${id}`, method: 'DELETE' }), invalidatesTags: ['Contact'] })
    ),
  }),
});
