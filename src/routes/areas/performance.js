/** @type {import('.').Area} */
export default {
  screens: [
    {
      name: 'StaffPerformance',
      path: 'staff/performance',
      role: 'staff',
      load: () => import('#src/pages/staff/firm/StaffPerformance/StaffPerformancePage'),
    },
  ],
};
