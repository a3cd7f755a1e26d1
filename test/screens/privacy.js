export default [
  { name: 'privacy', as: 'owner', path: 'privacy' },
  { name: 'privacy-public', path: 'privacy' },
  { name: 'data-deletion', as: 'owner', path: 'data-deletion' },
  {
    name: 'data-deletion-confirm',
    as: 'owner',
    path: 'data-deletion',
    steps: (app) => app.tap(/^(Demander la suppression|Request deletion)$/),
  },
  { name: 'data-deletion-requested', as: 'mrRousseau', path: 'data-deletion' },
  { name: 'staff-deletions', as: 'manager', path: 'staff/deletions' },
  {
    name: 'staff-deletions-confirm',
    as: 'manager',
    path: 'staff/deletions',
    steps: (app) => app.tap(/(de|of) Marc Aubert/),
  },
];
