import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { after, test } from 'node:test';
import omit from 'lodash/omit.js';
import { STATUTORY_HEADINGS } from '#domain/filing/headings.js';
import { createCouncilMember } from '#test/support/council.js';
import { startFromFirstRelease } from '#test/support/firstRelease.js';
import { startTestPortal } from '#test/support/portal.js';
import { pdfFile, readAllPages } from '#test/support/records.js';
import { selectExpiringPapers, selectFilesOfBuilding } from './index.js';

const TODAY = '2027-01-05';
const t = await startTestPortal({ now: `${TODAY}T09:00:00Z` });
after(() => t.stop());

const pathFor = (details, path = '/documents') => `${path}?${new URLSearchParams(details)}`;
const file = (details, content = pdfFile()) => t.staff.ok.upload(pathFor(details), content);
const change = ({ id }, changes) => t.staff.ok.patch(`/documents/${id}`, changes);
const titlesOf = async (person, filters = {}) =>
  (await readAllPages(person, pathFor(filters))).map(({ title }) => title).sort();
const noticesOf = async (person) =>
  (await person.ok.get('/notifications')).items.filter(({ kind }) => kind.startsWith('document'));
const heard = async (person) => (await noticesOf(person)).map(({ title }) => title).sort();

/** To be copied, so without its computed column. */
const rowOf = async ({ id }) =>
  omit(await t.db.selectFrom('documents').selectAll().where('id', '=', id).executeTakeFirst(), 'titleWords');

async function createBuilding() {
  const owner = await t.createOwner();
  const { buildingId } = owner.lot;
  return { owner, buildingId, member: await createCouncilMember(t, buildingId) };
}

/** Everything that the person can learn of documents, as one text. */
async function allSeenBy(person, { buildingId, id, publicationId }) {
  const filters = [
    {},
    { buildingId },
    { audience: 'council' },
    { draft: true },
    { q: 'secret' },
    { lotId: person.lot.id },
  ];
  const paths = [
    ...[...filters, { publicationId: publicationId ?? id }].map((filter) => pathFor(filter)),
    ...[{}, { buildingId }].map((filter) => pathFor(filter, '/document-headings')),
    `/documents/${id}`,
    `/documents/${id}/file`,
    '/notifications',
    '/me/data',
    '/home',
  ];
  const replies = await Promise.all(paths.map((path) => person.get(path)));
  return replies.map(({ body }) => (Buffer.isBuffer(body) ? body.toString() : JSON.stringify(body))).join();
}

test("a council's document reaches its members alone, and a draft nobody", async () => {
  const { owner, buildingId, member } = await createBuilding();
  const { member: elsewhere } = await createBuilding();
  const secret = pdfFile('Secret.pdf', 'Secret');
  const statement = await file({ buildingId, heading: 'bankStatements' }, secret);
  const draft = await file({ buildingId, heading: 'surveys', draft: true, title: 'Secret draft' }, secret);
  assert.equal(statement.audience, 'council');
  assert.deepEqual(await member.ok.get(statement.fileUrl), secret.content);
  assert.deepEqual(await titlesOf(member, { q: 'secret' }), ['Secret']);
  assert.match(await allSeenBy(member, statement), /bankStatements/);
  assert.doesNotMatch(await allSeenBy(member, draft), /Secret draft|surveys|%PDF/);
  assert.deepEqual(await heard(member), ['Nouveau document']);

  for (const person of [owner, elsewhere]) {
    for (const document of [statement, draft])
      assert.doesNotMatch(await allSeenBy(person, document), /Secret|bankStatements|surveys|%PDF/);
    assert.deepEqual(await heard(person), []);
    assert.deepEqual((await person.ok.get(pathFor({ buildingId }, '/document-standings'))).items, []);
  }
});

