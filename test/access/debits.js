import { makeCreditor, mandateFields, newCreditorId } from '#test/support/debits.js';
import { addDays, parisDateOf } from '#domain/dates.js';

const today = () => parisDateOf(new Date());

async function giveMandate({ staff, lot }) {
  await makeCreditor(staff, lot.buildingId);
  return staff.ok.post(`/owner-accounts/${lot.ownerAccountId}/mandates`, mandateFields({ signedOn: today() }));
}

const onMandate = (allow, prepare) => ({
  allow,
  async request(world) {
    const mandate = await giveMandate(world);
    return { hidden: [mandate.id], ...prepare(mandate) };
  },
});

/** Resolves to the date of a debit whose notice has gone. */
async function announce(world) {
  const { staff, lot, db } = world;
  await giveMandate(world);
  const dueDate = addDays(today(), 14);
  await staff.ok.post('/calls', { lotId: lot.id, label: 'Charges', amountCents: 9000, dueDate });
  await db.updateTable('notices').set({ status: 'emailed' }).where('ownerAccountId', '=', lot.ownerAccountId).execute();
  return dueDate;
}

/** A case on a run whose date has come. */
const onRun = (prepare) => ({
  allow: 'staff',
  async request(world) {
    const { staff, lot, db } = world;
    const run = await staff.ok.post(`/buildings/${lot.buildingId}/debit-runs`, { date: await announce(world) });
    await db.updateTable('debitRuns').set({ date: today() }).where('id', '=', run.id).execute();
    return { hidden: [run.id], ...prepare(run) };
  },
});

export default {
  'GET /mandates': onMandate('ownerAndStaff', (mandate) => ({
    path: `/mandates?ownerAccountId=${mandate.ownerAccountId}`,
  })),
  'POST /owner-accounts/{id}/mandates': onMandate('ownerAndStaff', ({ ownerAccountId }) => ({
    path: `/owner-accounts/${ownerAccountId}/mandates`,
    json: mandateFields({ signedOn: today() }),
  })),
  'POST /mandates/{id}/end': onMandate('ownerAndStaff', ({ id }) => ({ path: `/mandates/${id}/end` })),
  'GET /mandates/{id}/file': onMandate('ownerAndStaff', ({ id }) => ({ path: `/mandates/${id}/file` })),
  'GET /staff/debits': { allow: 'staff', request: () => ({ path: '/staff/debits' }) },
  'GET /buildings/{id}/debits': {
    allow: 'staff',
    request: ({ lot }) => ({ path: `/buildings/${lot.buildingId}/debits` }),
  },
  'PUT /buildings/{id}/creditor': {
    allow: 'staff',
    request: ({ lot }) => ({ path: `/buildings/${lot.buildingId}/creditor`, json: { creditorId: newCreditorId() } }),
  },
  'POST /buildings/{id}/debit-runs': {
    allow: 'staff',
    request: async (world) => ({
      path: `/buildings/${world.lot.buildingId}/debit-runs`,
      json: { date: await announce(world) },
    }),
  },
  'GET /debit-runs/{id}': onRun(({ id }) => ({ path: `/debit-runs/${id}` })),
  'GET /debit-runs/{id}/file': onRun(({ id }) => ({ path: `/debit-runs/${id}/file` })),
  'POST /debit-runs/{id}/cancel': onRun(({ id }) => ({ path: `/debit-runs/${id}/cancel` })),
  'POST /debit-runs/{id}/confirm': onRun(({ id }) => ({ path: `/debit-runs/${id}/confirm` })),
  'POST /debit-runs/{id}/unconfirm': onRun(({ id }) => ({ path: `/debit-runs/${id}/unconfirm` })),
  'POST /debits/{id}/reject': onRun(({ debits }) => ({
    path: `/debits/${debits[0].id}/reject`,
    json: { reason: 'AM04' },
  })),
  'POST /debits/{id}/unreject': onRun(({ debits }) => ({ path: `/debits/${debits[0].id}/unreject` })),
};
