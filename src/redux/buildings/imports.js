import { api } from '#src/redux/api';
import { MONEY_TAGS } from '#src/redux/money/calls';
import { buildingPath } from './buildings';

/** @import { ImportOptions, ImportPreview, ImportRecord, ImportResult } from '#domain/schemas/imports' */
/** @import { PickedFile } from '#src/utils/device/filePicker' */
/** @import { MutationEndpoint, QueryEndpoint } from '#src/redux/api' */

/** @typedef {{ buildingId: string, file: PickedFile, options: ImportOptions }} ImportRequest */

/** @param {string} action */
const upload =
  (action) =>
  (/** @type {ImportRequest} */ { buildingId, file, options }) => ({
    url: `${buildingPath(buildingId)}/${action}`,
    method: 'POST',
    upload: { file, fields: { options: JSON.stringify(options) } },
  });

const writes = { invalidatesTags: ['Building', 'Invitation', ...MONEY_TAGS] };

export const { usePreviewImportMutation, useCommitImportMutation, useGetImportsQuery, useUndoImportMutation } =
  api.injectEndpoints({
    endpoints: (build) => ({
      previewImport: /** @type {MutationEndpoint<ImportPreview, ImportRequest>} */ (
        build.mutation({ query: upload('import/preview') })
      ),
      commitImport: /** @type {MutationEndpoint<ImportResult, ImportRequest>} */ (
        build.mutation({ query: upload('import'), ...writes })
      ),
      getImports: /** @type {QueryEndpoint<{ items: ImportRecord[] }, string>} */ (
        build.query({
          query: (buildingId) => ({ url: `${buildingPath(buildingId)}/imports` }),
          providesTags: ['Building'],
        })
      ),
      undoImport: /** @type {MutationEndpoint<void, string>} */ (
        build.mutation({ query: (id) => ({ url: `/imports/${id}/undo`, method: 'POST' }), ...writes })
      ),
    }),
  });
