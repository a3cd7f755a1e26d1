import { parisDateOf } from '#domain/dates.js';

const BUILDING = {
  name: 'Résidence des Lilas',
  address: '3 rue des Lilas, 75019 Paris',
  managerName: 'Claire Exemple',
  managerPhone: '01 99 00 12 34',
  cardPayee: 'none',
};
const file = { name: 'lots.csv', content: 'Lot;Type;Tantièmes\nA1;Cave;10' };

const staffOnly = (request) => ({ allow: 'staff', request });

/** Earlier ones go, since one that bad input made may cover any day. */
async function newAbsence({ db, staff }) {
  await db.deleteFrom('absences').execute();
  return { userId: staff.user.id, startsOn: '2060-01-01', endsOn: '2060-01-01' };
}

export default {
  'GET /staff/expiring-papers': staffOnly(() => ({ path: '/staff/expiring-papers' })),
  'GET /staff/managers': staffOnly(() => ({ path: '/staff/managers' })),
  'POST /staff/managers': staffOnly(({ staff, lot }) => ({
    path: '/staff/managers',
    json: { buildingIds: [lot.buildingId], addIds: [staff.user.id] },
  })),
  'POST /staff/absences': staffOnly(async (world) => ({ path: '/staff/absences', json: await newAbsence(world) })),
  'DELETE /staff/absences/{id}': staffOnly(async (world) => ({
    path: `/staff/absences/${(await world.staff.ok.post('/staff/absences', await newAbsence(world))).id}`,
  })),
  'GET /staff/home': staffOnly(() => ({ path: '/staff/home' })),
  'GET /staff/search': staffOnly(() => ({ path: '/staff/search?q=exemple' })),
  'GET /buildings': staffOnly(() => ({ path: '/buildings' })),
  'POST /buildings': staffOnly(() => ({ path: '/buildings', json: BUILDING })),
  'GET /buildings/{id}': staffOnly(({ lot }) => ({ path: `/buildings/${lot.buildingId}` })),
  'PATCH /buildings/{id}': staffOnly(({ lot }) => ({ path: `/buildings/${lot.buildingId}`, json: BUILDING })),
  'GET /buildings/{id}/lots': staffOnly(({ lot }) => ({ path: `/buildings/${lot.buildingId}/lots` })),
  'POST /buildings/{id}/lots': staffOnly(({ lot }) => ({
    path: `/buildings/${lot.buildingId}/lots`,
    json: { number: 'A1', type: 'cellar', shares: 10 },
  })),
  'POST /buildings/{id}/import/preview': staffOnly(({ lot }) => ({
    path: `/buildings/${lot.buildingId}/import/preview`,
    file,
  })),
  'POST /buildings/{id}/import': staffOnly(({ lot }) => ({ path: `/buildings/${lot.buildingId}/import`, file })),
  'GET /staff/lots/{id}': staffOnly(({ lot }) => ({ path: `/staff/lots/${lot.id}` })),
  'PATCH /lots/{id}': staffOnly(({ lot }) => ({ path: `/lots/${lot.id}`, json: { shares: 1 } })),
  'DELETE /lots/{id}/owners/{userId}': staffOnly(({ lot, owner }) => ({
    path: `/lots/${lot.id}/owners/${owner.user.id}`,
  })),
  'GET /lots/{id}/sale-preview': staffOnly(({ lot }) => ({ path: `/lots/${lot.id}/sale-preview?saleDate=2027-01-01` })),
  'POST /lots/{id}/sales': staffOnly(({ lot, clock }) => ({
    path: `/lots/${lot.id}/sales`,
    json: { saleDate: parisDateOf(clock.now()), ownerName: 'Zoé Acheteuse' },
  })),
};
