// Someone who leaves a lot or the firm while something of theirs is under way in another feature.
import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { setTimeout } from 'node:timers/promises';
import { TEST_CARDS } from '#demo/standIns/stripe/index.js';
import { sweep } from '#server/features/incidents/chat/sweep.js';
import { revokeInvitationsOf } from '#server/features/users/invitations/revoke.js';
import { fileIncident, joinThread } from '#test/support/incidents.js';
import { moneySteps } from '#test/support/money.js';
import { startTestPortal } from '#test/support/portal.js';
import { dumpTables } from '#test/support/tables.js';

const t = await startTestPortal();
after(() => t.stop());
const { ownerWithCalls, enterCard, statusOf, sweepAfter, dayFromNow } = moneySteps(t);

const sell = ({ lot }) => t.staff.ok.post(`/lots/${lot.id}/sales`, { saleDate: dayFromNow(0), ownerName: 'Acquéreur' });
const unlink = ({ lot, user }) => t.staff.ok.delete(`/lots/${lot.id}/owners/${user.id}`);
async function erase(owner) {
  await owner.ok.post('/me/deletion-request');
  await t.staff.ok.post(`/staff/deletion-requests/${owner.user.id}/complete`);
}
async function inviteByLink(email, lot) {
  const { link } = await t.staff.ok.post('/invitations', { email, lotIds: [lot.id] });
  return link.split('/').at(-1);
}

test('a seller who was declined cannot go on to pay a call that is now the buyer’s', async () => {
  const { owner, call } = await ownerWithCalls();
  const sheet = await owner.ok.post(`/calls/${call.id}/pay`);
  await enterCard(sheet, TEST_CARDS.declined);
  await sell(owner);
  assert.equal((await enterCard(sheet)).status, 'canceled');
  assert.equal(await statusOf(call), 'open');
});

for (const leave of [unlink, erase]) {
  test(`a card sheet left open does not hold up the joint owner after "${leave.name}"`, async () => {
    const { owner, call } = await ownerWithCalls();
    const jointOwner = await t.createOwner({ lots: owner.lots });
    await owner.ok.post(`/calls/${call.id}/pay`);
    await sweepAfter(1);
    assert.equal(await statusOf(call), 'processing');

    await leave(owner);
    await sweepAfter(1);
    await enterCard(await jointOwner.ok.post(`/calls/${call.id}/pay`));
    assert.equal(await statusOf(call), 'paid');
  });
}

test('only staff get the phone number of whoever filed an incident', async () => {
  const reporter = await t.createOwner();
  const jointOwner = await t.createOwner({ lots: reporter.lots });
  const { id } = await fileIncident(reporter);
  await unlink(reporter);
  await reporter.ok.patch('/me', { phone: '06 12 34 56 78' });

  for (const path of ['/incidents', `/incidents/${id}`]) {
    assert.doesNotMatch(JSON.stringify(await jointOwner.ok.get(path)), /612345678|12 34 56 78/);
  }
  assert.equal((await t.staff.ok.get(`/incidents/${id}`)).reporterPhone, '+33612345678');
});

test('a removed staff member loses their chat token, and a reply recovered later is still the firm’s', async () => {
  await t.staff.ok.post('/invitations', { email: 'leaver@example.com', role: 'staff' });
  const leaver = await t.as('leaver@example.com');
  const owner = await t.createOwner();
  const incident = await fileIncident(owner);
  const thread = await joinThread(leaver, incident);
  t.standIns.chat.webhooks.drop();
  await thread.say('Le plombier passe demain.');
  await t.staff.ok.delete(`/staff/members/${leaver.user.id}`);
  await t.drain();
  await t.standIns.chat.webhooks.clear();
  await sweep(t.portal);

  const { items } = await owner.ok.get(`/incidents/${incident.id}/messages`);
  assert.deepEqual([items[0].authorRole, (await thread.call('me')).status], ['staff', 401]);
});

test('a deleted address also leaves an invitation whose link someone else used', async () => {
  const lot = await t.createLot();
  const invitation = await inviteByLink('forwarder@example.com', lot);
  const spouse = await t.as('spouse@example.com', { invitation });
  await erase(await t.createOwner({ email: 'forwarder@example.com', lots: [lot] }));

  assert.doesNotMatch(JSON.stringify(await dumpTables(t.db)), /forwarder@/);
  assert.equal((await spouse.get(`/lots/${lot.id}`)).status, 200);
});

test('an invitation accepted in the middle of a sale waits for it, and then opens nothing', async () => {
  const lot = await t.createLot();
  const token = await inviteByLink('late@example.com', lot);
  const owner = await t.createOwner();
  let acceptance;
  // A sale's two locks, in its order, with the acceptance between them.
  await t.db.transaction().execute(async (trx) => {
    await trx.selectFrom('holdings').select('id').where('id', '=', lot.holdingId).forUpdate().execute();
    acceptance = owner.post('/invitations/accept', { token });
    await setTimeout(300);
    await revokeInvitationsOf(trx, [lot.holdingId]);
  });
  assert.equal((await acceptance).body.code, 'invitation_link_invalid');
});
