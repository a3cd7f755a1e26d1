import { check, eventually, expect } from '#test/harness/check.js';
import { meetingFields, pdfFile } from '#test/support/records.js';

check('a corrected retry and a stale edit each show what is saved, and keep what was typed', async (world) => {
  const owner = await world.server.createOwner();
  const app = await world.openApp({ as: owner.user.email });
  const listTenants = async () => (await owner.ok.get(`/lots/${owner.lot.id}/tenants`)).items;
  await app.tap(`Lot ${owner.lot.number}`);
  await app.tap('Locataires');
  await app.tap('Ajouter un locataire');
  await app.type('Prénom', 'Lae');
  await app.type('Nom', 'Exemple');
  await app.type('Téléphone', '0612345678');
  await app.setDate('Début du bail', '2024-09-01');
  await saveUnanswered(app, 'POST', '/tenants');
  await app.type('Prénom', 'Léa');
  await app.tap('Enregistrer');
  await app.see('Votre premier envoi avait été enregistré');
  await app.see('Actuellement enregistré : Lae');
  await app.tap('Enregistrer');
  await app.tap('Modifier Léa Exemple');
  const [tenant, ...others] = await listTenants();
  expect(others).toEqual([]);

  await app.type('Nom', 'Martin');
  await owner.ok.patch(`/tenants/${tenant.id}`, { lastName: 'Durand', note: 'Autre appareil' });
  await app.tap('Enregistrer');
  await app.see('Actuellement enregistré : Durand');
  expect(await app.valueOf('Nom')).toBe('Martin');

  // One's own change, saved unbeknown, is nobody else's.
  await saveUnanswered(app, 'PATCH', '/tenants/');
  await app.type('Nom', 'Durand');
  await app.tap('Enregistrer');
  await app.see('Modifications enregistrées');
  expect(await listTenants()).toMatchObject([{ lastName: 'Durand', note: 'Autre appareil' }]);
});

async function saveUnanswered(app, method, path, button = 'Enregistrer') {
  const lost = app.loseReply(method, path);
  await app.tap(button);
  await lost.happened();
  await app.see('Votre envoi lui est peut-être parvenu');
}

check('a corrected batch, a second sale and a late answer are refused, and the refusal stays', async (world) => {
  const { staff } = world.server;
  const owner = await world.server.createOwner();
  const { id: lotId, buildingId } = owner.lot;
  const request = await owner.ok.post('/document-requests', { lotId, type: 'minutes' });
  const path = `/document-requests/${request.id}`;
  const app = await world.openApp({ as: staff.user.email, path: `staff/requests/${request.id}` });

  await app.tap('Refuser', { role: 'radio' });
  await app.type('Motif du refus', 'Il est déjà en ligne.');
  await owner.ok.patch(path, { note: 'Plutôt celui de 2024' });
  await app.tap('Refuser la demande');
  await app.see('a modifié sa demande entre-temps');
  await app.see('Plutôt celui de 2024');
  await staff.ok.upload(`${path}/deliver`, pdfFile());
  await app.tap('Refuser la demande');
  await app.see('ne peut pas en recevoir d’autre');
  await app.see('a changé d’état entre-temps');
  expect(await app.valueOf('Motif')).toBe('Il est déjà en ligne.');

  await app.openLink(`staff/call-batches/new?buildingId=${buildingId}`);
  await app.seeEnabled(/^Immeuble\s:\sRésidence/);
  await app.type('Libellé', 'Toiture');
  await app.setDate('Échéance', '2040-01-01');
  await app.type('Montant', '90000');
  await app.tap('Voir la répartition');
  await saveUnanswered(app, 'POST', /call-batches$/, /^Émettre/);
  await app.tap('Modifier');
  await app.type('Montant', '9000');
  await app.tap('Voir la répartition');
  await app.tap(/^Émettre/);
  await app.see('Toiture : 90 000,00 €');
  await app.see('annulez cet appel');

  await app.openLink(`staff/lots/${lotId}`);
  await app.tap('Enregistrer une vente');
  await app.type('Nom de l’acquéreur', 'Zoé Exemple');
  await app.tap('Voir le récapitulatif');
  await app.see('Qui perd un accès');
  await staff.ok.post(`/lots/${lotId}/sales`, { saleDate: '2026-01-01', ownerName: 'Zoé Exemple' });
  await app.tap('Enregistrer la vente');
  await app.see('Un de ces lots a changé de propriétaire entre-temps');
  expect((await staff.ok.get(`/sales?lotId=${lotId}`)).items).toHaveLength(1);
});

