import { IdParams, PageOf } from '#domain/schemas/common.js';
import {
  Incident,
  IncidentChanges,
  IncidentQuery,
  NewIncident,
  NewPhoto,
  PhotoParams,
  PhotoQuery,
} from '#domain/schemas/incidents.js';
import { scopeOf } from '#server/features/buildings/index.js';
import { sendFile } from '#server/http/files.js';
import { fileIncident, moveIncident } from './lifecycle.js';
import { addPhoto, requirePhoto } from './photos.js';
import { listIncidents, requireIncident } from './queries.js';

/** @import { App } from '#server/http/fastify.js' */
/** @import { Portal } from '#server/portal.js' */

/** @param {App} app @param {Portal} portal */
export function incidentRoutes(app, portal) {
  app.get(
    '/incidents',
    {
      schema: {
        summary: "A co-owner's incidents, or the staff's queue, urgent and oldest first",
        querystring: IncidentQuery,
        response: { 200: PageOf(Incident) },
      },
    },
    ({ user, query }) => listIncidents(portal.db, user, query, scopeOf(portal, user, query)),
  );

  app.post(
    '/incidents',
    {
      schema: {
        summary: 'Report an incident or ask a question; staff enter one for a lot or a building',
        body: NewIncident,
        response: { 201: Incident },
      },
    },
    async ({ user, body }, reply) => reply.status(201).send(await fileIncident(portal, user, body)),
  );

  app.get(
    '/incidents/:id',
    { schema: { summary: 'One incident', params: IdParams, response: { 200: Incident } } },
    ({ user, params }) => requireIncident(portal.db, user, params.id),
  );

  app.patch(
    '/incidents/:id',
    {
      schema: {
        summary: "Change an incident's status",
        params: IdParams,
        body: IncidentChanges,
        response: { 200: Incident },
      },
    },
    ({ user, params, body }) => moveIncident(portal, user, params.id, body),
  );

  app.post(
    '/incidents/:id/photos',
    {
      config: { access: 'coowner' },
      schema: {
        summary: 'Add a photo: JPEG, PNG or WebP, up to 10 MB, three at most',
        consumes: ['multipart/form-data'],
        params: IdParams,
        querystring: NewPhoto,
        response: { 201: Incident },
      },
    },
    async (request, reply) => {
      const incident = await addPhoto(portal, request, { incidentId: request.params.id, id: request.query.id });
      return reply.status(201).send(incident);
    },
  );

  app.get(
    '/incidents/:id/photos/:photoId',
    { schema: { summary: 'A photo or its thumbnail, as JPEG', params: PhotoParams, querystring: PhotoQuery } },
    async ({ user, params, query }, reply) => {
      const photo = await requirePhoto(portal.db, user, params);
      const body = await portal.storage.read(query.size === 'thumbnail' ? photo.thumbnailFileKey : photo.fileKey);
      reply.headers({ 'cache-control': 'private, max-age=3600', vary: 'authorization, cookie' });
      return sendFile(reply, { body, fileName: `photo-${photo.position + 1}.jpg`, contentType: 'image/jpeg' });
    },
  );
}
