import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { readFile } from 'node:fs/promises';
import { after, test } from 'node:test';
import contentDisposition from 'content-disposition';
import sharp from 'sharp';
import { MAX_DOCUMENT_BYTES } from '#domain/documents.js';
import { startTestPortal } from '#test/support/portal.js';
import { AWKWARD_TEXT, noticesAbout, pdfFile, readAllPages } from '#test/support/records.js';

const t = await startTestPortal();
after(() => t.stop());

const pathFor = (details) => `/documents?${new URLSearchParams(details)}`;
const publish = (details, file = pdfFile()) => t.staff.ok.upload(pathFor(details), file);
const idsOf = async (client, filters = {}) => (await readAllPages(client, pathFor(filters))).map(({ id }) => id);

async function countFiles() {
  const files = [];
  for await (const file of await t.portal.storage.list()) files.push(file);
  return files.length;
}

test("a building's documents are for all its owners, and a lot's for its own", async () => {
  const owner = await t.createOwner({ lots: [await t.createLot(), await t.createLot()] });
  const { buildingId, id: lotId } = owner.lot;
  const neighbour = await t.createOwner({ lots: [await t.createLot({ buildingId })] });
  const stranger = await t.createOwner();
  const rules = await publish({ buildingId, kind: 'rules' });
  const statement = await publish({ lotId, kind: 'statement' });
  const elsewhere = await publish({ lotId: owner.lots[1].id, kind: 'statement' });

  assert.deepEqual(await idsOf(owner), [elsewhere.id, statement.id, rules.id]);
  assert.deepEqual(await idsOf(owner, { lotId }), [statement.id, rules.id]);
  assert.deepEqual(await idsOf(owner, { kind: 'rules' }), [rules.id]);
  assert.deepEqual(await idsOf(neighbour, { buildingId }), [rules.id]);
  assert.deepEqual(await idsOf(t.staff, { buildingId }), [statement.id, rules.id]);
  assert.equal((await neighbour.get(rules.fileUrl)).status, 200);
  assert.equal((await stranger.get(rules.fileUrl)).status, 404);

  const heard = (person) =>
    Promise.all([rules, statement].map(async ({ id }) => (await noticesAbout(person, id)).length));
  assert.deepEqual(await Promise.all([owner, neighbour, stranger].map(heard)), [
    [1, 1],
    [1, 0],
    [0, 0],
  ]);
});

test('a file comes back byte for byte, under its accented name, as a download that cannot run', async () => {
  const owner = await t.createOwner();
  const file = pdfFile("Procès-verbal d'été, œuvre n° 2 🏠.pdf".normalize('NFD'));
  const document = await publish({ lotId: owner.lot.id, title: AWKWARD_TEXT }, file);
  assert.deepEqual([document.title, document.sizeBytes], [AWKWARD_TEXT, file.content.length]);

  const { body, headers } = await owner.get(document.fileUrl);
  assert.deepEqual(body, file.content);
  const { type, parameters } = contentDisposition.parse(headers.get('content-disposition'));
  assert.deepEqual([type, parameters.filename], ['attachment', file.name.normalize()]);
  assert.equal(headers.get('content-type'), 'application/pdf');
  assert.equal(headers.get('x-content-type-options'), 'nosniff');
  assert.match(headers.get('content-security-policy'), /sandbox/);
});

test('a file is judged by its content, whatever its name and declared type', async () => {
  const { id: buildingId } = await t.createBuilding();
  const picture = await sharp({ create: { width: 4, height: 4, channels: 3, background: 'white' } })
    .png()
    .toBuffer();
  const scan = await publish({ buildingId }, { ...pdfFile('scan.PDF'), content: picture });
  assert.deepEqual([scan.title, scan.fileName, scan.contentType], ['scan', 'scan.png', 'image/png']);
  const page = await publish({ buildingId }, { ...pdfFile('page.html'), type: 'text/html' });
  assert.deepEqual([page.fileName, page.contentType], ['page.html.pdf', 'application/pdf']);
  const workbook = await readFile(new URL('../imports/fixtures/tilleuls.xlsx', import.meta.url));
  assert.equal((await publish({ buildingId }, { name: 'Budget', content: workbook })).fileName, 'Budget.xlsx');

  const before = await countFiles();
  for (const content of [
    '<html><script>1</script>',
    '<svg xmlns="http://www.w3.org/2000/svg"/>',
    'MZ\x90',
    'PK\x03\x04',
    '',
  ]) {
    const { status, body } = await t.staff.upload(pathFor({ buildingId }), { ...pdfFile(), content });
    assert.deepEqual([status, body.fields], [400, { file: 'unsupported_document' }], content);
  }
  assert.equal(await countFiles(), before);
});

test('50 MB is accepted, and one byte more is refused and leaves nothing', async () => {
  const { id: buildingId } = await t.createBuilding();
  const ofSize = (size) => ({ ...pdfFile(), content: Buffer.concat([pdfFile().content], size) });
  const before = await countFiles();
  assert.equal((await t.staff.upload(pathFor({ buildingId }), ofSize(MAX_DOCUMENT_BYTES + 1))).status, 413);
  assert.equal(await countFiles(), before);

  const { fileUrl } = await publish({ buildingId }, ofSize(MAX_DOCUMENT_BYTES));
  assert.equal((await t.staff.ok.get(fileUrl)).length, MAX_DOCUMENT_BYTES);
});

test('an upload needs a building or lot that exists, and a title that fits', async () => {
  const { id: buildingId } = await t.createBuilding();
  const before = await countFiles();
  for (const [details, status] of [
    [{}, 400],
    [{ buildingId: randomUUID() }, 404],
    [{ lotId: randomUUID() }, 404],
    [{ buildingId, title: 'x'.repeat(201) }, 400],
  ]) {
    assert.equal((await t.staff.upload(pathFor(details), pdfFile())).status, status);
  }
  assert.equal(await countFiles(), before);
});

test('an upload sent twice makes one document, one file and one notice', async () => {
  const owner = await t.createOwner();
  const details = { id: randomUUID(), lotId: owner.lot.id };
  const before = await countFiles();
  const [first, second] = await Promise.all([publish(details), publish(details)]);
  assert.deepEqual(second, first);
  assert.equal(await countFiles(), before + 1);
  assert.equal((await noticesAbout(owner, first.id)).length, 1);
  assert.deepEqual(await owner.ok.get(first.fileUrl), pdfFile().content);
});

test('a withdrawn document leaves neither its file nor its notice', async () => {
  const owner = await t.createOwner();
  const before = await countFiles();
  const { id, fileUrl } = await publish({ lotId: owner.lot.id, title: "Somebody else's statement" });
  await t.staff.ok.delete(`/documents/${id}`);
  await t.drain();

  assert.equal((await owner.get(fileUrl)).status, 404);
  assert.deepEqual(await noticesAbout(owner, id), []);
  assert.equal(await countFiles(), before);
  assert.equal((await t.staff.delete(`/documents/${id}`)).status, 404);
});
