import { createApi } from '@reduxjs/toolkit/query/react';
import { REHYDRATE } from 'redux-persist';
import { baseQuery } from './baseQuery';

/** @import { EndpointBuilder, InfiniteQueryDefinition, MutationDefinition, QueryDefinition, TagDescription } from '@reduxjs/toolkit/query' */
/** @import { Page } from '#domain/schemas/common' */

/**
 * @template Result, [Arg=void]
 * @typedef {QueryDefinition<Arg, typeof baseQuery, string, Result, 'api'>} QueryEndpoint
 */
/**
 * @template Result, [Arg=void]
 * @typedef {MutationDefinition<Arg, typeof baseQuery, string, Result, 'api'>} MutationEndpoint
 */
/**
 * @template Item, [Arg=void]
 * @typedef {InfiniteQueryDefinition<Arg, string, typeof baseQuery, string, Page<Item>, 'api'>} PagedEndpoint
 */

/** A query that provides this tag is saved on the device. Never give it to one that holds a token. */
export const OFFLINE = 'Offline';

/** A hook's option, for a part that shows or keeps what another part asks for. It asks only if there is no copy. */
export const AS_LOADED = { refetchOnMountOrArgChange: false };

/** Each resource's file adds its endpoints, and declares its own tags with `enhanceEndpoints`. */
export const api = createApi({
  baseQuery,
  tagTypes: /** @type {string[]} */ ([OFFLINE, 'Home']),
  // Restored entries take this default, since their endpoints may not be loaded yet. Searches set a shorter one.
  keepUnusedDataFor: Infinity,
  refetchOnMountOrArgChange: true,
  refetchOnFocus: true,
  refetchOnReconnect: true,
  extractRehydrationInfo: (action) =>
    action.type === REHYDRATE
      ? /** @type {Record<string, any> | undefined} */ (action.payload)?.offlineCopy
      : undefined,
  endpoints: () => ({}),
});

/**
 * An endpoint for a list that the server pages as `{items, next}`.
 * @template Item, Arg
 * @param {EndpointBuilder<typeof baseQuery, string, 'api'>} build
 * @param {object} list
 * @param {(arg: Arg) => { url: string, params?: object | void }} list.query
 * @param {TagDescription<string>[] | ((reply: unknown, error: unknown, arg: Arg) => TagDescription<string>[])} [list.providesTags]
 * @param {number} [list.keepUnusedDataFor]
 * @returns {PagedEndpoint<Item, Arg>}
 */
export const pagedList = (build, { query, ...options }) =>
  build.infiniteQuery({
    ...options,
    infiniteQueryOptions: { initialPageParam: '', getNextPageParam: (page) => page.next },
    query({ queryArg, pageParam }) {
      const { url, params } = query(queryArg);
      return { url, params: { ...params, cursor: pageParam || undefined } };
    },
  });
