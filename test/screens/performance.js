export default [{ name: 'staff-performance', as: 'manager', path: 'staff/performance' }];
