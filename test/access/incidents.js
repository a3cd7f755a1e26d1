import { createPhoto, fileIncident, newIncident, shareIncident } from '#test/support/incidents.js';

/** A case on one of the owner's incidents, which staff have shared. */
const onIncident = (allow, prepare) => ({
  allow,
  async request(world) {
    const { id, description } = await fileIncident(world.owner);
    const shared = await shareIncident(world, { id });
    await world.follower?.ok.post(`/shared-incidents/${shared.id}/following`);
    return { hidden: [id, description], ...(await prepare(`/incidents/${id}`, world)) };
  },
});

export default {
  'GET /incidents': onIncident('signedIn', () => ({ path: '/incidents' })),
  'POST /incidents': {
    allow: 'ownerAndStaff',
    request: ({ owner }) => ({ path: '/incidents', json: newIncident(owner) }),
  },
  'GET /incidents/{id}': onIncident('ownerAndStaff', (path) => ({ path })),
  'PATCH /incidents/{id}': onIncident('ownerAndStaff', async (path, { staff }) => {
    await staff.ok.patch(path, { status: 'resolved' });
    return { path, json: { status: 'closed' } };
  }),
  'POST /incidents/{id}/photos': onIncident('owner', async (path) => ({
    path: `${path}/photos`,
    file: await createPhoto(),
  })),
  'GET /incidents/{id}/photos/{photoId}': onIncident('ownerAndStaff', async (path, { owner }) => {
    const { photoUrls } = await owner.ok.upload(`${path}/photos`, await createPhoto());
    return { path: photoUrls[0] };
  }),
  'POST /incidents/{id}/chat': onIncident('ownerAndStaff', (path) => ({ path: `${path}/chat`, json: {} })),
  'GET /incidents/{id}/messages': onIncident('ownerAndStaff', (path) => ({ path: `${path}/messages` })),
  'POST /incidents/{id}/read': onIncident('ownerAndStaff', (path) => ({ path: `${path}/read`, json: {} })),
  'POST /webhooks/chat': {
    allow: 'proof',
    request: () => ({
      path: '/webhooks/chat',
      json: {
        token: 'a guess',
        channel_id: 'a',
        message_id: 'b',
        user_id: 'c',
        timestamp: new Date(),
        text: 'Bonjour',
      },
    }),
  },
};
