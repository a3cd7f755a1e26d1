/** @type {import('.').Area} */
export default {
  screens: [
    {
      name: 'Mandate',
      path: 'payments/direct-debit',
      role: 'coowner',
      load: () => import('#src/pages/Mandate/MandatePage'),
    },
    {
      name: 'MandateForm',
      path: 'mandates/:ownerAccountId/new',
      role: 'both',
      load: () => import('#src/pages/MandateForm/MandateFormPage'),
    },
    {
      name: 'StaffDebits',
      path: 'staff/buildings/:buildingId/debits',
      role: 'staff',
      load: () => import('#src/pages/staff/money/StaffDebits/StaffDebitsPage'),
    },
    {
      name: 'StaffDebitRun',
      path: 'staff/debit-runs/:runId',
      role: 'staff',
      load: () => import('#src/pages/staff/money/StaffDebitRun/StaffDebitRunPage'),
    },
    {
      name: 'StaffDebitQueue',
      path: 'staff/debits',
      role: 'staff',
      load: () => import('#src/pages/staff/money/StaffDebitQueue/StaffDebitQueuePage'),
    },
  ],
};
