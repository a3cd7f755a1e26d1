import assert from 'node:assert/strict';
import { once } from 'node:events';
import { buffer } from 'node:stream/consumers';
import { test } from 'node:test';
import sharp from 'sharp';
import { getDocumentProxy } from 'unpdf';
import { createLetterOn } from './letter.js';

async function print(text) {
  const letter = createLetterOn({ firmName: 'Cabinet Exemple' }, { title: 'Reçu', locale: 'fr' });
  letter.addPage('Reçu');
  letter.facts([
    ['Copropriétaire', text],
    ['Suite', 'Fin'],
  ]);
  const bytes = await buffer(letter.finish());
  const page = await (await getDocumentProxy(new Uint8Array(bytes))).getPage(1);
  const items = (await page.getTextContent()).items.map(({ str, width, transform: [, , , , x, y] }) => ({
    str,
    width,
    x,
    y,
  }));
  const indexOf = (str) => items.findIndex((item) => item.str === str);
  const value = items.slice(indexOf('Copropriétaire') + 1, indexOf('Suite')).filter(({ str }) => str.trim());
  return { bytes, value, label: items[indexOf('Copropriétaire')], next: items[indexOf('Suite')] };
}

test('a Chinese name is printed on its line, and its font is embedded only then', async () => {
  const { bytes, value, label } = await print('M. 王小明 et 陳麗華');
  assert.equal(
    value
      .map(({ str }) => str)
      .join('')
      .replaceAll(' ', ''),
    'M.王小明et陳麗華',
  );
  assert.ok(value.every(({ y }) => Math.abs(y - label.y) < 0.1));
  assert.ok(bytes.includes('NotoSansSC') && bytes.length < 50_000);
  assert.ok(!(await print('M. Dupont')).bytes.includes('NotoSansSC'));
});

test('Arabic words run from right to left', async () => {
  // The reader gives a right-to-left line back in reading order.
  const { value } = await print('محمد بن يوسف');
  assert.deepEqual(
    value.map(({ str }) => str.normalize('NFKC')),
    ['محمد بن يوسف'],
  );
});

test('a long mixed text wraps inside its column, above the next row', async () => {
  const { value, next } = await print(`${'王小明'.repeat(20)} ${'W'.repeat(60)} ${'محمد بن يوسف '.repeat(9)}`);
  assert.ok(new Set(value.map(({ y }) => y)).size >= 5);
  for (const { x, y, width } of value) assert.ok(x + width < 595.28 - 56 && y > next.y + 10);
});

function printPages(count, logo) {
  const letter = createLetterOn({ firmName: 'Cabinet Exemple' }, { title: 'Pile', locale: 'fr' });
  const written = [];
  const body = letter.finish([...Array(count).keys()], (n) => {
    written.push(n);
    letter.addPage(`Page ${n}`, { letterhead: { firmName: 'Cabinet Exemple', logo } });
  });
  return { body, written };
}

test('piles printed at once keep their own pages, and embed their logo once', async () => {
  const create = { width: 60, height: 20, channels: 3, background: 'navy' };
  const logo = await sharp({ create }).png().toBuffer();
  const counts = [45, 70];
  const files = await Promise.all(counts.map((count) => buffer(printPages(count, logo).body)));
  for (const [index, bytes] of files.entries()) {
    assert.equal(bytes.toString('latin1').match(/\/Subtype \/Image/g).length, 1);
    assert.equal((await getDocumentProxy(new Uint8Array(bytes))).numPages, counts[index]);
  }
});

test('a pile is written no further once its reader has left', async () => {
  const { body, written } = printPages(5000, null);
  body.once('data', () => body.destroy());
  await once(body, 'close');
  assert.ok(written.length < 500);
});
