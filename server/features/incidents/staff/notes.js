import { randomUUID } from 'node:crypto';
import { noteRules } from '#domain/incidents.js';
import { lockIncident } from '#server/features/incidents/queries.js';
import { isAlreadyCreated } from '#server/http/createOnce.js';
import { assertValid } from '#server/http/errors.js';
import { paginate } from '#server/http/paging.js';

/** @import { NewNote } from '#domain/schemas/incidents.js' */
/** @import { Db } from '#server/db/database.js' */
/** @import { SignedInUser } from '#server/http/fastify.js' */
/** @import { Portal } from '#server/portal.js' */

/** @param {Db} db */
const selectNotes = (db) =>
  db
    .selectFrom('incidentNotes')
    .leftJoin('users', 'users.id', 'incidentNotes.authorId')
    .select(['incidentNotes.id', 'displayName as authorName', 'body', 'incidentNotes.createdAt']);

/** Newest first. @param {Db} db @param {string} incidentId @param {{ cursor?: string, limit?: number }} page */
export const listNotes = (db, incidentId, page) =>
  paginate(selectNotes(db).where('incidentId', '=', incidentId), page, {
    by: ['incidentNotes.createdAt', 'incidentNotes.id'],
    direction: 'desc',
  });

/**
 * Leaves the incident's `updatedAt` alone, which owners see.
 * @param {Db} trx
 * @param {Portal} portal
 * @param {SignedInUser} user
 * @param {string} incidentId
 * @param {NewNote} note
 */
export async function addNote(trx, portal, user, incidentId, { id = randomUUID(), ...given }) {
  assertValid(given, noteRules);
  const body = given.body.trim();
  const read = () => selectNotes(trx).where('incidentNotes.id', '=', id).executeTakeFirstOrThrow();
  const creation = { id, userId: user.id, content: { incidentId, body }, read };
  if (await isAlreadyCreated(trx, { table: 'incidentNotes', creatorColumn: 'authorId', ...creation })) return read();
  await lockIncident(trx, user, incidentId);
  await trx
    .insertInto('incidentNotes')
    .values({ id, incidentId, authorId: user.id, body, createdAt: portal.now() })
    .execute();
  return read();
}

/** @param {Db} db @param {{ id: string, noteId: string }} address */
export async function deleteNote(db, { id, noteId }) {
  await db.deleteFrom('incidentNotes').where('id', '=', noteId).where('incidentId', '=', id).execute();
}
