import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { IMPORT_LIMITS } from '#domain/property/imports.js';
import { sheetXml, workbook } from '#test/support/workbook.js';
import { readAmount } from './amounts.js';
import { dateReader } from './dates.js';
import { readTables } from './index.js';

const vocabulary = {
  roleOf: (heading) => ({ Date: 'date', Montant: 'amount' })[heading],
  isComplete: (roles) => roles.size === 2,
};
const SEEDED = { seed: 1, numRuns: 200 };

test("a table is found under its titles, and its rows keep a spreadsheet's numbers", async () => {
  const text = 'Relevé, janvier, 2027\n\nDate;Montant\n05/01/2027;-1,50\n;\n06/01/2027;2;trop';
  const [{ headings, isComplete, titles, rows }] = await readTables(Buffer.from(text), vocabulary);
  assert.deepEqual([headings, isComplete, titles.length], [['Date', 'Montant'], true, 2]);
  assert.deepEqual(rows, [
    { number: 4, cells: ['05/01/2027', '-1,50'], isShifted: false },
    { number: 6, cells: ['06/01/2027', '2', 'trop'], isShifted: true },
  ]);
});

test("a workbook's cells give what they show", async () => {
  const styles = `<styleSheet><numFmts><numFmt numFmtId="164" formatCode="dd/mm/yyyy"/>
    <numFmt numFmtId="165" formatCode="0&quot; dm&quot;;[Red]0"/></numFmts><cellStyleXfs><xf numFmtId="14"/></cellStyleXfs>
    <cellXfs><xf numFmtId="0"/><xf numFmtId="164"/><xf numFmtId="10"/><xf numFmtId="165"/></cellXfs></styleSheet>`;
  const sharedStrings =
    '<sst><si><t/></si><si><r><t>A &amp;</t></r><r><t>_x000D_B</t></r><rPh><t>x</t></rPh></si></sst>';
  const row = `<x:row><x:c t="s"><x:v>1</x:v></x:c><c s="1"><v>46392</v></c><c s="2"><v>0.148</v></c><c s="3"><v>7</v></c>
    <c r="F2" t="e"><f>A1</f><v>#REF!</v></c><c t="str"><f>A1</f><v>Zoé</v></c><c r="XFD2"><v>1</v></c></x:row>`;
  const bytes = workbook({ 'R&amp;D': sheetXml([['Date', 'Montant']]) + row }, { styles, sharedStrings });
  const [{ name, rows }] = await readTables(bytes, vocabulary);
  assert.deepEqual([name, rows[0].cells], ['R&D', ['A & B', new Date('2027-01-05'), '14.8 %', 7, '', '#REF!', 'Zoé']]);
});

test('a workbook that would unpack too far is refused', async () => {
  const bytes = workbook({ A: [['Date', 'Montant']] });
  const lastDirectoryEntry = bytes.lastIndexOf('PK\x01\x02');
  bytes.writeUInt32LE(IMPORT_LIMITS.unpackedBytes, lastDirectoryEntry + 24);
  await assert.rejects(readTables(bytes, vocabulary), { code: 'workbookTooLarge' });
});

test('an amount comes back to the cent, however a locale writes it', () => {
  const style = fc.constantFrom({}, { style: 'currency', currency: 'EUR', currencySign: 'accounting' });
  const locale = fc.constantFrom('fr-FR', 'en-GB', 'de-DE', 'de-CH');
  fc.assert(
    fc.property(fc.integer(), locale, style, (cents, language, options) => {
      const written = (cents / 100).toLocaleString(language, { minimumFractionDigits: 2, ...options });
      assert.deepEqual([readAmount(written).cents, readAmount(cents / 100).cents], [cents, cents]);
    }),
    SEEDED,
  );
});

test("a ledger's marks are read, and what is no sure amount is refused", () => {
  assert.deepEqual(['120,50-', '− 120,5 EUR', '120,50 € CR', 'D 120,50', '120.5000 débiteur'].map(readAmount), [
    { cents: -12050, side: null },
    { cents: -12050, side: null },
    { cents: 12050, side: 'credit' },
    { cents: 12050, side: 'debit' },
    { cents: 12050, side: 'debit' },
  ]);
  assert.throws(() => readAmount('-1.234'), { code: 'ambiguousAmount' });
  for (const text of ['à jour ?', '12 $', '--5', '1,2,3']) assert.throws(() => readAmount(text), { code: 'badAmount' });
});

test('a date comes back, however French or British software writes it', () => {
  const day = fc.date({ min: new Date('2000-01-01'), max: new Date('2099-12-31'), noInvalidDate: true });
  const dateStyle = fc.constantFrom('short', 'medium', 'long', 'full');
  fc.assert(
    fc.property(day, fc.constantFrom('fr-FR', 'en-GB', 'fr-CH'), dateStyle, (date, locale, style) => {
      const forms = [date, date.toJSON(), date.toLocaleDateString(locale, { dateStyle: style, timeZone: 'UTC' })];
      assert.deepEqual(forms.map(dateReader(forms)), Array(3).fill(date.toJSON().slice(0, 10)));
    }),
    SEEDED,
  );
  assert.equal(dateReader(['01/02/2027', '01/13/2027'])('01/02/2027'), '2027-01-02');
  assert.throws(() => dateReader([])('31/11/2027'), { code: 'badDate' });
});
