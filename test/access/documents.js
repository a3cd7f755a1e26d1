import { pdfFile } from '#test/support/records.js';

const publish = ({ staff, lot }) => staff.ok.upload(`/documents?lotId=${lot.id}`, pdfFile());
const ask = ({ owner, lot }) => owner.ok.post('/document-requests', { lotId: lot.id, type: 'statement' });

const list = (path, create) => ({
  allow: 'signedIn',
  request: async (world) => ({ path, hidden: [(await create(world)).id] }),
});
const onDocument = (allow, suffix = '') => ({
  allow,
  request: async (world) => ({ path: `/documents/${(await publish(world)).id}${suffix}` }),
});
const onRequest = (allow, suffix = '', content) => ({
  allow,
  request: async (world) => ({ path: `/document-requests/${(await ask(world)).id}${suffix}`, ...content }),
});

export default {
  'GET /documents': list('/documents', publish),
  'POST /documents': {
    allow: 'staff',
    request: ({ lot }) => ({ path: `/documents?lotId=${lot.id}`, file: pdfFile() }),
  },
  'GET /documents/{id}': onDocument('ownerAndStaff'),
  'GET /documents/{id}/file': onDocument('ownerAndStaff', '/file'),
  'DELETE /documents/{id}': onDocument('staff'),

  'GET /document-requests': list('/document-requests', async (world) =>
    // A lot may have only so many open.
    world.staff.ok.post(`/document-requests/${(await ask(world)).id}/reject`, { message: 'Not ours to give' }),
  ),
  'POST /document-requests': {
    allow: 'owner',
    request: ({ lot }) => ({ path: '/document-requests', json: { lotId: lot.id, type: 'statement' } }),
  },
  'GET /document-requests/{id}': onRequest('ownerAndStaff'),
  'PATCH /document-requests/{id}': onRequest('owner', '', { json: { note: 'For 2026' } }),
  'DELETE /document-requests/{id}': onRequest('owner'),
  'POST /document-requests/{id}/take': onRequest('staff', '/take'),
  'POST /document-requests/{id}/deliver': onRequest('staff', '/deliver', { file: pdfFile() }),
  'POST /document-requests/{id}/reject': onRequest('staff', '/reject', { json: { message: 'Not ours to give' } }),
};
