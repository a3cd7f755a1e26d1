const staffOnly = (request) => ({ allow: 'staff', request });

const file = { name: 'lots.csv', content: 'Lot;Type;Tantièmes\nA2;Cave;10' };

export default {
  'GET /buildings/{id}/imports': staffOnly(({ lot }) => ({ path: `/buildings/${lot.buildingId}/imports` })),
  'POST /imports/{id}/undo': staffOnly(async ({ staff, lot }) => {
    const { id } = await staff.ok.upload(`/buildings/${lot.buildingId}/import`, file);
    return { path: `/imports/${id}/undo` };
  }),
};
