const ownRequest = { allow: 'signedIn', request: () => ({ path: '/me/deletion-request' }) };

export default {
  'GET /me/data': {
    allow: 'signedIn',
    request: ({ owner, lot }) => ({ path: '/me/data', hidden: [owner.user.email, lot.id] }),
  },
  'POST /me/deletion-request': ownRequest,
  'DELETE /me/deletion-request': ownRequest,
  'GET /staff/deletion-requests': { allow: 'staff', request: () => ({ path: '/staff/deletion-requests' }) },
  'POST /staff/deletion-requests/{id}/complete': {
    allow: 'staff',
    async request({ owner }) {
      await owner.ok.post('/me/deletion-request');
      return { path: `/staff/deletion-requests/${owner.user.id}/complete` };
    },
  },
};
