import { addDays, parisDateOf } from '#domain/dates.js';
import { check, expect } from '#test/harness/check.js';

const IBAN = 'FR14 2004 1010 0505 0001 3M02 606';

async function ownerWithCall(server, creditorId) {
  const { staff } = server;
  const { id: buildingId } = await server.createBuilding({ accountHolder: 'SDC Les Lilas' });
  if (creditorId) await staff.ok.put(`/buildings/${buildingId}/creditor`, { creditorId });
  const owner = await server.createOwner({ lots: [await server.createLot({ buildingId, ownerName: 'Zoé Témoin' })] });
  const dueDate = addDays(parisDateOf(server.clock.now()), 14);
  const call = await staff.ok.post('/calls', { lotId: owner.lot.id, label: 'Charges', amountCents: 77_064, dueDate });
  return { owner, call, buildingId };
}

check('an owner signs a mandate, is no longer asked to pay, and ends it', async ({ server, openApp }) => {
  const { owner } = await ownerWithCall(server, 'FR72ZZZ123456');
  const app = await openApp({ as: owner.user.email, path: 'payments' });
  await app.tap(/^Prélèvement automatique/);
  await app.tap('Mettre en place le prélèvement');
  await app.see(/vous autorisez \(A\) SDC Les Lilas/);
  await app.type('IBAN', IBAN);
  await app.tap('Signer le mandat');
  await app.see('Cochez cette case pour signer le mandat.');
  await app.tap(/^Je suis titulaire/, { role: 'checkbox' });
  await app.tap('Signer le mandat');
  await app.see('FR•• •••• 2606');
  await app.tap('Retour');
  await app.see('Prochain prélèvement');
  await app.notSee('Régler');

  await app.tap(/^Prélèvement automatique/);
  await app.tap('Arrêter le prélèvement');
  await app.tap('Arrêter le prélèvement');
  await app.see(/à la demande du copropriétaire/);
  await app.tap('Retour');
  await app.see('Prochaine échéance');
});

check('staff set a building up, prepare its file and record a rejection', async ({ server, openApp }) => {
  const { staff } = server;
  const { owner, call, buildingId } = await ownerWithCall(server);
  const app = await openApp({ as: staff.user.email, path: `staff/buildings/${buildingId}/debits` });
  await app.type('Identifiant créancier (ICS)', 'fr18 zzz 002305');
  await app.tap('Enregistrer');
  await app.see('Mandats en vigueur');
  const mandate = { debtorName: 'Zoé Témoin', iban: IBAN, isAccepted: true };
  await owner.ok.post(`/owner-accounts/${owner.lot.ownerAccountId}/mandates`, mandate);
  await server.drain();

  await app.tap('Modifier');
  await app.tap('Enregistrer');
  await app.tap(/^Préparer le fichier/);
  await app.see(/1 prélèvement, soit 770,64/);
  await app.tap('Préparer le fichier');
  await app.seeEnabled('Télécharger le fichier');
  const latestRun = async () => {
    const { runs } = await staff.ok.get(`/buildings/${buildingId}/debits`);
    return staff.ok.get(`/debit-runs/${runs.find(({ status }) => status !== 'cancelled').id}`);
  };
  await staff.ok.post(`/debit-runs/${(await latestRun()).id}/cancel`);
  await app.tap('Télécharger le fichier');
  await app.see('Ne déposez pas ce fichier');
  await app.tap('Retour');
  await app.tap(/^Préparer le fichier/);
  await app.tap('Préparer le fichier');
  await app.see('Déposez ce fichier');

  const { id: runId } = await latestRun();
  const date = parisDateOf(server.clock.now());
  await server.db.updateTable('debitRuns').set({ date }).where('id', '=', runId).execute();
  await app.restart({ at: `staff/debit-runs/${runId}` });
  await app.see('Ne déposez pas ce fichier une seconde fois');
  await app.tap(/^Rejet, Zoé Témoin/);
  await app.choose('Motif donné par la banque', /^AM04/);
  const [debit] = (await latestRun()).debits;
  await staff.ok.post(`/debits/${debit.id}/reject`, { reason: 'MS02' });
  await app.tap('Enregistrer le rejet');
  await app.see('déjà enregistré, avec un autre motif');
  await staff.ok.post(`/debits/${debit.id}/unreject`);
  await app.tap('Enregistrer le rejet');
  await app.see('Le rejet est enregistré.');
  expect(await staff.ok.get(`/calls/${call.id}`)).toMatchObject({ status: 'open', debitOn: null });
});
