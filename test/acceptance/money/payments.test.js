import { addDays, parisDateOf } from '#domain/dates.js';
import { check, eventually, expect } from '#test/harness/check.js';
import { moneySteps } from '#test/support/money.js';

const LABEL = 'Charges du trimestre';

async function ownerOwing(server, amounts = [45_000], options = {}) {
  const owner = await server.createOwner(options);
  const dueDate = addDays(parisDateOf(server.clock.now()), 20);
  const calls = [];
  for (const amountCents of amounts) {
    calls.push(await server.staff.ok.post('/calls', { lotId: owner.lot.id, label: LABEL, amountCents, dueDate }));
  }
  const statuses = async () => (await owner.ok.get('/calls')).items.map((call) => call.status);
  return { owner, calls, statuses };
}

async function openCall(openApp, owner) {
  const app = await openApp({ as: owner.user.email });
  await app.tap('Paiements');
  await app.tap(LABEL);
  return app;
}

check(
  'check 3: a €450.00 call paid with a test card is paid, with a receipt and an entry in history',
  async ({ server, openApp }) => {
    const { owner, statuses } = await ownerOwing(server);
    const { webhooks } = server.standIns.stripe;
    const app = await openCall(openApp, owner);
    webhooks.hold();
    await app.tap('Payer 450,00 € par carte');
    await app.tap('Valider 450,00 €');
    await app.see('Nous attendons la confirmation de la banque');
    expect(await statuses()).toEqual(['processing']);

    await webhooks.release();
    await app.see('Reçu de paiement');
    expect(await statuses()).toEqual(['paid']);
    await app.tap('Télécharger le reçu');
    await eventually(async () => expect((await app.openedFiles())[0].buffer.toString('latin1', 0, 5)).toBe('%PDF-'));

    await app.tap('Retour');
    await app.see('Vous êtes à jour');
    await app.tap('Tous les appels');
    await app.see(/450,00 € ?Payé/);
    await app.tap('Historique');
    await app.see(/Carte bancaire ?450,00 € ?Payé/);
  },
);

check(
  'check 4: a declined card leaves the call failed, with the reason, and Pay available again',
  async ({ server, openApp }) => {
    const { owner, statuses } = await ownerOwing(server);
    const app = await openCall(openApp, owner);
    await app.tap('Payer 450,00 € par carte');
    await app.tap('Provision insuffisante');
    await app.tap('Valider 450,00 €');
    await app.see('La provision de votre compte est insuffisante');
    await app.tap('Fermer');

    await app.seeEnabled('Payer 450,00 € par carte');
    await app.see('Refusé');
    await app.see('Votre carte n’a pas été débitée');
    await app.see('La provision de votre compte est insuffisante');
    expect(await statuses()).toEqual(['failed']);

    await app.tap('Payer 450,00 € par carte');
    await app.tap('Valider 450,00 €');
    await app.see('Reçu de paiement');
    expect(server.standIns.stripe.charges()).toHaveLength(1);
  },
);

check(
  "a building's calls are paid in one go, through 3-D Secure, after a decline whose webhook alone arrives",
  async ({ server, openApp }) => {
    const { owner, statuses } = await ownerOwing(server, [45_000, 1250]);
    const { stripe } = server.standIns;
    const app = await openApp({ as: owner.user.email });
    await app.tap('Paiements');
    await app.tap('Tout payer');
    await app.see('Syndicat des copropriétaires – ');
    await app.tap('Copier l’IBAN');
    await eventually(async () => expect(await app.clipboard()).toBe('FR7630006000011234567890189'));

    await app.tap('Payer 462,50 € par carte');
    await app.tap('Carte refusée');
    await app.tap('Valider 462,50 €');
    await eventually(async () => expect(await statuses()).toEqual(['failed', 'failed']));
    stripe.webhooks.drop();
    await app.tap('Avec 3-D Secure');
    await app.tap('Valider 462,50 €');
    await app.tap('Confirmer le paiement');
    await app.see('Reçu de paiement');
    expect(stripe.charges().map((charge) => charge.amount)).toEqual([46_250]);
  },
);

check(
  'Pay is blocked on a processing call until its attempt is abandoned, and while offline',
  async ({ server, openApp }) => {
    const { owner, calls } = await ownerOwing(server);
    await owner.ok.post(`/calls/${calls[0].id}/pay`);
    const app = await openCall(openApp, owner);
    await app.seeDisabled('Payer 450,00 € par carte');
    await app.tap('Abandonner ce paiement');
    await app.seeEnabled('Payer 450,00 € par carte');

    await app.goOffline();
    await app.seeDisabled('Payer 450,00 € par carte');
    await app.see('Cette action sera possible dès le retour du réseau');
    await app.see(calls[0].ownerReference);
  },
);

