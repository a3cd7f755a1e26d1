import { sql } from 'kysely';
import omit from 'lodash/omit.js';
import { paginate } from '#server/http/paging.js';
import { selectIncidents } from './queries.js';
import { updatesOfIncident } from './shared/queries.js';

const BATCH_SIZE = 100;
const FIRMS_OWN = /** @type {const} */ (['assigneeId', 'assigneeName', 'enteredBy', 'enteredByName', 'noteCount']);

/** @type {import('kysely').RawBuilder<{ authorName: string, body: string, sentAt: string }[]>} */
const MESSAGES = sql`(
  select coalesce(json_agg(json_build_object('authorName', display_name, 'body', body, 'sentAt', sent_at) order by sent_at), '[]')
  from messages join users on users.id = author_id where incident_id = incidents.id)`;

/** @type {import('kysely').RawBuilder<string[]>} */
const PHOTO_KEYS = sql`array(select file_key::text from incident_photos where incident_id = incidents.id order by position)`;

/**
 * Every incident of a building, oldest first, with its updates, messages and photos' keys in storage. It holds one
 * batch at a time. Staff's notes, and who had what, stay with the firm.
 * @param {import('#server/db/database.js').Db} db
 * @param {string} buildingId
 */
export async function* readIncidentsOfBuilding(db, buildingId) {
  const query = selectIncidents(db)
    .select([updatesOfIncident.as('updates'), MESSAGES.as('messages'), PHOTO_KEYS.as('photoKeys')])
    .where('incidents.buildingId', '=', buildingId);
  /** @type {string | undefined} */
  let cursor;
  do {
    const page = await paginate(query, { cursor, limit: BATCH_SIZE }, { by: ['incidents.createdAt', 'incidents.id'] });
    yield* page.items.map((incident) => omit(incident, FIRMS_OWN));
    cursor = page.next ?? undefined;
  } while (cursor);
}
