import { parisDateOf } from '#domain/dates.js';
import { IdParams, NoContent, PageOf, PageQuery } from '#domain/schemas/common.js';
import { DeletionRequest, OwnDeletionRequest } from '#domain/schemas/privacy.js';
import { hasCode } from '#server/disk.js';
import { sendFile } from '#server/http/files.js';
import { completeDeletion, exportOwnData } from './personalData.js';
import { listDeletionRequests, requestDeletion, withdrawDeletionRequest } from './requests.js';

const DEADLOCK = '40P01';
const DELETION_ATTEMPTS = 5;

/**
 * A deletion locks the account last, and a write by that account may have locked it first. PostgreSQL then undoes one
 * of the two, and it is the write that should give way.
 * @param {() => Promise<void>} erase
 * @returns {Promise<void>}
 */
const outlastingDeadlocks = (erase, attemptsLeft = DELETION_ATTEMPTS) =>
  erase().catch((error) => {
    if (attemptsLeft === 1 || !hasCode(error, DEADLOCK)) throw error;
    return outlastingDeadlocks(erase, attemptsLeft - 1);
  });

/** @type {import('#server/features/index.js').Routes} */
export function routes(app, portal) {
  app.get('/me/data', { schema: { summary: 'Download your own data, as a JSON file' } }, async ({ user }, reply) =>
    sendFile(reply, {
      body: JSON.stringify(await exportOwnData(portal, user.id), null, 2),
      fileName: `copro-${parisDateOf(portal.now())}.json`,
      contentType: 'application/json; charset=utf-8',
    }),
  );

  app.post(
    '/me/deletion-request',
    { schema: { summary: 'Ask for your data to be deleted', response: { 200: OwnDeletionRequest } } },
    ({ user }) => requestDeletion(portal, user.id),
  );

  app.delete(
    '/me/deletion-request',
    { schema: { summary: 'Withdraw your deletion request', response: { 204: NoContent } } },
    async ({ user }, reply) => {
      await withdrawDeletionRequest(portal.db, user.id);
      return reply.status(204).send(null);
    },
  );

  app.get(
    '/staff/deletion-requests',
    {
      config: { access: 'staff' },
      schema: {
        summary: 'Deletion requests, nearest deadline first',
        querystring: PageQuery({}),
        response: { 200: PageOf(DeletionRequest) },
      },
    },
    ({ query }) => listDeletionRequests(portal, query),
  );

  app.post(
    '/staff/deletion-requests/:id/complete',
    {
      config: { access: 'staff' },
      schema: { summary: 'Delete the account and its personal data', params: IdParams, response: { 204: NoContent } },
    },
    async ({ params }, reply) => {
      await outlastingDeadlocks(() => completeDeletion(portal, params.id));
      return reply.status(204).send(null);
    },
  );
}
