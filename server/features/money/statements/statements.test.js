import assert from 'node:assert/strict';
import { after, afterEach, test } from 'node:test';
import { sql } from 'kysely';
import { assertBooksAgree } from '#test/support/books.js';
import { moneySteps } from '#test/support/money.js';
import { readPdf } from '#test/support/pdf.js';
import { startTestPortal } from '#test/support/portal.js';

const t = await startTestPortal();
const { issue, dayFromNow } = moneySteps(t);
after(() => t.stop());
afterEach(() => assertBooksAgree(t.db));

const today = dayFromNow(0);
const year = Number(today.slice(0, 4));
const pathOf = ({ ownerAccountId }) => `/owner-accounts/${ownerAccountId}`;
const receive = (lot, amountCents, date) =>
  t.staff.ok.post(`${pathOf(lot)}/receipts`, { amountCents, method: 'cheque', date });

async function printed(client, lot, period = '') {
  const reply = await client.get(`${pathOf(lot)}/statement?${period}`);
  assert.equal(reply.status, 200);
  return (await readPdf(reply.body)).join(' ');
}

const yearsOf = async (client, lot) =>
  (await client.ok.get(`${pathOf(lot)}/years`)).items.map((item) => [
    item.year,
    item.natures.map(Object.values),
    item.worksFund.map(({ amountCents }) => amountCents),
  ]);

test('a printed period opens on the balance before it, and closes on its last entry', async () => {
  const owner = await t.createOwner();
  const { lot } = owner;
  const last = year - 1;
  await issue(lot, { label: 'Premier', amountCents: 77_064, dueDate: `${last}-01-01` });
  await issue(lot, { label: 'Deuxième $t(statements.title)', amountCents: 10_000, dueDate: `${last}-04-01` });
  await issue(lot, { label: 'Prochain', amountCents: 5000, dueDate: dayFromNow(1) });
  await receive(lot, 100_000, `${last}-06-30`);
  await receive(lot, 30_000, `${last}-03-31`);

  const quarter = await printed(owner, lot, `from=${last}-04-01&to=${last}-06-30`);
  assert.match(quarter, /Solde en votre faveur au 30 juin \d+ 429,36 €/);
  assert.match(quarter, /Solde d’ouverture 470,64 € 01\/04\/\d+ Deuxième \$t\(statements.title\) .* 100,00 € 570,64 €/);
  assert.match(quarter, /Chèque 1 000,00 € -429,36 € Solde de clôture -429,36 €/);
  assert.doesNotMatch(quarter, /Premier|Prochain/);

  const quiet = await printed(owner, lot, `from=${last}-02-01&to=${last}-02-02`);
  assert.match(quiet, /Solde dû au .* Solde d’ouverture 770,64 € Solde de clôture 770,64 €/);
  const whole = await printed(t.staff, lot);
  assert.match(whole, /Du 1er janvier .* Solde d’ouverture 0,00 € .*Premier/);
  assert.doesNotMatch(whole, /Prochain/);

  const backwards = await owner.get(`${pathOf(lot)}/statement?from=${today}&to=${last}-01-01`);
  assert.match(JSON.stringify(backwards.body), /period_ends_before_start/);
});

test('a period of too many entries is refused, and a shorter one is printed', async () => {
  const lot = await t.createLot();
  await sql`
    insert into account_entries (owner_account_id, date, kind, amount_cents, label, created_at)
    select ${lot.ownerAccountId}, date '2015-01-01' + n, 'handOver', 1 - n % 2 * 2, 'Charges', now()
    from generate_series(0, 3001) as n`.execute(t.db);
  const refused = await t.staff.get(`${pathOf(lot)}/statement`);
  assert.equal(refused.status, 409);
  assert.match(await printed(t.staff, lot, 'from=2015-01-02&to=2015-03-31'), /Solde d’ouverture 0,01 €/);
});

test('years go by nature, and the works fund follows the lot without the seller’s years', async () => {
  const seller = await t.createOwner();
  const { lot } = seller;
  const [first, second] = [year - 2, year - 1];
  await issue(lot, { nature: 'worksFund', amountCents: 3000, dueDate: `${first}-01-01` });
  const mixed = await issue(lot, { nature: 'budget', amountCents: 50_000, dueDate: `${first}-04-01` });
  const line = { label: '', key: 'general', totalCents: 0, shares: 1, totalShares: 1 };
  const breakdown = [
    { ...line, amountCents: 47_500 },
    { ...line, amountCents: 2500, nature: 'worksFund' },
  ];
  await sql`update calls set breakdown = ${JSON.stringify(breakdown)}::jsonb where id = ${mixed.id}`.execute(t.db);
  await receive(lot, 53_000, `${first}-05-01`);
  await issue(lot, { nature: 'worksFund', amountCents: 700, dueDate: `${second}-01-01` });
  const cancelled = await issue(lot, { nature: 'works', amountCents: 900, dueDate: `${second}-01-01` });
  await t.staff.ok.post(`/calls/${cancelled.id}/withdraw`, { reason: 'Erreur' });

  await t.staff.ok.post(`/lots/${lot.id}/sales`, { ownerName: 'Acheteur', saleDate: `${second}-06-01` });
  const bought = await t.staff.ok.get(`/lots/${lot.id}`);
  assert.deepEqual(await yearsOf(t.staff, bought), [[year, [], [5500]]]);
  await issue(lot, { nature: 'worksFund', amountCents: 1100, dueDate: `${second}-07-01` });
  await receive(bought, 1100, today);

  assert.deepEqual(await yearsOf(t.staff, bought), [
    [year, [], [6600]],
    [second, [['worksFund', 1100, 1100]], [5500]],
  ]);
  const sellersFirst = [
    ['budget', 47_500, 47_500],
    ['worksFund', 5500, 5500],
  ];
  assert.deepEqual(await yearsOf(seller, lot), [
    [second, [['worksFund', 700, 0]], []],
    [first, sellersFirst, [5500]],
  ]);
  assert.match(await printed(seller, lot), /Budget courant 475,00 € 475,00 € .* au 31 décembre \d+ .* 55,00 €/);
  assert.equal((await seller.get(`${pathOf(bought)}/years`)).status, 404);
});
