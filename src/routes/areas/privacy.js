/** @type {import('.').Area} */
export default {
  screens: [
    { name: 'Privacy', path: 'privacy', role: 'both', load: () => import('#src/pages/Privacy/PrivacyPage') },
    {
      name: 'DataDeletion',
      path: 'data-deletion',
      role: 'both',
      load: () => import('#src/pages/DataDeletion/DataDeletionPage'),
    },
    {
      name: 'StaffDeletions',
      path: 'staff/deletions',
      role: 'staff',
      load: () => import('#src/pages/staff/owners/StaffDeletions/StaffDeletionsPage'),
    },
  ],
};
