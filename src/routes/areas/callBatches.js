/** @type {import('.').Area} */
export default {
  screens: [
    {
      name: 'StaffCallBatches',
      path: 'staff/call-batches',
      role: 'staff',
      load: () => import('../../pages/staff/CallBatches/CallBatchesPage'),
    },
    {
      name: 'StaffCallBatchForm',
      path: 'staff/call-batches/new',
      role: 'staff',
      load: () => import('../../pages/staff/CallBatches/CallBatchFormPage'),
    },
    {
      name: 'StaffCallBatch',
      path: 'staff/call-batches/:batchId',
      role: 'staff',
      load: () => import('../../pages/staff/CallBatches/CallBatchPage'),
    },
  ],
};
