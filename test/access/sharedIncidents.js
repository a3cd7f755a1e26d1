import { fileIncident, newIncident, shareIncident } from '#test/support/incidents.js';

const NOTE = 'What staff noted on the incident';

/** A case on the shared incident that was made from one of the owner's. */
const onShared = (allow, prepare) => ({
  allow,
  async request(world) {
    const own = await fileIncident(world.owner, { description: 'The words of the first reporter' });
    const shared = await shareIncident(world, own);
    await world.staff.ok.post(`/incidents/${shared.id}/notes`, { body: NOTE });
    const path = `/shared-incidents/${shared.id}`;
    await world.follower?.ok.post(`${path}/following`);
    const hidden = [own.id, own.description, world.owner.user.displayName, NOTE];
    return { hidden, ...(await prepare(path, { ...world, own })) };
  },
});

const onUpdate = (content) =>
  onShared('staff', async (path, { staff }) => {
    const { updates } = await staff.ok.post(`${path}/updates`, { body: 'Demain' });
    return { path: `${path}/updates/${updates[0].id}`, ...content };
  });

const forStaff = (prepare) => ({
  allow: 'staff',
  request: async (world) => prepare(`/incidents/${(await fileIncident(world.owner)).id}`, world),
});

const onRequest = (prepare) => ({
  allow: 'staff',
  async request({ owner, lot, staff }) {
    const { id } = await owner.ok.post('/document-requests', { lotId: lot.id, type: 'other' });
    return prepare(`/document-requests/${id}/answer`, staff);
  },
});

export default {
  'GET /shared-incidents': onShared('signedIn', () => ({ path: '/shared-incidents' })),
  'GET /shared-incidents/{id}': onShared('building', (path) => ({ path })),
  'POST /shared-incidents/{id}/following': onShared('buildingOwners', (path) => ({ path: `${path}/following` })),
  'DELETE /shared-incidents/{id}/following': onShared('buildingOwners', (path) => ({ path: `${path}/following` })),
  'GET /shared-incidents/{id}/followers': onShared('staff', (path) => ({ path: `${path}/followers` })),
  'PATCH /shared-incidents/{id}': onShared('staff', (path) => ({ path, json: { title: 'Fuite' } })),
  'DELETE /shared-incidents/{id}': onShared('staff', (path) => ({ path })),
  'POST /shared-incidents/{id}/incidents': onShared('staff', async (path, { owner }) => ({
    path: `${path}/incidents`,
    json: { incidentIds: [(await fileIncident(owner)).id] },
  })),
  'DELETE /shared-incidents/{id}/incidents/{incidentId}': onShared('staff', (path, { own }) => ({
    path: `${path}/incidents/${own.id}`,
  })),
  'POST /shared-incidents/{id}/updates': onShared('staff', (path) => ({
    path: `${path}/updates`,
    json: { body: 'Demain' },
  })),
  'PATCH /shared-incidents/{id}/updates/{updateId}': onUpdate({ json: { body: 'Après-demain' } }),
  'DELETE /shared-incidents/{id}/updates/{updateId}': onUpdate(),
  'POST /incidents/{id}/share': forStaff((path) => ({ path: `${path}/share`, json: { title: 'Fuite' } })),
  'PATCH /incidents/{id}/entry': {
    allow: 'staff',
    async request({ owner, staff }) {
      const { id } = await staff.ok.post('/incidents', newIncident(owner));
      return { path: `/incidents/${id}/entry`, json: { reportedBy: 'Le gardien' } };
    },
  },
  'POST /incidents/{id}/assign': forStaff((path, { staff }) => ({
    path: `${path}/assign`,
    json: { assigneeId: staff.user.id },
  })),
  'GET /incidents/{id}/notes': forStaff((path) => ({ path: `${path}/notes` })),
  'POST /incidents/{id}/notes': forStaff((path) => ({ path: `${path}/notes`, json: { body: NOTE } })),
  'DELETE /incidents/{id}/notes/{noteId}': forStaff(async (path, { staff }) => ({
    path: `${path}/notes/${(await staff.ok.post(`${path}/notes`, { body: NOTE })).id}`,
  })),
  'POST /document-requests/{id}/answer': onRequest((path) => ({ path, json: { message: 'Voyez votre notaire.' } })),
  'DELETE /document-requests/{id}/answer': onRequest(async (path, staff) => {
    await staff.ok.post(path, { message: 'Voyez votre notaire.' });
    return { path };
  }),
};
