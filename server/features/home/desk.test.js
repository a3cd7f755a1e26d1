import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { after, beforeEach, test } from 'node:test';
import fc from 'fast-check';
import { csvOf } from '#test/support/bank.js';
import { fileIncident, joinThread, noticesAbout } from '#test/support/incidents.js';
import { moneySteps } from '#test/support/money.js';
import { startTestPortal } from '#test/support/portal.js';
import { pdfFile } from '#test/support/records.js';

const t = await startTestPortal();
const { issue, dayFromNow } = moneySteps(t);
after(() => t.stop());

async function hire(email) {
  await t.staff.ok.post('/invitations', { email, role: 'staff' });
  return t.as(email);
}
const team = { anne: t.staff, bob: await hire('bob@example.com'), cleo: await hire('cleo@example.com') };
const { anne, bob, cleo } = team;
const EVERYONE = Object.keys(team);
beforeEach(() => t.db.deleteFrom('absences').execute());

const idsOf = (people) => people.map(({ user }) => user.id);
const manage = ({ buildingId }, people, leaving = []) =>
  anne.ok.post('/staff/managers', { buildingIds: [buildingId], addIds: idsOf(people), removeIds: idsOf(leaving) });
const absenceOf = (person, standIn, from = 0, to = from) => ({
  userId: person.user.id,
  standInId: standIn?.user.id,
  startsOn: dayFromNow(from),
  endsOn: dayFromNow(to),
});
const leave = (...args) => anne.ok.post('/staff/absences', absenceOf(...args));
const itemsOf = async (person, path) =>
  (await person.ok.get(`${path}${path.includes('?') ? '&' : '?'}limit=200`)).items;

async function namesOf(isAmong) {
  const answers = await Promise.all(Object.values(team).map(isAmong));
  return EVERYONE.filter((_name, index) => answers[index]);
}
const queuedFor = (record, path = '/incidents') =>
  namesOf(async (person) => (await itemsOf(person, `${path}?scope=mine`)).some(({ id }) => id === record.id));
const alertedOf = (record) => namesOf(async (person) => (await noticesAbout(person, record)).length > 0);

/** Who hears of a new urgent incident, who must be those in whose queue it is. */
async function whoGetsIncidentOf(owner) {
  const incident = await fileIncident(owner, { urgency: 'urgent' });
  const alerted = await alertedOf(incident);
  assert.deepEqual(await queuedFor(incident), alerted);
  await anne.ok.patch(`/incidents/${incident.id}`, { status: 'closed' });
  return alerted;
}

test('a building is everyone’s until it has managers, and the API’s default stays the whole firm', async () => {
  const owner = await t.createOwner();
  assert.deepEqual(await whoGetsIncidentOf(owner), EVERYONE);
  assert.equal((await bob.ok.get('/staff/home')).isDivided, false);

  await manage(owner.lot, [anne, bob]);
  assert.deepEqual(await whoGetsIncidentOf(owner), ['anne', 'bob']);
  const request = await owner.ok.post('/document-requests', { lotId: owner.lot.id, type: 'statement' });
  assert.deepEqual(await alertedOf(request), ['anne', 'bob']);
  assert.deepEqual(await queuedFor(request, '/document-requests'), ['anne', 'bob']);
  assert.equal((await itemsOf(cleo, '/document-requests')).length, 1);
  assert.equal((await itemsOf(owner, '/document-requests?scope=mine')).length, 1);

  await manage(owner.lot, [], [anne, bob]);
  assert.deepEqual(await whoGetsIncidentOf(owner), EVERYONE);
});

test('whoever is away and whoever stands in, an urgent incident reaches those whose queue it is in', async () => {
  const { lot } = await t.createOwner();
  const name = fc.constantFrom(...EVERYONE);
  const plans = fc.record({ managers: fc.subarray(EVERYONE), away: fc.dictionary(name, fc.option(name)) });
  const circle = { managers: ['anne'], away: { anne: 'bob', bob: 'anne' } };
  const chain = { managers: ['anne'], away: { anne: 'bob', bob: 'cleo' } };
  const property = fc.asyncProperty(plans, async ({ managers, away }) => {
    await t.db.deleteFrom('absences').execute();
    await manage(
      lot,
      managers.map((one) => team[one]),
      Object.values(team),
    );
    for (const [one, standIn] of Object.entries(away)) await leave(team[one], standIn === one ? null : team[standIn]);
    const actingFor = (one, asked = []) =>
      !one || asked.includes(one) ? null : one in away ? actingFor(away[one], [...asked, one]) : one;
    const present = EVERYONE.filter((one) => managers.some((manager) => actingFor(manager) === one));
    const owner = await t.createOwner({ lots: [lot] });
    assert.deepEqual(await whoGetsIncidentOf(owner), present.length > 0 ? present : EVERYONE);
  });
  await fc.assert(property, { seed: 16, numRuns: 14, examples: [[circle], [chain]] });
});

