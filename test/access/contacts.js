import { contactFields } from '#test/support/records.js';

const addContact = ({ staff, lot }) => staff.ok.post('/contacts', contactFields({ buildingId: lot.buildingId }));
const onContact = (allow, json) => ({
  allow,
  request: async (world) => ({ path: `/contacts/${(await addContact(world)).id}`, json }),
});

export default {
  'GET /contacts': {
    allow: 'signedIn',
    async request(world) {
      await addContact(world);
      return { path: `/contacts?buildingId=${world.lot.buildingId}` };
    },
  },
  'POST /contacts': { allow: 'staff', request: () => ({ path: '/contacts', json: contactFields() }) },
  'GET /contacts/{id}': onContact('building'),
  'PATCH /contacts/{id}': onContact('staff', { hours: '8 h – 12 h' }),
  'DELETE /contacts/{id}': onContact('staff'),
};
