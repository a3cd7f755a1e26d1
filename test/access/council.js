export default {
  'POST /buildings/{id}/council': {
    allow: 'staff',
    request: ({ owner, lot }) => ({ path: `/buildings/${lot.buildingId}/council`, json: { userId: owner.user.id } }),
  },
};
