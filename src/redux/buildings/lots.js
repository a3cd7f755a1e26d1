import { api, OFFLINE } from '#src/redux/api';

export const { useGetLotQuery } = api.injectEndpoints({
  endpoints: (build) => ({
    getLot: /** @type {import('#src/redux/api').QueryEndpoint<import('#domain/schemas/lots').LotDetail, string>} */ (
      build.query({ query: (lotId) => `/lots/${encodeURIComponent(lotId)}`, providesTags: [OFFLINE] })
    ),
  }),
});
