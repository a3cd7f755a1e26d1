import { IdParams, NoContent, PageOf, PageQuery } from '#domain/schemas/common.js';
import { Assignment, EntryCorrection, Incident, IncidentNote, NewNote, NoteParams } from '#domain/schemas/incidents.js';
import { requireIncident } from '#server/features/incidents/queries.js';
import { assign } from './assigning.js';
import { correctEntry } from './correcting.js';
import { addNote, deleteNote, listNotes } from './notes.js';

/** @type {import('#server/features/index.js').Routes} */
export function staffIncidentRoutes(app, portal) {
  const { db } = portal;
  const config = /** @type {const} */ ({ access: 'staff' });

  app.patch(
    '/incidents/:id/entry',
    {
      config,
      schema: {
        summary: 'Correct an incident that staff entered, or remove who reported it',
        params: IdParams,
        body: EntryCorrection,
        response: { 200: Incident },
      },
    },
    ({ user, params, body }) =>
      db.transaction().execute((trx) => correctEntry(trx, portal, user, { ...body, id: params.id })),
  );

  app.post(
    '/incidents/:id/assign',
    {
      config,
      schema: {
        summary: 'Give an incident to a colleague, or back to everyone',
        params: IdParams,
        body: Assignment,
        response: { 200: Incident },
      },
    },
    ({ user, params, body }) =>
      db.transaction().execute((trx) => assign(trx, portal, user, { ...body, id: params.id })),
  );

  app.get(
    '/incidents/:id/notes',
    {
      config,
      schema: {
        summary: "Staff's private notes, newest first",
        params: IdParams,
        querystring: PageQuery({}),
        response: { 200: PageOf(IncidentNote) },
      },
    },
    async ({ user, params, query }) => {
      await requireIncident(db, user, params.id);
      return listNotes(db, params.id, query);
    },
  );

  app.post(
    '/incidents/:id/notes',
    {
      config,
      schema: { summary: 'Add a private note', params: IdParams, body: NewNote, response: { 201: IncidentNote } },
    },
    async ({ user, params, body }, reply) =>
      reply.status(201).send(await db.transaction().execute((trx) => addNote(trx, portal, user, params.id, body))),
  );

  app.delete(
    '/incidents/:id/notes/:noteId',
    { config, schema: { summary: 'Delete a private note', params: NoteParams, response: { 204: NoContent } } },
    async ({ params }, reply) => {
      await deleteNote(db, params);
      return reply.status(204).send(null);
    },
  );
}