test('nothing is left to a member whose seat has just ended, by its term or by a sale', async () => {
  const { buildingId, member: seller } = await createBuilding();
  const outgoing = await createCouncilMember(t, buildingId, { endsOn: TODAY });
  const statement = await file({ buildingId, audience: 'council', kind: 'statement' }, pdfFile('Secret.pdf'));
  assert.deepEqual([await titlesOf(seller), await titlesOf(outgoing)], [['Secret'], ['Secret']]);

  await t.staff.ok.post(`/lots/${seller.lot.id}/sales`, { ownerName: 'Mme Suivante', saleDate: TODAY });
  t.clock.set('2027-01-05T23:00:01Z');
  try {
    await change(statement, { title: 'Secret again', heading: 'lawsuits' });
    for (const person of [seller, outgoing]) {
      assert.doesNotMatch(await allSeenBy(person, statement), /Secret|lawsuits|%PDF|déplacé/);
      assert.deepEqual((await person.ok.get('/document-standings')).items, []);
    }
  } finally {
    t.clock.set(`${TODAY}T09:00:00Z`);
  }
});

test("no upload, attachment or move gives a council's or an owner's heading to everyone", async () => {
  const { owner, buildingId } = await createBuilding();
  const open = await file({ buildingId, title: 'Open' });
  const meeting = await t.staff.ok.post('/meetings', {
    buildingId,
    kind: 'ordinary',
    startsAt: '2027-06-01T16:00:00Z',
    location: 'Hall',
    agenda: ['Comptes'],
  });
  for (const heading of [
    'accounts',
    'bankStatements',
    'lawsuits',
    'ownerList',
    'firmLicence',
    ...STATUTORY_HEADINGS.owner,
  ]) {
    const replies = [
      await t.staff.upload(pathFor({ buildingId, heading, audience: 'building' }), pdfFile()),
      await t.staff.upload(pathFor({ heading }, `/meetings/${meeting.id}/documents`), pdfFile()),
      await t.staff.patch(`/documents/${open.id}`, { heading, audience: 'building' }),
    ];
    for (const { body } of replies) assert.deepEqual(body.fields, { heading: 'heading_restricted' }, heading);
  }
  const { body } = await t.staff.upload(pathFor({ buildingId, heading: 'charges' }), pdfFile());
  assert.deepEqual(body.fields, { lotId: 'required' });

  assert.equal((await change(open, { heading: 'lawsuits' })).audience, 'council');
  assert.equal((await change(open, { heading: 'contracts' })).audience, 'council');
  const personal = await file({ lotId: owner.lot.id, heading: 'charges' });
  assert.equal((await change(personal, { heading: 'other', buildingId })).audience, 'owner');

  const { documents } = await t.staff.ok.upload(`/meetings/${meeting.id}/documents`, pdfFile());
  const attached = await owner.ok.get(`/documents/${documents[0].id}`);
  assert.deepEqual([attached.heading, attached.datedOn], ['meetingPapers', '2027-06-01']);
  await change(attached, { heading: 'bankStatements' });
  assert.deepEqual((await owner.ok.get(`/meetings/${meeting.id}`)).documents, []);
});

test('500 files give each person one notice, which counts and opens what they read', async () => {
  const { owner, buildingId, member } = await createBuilding();
  const first = await file({ buildingId, heading: 'contracts', draft: true });
  const row = await rowOf(first);
  const copies = Array.from({ length: 499 }, (_, index) => ({
    ...row,
    id: randomUUID(),
    ...(index >= 299 && { audience: 'council' }),
  }));
  await t.db.insertInto('documents').values(copies).execute();
  const documentIds = [first, ...copies].map(({ id }) => id);
  assert.equal((await t.staff.post('/documents/publish', { documentIds: [first.id, randomUUID()] })).status, 404);
  assert.deepEqual(await titlesOf(owner), []);

  const sendings = await Promise.all([1, 2].map(() => t.staff.ok.post('/documents/publish', { documentIds })));
  assert.deepEqual(sendings.map(({ count }) => count).sort(), [0, 500]);
  await t.drain();
  for (const [person, count] of [
    [owner, 300],
    [member, 500],
  ]) {
    const [notice, ...others] = await noticesOf(person);
    assert.deepEqual([notice.body, others], [`Le syndic a publié ${count} documents.`, []]);
    assert.equal((await titlesOf(person, { publicationId: notice.targetId })).length, count);
    const mails = t.standIns.mail.messagesTo(person.user.email).filter(({ subject }) => /document/.test(subject));
    assert.equal(mails.length, 1);
  }

  await t.staff.ok.post('/documents/withdraw', { documentIds });
  await t.staff.ok.post('/documents/withdraw', { documentIds });
  assert.deepEqual(
    (await noticesOf(owner)).map(({ body }) => body),
    ['Le syndic a retiré 300 documents. N’en tenez pas compte.'],
  );
});

