// What the sample firm has not yet done, so that a release's fixture has rows in every table.
import { randomUUID } from 'node:crypto';
import { makeSampleStatement } from '#demo/sampleFirm/bankStatement.js';
import { BUILDINGS, USERS } from '#demo/sampleFirm/property.js';
import { addDays, parisDateOf } from '#domain/dates.js';
import { keepProviderToken } from '#server/features/users/signIn/providerTokens.js';
import { eventually } from '#test/harness/driver.js';
import { bankSteps, csvOf, newBankAccount } from '#test/support/bank.js';
import { buildingFields } from '#test/support/copro.js';
import { makeCreditor, mandateFields } from '#test/support/debits.js';
import { createPhoto } from '#test/support/incidents.js';
import { pdfFile, tenantFields } from '#test/support/records.js';

const LOTS = `Lot;Type;Tantièmes;Propriétaire
1;Appartement;300;Alice Prélevée
2;Appartement;300;Bruno Vendeur
3;Appartement;200;Carla Retard
4;Cave;100;Denis Double
5;Cave;100;Daniel Double`;
const ADDRESS = { lines: ['3 rue des Essais'], postcode: '75019', city: 'Paris', country: null };

async function importBuilding({ staff }) {
  const fields = buildingFields({ name: 'Résidence Reprise', iban: newBankAccount().iban });
  const { id } = await staff.ok.post('/buildings', fields);
  await staff.ok.upload(`/buildings/${id}/import`, { name: 'lots.csv', content: LOTS });
  const { items } = await staff.ok.get(`/buildings/${id}/lots`);
  return Promise.all(items.map((lot) => staff.ok.get(`/staff/lots/${lot.id}`)));
}

async function admit({ staff, as }, lot, email) {
  await staff.ok.post('/invitations', { email, lotIds: [lot.id] });
  return as(email);
}

const issue = ({ staff, today }, lot, days) =>
  staff.ok.post('/calls', { lotId: lot.id, label: 'Charges', amountCents: 9000, dueDate: addDays(today, days) });

async function collectByDebit(firm, lot) {
  const { staff, portal, today } = firm;
  const { buildingId, ownerAccountId } = lot;
  await makeCreditor(staff, buildingId);
  await staff.ok.post(`/owner-accounts/${ownerAccountId}/mandates`, mandateFields({ signedOn: today }));
  const { dueDate } = await issue(firm, lot, 14);
  const notices = portal.db.updateTable('notices').where('ownerAccountId', '=', ownerAccountId);
  await notices.set({ status: 'posted', postedAt: portal.now() }).execute();
  const run = await staff.ok.post(`/buildings/${buildingId}/debit-runs`, { date: dueDate });
  // The demo's clock cannot be moved on to that day.
  await portal.db.updateTable('debitRuns').set({ date: today }).where('id', '=', run.id).execute();
  await reconcile(firm, buildingId, csvOf([[today, 9000, 'REMISE PRELEVEMENTS SEPA']]));
}

async function reconcile({ staff }, buildingId, file) {
  const bank = bankSteps(staff);
  await bank.drop(buildingId, file);
  await bank.confirmProposed(buildingId);
}

async function payByCardThenSell(firm, lot) {
  const { staff, standIns, today } = firm;
  const seller = await admit(firm, lot, 'bruno.vendeur@example.com');
  const { clientSecret } = await seller.ok.post(`/calls/${(await issue(firm, lot, -5)).id}/pay`, {});
  standIns.stripe.refund(standIns.stripe.confirm(clientSecret).id, 1000);
  await standIns.stripe.webhooks.settled();

  await seller.ok.post(`/lots/${lot.id}/tenants`, tenantFields({ note: 'Clés chez la gardienne' }));
  await staff.ok.post('/invitations', { email: 'conjoint@example.com', lotIds: [lot.id] });
  const sale = { lotIds: [lot.id], saleDate: today, ownerName: 'Zoé Acheteuse' };
  await staff.ok.post(`/owner-accounts/${lot.ownerAccountId}/sales`, sale);
}

async function chase(firm, lot) {
  const { staff, portal } = firm;
  const { buildingId, ownerAccountId: id } = lot;
  const owner = await admit(firm, lot, 'carla.retard@example.com');
  await portal.db.updateTable('ownerAccounts').set({ address: ADDRESS }).where('id', '=', id).execute();
  await issue(firm, lot, -40);
  await staff.ok.post(`/buildings/${buildingId}/chase-letters`, { step: 'demand', owners: [{ id }] });
  await staff.ok.put(`/owner-accounts/${id}/chase-hold`, { reason: 'plan' });
  await owner.ok.post(`/calls/${(await issue(firm, lot, 10)).id}/pay`, {});
  await portal.db
    .insertInto('reminderRounds')
    .values({ day: firm.today })
    .onConflict((conflict) => conflict.doNothing())
    .execute();
}

async function talk({ as }) {
  const owner = await as(USERS.owner.email);
  const [lot] = (await owner.ok.get('/lots')).items;
  const report = { lotId: lot.id, category: 'leak', urgency: 'normal', description: 'Le plafond goutte.' };
  const { id } = await owner.ok.post('/incidents', report);
  await eventually(() => owner.ok.post(`/incidents/${id}/chat`, {}));
}

async function announce({ staff }, buildingId) {
  await staff.ok.upload(`/buildings/${buildingId}/photo`, await createPhoto());
  const { id: fileId } = await staff.ok.upload('/announcement-files', pdfFile());
  const news = { id: randomUUID(), title: 'Coupure d’eau', body: 'De 9 h à 12 h.', buildingId, fileId };
  await staff.ok.post('/announcements', news);
}

async function comeAndGo(firm, lot) {
  const { staff, portal, standIns } = firm;
  const leaver = await admit(firm, lot, 'denis.double@example.com');
  await leaver.ok.post('/me/deletion-request');
  await staff.ok.post(`/staff/deletion-requests/${leaver.user.id}/complete`);
  await staff.ok.post('/auth/email-codes', { email: USERS.neighbour.email });
  await staff.ok.put('/me/push-tokens', { token: standIns.push.registerDevice(), platform: 'android' });
  // The stand-in for sign-in gives none.
  await keepProviderToken(portal.db, { userId: USERS.neighbour.id, provider: 'apple', token: 'sample-token' });
}

/** @param demo A running demo, with `as(email)`, which signs in. */
export async function putFirmToWork({ portal, standIns, as }) {
  const firm = { portal, standIns, as, staff: await as(USERS.manager.email), today: parisDateOf(portal.now()) };
  const [debited, sold, late, ...alike] = await importBuilding(firm);
  const { buildingId } = debited;
  await reconcile(firm, BUILDINGS.tilleuls.id, { name: 'releve.csv', content: await makeSampleStatement(portal) });
  await collectByDebit(firm, debited);
  await payByCardThenSell(firm, sold);
  await chase(firm, late);
  await talk(firm);
  await announce(firm, buildingId);
  await comeAndGo(firm, alike[0]);
  const ownerAccountIds = alike.map(({ ownerAccountId }) => ownerAccountId);
  await firm.staff.ok.post(`/buildings/${buildingId}/distinct-owners`, { ownerAccountIds });
}
