import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { Readable } from 'node:stream';
import { after, test } from 'node:test';
import fc from 'fast-check';
import { addDays } from '#domain/dates.js';
import { DAYS_ON_HOME, lastDayOnHome, MAX_HEADLINES } from '#domain/property/news.js';
import { moneySteps } from '#test/support/money.js';
import { readPdf } from '#test/support/pdf.js';
import { startTestPortal } from '#test/support/portal.js';
import { AWKWARD_TEXT, noticesAbout, pdfFile, readAllPages } from '#test/support/records.js';
import { sweepUnusedFiles } from './files.js';

const DAY_MS = 86_400_000;
const t = await startTestPortal({ now: '2027-03-01T10:00:00Z' });
after(() => t.stop());
const { dayFromNow } = moneySteps(t);

const WATER = { title: 'Coupure d’eau', body: 'De 9 h à 12 h.' };
const announce = ({ lot }, fields) =>
  t.staff.ok.post('/announcements', { ...WATER, buildingId: lot.buildingId, ...fields });
const toldOf = async (owner, { id }) => (await noticesAbout(owner, id)).map(({ title, body }) => `${title} | ${body}`);
const headlinesOf = async (owner) => (await owner.ok.get('/home')).news;
const storedFiles = () => Readable.from(t.portal.storage.list()).toArray();
const sendFile = (words) => t.staff.ok.upload('/announcement-files', pdfFile('Devis.png', words));

test('news for several buildings tells each person once, and shows them only their own buildings', async () => {
  const both = await t.createOwner({ lots: [await t.createLot(), await t.createLot()] });
  const one = await t.createOwner({ lots: [await t.createLot({ buildingId: both.lot.buildingId })], locale: 'en' });
  const stranger = await t.createOwner();
  const buildingIds = both.lots.map(({ buildingId }) => buildingId);
  const fields = { ...WATER, id: randomUUID(), buildingIds, startsOn: '2027-03-08', endsOn: '2027-03-08' };
  const [news, again] = await Promise.all([
    t.staff.ok.post('/announcements', fields),
    t.staff.ok.post('/announcements', { ...fields, buildingIds: buildingIds.toReversed() }),
  ]);
  assert.deepEqual(again, news);
  assert.equal((await t.staff.post('/announcements', { ...fields, title: 'Autre' })).body.code, 'already_saved');

  assert.deepEqual(await toldOf(both, news), ['Annonce : Coupure d’eau | Le 8 mars 2027 · De 9 h à 12 h.']);
  assert.deepEqual(await toldOf(one, news), ['Announcement: Coupure d’eau | On 8 March 2027 · De 9 h à 12 h.']);
  assert.deepEqual((await both.ok.get('/announcements')).items, [news]);
  const [seen] = (await one.ok.get('/announcements')).items;
  assert.deepEqual([seen.buildingIds, seen.buildings.length], [[one.lot.buildingId], 1]);
  assert.deepEqual((await one.ok.get(`/announcements?buildingId=${buildingIds[1]}`)).items, []);
  assert.deepEqual(await headlinesOf(one), [
    {
      id: news.id,
      buildingId: one.lot.buildingId,
      title: WATER.title,
      startsOn: '2027-03-08',
      endsOn: '2027-03-08',
      shownUntil: '2027-03-08',
    },
  ]);
  assert.deepEqual(
    [await toldOf(stranger, news), await headlinesOf(stranger), (await stranger.ok.get('/announcements')).items],
    [[], [], []],
  );
});

test('news goes by e-mail with its text, unless its own toggle is off', async () => {
  const owner = await t.createOwner();
  const muted = await t.createOwner({ lots: [await t.createLot({ buildingId: owner.lot.buildingId })] });
  await muted.ok.patch('/me', { notifPrefs: { news: false } });
  // As release 1.0.0 sends them.
  for (const person of [owner, muted])
    await person.ok.patch('/me', {
      notifPrefs: { payments: false, meetings: false, requests: false, incidents: false },
    });
  const news = await announce(owner);
  await t.drain();
  const mailsTo = ({ user }) =>
    t.standIns.mail.messagesTo(user.email).filter(({ subject }) => subject.startsWith('Annonce'));
  assert.match(mailsTo(owner)[0].text, /Résidence Exemple \d+ · De 9 h à 12 h/);
  assert.deepEqual([mailsTo(muted), await toldOf(muted, news)], [[], []]);
  assert.equal((await headlinesOf(muted)).length, 1);
});

test('bad news is refused with its cause', async () => {
  const { lot } = await t.createOwner();
  const refusalOf = async (fields) => {
    const { body } = await t.staff.post('/announcements', { ...WATER, buildingId: lot.buildingId, ...fields });
    return body.fields ?? body.code;
  };
  assert.deepEqual(await refusalOf({ buildingId: undefined }), { buildingIds: 'required' });
  assert.deepEqual(await refusalOf({ title: ' ', body: 'x'.repeat(2001) }), {
    title: 'required',
    body: 'too_long:2000',
  });
  assert.deepEqual(await refusalOf({ endsOn: dayFromNow(-1) }), { endsOn: 'day_has_passed' });
  assert.deepEqual(await refusalOf({ startsOn: dayFromNow(3), endsOn: dayFromNow(2) }), {
    endsOn: 'period_ends_before_start',
  });
  assert.deepEqual(await refusalOf({ fileId: randomUUID() }), { fileId: 'send_file_again' });
  assert.equal(await refusalOf({ buildingIds: [randomUUID()] }), 'not_found');
  assert.equal(
    await refusalOf({ buildingId: (await t.createBuilding({ archivedAt: new Date() })).id }),
    'building_archived',
  );
  const page = await t.staff.upload('/announcement-files', { name: 'a.pdf', content: '<html></html>' });
  assert.deepEqual(page.body.fields, { file: 'unsupported_document' });
});

