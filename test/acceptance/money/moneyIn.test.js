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
  await app.tap('Appels à régler : Propriétaire non renseigné');
  await app.tap('Toiture');
  await app.tap('Saisir un règlement');
  await app.type('Montant reçu', '450');
  await app.tap('Chèque', { role: 'radio' });
  await app.type('N° du chèque', '4071225');
  await app.tap('Enregistrer le règlement');
  await app.see('Rien à encaisser');

  await app.openLink('staff/payments');
  await app.tap('Chèque · 4071225');
  await app.tap('Annuler ce paiement');
  await app.see('1 appel redevient dû');
  await app.see('Toiture · Lot');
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
    ['Journal de trésorerie', 'Zoé Témoin', 'Paul Exemple'],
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
  await app.see('Relevé de compte');
  await app.tap('Retour');
  await app.tap('Appels à régler : Paul Exemple, 30,00');
  await app.see('Badge du lot 12');
  await app.see('Badge du lot 2');
  await app.notSee('Badge du lot 7');
  await app.tap('Retour');
  await app.see('Lot 7');
  await app.tap('Retour');
  await app.see('Tous les immeubles');
});

check('a payment takes four actions, and the next starts from its method and date', async ({ server, openApp }) => {
  const old = await lateCall(server, { name: 'Les Lilas', ownerName: 'Zoé Témoin', label: 'Toiture' });
  const other = await lateCall(server, { name: 'Les Roses', ownerName: 'Paul Exemple', label: 'Ravalement' });
  const { lotId, dueDate } = other;
  const badge = await server.staff.ok.post('/calls', {
    lotId,
    label: 'Badge',
    amountCents: 1500,
    dueDate: addDays(dueDate, 9),
  });
  const app = await openApp({ as: server.staff.user.email, path: 'staff/till' });
  let actions = 0;
  const counted =
    (act) =>
    (...args) => ((actions += 1), act(...args));
  const [type, tap] = [app.type, app.tap].map(counted);
  const journal = async () => (await server.staff.ok.get('/staff/journal')).items;

  await type('Nom, code ou référence', 'VIR SEPA RECU DE MME TEMOIN ZOE MOTIF CHARGES');
  await tap('Zoé Témoin');
  await type('Montant reçu', '300');
  await app.see('Ce règlement de 300,00 € ne solde aucun appel');
  await app.see('Exigible ensuite : 150,00 €');
  await tap('Enregistrer le règlement');
  await app.see('Dernier règlement saisi');
  expect([actions, (await journal())[0]]).toMatchObject([4, { amountCents: 30_000, method: 'transfer' }]);

  // The call that the wording names comes before an older one.
  await app.type('Nom, code ou référence', `CHQ ${badge.reference.replace('-', '')}`);
  await app.tap('Paul Exemple');
  await app.type('Montant reçu', '15');
  await app.see('Ce règlement de 15,00 € solde 1 appel');
  await app.tap('Chèque', { role: 'radio' });
  await app.setDate('Date de réception', dueDate);
  const lost = app.loseReply('POST', `/owner-accounts/${other.ownerAccountId}/receipts`);
  await app.tap('Enregistrer le règlement');
  await lost.happened();
  await app.tap('Enregistrer le règlement');
  await app.see('Règlement de 15,00 € enregistré');
  expect((await server.staff.ok.get(`/calls/${badge.id}`)).status).toBe('paid');

  await app.type('Nom, code ou référence', 'temoin');
  await app.tap('Zoé Témoin');
  await app.type('Montant reçu', '150');
  await app.see('Toiture · Lot');
  await server.staff.ok.post(`/owner-accounts/${old.ownerAccountId}/receipts`, {
    amountCents: 15_000,
    method: 'cheque',
    reference: '77',
  });
  await app.tap('Enregistrer le règlement');
  await app.see('Ce compte vient de changer');
  await app.see('Dernier mouvement : Chèque · 77 · 150,00 €');
  await app.see('Il restera 150,00 € au crédit du compte');
  expect(await journal()).toHaveLength(3);
  await app.tap('Enregistrer le règlement');
  await app.see('Règlement de 150,00 € enregistré');
  expect((await journal()).filter(({ date, method }) => date === dueDate && method === 'cheque')).toHaveLength(2);
});

check('a credit note, a fee and a refund need a reason, and each is taken back', async ({ server, openApp }) => {
  const { ownerAccountId } = await server.createLot();
  const app = await openApp({ as: server.staff.user.email, path: `staff/owners/${ownerAccountId}` });
  async function enter(open, amount, reason, save) {
    await app.tap(open);
    await app.type('Montant', amount);
    await app.tap(save);
    await app.see('Corrigez les champs');
    await app.type('Motif', reason);
    await app.tap(save);
    await app.notSee(save);
  }
  async function takeBack(taps, confirm = 'Confirmer l’annulation') {
    for (const name of taps) await app.tap(name);
    await app.type('Motif', 'Erreur de saisie');
    await app.tap(confirm);
    await app.notSee(confirm);
  }
  const balance = async () => (await server.staff.ok.get(`/owner-accounts/${ownerAccountId}`)).balanceCents;

  await enter('Accorder un avoir', '230,10', 'Trop-perçu d’eau', 'Enregistrer l’avoir');
  await enter('Facturer des frais', '200', 'Mise en demeure', 'Enregistrer les frais');
  await enter('Noter un remboursement', '30', 'À sa demande', 'Enregistrer le remboursement');
  expect(await balance()).toBe(-10);

  await takeBack(['Remboursement : À sa demande']);
  await takeBack(['Mise en demeure', 'Annuler cet appel'], 'Annuler l’appel');
  expect(await balance()).toBe(-23_010);
  await takeBack(['Trop-perçu d’eau', 'Annuler cet avoir']);
  await app.see('Avoir annulé');
  expect(await balance()).toBe(0);
});
