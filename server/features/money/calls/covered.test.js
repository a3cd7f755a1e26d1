import assert from 'node:assert/strict';
import { after, afterEach, test } from 'node:test';
import { parisInstant } from '#domain/dates.js';
import { assertBooksAgree } from '#test/support/books.js';
import { moneySteps } from '#test/support/money.js';
import { startTestPortal } from '#test/support/portal.js';

const t = await startTestPortal({ now: parisInstant('2027-03-01', '12:00') });
const { issue, issueBatch, dayFromNow } = moneySteps(t);
after(() => t.stop());
afterEach(() => assertBooksAgree(t.db));

const receive = ({ ownerAccountId }, amountCents) =>
  t.staff.ok.post(`/owner-accounts/${ownerAccountId}/receipts`, { amountCents, method: 'cheque' });
const toldTo = async (person) =>
  (await person.ok.get('/notifications')).items.map(({ body }) => body.replace(/\s/g, ' ')).join('\n');

test('a new call asks only for what credit leaves, and credit counts once', async () => {
  const owner = await t.createOwner();
  await receive(owner.lot, 23_010);
  await issue(owner.lot, { label: 'Premier', amountCents: 20_000, dueDate: dayFromNow(20) });
  await issue(owner.lot, { label: 'Deuxième', amountCents: 10_000, dueDate: dayFromNow(30) });
  await issue(owner.lot, { label: 'Troisième', amountCents: 5000, dueDate: dayFromNow(40) });
  const told = await toldTo(owner);
  assert.match(told, /Premier : 200,00 €, couverts par votre crédit/);
  assert.match(told, /Deuxième : 69,90 € à régler pour le 31 mars 2027, soit 100,00 € moins 30,10 € de crédit/);
  assert.match(told, /Troisième : 50,00 € à régler pour le 10 avril 2027 \(/);
});

test('someone with one lot of two is not told of credit, and a cancellation keeps the sum right', async () => {
  const flat = await t.createLot();
  const lots = [flat, await t.createLot({ sameOwnerAs: flat })];
  const owner = await t.createOwner({ lots });
  const relatives = await Promise.all(lots.map((lot) => t.createOwner({ lots: [lot] })));
  await receive(flat, 3000);
  await issueBatch(lots);
  assert.match(await toldTo(owner), /170,00 € à régler .* soit 200,00 € moins 30,00 € de crédit/);
  for (const relative of relatives) assert.match(await toldTo(relative), /: 100,00 € à régler pour le [^,]*$/);

  const [first] = (await owner.ok.get('/calls?unpaid=true')).items;
  await t.staff.ok.post(`/calls/${first.id}/withdraw`, { reason: 'Erreur' });
  assert.match(await toldTo(owner), / 70,00 € à régler .* soit 100,00 € moins 30,00 € de crédit/);
});
