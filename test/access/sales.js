import { parisDateOf } from '#domain/dates.js';

const staffOnly = (request) => ({ allow: 'staff', request });

const saleOf = ({ lot, clock }, suffix = '') => ({
  path: `/owner-accounts/${lot.ownerAccountId}/sales${suffix}`,
  json: { lotIds: [lot.id], saleDate: parisDateOf(clock.now()), ownerName: 'Zoé Acheteuse' },
});

async function cancellationPath(world) {
  const { path, json } = saleOf({ ...world, lot: await world.createLot() });
  return `/sales/${(await world.staff.ok.post(path, json)).id}/cancellation`;
}

const neighbourOf = async ({ lot, createLot }) => (await createLot({ buildingId: lot.buildingId })).ownerAccountId;

const mergeOf = (suffix) =>
  staffOnly(async (world) => ({
    path: `/owner-accounts/${world.lot.ownerAccountId}/merges${suffix}`,
    json: { otherIds: [await neighbourOf(world)] },
  }));

const moveOf = (suffix) =>
  staffOnly(({ lot }) => ({ path: `/lots/${lot.id}/move${suffix}`, json: { ownerName: 'Léa Exemple' } }));

export default {
  'POST /owner-accounts/{id}/sales/preview': staffOnly((world) => saleOf(world, '/preview')),
  'POST /owner-accounts/{id}/sales': staffOnly((world) => saleOf(world)),
  'GET /sales': staffOnly(({ lot }) => ({ path: `/sales?lotId=${lot.id}` })),
  'GET /sales/{id}/cancellation': staffOnly(async (world) => ({ path: await cancellationPath(world) })),
  'POST /sales/{id}/cancellation': staffOnly(async (world) => ({ path: await cancellationPath(world), json: {} })),
  'POST /owner-accounts/{id}/merges/preview': mergeOf('/preview'),
  'POST /owner-accounts/{id}/merges': mergeOf(''),
  'POST /lots/{id}/move/preview': moveOf('/preview'),
  'POST /lots/{id}/move': moveOf(''),
  'GET /buildings/{id}/duplicate-owners': staffOnly(({ lot }) => ({
    path: `/buildings/${lot.buildingId}/duplicate-owners`,
  })),
  'POST /buildings/{id}/distinct-owners': staffOnly(async (world) => ({
    path: `/buildings/${world.lot.buildingId}/distinct-owners`,
    json: { ownerAccountIds: [world.lot.ownerAccountId, await neighbourOf(world)] },
  })),
};
