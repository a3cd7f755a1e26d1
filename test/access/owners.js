export default {
  'GET /owner-accounts': {
    allow: 'signedIn',
    request: ({ lot }) => ({ path: `/owner-accounts?buildingId=${lot.buildingId}`, hidden: [lot.ownerAccountId] }),
  },
  'GET /owner-accounts/{id}': {
    allow: 'ownerAndStaff',
    request: ({ lot }) => ({ path: `/owner-accounts/${lot.ownerAccountId}` }),
  },
  'PATCH /owner-accounts/{id}': {
    allow: 'ownerAndStaff',
    request: ({ lot }) => ({ path: `/owner-accounts/${lot.ownerAccountId}`, json: { delivery: 'email' } }),
  },
  'DELETE /owner-accounts/{id}/users/{userId}': {
    allow: 'staff',
    request: ({ lot, owner }) => ({ path: `/owner-accounts/${lot.ownerAccountId}/users/${owner.user.id}` }),
  },
};
