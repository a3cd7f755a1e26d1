import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { startTestPortal } from '#test/support/portal.js';
import { inviteFirstStaff } from './invitations/staff.js';

const t = await startTestPortal({ env: { STAFF_EMAILS: 'manager@example.com, Second@Example.com' } });
after(() => t.stop());

test('editing one field of the profile keeps the others, and cannot set the role or e-mail', async () => {
  const owner = await t.createOwner();
  await owner.ok.patch('/me', { phone: '06.12.34.56.78', displayName: ' Zoé <b>"T"</b> 😀 ' });
  const user = await owner.ok.patch('/me', { notifPrefs: { meetings: false }, role: 'staff', email: 'x@example.com' });
  assert.deepEqual(user, {
    ...owner.user,
    phone: '+33612345678',
    displayName: 'Zoé <b>"T"</b> 😀',
    notifPrefs: { payments: true, meetings: false, requests: true, incidents: true },
  });
  assert.equal((await owner.ok.patch('/me', { phone: '' })).phone, null);
});

test('a bad profile is refused field by field', async () => {
  const { status, body } = await t.staff.patch('/me', { phone: '12', displayName: ' ' });
  assert.deepEqual([status, body.fields], [400, { displayName: 'required', phone: 'invalid_phone' }]);
});

test('staff join by verified e-mail only, and can remove anyone but the last of them', async () => {
  await assert.rejects(t.as('second@example.com', { isVerified: false }), { status: 403 });
  const second = await t.as('second@example.com');
  assert.equal(second.user.role, 'staff');
  const accomplice = await second.ok.post('/invitations', { email: 'friend@example.com', role: 'staff' });
  assert.equal(accomplice.link, null);

  await t.staff.ok.delete(`/staff/members/${second.user.id}`);
  assert.equal((await second.get('/me')).status, 401);
  await inviteFirstStaff(t.portal);
  assert.equal((await (await t.as('second@example.com')).get('/staff/members')).status, 403);
  await assert.rejects(t.as('friend@example.com'), { status: 403 });
  assert.equal((await t.staff.delete(`/staff/members/${t.staff.user.id}`)).body.code, 'last_staff');
});

test('an address has one role', async () => {
  const owner = await t.createOwner();
  const asStaff = await t.staff.post('/invitations', { email: owner.user.email, role: 'staff' });
  const asOwner = await t.staff.post('/invitations', { email: t.staff.user.email, lotIds: [owner.lot.id] });
  assert.deepEqual([asStaff.body.code, asOwner.body.code], ['already_coowner', 'already_staff']);
});

test('two staff members who remove each other at once leave one', async () => {
  await t.staff.ok.post('/invitations', { email: 'second@example.com', role: 'staff' });
  const second = await t.as('second@example.com');
  await Promise.all([
    t.staff.delete(`/staff/members/${second.user.id}`),
    second.delete(`/staff/members/${t.staff.user.id}`),
  ]);
  assert.equal((await t.db.selectFrom('users').select('id').where('role', '=', 'staff').execute()).length, 1);
});
