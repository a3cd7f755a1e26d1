import assert from 'node:assert/strict';
import { test } from 'node:test';
import { IMPORT_LIMITS } from '#domain/property/imports.js';
import { sheetXml, workbook } from '#test/support/workbook.js';
import { readLots } from './index.js';
import { understandLots } from './understand.js';

const read = (rows, corrections) => understandLots(Buffer.from(rows.join('\n')), corrections);
const codesOf = (findings) => findings.map(({ row, code }) => [row, code]);
const fieldOf = ({ entries }, field) => entries.map(({ lot }) => lot[field]);

test('only a number and shares are needed', async () => {
  const { entries, problems } = await read(['Lot;Millièmes', 'Lot n° 7;10']);
  assert.deepEqual(problems, []);
  assert.deepEqual(entries[0].lot, {
    number: '7',
    type: null,
    floor: null,
    surfaceM2: null,
    shares: 10,
    keys: {},
    ownerName: null,
    emails: [],
  });
});

test('names and addresses spread over several columns are brought together', async () => {
  const reading = await read([
    'Copropriétaire;Nom;Prénom;Lot;Tantièmes;E-mail 1;E-mail 2;Envoi par mail;Ascenseur',
    '45001;TEMOIN;Paul;1;10;paul@example.com;zoe@example.com;oui;oui',
    '45002;SCI DU PARC;;2;10;;;non;non',
  ]);
  assert.deepEqual(fieldOf(reading, 'ownerName'), ['Paul TEMOIN', 'SCI DU PARC']);
  assert.deepEqual(fieldOf(reading, 'emails'), [['paul@example.com', 'zoe@example.com'], []]);
  assert.deepEqual(fieldOf(reading, 'keys'), [{}, {}]);
});

test('a description settles a type that is cut off or missing', async () => {
  const reading = await read([
    'Lot;Type;Description;Tantièmes',
    '1;Local;Local à vélos;1',
    '2;;T2;1',
    '3;Local;Local;1',
  ]);
  assert.deepEqual(fieldOf(reading, 'type'), ['cellar', 'apartment', 'commercial']);
});

test('a header on two rows is read as one', async () => {
  const reading = await read(['Lot;Tantièmes;;Nom', ';Généraux;Ascenseur;', '1;10;5;Exemple']);
  assert.deepEqual([fieldOf(reading, 'shares'), fieldOf(reading, 'keys')], [[10], [{ Ascenseur: 5 }]]);
});

test('a group heading above the header makes keys of the columns that it spans', async () => {
  const reading = await read([';Tantièmes;;;', 'Lot;Généraux;Cour;Nom;Porte', '1;10;5;Exemple;2']);
  assert.deepEqual([fieldOf(reading, 'shares'), fieldOf(reading, 'keys')], [[10], [{ Cour: 5 }]]);
});

test("the software's id and the door's number give way to the lot number", async () => {
  for (const header of ['ID lot;Lot', 'Code lot;N° lot', 'Appartement;N°']) {
    assert.deepEqual(fieldOf(await read([`${header};Tantièmes`, '88121;1;10']), 'number'), ['1'], header);
  }
});

test('lots that are all numbered with a dash are single lots', async () => {
  assert.deepEqual(fieldOf(await read(['Lot;Tantièmes', '1-01;10', '1-02;10']), 'number'), ['1-01', '1-02']);
});

test('a name written once for several lots is not handed down, and staff are told', async () => {
  const reading = await read(['Nom;Lot;Tantièmes', 'Exemple;1;10', ';2;10']);
  assert.deepEqual(fieldOf(reading, 'ownerName'), ['Exemple', null]);
  assert.deepEqual(codesOf(reading.warnings), [[null, 'namesToCarry']]);
});