check('staff issue a call, record its cheque, and reverse it when it bounces', async ({ server, openApp }) => {
  const { owner, statuses } = await ownerOwing(server, []);
  const app = await openApp({ as: server.staff.user.email });
  await app.see('Accueil');
  await app.openLink(`staff/calls/new?lotId=${owner.lot.id}`);
  await app.type('Libellé', 'Badge du parking');
  await app.type('Montant', '1 234,56');
  await app.setDate('Échéance', '2020-01-15');
  await app.tap('Émettre l’appel');

  await app.tap('Badge du parking');
  await app.tap('Saisir un règlement');
  await app.type('Montant reçu', '1 234,56');
  await app.tap('Chèque', { role: 'radio' });
  await app.tap('Enregistrer le règlement');
  await app.see('Payé');
  expect(await statuses()).toEqual(['paid']);

  await app.tap('Badge du parking');
  await app.tap('Voir le paiement');
  await app.tap('Annuler ce paiement');
  await app.type('Motif', 'Chèque sans provision');
  await app.tap('Confirmer l’annulation');
  await app.see('Le syndic a annulé ce paiement');
  expect(await statuses()).toEqual(['overdue']);
});

check('staff see a refund made in Stripe, export the period, and withdraw a batch', async ({ server, openApp }) => {
  const { owner, calls, statuses } = await ownerOwing(server);
  const { stripe } = server.standIns;
  const { clientSecret } = await owner.ok.post(`/calls/${calls[0].id}/pay`);
  stripe.refund(stripe.confirm(clientSecret).id, 10_000);
  await stripe.webhooks.settled();
  const app = await openApp({ as: server.staff.user.email });
  await app.see('Accueil');
  await app.openLink('staff/payments');
  await app.see('Remboursement fait dans Stripe · 100,00 €');
  await app.tap('Marquer comme traité');
  await app.tap('Clore l’alerte');
  await app.notSee('Remboursement fait dans Stripe');
  await app.tap('Exporter pour Excel');
  await eventually(async () => expect(String((await app.openedFiles())[0].buffer)).toContain('"450,00"'));

  const batch = await server.staff.ok.post('/call-batches', {
    buildingId: owner.lot.buildingId,
    label: 'Ravalement',
    dueDate: addDays(calls[0].dueDate, 1),
    lines: [{ label: '', key: 'general', amountCents: 90_000 }],
  });
  await app.openLink(`staff/call-batches/${batch.id}`);
  await app.tap('Annuler toute cette émission');
  await app.type('Motif', 'Montant erroné');
  await app.tap('Annuler les appels');
  await app.see('1 appel annulé');
  // The refund has reopened the first call.
  expect(await statuses()).toEqual(['cancelled', 'open']);
});

check('a call’s notice opens from its sheet, over which iOS can show no preview', async ({ server, openApp }) => {
  const app = await openCall(openApp, (await ownerOwing(server)).owner);
  await app.tap('Avis d’appel de fonds');
  await eventually(async () => expect(await app.openedFiles()).toHaveLength(1));
  const [{ buffer, isShared = false }] = await app.openedFiles();
  expect(buffer.toString('latin1', 0, 5)).toBe('%PDF-');
  expect(isShared).toBe(app.platform === 'ios');
});

check('offline, the plate’s Pay opens the saved call, with what a transfer needs', async ({ server, openApp }) => {
  const { owner, calls } = await ownerOwing(server);
  const app = await openApp({ as: owner.user.email });
  await app.tap('Paiements');
  await app.see(LABEL);
  await app.seeEnabled(/^Payer$/);
  await app.goOffline();
  await app.tap(/^Payer$/);
  await app.see(calls[0].ownerReference);
  await app.seeDisabled('Payer 450,00 € par carte');
});

check('the total and the list tell of a payment together, whichever view is chosen', async ({ server, openApp }) => {
  const { owner, calls } = await ownerOwing(server, [45_000, 1250]);
  const app = await openApp({ as: owner.user.email, path: 'payments' });
  await app.see('462,50 €');
  await app.see(LABEL);
  await server.staff.ok.post('/payments', { callIds: [calls[1].id], method: 'transfer' });
  await app.tap('Historique');
  await app.see(/Virement ?12,50 € ?Payé/);
  await app.notSee('462,50 €');
});

