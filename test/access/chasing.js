import { addDays, parisDateOf } from '#domain/dates.js';

const today = ({ clock }) => parisDateOf(clock.now());

async function makeLate(world) {
  const { staff, lot, db } = world;
  const address = { lines: ['3 rue des Essais'], postcode: '75019', city: 'Paris', country: null };
  await db.updateTable('ownerAccounts').set({ address }).where('id', '=', lot.ownerAccountId).execute();
  await staff.ok.post('/calls', {
    lotId: lot.id,
    label: 'Charges',
    amountCents: 100,
    dueDate: addDays(today(world), -9),
  });
  return {
    path: `/buildings/${lot.buildingId}/chase-letters`,
    json: { step: 'demand', owners: [{ id: lot.ownerAccountId }] },
  };
}

const withLetter = (request) => ({
  allow: 'staff',
  async request(world) {
    const { path, json } = await makeLate(world);
    await world.staff.ok.post(path, json);
    const { items } = await world.staff.ok.get(`/chase-letters?ownerAccountId=${world.lot.ownerAccountId}`);
    return request(items[0].id, world);
  },
});
const holdOf = ({ lot }) => `/owner-accounts/${lot.ownerAccountId}/chase-hold`;

export default {
  'GET /buildings/{id}/late-payers': {
    allow: 'staff',
    request: ({ lot }) => ({ path: `/buildings/${lot.buildingId}/late-payers?step=reminder` }),
  },
  'POST /buildings/{id}/chase-letters': { allow: 'staff', request: makeLate },
  'GET /chase-letters': { allow: 'staff', request: () => ({ path: '/chase-letters' }) },
  'GET /chase-letters/pile': withLetter((_id, { lot }) => ({
    path: `/chase-letters/pile?buildingId=${lot.buildingId}`,
  })),
  'GET /chase-letters/{id}/file': withLetter((id) => ({ path: `/chase-letters/${id}/file` })),
  'POST /chase-letters/posted': withLetter((id, world) => ({
    path: '/chase-letters/posted',
    json: { ids: [id], date: today(world) },
  })),
  'POST /chase-letters/{id}/cancel': withLetter((id) => ({ path: `/chase-letters/${id}/cancel` })),
  'GET /owner-accounts/{id}/chase-hold': { allow: 'staff', request: (world) => ({ path: holdOf(world) }) },
  'PUT /owner-accounts/{id}/chase-hold': {
    allow: 'staff',
    request: (world) => ({ path: holdOf(world), json: { reason: 'plan' } }),
  },
};
