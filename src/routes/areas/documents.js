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
      name: 'DocumentList',
      path: 'documents/list',
      role: 'coowner',
      load: () => import('#src/pages/Documents/DocumentListPage'),
    },
    {
      name: 'DocumentStanding',
      path: 'document-standing/:buildingId',
      role: 'both',
      load: () => import('#src/pages/Standing/StandingPage'),
    },
    {
      name: 'OwnerList',
      path: 'owner-list/:buildingId',
      role: 'both',
      load: () => import('#src/pages/OwnerList/OwnerListPage'),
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
    {
      name: 'StaffDocument',
      path: 'staff/documents/:documentId',
      role: 'staff',
      load: () => import('#src/pages/staff/documents/StaffDocument/StaffDocumentPage'),
    },
  ],
};
