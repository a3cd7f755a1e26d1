export default [
  { name: 'staff-status', as: 'manager', path: 'staff/status' },
  { name: 'letterhead', as: 'manager', path: 'staff/team/letterhead' },
];
