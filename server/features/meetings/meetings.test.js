import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { after, beforeEach, test } from 'node:test';
import { MAX_ATTACHMENTS } from '#domain/meetings.js';
import { readCalendarEvent } from '#test/support/calendarFile.js';
import { startTestPortal } from '#test/support/portal.js';
import { AWKWARD_TEXT, meetingFields, noticesAbout, pdfFile, readAllPages } from '#test/support/records.js';
import { findMeetingsBetween } from './queries.js';

process.env.TZ = 'America/Martinique';
const NOW = '2027-03-20T09:00:00Z';
const t = await startTestPortal({ now: NOW });
after(() => t.stop());
beforeEach(() => t.clock.set(NOW));

const publish = (owner, fields) => t.staff.ok.post('/meetings', meetingFields(t, owner.lot.buildingId, fields));
const kindsOfNotices = async (owner, id) => (await noticesAbout(owner, id)).map(({ kind }) => kind);

test('owners hear once of a meeting published, changed or cancelled, however many lots they hold', async () => {
  const lot = await t.createLot();
  const owner = await t.createOwner({ lots: [lot, await t.createLot({ buildingId: lot.buildingId })] });
  const id = randomUUID();
  const fields = meetingFields(t, lot.buildingId, { id });
  const [meeting] = await Promise.all([publish(owner, fields), publish(owner, fields)]);
  const path = `/meetings/${id}`;

  assert.deepEqual(await t.staff.ok.patch(path, { agenda: meeting.agenda, startsAt: meeting.startsAt }), meeting);
  assert.deepEqual(await t.staff.ok.patch(path, { location: 'Hall' }), { ...meeting, location: 'Hall', revision: 1 });
  assert.ok((await t.staff.ok.post(`${path}/cancel`)).cancelledAt);
  assert.equal((await t.staff.post(`${path}/cancel`)).status, 409);
  assert.equal((await t.staff.patch(path, { location: 'Yard' })).status, 409);
  assert.deepEqual((await kindsOfNotices(owner, id)).sort(), [
    'meetingCancelled',
    'meetingChanged',
    'meetingPublished',
  ]);
});

test('a meeting needs a future date, an agenda, and a place or an http(s) link', async () => {
  const owner = await t.createOwner();
  const badLinks = [
    'javascript:alert(1)',
    'data:text/html,x',
    'ftp://example.com',
    'example.com',
    'https://',
    'https://a b',
    'https://a\nb',
  ];
  for (const [fields, errors] of [
    [{ startsAt: '2027-03-20T08:59:00Z' }, { startsAt: 'in_the_past' }],
    [{ location: ' ' }, { location: 'place_or_link_required' }],
    [{ agenda: [] }, { agenda: 'required' }],
    [{ agenda: ['Budget', ' '] }, { agenda: 'empty_item' }],
    [{ agenda: ['x'.repeat(1001)] }, { agenda: 'item_too_long:1000' }],
    ...badLinks.map((videoUrl) => [{ videoUrl }, { videoUrl: 'invalid_link' }]),
  ]) {
    const { body } = await t.staff.post('/meetings', meetingFields(t, owner.lot.buildingId, fields));
    assert.deepEqual(body.fields, errors, JSON.stringify(fields));
  }
  assert.equal((await t.staff.post('/meetings', meetingFields(t, randomUUID()))).status, 404);
  assert.deepEqual((await owner.ok.get('/meetings')).items, []);

  await publish(owner, { location: null, videoUrl: 'https://meet.example.com/ag' });
  assert.equal((await owner.ok.get('/home')).nextMeeting.location, null);
});

test('a meeting stays upcoming while it is held; Home and reminders skip a cancelled one', async () => {
  const owner = await t.createOwner({ lots: [await t.createLot(), await t.createLot()] });
  const on = (day, lot = owner.lot) => publish({ lot }, { startsAt: `2027-03-${day}T17:00:00.000Z` });
  const [last, cancelled, first, second] = [await on(25), await on(22), await on(21), await on(23, owner.lots[1])];
  await t.staff.ok.post(`/meetings/${cancelled.id}/cancel`);
  const idsOf = async (when) => (await readAllPages(owner, `/meetings?when=${when}`)).map(({ id }) => id);

  t.clock.set('2027-03-21T18:59:00Z');
  assert.deepEqual(await idsOf('upcoming'), [first.id, cancelled.id, second.id, last.id]);
  t.clock.set('2027-03-21T19:00:00Z');
  assert.deepEqual(await idsOf('past'), [first.id]);
  const { nextMeeting } = await owner.ok.get('/home');
  assert.deepEqual([nextMeeting.id, nextMeeting.startsAt], [second.id, second.startsAt]);

  const due = await findMeetingsBetween(t.db, new Date(first.startsAt), new Date(last.startsAt));
  assert.deepEqual(
    due.map(({ id }) => id),
    [first.id, second.id],
  );
});

