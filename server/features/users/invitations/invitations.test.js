import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { after, test } from 'node:test';
import { startTestPortal } from '#test/support/portal.js';
import { inviteOwners } from './invite.js';
import { revokeInvitationsOf } from './revoke.js';

const t = await startTestPortal();
after(() => t.stop());

async function invite(email, lots) {
  const lotIds = (lots ?? [await t.createLot()]).map(({ id }) => id);
  const invitation = await t.staff.ok.post('/invitations', { email, lotIds });
  return { ...invitation, token: invitation.link?.split('/').at(-1) };
}
async function mailedTokenOf({ email }) {
  await t.drain();
  return /\/app\/invitation\/(\S+)/.exec(t.standIns.mail.messagesTo(email)[0].text)[1];
}
const reread = async ({ email }) => (await t.staff.ok.get(`/invitations?email=${email}`)).items[0];
const lotIdsOf = async (owner) => (await owner.ok.get('/lots')).items.map(({ id }) => id).sort();

test('a verified e-mail claims its invitation, whatever its case and spaces', async () => {
  const invitation = await invite('  Helene@Example.COM ');
  const mailedToken = await mailedTokenOf(invitation);

  const owner = await t.as('HELENE@example.com');
  assert.deepEqual(await lotIdsOf(owner), invitation.lotIds);
  const { status, link, acceptedBy } = await reread(invitation);
  assert.deepEqual([status, link, acceptedBy.id], ['accepted', null, owner.user.id]);
  for (const token of [invitation.token, mailedToken]) {
    await assert.rejects(t.as('late@example.com', { invitation: token }), { status: 403 });
  }
});

test('an unverified e-mail claims nothing, now or later', async () => {
  const victim = await invite('victim@example.com');
  await assert.rejects(t.as('victim@example.com', { isVerified: false }), { code: 'not_linked' });

  const own = await invite('intruder@example.com');
  const intruder = await t.as('victim@example.com', { isVerified: false, invitation: own.token });
  await invite('victim@example.com');
  assert.deepEqual(await lotIdsOf(intruder), own.lotIds);
  assert.equal((await reread(victim)).status, 'pending');
});

test('a link lets in someone whose provider gives another address, and staff see who', async () => {
  const invitation = await invite('paul@example.com');
  const owner = await t.as('relay@example.com', { invitation: invitation.token });
  assert.equal((await reread(invitation)).acceptedBy.email, 'relay@example.com');
  await assert.rejects(t.as('paul@example.com'), { status: 403 });

  const second = await invite('paul@example.com');
  await owner.ok.post('/invitations/accept', { token: second.token });
  assert.equal((await lotIdsOf(owner)).length, 2);
  assert.equal((await owner.post('/invitations/accept', { token: second.token })).status, 404);
});

test('a link opened by several people at once lets in one', async () => {
  const { token } = await invite('shared@example.com');
  const tries = await Promise.allSettled([1, 2, 3, 4].map((n) => t.as(`racer${n}@example.com`, { invitation: token })));
  assert.equal(tries.filter(({ status }) => status === 'fulfilled').length, 1);
});

const DEPARTURES = {
  removed: ({ user }) => t.staff.ok.delete(`/staff/members/${user.id}`),
  async deleted(leaver) {
    await leaver.ok.post('/me/deletion-request');
    await t.staff.ok.post(`/staff/deletion-requests/${leaver.user.id}/complete`);
  },
};
for (const [how, leave] of Object.entries(DEPARTURES)) {
  test(`no link shown to a ${how} staff member works, and invitees still get in every other way`, async () => {
    await t.staff.ok.post('/invitations', { email: `${how}@example.com`, role: 'staff' });
    const leaver = await t.as(`${how}@example.com`);
    const [listed, resent] = [await invite(`listed.${how}@example.com`), await invite(`resent.${how}@example.com`)];
    const lotIds = [(await t.createLot()).id];
    const shown = [
      (await leaver.ok.get(`/invitations?email=${listed.email}`)).items[0],
      await leaver.ok.post(`/invitations/${resent.id}/resend`),
      await leaver.ok.post('/invitations', { email: `made.${how}@example.com`, lotIds }),
    ];
    const mailedToken = await mailedTokenOf(listed);
    assert.ok(!JSON.stringify(shown).includes(mailedToken));
    await leave(leaver);
    assert.equal((await leaver.get('/me')).body.code, how === 'removed' ? 'staff_removed' : 'account_deleted');

    const accomplice = await t.createOwner();
    for (const token of shown.map(({ link }) => link.split('/').at(-1))) {
      await assert.rejects(t.as('stranger@example.com', { invitation: token }), { code: 'not_linked' });
      assert.equal((await accomplice.post('/invitations/accept', { token })).body.code, 'invitation_link_invalid');
      const returned = await t.as(leaver.user.email, { invitation: token }).catch(() => null);
      assert.deepEqual(returned ? await lotIdsOf(returned) : [], []);
    }
    assert.deepEqual(await lotIdsOf(await t.as(`a.${how}@example.com`, { invitation: mailedToken })), listed.lotIds);
    assert.deepEqual(await lotIdsOf(await t.as(`b.${how}@example.com`, { invitation: resent.token })), resent.lotIds);
    assert.deepEqual(await lotIdsOf(await t.as(shown[2].email)), lotIds);
  });
}

