import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import fc from 'fast-check';
import { TEST_CARDS } from '#demo/standIns/stripe/index.js';
import { totalOf } from '#domain/accounting/calls.js';
import { figureOn } from '#domain/accounting/standing.js';
import { assertBooksAgree } from '#test/support/books.js';
import { makeCreditor, mandateFields } from '#test/support/debits.js';
import { moneySteps } from '#test/support/money.js';
import { startTestPortal } from '#test/support/portal.js';
import { confirmDebits } from './debits/outcomes.js';
import { sweepDebits } from './debits/sweep.js';

const t = await startTestPortal();
const { stripe } = t.standIns;
const { dayFromNow, issue, read, intentsOf, sweepAfter, recordCheque, flagsOf, calmStripe } = moneySteps(t);
after(() => t.stop());

const owner = await t.createOwner();
const spouse = await t.createOwner({ lots: owner.lots });

/** Everything that can happen to two calls. `pick` chooses among the calls, or among the sheets ever opened. */
const STEPS = {
  async pay({ calls, sheets }, pick) {
    const callIds = pick === 2 ? calls.map((call) => call.id) : [];
    const reply = await (pick === 3 ? spouse : owner).post(`/calls/${calls[pick % 2].id}/pay`, { callIds });
    if (reply.status === 200) sheets.unshift(reply.body.clientSecret);
    return reply;
  },
  closeSheet: ({ calls }, pick) => owner.post(`/calls/${calls[pick % 2].id}/release`),
  goodCard: (world, pick) => inSheet(world, pick, (secret) => stripe.confirm(secret, TEST_CARDS.succeeds)),
  badCard: (world, pick) => inSheet(world, pick, (secret) => stripe.confirm(secret, TEST_CARDS.declined)),
  secureCard: (world, pick) => inSheet(world, pick, (secret) => stripe.confirm(secret, TEST_CARDS.authenticates)),
  bankAnswers: (world, pick) => inSheet(world, pick, (secret) => stripe.authenticate(secret, pick % 2 === 0)),
  cheque: ({ calls }, pick) => recordCheque(pick === 2 ? calls : [calls[pick % 2]]),
  withdraw: ({ calls }, pick) => t.staff.post(`/calls/${calls[pick % 2].id}/withdraw`, { reason: 'Erreur' }),
  sweep: (_world, pick) => sweepAfter(pick < 2 ? 1 : 31).catch((error) => error),
  loseWebhook: () => stripe.webhooks.drop(1),
  holdWebhooks: () => stripe.webhooks.hold(),
  reorderWebhooks: () => stripe.webhooks.reorder(),
  repeatWebhook: (_world, pick) =>
    stripe.webhooks.sent.length > pick && stripe.webhooks.resend(stripe.webhooks.sent.at(-1 - pick)),
  stripeRefuses: (_world, pick) => stripe.faults.fail(429, { times: 1, path: pick < 2 ? /cancel/ : /intents$/ }),
};

async function inSheet({ sheets }, pick, act) {
  // Lets a request of the same round get part of the way first.
  for (let turn = 0; turn < pick; turn += 1) await t.nobody.get('/config');
  if (sheets.length > 0) act(sheets[Math.floor(pick / 2) % sheets.length]);
}

const COMMON_STEPS = ['pay', 'pay', 'pay', 'goodCard', 'badCard', 'badCard', 'closeSheet'];
const step = fc.tuple(fc.constantFrom(...COMMON_STEPS, ...Object.keys(STEPS)), fc.integer({ min: 0, max: 3 }));
/** The steps of one round run at the same time. */
const rounds = fc.array(fc.array(step, { minLength: 1, maxLength: 3 }), { minLength: 3, maxLength: 8 });