test('a past meeting is corrected in silence, and its minutes are announced', async () => {
  const owner = await t.createOwner();
  const { id } = await publish(owner, { startsAt: '2027-03-21T17:00:00Z' });
  const attach = (query) => t.staff.ok.upload(`/meetings/${id}/documents?${query}`, pdfFile());
  await attach('title=Budget');
  t.clock.set('2027-03-25T09:00:00Z');
  await t.staff.ok.patch(`/meetings/${id}`, { agenda: ['Budget'] });
  const { documents, documentIds } = await attach('kind=minutes&title=Minutes');

  assert.deepEqual(await kindsOfNotices(owner, id), ['meetingPublished']);
  assert.deepEqual(await kindsOfNotices(owner, documentIds[0]), []);
  assert.deepEqual(await kindsOfNotices(owner, documentIds[1]), ['documentPublished']);
  assert.deepEqual(await owner.ok.get(documents[1].fileUrl), pdfFile().content);
  assert.equal((await owner.ok.get('/documents?kind=minutes')).items[0].meetingId, id);

  await t.staff.ok.delete(`/documents/${documentIds[0]}`);
  assert.deepEqual((await owner.ok.get(`/meetings/${id}`)).documents, [documents[1]]);
});

test('attachments stop at their limit, even when sent together', async () => {
  const owner = await t.createOwner();
  const { id } = await publish(owner);
  const replies = await Promise.all(
    Array.from({ length: MAX_ATTACHMENTS + 3 }, () => t.staff.upload(`/meetings/${id}/documents`, pdfFile())),
  );
  assert.equal(replies.filter(({ body }) => body.code === 'too_many_attachments').length, 3);
  assert.equal((await owner.ok.get(`/meetings/${id}`)).documentIds.length, MAX_ATTACHMENTS);
});

test('the calendar file gives the right instant and the text as typed, and updates the same event', async () => {
  const owner = await t.createOwner({ locale: 'en' });
  const agenda = [AWKWARD_TEXT.repeat(3), 'NULL', 'x\nEND:VEVENT\nBEGIN:VEVENT'];
  const videoUrl = 'https://meet.example.com/a,b;c?d=1&e=2';
  // The evening of the change to summer time.
  const meeting = await publish(owner, {
    startsAt: '2027-03-28T18:30:00+02:00',
    location: AWKWARD_TEXT,
    videoUrl,
    agenda,
  });
  assert.deepEqual([meeting.location, meeting.agenda], [AWKWARD_TEXT, agenda]);
  const download = async () => readCalendarEvent(await owner.ok.get(`/meetings/${meeting.id}/calendar`));

  const event = await download();
  assert.deepEqual([event.DTSTART, event.DTEND], ['20270328T163000Z', '20270328T183000Z']);
  assert.equal(event.SUMMARY, `Annual general meeting – ${meeting.buildingName}`);
  assert.equal(event.LOCATION, AWKWARD_TEXT);
  assert.equal(event.DESCRIPTION, `${videoUrl}\n\n1. ${agenda[0]}\n2. NULL\n3. ${agenda[2]}`);

  await t.staff.ok.post(`/meetings/${meeting.id}/cancel`);
  const { UID, SEQUENCE, STATUS } = await download();
  assert.deepEqual([UID, event.SEQUENCE, SEQUENCE, STATUS], [event.UID, '0', '1', 'CANCELLED']);
});

test('a moved meeting keeps its former date, and its notice gives both', async () => {
  const owner = await t.createOwner();
  const { id, buildingName, formerStartsAt } = await publish(owner, { startsAt: '2027-06-15T16:30:00.000Z' });
  assert.equal(formerStartsAt, null);
  for (const change of [
    { startsAt: '2027-06-22T16:00:00Z' },
    { startsAt: '2027-06-18T16:00:00Z' },
    { location: 'Cour' },
  ]) {
    t.clock.advance(1000);
    await t.staff.ok.patch(`/meetings/${id}`, change);
  }
  assert.equal((await owner.ok.get(`/meetings/${id}`)).formerStartsAt, '2027-06-22T16:00:00.000Z');
  assert.deepEqual(
    (await noticesAbout(owner, id)).slice(1).map(({ body }) => body.replace(/\s/g, ' ').replace(buildingName, '')),
    [
      ' : l’assemblée du 15 juin 2027 à 18 h 30 est reportée au 22 juin 2027 à 18 h 00.',
      ' : l’assemblée du 22 juin 2027 à 18 h 00 est avancée au 18 juin 2027 à 18 h 00.',
      ' : consultez les changements pour l’assemblée du 18 juin 2027 à 18 h 00.',
    ],
  );
});

test('no control character reaches the calendar file', async () => {
  const owner = await t.createOwner();
  const controls = Array.from({ length: 0x9f }, (_, code) => String.fromCharCode(code + 1))
    .join('')
    .replace(/\P{Cc}/gu, '');
  const { id } = await publish(owner, {
    location: 'Salle\u0007 B\u001b',
    agenda: ['Travaux\vtoiture', `a${controls}b`],
  });
  const file = await owner.ok.get(`/meetings/${id}/calendar`);
  assert.doesNotMatch(String(file).replaceAll('\r\n', ''), /[^\P{Cc}\t]/u);
  const { LOCATION, DESCRIPTION } = readCalendarEvent(file);
  assert.equal(LOCATION, 'Salle B');
  assert.match(DESCRIPTION, /1\. Travaux\ntoiture\n2\. a\s+b$/);
});
