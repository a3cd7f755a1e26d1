const accountOf = ({ lot }) => `/owner-accounts/${lot.ownerAccountId}`;
const reason = 'Geste commercial';

const byStaff = (action, json) => ({
  allow: 'staff',
  async request(world) {
    await world.staff.ok.post(`${accountOf(world)}/receipts`, { amountCents: 1000, method: 'cheque' });
    return { path: `${accountOf(world)}/${action}`, json: { amountCents: 1000, ...json } };
  },
});

export default {
  'GET /owner-accounts/{id}/entries': {
    allow: 'ownerAndStaff',
    request: (world) => ({ path: `${accountOf(world)}/entries` }),
  },
  'GET /owner-accounts/{id}/years': {
    allow: 'ownerAndStaff',
    request: (world) => ({ path: `${accountOf(world)}/years` }),
  },
  'GET /owner-accounts/{id}/statement': {
    allow: 'ownerAndStaff',
    request: (world) => ({ path: `${accountOf(world)}/statement` }),
  },
  'POST /owner-accounts/{id}/receipts/preview': byStaff('receipts/preview'),
  'POST /owner-accounts/{id}/receipts': byStaff('receipts', { method: 'transfer' }),
  'POST /owner-accounts/{id}/credit-notes': byStaff('credit-notes', { reason }),
  'POST /owner-accounts/{id}/refunds': byStaff('refunds', { reason, method: 'transfer' }),
  'POST /refunds/{id}/reverse': {
    allow: 'staff',
    async request(world) {
      const { path, json } = await byStaff('refunds', { reason, method: 'transfer' }).request(world);
      return { path: `/refunds/${(await world.staff.ok.post(path, json)).id}/reverse`, json: { reason } };
    },
  },
  'POST /payments/{id}/reverse/preview': {
    allow: 'staff',
    async request(world) {
      const { payment } = await world.staff.ok.post(`${accountOf(world)}/credit-notes`, { amountCents: 1, reason });
      return { path: `/payments/${payment.id}/reverse/preview`, json: {} };
    },
  },
  'GET /owner-accounts/{id}/notary-statement': {
    allow: 'staff',
    request: (world) => ({ path: `${accountOf(world)}/notary-statement?date=2027-01-01` }),
  },
  'GET /staff/payers': { allow: 'staff', request: () => ({ path: '/staff/payers?q=a' }) },
  'GET /staff/journal': { allow: 'staff', request: () => ({ path: '/staff/journal' }) },
  'POST /owner-accounts/{id}/fees': byStaff('fees', { reason }),
};
