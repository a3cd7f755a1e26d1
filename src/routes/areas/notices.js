/** @type {import('.').Area} */
export default {
  screens: [
    {
      name: 'Notices',
      path: 'payments/notices',
      role: 'coowner',
      load: () => import('#src/pages/Notices/NoticesPage'),
    },
    {
      name: 'StaffNotices',
      path: 'staff/call-batches/notices',
      role: 'staff',
      load: () => import('#src/pages/staff/money/StaffNotices/StaffNoticesPage'),
    },
  ],
};
