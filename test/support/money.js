import { addDays, parisDateOf } from '#domain/dates.js';

const MINUTE_MS = 60_000;

/** The steps that tests of calls and payments share, on a test portal. */
export function moneySteps(t) {
  const dayFromNow = (days) => addDays(parisDateOf(t.clock.now()), days);

  const issue = (lot, values) =>
    t.staff.ok.post('/calls', {
      lotId: lot.id,
      label: 'Charges',
      amountCents: 45_000,
      dueDate: dayFromNow(20),
      ...values,
    });

  return {
    dayFromNow,
    issue,
    read: (call) => t.staff.ok.get(`/calls/${call.id}`),
    statusOf: async (call) => (await t.staff.ok.get(`/calls/${call.id}`)).status,
    recordCheque: (calls, values) =>
      t.staff.post('/payments', { callIds: calls.map((call) => call.id), method: 'cheque', ...values }),

    /** An owner with one open call for each amount, each on its own lot of one building. */
    async ownerWithCalls(amounts = [45_000], building = {}) {
      const buildingId = (await t.createBuilding(building)).id;
      const first = await t.createLot({ buildingId });
      const lots = [first, ...(await Promise.all(amounts.slice(1).map(() => t.createLot({ sameOwnerAs: first }))))];
      const owner = await t.createOwner({ lots });
      const calls = await Promise.all(lots.map((lot, index) => issue(lot, { amountCents: amounts[index] })));
      return { owner, calls, call: calls[0], buildingId };
    },

    /** One call of €100 to each lot of a building whose lots have equal shares. Resolves to the batch's id. */
    async issueBatch(lots) {
      const lines = [{ key: 'general', amountCents: 10_000 * lots.length }];
      const batch = { buildingId: lots[0].buildingId, label: 'Ravalement', dueDate: dayFromNow(20), lines };
      return (await t.staff.ok.post('/call-batches', batch)).id;
    },

    /** Enters a card in the sheet, and waits for the webhooks that are let through. */
    async enterCard({ clientSecret }, cardNumber) {
      const intent = t.standIns.stripe.confirm(clientSecret, cardNumber);
      await t.standIns.stripe.webhooks.settled();
      return intent;
    },

    /** Those of the call's owner. */
    intentsOf: (call) =>
      t.standIns.stripe.intents().filter((intent) => intent.description.includes(call.ownerReference)),

    async sweepAfter(minutes) {
      // Loaded here, so that the other steps also serve under Jest, which cannot load the server's code.
      const { sweepAttempts } = await import('#server/features/money/cards/sweep.js');
      t.clock.advance(minutes * MINUTE_MS);
      return sweepAttempts(t.portal);
    },

    async flagsOf(intentId) {
      const { items } = await t.staff.ok.get('/staff/payment-flags?limit=200');
      return items.filter((flag) => flag.processorIntentId === intentId);
    },

    async calmStripe() {
      t.standIns.stripe.faults.clear();
      await t.standIns.stripe.webhooks.clear();
    },
  };
}