/** A run's intents are each for one of its two calls or for both, which their amounts tell apart. */
async function assertSettledOnce(call, { calls, earlierIntents }) {
  const intents = intentsOf(call)
    .slice(earlierIntents)
    .filter(({ amount }) => amount !== calls.find((other) => other !== call).amountCents);
  const charged = intents.filter((intent) => intent.status === 'succeeded').map((intent) => intent.id);
  const { items } = await owner.ok.get('/payments');
  const received = items.filter((payment) => payment.callId === call.id && payment.status === 'succeeded');
  const { status } = await read(call);

  assert.ok(charged.length <= 1, 'charged twice');
  assert.ok(received.length <= 1, 'paid twice');
  assert.deepEqual(
    received.flatMap((payment) => payment.processorIntentId ?? []),
    charged,
    'differs from Stripe',
  );
  assert.equal(status === 'paid', received.length === 1, `${status} with ${received.length} payments`);
  assert.notEqual(status, 'processing');
  for (const intent of intents) assert.deepEqual(await flagsOf(intent.id), []);
  return charged.length > 0 ? 'charged' : status;
}

test('whatever the sequence: never two charges for a call, never money taken with the call left unpaid', async () => {
  const endings = new Set();
  const property = fc.asyncProperty(rounds, async (sequence) => {
    const world = { calls: [await issue(owner.lot), await issue(owner.lot, { amountCents: 1250 })], sheets: [] };
    world.earlierIntents = intentsOf(world.calls[0]).length;
    for (const round of [[['pay', sequence[0][0][1]]], ...sequence]) {
      const replies = await Promise.all(round.map(([name, pick]) => STEPS[name](world, pick)));
      for (const reply of replies) {
        assert.ok(!(reply instanceof Error) || reply.status === 503, reply);
        assert.notEqual(reply?.status, 500);
      }
    }
    await calmStripe();
    await sweepAfter(31);
    // No sheet, however old, may still take money.
    for (const secret of world.sheets) stripe.confirm(secret);
    await stripe.webhooks.settled();
    for (const call of world.calls) endings.add(await assertSettledOnce(call, world));
  });

  await fc.assert(property, { seed: Number(process.env.TEST_SEED ?? 450), numRuns: 80 });
  assert.deepEqual([...endings].sort(), ['cancelled', 'charged', 'failed', 'open', 'paid']);
});

const upcomingOf = async ({ building }) => (await t.staff.ok.get(`${building}/debits`)).upcoming;
const debitsOf = ({ ownerAccountId }) =>
  t.db
    .selectFrom('debits')
    .selectAll()
    .where('ownerAccountId', '=', ownerAccountId)
    .orderBy('announcedCents')
    .execute();
/** Without drawing their PDFs. */
const sendNotices = () =>
  t.db.updateTable('notices').set({ status: 'emailed' }).where('status', '=', 'sending').execute();

async function prepareRuns(world) {
  await sendNotices();
  const runs = (await upcomingOf(world)).map(({ date }) => t.staff.post(`${world.building}/debit-runs`, { date }));
  return (await Promise.all(runs))[0];
}

/** As a statement does, which knows better than the calendar. */
async function confirmRuns(world) {
  const confirmation = { date: dayFromNow(0), staffId: t.staff.user.id };
  const debitIds = (await debitsOf(world)).map(({ id }) => id);
  await t.db.transaction().execute((trx) => confirmDebits(trx, t.portal, { debitIds, ...confirmation }));
}

const onSentDebit = (pathOf, body) => async (world) => {
  const debit = (await debitsOf(world)).find(({ runId }) => runId);
  return debit && t.staff.post(pathOf(debit), body);
};

