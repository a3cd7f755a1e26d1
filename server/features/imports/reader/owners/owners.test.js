import assert from 'node:assert/strict';
import { readFile } from 'node:fs/promises';
import { test } from 'node:test';
import fc from 'fast-check';
import { understandLots } from '#server/features/imports/reader/understand.js';
import { workbook } from '#test/support/workbook.js';

const fixture = (name) => readFile(new URL(`../../fixtures/owners/${name}.csv`, import.meta.url));
const sample = async (name, answers) => understandLots(await fixture(name), answers);
const read = (rows, answers) => understandLots(Buffer.from(rows.join('\n')), answers);
const codesOf = (findings) => findings.map(({ row, code }) => [row, code]);
const pick = ({ owners }, field) => owners.map((owner) => owner[field]);
const lotsOf = ({ entries }, field) => entries.map(({ lot }) => lot[field]);
const assertClean = ({ problems, warnings }) => assert.deepEqual([problems, warnings], [[], []]);

test('codes, titles, addresses, phones and balances are read, and a balance counts once', async () => {
  const reading = await sample('addresses-and-balances');
  assertClean(reading);
  const [email, phone] = ['ana@example.com', '+33639980010'];
  assert.deepEqual(reading.owners, [
    {
      code: '450001',
      name: 'Mme Ana TÉMOIN',
      people: [{ name: 'Mme Ana TÉMOIN', capacity: null, email, phone }],
      address: { lines: ['3 rue des Essais'], postcode: '75011', city: 'Paris', country: null },
      email,
      phone,
      delivery: null,
      balanceCents: -12050,
      lotNumbers: ['1', '11'],
    },
    {
      code: '450002',
      name: 'M. Karl ESSAI',
      people: [{ name: 'M. Karl ESSAI', capacity: null, email: null, phone: null }],
      address: { lines: ['9 av. du Modèle'], postcode: '01000', city: 'Bourg-en-Bresse', country: null },
      email: null,
      phone: null,
      delivery: null,
      balanceCents: 34000,
      lotNumbers: ['2'],
    },
  ]);
});

test('a joint owner on the next row joins the lot, and a phone gets its 0 back', async () => {
  const reading = await sample('joint-owner-on-next-row');
  assertClean(reading);
  assert.deepEqual(lotsOf(reading, 'emails'), [['ana@example.com', 'karl@example.com'], []]);
  assert.deepEqual(
    pick(reading, 'people').map((people) => people.map(({ phone }) => phone)),
    [['+33639980010', '+33639980011'], ['+33639980012']],
  );
  assert.deepEqual(pick(reading, 'balanceCents'), [null, null]);
});

test('a row for each joint owner is one lot; two strangers with no capacity are asked about', async () => {
  const reading = await sample('row-for-each-joint-owner');
  assertClean(reading);
  assert.deepEqual(lotsOf(reading, 'shares'), [600, 400]);
  assert.deepEqual(
    pick(reading, 'people').map((people) => people.map(({ capacity }) => capacity)),
    [['usufructuary', 'bareOwner'], ['owner']],
  );

  const twice = (second, answers) => read(['Lot;Tantièmes;Nom', '1;20;TÉMOIN Ana', second], answers);
  assert.deepEqual(codesOf((await twice('1;20;ESSAI Zoé')).problems), [[3, 'jointOrRepeated']]);
  assert.deepEqual(pick(await twice('1;20;ESSAI Zoé', { jointRows: true }), 'name'), ['TÉMOIN Ana / ESSAI Zoé']);
  assert.deepEqual(codesOf((await twice('1;30;ESSAI Zoé', { jointRows: true })).problems), [[3, 'repeatedLot']]);
  assert.deepEqual(codesOf((await twice('1;;TÉMOIN Karl')).warnings), [[3, 'takenAsJoint']]);
});

