/** @type {import('.').Area} */
export default {
  screens: [
    { name: 'Privacy', path: 'privacy', role: 'both', load: () => import('../../pages/Privacy/PrivacyPage') },
    {
      name: 'DataDeletion',
      path: 'data-deletion',
      role: 'both',
      load: () => import('../../pages/DataDeletion/DataDeletionPage'),
    },
    {
      name: 'StaffDeletions',
      path: 'staff/deletions',
      role: 'staff',
      load: () => import('../../pages/staff/StaffDeletions/StaffDeletionsPage'),
    },
  ],
};
