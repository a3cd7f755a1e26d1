import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { STAFF_EMAIL, startTestPortal } from '#test/support/portal.js';
import { noticesAbout, readAllPages } from '#test/support/records.js';
import { listCompletedDeletions, reopenDeletions } from './completedDeletions.js';

// Already 2 March in Paris.
const t = await startTestPortal({ now: '2031-03-01T23:30:00Z' });
after(() => t.stop());

const requestOf = async ({ user }) =>
  (await readAllPages(t.staff, '/staff/deletion-requests')).find(({ id }) => id === user.id);
const complete = ({ user }) => t.staff.post(`/staff/deletion-requests/${user.id}/complete`);

async function moveTo(instant) {
  t.clock.set(instant);
  t.staff = await t.as(STAFF_EMAIL);
}

test('a request is dated once, tells staff once, and counts down 30 days in their queue', async () => {
  const owner = await t.createOwner({ lots: [await t.createLot(), await t.createLot()] });
  await t.createOwner({ lots: [owner.lot] });
  const [first, second] = await Promise.all([1, 2].map(() => owner.ok.post('/me/deletion-request')));
  assert.deepEqual(second, first);
  assert.equal(first.dueDate, '2031-04-01');
  assert.equal((await owner.ok.get('/me')).deletionRequestedAt, first.deletionRequestedAt);
  assert.equal((await noticesAbout(t.staff, owner.user.id)).length, 1);
  assert.equal((await t.staff.ok.get('/staff/home')).deletionRequests, 1);

  const { id, email, displayName, role } = owner.user;
  const expected = { id, email, displayName, role, ...first, lotCount: 2, sharedLotCount: 1, daysLeft: 30 };
  assert.deepEqual(await requestOf(owner), expected);
  const start = t.clock.now();
  await moveTo('2031-04-01T21:50:00Z');
  assert.equal((await requestOf(owner)).daysLeft, 0);
  await moveTo('2031-04-01T22:10:00Z');
  assert.equal((await requestOf(owner)).daysLeft, -1);
  t.clock.set(start);
});

test('staff cannot delete an account that did not ask, or that withdrew its request', async () => {
  const owner = await t.createOwner();
  assert.equal((await complete(owner)).status, 404);
  await owner.ok.post('/me/deletion-request');
  await owner.ok.delete('/me/deletion-request');
  assert.equal(await requestOf(owner), undefined);
  assert.equal((await complete(owner)).status, 404);
  assert.equal((await owner.ok.get('/me')).deletionRequestedAt, null);
});

test('completing a request twice at once deletes once, and the account cannot sign in again', async () => {
  const owner = await t.createOwner();
  await owner.ok.post('/me/deletion-request');
  const replies = await Promise.all([complete(owner), complete(owner)]);
  assert.deepEqual(
    replies.map(({ status }) => status),
    [204, 204],
  );
  assert.equal(await requestOf(owner), undefined);
  assert.equal((await owner.get('/me')).status, 401);
  await assert.rejects(t.as(owner.user.email), /not yet linked/);
});

test('the last staff member cannot be deleted', async () => {
  await t.staff.ok.post('/me/deletion-request');
  const { status, body } = await complete(t.staff);
  assert.deepEqual([status, body.code], [409, 'last_staff']);
  await t.staff.ok.delete('/me/deletion-request');
});

test('an account that a restore brings back returns to the queue with its first deadline', async () => {
  const revived = await t.createOwner();
  const deletion = {
    userId: revived.user.id,
    requestedAt: new Date('2031-02-01T10:00Z'),
    completedAt: new Date('2031-02-10T10:00Z'),
  };
  assert.deepEqual(await reopenDeletions(t.db, [...(await listCompletedDeletions(t.db)), deletion]), [deletion]);
  assert.equal((await requestOf(revived)).dueDate, '2031-03-03');
  assert.equal((await complete(revived)).status, 204);
  assert.equal((await revived.get('/me')).status, 401);
});

test('a deleted account’s tokens say so for a year, and no other refused token does', async () => {
  const [deleted, waiting] = [await t.createOwner(), await t.createOwner()];
  const refusalOf = async (owner) => (await owner.get('/me')).body.code;
  for (const owner of [deleted, waiting]) await owner.ok.post('/me/deletion-request');
  await complete(deleted);
  await waiting.ok.delete('/auth/session');
  assert.equal(await refusalOf(waiting), 'signed_out');

  const start = t.clock.now();
  for (const [days, code] of [
    [364, 'account_deleted'],
    [366, 'signed_out'],
  ]) {
    t.clock.set(new Date(start.getTime() + days * 86_400_000));
    await t.portal.jobs.run('accounts.forgetSessions');
    assert.equal(await refusalOf(deleted), code);
  }
});