test('carrying names down is offered, from a first row or from a heading, and stops at a total', async () => {
  const offered = await sample('owner-on-first-row-only');
  assert.deepEqual(
    [offered.questions, codesOf(offered.warnings), pick(offered, 'lotNumbers')],
    [['carryNames'], [[null, 'namesToCarry']], [['1'], ['2']]],
  );
  const carried = await sample('owner-on-first-row-only', { carryNames: true });
  assertClean(carried);
  assert.deepEqual(pick(carried, 'lotNumbers'), [
    ['1', '11', '21'],
    ['2', '12'],
  ]);

  const rows = [
    'Nom;Solde dû;Lot;Tantièmes',
    'TÉMOIN Ana;50;;',
    ';;1;5',
    ';;2;5',
    'ESSAI Zoé;;;',
    ';;3;5',
    'Total;;;15',
    ';;4;5',
  ];
  const headed = await read(rows, { carryNames: true });
  assert.deepEqual(lotsOf(headed, 'ownerName'), ['TÉMOIN Ana', 'TÉMOIN Ana', 'ESSAI Zoé', null]);
  assert.deepEqual(pick(headed, 'balanceCents'), [5000, 0]);
});

test('a row for each key gives each lot its keys, in any order, and a problem keeps its own row', async () => {
  const reading = await sample('row-for-each-key');
  assertClean(reading);
  assert.deepEqual(
    [lotsOf(reading, 'shares'), lotsOf(reading, 'keys')],
    [
      [600, 400],
      [{ Ascenseur: 700 }, { Ascenseur: 300 }],
    ],
  );
  const header = 'Lot;Code clé;Libellé clé;Tantièmes';
  const other = await read([
    header,
    '1;2;02 - Eau;7',
    ';1;01 - Charges générales;6',
    '2;1;01 - Charges générales;4',
    'Total;;Eau;7',
  ]);
  assertClean(other);
  assert.deepEqual(
    [lotsOf(other, 'shares'), lotsOf(other, 'keys')],
    [
      [6, 4],
      [{ Eau: 7 }, { Eau: 0 }],
    ],
  );
  const bad = await read([header, '1;1;Générales;6', '1;2;Eau;beaucoup', '2;2;Eau;3']);
  assert.deepEqual(codesOf(bad.problems), [
    [3, 'badShares'],
    [4, 'noShares'],
  ]);
});

test('decimal shares are kept, an address in place of a name is recognised, and #REF! is no lot', async () => {
  const decimals = await sample('decimal-shares');
  assert.deepEqual([lotsOf(decimals, 'shares'), decimals.totals[0].total], [[245.5, 754.5], 1000]);
  const reading = await sample('address-as-name-and-error-cell');
  assert.deepEqual([lotsOf(reading, 'emails'), codesOf(reading.problems)], [[['ana@example.com']], [[3, 'errorCell']]]);
});

test('a list of nineteen columns gives the same owners as text and as a workbook', async () => {
  const reading = await sample('nineteen-columns');
  assertClean(reading);
  assert.deepEqual(
    reading.columns.filter(({ role }) => role === 'ignored').map(({ heading }) => heading),
    ['Bât.'],
  );
  assert.deepEqual(
    reading.owners.map(({ name, address, phone, delivery, balanceCents, lotNumbers }) => [
      name,
      Object.values(address).flat().join('|'),
      phone,
      delivery,
      balanceCents,
      lotNumbers.join(),
    ]),
    [
      [
        'M. et Mme Paul TÉMOIN',
        'Résidence des Essais|3 rue du Modèle|06000|Nice|',
        '+33639980010',
        'email',
        123456,
        '1,21',
      ],
      ['SCI DU SPÉCIMEN', '8 rue des Exemples|1050|Bruxelles|Belgique', null, 'post', -8000, '2'],
      ['Mme Zoé ESSAI / M. Karl FICTIF', '1 place du Test|75011|Paris|France', '+33199000012', 'post', 0, '3'],
    ],
  );
  const cells = String(await fixture('nineteen-columns'))
    .trim()
    .split('\n')
    .map((line) => line.split(';').map((cell) => (/^\d+$/.test(cell) ? Number(cell) : cell)));
  assert.deepEqual((await understandLots(workbook({ Lots: cells }))).owners, reading.owners);
});

test('an address in one cell is split, and two people on a row each keep their e-mail', async () => {
  const { owners } = await read([
    'Lot;Tantièmes;Nom 1;Nom 2;E-mail 1;E-mail 2;Adresse',
    '1;5;Ana Témoin;Karl Essai;;karl@example.com;3 rue des Essais, BP 12345, 75011 Paris Cedex 11',
  ]);
  assert.deepEqual(
    owners[0].people.map(({ email }) => email),
    [null, 'karl@example.com'],
  );
  assert.deepEqual(owners[0].address, {
    lines: ['3 rue des Essais, BP 12345'],
    postcode: '75011',
    city: 'Paris Cedex 11',
    country: null,
  });
});

