import { moneySteps } from '#test/support/money.js';

const reason = { reason: 'Erreur de saisie' };
const PERIOD = 'from=2020-01-01&to=2099-12-31';

/** A case that starts from an open call of the owner's. */
const withCall = (allow, toRequest) => ({
  allow,
  async request(world) {
    const call = await moneySteps(world).issue(world.lot);
    return { hidden: [call.id], ...(await toRequest(call, world)) };
  },
});

const withPayment = (allow, toRequest) =>
  withCall(allow, async (call, world) => toRequest((await moneySteps(world).recordCheque([call])).body.payment));

const forStaff = (path) => withPayment('staff', () => ({ path }));

export default {
  'GET /calls': withCall('signedIn', (call) => ({ path: `/calls?buildingId=${call.buildingId}` })),
  'GET /calls/{id}': withCall('ownerAndStaff', (call) => ({ path: `/calls/${call.id}` })),
  'POST /calls': {
    allow: 'staff',
    request: ({ lot }) => ({
      path: '/calls',
      json: { lotId: lot.id, label: 'Charges', amountCents: 45_000, dueDate: '2030-01-01' },
    }),
  },
  'GET /balances': withCall('coowners', (call) => ({ path: `/balances?lotId=${call.lotId}` })),
  'POST /calls/{id}/pay': withCall('owner', (call) => ({ path: `/calls/${call.id}/pay` })),
  'POST /calls/{id}/release': withCall('owner', async (call, { owner }) => {
    await owner.ok.post(`/calls/${call.id}/pay`);
    return { path: `/calls/${call.id}/release` };
  }),
  'POST /calls/{id}/withdraw': withCall('staff', (call) => ({ path: `/calls/${call.id}/withdraw`, json: reason })),
  'POST /call-batches/{id}/withdraw': {
    allow: 'staff',
    request: async (world) => ({
      path: `/call-batches/${await moneySteps(world).issueBatch([world.lot])}/withdraw`,
      json: reason,
    }),
  },
  'GET /payments': withPayment('signedIn', (payment) => ({ path: `/payments?lotId=${payment.lotId}` })),
  'POST /payments': withCall('staff', (call) => ({
    path: '/payments',
    json: { callIds: [call.id], method: 'cheque' },
  })),
  'GET /payments/{id}': withPayment('ownerAndStaff', ({ id }) => ({ path: `/payments/${id}` })),
  'GET /payments/{id}/receipt': withPayment('ownerAndStaff', ({ id }) => ({ path: `/payments/${id}/receipt` })),
  'POST /payments/{id}/reverse': withPayment('staff', ({ id }) => ({ path: `/payments/${id}/reverse`, json: reason })),
  'GET /staff/arrears': forStaff('/staff/arrears'),
  'GET /staff/arrears/export': forStaff('/staff/arrears/export'),
  'GET /staff/payments/totals': forStaff(`/staff/payments/totals?${PERIOD}`),
  'GET /staff/payments/export': forStaff(`/staff/payments/export?${PERIOD}`),
  'GET /staff/payment-flags': forStaff('/staff/payment-flags'),
  'POST /staff/payment-flags/{id}/close': withCall('staff', async (call, world) => {
    const { enterCard, flagsOf } = moneySteps(world);
    const intent = await enterCard(await world.owner.ok.post(`/calls/${call.id}/pay`));
    world.standIns.stripe.refund(intent.id);
    await world.standIns.stripe.webhooks.settled();
    const [flag] = await flagsOf(intent.id);
    return { path: `/staff/payment-flags/${flag.id}/close` };
  }),
  'POST /webhooks/stripe': {
    allow: 'proof',
    request: () => ({ path: '/webhooks/stripe', json: { type: 'payment_intent.succeeded', data: { object: {} } } }),
  },
};
