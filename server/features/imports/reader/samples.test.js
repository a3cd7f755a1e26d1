import assert from 'node:assert/strict';
import { readFile } from 'node:fs/promises';
import { test } from 'node:test';
import iconv from 'iconv-lite';
import { understandLots } from './understand.js';

const fixture = (name) => readFile(new URL(`../fixtures/${name}`, import.meta.url));
const expected = async (name) => JSON.parse(await fixture(`${name}.expected.json`));

async function assertReads(bytes, lots) {
  const { entries, problems, warnings } = await understandLots(bytes);
  assert.deepEqual({ lots: entries.map(({ lot }) => lot), problems, warnings }, { lots, problems: [], warnings: [] });
}

for (const [file, result] of [
  ['tilleuls.csv', 'tilleuls'],
  ['tilleuls-excel.csv', 'tilleuls'],
  ['tilleuls.xlsx', 'tilleuls'],
  ['accounting-export.csv', 'accounting-export'],
]) {
  test(`${file} gives its expected lots`, async () => assertReads(await fixture(file), await expected(result)));
}

test('each bad row of mistakes.csv has one problem, with its value', async () => {
  const { problems } = await understandLots(await fixture('mistakes.csv'));
  assert.deepEqual(
    problems.map(({ row, code, value }) => [row, code, value]),
    [
      [3, 'repeatedLot', '1'],
      [4, 'badShares', 'beaucoup'],
      [5, 'unknownType', 'Péniche'],
      [6, 'badEmail', 'zoe@example'],
    ],
  );
});

const french = iconv.decode(await fixture('tilleuls-excel.csv'), 'windows-1252');
const english = String(await fixture('tilleuls.csv'));
const SAVED_AS = {
  'UTF-8 with a byte-order mark': iconv.encode(french, 'utf-8', { addBOM: true }),
  "Excel's Unicode text": iconv.encode(english.replaceAll(',', '\t'), 'utf-16le', { addBOM: true }),
  'old Mac line ends': Buffer.from(english.replaceAll('\n', '\r')),
  'a DOS file with its end mark': iconv.encode(`${french}\x1a`, 'cp850'),
  'a row of units under the header': Buffer.from(english.replace('\n', '\n,,-,-,-,-,,\n')),
  'decomposed accents': Buffer.from(french.normalize('NFD')),
  'a sep= line': Buffer.from(`sep=;\r\n${french}`),
  'a title full of commas': Buffer.from(`Lots, tantièmes, propriétaires, au 5 janvier\r\n${french}`),
  'every value quoted, after a space': Buffer.from(english.replace(/[^,\n]+/g, ' "$&"')),
  'a delimiter at the end of each row': Buffer.from(english.replaceAll('\n', ',\n').replace('Email,', 'Email')),
};
for (const [form, bytes] of Object.entries(SAVED_AS)) {
  test(`the same lots are read from ${form}`, async () => assertReads(bytes, await expected('tilleuls')));
}
