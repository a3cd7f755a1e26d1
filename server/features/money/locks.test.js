// The embedded database has one connection, so only `npm run test:postgres` runs these races.
import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { setTimeout } from 'node:timers/promises';
import { sql } from 'kysely';
import { TEST_CARDS } from '#demo/standIns/stripe/index.js';
import { completeDeletion } from '#server/features/privacy/personalData.js';
import { moneySteps } from '#test/support/money.js';
import { startTestPortal } from '#test/support/portal.js';

const t = await startTestPortal();
const { issueBatch, enterCard, recordCheque, dayFromNow } = moneySteps(t);
const skip = !process.env.TEST_DATABASE_URL;
after(() => t.stop());
t.standIns.stripe.webhooks.drop();

const reason = { reason: 'Erreur' };

function reportingCard(cardNumber) {
  return async ({ owner, call }) => {
    const started = await owner.ok.post(`/calls/${call.id}/pay`);
    await enterCard(started, cardNumber);
    return () => owner.post(`/calls/${call.id}/release`);
  };
}

/** Each prepares a change of money, and gives the request that makes it. */
const CHANGES = {
  'a card’s success': reportingCard(TEST_CARDS.succeeds),
  'a card’s decline': reportingCard(TEST_CARDS.declined),
  async 'Pay after a decline'(world) {
    await (
      await reportingCard(TEST_CARDS.declined)(world)
    )();
    return () => world.owner.post(`/calls/${world.call.id}/pay`);
  },
  'a cheque':
    ({ call }) =>
    () =>
      recordCheque([call]),
  async 'a reversal'({ call }) {
    const { payment } = (await recordCheque([call])).body;
    return () => t.staff.post(`/payments/${payment.id}/reverse`, reason);
  },
  'a batch’s withdrawal':
    ({ call }) =>
    () =>
      t.staff.post(`/call-batches/${call.batchId}/withdraw`, reason),
};

const RIVALS = {
  'a sale': ({ call }) => t.staff.post(`/lots/${call.lotId}/sales`, { ownerName: 'Acheteur', saleDate: dayFromNow(0) }),
  'the payer’s deletion': ({ owner }) => completeDeletion(t.portal, owner.user.id).then(() => ({ status: 200 })),
};

async function untilWaiting(count) {
  const waiting = sql`select from pg_stat_activity where datname = current_database() and wait_event_type = 'Lock'`;
  while ((await waiting.execute(t.db)).rows.length < count) await setTimeout(5);
}

for (const [name, prepare] of Object.entries(CHANGES)) {
  for (const [rivalName, rival] of Object.entries(RIVALS)) {
    test(`${name} and ${rivalName} take turns`, { skip, timeout: 60_000 }, async () => {
      const owner = await t.createOwner();
      await issueBatch(owner.lots);
      const world = { owner, call: (await owner.ok.get('/calls')).items[0] };
      const change = await prepare(world);
      await t.db
        .updateTable('users')
        .set({ deletionRequestedAt: t.clock.now() })
        .where('id', '=', owner.user.id)
        .execute();

      // With the call held, each takes all the locks that it takes before that one.
      const requests = [];
      await t.db.transaction().execute(async (trx) => {
        await trx.selectFrom('calls').select('id').where('id', '=', world.call.id).forUpdate().execute();
        requests.push(change());
        await untilWaiting(1);
        requests.push(rival(world));
        await untilWaiting(2);
      });
      for (const { status, body } of await Promise.all(requests)) {
        // Pay answers after its calls are claimed, when the rival may have taken them, or the payer, away.
        const mayLose = ['already_processing', 'not_found', 'account_deleted'].includes(body?.code);
        assert.ok(status < 300 || mayLose, `${status} ${body?.code}`);
      }
    });
  }
}
