/** @type {import('.').Area} */
export default {
  screens: [
    {
      name: 'StaffHome',
      path: 'staff',
      role: 'staff',
      load: () => import('#src/pages/staff/StaffHome/StaffHomePage'),
    },
    {
      name: 'StaffBuildings',
      path: 'staff/buildings',
      role: 'staff',
      load: () => import('#src/pages/staff/buildings/StaffBuildings/StaffBuildingsPage'),
    },
    {
      name: 'StaffBuilding',
      path: 'staff/buildings/:buildingId',
      role: 'staff',
      load: () => import('#src/pages/staff/buildings/StaffBuilding/StaffBuildingPage'),
    },
    {
      name: 'StaffBuildingForm',
      path: 'staff/building-form',
      role: 'staff',
      load: () => import('#src/pages/staff/buildings/StaffBuildingForm/StaffBuildingFormPage'),
    },
    {
      name: 'StaffImport',
      path: 'staff/buildings/:buildingId/import',
      role: 'staff',
      load: () => import('#src/pages/staff/buildings/StaffImport/StaffImportPage'),
    },
    {
      name: 'StaffCostKeys',
      path: 'staff/buildings/:buildingId/cost-keys',
      role: 'staff',
      load: () => import('#src/pages/staff/buildings/StaffCostKeys/StaffCostKeysPage'),
    },
    {
      name: 'StaffLotForm',
      path: 'staff/buildings/:buildingId/lot-form',
      role: 'staff',
      load: () => import('#src/pages/staff/buildings/StaffLotForm/StaffLotFormPage'),
    },
    {
      name: 'StaffLot',
      path: 'staff/lots/:lotId',
      role: 'staff',
      load: () => import('#src/pages/staff/buildings/StaffLot/StaffLotPage'),
    },
    {
      name: 'StaffInvitations',
      path: 'staff/invitations',
      role: 'staff',
      load: () => import('#src/pages/staff/owners/StaffInvitations/StaffInvitationsPage'),
    },
    {
      name: 'StaffInvitationForm',
      path: 'staff/invitations/new',
      role: 'staff',
      load: () => import('#src/pages/staff/owners/StaffInvitationForm/StaffInvitationFormPage'),
    },
    {
      name: 'StaffTeam',
      path: 'staff/team',
      role: 'staff',
      load: () => import('#src/pages/staff/firm/StaffTeam/StaffTeamPage'),
    },
    {
      name: 'StaffFirm',
      path: 'staff/firm',
      role: 'staff',
      load: () => import('#src/pages/staff/firm/StaffFirm/StaffFirmPage'),
    },
    {
      name: 'StaffPortfolios',
      path: 'staff/firm/managers',
      role: 'staff',
      load: () => import('#src/pages/staff/firm/StaffPortfolios/StaffPortfoliosPage'),
    },
    {
      name: 'StaffExpiringPapers',
      path: 'staff/expiring-papers',
      role: 'staff',
      load: () => import('#src/pages/staff/documents/StaffExpiringPapers/StaffExpiringPapersPage'),
    },
  ],
};