test('sections, subtotals, repeated headers and footers are not lots', async () => {
  const reading = await read([
    'Lot;Nom;Tantièmes',
    'Bâtiment A;;',
    '1;TOTAL SA;100',
    '2;Exemple;200',
    'Sous-total bâtiment A;;300',
    'Lot;Nom;Tantièmes',
    '-----;-----;-----',
    '3;Témoin;700',
    ';Total bâtiment B;700',
    ';;1 000',
    'Édité le 05/01/2027;;Page 1/1',
    '3;Total :;1000',
  ]);
  assert.deepEqual(fieldOf(reading, 'number'), ['1', '2', '3']);
  assert.deepEqual(reading.problems, []);
  assert.deepEqual(codesOf(reading.warnings), [
    [2, 'skippedRow'],
    [10, 'takenAsTotal'],
    [11, 'skippedRow'],
  ]);
});

const REFUSED = {
  'a lot with no shares': [['Lot;Tantièmes', '1;10', '2;'], [[3, 'noShares']]],
  'a named lot with bad shares': [['Lot;Tantièmes', '1;10', 'Loge;beaucoup'], [[3, 'badShares']]],
  'shares with no lot': [['Lot;Tantièmes', '1;10', ';25'], [[3, 'noNumber']]],
  'one lot under two spellings': [['Lot;Tantièmes', '012 b;10', '12B;10'], [[3, 'repeatedLot']]],
  'two lots on one row': [['Lot;Tantièmes', '12 et 13;10'], [[2, 'severalLots']]],
  'a range among plain numbers': [['Lot;Tantièmes', '11;10', '12-13;10'], [[3, 'severalLots']]],
  'a number that a spreadsheet saved as a date': [['Lot;Tantièmes', '01-févr;10'], [[2, 'dateAsNumber']]],
  'a code that differs from the lot': [['Code lot;Lot;Tantièmes', '88121;1;10'], [[null, 'rivalColumns']]],
  'a row for each key, and no general one': [
    ['Lot;Clé;Tantièmes', '1;Eau;10', '1;Ascenseur;5'],
    [[null, 'noGeneralKey']],
  ],
  'two denominators': [['Lot;Tantièmes', '1;76/1000', '2;760/10000'], [[3, 'mixedBases']]],
  'an unquoted decimal comma': [['Lot,Surface,Shares,Note', '1,84,5,1480,', '2,41,760,'], [[2, 'shiftedRow']]],
  'an unclosed quote': [['Lot;Tantièmes;Nom', '1;10;"Exemple', '2;10;Témoin'], [[null, 'unclosedQuote']]],
  'two general keys that differ': [
    ['Lot;Tantièmes de propriété;Tantièmes généraux', '1;10;12'],
    [[null, 'rivalColumns']],
  ],
  'two keys of one name': [['Lot;Tantièmes;Clé : eau;Tantièmes EAU', '1;1;2;3'], [[null, 'repeatedKey']]],
  'keys but no general one': [['Lot;Tantièmes ascenseur', '1;10'], [[null, 'noSharesColumn']]],
  'a header alone': [['Lot;Tantièmes'], [[null, 'noLots']]],
  'an empty file': [[], [[null, 'noLots']]],
};
for (const [name, [rows, problems]] of Object.entries(REFUSED)) {
  test(`${name} is reported`, async () => assert.deepEqual(codesOf((await read(rows)).problems), problems));
}

test('lots that do not add up to what the file states are read, with a warning', async () => {
  const reading = await read(['Résidence;Lot;Tantièmes', 'Lilas;1;400/1000', 'Roses;2;500/1000', 'Total;;1000']);
  assert.deepEqual(reading.totals, [{ key: null, total: 900, base: 1000 }]);
  assert.deepEqual(codesOf(reading.warnings), [
    [4, 'totalDiffers'],
    [null, 'baseDiffers'],
    [null, 'severalBuildings'],
  ]);
});

