import { createHash } from 'node:crypto';
import { Value } from 'typebox/value';
import { IMPORT_LIMITS } from '#domain/property/imports.js';
import { IdParams, NoContent } from '#domain/schemas/common.js';
import { ImportOptions, ImportPreview, ImportRecords, ImportResult } from '#domain/schemas/imports.js';
import { invalidFields } from '#server/http/errors.js';
import { readUpload } from '#server/http/files.js';
import { inTurnIfLarge } from '#server/tables/inWorker.js';
import { commitImport, previewImport } from './importing.js';
import { listImports } from './records.js';
import { undoImport } from './undo/undo.js';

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
  const { fileName, content, fields } = await readUpload(request, { maxBytes: IMPORT_LIMITS.fileBytes });
  const fileDigest = createHash('sha256').update(content).digest('base64url');
  return { buildingId, fileName, fileDigest, content, options: parseOptions(fields.options ?? '{}') };
}

/** @type {import('#server/features/index.js').Routes} */
export function routes(app, portal) {
  app.post(
    '/buildings/:id/import/preview',
    {
      config: { access: 'staff' },
      schema: {
        summary: 'See how a spreadsheet of lots or balances would be imported',
        description,
        consumes: ['multipart/form-data'],
        params: IdParams,
        response: { 200: ImportPreview },
      },
    },
    async (request) =>
      inTurnIfLarge(await uploadOf(request, request.params.id), (upload) =>
        previewImport(portal, request.user, upload),
      ),
  );

  app.post(
    '/buildings/:id/import',
    {
      config: { access: 'staff' },
      schema: {
        summary: 'Import a spreadsheet of lots or balances, all or nothing',
        description,
        consumes: ['multipart/form-data'],
        params: IdParams,
        response: { 200: ImportResult },
      },
    },
    async (request) =>
      inTurnIfLarge(await uploadOf(request, request.params.id), (upload) => commitImport(portal, request.user, upload)),
  );

  app.get(
    '/buildings/:id/imports',
    {
      config: { access: 'staff' },
      schema: { summary: "List a building's latest imports", params: IdParams, response: { 200: ImportRecords } },
    },
    async (request) => ({ items: await listImports(portal.db, request.params.id) }),
  );

  app.post(
    '/imports/:id/undo',
    {
      config: { access: 'staff' },
      schema: {
        summary: 'Undo an import',
        description: '409 `import_built_on` once something has been built on it, with the `obstacle` in `current`.',
        params: IdParams,
        response: { 204: NoContent },
      },
    },
    async (request, reply) => {
      await undoImport(portal, request.user, request.params.id);
      return reply.code(204).send(null);
    },
  );
}
