import { IdParams, NoContent, PageOf } from '#domain/schemas/common.js';
import {
  Delivery,
  DocumentRequest,
  DocumentRequestChanges,
  DocumentRequestQuery,
  NewDocumentRequest,
  Rejection,
  Taking,
} from '#domain/schemas/documents.js';
import { scopeOf } from '#server/features/buildings/index.js';
import { answerRequest, deliverRequest, rejectRequest, takeRequest, withdrawAnswer } from './answering.js';
import { editRequest, submitRequest, withdrawRequest } from './asking.js';
import { listRequests, requireRequest } from './queries.js';

/** @type {import('#server/features/index.js').Routes} */
export function requestRoutes(app, portal) {
  const { db } = portal;
  const oneRequest = { params: IdParams, response: { 200: DocumentRequest } };

  app.get(
    '/document-requests',
    {
      schema: {
        summary: 'List document requests',
        querystring: DocumentRequestQuery,
        response: { 200: PageOf(DocumentRequest) },
      },
    },
    ({ user, query }) => listRequests(db, user, query, scopeOf(portal, user, query)),
  );

  app.get(
    '/document-requests/:id',
    { schema: { summary: 'Read a document request', ...oneRequest } },
    ({ user, params }) => requireRequest(db, user, params.id),
  );

  app.post(
    '/document-requests',
    {
      config: { access: 'coowner' },
      schema: { summary: 'Ask for a document', body: NewDocumentRequest, response: { 201: DocumentRequest } },
    },
    async ({ user, body }, reply) =>
      reply.status(201).send(await db.transaction().execute((trx) => submitRequest(trx, portal, user, body))),
  );

  app.patch(
    '/document-requests/:id',
    {
      config: { access: 'coowner' },
      schema: { summary: 'Edit a request that staff have not taken yet', body: DocumentRequestChanges, ...oneRequest },
    },
    ({ user, params, body }) => db.transaction().execute((trx) => editRequest(trx, portal, user, params.id, body)),
  );

  app.delete(
    '/document-requests/:id',
    {
      config: { access: 'coowner' },
      schema: { summary: 'Withdraw an open request', params: IdParams, response: { 204: NoContent } },
    },
    async ({ user, params }, reply) => {
      await db.transaction().execute((trx) => withdrawRequest(trx, portal, user, params.id));
      return reply.status(204).send(null);
    },
  );

  app.post(
    '/document-requests/:id/take',
    { config: { access: 'staff' }, schema: { summary: 'Start work on a request', body: Taking, ...oneRequest } },
    ({ user, params, body }) =>
      db.transaction().execute((trx) => takeRequest(trx, portal, user, { ...body, id: params.id })),
  );

  app.post(
    '/document-requests/:id/deliver',
    {
      config: { access: 'staff' },
      schema: {
        summary: 'Answer a request with a file',
        consumes: ['multipart/form-data'],
        querystring: Delivery,
        ...oneRequest,
      },
    },
    (request) => deliverRequest(portal, request, request.params.id, request.query),
  );

  app.post(
    '/document-requests/:id/answer',
    {
      config: { access: 'staff' },
      schema: { summary: 'Answer a request in words: it is delivered, with no file', body: Rejection, ...oneRequest },
    },
    ({ user, params, body }) =>
      db.transaction().execute((trx) => answerRequest(trx, portal, user, { ...body, id: params.id })),
  );

  app.delete(
    '/document-requests/:id/answer',
    { config: { access: 'staff' }, schema: { summary: 'Withdraw an answer in words', ...oneRequest } },
    ({ user, params }) => db.transaction().execute((trx) => withdrawAnswer(trx, portal, user, params.id)),
  );

  app.post(
    '/document-requests/:id/reject',
    {
      config: { access: 'staff' },
      schema: { summary: 'Reject a request, saying why', body: Rejection, ...oneRequest },
    },
    ({ user, params, body }) =>
      db.transaction().execute((trx) => rejectRequest(trx, portal, user, { ...body, id: params.id })),
  );
}