/** What can happen to the same two calls when their owner has a mandate. */
const DEBIT_STEPS = {
  prepare: prepareRuns,
  confirm: confirmRuns,
  cancel: onSentDebit(({ runId }) => `/debit-runs/${runId}/cancel`),
  unconfirm: onSentDebit(({ runId }) => `/debit-runs/${runId}/unconfirm`),
  reject: onSentDebit(({ id }) => `/debits/${id}/reject`, { reason: 'AM04' }),
  closeAccount: onSentDebit(({ id }) => `/debits/${id}/reject`, { reason: 'AC04' }),
  unreject: onSentDebit(({ id }) => `/debits/${id}/unreject`),
  sign: ({ payer, account }) => payer.post(`${account}/mandates`, mandateFields()),
  async end({ payer }) {
    const { mandate } = (await payer.ok.get('/mandates')).items[0];
    return mandate && payer.post(`/mandates/${mandate.id}/end`);
  },
  async transfer({ account, transfers }, pick) {
    const amountCents = [500, 1250, 20_000, 46_250][pick];
    transfers.push((await t.staff.ok.post(`${account}/receipts`, { amountCents, method: 'transfer' })).payment);
  },
  bounce: ({ transfers }) =>
    transfers.length > 0 && t.staff.post(`/payments/${transfers.pop().id}/reverse`, { reason: 'Impayé' }),
  async card({ payer, calls }, pick) {
    const reply = await payer.post(`/calls/${calls[pick % 2].id}/pay`, {});
    if (reply.status === 200)
      stripe.confirm(reply.body.clientSecret, pick < 2 ? TEST_CARDS.succeeds : TEST_CARDS.declined);
    return reply;
  },
  cheque: STEPS.cheque,
  withdraw: STEPS.withdraw,
  sell: ({ payer, account }) =>
    t.staff.post(`${account}/sales`, { lotIds: [payer.lot.id], saleDate: dayFromNow(0), ownerName: 'Zoé' }),
  sweep: () => sweepDebits(t.portal),
};

test('whatever the sequence: a debit takes what the owner was shown, once, and the books agree', async () => {
  const names = [
    'prepare',
    'prepare',
    'prepare',
    'confirm',
    'confirm',
    'reject',
    'transfer',
    ...Object.keys(DEBIT_STEPS),
  ];
  const debitStep = fc.tuple(fc.constantFrom(...names), fc.integer({ min: 0, max: 3 }));
  const sequences = fc.array(fc.array(debitStep, { minLength: 1, maxLength: 3 }), { minLength: 4, maxLength: 8 });
  const endings = new Set();

  const property = fc.asyncProperty(sequences, fc.boolean(), async (sequence, hasCredit) => {
    const payer = await t.createOwner();
    const { buildingId, ownerAccountId } = payer.lot;
    const paths = { building: `/buildings/${buildingId}`, account: `/owner-accounts/${ownerAccountId}` };
    const world = { payer, ownerAccountId, transfers: [], ...paths };
    await makeCreditor(t.staff, buildingId);
    await DEBIT_STEPS.sign(world);
    if (hasCredit) await DEBIT_STEPS.transfer(world, 0);
    const dueDate = dayFromNow(14);
    world.calls = [await issue(payer.lot, { dueDate }), await issue(payer.lot, { dueDate, amountCents: 1250 })];
    for (const round of sequence) {
      const replies = await Promise.all(round.map(([name, pick]) => DEBIT_STEPS[name](world, pick)));
      for (const reply of replies) assert.ok(!(reply?.status >= 500), JSON.stringify(reply?.body));
    }
    await calmStripe();
    await sweepAfter(31);
    await confirmRuns(world);
    await sweepDebits(t.portal);
    await sendNotices();

    const shown = async () => figureOn((await payer.ok.get('/home')).accounts, dayFromNow(0)).debits;
    const totals = (await upcomingOf(world)).map(({ date, totalCents }) => [date, totalCents]);
    assert.deepEqual(
      (await shown()).map(({ date, amountCents }) => [date, amountCents]),
      totals,
    );
    const before = (await t.staff.ok.get(paths.account)).balanceCents;
    const dueCents = totalOf(await shown());
    assert.ok(dueCents === 0 || dueCents <= before + (await payer.ok.get('/home')).accounts[0].creditCents);
    await prepareRuns(world);
    await confirmRuns(world);
    assert.deepEqual([await shown(), (await t.staff.ok.get(paths.account)).balanceCents], [[], before - dueCents]);
    await assertBooksAgree(t.db);
    for (const { status } of await debitsOf(world)) endings.add(status);
  });

  await fc.assert(property, { seed: Number(process.env.TEST_SEED ?? 450), numRuns: 25 });
  assert.deepEqual([...endings].sort(), ['collected', 'dropped', 'rejected']);
});
