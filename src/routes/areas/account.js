/** @type {import('.').Area} */
export default {
  screens: [
    {
      name: 'LotDetail',
      path: 'lots/:lotId',
      role: 'coowner',
      load: () => import('../../pages/LotDetail/LotDetailPage'),
    },
    { name: 'Profile', path: 'profile', role: 'both', load: () => import('../../pages/Profile/ProfilePage') },
    {
      name: 'Invitation',
      path: 'invitation/:token',
      role: 'coowner',
      load: () => import('../../pages/Invitation/InvitationPage'),
    },
  ],
};
