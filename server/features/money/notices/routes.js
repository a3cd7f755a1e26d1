import { NoticesQuery } from '#domain/schemas/money/callBatches.js';
import { IdParams, PageOf } from '#domain/schemas/common.js';
import {
  Notice,
  NoticeChanges,
  NoticeProgress,
  NoticeQuery,
  Pile,
  PileQuery,
  Posting,
} from '#domain/schemas/money/notices.js';
import { scopeOf } from '#server/features/buildings/index.js';
import { getBatch } from '#server/features/money/batches/batches.js';
import { sendFile } from '#server/http/files.js';
import { getPile, postPile, setPosted } from './pile.js';
import { printBatchNotices, printCallNotice, printNotice, printPile } from './printing.js';
import { getProgress, listNotices } from './queries.js';

/** @type {import('#server/features/index.js').Routes} */
export function noticeRoutes(app, portal) {
  const { db } = portal;
  const config = /** @type {const} */ ({ access: 'staff' });

  app.get(
    '/notices',
    {
      schema: {
        summary: "Notices of calls, newest first, or a batch's by name; a co-owner gets their accounts'",
        querystring: NoticeQuery,
        response: { 200: PageOf(Notice) },
      },
    },
    ({ user, query }) => listNotices(db, user, query, scopeOf(portal, user, query)),
  );

  app.get(
    '/notices/:id/file',
    { schema: { summary: 'A notice as it was sent, as a PDF', params: IdParams } },
    async ({ user, params }, reply) => sendFile(reply, await printNotice(portal, user, params.id)),
  );

  app.patch(
    '/notices/:id',
    {
      config,
      schema: {
        summary: 'Mark a notice as posted, or put it back on the pile',
        params: IdParams,
        body: NoticeChanges,
        response: { 200: Notice },
      },
    },
    ({ user, params, body }) => setPosted(portal, user, { ...body, id: params.id }),
  );

  app.get(
    '/notice-pile',
    {
      config,
      schema: { summary: 'How many notices wait to be posted', querystring: PileQuery, response: { 200: Pile } },
    },
    ({ user, query }) => getPile(db, query.batchId, scopeOf(portal, user, query)),
  );

  app.get(
    '/notice-pile/file',
    { config, schema: { summary: 'The pile as one PDF; its notices then count as printed', querystring: PileQuery } },
    async ({ user, query }, reply) =>
      sendFile(reply, await printPile(portal, query.batchId, scopeOf(portal, user, query))),
  );

  app.post(
    '/notice-pile/posted',
    { config, schema: { summary: 'Mark the printed notices as posted', body: Posting, response: { 200: Pile } } },
    ({ user, body }) => postPile(portal, body, scopeOf(portal, user, body)),
  );

  app.get(
    '/call-batches/:id/notice-progress',
    {
      config,
      schema: { summary: "How far a batch's notices have got", params: IdParams, response: { 200: NoticeProgress } },
    },
    async ({ params }) => getProgress(db, await getBatch(db, params.id)),
  );

  app.get(
    '/call-batches/:id/notices',
    { config, schema: { summary: "A batch's notices as one PDF", params: IdParams, querystring: NoticesQuery } },
    async ({ user, params, query }, reply) =>
      sendFile(reply, await printBatchNotices(portal, user, { ...query, batchId: params.id })),
  );

  app.get(
    '/calls/:id/notice',
    {
      schema: {
        summary: 'The notice that announced a call, as a PDF; without the whole account, that of the call alone',
        params: IdParams,
      },
    },
    async ({ user, params }, reply) => sendFile(reply, await printCallNotice(portal, user, params.id)),
  );
}
