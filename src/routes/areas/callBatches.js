/** @type {import('.').Area} */
export default {
  screens: [
    {
      name: 'StaffCallBatches',
      path: 'staff/call-batches',
      role: 'staff',
      load: () => import('#src/pages/staff/money/StaffCallBatches/StaffCallBatchesPage'),
    },
    {
      name: 'StaffCallBatchForm',
      path: 'staff/call-batches/new',
      role: 'staff',
      load: () => import('#src/pages/staff/money/StaffCallBatchForm/StaffCallBatchFormPage'),
    },
    {
      name: 'StaffCallBatch',
      path: 'staff/call-batches/:batchId',
      role: 'staff',
      load: () => import('#src/pages/staff/money/StaffCallBatch/StaffCallBatchPage'),
    },
  ],
};