check('a total is no longer offered once one of its calls is settled elsewhere', async ({ server, openApp }) => {
  const { owner, calls } = await ownerOwing(server, [45_000, 1250, 800]);
  const app = await openApp({ as: owner.user.email, path: 'payments' });
  await app.tap('Tout payer');
  await app.tap('Payer 470,50 € par carte');
  await app.see('Carte de test');
  await app.tap('Fermer');
  await app.seeEnabled('Payer 470,50 € par carte');

  // At the last moment, so that no refresh can tell the app first.
  server.intercept(
    ({ url }) =>
      url.endsWith('/pay') && server.staff.ok.post('/payments', { callIds: [calls[0].id], method: 'cheque' }),
  );
  await app.tap('Payer 470,50 € par carte');
  await app.see('Ce total a changé');
  await app.notSee('Payer par virement');
  await app.tap('Voir le nouveau total');
  await app.tap('Tout payer');
  await app.seeEnabled('Payer 20,50 € par carte');
});

check('what is said of a card payment lasts only as long as it is true', async ({ server, openApp }) => {
  const { issue, dayFromNow, enterCard } = moneySteps(server);
  const owner = await server.createOwner();
  const spouse = await server.createOwner({ lots: owner.lots });
  const call = await issue(owner.lot, { label: LABEL, dueDate: dayFromNow(-3) });
  const app = await openCall(openApp, owner);
  await app.seeEnabled('Payer 450,00 € par carte');

  // At the last moment, so that no refresh can tell the app first.
  let spouses;
  server.intercept(({ url }) => {
    if (!url.endsWith('/pay') || spouses) return;
    return (spouses = spouse.ok.post(`/calls/${call.id}/pay`));
  });
  await app.tap('Payer 450,00 € par carte');
  await app.see('Un paiement par carte est en cours');
  await enterCard(await spouses, '4000000000009995');
  await spouse.ok.post(`/calls/${call.id}/release`);
  await app.see('Refusé, en retard');
  await app.notSee('Un paiement par carte est en cours');
  await app.notSee('insuffisante');

  await app.tap('Payer 450,00 € par carte');
  await app.seeEnabled('Valider 450,00 €');
  await app.goOffline();
  await app.tap('Fermer');
  await app.see('Nous vérifions si votre carte a été débitée');
  await app.goOnline();
  await app.see('Votre carte n’a pas été débitée');
  await app.notSee('Pas de connexion');
  await app.seeEnabled('Payer 450,00 € par carte');

  await owner.ok.post(`/calls/${call.id}/pay`);
  await app.tap('Fermer');
  await app.restart();
  await app.openLink(`lots/${owner.lot.id}`);
  await app.see(/Total à régler ?450,00 € en cours de traitement ?0,00 €/);
});

check('a withdrawn batch that keeps a paid call does not read as settled', async ({ server, openApp }) => {
  const { issueBatch, recordCheque } = moneySteps(server);
  const owner = await server.createOwner();
  const batchId = await issueBatch([owner.lot, await server.createLot({ buildingId: owner.lot.buildingId })]);
  await recordCheque((await owner.ok.get('/calls')).items);
  await server.staff.ok.post(`/call-batches/${batchId}/withdraw`, { reason: 'Erreur' });
  const app = await openApp({ as: server.staff.user.email, path: 'staff/call-batches' });
  await app.see('Annulé, sauf 100,00 € payés');
  await app.notSee('Soldé');
});

check(
  'a notice for three lots opens and pays all three, and Home’s Pay opens what is due',
  async ({ server, openApp }) => {
    const { ownerWithCalls, issueBatch } = moneySteps(server);
    const { owner } = await ownerWithCalls([100, 200, 300]);
    await issueBatch(owner.lots);
    const app = await openApp({ as: owner.user.email, path: 'notifications' });
    await app.tap(/300,00 € au total pour vos 3 lots/);
    await app.see(/À régler pour ces appels ?300,00 €/i);
    await app.tap('Tout payer');
    await app.tap('Payer 300,00 € par carte');
    await app.tap('Valider 300,00 €');
    await app.see('Reçu de paiement');
    await app.tap('Retour');
    await app.tap('Voir tout ce qui est à payer');

    await app.tap('Historique');
    await app.see('Carte bancaire');
    await app.tap('Accueil');
    await app.tap(/^Payer$/);
    await app.see(/Charges.*3,00 € ?À payer/);
    await app.notSee('Carte bancaire');
  },
);