test('a correction and a withdrawal each tell once, and take the old file away', async () => {
  const owner = await t.createOwner();
  const first = await sendFile('first');
  const news = await announce(owner, { fileId: first.id });
  const path = `/announcements/${news.id}`;
  assert.equal(news.file.fileName, 'Devis.pdf');
  assert.equal(
    (await t.staff.post('/announcements', { ...WATER, buildingId: owner.lot.buildingId, fileId: first.id })).status,
    400,
  );
  assert.deepEqual((await t.staff.delete(`/buildings/${owner.lot.buildingId}`)).body.current, { history: ['news'] });

  const correction = { title: 'Coupure de gaz', fileId: (await sendFile('second')).id, seen: { title: WATER.title } };
  await t.staff.ok.patch(path, correction);
  await t.staff.ok.patch(path, correction);
  assert.equal(
    (await t.staff.patch(path, { ...correction, title: 'Coupure de courant' })).body.code,
    'changed_meanwhile',
  );
  assert.match(String(await owner.ok.get(`${path}/file`)), /second/);
  assert.equal((await headlinesOf(owner))[0].title, 'Coupure de gaz');
  assert.deepEqual(
    (await noticesAbout(owner, news.id)).map(({ kind }) => kind),
    ['announcementPublished', 'announcementCorrected'],
  );

  const newcomer = await t.createOwner({ lots: [await t.createLot({ buildingId: owner.lot.buildingId })] });
  await t.staff.ok.delete(path);
  await t.drain();
  assert.match(
    (await toldOf(owner, news)).join(),
    /^Annonce retirée \| Ne tenez pas compte de l’annonce «.Coupure de gaz.»\.$/,
  );
  assert.deepEqual([await toldOf(newcomer, news), await headlinesOf(owner)], [[], []]);
  assert.equal((await owner.get(`${path}/file`)).status, 404);
  assert.deepEqual(await storedFiles(), []);
});

test('Home has the latest news through its last day, and what is over is corrected or withdrawn in silence', async () => {
  const owner = await t.createOwner();
  const dated = await announce(owner, { endsOn: dayFromNow(1) });
  const undated = await announce(owner);
  assert.equal(undated.shownUntil, dayFromNow(DAYS_ON_HOME));
  const idsOnHome = async () => (await headlinesOf(owner)).map(({ id }) => id);
  t.clock.advance(DAY_MS);
  assert.deepEqual(await idsOnHome(), [undated.id, dated.id]);
  t.clock.advance(DAY_MS);
  assert.deepEqual(await idsOnHome(), [undated.id]);

  await t.staff.ok.patch(`/announcements/${dated.id}`, { body: 'Terminé.' });
  assert.equal((await toldOf(owner, dated)).length, 1);
  await t.staff.ok.delete(`/announcements/${dated.id}`);
  assert.deepEqual(await toldOf(owner, dated), []);

  for (let count = 0; count < MAX_HEADLINES; count++) await announce(owner);
  const all = (await readAllPages(owner, '/announcements')).map(({ id }) => id);
  assert.deepEqual([...(await idsOnHome()), undated.id], all);
});

test('news is on Home from its publication through the first day that it names', () => {
  const day = fc.integer({ min: -400, max: 400 }).map((days) => addDays('2027-03-01', days));
  const reachesBoth = (startsOn, publishedOn) =>
    [startsOn ?? publishedOn, publishedOn].every((date) => lastDayOnHome({ startsOn }, publishedOn) > date);
  fc.assert(fc.property(fc.option(day), day, reachesBoth), { seed: 16 });
});

test('the poster has a page for each building, even with the longest text', async () => {
  const buildings = [await t.createBuilding({ name: 'Les Lilas' }), await t.createBuilding({ name: 'Les Pins' })];
  const body = `${AWKWARD_TEXT} ${'Fermez vos robinets. '.repeat(90)}Merci.`;
  const fields = {
    title: 'Coupure '.repeat(12),
    body,
    startsOn: '2027-04-01',
    buildingIds: buildings.map(({ id }) => id),
  };
  const { id } = await t.staff.ok.post('/announcements', fields);
  const pages = await readPdf(await t.staff.ok.get(`/announcements/${id}/poster`));
  assert.equal(pages.length, 2);
  for (const [index, { name }] of buildings.entries())
    assert.match(
      pages[index],
      new RegExp(`Cabinet Exemple.*${name}.*Coupure.*À partir du 1er avril 2027.*<script>.*Merci\\. Le syndic`),
    );
});

test('a file whose form was abandoned goes after a week, and one in use stays', async () => {
  const [used] = [await sendFile('used'), await sendFile('abandoned')];
  await announce(await t.createOwner(), { fileId: used.id });
  const countAfter = async (days) => {
    t.clock.advance(days * DAY_MS);
    await sweepUnusedFiles(t.portal);
    await t.drain();
    return (await storedFiles()).length;
  };
  assert.deepEqual([await countAfter(6), await countAfter(2)], [2, 1]);
});
