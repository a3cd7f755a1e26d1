import { jsonArrayFrom } from 'kysely/helpers/postgres';
import omit from 'lodash/omit.js';
import { paginate } from '#server/http/paging.js';
import { selectIncidents } from './queries.js';
import { updatesOfIncident } from './shared/queries.js';

const BATCH_SIZE = 100;
const FIRMS_OWN = /** @type {const} */ (['assigneeId', 'assigneeName', 'enteredBy', 'enteredByName', 'noteCount']);

/**
 * Every incident of a building, oldest first, with its updates, messages and photos' keys in storage. It holds one
 * batch at a time. Staff's notes, and who had what, stay with the firm.
 * @param {import('#server/db/database.js').Db} db
 * @param {string} buildingId
 */
export async function* readIncidentsOfBuilding(db, buildingId) {
  const query = selectIncidents(db)
    .select((eb) => [
      updatesOfIncident.as('updates'),
      jsonArrayFrom(
        eb
          .selectFrom('messages')
          .innerJoin('users', 'users.id', 'messages.authorId')
          .select(['users.displayName as authorName', 'authorRole', 'body', 'sentAt'])
          .whereRef('incidentId', '=', 'incidents.id')
          .orderBy('sentAt'),
      ).as('messages'),
      jsonArrayFrom(
        eb
          .selectFrom('incidentPhotos')
          .select('fileKey')
          .whereRef('incidentId', '=', 'incidents.id')
          .orderBy('position'),
      ).as('photos'),
    ])
    .where('incidents.buildingId', '=', buildingId);
  /** @type {string | undefined} */
  let cursor;
  do {
    const page = await paginate(query, { cursor, limit: BATCH_SIZE }, { by: ['incidents.createdAt', 'incidents.id'] });
    yield* page.items.map((incident) => omit(incident, FIRMS_OWN));
    cursor = page.next ?? undefined;
  } while (cursor);
}
