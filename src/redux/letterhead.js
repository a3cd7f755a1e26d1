import { api } from './api';

/** @import { Letterhead, LetterheadChanges } from '#domain/schemas/letterhead' */
/** @import { PickedFile } from '#src/utils/device/filePicker' */
/** @import { MutationEndpoint, QueryEndpoint } from './api' */

const tags = ['Letterhead'];

const letterheadApi = api.enhanceEndpoints({ addTagTypes: tags }).injectEndpoints({
  endpoints: (build) => ({
    getLetterhead: /** @type {QueryEndpoint<Letterhead>} */ (
      build.query({ query: () => '/letterhead', providesTags: tags })
    ),
    changeLetterhead: /** @type {MutationEndpoint<Letterhead, LetterheadChanges>} */ (
      build.mutation({ query: (body) => ({ url: '/letterhead', method: 'PATCH', body }), invalidatesTags: tags })
    ),
    setLogo: /** @type {MutationEndpoint<Letterhead, PickedFile>} */ (
      build.mutation({
        query: (file) => ({ url: '/letterhead/logo', method: 'POST', upload: { file } }),
        invalidatesTags: tags,
      })
    ),
    removeLogo: /** @type {MutationEndpoint<Letterhead>} */ (
      build.mutation({ query: () => ({ url: '/letterhead/logo', method: 'DELETE' }), invalidatesTags: tags })
    ),
  }),
});

export const { useGetLetterheadQuery, useChangeLetterheadMutation, useSetLogoMutation, useRemoveLogoMutation } =
  letterheadApi;