test('a draft is not published to readers whom its publisher never saw', async () => {
  const { owner, buildingId } = await createBuilding();
  const draft = await file({ buildingId, audience: 'council', draft: true });
  const publishAs = async ({ id, audience, lotId }) =>
    (await t.staff.post('/documents/publish', { documentIds: [id], seen: [{ id, audience, buildingId, lotId }] })).body;
  await change(draft, { audience: 'building' });
  assert.equal((await publishAs(draft)).code, 'drafts_changed');
  assert.deepEqual(await titlesOf(owner), []);

  const moved = { ...draft, audience: 'building' };
  assert.deepEqual([await publishAs(moved), await publishAs(moved)], [{ count: 1 }, { count: 0 }]);
  await t.staff.ok.delete(`/documents/${draft.id}`);
  assert.equal((await publishAs(moved)).code, 'drafts_changed');
});

test('those who were told of nothing hear of no move and no withdrawal', async () => {
  const { owner, buildingId } = await createBuilding();
  const [quiet, draft] = [await file({ buildingId, notify: false }), await file({ buildingId, draft: true })];
  await t.staff.ok.post('/documents/publish', { documentIds: [draft.id], notify: false });
  assert.equal((await titlesOf(owner)).length, 2);
  await change(quiet, { heading: 'surveys' });
  await t.staff.ok.delete(`/documents/${draft.id}`);
  assert.deepEqual(await heard(owner), []);
});

test('a move tells who loses the document, who keeps it and who gains it', async () => {
  const { owner, buildingId, member } = await createBuilding();
  const other = await createBuilding();
  const document = await file({ buildingId, title: 'Wrong title' });
  await change(document, { title: 'Right title' });
  assert.match((await noticesOf(owner))[0].body, /Right title$/);
  const stale = await t.staff.patch(`/documents/${document.id}`, { title: 'Mine', seen: { title: 'Wrong title' } });
  assert.deepEqual([stale.status, stale.body.current], [409, { title: 'Right title' }]);

  await change(document, { heading: 'lawsuits', seen: { heading: 'other' } });
  await change(document, { heading: 'lawsuits', seen: { heading: 'other' } });
  assert.deepEqual([await heard(owner), await heard(member)], [['Document retiré'], ['Document déplacé']]);
  await change(document, { buildingId: other.buildingId });
  assert.deepEqual(await Promise.all([member, other.member, other.owner].map(heard)), [
    ['Document retiré'],
    ['Nouveau document'],
    [],
  ]);
  await change(document, { isDraft: true });
  assert.deepEqual([await heard(other.member), await titlesOf(other.member)], [['Document retiré'], []]);
});

test("a seller's document stays theirs when it is corrected, and a misdelivered answer reopens its request", async () => {
  const { owner, member } = await createBuilding();
  const request = await member.ok.post('/document-requests', { lotId: member.lot.id, type: 'statement' });
  const { documentId } = await t.staff.ok.upload(`/document-requests/${request.id}/deliver`, pdfFile());
  await t.staff.ok.upload(`/documents/${documentId}/file`, pdfFile('b.pdf', 'corrected'));
  assert.deepEqual(await heard(member), ['Document remplacé']);
  await change({ id: documentId }, { lotId: owner.lot.id });
  const { status, document } = await member.ok.get(`/document-requests/${request.id}`);
  assert.deepEqual([status, document], ['in_progress', null]);

  const sale = await t.staff.ok.post(`/lots/${owner.lot.id}/sales`, { ownerName: 'Mme Suivante', saleDate: TODAY });
  const buyer = await t.createOwner({ lots: [{ ...owner.lot, holdingId: sale.holdingId }] });
  await change({ id: documentId }, { heading: 'charges', lotId: owner.lot.id });
  assert.deepEqual(await titlesOf(buyer), []);
});

