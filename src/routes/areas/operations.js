/** @type {import('.').Area} */
export default {
  screens: [
    {
      name: 'StaffStatus',
      path: 'staff/status',
      role: 'staff',
      load: () => import('#src/pages/staff/firm/StaffStatus/StaffStatusPage'),
    },
    {
      name: 'StaffLetterhead',
      path: 'staff/team/letterhead',
      role: 'staff',
      load: () => import('#src/pages/staff/firm/StaffLetterhead/StaffLetterheadPage'),
    },
  ],
};
