export default [
  { name: 'notifications', as: 'owner', path: 'notifications' },
  { name: 'notifications-empty', as: 'nguyen', path: 'notifications' },
  { name: 'staff-notifications', as: 'manager', path: 'notifications' },
];
