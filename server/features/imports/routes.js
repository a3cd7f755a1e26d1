import { Value } from 'typebox/value';
import { IMPORT_LIMITS } from '#domain/imports.js';
import { IdParams } from '#domain/schemas/common.js';
import { ImportOptions, ImportPreview, ImportResult } from '#domain/schemas/imports.js';
import { invalidFields } from '#server/http/errors.js';
import { readUpload } from '#server/http/files.js';
import { commitImport, previewImport } from './importing.js';

/** @import { FastifyRequest } from 'fastify' */

const description = 'A multipart form: `options` (JSON, optional), then `file` (CSV, tab-separated text or xlsx).';

/** @param {string} json */
function parseOptions(json) {
  try {
    const options = JSON.parse(json);
    Value.Assert(ImportOptions, options);
    return options;
  } catch {
    throw invalidFields({ options: 'invalid' });
  }
}

/**
 * @param {FastifyRequest} request
 * @param {string} buildingId
 */
async function uploadOf(request, buildingId) {
  const { content, fields } = await readUpload(request, { maxBytes: IMPORT_LIMITS.fileBytes });
  return { buildingId, content, options: parseOptions(fields.options ?? '{}') };
}

/** @type {import('#server/features/index.js').Routes} */
export function routes(app, portal) {
  app.post(
    '/buildings/:id/import/preview',
    {
      config: { access: 'staff' },
      schema: {
        summary: 'See how a spreadsheet of lots would be imported',
        description,
        consumes: ['multipart/form-data'],
        params: IdParams,
        response: { 200: ImportPreview },
      },
    },
    async (request) => previewImport(portal, request.user, await uploadOf(request, request.params.id)),
  );

  app.post(
    '/buildings/:id/import',
    {
      config: { access: 'staff' },
      schema: {
        summary: 'Import a spreadsheet of lots, all or nothing',
        description,
        consumes: ['multipart/form-data'],
        params: IdParams,
        response: { 200: ImportResult },
      },
    },
    async (request) => commitImport(portal, request.user, await uploadOf(request, request.params.id)),
  );
}
