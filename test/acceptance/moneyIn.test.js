import { addDays, parisDateOf } from '../../domain/dates.js';
import { check, expect } from '../harness/check.js';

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

check('an owner’s arrears name their lots in order', async ({ server, openApp }) => {
  const { id: buildingId } = await server.createBuilding();
  const dueDate = addDays(parisDateOf(server.clock.now()), -1);
  for (const number of ['12', '2']) {
    const lot = await server.createLot({ buildingId, number });
    await server.staff.ok.post('/calls', { lotId: lot.id, label: 'Badge', amountCents: 1500, dueDate });
  }
  const app = await openApp({ as: server.staff.user.email, path: `staff/arrears?buildingId=${buildingId}` });
  await app.see('Lots 2, 12');
});
