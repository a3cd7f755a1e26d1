import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { findOverlap } from './overlap.js';

const lineOf = (given) => ({
  date: '2027-01-04',
  amountCents: 5000,
  ...(typeof given === 'string' ? { text: given } : given),
});

/** For each later line: the index of the earlier one that it is, `?` if it may be one, or `new`. */
function compare(earlier, later, format = 'ofx') {
  const stored = earlier.map((line, index) => ({ ...lineOf(line), id: `#${index}`, format: 'csv' }));
  return findOverlap(stored, later.map(lineOf), format).map(({ knownId, twinId }) => knownId ?? (twinId ? '?' : 'new'));
}

const ANCHORS = [1, 2].map((amountCents) => ({ amountCents, text: `VIR ANCRE ${amountCents}` }));

test('a wording is known again when it is cut, reordered or in another bank’s words', () => {
  for (const [earlier, later] of [
    ['Virement en votre faveur MLLE LEFÈVRE DUBOIS ANAÏS Acompte', 'VIR SEPA MLLE LEFEVRE DUBOIS ANA Acompte'],
    ['VIR SEPA RECU /DE AGENCE DU CENTRE GERANCE /MOTIF LOT 7 /REF 88120', 'VIR SEPA AGENCE DU CENTRE GERAN'],
    ['CHARGES T1 M OU MME ARNAUD PAUL', 'VIR INST ARNAUD PAUL CHARGES T1'],
    ['VIREMENT DE LEFEVREDUBOIS ANAIS', 'VIR LEFEVRE DUBOIS ANAIS'],
    ['REMISE CHEQUE 0004412', 'REM CHQ N 0004412'],
  ]) {
    assert.deepEqual([compare([earlier], [later]), compare([later], [earlier])], [['#0'], ['#0']], later);
  }
});

test('another payer’s line of the same day and amount is never dropped', () => {
  assert.deepEqual(compare(['VIR NGUYEN LAN CHARGES'], ['VIR COLIN MARC CHARGES']), ['new']);
  assert.deepEqual(compare(['VIR MARTIN HUGO CHARGES'], ['VIR MARTIN LEA CHARGES']), ['?']);
  assert.deepEqual(compare(['Virement en votre faveur MARTIN'], ['Virement en votre faveur MARTINEZ'], 'csv'), ['?']);
  assert.deepEqual(compare(['VIR COLIN LOT 1'], ['VIR COLIN LOT 12'], 'csv'), ['?']);
  const from = (payerIban) => ({ text: 'VIR MARTIN', payerIban });
  assert.deepEqual(compare([from('FR1')], [from('FR2')]), ['new']);
  assert.deepEqual(compare([...ANCHORS, 'VIR NGUYEN LAN'], [...ANCHORS, 'VIR COLIN MARC']), ['#0', '#1', '?']);
});

test('a line with no name is counted where the file repeats its day, and is a doubt elsewhere', () => {
  assert.deepEqual(compare([...ANCHORS, 'VIR NGUYEN LAN'], [...ANCHORS, 'VIREMENT RECU']), ['#0', '#1', '#2']);
  assert.deepEqual(compare(['VIR NGUYEN LAN'], ['VIREMENT RECU']), ['?']);
});

test('the full name takes its line before a cut one does', () => {
  assert.deepEqual(compare(['VIR MARTIN HUGO T1'], ['VIR MARTIN', 'VIR SEPA MARTIN HUGO']), ['new', '#0']);
});

test('a format that gives value dates adds nothing, and a daily payer loses nothing', () => {
  const on = (day, text = 'VIR NGUYEN LAN') => ({ date: `2027-01-0${day}`, text });
  assert.deepEqual(compare([on(4)], [on(2, 'VIR COLIN'), on(5), on(8, 'VIR ARNAUD')]), ['new', '#0', 'new']);
  assert.deepEqual(compare([on(4)], [on(5)]), ['?']);
  assert.deepEqual(compare([on(4)], [on(5)], 'csv'), ['new']);
});

test('any two exports of an account, in two formats, hold each movement once', () => {
  const names = [
    'MARTIN HUGO',
    'MARTIN LEA',
    'NGUYEN THI LAN',
    'LEFEVRE DUBOIS ANAIS MARIE CLAIRE',
    'SCI VIEUX LAVOIR',
  ];
  const movement = fc.record({
    date: fc.constantFrom('2027-01-04', '2027-01-11', '2027-01-18'),
    amountCents: fc.constantFrom(5000, 6000),
    name: fc.constantFrom(...names),
    memo: fc.constantFrom('', 'CHARGES T1'),
  });
  const property = fc.property(
    fc.array(movement, { minLength: 1, maxLength: 40 }),
    fc.nat(),
    fc.nat(),
    (given, a, b) => {
      const all = given.toSorted((x, y) => x.date.localeCompare(y.date));
      // The first export ends at any moment. The second starts on a day of which the first has some, or none.
      const first = all.slice(0, a % (all.length + 1));
      const from = all[Math.min(b % all.length, first.length, all.length - 1)].date;
      const second = all.filter(({ date }) => date >= from);
      const verdicts = compare(
        first.map((line) => ({ ...line, text: `Virement en votre faveur ${line.name} ${line.memo}` })),
        second.map((line) => ({ ...line, text: `${`VIR SEPA ${line.name}`.slice(0, 31)} ${line.memo}` })),
      );
      assert.equal(first.length + verdicts.filter((verdict) => !verdict.startsWith('#')).length, all.length);
    },
  );
  fc.assert(property, { seed: 44, numRuns: 300 });
});

test('a wording is known again wherever a field’s end has broken it', () => {
  const text = 'VIR SCI LES 3 MOUETTES 4501002 CLOS DUGUAY';
  for (let end = 1; end < text.length; end += 1)
    assert.deepEqual(compare([text], [`${text.slice(0, end)} ${text.slice(end)}`]), ['#0'], `at ${end}`);
});