test('an assigned incident follows its assignee’s stand-in on the days of the absence, then its building', async () => {
  const owner = await t.createOwner();
  await manage(owner.lot, [anne]);
  const incident = await fileIncident(owner);
  await anne.ok.post(`/incidents/${incident.id}/assign`, { assigneeId: bob.user.id });
  await leave(bob, cleo, 1, 3);
  assert.deepEqual(await queuedFor(incident), ['bob']);

  const today = await leave(bob, cleo);
  assert.deepEqual(await queuedFor(incident), ['cleo']);
  assert.deepEqual(
    (await cleo.ok.get('/staff/home')).absences.map(({ userId }) => userId),
    idsOf([bob]),
  );
  await (await joinThread(owner, incident)).say('Toujours en panne');
  await t.standIns.chat.webhooks.settled();
  assert.deepEqual(
    await namesOf(async (person) =>
      (await itemsOf(person, '/notifications')).some(
        ({ kind, targetId }) => kind === 'messageReceived' && targetId === incident.id,
      ),
    ),
    ['cleo'],
  );
  assert.equal((await cleo.ok.get('/staff/home?scope=mine')).unansweredThreads, 1);

  await leave(cleo, null);
  assert.deepEqual(await queuedFor(incident), ['anne']);
  await anne.ok.delete(`/staff/absences/${today.id}`);
  assert.deepEqual(await queuedFor(incident), ['bob']);
});

test('someone who is removed leaves neither a building nor an absence in their hands', async () => {
  const [dan, owner, other] = [await hire('dan@example.com'), await t.createOwner(), await t.createOwner()];
  await manage(owner.lot, [dan]);
  await manage(other.lot, [bob]);
  await leave(bob, dan);
  assert.deepEqual([await whoGetsIncidentOf(owner), await whoGetsIncidentOf(other)], [[], []]);
  await anne.ok.delete(`/staff/members/${dan.user.id}`);
  const refused = await anne.post('/staff/managers', { buildingIds: [owner.lot.buildingId], addIds: idsOf([dan]) });
  assert.equal(refused.body.code, 'not_a_colleague');
  await hire('dan@example.com');
  assert.deepEqual([await whoGetsIncidentOf(owner), await whoGetsIncidentOf(other)], [EVERYONE, EVERYONE]);
});

test('an absence is saved once, and refused if it overlaps, is over or has no other stand-in', async () => {
  const absence = { id: randomUUID(), ...absenceOf(bob, cleo, 5, 9) };
  assert.deepEqual(await anne.ok.post('/staff/absences', absence), await anne.ok.post('/staff/absences', absence));
  for (const [wrong, fields] of [
    [absenceOf(bob, cleo, 9, 12), { startsOn: 'absence_overlaps' }],
    [absenceOf(bob, cleo, -3, -1), { endsOn: 'absence_over' }],
    [absenceOf(bob, cleo, 2, 1), { endsOn: 'period_ends_before_start' }],
    [absenceOf(bob, bob), { standInId: 'own_stand_in' }],
  ]) {
    assert.deepEqual((await anne.post('/staff/absences', wrong)).body.fields, fields);
  }
  const member = (await itemsOf(anne, '/staff/members')).find(({ id }) => id === bob.user.id);
  assert.deepEqual(member.absences, [{ ...absence, standInName: cleo.user.displayName }]);
});

