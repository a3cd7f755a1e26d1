import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { after, test } from 'node:test';
import { MAX_UPDATES } from '#domain/incidents.js';
import { readIncidentsOfBuilding } from '#server/features/incidents/index.js';
import { createPhoto, fileIncident, joinThread, newIncident, shareIncident } from '#test/support/incidents.js';
import { startTestPortal } from '#test/support/portal.js';

const t = await startTestPortal();
after(() => t.stop());
const { staff } = t;

const neighbourOf = async ({ lot }) => t.createOwner({ lots: [await t.createLot({ buildingId: lot.buildingId })] });
const statusOf = async ({ id }) => (await staff.ok.get(`/incidents/${id}`)).status;
const queueOf = async ({ lot }) =>
  (await staff.ok.get(`/incidents?buildingId=${lot.buildingId}`)).items.map(({ id }) => id);
const sell = ({ id }) => staff.ok.post(`/lots/${id}/sales`, { ownerName: 'Zoé Acheteuse', saleDate: '2001-01-01' });
const refusalOf = async (request) => {
  const { status, body } = await request;
  return `${status} ${body.code}`;
};

/** As after a lost reply. */
const twice = (send) => send().then(send);

/** Oldest first. */
async function newsOf(person, kind = /./) {
  const { items } = await person.ok.get('/notifications?limit=200');
  const news = items.filter((notice) => /incident/i.test(notice.kind) && kind.test(notice.kind));
  return news.map(({ title, body }) => `${title} | ${body}`.replace(/\s/g, ' ')).reverse();
}

async function erase(person) {
  await person.ok.post('/me/deletion-request');
  await staff.ok.post(`/staff/deletion-requests/${person.user.id}/complete`);
}

/** Two reporters, someone who says "Moi aussi", and a neighbour who does nothing. */
async function breakDown() {
  const first = await t.createOwner();
  const [second, follower, bystander] = [await neighbourOf(first), await neighbourOf(first), await neighbourOf(first)];
  const reports = [
    await fileIncident(first, { category: 'lift', description: 'Ma mère est confidentielle.' }),
    await fileIncident(second, { category: 'lift', urgency: 'urgent' }),
  ];
  const shared = await shareIncident(t, reports[0], [reports[1]]);
  const path = `/shared-incidents/${shared.id}`;
  await follower.ok.post(`${path}/following`);
  const move = (status) => staff.ok.patch(`/incidents/${shared.id}`, { status });
  return { first, second, follower, bystander, reports, shared, path, move };
}

test('one update reaches each follower once, and can be sent again, corrected and withdrawn', async () => {
  const { first, second, follower, bystander, shared, path } = await breakDown();
  // Following three times over.
  await staff.ok.post(`${path}/incidents`, { incidentIds: [(await fileIncident(first)).id] });
  await first.ok.post(`${path}/following`);
  const told = [first, second, follower];
  const expectAll = async (text) => {
    for (const person of told) assert.match((await newsOf(person, /Updated/)).join('\n'), text);
    assert.deepEqual(await newsOf(bystander), []);
  };

  const update = { id: randomUUID(), body: 'Réparé lundi.' };
  await Promise.all([1, 2, 3].map(() => staff.ok.post(`${path}/updates`, update)));
  await expectAll(/^Du nouveau · Ascenseur en panne \| [^|]+ : Réparé lundi\.$/);
  assert.equal((await staff.post(`${path}/updates`, { ...update, body: 'Autre' })).body.code, 'already_saved');

  const correction = { body: 'Réparé mardi.', seen: { body: update.body } };
  await twice(() => staff.ok.patch(`${path}/updates/${update.id}`, correction));
  await expectAll(/^Information corrigée [^|]+\| [^|]+ : Réparé mardi\.$/);
  const stale = staff.patch(`${path}/updates/${update.id}`, { ...correction, body: 'Jeudi.' });
  assert.equal(await refusalOf(stale), '409 changed_meanwhile');
  const [read] = (await bystander.ok.get(path)).updates;
  assert.equal(read.body, 'Réparé mardi.');
  assert.ok(Math.abs(new Date(read.correctedAt) - new Date(shared.updatedAt)) < 600_000);

  // Whoever got it hears that it is withdrawn, following or not.
  await follower.ok.delete(`${path}/following`);
  await twice(() => staff.ok.delete(`${path}/updates/${update.id}`));
  await expectAll(/^Information retirée [^|]+\| [^|]+ne tenez pas compte[^|]+$/);
  assert.deepEqual((await first.ok.get(path)).updates, []);

  await staff.ok.post(`${path}/updates`, { body: 'Mercredi.' });
  assert.equal((await newsOf(follower)).length, 1);
});

