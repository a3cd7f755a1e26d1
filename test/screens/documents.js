import { sampleId } from '#demo/sampleFirm/property.js';

const request = (name) => `requests/${sampleId(`request ${name}`)}`;

export default [
  { name: 'documents', as: 'owner', path: 'documents' },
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
  { name: 'staff-document-form', as: 'manager', path: 'staff/documents/form' },
];
