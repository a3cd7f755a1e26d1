/** @type {import('.').Area} */
export default {
  screens: [
    { name: 'Payments', path: 'payments', role: 'coowner', load: () => import('#src/pages/Payments/PaymentsPage') },
    {
      name: 'CallGroup',
      path: 'call-groups/:groupId',
      role: 'coowner',
      load: () => import('#src/pages/Payments/CallGroupPage'),
    },
    { name: 'Statement', path: 'statement', role: 'coowner', load: () => import('#src/pages/Statement/StatementPage') },
    {
      name: 'Receipt',
      path: 'receipts/:paymentId',
      role: 'both',
      load: () => import('#src/pages/Receipt/ReceiptPage'),
    },
    {
      name: 'StaffTill',
      path: 'staff/till',
      role: 'staff',
      load: () => import('#src/pages/staff/money/StaffTill/StaffTillPage'),
    },
    {
      name: 'StaffCalls',
      path: 'staff/calls',
      role: 'staff',
      load: () => import('#src/pages/staff/money/StaffCalls/StaffCallsPage'),
    },
    {
      name: 'StaffCallForm',
      path: 'staff/calls/new',
      role: 'staff',
      load: () => import('#src/pages/staff/money/StaffCallForm/StaffCallFormPage'),
    },
    {
      name: 'StaffArrears',
      path: 'staff/arrears',
      role: 'staff',
      load: () => import('#src/pages/staff/money/StaffArrears/StaffArrearsPage'),
    },
    {
      name: 'StaffChase',
      path: 'staff/arrears/:buildingId/letters',
      role: 'staff',
      load: () => import('#src/pages/staff/money/StaffChase/StaffChasePage'),
    },
    {
      name: 'StaffChasePile',
      path: 'staff/arrears/letters',
      role: 'staff',
      load: () => import('#src/pages/staff/money/StaffChasePile/StaffChasePilePage'),
    },
    {
      name: 'StaffPayments',
      path: 'staff/payments',
      role: 'staff',
      load: () => import('#src/pages/staff/money/StaffPayments/StaffPaymentsPage'),
    },
  ],
};
