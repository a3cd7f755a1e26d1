/** @type {import('.').Area} */
export default {
  screens: [
    {
      name: 'StaffSale',
      path: 'staff/owners/:ownerAccountId/sale',
      role: 'staff',
      load: () => import('#src/pages/staff/owners/StaffSale/StaffSalePage'),
    },
    {
      name: 'StaffSaleCancellation',
      path: 'staff/sales/:saleId/cancellation',
      role: 'staff',
      load: () => import('#src/pages/staff/owners/StaffSaleCancellation/StaffSaleCancellationPage'),
    },
    {
      name: 'StaffMerge',
      path: 'staff/owners/:ownerAccountId/merge',
      role: 'staff',
      load: () => import('#src/pages/staff/owners/StaffMerge/StaffMergePage'),
    },
    {
      name: 'StaffLotMove',
      path: 'staff/lots/:lotId/move',
      role: 'staff',
      load: () => import('#src/pages/staff/owners/StaffLotMove/StaffLotMovePage'),
    },
    {
      name: 'StaffDuplicates',
      path: 'staff/buildings/:buildingId/duplicates',
      role: 'staff',
      load: () => import('#src/pages/staff/owners/StaffDuplicates/StaffDuplicatesPage'),
    },
  ],
};
