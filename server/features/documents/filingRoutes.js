import { IdParams, NoContent, PageOf } from '#domain/schemas/common.js';
import { Document, DocumentChanges, DocumentIds, Publication, Replacement } from '#domain/schemas/documents.js';
import {
  Count,
  Exemption,
  ExemptionParams,
  Shelves,
  ShelfQuery,
  Standing,
  StandingQuery,
} from '#domain/schemas/filing.js';
import { changeDocument, replaceFile } from './changes.js';
import { publishDrafts, withdrawDocuments } from './publishing.js';
import { listShelves, requireDocument } from './queries.js';
import { visitorOf } from './readers.js';
import { endExemption, exemptHeading, listStandings } from './standing.js';

/** @type {import('#server/features/index.js').Routes} */
export function filingRoutes(app, portal) {
  const { db } = portal;
  const config = /** @type {const} */ ({ access: 'staff' });

  app.patch(
    '/documents/:id',
    {
      config,
      schema: {
        summary: 'Rename, date or move a document, or make it a draft',
        params: IdParams,
        body: DocumentChanges,
        response: { 200: Document },
      },
    },
    ({ user, params, body }) =>
      db.transaction().execute((trx) => changeDocument(trx, portal, user, { ...body, id: params.id })),
  );

  app.post(
    '/documents/:id/file',
    {
      config,
      schema: {
        summary: "Replace a document's file",
        consumes: ['multipart/form-data'],
        params: IdParams,
        querystring: Replacement,
        response: { 200: Document },
      },
    },
    async (request) => {
      const { user, params, query } = request;
      await replaceFile(portal, request, { ...query, id: params.id });
      return requireDocument(db, visitorOf(portal, user), params.id);
    },
  );

  app.post(
    '/documents/publish',
    {
      config,
      schema: {
        summary: 'Publish drafts, with one notice a person or none',
        body: Publication,
        response: { 200: Count },
      },
    },
    ({ body }) => db.transaction().execute((trx) => publishDrafts(trx, portal, body)),
  );

  app.post(
    '/documents/withdraw',
    {
      config,
      schema: { summary: 'Withdraw documents, with one notice a person', body: DocumentIds, response: { 200: Count } },
    },
    ({ user, body }) => db.transaction().execute((trx) => withdrawDocuments(trx, portal, user, body.documentIds)),
  );

  app.get(
    '/document-headings',
    {
      schema: {
        summary: 'Count documents by audience, heading and year',
        querystring: ShelfQuery,
        response: { 200: Shelves },
      },
    },
    ({ user, query }) => listShelves(db, visitorOf(portal, user), query),
  );

  app.get(
    '/document-standings',
    {
      schema: {
        summary: 'Where buildings stand against the 18 headings, for staff and their council',
        querystring: StandingQuery,
        response: { 200: PageOf(Standing) },
      },
    },
    ({ user, query }) => listStandings(db, visitorOf(portal, user), query),
  );

  app.put(
    '/buildings/:id/exemptions/:heading',
    {
      config,
      schema: {
        summary: 'Mark a heading as not applying',
        params: ExemptionParams,
        body: Exemption,
        response: { 204: NoContent },
      },
    },
    async ({ params: { id, heading }, body: { reason } }, reply) => {
      await exemptHeading(db, { buildingId: id, heading, reason });
      return reply.status(204).send(null);
    },
  );

  app.delete(
    '/buildings/:id/exemptions/:heading',
    {
      config,
      schema: { summary: 'Make a heading apply again', params: ExemptionParams, response: { 204: NoContent } },
    },
    async ({ params: { id, heading } }, reply) => {
      await endExemption(db, { buildingId: id, heading });
      return reply.status(204).send(null);
    },
  );
}
