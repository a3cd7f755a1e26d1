/** @type {import('.').Area} */
export default {
  screens: [
    {
      name: 'StaffHome',
      path: 'staff',
      role: 'staff',
      load: () => import('../../pages/staff/StaffHome/StaffHomePage'),
    },
    {
      name: 'StaffBuildings',
      path: 'staff/buildings',
      role: 'staff',
      load: () => import('../../pages/staff/StaffBuildings/StaffBuildingsPage'),
    },
    {
      name: 'StaffBuilding',
      path: 'staff/buildings/:buildingId',
      role: 'staff',
      load: () => import('../../pages/staff/StaffBuilding/StaffBuildingPage'),
    },
    {
      name: 'StaffBuildingForm',
      path: 'staff/building-form',
      role: 'staff',
      load: () => import('../../pages/staff/StaffBuildingForm/StaffBuildingFormPage'),
    },
    {
      name: 'StaffImport',
      path: 'staff/buildings/:buildingId/import',
      role: 'staff',
      load: () => import('../../pages/staff/StaffImport/StaffImportPage'),
    },
    {
      name: 'StaffLotForm',
      path: 'staff/buildings/:buildingId/lot-form',
      role: 'staff',
      load: () => import('../../pages/staff/StaffLotForm/StaffLotFormPage'),
    },
    {
      name: 'StaffLot',
      path: 'staff/lots/:lotId',
      role: 'staff',
      load: () => import('../../pages/staff/StaffLot/StaffLotPage'),
    },
    {
      name: 'StaffSale',
      path: 'staff/lots/:lotId/sale',
      role: 'staff',
      load: () => import('../../pages/staff/StaffSale/StaffSalePage'),
    },
    {
      name: 'StaffInvitations',
      path: 'staff/invitations',
      role: 'staff',
      load: () => import('../../pages/staff/StaffInvitations/StaffInvitationsPage'),
    },
    {
      name: 'StaffInvitationForm',
      path: 'staff/invitations/new',
      role: 'staff',
      load: () => import('../../pages/staff/StaffInvitationForm/StaffInvitationFormPage'),
    },
    {
      name: 'StaffTeam',
      path: 'staff/team',
      role: 'staff',
      load: () => import('../../pages/staff/StaffTeam/StaffTeamPage'),
    },
  ],
};
