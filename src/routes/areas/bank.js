/** @type {import('.').Area} */
export default {
  screens: [
    {
      name: 'StaffBank',
      path: 'staff/bank',
      role: 'staff',
      load: () => import('#src/pages/staff/bank/StaffBank/StaffBankPage'),
    },
    {
      name: 'StaffBankLines',
      path: 'staff/bank/:buildingId',
      role: 'staff',
      load: () => import('#src/pages/staff/bank/StaffBankLines/StaffBankLinesPage'),
    },
  ],
};
