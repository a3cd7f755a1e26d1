import { api } from './api';

/** @import { Download } from '#src/utils/device/files' */

export const { useOpenFileMutation } = api.injectEndpoints({
  endpoints: (build) => ({
    openFile: /** @type {import('./api').MutationEndpoint<null, Download & { path: string }>} */ (
      build.mutation({ query: ({ path, ...download }) => ({ url: path, download }) })
    ),
  }),
});
