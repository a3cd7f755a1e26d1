export default {
  'GET /health': { allow: 'public', request: () => ({ path: '/health' }) },
  'GET /staff/status': { allow: 'staff', request: () => ({ path: '/staff/status' }) },
  'POST /staff/jobs/{name}/retry': { allow: 'staff', request: () => ({ path: '/staff/jobs/storage.remove/retry' }) },
};
