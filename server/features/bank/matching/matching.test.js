import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import range from 'lodash/range.js';
import { fixture, linesOf, SAMPLES } from '#server/features/bank/readers/fixtures/support.js';
import { directoryOf } from './directory.js';
import { gatherEvidence } from './evidence.js';
import { matchLines, payerKeyOf } from './index.js';
import { generateMonth } from './months/generate.js';
import { FIRST_HELD_OUT } from './months/firstHeldOut.js';
import { SECOND_HELD_OUT } from './months/secondHeldOut.js';
import { score, writtenMonth } from './months/score.js';
import { TUNING } from './months/tuning.js';

const { owners } = writtenMonth('tuning');
const IBAN = 'DE89370400440532013000';

/** In short: "450001 sure name", or "450001 name otherLot" with its doubt, or "nobody namesakes". */
function verdict(text, amountCents = 10_000, { knownPayers, ...details } = {}) {
  const [{ ownerAccountId, isSure, reason }] = matchLines([{ text, amountCents, ...details }], { owners, knownPayers });
  return [ownerAccountId ?? 'nobody', isSure && 'sure', reason.code, reason.doubt].filter(Boolean).join(' ');
}
const known = (line, ...ids) => ({
  knownPayers: ids.map((ownerAccountId) => ({ key: payerKeyOf({ amountCents: 1, ...line }), ownerAccountId })),
});

for (const name of SAMPLES) {
  test(`each line of ${name} goes to its owner, or to nobody`, async () => {
    const lines = await linesOf(fixture(name));
    const lots = matchLines(lines, { owners }).map(
      ({ ownerAccountId }) => owners.find(({ id }) => id === ownerAccountId)?.lotNumbers[0] ?? null,
    );
    const expected = JSON.parse(fixture('statement.expected.json')).map(({ ownerOfLot }) => ownerOfLot);
    assert.deepEqual(name.endsWith('csv') ? lots.toReversed() : lots, expected);
  });
}

test('the strongest evidence wins, and what contradicts it leaves a doubt', () => {
  const sophie = known({ text: 'VIR SOPHIE TEMOIN' }, '450009');
  assert.equal(verdict('VIR TRAN MINH cp 1145 0008'), '450008 sure reference');
  assert.equal(verdict('VIR TRAN MINH', 1, { endToEndId: 'CP11450008' }), '450008 sure reference');
  assert.equal(verdict('VIR HUGO MARTIN CP11450008'), '450008 reference otherName');
  assert.equal(verdict('VIR CP11450008 COMPTE 450001'), '450008 reference severalOwners');
  assert.equal(verdict('VIR CP11450008 LOT 6'), '450008 reference otherLot');
  assert.equal(verdict('VIR HUGO MARTIN CP99999999'), '450003 name unknownReference');
  assert.equal(verdict('VIR M GARNIER 450006'), '450006 sure code');
  assert.equal(verdict('VIR SOPHIE TEMOIN COMPTE 450001', 1, sophie), '450001 code unconfirmed');
  assert.equal(verdict('VIR MME SOPHIE TEMOIN', 1, sophie), '450009 sure knownPayer');
  assert.equal(
    verdict('VIR BEL HABITAT', 1, known({ text: 'VIR BEL HABITAT' }, '450009')),
    '450009 knownPayer unconfirmed',
  );
  assert.equal(verdict('VIR SOPHIE TEMOIN POUR GARNIER', 1, sophie), '450009 knownPayer otherName');
  assert.equal(verdict('VIR INCONNU LOT N°06'), '450006 lot unconfirmed');
  assert.equal(verdict('VIR INCONNU', 73_380), '450011 amount unconfirmed');
  assert.equal(verdict('VIR INCONNU', 150_000), 'nobody nothing');
});

test('a call’s reference names that call', () => {
  const [match] = matchLines([{ text: 'VIR af a4500061', amountCents: 31_240 }], { owners });
  assert.deepEqual(match, {
    kind: 'transfer',
    ownerAccountId: '450006',
    isSure: true,
    reason: { code: 'reference', value: 'AF-A4500061', hasAmount: true, doubt: null },
    callIds: ['call-a4500061'],
    otherIds: [],
  });
});

test('a name is known in capitals, cut short, reordered, joined, split or without accents', () => {
  for (const name of [
    'ANAIS LEFEVRE-DUBOIS',
    'MLLE LEFEVRE DUBOIS ANA',
    'LEFEVREDUBOIS ANAIS',
    'MMEANAISLEFEVRE',
    'LEF EVRE DUBOIS ANAIS',
  ]) {
    assert.equal(verdict(`VIR SEPA ${name}`), '450005 sure name', name);
  }
});

test('namesakes, and a person with two accounts, are never sure', () => {
  const [{ otherIds }] = matchLines([{ text: 'VIR MARTIN CHARGES', amountCents: 100 }], { owners });
  assert.deepEqual(otherIds, ['450002', '450003']);
  assert.equal(verdict('VIR MARTIN CHARGES', 135_000), '450002 name namesakes');
  assert.equal(verdict('VIR MARTIN', 135_000, known({ text: 'VIR MARTIN' }, '450002')), '450002 knownPayer namesakes');
  assert.equal(verdict('VIR DENIS ROCHE', 84_215), '450010 name namesakes');
  assert.equal(verdict('VIR HUGO MARTIN', 135_000), '450003 name otherAmount');
});

