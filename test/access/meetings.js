import { meetingFields, pdfFile } from '#test/support/records.js';

const publish = (world) => world.staff.ok.post('/meetings', meetingFields(world, world.lot.buildingId));
const onMeeting = (allow, suffix = '', content) => ({
  allow,
  request: async (world) => ({ path: `/meetings/${(await publish(world)).id}${suffix}`, ...content }),
});

export default {
  'GET /meetings': {
    allow: 'signedIn',
    async request(world) {
      await publish(world);
      return { path: `/meetings?buildingId=${world.lot.buildingId}` };
    },
  },
  'POST /meetings': {
    allow: 'staff',
    request: (world) => ({ path: '/meetings', json: meetingFields(world, world.lot.buildingId) }),
  },
  'GET /meetings/{id}': onMeeting('building'),
  'GET /meetings/{id}/calendar': onMeeting('building', '/calendar'),
  'PATCH /meetings/{id}': onMeeting('staff', '', { json: { location: 'Hall' } }),
  'POST /meetings/{id}/cancel': onMeeting('staff', '/cancel'),
  'POST /meetings/{id}/documents': onMeeting('staff', '/documents', { file: pdfFile() }),
};
