export default {
  'GET /owner-accounts': {
    allow: 'signedIn',
    request: ({ lot }) => ({ path: `/owner-accounts?buildingId=${lot.buildingId}`, hidden: [lot.ownerAccountId] }),
  },
  'GET /owner-accounts/{id}': {
    allow: 'ownerAndStaff',
    request: ({ lot }) => ({ path: `/owner-accounts/${lot.ownerAccountId}` }),
  },
};