test('a file is replaced at the same address, once however often it is sent', async () => {
  const { owner, buildingId } = await createBuilding();
  const { id, fileUrl } = await file({ buildingId });
  const [second, third] = ['second', 'third'].map((words) => pdfFile(`${words}.pdf`, words));
  await t.staff.ok.upload(`${fileUrl}?seenRevision=0`, second);
  await t.staff.ok.upload(`${fileUrl}?seenRevision=0`, second);
  const refusal = await t.staff.upload(`${fileUrl}?seenRevision=0`, third);
  assert.deepEqual([refusal.status, refusal.body.code], [409, 'file_replaced']);
  await t.drain();
  assert.deepEqual(await owner.ok.get(`/documents/${id}/file`), second.content);
  assert.deepEqual(await heard(owner), ['Document remplacé', 'Nouveau document']);
});

test('owners find a title whatever its accents, and browse by heading and year', async () => {
  const { owner, buildingId } = await createBuilding();
  await file({ buildingId, heading: 'minutes', title: 'Procès-verbal d’été', datedOn: '2025-12-31' });
  await file({ buildingId, kind: 'minutes', title: 'PROCES VERBAL', datedOn: '2026-01-01' });
  assert.equal((await titlesOf(owner, { q: 'procès verb' })).length, 2);
  assert.deepEqual(await titlesOf(owner, { q: 'ETE' }), ['Procès-verbal d’été']);
  assert.deepEqual(await titlesOf(owner, { heading: 'minutes', year: 2026 }), ['PROCES VERBAL']);
  assert.deepEqual(
    (await owner.ok.get('/document-headings')).items,
    [2026, 2025].map((year) => ({ audience: 'building', heading: 'minutes', year, count: 1, newCount: 1 })),
  );
});

test('a building stands by what its readers have: renewed, expired, exempt, and the firm’s papers once', async () => {
  const [{ owner, buildingId, member }, other] = [await createBuilding(), await createBuilding()];
  const standing = async (person = member) => {
    const [{ inOrderCount, headings }] = (await person.ok.get(pathFor({ buildingId }, '/document-standings'))).items;
    return { inOrderCount, ...Object.fromEntries(headings.map((each) => [each.heading, each])) };
  };
  const expiring = () =>
    selectExpiringPapers(t.db, TODAY)
      .select(['title', 'expiresOn'])
      .where('buildingId', '=', buildingId)
      .orderBy('expiresOn')
      .execute();
  await file({ buildingId, heading: 'rules', draft: true });
  await file({ buildingId, heading: 'rules', audience: 'council' });
  await file({ lotId: owner.lot.id, heading: 'rules' });
  assert.equal((await standing()).inOrderCount, 5);

  await file({ buildingId, heading: 'insurance', expiresOn: '2027-01-04' });
  assert.equal((await standing()).insurance.status, 'expired');
  await file({ buildingId, heading: 'insurance', title: 'Avenant', expiresOn: '2027-03-31' });
  const contract = { buildingId, heading: 'maintenanceContracts' };
  await file({ ...contract, title: 'Ascenseur 2026', expiresOn: '2026-12-31' });
  await file({ ...contract, title: 'Chaudière', expiresOn: '2028-12-31' });
  assert.deepEqual(await expiring(), [
    { title: 'Ascenseur 2026', expiresOn: '2026-12-31' },
    { title: 'Avenant', expiresOn: '2027-03-31' },
  ]);
  await file({ ...contract, title: 'Ascenseur 2027', expiresOn: '2027-12-31' });
  const exemption = `/buildings/${buildingId}/exemptions/lawsuits`;
  assert.equal((await t.staff.put(exemption, { reason: ' ' })).status, 400);
  await t.staff.ok.put(exemption, { reason: 'Aucune' });
  const papers = [await file({ heading: 'firmLicence' }), await file({ buildingId, heading: 'firmInsurance' })];
  const { inOrderCount, insurance, lawsuits, firmPapers } = await standing();
  assert.deepEqual(
    [inOrderCount, insurance.expiresOn, lawsuits.reason, firmPapers.missingParts],
    [8, '2027-03-31', 'Aucune', ['firmGuarantee']],
  );

  papers.push(await file({ heading: 'firmGuarantee' }));
  assert.equal((await standing(t.staff)).inOrderCount, 9);
  await t.staff.ok.delete(exemption);
  assert.equal((await standing()).inOrderCount, 8);
  const statuses = [other.member, owner].map(async (person) => (await person.get(papers[1].fileUrl)).status);
  assert.deepEqual(await Promise.all(statuses), [200, 404]);
  assert.equal((await titlesOf(other.member, { buildingId: other.buildingId })).length, 3);
  assert.deepEqual([(await heard(other.member)).length, await heard(other.owner)], [3, []]);
  assert.equal((await selectFilesOfBuilding(t.db, buildingId).execute()).length, 8);
  await t.staff.ok.post('/documents/withdraw', { documentIds: papers.map(({ id }) => id) });
});

