import { api } from '#src/redux/api';
import { buildingPath } from './buildings';

/** @import { ImportOptions, ImportPreview, ImportResult } from '#domain/schemas/imports' */
/** @import { PickedFile } from '#src/utils/device/filePicker' */
/** @import { MutationEndpoint } from '#src/redux/api' */

/** @typedef {{ buildingId: string, file: PickedFile, options: ImportOptions }} ImportRequest */

/** @param {string} action */
const upload =
  (action) =>
  (/** @type {ImportRequest} */ { buildingId, file, options }) => ({
    url: `${buildingPath(buildingId)}/${action}`,
    method: 'POST',
    upload: { file, fields: { options: JSON.stringify(options) } },
  });

export const { usePreviewImportMutation, useCommitImportMutation } = api.injectEndpoints({
  endpoints: (build) => ({
    previewImport: /** @type {MutationEndpoint<ImportPreview, ImportRequest>} */ (
      build.mutation({ query: upload('import/preview') })
    ),
    commitImport: /** @type {MutationEndpoint<ImportResult, ImportRequest>} */ (
      build.mutation({ query: upload('import'), invalidatesTags: ['Building', 'Invitation'] })
    ),
  }),
});
