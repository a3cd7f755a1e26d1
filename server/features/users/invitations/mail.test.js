import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { after, afterEach, test } from 'node:test';
import { parisDateOf } from '#domain/dates.js';
import { moneySteps } from '#test/support/money.js';
import { startTestPortal } from '#test/support/portal.js';

const t = await startTestPortal();
const { mail } = t.standIns;
await t.drain();
after(() => t.stop());
afterEach(() => mail.faults.clear());

const invite = async (email, lots) => t.staff.ok.post('/invitations', { email, lotIds: lots.map(({ id }) => id) });
const problemOf = async (email) => (await t.staff.ok.get(`/invitations?email=${email}`)).items[0].mailProblem;
const accessOf = async (lot) => (await t.staff.ok.get(`/staff/lots/${lot.id}`)).access;

test('a refused address shows on the invitation and its lot, and is corrected', async () => {
  const lot = await t.createLot();
  const wrong = await invite('paul@exmaple.com', [lot]);
  mail.faults.fail(550);
  assert.deepEqual(await t.drain(), []);
  assert.equal(await accessOf(lot), 'refused');
  assert.equal((await t.staff.ok.get('/invitations?mailProblem=refused')).items[0].id, wrong.id);

  mail.faults.clear();
  const correction = { id: randomUUID(), email: 'paul@example.com', lotIds: [lot.id], replaces: wrong.id };
  await t.staff.ok.post('/invitations', correction);
  await t.staff.ok.post('/invitations', correction);
  const late = await t.staff.post('/invitations', { ...correction, id: randomUUID(), email: 'p@example.com' });
  assert.equal(late.body.code, 'invitation_not_pending');
  await t.drain();
  assert.equal(mail.messagesTo('paul@example.com').length, 1);
  assert.equal(await accessOf(lot), 'invited');
  assert.deepEqual((await t.staff.ok.get('/invitations?mailProblem=refused')).items, []);
  await assert.rejects(t.as(wrong.email, { invitation: wrong.link.split('/').at(-1) }), { code: 'not_linked' });
});

test('a correction from a stale page does not invite the seller to a lot sold since', async () => {
  const lots = [await t.createLot(), await t.createLot()];
  const { id, lotIds } = await invite('seller@exmaple.com', lots);
  await t.staff.ok.post(`/lots/${lots[0].id}/sales`, { saleDate: parisDateOf(t.clock.now()), ownerName: 'Zoé' });
  assert.equal((await t.staff.post('/invitations', { email: 'seller@example.com', lotIds, replaces: id })).status, 409);
});

test('a server that will not relay loses nothing, and staff are shown it', async () => {
  const owner = await t.createOwner();
  const lot = await t.createLot();
  await t.drain();
  mail.faults.fail(554, '5.7.1 Relay access denied');
  await invite('zoe@example.com', [lot]);
  await moneySteps(t).issue(owner.lot);
  for (let round = 0; round < 3; round += 1) await t.drain();
  assert.deepEqual([await problemOf('zoe@'), await accessOf(lot)], ['delayed', 'delayed']);
  const { failingJobs } = await t.staff.ok.get('/staff/status');
  assert.equal(failingJobs.filter(({ lastError }) => lastError.includes('554 5.7.1')).length, 2);

  mail.faults.clear();
  await t.drain();
  assert.equal(await problemOf('zoe@'), null);
  for (const email of ['zoe@example.com', owner.user.email]) assert.equal(mail.messagesTo(email).length, 1);
});

test('a retry keeps its Message-ID, and sending again takes a new one', async () => {
  const owner = await t.createOwner();
  await t.drain();
  const { id, email } = await invite('twice@example.com', [await t.createLot()]);
  await moneySteps(t).issue(owner.lot);
  mail.faults.acknowledgeAfter(() => Promise.reject(new Error('Lost')));
  await t.drain();
  mail.faults.clear();
  await t.drain();
  await t.staff.ok.post(`/invitations/${id}/resend`);
  await t.drain();

  const idsTo = (address) => mail.messagesTo(address).map(({ messageId }) => messageId);
  const [first, , resent] = idsTo(email);
  assert.deepEqual(idsTo(email), [first, first, resent]);
  assert.notEqual(first, resent);
  const [notice] = idsTo(owner.user.email);
  assert.deepEqual(idsTo(owner.user.email), [notice, notice]);
});
