import { notFound } from '../../http/errors.js';
import { buildingVisibleTo } from './ownership.js';

/**
 * The building, or 404.
 * @param {import('../../db/database.js').Db} db
 * @param {import('./ownership.js').Viewer} user
 * @param {string} id
 */
export const requireBuilding = (db, user, id) =>
  db
    .selectFrom('buildings')
    .select(['id', 'name'])
    .where('id', '=', id)
    .where(buildingVisibleTo(user, 'buildings.id'))
    .executeTakeFirstOrThrow(() => notFound('building'));
