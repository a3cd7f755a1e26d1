import {
  Announcement,
  AnnouncementChanges,
  AnnouncementFile,
  AnnouncementQuery,
  NewAnnouncement,
} from '#domain/schemas/building/news.js';
import { IdParams, NoContent, PageOf } from '#domain/schemas/common.js';
import { notFound } from '#server/http/errors.js';
import { sendFile } from '#server/http/files.js';
import { correctAnnouncement, publishAnnouncement, withdrawAnnouncement } from './changes.js';
import { receiveFile } from './files.js';
import { printPosters } from './poster.js';
import { listAnnouncements, requireAnnouncement } from './queries.js';

const config = /** @type {const} */ ({ access: 'staff' });

/** @type {import('#server/features/index.js').Routes} */
export function newsRoutes(app, portal) {
  const { db } = portal;

  app.get(
    '/announcements',
    {
      schema: {
        summary: 'List announcements, newest first',
        querystring: AnnouncementQuery,
        response: { 200: PageOf(Announcement) },
      },
    },
    ({ user, query }) => listAnnouncements(db, user, query),
  );

  app.get(
    '/announcements/:id',
    { schema: { summary: 'Read an announcement', params: IdParams, response: { 200: Announcement } } },
    ({ user, params }) => requireAnnouncement(db, user, params.id),
  );

  app.get(
    '/announcements/:id/file',
    { compress: false, schema: { summary: 'Download an announcement’s file', params: IdParams } },
    async ({ user, params }, reply) => {
      const { file } = await requireAnnouncement(db, user, params.id);
      if (!file) throw notFound('file');
      return sendFile(reply, { ...file, body: await portal.storage.read(file.fileKey) });
    },
  );

  app.get(
    '/announcements/:id/poster',
    { config, compress: false, schema: { summary: 'A poster for each building’s hall, as PDF', params: IdParams } },
    async ({ user, params }, reply) =>
      sendFile(reply, await printPosters(portal, await requireAnnouncement(db, user, params.id))),
  );

  app.post(
    '/announcement-files',
    {
      config,
      schema: {
        summary: 'Send a file for an announcement to name',
        consumes: ['multipart/form-data'],
        response: { 201: AnnouncementFile },
      },
    },
    async (request, reply) => reply.status(201).send(await receiveFile(portal, request)),
  );

  app.post(
    '/announcements',
    {
      config,
      schema: {
        summary: 'Publish an announcement to one or several buildings',
        body: NewAnnouncement,
        response: { 201: Announcement },
      },
    },
    async ({ user, body }, reply) =>
      reply.status(201).send(await db.transaction().execute((trx) => publishAnnouncement(trx, portal, user, body))),
  );

  app.patch(
    '/announcements/:id',
    {
      config,
      schema: {
        summary: 'Correct an announcement',
        params: IdParams,
        body: AnnouncementChanges,
        response: { 200: Announcement },
      },
    },
    ({ user, params, body }) =>
      db.transaction().execute((trx) => correctAnnouncement(trx, portal, user, { ...body, id: params.id })),
  );

  app.delete(
    '/announcements/:id',
    { config, schema: { summary: 'Withdraw an announcement', params: IdParams, response: { 204: NoContent } } },
    async ({ user, params }, reply) => {
      await db.transaction().execute((trx) => withdrawAnnouncement(trx, portal, user, params.id));
      return reply.status(204).send(null);
    },
  );
}
