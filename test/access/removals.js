const staffOnly = (request) => ({ allow: 'staff', request });

async function keyPath({ staff, lot }) {
  await staff.ok.patch(`/lots/${lot.id}`, { keys: [{ name: 'Ascenseur', shares: 10 }] });
  const { keys } = await staff.ok.get(`/buildings/${lot.buildingId}`);
  return `/cost-keys/${keys[0].id}`;
}

const inBuilding = (suffix) => staffOnly(({ lot }) => ({ path: `/buildings/${lot.buildingId}${suffix}` }));

export default {
  'GET /cost-keys/{id}': staffOnly(async (scene) => ({ path: await keyPath(scene) })),
  'PATCH /cost-keys/{id}': staffOnly(async (scene) => ({ path: await keyPath(scene), json: { name: 'Monte-charge' } })),
  'DELETE /cost-keys/{id}': staffOnly(async (scene) => ({ path: await keyPath(scene) })),
  'GET /lots/{id}/removal-preview': staffOnly(({ lot }) => ({ path: `/lots/${lot.id}/removal-preview` })),
  'DELETE /lots/{id}': staffOnly(async ({ createLot }) => ({ path: `/lots/${(await createLot()).id}` })),
  'GET /buildings/{id}/removal-preview': inBuilding('/removal-preview'),
  'DELETE /buildings/{id}': staffOnly(async ({ createLot }) => ({
    path: `/buildings/${(await createLot()).buildingId}`,
  })),
  'GET /buildings/{id}/hand-over': inBuilding('/hand-over'),
  'PUT /buildings/{id}/archive': inBuilding('/archive'),
  'DELETE /buildings/{id}/archive': inBuilding('/archive'),
};
