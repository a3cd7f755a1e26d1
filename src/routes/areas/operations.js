/** @type {import('.').Area} */
export default {
  screens: [
    {
      name: 'StaffStatus',
      path: 'staff/status',
      role: 'staff',
      load: () => import('../../pages/staff/StaffStatus/StaffStatusPage'),
    },
  ],
};
