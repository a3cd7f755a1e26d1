import { Type } from 'typebox';
import { BuildingOverview } from '#domain/schemas/building/overview.js';
import { Id, IdParams, NoContent } from '#domain/schemas/common.js';
import { notFound } from '#server/http/errors.js';
import { sendFile } from '#server/http/files.js';
import { getOverview, receivePhoto, replacePhoto, requireVisibleBuilding } from './overview.js';

/** @type {import('#server/features/index.js').Routes} */
export function overviewRoutes(app, portal) {
  app.get(
    '/buildings/:id/overview',
    {
      schema: {
        summary: 'A building as its owners see it: manager, council and photo',
        params: IdParams,
        response: { 200: BuildingOverview },
      },
    },
    ({ user, params }) => getOverview(portal, user, params.id),
  );

  app.get(
    '/buildings/:id/photo',
    {
      schema: {
        summary: 'A building’s photo, as JPEG',
        params: IdParams,
        querystring: Type.Object({ version: Type.Optional(Id) }),
      },
    },
    async ({ user, params }, reply) => {
      const { fileKey } = await requireVisibleBuilding(portal.db, user, params.id);
      if (!fileKey) throw notFound('photo');
      const body = await portal.storage.read(fileKey);
      reply.headers({ 'cache-control': 'private, max-age=3600', vary: 'authorization, cookie' });
      return sendFile(reply, { body, fileName: 'photo.jpg', contentType: 'image/jpeg' });
    },
  );

  app.post(
    '/buildings/:id/photo',
    {
      config: { access: 'staff' },
      schema: {
        summary: 'Set a building’s photo: JPEG, PNG or WebP, up to 10 MB',
        consumes: ['multipart/form-data'],
        params: IdParams,
        response: { 200: BuildingOverview },
      },
    },
    async (request) => {
      await receivePhoto(portal, request, request.params.id);
      return getOverview(portal, request.user, request.params.id);
    },
  );

  app.delete(
    '/buildings/:id/photo',
    {
      config: { access: 'staff' },
      schema: { summary: 'Remove a building’s photo', params: IdParams, response: { 204: NoContent } },
    },
    async ({ params }, reply) => {
      await replacePhoto(portal, params.id, null);
      return reply.status(204).send(null);
    },
  );
}
