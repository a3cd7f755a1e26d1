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
    {
      name: 'StaffOwnerForm',
      path: 'staff/owners/:ownerAccountId/edit',
      role: 'staff',
      load: () => import('#src/pages/staff/owners/StaffOwnerForm/StaffOwnerFormPage'),
    },
    {
      name: 'OwnerRecord',
      path: 'profile/records/:ownerAccountId',
      role: 'coowner',
      load: () => import('#src/pages/OwnerRecord/OwnerRecordPage'),
    },
  ],
};
