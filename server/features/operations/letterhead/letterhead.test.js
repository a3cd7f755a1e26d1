import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { getDocumentProxy } from 'unpdf';
import { createPhoto } from '#test/support/incidents.js';
import { readPdf } from '#test/support/pdf.js';
import { startTestPortal } from '#test/support/portal.js';

const t = await startTestPortal();
after(() => t.stop());
const MM = 72 / 25.4;
const sample = () => t.staff.ok.get('/letterhead/sample');

test('letters carry the address, licence and logo that staff set, and the window shows the addressee alone', async () => {
  const address = `8 rue des Exemples\r\n\r\n 75011  Paris\n${'Bâtiment '.repeat(15)}`;
  await t.staff.ok.patch('/letterhead', { address, licence: 'Carte CPI 0000' });
  assert.equal((await t.staff.ok.upload('/letterhead/logo', await createPhoto())).hasLogo, true);

  const bytes = await sample();
  const pages = await readPdf(bytes);
  assert.equal(pages.length, 1);
  assert.match(pages[0], /Carte CPI 0000.*Cabinet Exemple 8 rue des Exemples 75011 Paris/);
  assert.ok(bytes.includes('DCTDecode'));
  const { items } = await (await (await getDocumentProxy(new Uint8Array(bytes))).getPage(1)).getTextContent();
  const placed = items.map(({ str, width, transform: [, , , , x, y] }) => ({ str, x, width, top: 297 - y / MM }));
  const shown = placed.filter(({ str, x, width, top }) => str && (x + width) / MM > 92 && top > 40 && top < 99);
  assert.deepEqual(
    shown.map(({ str, x }) => [str, Math.round(x / MM)]),
    ['Nom du destinataire', 'Numéro et voie', 'Code postal et ville'].map((line) => [line, 110]),
  );

  await t.staff.ok.delete('/letterhead/logo');
  assert.ok(!(await sample()).includes('DCTDecode'));
});

test('a stale edit, too many lines and a logo that is no picture are refused', async () => {
  await t.staff.ok.patch('/letterhead', { licence: 'CPI 1' });
  assert.equal((await t.staff.patch('/letterhead', { licence: 'CPI 2', seen: { licence: '' } })).status, 409);
  const { body } = await t.staff.patch('/letterhead', { address: 'a\nb\nc\nd\ne\nf' });
  assert.deepEqual(body.fields, { address: 'too_many_lines:5' });
  const notAPicture = await t.staff.upload('/letterhead/logo', { name: 'logo.svg', content: '<svg/>' });
  assert.equal(notAPicture.body.code, 'not_a_photo');
  assert.equal((await t.staff.ok.get('/letterhead')).licence, 'CPI 1');
});
