/** @type {import('.').Area} */
export default {
  screens: [
    { name: 'Payments', path: 'payments', role: 'coowner', load: () => import('../../pages/Payments/PaymentsPage') },
    {
      name: 'Receipt',
      path: 'receipts/:paymentId',
      role: 'both',
      load: () => import('../../pages/Receipt/ReceiptPage'),
    },
    {
      name: 'StaffCalls',
      path: 'staff/calls',
      role: 'staff',
      load: () => import('../../pages/staff/StaffCalls/StaffCallsPage'),
    },
    {
      name: 'StaffCallForm',
      path: 'staff/calls/new',
      role: 'staff',
      load: () => import('../../pages/staff/StaffCallForm/StaffCallFormPage'),
    },
    {
      name: 'StaffArrears',
      path: 'staff/arrears',
      role: 'staff',
      load: () => import('../../pages/staff/StaffArrears/StaffArrearsPage'),
    },
    {
      name: 'StaffPayments',
      path: 'staff/payments',
      role: 'staff',
      load: () => import('../../pages/staff/StaffPayments/StaffPaymentsPage'),
    },
  ],
};
