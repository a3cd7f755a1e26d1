import { pdfFile } from '#test/support/records.js';

const publish = ({ staff, lot }) => staff.ok.upload(`/documents?lotId=${lot.id}`, pdfFile());
const ask = ({ owner, lot }) => owner.ok.post('/document-requests', { lotId: lot.id, type: 'statement' });

const list = (path, create) => ({
  allow: 'signedIn',
  request: async (world) => ({ path, hidden: [(await create(world)).id] }),
});
const onDocument = (allow, suffix = '', content) => ({
  allow,
  request: async (world) => ({ path: `/documents/${(await publish(world)).id}${suffix}`, ...content }),
});
const onSeveral = (path) => ({
  allow: 'staff',
  request: async (world) => ({ path, json: { documentIds: [(await publish(world)).id] } }),
});
const onExemption = (content) => ({
  allow: 'staff',
  request: ({ lot }) => ({ path: `/buildings/${lot.buildingId}/exemptions/lawsuits`, ...content }),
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
  'PATCH /documents/{id}': onDocument('staff', '', { json: { title: 'Renamed' } }),
  'POST /documents/{id}/file': onDocument('staff', '/file', { file: pdfFile(undefined, 'Corrected') }),
  'POST /documents/publish': onSeveral('/documents/publish'),
  'POST /documents/withdraw': onSeveral('/documents/withdraw'),
  'GET /document-headings': {
    allow: 'signedIn',
    async request({ staff, lot }) {
      await staff.ok.upload(`/documents?lotId=${lot.id}&heading=worksFund`, pdfFile());
      return { path: `/document-headings?buildingId=${lot.buildingId}`, hidden: ['worksFund'] };
    },
  },
  'GET /buildings/{id}/owner-list': {
    allow: 'council',
    request: ({ lot }) => ({ path: `/buildings/${lot.buildingId}/owner-list` }),
  },
  'GET /buildings/{id}/owner-list.csv': {
    allow: 'council',
    request: ({ lot }) => ({ path: `/buildings/${lot.buildingId}/owner-list.csv` }),
  },
  'GET /document-standings': { allow: 'signedIn', request: () => ({ path: '/document-standings' }) },
  'PUT /buildings/{id}/exemptions/{heading}': onExemption({ json: { reason: 'None under way' } }),
  'DELETE /buildings/{id}/exemptions/{heading}': onExemption(),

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
