import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { parisInstant } from '#domain/dates.js';
import { assertBooksAgree } from '#test/support/books.js';
import { moneySteps } from '#test/support/money.js';
import { startTestPortal } from '#test/support/portal.js';
import { contactFields, meetingFields, pdfFile } from '#test/support/records.js';
import { sendReminders } from './round.js';

const t = await startTestPortal({ now: parisInstant('2027-03-01', '12:00') });
after(() => t.stop());
const { issue, issueBatch, dayFromNow, enterCard, statusOf } = moneySteps(t);

const LISTS = ['/lots', '/calls', '/call-batches', '/meetings', '/documents', '/contacts', '/owner-accounts'];
const countAt = async (client, path) => (await client.ok.get(path)).items.length;
const countsOf = (client, paths, query = '') => Promise.all(paths.map((path) => countAt(client, path + query)));

test('an archived building gets no call or reminder and leaves the lists, while its owners read and pay', async () => {
  const owner = await t.createOwner();
  const { lot } = owner;
  const { buildingId } = lot;
  const late = await issue(lot, { dueDate: dayFromNow(-5) });
  await issueBatch([lot]);
  const startsAt = parisInstant(dayFromNow(16), '18:00').toISOString();
  await t.staff.ok.post('/meetings', meetingFields(t, buildingId, { startsAt }));
  await t.staff.ok.upload(`/documents?buildingId=${buildingId}`, pdfFile());
  await t.staff.ok.post('/contacts', contactFields({ buildingId }));
  const ownerLists = LISTS.filter((path) => path !== '/call-batches');
  const [listed, owned] = [await countsOf(t.staff, LISTS), await countsOf(owner, ownerLists)];
  assert.deepEqual(listed, [1, 2, 1, 1, 1, 1, 1]);

  const archive = `/buildings/${buildingId}/archive`;
  const { archivedAt } = await t.staff.ok.put(archive);
  t.clock.freeze(parisInstant(dayFromNow(13), '10:00'));
  assert.equal((await t.staff.ok.put(archive)).archivedAt, archivedAt);
  assert.deepEqual(await countsOf(t.staff, LISTS), [0, 0, 0, 0, 0, 0, 0]);
  assert.deepEqual(await countsOf(t.staff, LISTS, `?buildingId=${buildingId}`), listed);
  assert.deepEqual(await countsOf(t.staff, ['/buildings', '/buildings?archived=true']), [0, 1]);
  const found = await t.staff.ok.get('/staff/search?q=exemple');
  assert.deepEqual([found.buildings.length, found.lots.length, found.owners.length], [0, 0, 1]);
  assert.equal((await t.staff.ok.get('/staff/arrears')).totalCents, 0);
  assert.deepEqual(await countsOf(owner, ownerLists), owned);

  await assert.rejects(issue(lot), /building_archived/);
  await assert.rejects(issueBatch([lot]), /building_archived/);
  await sendReminders(t.portal);
  const { items } = await owner.ok.get('/notifications');
  assert.deepEqual(
    items.filter(({ kind }) => kind.endsWith('Reminder')),
    [],
  );
  await enterCard(await owner.ok.post(`/calls/${late.id}/pay`));
  assert.equal(await statusOf(late), 'paid');
  assert.equal(await countAt(owner, `/owner-accounts/${lot.ownerAccountId}/entries`), 3);

  await t.staff.ok.delete(archive);
  assert.deepEqual(await countsOf(t.staff, LISTS), listed);
  t.clock.freeze(parisInstant(dayFromNow(6), '10:00'));
  await sendReminders(t.portal);
  assert.equal((await owner.ok.get('/notifications')).items[0].kind, 'callReminder');
  await issue(lot);
  await assertBooksAgree(t.db);
});