test('a copied link cannot be made to name another invitation or staff member', async () => {
  await t.staff.ok.post('/invitations', { email: 'colleague@example.com', role: 'staff' });
  const colleague = await t.as('colleague@example.com');
  const [own, other] = [await invite('own@example.com'), await invite('other.lot@example.com')];
  const owner = await t.createOwner();
  const hex = Buffer.from(own.token, 'base64url').toString('hex');
  for (const swap of [
    [own.id, other.id],
    [t.staff.user.id, colleague.user.id],
  ]) {
    const token = Buffer.from(hex.replace(...swap.map((id) => id.replaceAll('-', ''))), 'hex').toString('base64url');
    assert.equal((await owner.post('/invitations/accept', { token })).status, 404);
  }
  await owner.ok.post('/invitations/accept', { token: own.token });
});

test('inviting an existing user adds the lots at once', async () => {
  const owner = await t.createOwner();
  const invitation = await invite(owner.user.email);
  assert.equal(invitation.status, 'accepted');
  assert.deepEqual(await lotIdsOf(owner), [owner.lot.id, ...invitation.lotIds].sort());
});

test('a revoked invitation opens nothing and is not mailed', async () => {
  const { id, email, token } = await invite('revoked@example.com');
  await t.staff.ok.post(`/invitations/${id}/revoke`);
  await t.drain();
  assert.deepEqual(t.standIns.mail.messagesTo(email), []);
  await assert.rejects(t.as(email, { invitation: token }), { status: 403 });
  assert.equal((await t.staff.post(`/invitations/${id}/resend`)).status, 409);
});

test('a second invitation to a lot replaces the first, so that no spare link undoes a revocation', async () => {
  const [lot, other] = [await t.createLot(), await t.createLot()];
  const wide = await invite('spare@example.com', [lot, other]);
  const oldest = await invite('spare@example.com', [lot]);
  const racers = await Promise.all([1, 2, 3].map(() => invite('spare@example.com', [lot])));
  const { items: live } = await t.staff.ok.get(`/invitations?status=pending&lotId=${lot.id}`);
  assert.equal(live.length, 1);
  assert.equal((await t.staff.post(`/invitations/${oldest.id}/revoke`)).body.code, 'invitation_replaced');
  await t.staff.ok.post(`/invitations/${live[0].id}/revoke`);
  for (const { token } of [oldest, ...racers])
    await assert.rejects(t.as('s1@example.com', { invitation: token }), { status: 403 });
  const isLive = async ({ token }) => (await t.nobody.ok.post('/invitations/check', { token })).isLive;
  assert.deepEqual([await isLive(oldest), await isLive(wide)], [false, true]);
  assert.deepEqual(await lotIdsOf(await t.as('s2@example.com', { invitation: wide.token })), [other.id]);

  const inviteColleague = () => t.staff.ok.post('/invitations', { email: 'spare.staff@example.com', role: 'staff' });
  await inviteColleague();
  await t.staff.ok.post(`/invitations/${(await inviteColleague()).id}/revoke`);
  await assert.rejects(t.as('spare.staff@example.com'), { status: 403 });
});

test('removing access also ends the invitation that would give it back, and no other', async () => {
  const lot = await t.createLot();
  const owner = await t.as('hidden@example.com', { invitation: (await invite('back@example.com', [lot])).token });
  const [again, other] = [await invite('back@example.com', [lot]), await invite('stays@example.com', [lot])];
  await t.staff.ok.delete(`/lots/${lot.id}/owners/${owner.user.id}`);
  assert.equal((await owner.post('/invitations/accept', { token: again.token })).status, 404);
  assert.equal((await reread(other)).status, 'pending');
});

test('a sold lot leaves pending invitations, which end if it was their only one', async () => {
  const [sold, kept] = [await t.createLot(), await t.createLot()];
  const [only, both] = [await invite('only@example.com', [sold]), await invite('both@example.com', [sold, kept])];
  await revokeInvitationsOf(t.db, [sold.holdingId]);
  assert.equal((await reread(only)).status, 'revoked');
  assert.deepEqual(await lotIdsOf(await t.as(both.email)), [kept.id]);
});

test('the same id makes one invitation, and bad input makes none', async () => {
  const input = { id: randomUUID(), email: 'twice@example.com', lotIds: [(await t.createLot()).id] };
  await Promise.all([t.staff.ok.post('/invitations', input), t.staff.ok.post('/invitations', input)]);
  assert.deepEqual((await t.staff.post('/invitations', { email: 'twice@example' })).body.fields, {
    email: 'invalid_email',
    lotIds: 'required',
  });
  assert.equal((await t.staff.post('/invitations', { email: input.email, lotIds: [randomUUID()] })).status, 404);
  assert.equal((await t.staff.ok.get('/invitations?email=twice')).items.length, 1);
});

test('a bulk invitation is one per person, and none the second time', async () => {
  const lots = [await t.createLot(), await t.createLot()];
  const invitations = [
    ...lots.map(({ holdingId }) => ({ email: 'Bulk@example.com', holdingIds: [holdingId] })),
    { email: t.staff.user.email, holdingIds: [lots[0].holdingId] },
  ];
  const run = () =>
    t.db.transaction().execute((trx) => inviteOwners(trx, t.portal, { createdBy: t.staff.user.id, invitations }));
  assert.deepEqual([await run(), await run()], [1, 0]);
  assert.equal((await lotIdsOf(await t.as('bulk@example.com'))).length, 2);
});

test('a link expires after 30 days, and resending makes a new one', async () => {
  const { id, token } = await invite('slow@example.com');
  t.clock.advance(31 * 86_400_000);
  assert.deepEqual(await t.nobody.ok.post('/invitations/check', { token }), { isLive: false });
  await assert.rejects(t.as('other@example.com', { invitation: token }), { status: 403 });
  const { link } = await (await t.as(t.staff.user.email)).ok.post(`/invitations/${id}/resend`);
  assert.ok(!link.endsWith(token));
  assert.equal((await t.as('other@example.com', { invitation: link.split('/').at(-1) })).user.role, 'coowner');
});
