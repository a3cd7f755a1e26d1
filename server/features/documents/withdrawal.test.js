import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { startTestPortal } from '#test/support/portal.js';
import { pdfFile } from '#test/support/records.js';

const t = await startTestPortal({ now: '2027-03-20T09:00:00Z' });
after(() => t.stop());

const textsOf = async (person) =>
  (await person.ok.get('/notifications')).items.map(({ title, body }) => `${title} | ${body}`.replace(/\s/g, ' '));
const ask = (owner) => owner.ok.post('/document-requests', { lotId: owner.lot.id, type: 'minutes' });

test('a withdrawn file tells whoever was told of it, and nobody else, without its title', async () => {
  const owner = await t.createOwner();
  const { buildingId } = owner.lot;
  const { name } = await t.staff.ok.get(`/buildings/${buildingId}`);
  const query = `buildingId=${buildingId}&kind=minutes&title=Secret`;
  const { id } = await t.staff.ok.upload(`/documents?${query}`, pdfFile('a.pdf'));
  assert.deepEqual(await textsOf(owner), [`Nouveau document | ${name} : Secret`]);
  const newcomer = await t.createOwner({ lots: [await t.createLot({ buildingId })] });
  await t.staff.ok.delete(`/documents/${id}`);

  const [text, ...others] = await textsOf(owner);
  assert.match(
    text,
    new RegExp(`^Document retiré \\| ${name} : le syndic a retiré le document publié le 20 mars 2027`),
  );
  assert.doesNotMatch(text, /Secret/);
  assert.deepEqual([others, await textsOf(newcomer)], [[], []]);
  await t.drain();
  assert.match(t.standIns.mail.messagesTo(owner.user.email).at(-1).subject, /^Document retiré/);
});

test('a withdrawn answer is called so, and no notice still offers the file', async () => {
  const owner = await t.createOwner();
  const { id, buildingName, lotNumber } = await ask(owner);
  const { documentId } = await t.staff.ok.upload(`/document-requests/${id}/deliver`, pdfFile('a.pdf'));
  await t.staff.ok.delete(`/documents/${documentId}`);

  const texts = await textsOf(owner);
  assert.equal(texts.length, 1);
  assert.match(texts[0], new RegExp(`^Le document envoyé a été retiré .*${buildingName}, lot ${lotNumber}`));
});

test('staff are told who asked for a document, and who withdrew the request', async () => {
  const owner = await t.createOwner();
  const { id, buildingName, lotNumber } = await ask(owner);
  const origin = `${buildingName}, lot ${lotNumber} · ${owner.user.displayName}.`;
  const titles = async () =>
    (await textsOf(t.staff)).filter((text) => text.endsWith(origin)).map((text) => text.split(' | ')[0]);
  assert.deepEqual(await titles(), ['Nouvelle demande de document']);
  await owner.ok.delete(`/document-requests/${id}`);
  assert.deepEqual(await titles(), ['Demande de document retirée']);
});
