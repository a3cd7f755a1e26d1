import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { after, test } from 'node:test';
import countBy from 'lodash/countBy.js';
import { erasePersonalData, exportPersonalData } from '#server/features/documents/personalData.js';
import { startTestPortal } from '#test/support/portal.js';
import { AWKWARD_TEXT, noticesAbout, pdfFile, readAllPages } from '#test/support/records.js';
import { countOpenRequests } from './summary.js';

const t = await startTestPortal();
after(() => t.stop());

const fieldsFor = (owner, fields) => ({ lotId: owner.lot.id, type: 'statement', ...fields });
const ask = (owner, fields) => owner.ok.post('/document-requests', fieldsFor(owner, fields));
const pathOf = ({ id }, action = '') => `/document-requests/${id}${action}`;
const reject = (request) => t.staff.post(pathOf(request, '/reject'), { message: AWKWARD_TEXT });
const deliver = (request, query = '') => t.staff.upload(pathOf(request, `/deliver${query}`), pdfFile());

test('a request is taken and delivered, and its owners hear of each step', async () => {
  const owner = await t.createOwner();
  const partner = await t.createOwner({ lots: owner.lots });
  const request = await ask(owner, { type: 'insurance', note: AWKWARD_TEXT });
  assert.deepEqual([request.status, request.note], ['submitted', AWKWARD_TEXT]);
  assert.equal((await noticesAbout(t.staff, request.id)).length, 1);
  assert.equal((await owner.ok.get('/home')).openRequests, 1);

  assert.equal((await t.staff.ok.post(pathOf(request, '/take'))).status, 'in_progress');
  await deliver(request);
  const { status, document, documentId } = await partner.ok.get(pathOf(request));
  assert.deepEqual([status, document.id, document.kind], ['delivered', documentId, 'insurance']);
  assert.deepEqual(await partner.ok.get(document.fileUrl), pdfFile().content);
  for (const person of [owner, partner]) assert.equal((await noticesAbout(person, request.id)).length, 2);
  assert.equal((await owner.ok.get('/home')).openRequests, 0);
});

test('a note holds 500 characters, an emoji counting as one', async () => {
  const owner = await t.createOwner();
  await ask(owner, { note: '🏠'.repeat(500) });
  const { body } = await owner.post('/document-requests', fieldsFor(owner, { note: 'x'.repeat(501) }));
  assert.deepEqual(body.fields, { note: 'too_long:500' });
});

test('a lot has at most five open requests, even when joint owners send them at the same moment', async () => {
  const owner = await t.createOwner({ lots: [await t.createLot(), await t.createLot()] });
  const partner = await t.createOwner({ lots: [owner.lot] });
  const replies = await Promise.all(
    Array.from({ length: 20 }, (_, index) =>
      (index % 2 ? owner : partner).post('/document-requests', fieldsFor(owner)),
    ),
  );
  assert.deepEqual(countBy(replies, 'status'), { 201: 5, 409: 15 });
  await ask(owner, { lotId: owner.lots[1].id });

  const { body: request } = replies.find(({ status }) => status === 201);
  const author = request.userId === owner.user.id ? owner : partner;
  assert.deepEqual(await ask(author, { id: request.id }), request);
  await t.staff.ok.post(pathOf(request, '/take'));
  assert.equal((await owner.post('/document-requests', fieldsFor(owner))).body.code, 'too_many_requests_open');
  await reject(request);
  await ask(owner);
});

test('a rejection needs a message, which the owner reads', async () => {
  const owner = await t.createOwner();
  const request = await ask(owner);
  assert.deepEqual((await t.staff.post(pathOf(request, '/reject'), { message: ' ' })).body.fields, {
    message: 'required',
  });
  await reject(request);
  const { status, staffMessage } = await owner.ok.get(pathOf(request));
  assert.deepEqual([status, staffMessage], ['rejected', AWKWARD_TEXT]);
});

