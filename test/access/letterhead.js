import { createPhoto } from '#test/support/incidents.js';

export default {
  'GET /letterhead': { allow: 'staff', request: () => ({ path: '/letterhead' }) },
  'PATCH /letterhead': { allow: 'staff', request: () => ({ path: '/letterhead', json: { licence: 'CPI 0000' } }) },
  'POST /letterhead/logo': {
    allow: 'staff',
    request: async () => ({ path: '/letterhead/logo', file: await createPhoto() }),
  },
  'DELETE /letterhead/logo': { allow: 'staff', request: () => ({ path: '/letterhead/logo' }) },
  'GET /letterhead/sample': { allow: 'staff', request: () => ({ path: '/letterhead/sample' }) },
};