check('a page that is out of date neither reopens a closed incident nor writes in it', async (world) => {
  const { staff, standIns } = world.server;
  const owner = await world.server.createOwner();
  const report = { lotId: owner.lot.id, category: 'leak', urgency: 'normal', description: 'Le plafond goutte.' };
  const { id } = await owner.ok.post('/incidents', report);
  const setStatus = (status) => staff.ok.patch(`/incidents/${id}`, { status });
  await setStatus('resolved');
  const app = await world.openApp({ as: staff.user.email, path: `incidents/${id}` });

  await app.tap('Changer le statut');
  await app.see('Statut actuel Résolu');
  await app.tap('En cours', { role: 'radio' });
  await setStatus('closed');
  await app.tap('Enregistrer');
  await app.see('Votre choix n’a pas été enregistré');
  await app.see('Statut actuel Clos');
  await app.tap('Annuler');

  await setStatus('in_progress');
  await app.type('Votre message', 'Premier');
  await app.tap('Envoyer le message');
  const written = () => standIns.chat.workspace.messages.filter(({ t }) => !t).map(({ msg }) => msg);
  await eventually(() => expect(written()).toEqual(['Premier']));
  await app.type('Votre message', 'Trop tard');
  // The page's own refresh must not be what tells it.
  const refresh = app.hangRequest('GET', new RegExp(`/incidents/${id}$`));
  await refresh.happened();
  await setStatus('closed');
  await app.tap('Envoyer le message');
  await app.see('Non envoyé');
  await app.see('Cette demande est close');
  expect(written()).toEqual(['Premier']);
});

check('a lot’s form follows a cost key that a colleague renames or removes', async ({ server, openApp }) => {
  const { staff } = server;
  const { buildingId } = await server.createLot({ keys: { Ascenseur: 10, Eau: 10 } });
  const listKeys = async () => (await staff.ok.get(`/buildings/${buildingId}`)).keys;
  const totals = async () => (await listKeys()).map(({ name, totalShares }) => [name, totalShares]);
  const [lift, water] = (await listKeys()).map(({ id }) => `/cost-keys/${id}`);
  const app = await openApp({ as: staff.user.email, path: `staff/buildings/${buildingId}/lot-form` });
  await app.type('Numéro', '77');
  await app.tap('Cave');
  await app.type(/^Tantièmes gén/, '10');
  await app.type('Ascenseur', '5');
  await app.type('Eau', '5');
  await staff.ok.delete(water);
  await app.tap('Enregistrer');
  await app.see('Une clé de répartition a été supprimée entre-temps');
  await app.notSee('Eau');
  await staff.ok.patch(lift, { name: 'Ascenseur A' });
  await app.tap('Enregistrer');
  await app.tap('Modifier le lot');
  expect(await totals()).toEqual([['Ascenseur A', 15]]);

  await app.type('Ascenseur A', '6');
  await staff.ok.patch(lift, { name: 'Monte-charge' });
  await app.tap('Enregistrer');
  await app.see('Actuellement enregistré : 5');
  expect(await app.valueOf('Monte-charge')).toBe('6');
  await app.tap('Enregistrer');
  await app.see('Modifications enregistrées');
  expect(await totals()).toEqual([['Monte-charge', 16]]);
});

check('a refusal to cancel a meeting does not outlive a second try whose reply is lost', async (world) => {
  const { staff } = world.server;
  const { id: buildingId } = await world.server.createBuilding();
  const { id } = await staff.ok.post('/meetings', meetingFields(world.server, buildingId));
  const app = await world.openApp({ as: staff.user.email, path: `staff/meetings/${id}` });
  await app.tap('Annuler l’assemblée');
  await app.seeEnabled('Oui, l’annuler');
  await staff.ok.patch(`/meetings/${id}`, { location: 'Ailleurs' });
  await app.tap('Oui, l’annuler');
  await app.see('n’a pas été annulée');
  app.loseReply('POST', '/cancel');
  await app.tap('Oui, l’annuler');
  await app.see('Cette assemblée est annulée');
  await app.notSee('La maintenir');
  expect(await app.text()).not.toContain('n’a pas été annulée');
});
