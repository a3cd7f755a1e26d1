import assert from 'node:assert/strict';
import { randomBytes } from 'node:crypto';
import { after, test } from 'node:test';
import CFB from 'cfb';
import fc from 'fast-check';
import { Zip, ZipDeflate, zipSync } from 'fflate';
import { startTestPortal } from '#test/support/portal.js';
import { pdfFile } from '#test/support/records.js';
import { officeFormatOf } from './officeFormat.js';

const t = await startTestPortal();
after(() => t.stop());
const path = `/documents?buildingId=${(await t.createBuilding()).id}`;

async function publish(name, content) {
  const { status, body } = await t.staff.upload(path, { name, content });
  if (status !== 201) return body.fields.file;
  assert.ok(content.equals(await t.staff.ok.get(body.fileUrl)));
  return `${body.fileName} ${body.contentType}`;
}

function compoundFile(names, streamBytes = 5000) {
  const file = CFB.utils.cfb_new();
  for (const name of names) CFB.utils.cfb_add(file, name, Buffer.alloc(streamBytes));
  return CFB.write(file, { type: 'buffer' });
}

/** As LibreOffice writes it: each part's size comes after the part, and the list of types comes last. */
function streamedWordFile(mainType) {
  const chunks = [];
  const zip = new Zip((_error, chunk) => chunks.push(chunk));
  for (const [name, content] of Object.entries({
    '_rels/.rels': '<Relationships/>',
    'word/document.xml': '<document/>',
    'word/media/image1.jpeg': randomBytes(3_000_000),
    '[Content_Types].xml': `<Types><Override PartName="/word/document.xml" ContentType="${mainType}.main+xml"/></Types>`,
  })) {
    const part = new ZipDeflate(name, { level: 1 });
    zip.add(part);
    part.push(Buffer.from(content), true);
  }
  zip.end();
  return Buffer.concat(chunks);
}

test('a PDF may begin with blanks or a byte order mark, and not with a page', async () => {
  const startingWith = (text) => publish('PV.pdf', Buffer.concat([Buffer.from(text), pdfFile().content]));
  for (const text of ['\n', '\r\n\r\n ', '\uFEFF']) assert.equal(await startingWith(text), 'PV.pdf application/pdf');
  assert.equal(await startingWith('<html><!--'), 'unsupported_document');
});

test('Word and Excel 97–2003 files are accepted, unless they hold macros or are something else', async () => {
  const withChart = compoundFile(['ObjectPool/_1/Workbook', '1Table', 'WordDocument']);
  assert.equal(await publish('PV.DOC', withChart), 'PV.doc application/msword');
  assert.equal(await publish('Budget.xls', compoundFile(['Workbook'], 20e6)), 'Budget.xls application/vnd.ms-excel');
  for (const names of [
    ['WordDocument', 'Macros/VBA/dir'],
    ['Workbook', '_VBA_PROJECT_CUR/VBA/dir'],
    ['__attach/Workbook', '__properties_version1.0'],
  ]) {
    assert.equal(await publish('PV.doc', compoundFile(names)), 'unsupported_document', names.join());
  }
});

test('a Word file with a large picture is accepted, and one with macros is not', async () => {
  const docx = 'application/vnd.openxmlformats-officedocument.wordprocessingml.document';
  assert.equal(await publish('PV.docx', streamedWordFile(docx)), `PV.docx ${docx}`);
  const docm = streamedWordFile('application/vnd.ms-word.document.macroEnabled');
  assert.equal(await publish('PV.docx', docm), 'unsupported_document');
});

test('an OpenDocument text is accepted, and a plain archive is not', async () => {
  const odt = 'application/vnd.oasis.opendocument.text';
  const zipOf = (name, content) => Buffer.from(zipSync({ [name]: Buffer.from(content) }));
  assert.equal(await publish('PV.odt', zipOf('mimetype', odt)), `PV.odt ${odt}`);
  assert.equal(await publish('PV.odt', zipOf('PV.pdf', pdfFile().content)), 'unsupported_document');
});

test('damage to an old Word file never makes it another format, nor an endless one', async () => {
  const whole = compoundFile(['WordDocument', '1Table', 'Data', 'a', 'b'], 10);
  const changes = fc.array(fc.tuple(fc.integer({ min: 2, max: whole.length / 4 - 1 }), fc.nat(9)), { size: 'large' });
  await fc.assert(
    fc.asyncProperty(changes, async (list) => {
      const file = Buffer.from(whole);
      for (const [place, value] of list) file.writeUInt32LE(value, 4 * place);
      assert.ok(['doc', undefined].includes(await officeFormatOf(file)));
    }),
    { seed: 1, numRuns: 300 },
  );
});
