/** @type {import('.').Area} */
export default {
  screens: [
    {
      name: 'Documents',
      path: 'documents',
      role: 'coowner',
      load: () => import('#src/pages/Documents/DocumentsPage'),
    },
    {
      name: 'Document',
      path: 'documents/:documentId',
      role: 'coowner',
      load: () => import('#src/pages/Documents/DocumentPage'),
    },
    {
      name: 'DocumentRequests',
      path: 'requests',
      role: 'coowner',
      load: () => import('#src/pages/DocumentRequests/DocumentRequestsPage'),
    },
    {
      name: 'DocumentRequestForm',
      path: 'requests/form',
      role: 'coowner',
      load: () => import('#src/pages/DocumentRequests/DocumentRequestFormPage'),
    },
    {
      name: 'DocumentRequest',
      path: 'requests/:requestId',
      role: 'coowner',
      load: () => import('#src/pages/DocumentRequests/DocumentRequestPage'),
    },
    {
      name: 'StaffRequests',
      path: 'staff/requests',
      role: 'staff',
      load: () => import('#src/pages/staff/documents/StaffRequests/StaffRequestsPage'),
    },
    {
      name: 'StaffRequest',
      path: 'staff/requests/:requestId',
      role: 'staff',
      load: () => import('#src/pages/staff/documents/StaffRequest/StaffRequestPage'),
    },
    {
      name: 'StaffDocuments',
      path: 'staff/documents',
      role: 'staff',
      load: () => import('#src/pages/staff/documents/StaffDocuments/StaffDocumentsPage'),
    },
    {
      name: 'StaffDocumentForm',
      path: 'staff/documents/form',
      role: 'staff',
      load: () => import('#src/pages/staff/documents/StaffDocumentForm/StaffDocumentFormPage'),
    },
  ],
};