test('the list of owners holds names, capacities, lots and homes, and nothing else', async () => {
  const { owner, buildingId, member } = await createBuilding();
  await t.staff.ok.patch(`/owner-accounts/${owner.lot.ownerAccountId}`, {
    name: '=Aubry',
    code: 'CODE7',
    email: 'private@example.com',
    address: { lines: ['1 rue des Exemples'], postcode: '75011', city: 'Paris', country: null },
    people: [{ name: 'Anne Aubry', capacity: 'usufructuary', email: 'private@example.com', phone: '06 12 34 56 78' }],
  });
  const sold = await t.createLot({ buildingId, ownerName: 'Vendeur Parti' });
  await t.staff.ok.post(`/lots/${sold.id}/sales`, { ownerName: 'Mme Suivante', saleDate: TODAY });
  const path = `/buildings/${buildingId}/owner-list`;
  const items = await readAllPages(member, `${path}?`);
  assert.equal(items.length, 3);
  assert.deepEqual(
    items.find(({ name }) => name === '=Aubry'),
    {
      name: '=Aubry',
      people: [{ name: 'Anne Aubry', capacity: 'usufructuary' }],
      address: ['1 rue des Exemples', '75011 Paris'],
      lotNumbers: [owner.lot.number],
    },
  );
  const sheet = String(await member.ok.get(`${path}.csv`));
  assert.ok(
    sheet.includes(`"'=Aubry";"${owner.lot.number}";"Anne Aubry (Usufruit)";"1 rue des Exemples, 75011 Paris"`),
    sheet,
  );
  assert.doesNotMatch(sheet, /private|CODE7|56 ?78|Parti/);
});

test("1.0.0's documents keep exactly their readers, under the nearest heading", async (context) => {
  const old = await startFromFirstRelease(context, async ({ insert, user, holding, buildingId }) => {
    const people = [await user('owner@example.com'), await user('neighbour@example.com')];
    const { holdingId } = await holding('Owner', [people[0]]);
    await holding('Neighbour', [people[1]]);
    const stored = { fileKey: 'k', fileName: 'a.pdf', contentType: 'application/pdf', sizeBytes: 1 };
    const publishedAt = new Date('2025-12-31T23:30:00Z');
    for (const kind of ['statement', 'minutes', 'rules', 'insurance', 'other'])
      for (const to of [null, holdingId])
        await insert('documents', {
          id: randomUUID(),
          buildingId,
          holdingId: to,
          title: kind,
          kind,
          publishedAt,
          ...stored,
        });
    return people;
  });
  const [own, shared] = await Promise.all(
    old.written.map(async (user) =>
      (await readAllPages(await old.clientOf(user), '/documents?year=2026'))
        .map(({ audience, kind, heading }) => `${audience} ${kind} ${heading}`)
        .sort(),
    ),
  );
  const same = ['insurance insurance', 'minutes minutes', 'other other', 'rules rules'];
  assert.deepEqual(
    shared,
    [...same, 'statement other'].map((pair) => `building ${pair}`),
  );
  assert.deepEqual(own, [...shared, ...[...same, 'statement account'].map((pair) => `owner ${pair}`)]);
});
