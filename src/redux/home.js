import { api, AS_LOADED, OFFLINE } from './api';

/** @import { Home, HomeLot } from '#domain/schemas/home' */

export const homeApi = api.injectEndpoints({
  endpoints: (build) => ({
    getHome: /** @type {import('./api').QueryEndpoint<Home>} */ (
      build.query({ query: () => '/home', providesTags: [OFFLINE, 'Home'] })
    ),
  }),
});

export const { useGetHomeQuery } = homeApi;

/** Keeps Home, and with it the user and the portal's facts, fresh on every page. */
export const useFreshHome = () => void homeApi.endpoints.getHome.useQuerySubscription();

/** @type {HomeLot[]} */
const NO_LOTS = [];

/** All the co-owner's lots with their buildings, from Home's reply: no request of its own, and there offline. */
export const useMyLots = () =>
  useGetHomeQuery(undefined, {
    ...AS_LOADED,
    selectFromResult: ({ data }) => ({ lots: data?.lots ?? NO_LOTS }),
  }).lots;

/** False until Home's reply says so: lots that are still loading are not missing. */
export const useHasNoLot = () =>
  useGetHomeQuery(undefined, {
    ...AS_LOADED,
    selectFromResult: ({ data }) => ({ hasNoLot: data?.lots.length === 0 }),
  }).hasNoLot;

/** Whether Home's one request is out of the way. */
export const useHasHomeSettled = () =>
  useGetHomeQuery(undefined, {
    ...AS_LOADED,
    selectFromResult: ({ data, error }) => ({ hasSettled: !!(data || error) }),
  }).hasSettled;
