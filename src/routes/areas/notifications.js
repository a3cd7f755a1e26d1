/** @type {import('.').Area} */
export default {
  screens: [
    {
      name: 'Notifications',
      path: 'notifications',
      role: 'both',
      load: () => import('#src/routes/NotificationsRoute'),
    },
  ],
};