test('staff can explain unknown columns and types, and a file with no header keeps its first lot', async () => {
  const rows = ['1;Péniche;10', '2;Cave;20'];
  assert.deepEqual(codesOf((await read(rows)).problems), [
    [null, 'noNumberColumn'],
    [null, 'noSharesColumn'],
  ]);
  const corrections = { roles: ['number', 'type', 'shares'], types: [{ value: 'Péniche', type: 'apartment' }] };
  assert.deepEqual(fieldOf(await read(rows, corrections), 'type'), ['apartment', 'cellar']);
  assert.deepEqual(fieldOf(await read(['Objet;Sorte;Poids', ...rows], corrections), 'shares'), [10, 20]);
});

test('an old .xls and a cut-off workbook are refused with what to do', async () => {
  for (const bytes of [
    Buffer.from('d0cf11e0a1b11ae1'.padEnd(48, '0').concat('3e000300feff0900').padEnd(1024, 'f'), 'hex'),
    workbook({ A: [] }).subarray(0, 200),
  ]) {
    assert.deepEqual(codesOf((await understandLots(bytes)).problems), [[null, 'unreadableFile']]);
  }
});

test('the row limit is exact', async () => {
  const rows = Array.from({ length: IMPORT_LIMITS.rows }, (_, index) => `${index + 1};1`);
  assert.equal((await read(['Lot;Tantièmes', ...rows])).entries.length, IMPORT_LIMITS.rows);
  assert.deepEqual(codesOf((await read(['Lot;Tantièmes', ...rows, 'A1;1'])).problems), [[null, 'tooManyRows']]);
});

const HEADER = ['Lot', 'Tantièmes'];

test('a workbook is read from the sheet that lists lots, and staff choose among several', async () => {
  const first = { Notice: [['À lire']], A: [HEADER, [1, 1479.9999999999998]] };
  assert.deepEqual(fieldOf(await understandLots(workbook(first)), 'shares'), [1480]);
  const both = workbook({ ...first, B: [HEADER, [2, 5]] });
  assert.deepEqual(codesOf((await understandLots(both)).problems), [[null, 'severalSheets']]);
  assert.deepEqual(fieldOf(await understandLots(both, { sheet: 2 }), 'number'), ['2']);
});

test("a workbook's 1.485 is a decimal, not a grouped figure", async () => {
  const reading = await understandLots(workbook({ A: [HEADER, [1, 760], [2, 1.485]] }));
  assert.deepEqual(fieldOf(reading, 'shares'), [760, 1.485]);
});

test('a failed formula stops the import where shares depend on it, and is pointed out elsewhere', async () => {
  const failed = '<row r="2"><c r="A2"><v>1</v></c><c r="B2"><v>9</v></c><c r="C2" t="e"><v>#REF!</v></c></row>';
  const under = (heading) => understandLots(workbook({ A: sheetXml([[...HEADER, heading]]) + failed }));
  assert.deepEqual(codesOf((await under('Clé : eau')).problems), [[2, 'errorCell']]);
  const { problems, warnings } = await under('E-mail');
  assert.deepEqual([problems, codesOf(warnings)], [[], [[2, 'emptiedErrorCell']]]);
});

test('a workbook styled down to its last row, or with a stray cell far below, is read in the worker', async () => {
  const lots = Array.from({ length: 200 }, (_, index) => [index + 1, 50, 'Cave', `Exemple ${index}`]);
  const table = sheetXml([[...HEADER, 'Type', 'Nom'], ...lots]);
  const styledRow = (_, index) => `<row r="${index + 202}" spans="1:4"><c r="D${index + 202}" s="1"/></row>`;
  const stray = (address) => `<row r="${address.replace(/\D+/, '')}"><c r="${address}"><v>1</v></c></row>`;
  for (const [tail, warnings] of [
    [Array.from({ length: 1_048_576 - 201 }, styledRow).join(''), []],
    [stray('D1000000'), [[1_000_000, 'skippedRow']]],
    [stray('B1000000'), [[1_000_000, 'skippedRow']]],
    [stray('XFD1048576'), []],
  ]) {
    const reading = await readLots(workbook({ A: table + tail }));
    assert.deepEqual([reading.problems, reading.entries.length, codesOf(reading.warnings)], [[], 200, warnings]);
  }
});