test('buildings change hands all together or not at all, with the name that owners see if asked', async () => {
  const [first, second] = [await t.createOwner(), await t.createOwner()];
  const buildingIds = [first, second].map(({ lot }) => lot.buildingId);
  await anne.ok.post('/staff/managers', { buildingIds, addIds: idsOf([anne, bob]) });
  const shown = { managerName: 'Cléo Exemple', managerPhone: '01 99 00 55 66' };
  const handOver = { buildingIds, addIds: idsOf([cleo]), removeIds: idsOf([anne]), shown };
  assert.equal(
    (await anne.post('/staff/managers', { ...handOver, buildingIds: [...buildingIds, randomUUID()] })).status,
    404,
  );
  assert.equal(
    (await anne.post('/staff/managers', { ...handOver, shown: { ...shown, managerPhone: 'non' } })).status,
    400,
  );
  assert.deepEqual(await whoGetsIncidentOf(first), ['anne', 'bob']);

  await anne.ok.post('/staff/managers', handOver);
  await anne.ok.post('/staff/managers', handOver);
  assert.deepEqual(await whoGetsIncidentOf(second), ['bob', 'cleo']);
  const { managerName, managerPhone } = await anne.ok.get(`/buildings/${buildingIds[1]}`);
  assert.deepEqual([managerName, managerPhone], ['Cléo Exemple', '+33199005566']);
});

test('each count of Home is the length of its list, in either scope', async () => {
  const countsBefore = await bob.ok.get('/staff/home?scope=mine');
  for (const manager of [bob, cleo]) {
    const owner = await t.createOwner();
    const { buildingId } = owner.lot;
    await manage(owner.lot, [manager]);
    await fileIncident(owner);
    await owner.ok.post('/document-requests', { lotId: owner.lot.id, type: 'statement' });
    const byPost = await t.createLot({ buildingId, ownerName: 'SCI Sans Courriel' });
    const address = { lines: ['3 rue des Essais'], postcode: '69003', city: 'Lyon', country: null };
    await anne.ok.patch(`/owner-accounts/${byPost.ownerAccountId}`, { address });
    await issue(byPost, { dueDate: dayFromNow(-40) });
    const chase = { step: 'reminder', owners: [{ id: byPost.ownerAccountId }] };
    await anne.ok.post(`/buildings/${buildingId}/chase-letters`, chase);
    await anne.ok.upload(`/buildings/${buildingId}/statements`, csvOf([[dayFromNow(-1), 1234, 'VIR INCONNU']]));
    for (const days of [5, 45]) {
      const startsAt = `${dayFromNow(days)}T16:00:00.000Z`;
      await anne.ok.post('/meetings', {
        buildingId,
        kind: 'ordinary',
        startsAt,
        location: 'Hall',
        agenda: ['Comptes'],
      });
      const lines = [{ key: 'general', nature: 'budget', amountCents: 1000 }];
      await anne.ok.post('/budgets', {
        buildingId,
        label: `Budget ${days}`,
        lines,
        instalments: [{ dueDate: dayFromNow(21 + days) }],
      });
    }
    await anne.ok.upload(
      `/documents?buildingId=${buildingId}&heading=insurance&title=Police&expiresOn=${dayFromNow(5)}`,
      pdfFile(),
    );
  }
  const covered = await t.createLot();
  await issue(covered, { dueDate: dayFromNow(-40) });
  await anne.ok.post(`/owner-accounts/${covered.ownerAccountId}/receipts`, {
    amountCents: 45_000,
    method: 'transfer',
    date: dayFromNow(0),
  });

  const lists = {
    openIncidents: '/incidents?',
    openRequests: '/document-requests?open=true&',
    noticesToPost: '/notices?status=toPost&',
    lettersToPost: '/chase-letters?toPost=true&',
    bankLines: '/staff/bank?',
    budgetsNear: '/budgets?isNear=true&',
    buildingsInArrears: '/staff/arrears?',
    meetingsNear: '/meetings?isNear=true&',
    expiringPapers: '/staff/expiring-papers?',
  };
  const [mine, all] = [await bob.ok.get('/staff/home?scope=mine'), await bob.ok.get('/staff/home')];
  for (const [name, path] of Object.entries(lists)) {
    const lengths = [(await itemsOf(bob, `${path}scope=mine`)).length, (await itemsOf(bob, `${path}scope=all`)).length];
    assert.deepEqual([name, mine[name], all[name]], [name, ...lengths]);
    assert.ok(countsBefore[name] < mine[name] && mine[name] < all[name], `${name}: ${lengths}`);
  }

  await bob.ok.get('/notice-pile/file');
  await bob.ok.post('/notice-pile/posted', { scope: 'mine' });
  assert.equal((await bob.ok.get('/notice-pile')).count, all.noticesToPost - mine.noticesToPost);
});
