const staffOnly = (request) => ({ allow: 'staff', request });

let serial = 0;

export default {
  'GET /buildings/{id}/imports': staffOnly(({ lot }) => ({ path: `/buildings/${lot.buildingId}/imports` })),
  'POST /imports/{id}/undo': staffOnly(async ({ staff, lot }) => {
    serial += 1;
    const file = { name: 'lots.csv', content: `Lot;Type;Tantièmes\nA${serial};Cave;10` };
    const { id } = await staff.ok.upload(`/buildings/${lot.buildingId}/import`, file);
    return { path: `/imports/${id}/undo` };
  }),
};
