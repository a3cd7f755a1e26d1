export default [{ name: 'staff-status', as: 'manager', path: 'staff/status' }];
