import assert from 'node:assert/strict';
import { test } from 'node:test';
import { startFromFirstRelease } from '#test/support/firstRelease.js';

test('the lots of 1.0.0 become owners by name and people together, and nobody sees more or less', async (context) => {
  const t = await startFromFirstRelease(context, async ({ user, holding, invite, call }) => {
    const people = {};
    for (const name of ['martin', 'namesake', 'husband', 'wife', 'seller', 'buyer']) {
      people[name] = await user(`${name}@example.com`);
    }
    const { martin, namesake, husband, wife, seller, buyer } = people;
    const lots = [
      await holding('Martin', [martin]),
      await holding('Martin', [martin]),
      await holding('Martin', [namesake]),
      await holding('SCI Martin', [martin]),
      await holding('M. et Mme Roy', [husband, wife]),
      await holding('M. et Mme Roy', [husband]),
      await holding('M. et Mme Roy', [husband]),
      await holding('Faure'),
      await holding('Faure'),
      await holding('Diallo'),
      await holding('Diallo'),
      await holding('Morel', [seller]),
      await holding('Benali', [buyer], { startedOn: '2026-11-01' }),
    ];
    for (const lot of lots.slice(9, 11)) await invite('diallo@example.com', 'pending', lot);
    const sold = await holding('Morel', [seller], { lotId: lots[12].lotId, endedOn: '2026-11-01' });
    const calls = [];
    for (const lot of [...lots, sold]) calls.push(await call(lot, { amountCents: 1000 }));
    return { people, lots, calls };
  });
  const { people, lots, calls } = t.written;
  const groupsSeenBy = async (client) =>
    (await client.ok.get('/owner-accounts')).items.map(({ name, lotNumbers }) => `${name} ${lotNumbers}`).sort();

  assert.deepEqual(await groupsSeenBy(t.staff), [
    ...['Benali 13', 'Diallo 10,11', 'Faure 8', 'Faure 9', 'M. et Mme Roy 5', 'M. et Mme Roy 6,7'],
    ...['Martin 1,2', 'Martin 3', 'Morel ', 'Morel 12', 'SCI Martin 4'],
  ]);

  const seen = {
    martin: [[1, 2, 4], 'Martin 1,2', 'SCI Martin 4'],
    namesake: [[3], 'Martin 3'],
    husband: [[5, 6, 7], 'M. et Mme Roy 5', 'M. et Mme Roy 6,7'],
    wife: [[5], 'M. et Mme Roy 5'],
    seller: [[12], 'Morel 12'],
    buyer: [[13], 'Benali 13'],
  };
  for (const [name, [numbers, ...accounts]] of Object.entries(seen)) {
    const client = await t.clientOf(people[name]);
    const idsAt = async (path) => (await client.ok.get(path)).items.map(({ id }) => id).sort();
    assert.deepEqual(await idsAt('/lots'), numbers.map((number) => lots[number - 1].lotId).sort(), name);
    assert.deepEqual(await idsAt('/calls'), numbers.map((number) => calls[number - 1].id).sort(), name);
    assert.deepEqual(await groupsSeenBy(client), accounts);
  }

  const { items: arrears } = await t.staff.ok.get(`/staff/arrears?buildingId=${lots[0].buildingId}`);
  const sellers = arrears.filter(({ isFormerOwner }) => isFormerOwner);
  assert.deepEqual(
    sellers.map(({ name, totalCents }) => [name, totalCents]),
    [['Morel', 1000]],
  );
});
