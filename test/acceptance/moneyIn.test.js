import { addDays, parisDateOf } from '#domain/dates.js';
import { check, expect } from '#test/harness/check.js';

/** A building of one lot, with a call that fell due yesterday. */
async function lateCall({ staff, clock, createBuilding, createLot }, { name, ownerName, label }) {
  const { id: buildingId } = await createBuilding({ name });
  await createLot({ buildingId, ownerName });
  const draft = {
    buildingId,
    label,
    dueDate: addDays(parisDateOf(clock.now()), -1),
    lines: [{ label: '', key: 'general', amountCents: 45_000 }],
  };
  await staff.ok.post('/call-batches', draft);
  const [call] = (await staff.ok.get(`/calls?buildingId=${buildingId}`)).items;
  return call;
}

check('a cheque is recorded and bounces, for a lot whose owner has no name', async ({ server, openApp }) => {
  const call = await lateCall(server, { name: 'Les Lilas', ownerName: '', label: 'Toiture' });
  const app = await openApp({ as: server.staff.user.email, path: 'staff/arrears' });
  await app.tap('Les Lilas');
  await app.tap('Propriétaire non renseigné');
  await app.tap(/^Sélectionner : Propriétaire non renseigné/);
  await app.tap('Saisir un règlement');
  await app.tap('Chèque');
  await app.type('N° du chèque', '4071225');
  await app.tap('Enregistrer 450,00 €');
  await app.see('Rien à encaisser');

  await app.openLink('staff/payments');
  await app.tap('Chèque · 4071225');
  await app.tap('Annuler ce paiement');
  await app.type('Motif', 'Chèque sans provision');
  await app.tap('Confirmer l’annulation');
  await app.see('Paiement annulé');
  expect((await server.staff.ok.get(`/calls/${call.id}`)).status).toBe('overdue');
});

check('the money lists keep to the building that they were opened from, and say so', async ({ server, openApp }) => {
  const calls = [
    await lateCall(server, { name: 'Les Lilas', ownerName: 'Zoé Témoin', label: 'Toiture' }),
    await lateCall(server, { name: 'Les Roses', ownerName: 'Paul Exemple', label: 'Ravalement' }),
  ];
  const date = parisDateOf(server.clock.now());
  for (const { id } of calls) await server.staff.ok.post('/payments', { callIds: [id], method: 'transfer', date });

  const app = await openApp({ as: server.staff.user.email, path: `staff/buildings/${calls[0].buildingId}` });
  for (const [list, shown, other] of [
    ['Appels de fonds', 'Toiture', 'Ravalement'],
    ['Paiements reçus', 'Zoé Témoin', 'Paul Exemple'],
  ]) {
    await app.tap(`${list}, Les Lilas`);
    await app.see(shown);
    await app.notSee(other);
    await app.tap('Immeuble : Les Lilas');
    await app.tap('Tous les immeubles');
    await app.see(other);
    await app.tap('Retour');
  }
});

check('arrears join an owner’s lots, in order, and keep a namesake’s calls apart', async ({ server, openApp }) => {
  const { id: buildingId } = await server.createBuilding({ name: 'Les Lilas' });
  const dueDate = addDays(parisDateOf(server.clock.now()), -1);
  const lots = [];
  for (const number of ['12', '2', '7']) {
    const sameOwnerAs = number === '2' ? lots[0] : undefined;
    const lot = await server.createLot({ buildingId, number, ownerName: 'Paul Exemple', sameOwnerAs });
    await server.staff.ok.post('/calls', {
      lotId: lot.id,
      label: `Badge du lot ${number}`,
      amountCents: 1500,
      dueDate,
    });
    lots.push(lot);
  }
  await server.createOwner({ lots: lots.slice(0, 2) });
  const app = await openApp({ as: server.staff.user.email, path: 'staff/arrears' });
  await app.tap('Les Lilas');
  await app.tap('Lots 2, 12');
  await app.see('Badge du lot 12');
  await app.see('Badge du lot 2');
  await app.notSee('Badge du lot 7');
  await app.tap('Retour');
  await app.see('Lot 7');
  await app.tap('Retour');
  await app.see('Tous les immeubles');
});

check('a transfer that bears only a name is found without choosing a building', async ({ server, openApp }) => {
  const call = await lateCall(server, { name: 'Les Lilas', ownerName: 'Zoé Témoin', label: 'Toiture' });
  await lateCall(server, { name: 'Les Roses', ownerName: 'Paul Exemple', label: 'Ravalement' });
  const app = await openApp({ as: server.staff.user.email, path: 'staff/calls' });
  await app.see('Paul Exemple');
  await app.type('Nom ou référence', 'TEMOIN ZOE');
  await app.notSee('Paul Exemple');
  await app.tap(/^Sélectionner : Zoé Témoin/);

  await app.type('Nom ou référence', 'personne');
  await app.see('Aucun résultat');
  await app.tap('Saisir un règlement');
  await app.see('Toiture');
  await app.tap('Virement', { role: 'radio' });
  await app.tap('Enregistrer 450,00 €');
  await app.see('Règlement de 450,00 € enregistré');
  expect((await server.staff.ok.get(`/calls/${call.id}`)).status).toBe('paid');
});
