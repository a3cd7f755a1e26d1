export default {
  'GET /owner-accounts': {
    allow: 'signedIn',
    request: ({ lot }) => ({ path: `/owner-accounts?buildingId=${lot.buildingId}`, hidden: [lot.ownerAccountId] }),
  },
};