test('it stands for its duplicates in the queue, resolves them, and one that is not fixed comes back', async () => {
  const { first, second, follower, reports, shared, path, move } = await breakDown();
  assert.deepEqual(await queueOf(first), [shared.id]);
  assert.equal(shared.urgency, 'urgent');
  assert.deepEqual(await Promise.all(reports.map(statusOf)), ['acknowledged', 'acknowledged']);

  await staff.ok.post(`${path}/updates`, { body: 'Réparé.', resolves: true });
  assert.deepEqual(await Promise.all([shared, ...reports].map(statusOf)), ['resolved', 'resolved', 'resolved']);
  assert.deepEqual(await queueOf(first), []);
  assert.equal((await newsOf(first, /Changed|Updated/)).length, 1);

  await (await joinThread(first, reports[0])).say('Ça fuit toujours');
  await t.standIns.chat.webhooks.settled();
  await (await joinThread(staff, reports[0])).say('Nous revenons');
  await t.standIns.chat.webhooks.settled();
  assert.deepEqual(await queueOf(first), [reports[0].id]);
  assert.deepEqual(await Promise.all([shared, reports[1]].map(statusOf)), ['resolved', 'resolved']);
  await move('closed');
  assert.deepEqual(await Promise.all(reports.map(statusOf)), ['open', 'resolved']);
  assert.deepEqual((await first.ok.get('/shared-incidents')).items, []);

  await move('in_progress');
  assert.deepEqual(await Promise.all(reports.map(statusOf)), ['in_progress', 'in_progress']);
  await move('resolved');
  await second.ok.patch(`/incidents/${reports[1].id}`, { status: 'closed' });
  await move('in_progress');
  assert.deepEqual(await Promise.all(reports.map(statusOf)), ['in_progress', 'closed']);
  const titles = (await newsOf(follower, /Changed/)).map((text) => text.split(' |')[0].split(' ').at(-1));
  assert.deepEqual(titles, ['rouvert', 'résolu', 'rouvert']);

  await (await joinThread(first, reports[0])).say('Des nouvelles ?');
  await t.standIns.chat.webhooks.settled();
  assert.deepEqual(await queueOf(first), [shared.id, reports[0].id]);
});

test("nothing of an owner's, nor of staff's notes, reaches a follower", async () => {
  const { first, second, follower, reports, shared, path } = await breakDown();
  const own = `/incidents/${reports[0].id}`;
  const { photoUrls } = await first.ok.upload(`${own}/photos`, await createPhoto());
  await (await joinThread(first, reports[0])).say('Message confidentiel');
  await t.standIns.chat.webhooks.settled();
  for (const { id } of [shared, ...reports]) await staff.ok.post(`/incidents/${id}/notes`, { body: 'Note interne' });
  const phonedIn = await staff.ok.post('/incidents', {
    buildingId: shared.buildingId,
    category: 'leak',
    urgency: 'normal',
    description: 'Description confidentielle',
    reportedBy: 'Appelant confidentiel',
  });
  assert.equal((await shareIncident(t, phonedIn)).id, phonedIn.id);
  await staff.ok.post(`${path}/updates`, { body: 'Demain.' });

  const lists = [
    '/incidents',
    `/incidents?sharedIncidentId=${shared.id}`,
    `/incidents?buildingId=${shared.buildingId}`,
  ];
  const readable = [
    ...lists,
    '/shared-incidents',
    path,
    `/shared-incidents/${phonedIn.id}`,
    '/notifications',
    '/me/data',
  ];
  const allSeenBy = async (person) => JSON.stringify(await Promise.all(readable.map((url) => person.ok.get(url))));
  for (const person of [second, follower]) {
    const seen = await allSeenBy(person);
    assert.match(seen, /Demain/);
    const { user, lot } = first;
    for (const secret of ['confidentiel', 'Note interne', reports[0].id, user.id, user.displayName, lot.id]) {
      assert.ok(!seen.includes(secret), secret);
    }
    for (const url of [own, `${own}/messages`, photoUrls[0], `/incidents/${shared.id}`, `/incidents/${phonedIn.id}`]) {
      assert.equal((await person.get(url)).status, 404, url);
    }
  }
  assert.doesNotMatch(await allSeenBy(first), /Note interne/);
  assert.equal((await first.ok.get(own)).noteCount, null);
  assert.equal((await follower.ok.get('/home')).openIncidents, 0);
  assert.equal((await follower.ok.get('/me/data')).followedIncidents[0].incidentId, shared.id);

  const history = [];
  for await (const incident of readIncidentsOfBuilding(t.db, shared.buildingId)) history.push(incident);
  const { messages, photoKeys } = history.find(({ id }) => id === reports[0].id);
  assert.deepEqual([history.length, messages[0].body, photoKeys.length], [4, 'Message confidentiel', 1]);
  assert.doesNotMatch(JSON.stringify(history), /Note interne/);
});

