import { api, OFFLINE } from './api';

export const { useGetLotQuery } = api.injectEndpoints({
  endpoints: (build) => ({
    getLot: /** @type {import('./api').QueryEndpoint<import('../../domain/schemas/lots').LotDetail, string>} */ (
      build.query({ query: (lotId) => `/lots/${encodeURIComponent(lotId)}`, providesTags: [OFFLINE] })
    ),
  }),
});
