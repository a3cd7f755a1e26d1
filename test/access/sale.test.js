// Tries every route after a sale, as the seller and as the buyer.
import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { ID_PATTERN } from '#domain/schemas/common.js';
import { cases, send } from '#test/support/accessCases.js';
import { createPhoto, fileIncident, joinThread } from '#test/support/incidents.js';
import { moneySteps } from '#test/support/money.js';
import { startTestPortal } from '#test/support/portal.js';
import { meetingFields, pdfFile, tenantFields } from '#test/support/records.js';

const t = await startTestPortal();
after(() => t.stop());
const { dayFromNow, issue, enterCard } = moneySteps(t);
const { paths } = await t.nobody.ok.get('/openapi.json');

async function sell(lot) {
  await t.staff.ok.post(`/lots/${lot.id}/sales`, { saleDate: dayFromNow(0), ownerName: 'Zoé Acheteuse' });
  return t.createOwner({ lots: [lot] });
}

/** Gives the seller one record of every kind, with the word "comptable" in money and "confidentiel" in the rest. */
async function liveIn(seller, lot) {
  const lotId = lot.id;
  const paid = await issue(lot, { label: 'Payé comptable' });
  await enterCard(await seller.ok.post(`/calls/${paid.id}/pay`));
  const [payment] = (await seller.ok.get('/payments')).items;
  const debt = await issue(lot, { label: 'Dette comptable', dueDate: dayFromNow(-30) });

  const addTenant = (fields) => seller.ok.post(`/lots/${lotId}/tenants`, tenantFields(fields));
  const pastTenant = await addTenant({ lastName: 'Parti confidentiel', leaseEnd: dayFromNow(-30) });
  await addTenant({ note: 'Avis confidentiel' });

  const request = await seller.ok.post('/document-requests', { lotId, type: 'statement', note: 'confidentiel' });
  await t.staff.ok.upload(`/document-requests/${request.id}/deliver`, pdfFile('confidentiel.pdf', 'confidentiel'));
  await t.staff.ok.upload(`/documents?lotId=${lotId}`, pdfFile('confidentiel 2.pdf', 'confidentiel'));
  const { items: documents } = await seller.ok.get('/documents');

  const incident = await fileIncident(seller, { description: 'Un dégât confidentiel.' });
  const { photoUrls } = await seller.ok.upload(`/incidents/${incident.id}/photos`, await createPhoto());
  await (await joinThread(seller, incident)).say('Un message confidentiel');
  await t.standIns.chat.webhooks.settled();
  await t.drain();

  const moneyIds = [paid, payment, debt].map(({ id }) => id);
  const otherIds = [pastTenant, request, ...documents, incident].map(({ id }) => id);
  return { moneyIds, otherIds, photoId: photoUrls[0].split('/').at(-1) };
}

/** Every address that a GET route has for these ids, in its path or in any filter. */
function addressesFor(ids, photoId) {
  return Object.entries(paths).flatMap(([path, { get }]) => {
    if (!get || path.startsWith('/auth/')) return [];
    const filters = (get.parameters ?? []).filter(
      (parameter) => parameter.in === 'query' && parameter.schema.pattern === ID_PATTERN,
    );
    const bases = path.includes('{')
      ? ids.map((id) => path.replace('{photoId}', photoId).replace(/{\w+}/g, id))
      : [path];
    return [...bases, ...filters.flatMap(({ name }) => ids.map((id) => `${bases[0]}?${name}=${id}`))];
  });
}

/** Resolves to the secrets that someone can find, each with an address that shows it. */
async function findSecrets(person, addresses, secrets, privateIds) {
  const found = {};
  for (const address of addresses) {
    const { status, body } = await person.get(address);
    assert.ok(status < 500, `${address} answered ${status}`);
    if (status >= 400) continue;
    const reply = Buffer.isBuffer(body) ? body.toString() : JSON.stringify(body);
    const opened = privateIds.filter((id) => address.split('?')[0].includes(id));
    for (const secret of [...secrets.filter((one) => reply.includes(one)), ...opened]) found[secret] = address;
  }
  return found;
}

test("no read shows the buyer anything of the seller's, or the seller anything of the lot but their own money", async () => {
  const lot = await t.createLot({ ownerName: 'Paul Vendeur' });
  const seller = await t.createOwner({ lots: [lot] });
  const { moneyIds, otherIds, photoId } = await liveIn(seller, lot);
  const ids = [...moneyIds, ...otherIds, lot.ownerAccountId];
  const meeting = await t.staff.ok.post('/meetings', meetingFields(t, lot.buildingId));
  const passingCall = await issue(lot);
  const placeIds = [lot.id, lot.buildingId, meeting.id, passingCall.id];
  const addresses = addressesFor([...ids, ...placeIds], photoId);
  const ofTheSeller = [...ids, 'confidentiel', 'comptable', 'Paul Vendeur', seller.user.id, seller.user.email];
  const before = await findSecrets(seller, addresses, ofTheSeller, ids);
  assert.deepEqual(Object.keys(before).sort(), ofTheSeller.toSorted(), 'the search itself finds every secret');

  const buyer = await sell(lot);
  await t.drain();

  assert.deepEqual(await findSecrets(buyer, addresses, ofTheSeller, ids), {});
  // The download of one's own data still holds what the seller wrote and paid: that is theirs by law.
  const pages = addresses.filter((address) => address !== '/me/data');
  // Their own calls name the lot and the building, neither of which opens any more.
  const lost = [...otherIds, meeting.id, passingCall.id];
  const found = await findSecrets(
    seller,
    pages,
    [...lost, ...moneyIds, 'confidentiel', 'Acheteuse'],
    [...lost, ...placeIds],
  );
  assert.deepEqual(Object.keys(found).sort(), moneyIds.toSorted());
  assert.deepEqual(await findSecrets(seller, ['/me/data'], ['Acheteuse', buyer.user.email, passingCall.id], []), {});
});

const NEVER_PASSES = /^\S+ \/(incidents|document-requests|documents)\/\{id\}/;
const STAYS_WITH_SELLER = /^\S+ \/((owner-accounts|payments|notices|chase-letters)\/\{id\}|mandates)/;
/** An account with no lot can be given none. */
const NEW_MANDATE = 'POST /owner-accounts/{id}/mandates';

for (const [route, { allow, request }] of Object.entries(cases)) {
  // Releasing needs a payment under way, which a sale waits for.
  if (!['owner', 'ownerAndStaff', 'building'].includes(allow) || route.endsWith('/release')) continue;
  test(`after a sale: ${route}`, async () => {
    const seller = await t.createOwner();
    const prepared = await request({ ...t, owner: seller, lot: seller.lot, caller: seller });
    const buyer = await sell(seller.lot);
    const statusFor = async (caller) => (await send(caller, route.split(' ')[0], prepared)).status;
    const stays = STAYS_WITH_SELLER.test(route);
    if (stays || NEVER_PASSES.test(route)) assert.equal(await statusFor(buyer), 404);
    assert.equal(await statusFor(seller), route === NEW_MANDATE ? 409 : stays ? 200 : 404);
  });
}
