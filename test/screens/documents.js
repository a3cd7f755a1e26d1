import { BUILDINGS, sampleId } from '#demo/sampleFirm/property.js';

const request = (name) => `requests/${sampleId(`request ${name}`)}`;

const buildingId = BUILDINGS.tilleuls.id;
const dropped = [
  'PV AG 2026-06-15.pdf',
  'Relevé bancaire 2026-11.pdf',
  'Assurance échéance mars 2027.pdf',
  'scan12.pdf',
].map((name) => ({
  name,
  mimeType: 'application/pdf',
  buffer: Buffer.from('%PDF'),
}));
const drop = (app) => app.pick(/^(Choisir des fichiers|Choose files)$/, dropped);

export default [
  { name: 'documents', as: 'owner', path: 'documents' },
  { name: 'documents-council', as: 'neighbour', path: `documents?buildingId=${buildingId}&audience=council` },
  { name: 'documents-heading', as: 'owner', path: 'documents/list?heading=minutes' },
  { name: 'documents-standing', as: 'manager', path: `document-standing/${buildingId}` },
  { name: 'documents-owner-list', as: 'manager', path: `owner-list/${buildingId}` },
  { name: 'documents-empty', as: 'formerOwner', path: 'documents' },
  { name: 'document', as: 'owner', path: `documents/${sampleId('document insurance')}` },
  { name: 'requests', as: 'owner', path: 'requests' },
  { name: 'requests-empty', as: 'nguyen', path: 'requests' },
  { name: 'request-form', as: 'owner', path: 'requests/form' },
  { name: 'request-submitted', as: 'neighbour', path: request('submitted') },
  { name: 'request-delivered', as: 'owner', path: request('delivered') },
  { name: 'request-rejected', as: 'owner', path: request('rejected') },
  { name: 'staff-requests', as: 'manager', path: 'staff/requests' },
  { name: 'staff-request', as: 'manager', path: `staff/${request('submitted')}` },
  {
    name: 'staff-request-reject',
    as: 'manager',
    path: `staff/${request('in progress')}`,
    steps: (app) => app.tap(/^(Refuser|Reject)$/),
  },
  { name: 'staff-documents', as: 'manager', path: 'staff/documents' },
  {
    name: 'staff-documents-ticked',
    as: 'manager',
    path: `staff/documents?buildingId=${buildingId}`,
    steps: (app) => app.tap(/^(Tout cocher|Tick all)$/),
  },
  { name: 'staff-document', as: 'manager', path: `staff/documents/${sampleId('document insurance')}` },
  {
    name: 'staff-documents-dropped',
    as: 'manager',
    path: `staff/documents/form?buildingId=${buildingId}`,
    steps: drop,
  },
  { name: 'staff-document-form', as: 'manager', path: 'staff/documents/form' },
];
