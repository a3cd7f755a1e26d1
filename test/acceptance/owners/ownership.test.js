import { check, expect } from '#test/harness/check.js';
import { moneySteps } from '#test/support/money.js';

const lotIdsOf = async (client) => (await client.ok.get('/lots')).items.map(({ id }) => id);

check('staff sell two lots to a neighbour on a summary that is kept true, then cancel the sale', async (world) => {
  const { staff, createLot, createOwner } = world.server;
  const flat = await createLot({ number: '1', ownerName: 'Paul Vendeur' });
  const cellar = await createLot({ number: '2', type: 'cellar', sameOwnerAs: flat });
  const seller = await createOwner({ lots: [flat, cellar] });
  const buyer = await createOwner({
    lots: [await createLot({ number: '3', buildingId: flat.buildingId, ownerName: 'Zoé Voisine' })],
  });
  const app = await world.openApp({ as: staff.user.email, path: `staff/lots/${flat.id}` });
  await app.tap('Enregistrer une vente');
  await app.tap(/Cave/, { role: 'checkbox' });
  await app.tap('Déjà dans l’immeuble', { role: 'radio' });
  await app.tap(/^Copropriétaire ?:/);
  await app.tap(/^Zoé Voisine/);
  await app.tap('Voir le récapitulatif');
  await app.see(new RegExp(`Qui perd un accès.*${seller.user.email}.*Qui gagne un accès.*${buyer.user.email}`));

  await moneySteps(world.server).issue(cellar, { label: 'Ravalement' });
  await app.tap('Enregistrer la vente');
  await app.see('Le récapitulatif a changé entre-temps');
  await app.see(/Passe à l’acquéreur ?Ravalement/);
  await app.tap('Enregistrer la vente');
  await app.see('De Paul Vendeur à Zoé Voisine');
  expect(await lotIdsOf(buyer)).toHaveLength(3);

  await app.tap(/^Annuler la vente : Lots/);
  await app.see(/Revient au vendeur ?Ravalement/);
  await app.tap(/^Annuler la vente$/);
  await app.see('Annulée');
  expect(await lotIdsOf(seller)).toEqual([flat.id, cellar.id]);
});

check('staff tidy a building: they merge one suggestion, dismiss another and move a lot', async (world) => {
  const { staff, createBuilding, createLot, createOwner } = world.server;
  const buildingId = (await createBuilding()).id;
  const lots = [];
  for (const ownerName of ['Paul Témoin', 'M. TEMOIN Paul', 'Léa Martin', 'Léa Martin']) {
    lots.push(await createLot({ buildingId, ownerName, number: String(lots.length + 1) }));
  }
  const paul = await createOwner({ lots: [lots[0]] });
  const app = await world.openApp({ as: staff.user.email, path: `staff/buildings/${buildingId}/owners` });
  await app.tap('Examiner les doublons');
  await app.tap(/^Garder séparées Léa Martin/);
  await app.tap(/^Fusionner… Paul Témoin/);
  await app.see(/Qui gagne un accès.*Lot\s2 · fiche et relevé de compte/);
  await app.tap('Fusionner les fiches');
  await app.see('Aucun doublon en vue');
  expect(await lotIdsOf(paul)).toEqual([lots[0].id, lots[1].id]);

  await app.openLink(`staff/lots/${lots[1].id}`);
  await app.tap('Corriger le propriétaire du lot');
  await app.tap('Nouveau copropriétaire', { role: 'radio' });
  await app.type('Nom du propriétaire', 'SCI Témoin');
  await app.tap('Voir le récapitulatif');
  await app.tap(paul.user.displayName, { role: 'checkbox' });
  await app.see(/Qui perd un accès ?Personne/);
  await app.tap('Déplacer le lot');
  await app.see('Lot déplacé');
  expect((await paul.ok.get('/owner-accounts')).items.map(({ name }) => name)).toEqual(['Paul Témoin', 'SCI Témoin']);
});
