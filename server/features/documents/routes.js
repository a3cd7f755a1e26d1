import { IdParams, NoContent, PageOf } from '#domain/schemas/common.js';
import { Document, DocumentQuery, NewDocument } from '#domain/schemas/documents.js';
import { notFound } from '#server/http/errors.js';
import { sendFile } from '#server/http/files.js';
import { publishDocument, withdrawDocuments } from './publishing.js';
import { listDocuments, requireDocument } from './queries.js';
import { visitorOf } from './readers.js';

/** @type {import('#server/features/index.js').Routes} */
export function documentRoutes(app, portal) {
  const { db } = portal;

  app.get(
    '/documents',
    {
      schema: {
        summary: 'List documents, newest first',
        querystring: DocumentQuery,
        response: { 200: PageOf(Document) },
      },
    },
    ({ user, query }) => listDocuments(db, visitorOf(portal, user), query),
  );

  app.get(
    '/documents/:id',
    { schema: { summary: "Read a document's details", params: IdParams, response: { 200: Document } } },
    ({ user, params }) => requireDocument(db, visitorOf(portal, user), params.id),
  );

  app.get(
    '/documents/:id/file',
    { compress: false, schema: { summary: 'Download a document', params: IdParams } },
    async ({ user, params }, reply) => {
      const { fileKey, fileName, contentType, sizeBytes } = await requireDocument(
        db,
        visitorOf(portal, user),
        params.id,
      );
      return sendFile(reply, { body: await portal.storage.read(fileKey), fileName, contentType, sizeBytes });
    },
  );

  app.post(
    '/documents',
    {
      config: { access: 'staff' },
      schema: {
        summary: 'Publish a file to a building, its council or a lot, or keep it as a draft',
        consumes: ['multipart/form-data'],
        querystring: NewDocument,
        response: { 201: Document },
      },
    },
    async (request, reply) => {
      const id = await publishDocument(portal, request, request.query);
      return reply.status(201).send(await requireDocument(db, visitorOf(portal, request.user), id));
    },
  );

  app.delete(
    '/documents/:id',
    {
      config: { access: 'staff' },
      schema: {
        summary: 'Withdraw a document, reopening the request that it answered',
        params: IdParams,
        response: { 204: NoContent },
      },
    },
    async ({ user, params }, reply) => {
      const { count } = await db.transaction().execute((trx) => withdrawDocuments(trx, portal, user, [params.id]));
      if (count === 0) throw notFound('document');
      return reply.status(204).send(null);
    },
  );
}
