import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { moneySteps } from '#test/support/money.js';
import { startTestPortal } from '#test/support/portal.js';

const t = await startTestPortal();
const { issue, dayFromNow } = moneySteps(t);
after(() => t.stop());

const lot = await t.createLot({ ownerName: 'Zoé Témoin' });
await t.createLot({ ownerName: 'Virginie Témoin' });
const other = await t.createLot({ ownerName: 'SCI Les Exemples' });
const { reference } = await t.staff.ok.patch(`/owner-accounts/${lot.ownerAccountId}`, { code: '450-0042' });
const call = await issue(other, { dueDate: dayFromNow(-1) });
const find = async (q) => (await t.staff.ok.get(`/staff/payers?${new URLSearchParams({ q })}`)).items;

test('a payer is found by name, code or reference, alone or inside a bank’s wording', async () => {
  const spaced = `${reference.slice(0, 5)} ${reference.slice(5)}`.toLowerCase();
  for (const [text, names] of [
    ['zoe tem', ['Zoé Témoin']],
    ['450-0042', ['Zoé Témoin']],
    [reference, ['Zoé Témoin']],
    [`VIR SEPA RECU /DE VIRGINIE TEMOIN /MOTIF ${spaced} 2027`, ['Zoé Témoin']],
    ['VIR INST MME TEMOIN ZOE CHARGES T1 2027', ['Zoé Témoin']],
    ['VIR SEPA ETUDE NOTARIALE/450-0042/EAU', ['Zoé Témoin']],
    ['VIR SEPA M OU MME TEMOIN CHARGES JANVIER', ['Virginie Témoin', 'Zoé Témoin']],
    ['VIR SEPA SCI LES EXEMPLES', ['SCI Les Exemples']],
    ['VIR SEPA RECU', []],
    ["' & | ! :* (", []],
    [' ', []],
  ]) {
    assert.deepEqual((await find(text)).map(({ name }) => name).sort(), names, text);
  }
});

test('a call’s reference gives its owner, with their figures and that call named', async () => {
  const items = await find(`VIR SEPA ZOE TEMOIN ${call.reference.replace('-', '').toLowerCase()}`);
  assert.deepEqual(
    items.map(({ name, dueNowCents, callIds }) => [name, dueNowCents, callIds]),
    [['SCI Les Exemples', 45_000, [call.id]]],
  );
});
