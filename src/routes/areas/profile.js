/** @type {import('.').Area} */
export default {
  screens: [
    {
      name: 'LotDetail',
      path: 'lots/:lotId',
      role: 'coowner',
      load: () => import('#src/pages/LotDetail/LotDetailPage'),
    },
    { name: 'Profile', path: 'profile', role: 'both', load: () => import('#src/pages/Profile/ProfilePage') },
    {
      name: 'Invitation',
      path: 'invitation/:token',
      role: 'coowner',
      load: () => import('#src/pages/Invitation/InvitationPage'),
    },
  ],
};