test('it outlives its first reporter and a sale, and a seller stops following', async () => {
  const { first, second, follower, bystander, reports, shared, path } = await breakDown();
  const lots = [
    await t.createLot({ buildingId: shared.buildingId }),
    await t.createLot({ buildingId: shared.buildingId }),
  ];
  const staying = await t.createOwner({ lots });
  await staying.ok.post(`${path}/following`);
  for (const { id } of [shared, reports[0]]) await staff.ok.post(`/incidents/${id}/notes`, { body: 'Note' });

  await erase(first);
  for (const lot of [second.lot, follower.lot, lots[0]]) await sell(lot);
  const buyer = await t.createOwner({ lots: [second.lot] });
  await staff.ok.post(`${path}/updates`, { body: 'Demain.' });

  assert.equal((await bystander.ok.get(path)).title, 'Ascenseur en panne');
  assert.equal((await newsOf(staying, /Updated/)).length, 1);
  for (const person of [second, follower, buyer]) assert.deepEqual(await newsOf(person), []);
  for (const seller of [second, follower]) assert.equal((await seller.get(path)).status, 404);
  const { isFollowing, ownIncidentId } = await buyer.ok.get(path);
  assert.deepEqual([isFollowing, ownIncidentId], [false, null]);
  const followers = (await staff.ok.get(`${path}/followers`)).items;
  assert.deepEqual(followers, [{ id: staying.user.id, name: staying.user.displayName, lotNumber: lots[1].number }]);
  const noteCountOf = async ({ id }) => (await staff.ok.get(`/incidents/${id}`)).noteCount;
  assert.deepEqual([await noteCountOf(shared), await noteCountOf(reports[0])], [1, 0]);
});

test('a mistake is undone by detaching, retitling or unsharing, and those who were told hear of it', async () => {
  const { first, second, follower, reports, shared, path } = await breakDown();
  await twice(() => staff.ok.delete(`${path}/incidents/${reports[1].id}`));
  assert.equal((await newsOf(second)).filter((text) => text.includes('suivie à part')).length, 1);
  assert.equal((await second.ok.get(path)).isFollowing, false);
  assert.deepEqual((await queueOf(first)).sort(), [shared.id, reports[1].id].sort());

  await staff.ok.post(`${path}/updates`, { body: 'Chez Mme Secret' });
  await staff.ok.patch(path, { title: 'Ascenseur B', seen: { title: 'Ascenseur en panne' } });
  assert.equal((await first.ok.get(`/incidents/${reports[0].id}`)).sharedTitle, 'Ascenseur B');
  const retitled = (await newsOf(follower)).join('\n');
  assert.match(retitled, /Ascenseur B/);
  assert.doesNotMatch(retitled, /en panne/);
  await staff.ok.delete(path);
  for (const person of [first, second, follower]) {
    const news = (await newsOf(person)).join('\n');
    assert.doesNotMatch(news, /Secret|en panne|Ascenseur B/);
    assert.equal(news.match(/Incident de l’immeuble retiré/g).length, 1);
    assert.equal((await person.get(path)).status, 404);
  }
  assert.deepEqual((await queueOf(first)).sort(), reports.map(({ id }) => id).sort());

  const again = await shareIncident(t, reports[0]);
  await staff.ok.post(`/incidents/${again.id}/notes`, { body: 'À garder' });
  await staff.ok.delete(`/shared-incidents/${again.id}`);
  const { title, noteCount } = await staff.ok.get(`/incidents/${again.id}`);
  assert.deepEqual([title, noteCount], [null, 1]);
});

