/** @type {import('.').Area} */
export default {
  screens: [
    {
      name: 'Documents',
      path: 'documents',
      role: 'coowner',
      load: () => import('../../pages/Documents/DocumentsPage'),
    },
    {
      name: 'Document',
      path: 'documents/:documentId',
      role: 'coowner',
      load: () => import('../../pages/Documents/DocumentPage'),
    },
    {
      name: 'DocumentRequests',
      path: 'requests',
      role: 'coowner',
      load: () => import('../../pages/DocumentRequests/DocumentRequestsPage'),
    },
    {
      name: 'DocumentRequestForm',
      path: 'requests/form',
      role: 'coowner',
      load: () => import('../../pages/DocumentRequests/DocumentRequestFormPage'),
    },
    {
      name: 'DocumentRequest',
      path: 'requests/:requestId',
      role: 'coowner',
      load: () => import('../../pages/DocumentRequests/DocumentRequestPage'),
    },
    {
      name: 'StaffRequests',
      path: 'staff/requests',
      role: 'staff',
      load: () => import('../../pages/staff/StaffRequests/StaffRequestsPage'),
    },
    {
      name: 'StaffRequest',
      path: 'staff/requests/:requestId',
      role: 'staff',
      load: () => import('../../pages/staff/StaffRequest/StaffRequestPage'),
    },
    {
      name: 'StaffDocuments',
      path: 'staff/documents',
      role: 'staff',
      load: () => import('../../pages/staff/StaffDocuments/StaffDocumentsPage'),
    },
    {
      name: 'StaffDocumentForm',
      path: 'staff/documents/form',
      role: 'staff',
      load: () => import('../../pages/staff/StaffDocumentForm/StaffDocumentFormPage'),
    },
  ],
};
