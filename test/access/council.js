import { seatOnCouncil } from '#test/support/council.js';
import { createPhoto } from '#test/support/incidents.js';
import { pdfFile } from '#test/support/records.js';

const ofBuilding = (allow, path) => ({
  allow,
  request: ({ lot }) => ({ path: `/buildings/${lot.buildingId}${path}` }),
});
const onSeat = (path, json) => ({
  allow: 'staff',
  async request(world) {
    // The refusals and the success each prepare a seat, and one person cannot have two.
    const { items } = await world.staff.ok.get(`/buildings/${world.lot.buildingId}/council`);
    const seat =
      items.find(({ userId }) => userId === world.owner.user.id) ?? (await seatOnCouncil(world, world.owner));
    return { path: `/council-seats/${seat.id}${path}`, json };
  },
});
const onPhoto = (allow) => ({
  allow,
  async request({ staff, lot }) {
    await staff.ok.upload(`/buildings/${lot.buildingId}/photo`, await createPhoto());
    return { path: `/buildings/${lot.buildingId}/photo` };
  },
});

const NEWS = { title: 'Coupure d’eau au 3e', body: 'De 9 h à 12 h.' };
async function announce({ staff, lot }) {
  const { id: fileId } = await staff.ok.upload('/announcement-files', pdfFile());
  return staff.ok.post('/announcements', { ...NEWS, buildingId: lot.buildingId, fileId });
}
const onNews = (allow, path = '', json = undefined) => ({
  allow,
  request: async (world) => ({ path: `/announcements/${(await announce(world)).id}${path}`, json }),
});

export default {
  'GET /buildings/{id}/overview': ofBuilding('building', '/overview'),
  'GET /buildings/{id}/photo': onPhoto('building'),
  'DELETE /buildings/{id}/photo': onPhoto('staff'),
  'POST /buildings/{id}/photo': {
    allow: 'staff',
    request: async ({ lot }) => ({ path: `/buildings/${lot.buildingId}/photo`, file: await createPhoto() }),
  },

  'GET /buildings/{id}/council': ofBuilding('staff', '/council'),
  'GET /buildings/{id}/council/candidates': ofBuilding('staff', '/council/candidates'),
  'GET /buildings/{id}/council/figures': ofBuilding('council', '/council/figures'),
  'POST /buildings/{id}/council': {
    allow: 'staff',
    request: ({ owner, lot }) => ({ path: `/buildings/${lot.buildingId}/council`, json: { userId: owner.user.id } }),
  },
  'PATCH /council-seats/{id}': onSeat('', { isChair: true }),
  'POST /council-seats/{id}/end': onSeat('/end'),
  'DELETE /council-seats/{id}': onSeat(''),

  'GET /announcements': {
    allow: 'signedIn',
    async request(world) {
      await announce(world);
      return { path: `/announcements?buildingId=${world.lot.buildingId}` };
    },
  },
  'POST /announcements': {
    allow: 'staff',
    request: ({ lot }) => ({ path: '/announcements', json: { ...NEWS, buildingId: lot.buildingId } }),
  },
  'POST /announcement-files': { allow: 'staff', request: () => ({ path: '/announcement-files', file: pdfFile() }) },
  'GET /announcements/{id}': onNews('building'),
  'GET /announcements/{id}/file': onNews('building', '/file'),
  'GET /announcements/{id}/poster': onNews('staff', '/poster'),
  'PATCH /announcements/{id}': onNews('staff', '', { body: 'De 9 h à 17 h.' }),
  'DELETE /announcements/{id}': onNews('staff'),
};