test('attaching is all or none, and two colleagues who share at the same time make one incident', async () => {
  const { first, shared, path, move, bystander } = await breakDown();
  const fine = await fileIncident(first);
  const question = await first.ok.post('/incidents', {
    lotId: first.lot.id,
    kind: 'question',
    description: 'Quand est l’AG ?',
  });
  const elsewhere = await fileIncident(await t.createOwner());
  for (const { id } of [question, elsewhere, shared]) {
    assert.equal(await refusalOf(staff.post(`${path}/incidents`, { incidentIds: [fine.id, id] })), '409 not_shareable');
  }
  assert.equal((await staff.ok.get(`/incidents/${fine.id}`)).sharedIncidentId, null);

  const twin = await fileIncident(first);
  const shareAs = (title, { id }, other) => staff.post(`/incidents/${id}/share`, { title, incidentIds: [other.id] });
  const replies = await Promise.all([shareAs('A', fine, twin), shareAs('B', twin, fine)]);
  assert.deepEqual(replies.map(({ status }) => status).sort(), [200, 409]);
  const made = replies.find(({ status }) => status === 200).body;
  assert.equal((await shareAs(made.title, fine, twin)).body.id, made.id);

  const rows = Array.from({ length: MAX_UPDATES }, () => ({
    id: randomUUID(),
    incidentId: shared.id,
    body: 'x',
    createdAt: new Date(),
  }));
  await t.db.insertInto('incidentUpdates').values(rows).execute();
  assert.equal(await refusalOf(staff.post(`${path}/updates`, { body: 'Encore' })), '409 too_many_updates');
  await move('resolved');
  assert.equal(await refusalOf(bystander.post(`${path}/following`)), '409 incident_over');
  const late = { incidentIds: [(await fileIncident(first)).id] };
  assert.equal(await refusalOf(staff.post(`${path}/incidents`, late)), '409 incident_over');
});

async function hire() {
  const email = `${randomUUID()}@example.com`;
  await staff.ok.post('/invitations', { email, role: 'staff', lotIds: [] });
  return t.as(email);
}

test('what staff enter outlives its typist, and who reported it is for staff until the owner is erased', async () => {
  const [colleague, owner] = [await hire(), await t.createOwner()];
  const report = {
    category: 'leak',
    urgency: 'normal',
    description: 'Fuite signalée par téléphone.',
    reportedBy: 'Le gardien',
  };
  const ofLot = await colleague.ok.post('/incidents', { ...report, lotId: owner.lot.id });
  const common = { ...report, id: randomUUID(), urgency: 'urgent', buildingId: owner.lot.buildingId };
  await twice(() => colleague.ok.post('/incidents', common));
  assert.deepEqual((await staff.post('/incidents', report)).body.fields, { buildingId: 'required' });
  assert.equal((await staff.post('/incidents', { ...report, buildingId: randomUUID() })).status, 404);
  assert.deepEqual((await owner.post('/incidents', common)).body.fields, { lotId: 'required' });
  assert.match((await newsOf(staff)).at(-1), /^Demande urgente \| Fuite d’eau : Résidence Exemple \d+\.$/);
  assert.match((await newsOf(owner)).join(), /^Le syndic a enregistré une demande pour votre lot[^|]*\|[^|]*$/);
  const seen = (await owner.ok.get('/incidents')).items.map(({ id, reportedBy }) => [id, reportedBy]);
  assert.deepEqual(seen, [[ofLot.id, null]]);
  assert.equal((await owner.ok.get('/me/data')).incidents[0].id, ofLot.id);
  assert.equal(await refusalOf(staff.post(`/incidents/${common.id}/chat`, {})), '409 thread_has_no_owner');
  await colleague.ok.post(`/incidents/${ofLot.id}/notes`, { body: 'Rappeler' });

  const factsOf = async ({ id }) => {
    const { description, reportedBy, noteCount, enteredByName } = await staff.ok.get(`/incidents/${id}`);
    return [description, reportedBy, noteCount, enteredByName];
  };
  await erase(colleague);
  assert.deepEqual(await factsOf(ofLot), [report.description, 'Le gardien', 1, null]);
  await erase(owner);
  assert.deepEqual(await factsOf(ofLot), [null, null, 0, null]);
  assert.deepEqual(await factsOf(common), [report.description, 'Le gardien', 0, null]);
});

test('staff correct their own entry, and its owners hear of what they can read', async () => {
  const [colleague, owner] = [await hire(), await t.createOwner()];
  const entered = await staff.ok.post('/incidents', newIncident(owner, { reportedBy: 'Mme Voisine' }));
  const correct = (changes, { id } = entered) => staff.patch(`/incidents/${id}/entry`, changes);
  const titlesFor = async (person) => (await newsOf(person)).map((news) => news.split(' | ')[0]);

  assert.equal((await correct({ reportedBy: ' ', seen: { reportedBy: 'Mme Voisine' } })).body.reportedBy, null);
  assert.equal((await titlesFor(owner)).length, 1);
  const rewording = { description: 'Le plafond de la cave.', seen: { description: entered.description } };
  await twice(() => staff.ok.patch(`/incidents/${entered.id}/entry`, rewording));
  assert.deepEqual((await titlesFor(owner)).slice(1), ['Le syndic a corrigé une demande de votre lot']);
  assert.equal((await owner.ok.get(`/incidents/${entered.id}`)).description, rewording.description);
  assert.equal(await refusalOf(correct({ ...rewording, description: 'Une autre version.' })), '409 changed_meanwhile');
  assert.deepEqual((await correct({ description: '' })).body.fields, { description: 'required' });

  await correct({ urgency: 'urgent' });
  assert.deepEqual(await titlesFor(colleague), ['Demande urgente']);
  assert.equal(await refusalOf(correct({ category: 'lift' }, await fileIncident(owner))), '409 not_correctable');
  await erase(owner);
  assert.equal(await refusalOf(correct({ description: entered.description })), '409 not_correctable');
});