test('a payer is remembered across formats, and is not sure once confirmed for two owners', () => {
  const keys = [
    { text: 'Virement en votre faveur MME SOPHIE TEMOIN CHARGES T1' },
    { text: 'VIR SEPA RECU /DE TEMOIN SOPHIE /MOTIF MERCI' },
    { text: 'MME SOPHIE TÉMOIN BONJOUR', payerName: 'MME SOPHIE TÉMOIN' },
  ].map((line) => payerKeyOf({ amountCents: 1, ...line }));
  assert.deepEqual(keys, Array(3).fill('name:sophie temoin'));
  for (const text of ['VIR SEPA CHARGES TILLEULS', 'VIR SEPA', 'REMISE CHEQUES DUPONT', 'VIR STRIPE']) {
    assert.equal(payerKeyOf({ amountCents: 1, text }), null, text);
  }
  const byIban = known({ text: 'VIR', payerIban: IBAN }, '450009');
  assert.equal(verdict('VIR M AUTRE NOM', 1, { ...byIban, payerIban: IBAN }), '450009 sure knownPayer');
  const twice = known({ text: 'VIR SOPHIE TEMOIN' }, '450009', '450001');
  assert.equal(verdict('VIR SOPHIE TEMOIN', 189_000, twice), '450001 knownPayer sharedPayer');
});

test('an insurer, a notary and a cheque deposit are never sure, whatever they quote', () => {
  assert.equal(verdict('VIR AXA FRANCE YVES GARNIER LOT 6', 198_000), 'nobody insurer');
  assert.equal(verdict('VIR MAIF SINISTRE CP11450006', 198_000), '450006 reference insurer');
  assert.equal(verdict('VIR SCP EXEMPLE NOTAIRES CP11450006', 198_000), '450006 reference notary');
  assert.equal(verdict('REMISE CHEQUE YVES GARNIER CP11450006', 198_000), '450006 reference cheques');
});

test('each kind of operation is told from a transfer', () => {
  const kinds = {
    cheques: [
      ['REM CHQ 0004412', 1],
      ['Remise de chèque(s) n° 12', 1],
      ['DEPOT CHEQUES', 1],
    ],
    payout: [
      ['VIR SEPA RECU /DE STRIPE TECHNOLOGY EUROPE', 1],
      ['VIR STRIPEPAYMENTS', 1],
    ],
    debitRun: [
      ['REMISE PRLV SEPA 12 OPERATIONS', 1],
      ['PRELEVEMENTS SEPA EMIS', 1],
    ],
    debitReturn: [
      ['REJET PRLV SEPA GARNIER', -1],
      ['PRLV IMPAYE GARNIER', -1],
    ],
    other: [
      ['FRAIS REJET PRLV', -1],
      ['PRLV SEPA EAU DE PARIS FACTURE RETOUR COMPTEUR', -1],
      ['INTERETS CREDITEURS', 1],
      ['REJET VIR GARNIER YVES', 1],
    ],
    transfer: [
      ['VIR GARNIER REMPLACE CHEQUE', 1],
      ['VIR GARNIER SUITE REJET PRLV', 1],
    ],
  };
  for (const [kind, lines] of Object.entries(kinds)) {
    for (const [text, amountCents] of lines)
      assert.equal(matchLines([{ text, amountCents }], { owners })[0].kind, kind, text);
  }
});

test('whatever a line says, money out and payouts are nobody’s, and a sure match has no doubt', () => {
  const words = [
    'VIR',
    'STRIPE',
    'POUR',
    'LOT',
    '6',
    'CP11450006',
    '450001',
    'AF-A4500061',
    'constructor',
    ...owners.map(({ name }) => name),
  ];
  const text = fc
    .array(fc.oneof(fc.constantFrom(...words), fc.string({ unit: 'binary' })))
    .map((parts) => parts.join(' '));
  const amountCents = fc.constantFrom(198_000, -198_000, 1, 150_000);
  const property = fc.property(fc.record({ text, amountCents }), (line) => {
    const [{ ownerAccountId, isSure, reason, otherIds }] = matchLines([line], { owners });
    if (line.amountCents < 0 || /\bSTRIPE\b/.test(line.text)) assert.deepEqual([ownerAccountId, otherIds], [null, []]);
    assert.equal(isSure, ownerAccountId !== null && reason.doubt === null);
    assert.equal(matchLines([line], { owners: owners.toReversed() })[0].isSure, isSure);
  });
  fc.assert(property, { seed: 15, numRuns: 400 });
});

test('a line weighs a handful of owners, even among 10,000 who share 80 surnames', () => {
  const month = generateMonth(TUNING, 1, 10_000);
  const directory = directoryOf(month.owners, []);
  const counts = month.lines.slice(0, 500).map((line) => gatherEvidence(line, directory).candidates.length);
  assert.ok(Math.max(...counts) < 100, `${Math.max(...counts)} owners`);
});

const generated = (stock) => range(1, 41).map((seed) => generateMonth(stock, seed));
const SETS = {
  'tuning, written': () => [writtenMonth('tuning')],
  'tuning, generated': () => generated(TUNING),
  'first held out, written': () => [writtenMonth('firstHeldOut')],
  'first held out, generated': () => generated(FIRST_HELD_OUT),
  'second held out, written': () => [writtenMonth('secondHeldOut')],
  'second held out, generated': () => generated(SECOND_HELD_OUT),
  'third held out, written': () => [writtenMonth('thirdHeldOut')],
};

for (const [name, months] of Object.entries(SETS)) {
  test(`${name}: 90% of owners’ transfers are proposed rightly, and no sure match is wrong`, (t) => {
    const { lines, transfers, right, sure, wrongProposals, wrongSure } = score(months());
    t.diagnostic(
      `${lines} lines; ${right} of ${transfers} transfers right; ${sure} sure; ${wrongProposals} wrong proposals`,
    );
    assert.deepEqual(wrongSure, []);
    assert.ok(right >= 0.9 * transfers, `${right} of ${transfers}`);
  });
}
