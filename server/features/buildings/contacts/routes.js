import { IdParams, NoContent, PageOf } from '#domain/schemas/common.js';
import { Contact, ContactChanges, ContactQuery, NewContact } from '#domain/schemas/contacts.js';
import { addContact, changeContact, removeContact } from './changes.js';
import { listContacts, requireContact } from './queries.js';

/** @type {import('#server/features/index.js').Routes} */
export function contactRoutes(app, { db }) {
  app.get(
    '/contacts',
    {
      schema: {
        summary: 'List useful numbers, firm-wide and by building',
        querystring: ContactQuery,
        response: { 200: PageOf(Contact) },
      },
    },
    ({ user, query }) => listContacts(db, user, query),
  );

  app.get(
    '/contacts/:id',
    { schema: { summary: 'Read a contact', params: IdParams, response: { 200: Contact } } },
    ({ user, params }) => requireContact(db, user, params.id),
  );

  app.post(
    '/contacts',
    { config: { access: 'staff' }, schema: { summary: 'Add a contact', body: NewContact, response: { 201: Contact } } },
    async ({ user, body }, reply) =>
      reply.status(201).send(await db.transaction().execute((trx) => addContact(trx, user, body))),
  );

  app.patch(
    '/contacts/:id',
    {
      config: { access: 'staff' },
      schema: {
        summary: 'Change the given fields of a contact',
        params: IdParams,
        body: ContactChanges,
        response: { 200: Contact },
      },
    },
    ({ user, params, body }) => db.transaction().execute((trx) => changeContact(trx, user, params.id, body)),
  );

  app.delete(
    '/contacts/:id',
    {
      config: { access: 'staff' },
      schema: { summary: 'Remove a contact', params: IdParams, response: { 204: NoContent } },
    },
    async ({ params }, reply) => {
      await removeContact(db, params.id);
      return reply.status(204).send(null);
    },
  );
}