test('a colleague who is given an incident alone hears of it, until they turn that off or leave', async () => {
  const [colleague, owner] = [await hire(), await t.createOwner()];
  const incident = await fileIncident(owner);
  const path = `/incidents/${incident.id}`;
  const thread = await joinThread(owner, incident);
  const kindsFor = async (person) =>
    (await person.ok.get('/notifications?limit=200')).items
      .filter(({ targetId }) => targetId === incident.id)
      .map(({ kind }) => kind);
  const say = async (text) => (await thread.say(text)) && t.standIns.chat.webhooks.settled();

  assert.equal(await refusalOf(staff.post(`${path}/assign`, { assigneeId: owner.user.id })), '409 not_a_colleague');
  const assignment = { assigneeId: colleague.user.id, seen: { assigneeId: null } };
  await twice(() => staff.ok.post(`${path}/assign`, assignment));
  const stale = staff.post(`${path}/assign`, { ...assignment, assigneeId: staff.user.id });
  assert.equal(await refusalOf(stale), '409 changed_meanwhile');
  assert.equal((await owner.ok.get(path)).assigneeId, null);
  assert.equal((await staff.ok.get(`/incidents?assigneeId=${colleague.user.id}`)).items.length, 1);
  await say('Bonjour');
  assert.deepEqual(await kindsFor(colleague), ['messageReceived', 'incidentAssigned', 'incidentReported']);
  assert.deepEqual(await kindsFor(staff), ['incidentReported']);

  await colleague.ok.patch('/me', { notifPrefs: { incidents: false } });
  await say('Vous êtes là ?');
  assert.deepEqual(await kindsFor(staff), ['messageReceived', 'incidentReported']);

  await colleague.ok.patch('/me', { notifPrefs: { incidents: true } });
  await staff.ok.delete(`/staff/members/${colleague.user.id}`);
  await say('Quelqu’un ?');
  assert.equal((await staff.ok.get(path)).assigneeId, null);
  assert.deepEqual(await kindsFor(staff), ['messageReceived', 'messageReceived', 'incidentReported']);
});

test('a question is never urgent, and is not called an incident', async () => {
  const owner = await t.createOwner();
  const asked = { lotId: owner.lot.id, kind: 'question', urgency: 'urgent', description: 'Puis-je poser un store ?' };
  const { kind, urgency } = await owner.ok.post('/incidents', asked);
  assert.deepEqual([kind, urgency], ['question', 'normal']);
  assert.match((await newsOf(staff)).at(-1), /^Nouvelle demande d’assistance \| Question : /);
  const { fields } = (await owner.post('/incidents', { ...asked, kind: undefined })).body;
  assert.deepEqual(fields, { category: 'required' });
});

test('a document request is delivered in words, and the answer can be taken back', async () => {
  const owner = await t.createOwner();
  const { id } = await owner.ok.post('/document-requests', { lotId: owner.lot.id, type: 'other' });
  const path = `/document-requests/${id}`;
  const stateOf = async () => {
    const { status, staffMessage, document } = await owner.ok.get(path);
    const { items } = await owner.ok.get('/notifications');
    return [
      status,
      staffMessage,
      document,
      ...items.filter(({ targetId }) => targetId === id).map(({ title }) => title),
    ];
  };
  assert.deepEqual((await staff.post(`${path}/answer`, { message: ' ' })).body.fields, { message: 'required' });
  await twice(() => staff.ok.post(`${path}/answer`, { message: 'Voyez votre notaire.' }));
  assert.deepEqual(await stateOf(), ['delivered', 'Voyez votre notaire.', null, 'Le syndic a répondu à votre demande']);
  assert.equal(await refusalOf(staff.post(`${path}/answer`, { message: 'Autre' })), '409 request_moved_on');
  await twice(() => staff.ok.delete(`${path}/answer`));
  assert.deepEqual(await stateOf(), ['in_progress', null, null, 'La réponse du syndic a été retirée']);
});