test('a code, or else a name with nothing against it, makes one owner, whatever the order of the rows', async () => {
  const rows = [
    '1;7;Ana Témoin;;',
    '2;007;TEMOIN A.;;',
    '3;8;Ana Témoin;;',
    '4;;Ana Témoin;;',
    '5;;M. Karl Essai;k@example.com;3 av. du Test',
    '6;;ESSAI Karl;;3 avenue du Test',
    '7;;M. et Mme Karl Essai;;',
    '8;;Zoé Modèle;z@example.com;',
    '9;;Zoé Modèle;autre@example.com;',
    '10;;M. Dominique Roy;;',
    '11;;Mme Dominique Roy;;',
    '12;;Léa Fictif;;1 rue A',
    '13;;Léa Fictif;;2 rue B',
  ];
  await fc.assert(
    fc.asyncProperty(fc.shuffledSubarray(rows, { minLength: rows.length }), async (shuffled) => {
      const reading = await read(['Lot;Compte;Nom;E-mail;Adresse;Tantièmes', ...shuffled.map((row) => `${row};1`)]);
      const groups = pick(reading, 'lotNumbers').map((numbers) => numbers.sort().join());
      assert.deepEqual(groups.sort(), ['1,2', '10', '11', '12', '13', '3', '4', '5,6', '7', '8', '9']);
    }),
    { seed: 1, numRuns: 30 },
  );
});

test("a balance's sign is taken from the file or from staff, never guessed", async () => {
  const balances = async (heading, cells, answers) => {
    const rows = cells.map((cell, index) => `${index + 1};1;Exemple ${'AB'[index]};${cell}`);
    const reading = await read([`Lot;Tantièmes;Nom;${heading}`, ...rows], answers);
    return reading.problems.length > 0 ? reading.problems.map(({ code }) => code) : pick(reading, 'balanceCents');
  };
  assert.deepEqual(await balances('Solde', ['10', '-5']), ['balanceSign']);
  assert.deepEqual(await balances('Solde', ['10', '-5'], { positiveBalance: 'owed' }), [1000, -500]);
  assert.deepEqual(await balances('Solde', ['10', '-5'], { positiveBalance: 'credit' }), [-1000, 500]);
  assert.deepEqual(await balances('Solde', ['10,00 D', '5,00 CR']), [1000, -500]);
  assert.deepEqual(await balances('Solde;Sens', ['10;D', '5;C']), [1000, -500]);
  assert.deepEqual(await balances('Solde dû', ['10', '(5,00)']), [1000, -500]);
  assert.deepEqual(await balances('Débit;Crédit;Solde', ['30;20;10', ';;']), ['balanceSign']);
  assert.deepEqual(await balances('Débit;Crédit', ['10;', ';-5']), ['negativeBalance']);
  assert.deepEqual(await balances('Solde dû', ['#VALEUR!', '1.234']), ['errorCell', 'ambiguousAmount']);
});

test("balances that differ between an owner's lots add up only if staff say so", async () => {
  const rows = [
    'Lot;Tantièmes;Nom;Solde dû',
    '1;1;Ana Témoin;10',
    '2;1;Ana Témoin;5',
    '3;1;Zoé Essai;7',
    '4;1;Zoé Essai;7',
  ];
  assert.deepEqual(codesOf((await read(rows)).problems), [[2, 'balancesDiffer']]);
  assert.deepEqual(pick(await read(rows, { balancesPerLot: true }), 'balanceCents'), [1500, 1400]);
});

test("a spreadsheet's number formats, and the order of the columns, change no owner", async () => {
  const { owners } = await read([
    'Lot;Tantièmes;Compte;Nom;Adresse 2;Adresse 1;CP',
    '1E+01;5;450.001;Ana Témoin;3 rue A;Bât. B;1000.0',
    '２;5;450001;Ana Témoin;;;',
  ]);
  const [{ code, address, lotNumbers }] = owners;
  assert.deepEqual(
    [code, address.lines, address.postcode, lotNumbers],
    ['450001', ['Bât. B', '3 rue A'], '01000', ['10', '2']],
  );
});
