import { randomUUID } from 'node:crypto';
import { check, eventually, expect } from '#test/harness/check.js';
import { savedBy, seeSaved } from '#test/harness/saved.js';
import { pdfFile, tenantFields } from '#test/support/records.js';

const DAY_MS = 86_400_000;

const createLotIn = async (server, name) =>
  server.createLot({ buildingId: (await server.createBuilding({ name })).id });

check('after a session’s lifetime, a device shows Sign-in and passes nothing on', async ({ server, openApp }) => {
  const first = await server.createOwner({ lots: [await createLotIn(server, 'Villa des Premiers')], locale: 'en' });
  const second = await server.createOwner({ lots: [await createLotIn(server, 'Clos des Seconds')] });
  const app = await openApp({ as: first.user.email });
  await app.see('Villa des Premiers');
  await app.goOffline();
  await app.restart({ afterMs: 364 * DAY_MS });
  await app.see('Villa des Premiers');

  server.clock.advance(366 * DAY_MS);
  await app.restart({ afterMs: 2 * DAY_MS, at: 'profile' });
  await app.see('Votre session a expiré');
  await eventually(async () => expect(await savedBy(app)).not.toMatch(/Villa des Premiers|example\.com/));

  await app.goOnline();
  await app.signIn(second.user.email);
  await app.see('Clos des Seconds');
  await app.notSee('Mes coordonnées');
});

check('online, a lapsed account waits for the server, which has the last word', async ({ server, openApp }) => {
  const owner = await server.createOwner({ lots: [await createLotIn(server, 'Villa des Premiers')] });
  const app = await openApp({ as: owner.user.email });
  await app.see('Villa des Premiers');
  await app.restart({ afterMs: 366 * DAY_MS });
  await app.see('Villa des Premiers');

  let answer;
  const mayAnswer = new Promise((resolve) => (answer = resolve));
  server.intercept((request) => request.url === '/home' && mayAnswer);
  server.clock.advance(366 * DAY_MS);
  await app.restart({ afterMs: 366 * DAY_MS, at: 'profile' });
  await eventually(async () => expect(await savedBy(app)).not.toContain('Villa des Premiers'));
  expect(await app.text()).not.toContain(owner.user.email);
  answer();
  await app.see('Votre session a expiré');
  await app.signIn(owner.user.email);
  await app.see('Mes coordonnées');
});

check('a lot that is taken away leaves the saved copy and the downloads', async ({ server, openApp }) => {
  const [kept, lost] = [await createLotIn(server, 'Clos Gardé'), await createLotIn(server, 'Villa Perdue')];
  const owner = await server.createOwner({ lots: [kept, lost] });
  await owner.ok.post(`/lots/${lost.id}/tenants`, tenantFields({ lastName: 'Perdue' }));
  await server.staff.ok.upload(`/documents?lotId=${lost.id}&title=Bail`, pdfFile());
  const app = await openApp({ as: owner.user.email });
  await app.tap(`Lot ${lost.number}`);
  await app.tap('Locataires');
  await app.see('06 12 34 56 78');
  await app.tap('Retour');
  await app.tap('Documents');
  await app.tap('Bail');
  await eventually(async () => expect(await app.openedFiles()).toHaveLength(1));
  await seeSaved(app, '33612345678');

  await app.goOffline();
  await server.staff.ok.delete(`/lots/${lost.id}/owners/${owner.user.id}`);
  await app.goOnline();
  await eventually(async () => expect(await savedBy(app)).not.toMatch(/Perdue|33612345678|Bail/));
  if (app.device) await eventually(() => expect([...app.device.files.keys()].join()).not.toContain('downloads'));
  for (const list of ['getMyDocuments', 'getMyContacts', 'getMyCalls']) await seeSaved(app, list);

  await app.goOffline();
  await app.restart({ at: `lots/${lost.id}/tenants` });
  await app.see('Pas de connexion');
});

/** What release 1.0.0 wrote to a device, with a report and a message unsent. */
const savedByRelease1 = ({ user, lot }, { draftId, incidentId, now }) =>
  JSON.stringify({
    drafts: `[{"id":"${draftId}","report":{"lotId":"${lot.id}","category":"leak","urgency":"normal","description":"Fuite restée en attente"},"buildingId":"${lot.buildingId}","photoIds":[],"sentPhotoIds":[],"isFiled":false,"isDelayed":true,"refusal":null}]`,
    outbox: `[{"id":"${randomUUID()}","incidentId":"${incidentId}","body":"Message resté en attente","isRefused":false}]`,
    session: `{"user":{"id":"${user.id}","email":"${user.email}","displayName":"Anne Exemple","phone":null,"role":"coowner","locale":"fr","pushTokens":[],"notifPrefs":{"payments":true,"meetings":true,"requests":true,"incidents":true},"deletionRequestedAt":null},"portal":{"firmName":"Cabinet Exemple","isDemo":true,"cardPayments":null,"hasChat":true,"hasPush":true},"locale":"fr","endReason":null,"isRevocationOwed":false}`,
    offlineCopy: `{"queries":{"getMyContacts(undefined)":{"status":"fulfilled","endpointName":"getMyContacts","requestId":"V1StGXR8_Z5jdHi6B-myT","startedTimeStamp":${now},"fulfilledTimeStamp":1,"data":{"items":[]}}},"mutations":{},"provided":{"keys":{"getMyContacts(undefined)":[{"type":"Offline"},{"type":"Contact"}]}}}`,
    parkedWork: '{}',
    _persist: '{"version":2,"rehydrated":true}',
  });

check('a report and a message left unsent by 1.0.0 are sent after the upgrade', async ({ server, openApp }) => {
  const owner = await server.createOwner();
  const report = { lotId: owner.lot.id, category: 'lift', urgency: 'normal', description: 'Ascenseur en panne' };
  const { id: incidentId } = await owner.ok.post('/incidents', report);
  await server.drain();
  const draftId = randomUUID();
  const saved = savedByRelease1(owner, { draftId, incidentId, now: server.clock.now().getTime() });
  const app = await openApp({ as: owner.user.email });
  await app.see('Total à régler');
  await app.goOffline();
  await app.restart();
  await app.see('Hors ligne');

  await app.restart({ saved });
  await app.see('Anne Exemple');
  await app.goOnline();
  await eventually(async () => {
    expect((await owner.ok.get(`/incidents/${draftId}`)).description).toBe('Fuite restée en attente');
    const { items } = await owner.ok.get(`/incidents/${incidentId}/messages`);
    expect(items.map(({ body }) => body)).toEqual(['Message resté en attente']);
  });
});
