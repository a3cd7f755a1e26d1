const report = {
  device: { platform: 'android', appVersion: '1.0.0', systemVersion: '15', model: 'Pixel 8' },
  timings: [{ kind: 'startup', page: 'Home', durationMs: 900 }],
  errors: [{ page: 'Home', errorType: 'TypeError', errorPlace: 'index.android.bundle:1:2345' }],
};

export default {
  'POST /performance-reports': { allow: 'signedIn', request: () => ({ path: '/performance-reports', json: report }) },
  'GET /staff/performance': { allow: 'staff', request: () => ({ path: '/staff/performance' }) },
};
