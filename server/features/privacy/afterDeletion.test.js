import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { parisDateOf } from '#domain/dates.js';
import { moneySteps } from '#test/support/money.js';
import { startTestPortal } from '#test/support/portal.js';
import { tenantFields } from '#test/support/records.js';
import { dumpTables } from '#test/support/tables.js';

const t = await startTestPortal();
after(() => t.stop());
const { issue, recordCheque } = moneySteps(t);

const complete = (person) => t.staff.post(`/staff/deletion-requests/${person.user.id}/complete`);
async function deleteAccount(person) {
  await person.ok.post('/me/deletion-request');
  assert.equal((await complete(person)).status, 204);
}

test('the next import does not invite the person again, though staff still can', async () => {
  const { id } = await t.createBuilding();
  const email = 'odile@example.com';
  const file = { name: 'lots.csv', content: `Lot;Type;Tantièmes;Nom;E-mail\n1;Cave;1000;Odile Roy;${email}\n` };
  const send = (path) => t.staff.ok.upload(`/buildings/${id}/${path}`, file, { options: '{"invite":true}' });
  assert.equal((await send('import')).invitations, 1);
  await t.drain();
  await deleteAccount(await t.as(email));

  const [warning, ...others] = (await send('import/preview')).warnings;
  assert.deepEqual([warning?.code, warning?.value, others], ['erasedAddress', email, []]);
  assert.match(warning.message, /odile@example\.com.*lots : 1.*l’inviter vous-même/);
  assert.deepEqual([(await send('import/preview')).invitations, (await send('import')).invitations], [0, 0]);
  await t.drain();
  assert.equal(t.standIns.mail.messagesTo(email).length, 1);

  await t.createOwner({ email });
  assert.deepEqual((await send('import/preview')).warnings, []);
  assert.equal((await send('import')).invitations, 1);
});

test('staff’s notes go from the person’s payments, a sold lot’s too, and stay on a neighbour’s', async () => {
  const lots = [await t.createLot(), await t.createLot()];
  const [leaver, neighbour] = [await t.createOwner({ lots }), await t.createOwner()];
  for (const lot of lots) await recordCheque([await issue(lot)], { note: 'Remis par Mme Quenouille' });
  await recordCheque([await issue(neighbour.lot)], { note: 'Remis par M. Voisin' });
  const [payment] = (await leaver.ok.get('/payments')).items;
  await t.staff.ok.post(`/payments/${payment.id}/reverse`, { reason: 'Chèque Quenouille sans provision' });
  await t.staff.ok.post(`/lots/${lots[1].id}/sales`, { saleDate: parisDateOf(t.clock.now()), ownerName: 'Zoé' });
  const readPayments = async () => JSON.stringify((await dumpTables(t.db)).payments);
  assert.equal((await readPayments()).match(/Quenouille/g).length, 3);

  await deleteAccount(leaver);
  assert.doesNotMatch(await readPayments(), /Quenouille/);
  assert.match(await readPayments(), /Voisin/);
  assert.equal((await t.staff.ok.get(`/payments/${payment.id}`)).payment.status, 'reversed');
});

test('a spouse invited at the same address keeps the invitation, and finds the tenant', async () => {
  const lot = await t.createLot();
  const invite = async () =>
    (await t.staff.ok.post('/invitations', { email: 'couple@example.com', lotIds: [lot.id] })).link.split('/').at(-1);
  const leaver = await t.as('paul@example.com', { invitation: await invite() });
  const tenant = await leaver.ok.post(`/lots/${lot.id}/tenants`, tenantFields());
  const invitation = await invite();
  await leaver.ok.post('/me/deletion-request');
  assert.equal((await t.staff.ok.get('/staff/deletion-requests')).items[0].sharedLotCount, 1);

  await deleteAccount(leaver);
  const spouse = await t.as('anne@example.com', { invitation });
  assert.equal((await spouse.ok.get(`/tenants/${tenant.id}`)).lastName, tenant.lastName);
});

test('a write that races the deletion succeeds or is told that the account is gone', async () => {
  for (let round = 0; round < 8; round += 1) {
    const owner = await t.createOwner();
    await owner.ok.post('/me/deletion-request');
    const lotId = owner.lot.id;
    const writes = [
      () => owner.post(`/lots/${lotId}/tenants`, tenantFields()),
      () =>
        owner.post('/incidents', { lotId, category: 'leak', urgency: 'normal', description: 'Une fuite au plafond' }),
      () => owner.patch('/me', { displayName: 'Odile' }),
      () => owner.put('/me/push-tokens', { token: `token-${round}`, platform: 'ios' }),
    ];
    const writeTwice = async (write) => [await write(), await write()];
    const [deletion, ...replies] = await Promise.all([complete(owner), ...writes.map(writeTwice)]);
    assert.equal(deletion.status, 204);
    for (const { status, body } of [...replies.flat(), await writes[0]()]) {
      assert.ok(status < 300 || body.code === 'account_deleted', `${status} ${body.code}`);
    }
  }
});

test('a token that the provider wants revoked is revoked, after any outage, and then forgotten', async (context) => {
  const { openId } = t.portal;
  const { finish } = openId;
  context.mock.method(openId, 'finish', async (...answer) => ({ ...(await finish(...answer)), tokenToRevoke: 'r-1' }));
  const revoke = context.mock.method(openId, 'revoke', async () => {});
  revoke.mock.mockImplementationOnce(() => Promise.reject(new Error('Down')));
  const owner = await t.createOwner();
  await t.as(owner.user.email);
  await deleteAccount(owner);

  assert.equal((await t.drain()).length, 1);
  assert.deepEqual(await t.drain(), []);
  assert.deepEqual(revoke.mock.calls.at(-1).arguments, ['demo', 'r-1']);
  assert.deepEqual(await t.db.selectFrom('providerTokens').selectAll().execute(), []);
});
