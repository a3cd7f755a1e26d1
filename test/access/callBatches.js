const draftFor = ({ buildingId }) => ({
  buildingId,
  label: 'Charges',
  dueDate: '2099-04-01',
  lines: [{ key: 'general', amountCents: 90_000 }],
});

const ofBatch = (suffix) => ({
  allow: 'staff',
  async request({ staff, lot }) {
    const { id } = await staff.ok.post('/call-batches', draftFor(lot));
    return { path: `/call-batches/${id}${suffix}` };
  },
});

export default {
  'POST /call-batches/preview': {
    allow: 'staff',
    request: ({ lot }) => ({ path: '/call-batches/preview', json: draftFor(lot) }),
  },
  'POST /call-batches': { allow: 'staff', request: ({ lot }) => ({ path: '/call-batches', json: draftFor(lot) }) },
  'GET /call-batches': { allow: 'staff', request: () => ({ path: '/call-batches' }) },
  'GET /call-batches/{id}': ofBatch(''),
  'GET /call-batches/{id}/notices': ofBatch('/notices'),
  'GET /calls/{id}/notice': {
    allow: 'ownerAndStaff',
    async request({ staff, lot }) {
      const { id } = await staff.ok.post('/calls', {
        lotId: lot.id,
        label: 'Charges',
        amountCents: 45_000,
        dueDate: '2099-04-01',
      });
      return { path: `/calls/${id}/notice` };
    },
  },
};
