import { BUILDINGS, NAMED_LOTS } from '#demo/sampleFirm/property.js';

const ownerOf = (lot) => async (api) => `staff/owners/${(await api.ok.get(`/lots/${lot.id}`)).ownerAccountId}`;

export default [
  { name: 'owners', path: `staff/buildings/${BUILDINGS.tilleuls.id}/owners` },
  { name: 'owner', path: ownerOf(NAMED_LOTS.ownerFlat) },
].map((screen) => ({ as: 'manager', ...screen }));