test('of answers given at the same moment, one stands', async () => {
  const owner = await t.createOwner();
  const request = await ask(owner);
  const replies = await Promise.all([deliver(request), deliver(request), deliver(request)]);
  assert.deepEqual(countBy(replies, 'status'), { 200: 1, 409: 2 });
  assert.equal((await reject(request)).status, 409);
  assert.equal((await owner.ok.get('/documents')).items.length, 1);
  assert.equal((await noticesAbout(owner, request.id)).length, 1);
});

test('a delivery whose reply was lost can be sent again', async () => {
  const request = await ask(await t.createOwner());
  const query = `?id=${randomUUID()}`;
  const first = await deliver(request, query);
  const second = await deliver(request, query);
  assert.deepEqual([second.status, second.body], [200, first.body]);
});

test('withdrawing a delivered file puts its request back in the queue', async () => {
  const owner = await t.createOwner();
  const request = await ask(owner);
  await t.staff.ok.delete(`/documents/${(await deliver(request)).body.documentId}`);
  const { status, document } = await owner.ok.get(pathOf(request));
  assert.deepEqual([status, document], ['in_progress', null]);
  assert.equal((await deliver(request)).status, 200);
});

test('an owner edits a request until it is taken, and withdraws it until it is answered', async () => {
  const owner = await t.createOwner();
  const request = await ask(owner, { note: 'For 2026' });
  const edited = await owner.ok.patch(pathOf(request), { type: 'minutes', status: 'delivered' });
  assert.deepEqual([edited.type, edited.note, edited.status], ['minutes', 'For 2026', 'submitted']);
  await t.staff.ok.post(pathOf(request, '/take'));
  assert.equal((await owner.patch(pathOf(request), { note: null })).status, 409);
  await owner.ok.delete(pathOf(request));
  assert.deepEqual(await noticesAbout(t.staff, request.id), []);

  const answered = await ask(owner);
  await reject(answered);
  assert.equal((await owner.delete(pathOf(answered))).status, 409);
});

test("the queue is oldest first, and an owner's list newest first", async () => {
  const owner = await t.createOwner();
  const openBefore = await countOpenRequests(t.db);
  const ids = [];
  for (let count = 0; count < 4; count += 1) {
    t.clock.advance(1000);
    ids.push((await ask(owner)).id);
  }
  await reject({ id: ids[1] });
  const idsOf = async (client, query) =>
    (await readAllPages(client, `/document-requests?${query}`)).map(({ id }) => id);

  assert.deepEqual((await idsOf(t.staff, 'open=true')).slice(openBefore), [ids[0], ids[2], ids[3]]);
  assert.deepEqual(await idsOf(t.staff, `open=false&lotId=${owner.lot.id}`), [ids[1]]);
  assert.deepEqual(await idsOf(owner, ''), ids.toReversed());
});

test('nothing is delivered to a seller, who could not open it', async () => {
  const owner = await t.createOwner();
  const request = await ask(owner);
  await t.db.updateTable('holdings').set({ endedOn: '2026-01-01' }).where('id', '=', owner.lot.holdingId).execute();
  assert.equal((await deliver(request)).body.code, 'request_lot_sold');
  assert.equal((await reject(request)).status, 200);
});

test("erasing an owner removes unshared requests and their own notes, but none of a joint owner's", async () => {
  const [shared, sole] = [await t.createLot(), await t.createLot()];
  const leaver = await t.createOwner({ lots: [shared, sole] });
  const partner = await t.createOwner({ lots: [shared] });
  const unshared = await ask(leaver, { lotId: sole.id });
  const [theirs, partners] = [await ask(leaver, { note: "Leaver's" }), await ask(partner, { note: "Partner's" })];
  assert.equal((await exportPersonalData(t.db, leaver.user.id)).documentRequests.length, 2);

  await erasePersonalData(t.db, t.portal, { userId: leaver.user.id, soleHoldingIds: [sole.holdingId] });
  assert.equal((await t.staff.get(pathOf(unshared))).status, 404);
  assert.deepEqual(await partner.ok.get(pathOf(theirs)), { ...theirs, note: null, userId: null });
  assert.deepEqual(await partner.ok.get(pathOf(partners)), partners);
});
