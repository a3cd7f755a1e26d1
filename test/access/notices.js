/** A case on the notice of a call to the owner, who chose post. */
const onNotice = (allow, prepare) => ({
  allow,
  async request({ staff, lot, db }) {
    await db.updateTable('ownerAccounts').set({ delivery: 'post' }).where('id', '=', lot.ownerAccountId).execute();
    const lines = [{ key: 'general', amountCents: 90_000 }];
    const draft = { buildingId: lot.buildingId, label: 'Charges', dueDate: '2099-04-01', lines };
    const { id: batchId } = await staff.ok.post('/call-batches', draft);
    const [{ id }] = (await staff.ok.get(`/notices?ownerAccountId=${lot.ownerAccountId}`)).items;
    return { hidden: [id], ...prepare({ id, batchId }) };
  },
});

export default {
  'GET /notices': onNotice('signedIn', ({ batchId }) => ({ path: `/notices?batchId=${batchId}` })),
  'GET /notices/{id}/file': onNotice('ownerAndStaff', ({ id }) => ({ path: `/notices/${id}/file` })),
  'PATCH /notices/{id}': onNotice('staff', ({ id }) => ({ path: `/notices/${id}`, json: { isPosted: true } })),
  'GET /notice-pile': onNotice('staff', () => ({ path: '/notice-pile' })),
  'GET /notice-pile/file': onNotice('staff', ({ batchId }) => ({ path: `/notice-pile/file?batchId=${batchId}` })),
  'POST /notice-pile/posted': onNotice('staff', ({ batchId }) => ({ path: '/notice-pile/posted', json: { batchId } })),
  'GET /call-batches/{id}/notice-progress': onNotice('staff', ({ batchId }) => ({
    path: `/call-batches/${batchId}/notice-progress`,
  })),
};
