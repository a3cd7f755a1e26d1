/** @type {import('.').Area} */
export default {
  screens: [
    {
      name: 'StaffOwners',
      path: 'staff/buildings/:buildingId/owners',
      role: 'staff',
      load: () => import('#src/pages/staff/owners/StaffOwners/StaffOwnersPage'),
    },
    {
      name: 'StaffOwner',
      path: 'staff/owners/:ownerAccountId',
      role: 'staff',
      load: () => import('#src/pages/staff/owners/StaffOwner/StaffOwnerPage'),
    },
  ],
};
