import { check, eventually, expect } from '#test/harness/check.js';
import { seeSaved } from '#test/harness/saved.js';
import { moneySteps } from '#test/support/money.js';

const DAY_MS = 86_400_000;

function stepsOn(server) {
  const { issue, dayFromNow } = moneySteps(server);
  const post = (lot, action, json) => server.staff.ok.post(`/owner-accounts/${lot.ownerAccountId}/${action}`, json);
  return {
    post,
    dayFromNow,
    issue: (lot, label, amountCents, days) => issue(lot, { label, amountCents, dueDate: dayFromNow(days) }),
    receive: (lot, amountCents) => post(lot, 'receipts', { amountCents, method: 'cheque' }),
    charged: () => server.standIns.stripe.charges().map(({ amount }) => amount),
  };
}

check(
  'Pay takes what is due now less credit, never another amount, and later calls can be paid ahead',
  async (setting) => {
    const { server, openApp } = setting;
    const { post, issue, receive, charged } = stepsOn(server);
    const building = await server.createBuilding({ accountHolder: 'SDC 12 RUE DES TILLEULS' });
    const owner = await server.createOwner({ lots: [await server.createLot({ buildingId: building.id })] });
    const { lot } = owner;
    const { ownerReference } = await issue(lot, 'Charges', 77_064, -3);
    await post(lot, 'fees', { amountCents: 2000, reason: 'Mise en demeure' });
    await issue(lot, 'Toiture', 50_000, 30);
    await issue(lot, 'Ravalement', 10_000, 60);
    await receive(lot, 30_000);

    const app = await openApp({ as: owner.user.email });
    await app.see(/Total à régler ?490,64 €.*790,64 € appelés, moins 300,00 € de crédit ?À venir ensuite : 600,00 €/i);
    await app.tap('Paiements', { role: 'tab' });
    await app.see(/Exigible ?Lot.*Charges.*Ensemble du compte.*À venir ?Lot.*Toiture/);
    await app.tap(/^Payer$/);
    await app.see(new RegExp(`SDC 12 RUE DES TILLEULS.*${ownerReference}.*Montant ?490,64 €.*lit ce code`));
    await app.notSee('AF-');

    // At the last moment, so that no refresh can tell the app first.
    let cheque;
    server.intercept(({ url }) => url.endsWith('/pay') && (cheque ??= receive(lot, 1000)));
    await app.tap('Payer 490,64 € par carte');
    await app.see('Le montant a changé entre-temps');
    await app.tap('Payer 480,64 € par carte');
    await app.tap('Valider 480,64 €');
    await app.see('Reçu de paiement');
    await app.tap('Retour');

    await app.see(/Prochaine échéance ?500,00 €/i);
    await app.tap('Régler aussi les appels à venir');
    await app.tap('Payer 600,00 € par carte');
    await app.tap('Valider 600,00 €');
    await app.see('Reçu de paiement');
    expect(charged().sort()).toEqual([48_064, 60_000]);
    expect(server.standIns.stripe.intents()[0].description).toBe(`${building.name} · ${ownerReference}`);
  },
);

check('with several accounts, each is paid ahead from its own line', async ({ server, openApp }) => {
  const { issue, charged } = stepsOn(server);
  const lots = [];
  for (const name of ['Les Acacias', 'Le Belvédère']) {
    lots.push(await server.createLot({ buildingId: (await server.createBuilding({ name })).id }));
  }
  const owner = await server.createOwner({ lots });
  for (const [index, lot] of lots.entries()) {
    await issue(lot, 'Charges', 10_000, -3);
    await issue(lot, 'Toiture', 20_000 * (index + 1), 30);
  }

  const app = await openApp({ as: owner.user.email, path: 'payments' });
  await app.see(/Les Acacias.*Régler aussi les appels à venir.*Le Belvédère.*Régler aussi les appels à venir/);
  await app.tap('Régler aussi les appels à venir, Le Belvédère');
  await app.tap('Payer 500,00 € par carte');
  await app.tap('Valider 500,00 €');
  await app.see('Reçu de paiement');
  expect(charged()).toEqual([50_000]);
});

check('offline, calls fall due as days pass, for all lots or one, and the statement is there', async (setting) => {
  const { server, openApp } = setting;
  const { issue, receive } = stepsOn(server);
  const flat = await server.createLot({ number: '7' });
  const cellar = await server.createLot({ number: '31', sameOwnerAs: flat });
  const elsewhere = await server.createLot({ number: '2', buildingId: (await server.createBuilding()).id });
  const owner = await server.createOwner({ lots: [flat, cellar, elsewhere] });
  await issue(flat, 'Charges', 40_000, 5);
  await issue(cellar, 'Cave', 15_000, 10);
  await issue(flat, 'Toiture', 7000, 40);
  await receive(flat, 10_000);
  await receive(elsewhere, 2500);

  const app = await openApp({ as: owner.user.email });
  await app.see(/Prochaine échéance ?300,00 €.*autres appels : 25,00 €/i);
  for (const saved of ['getBalances', /unpaid\\*":true\}\)/, 'Chèque', 'calledCents']) await seeSaved(app, saved);
  await seeSaved(app, new RegExp(`getMyEntries[^)]*${flat.ownerAccountId}`));
  await app.goOffline();
  await app.restart({ afterMs: 15 * DAY_MS });
  await app.see(/Total à régler ?450,00 €/i);
  await app.choose('Lot affiché', 'Lot 2');
  await app.see(/Votre crédit ?25,00 €/i);

  await app.openLink(`lots/${cellar.id}`);
  await app.see(/150,00 € appelés, moins 100,00 € de crédit ?50,00 €/);
  await app.tap('Total à régler');
  await app.tap(/^Payer$/);
  await app.seeDisabled('Payer 50,00 € par carte');
  await app.tap('Fermer');
  await app.tap('Relevé de compte');
  await app.see(/Solde dû aujourd’hui ?450,00 €/i);
  await app.see(/À venir ?Toiture.*520,00 €.*Cave.*450,00 €.*Charges.*300,00 €.*Chèque.*Solde créditeur : 100,00 €/);
  await app.tap('Par année');
  await app.see('dont 0,00 € réglés');
});

check('someone with one lot of two pays that lot’s call whole, and sees no credit or statement', async (setting) => {
  const { server, openApp } = setting;
  const { issue, receive, charged } = stepsOn(server);
  const flat = await server.createLot();
  const cellar = await server.createLot({ sameOwnerAs: flat });
  const relative = await server.createOwner({ lots: [cellar] });
  await issue(flat, 'Charges', 40_000, -5);
  await issue(cellar, 'Cave', 15_000, -1);
  await receive(flat, 10_000);

  const app = await openApp({ as: relative.user.email, path: 'payments' });
  await app.see(/Total à régler ?150,00 €/i);
  await app.notSee(/crédit|Relevé de compte/);
  await app.tap(/^Payer$/);
  await app.tap('Payer 150,00 € par carte');
  await app.tap('Valider 150,00 €');
  await app.see('Reçu de paiement');
  expect(charged()).toEqual([15_000]);
});

check(
  'a seller with no lot left sees what they owe, pays it, and keeps their statement and receipts',
  async (setting) => {
    const { server, openApp } = setting;
    const { issue, receive, dayFromNow, charged } = stepsOn(server);
    const seller = await server.createOwner();
    const { lot } = seller;
    await issue(lot, 'Charges', 12_000, -60);
    await issue(lot, 'Toiture', 185_716, -30);
    await issue(lot, 'Ravalement', 9900, 30);
    await receive(lot, 15_000);
    await server.staff.ok.post(`/lots/${lot.id}/sales`, { ownerName: 'Acheteur', saleDate: dayFromNow(0) });

    const app = await openApp({ as: seller.user.email });
    await app.see(/Total à régler ?1 827,16 €.*Vous n’avez plus de lot/i);
    await app.notSee(/à jour|Aucun lot rattaché|À venir/);
    await app.openLink('payments');
    await app.tap('Toiture');
    await app.tap('Payer 1 827,16 € par carte');
    await app.tap('Valider 1 827,16 €');
    await app.see('Reçu de paiement');
    expect(charged()).toEqual([182_716]);

    await app.tap('Retour');
    await app.tap('Accueil', { role: 'tab' });
    await app.see(/Vous n’avez rien à régler.*Vous n’avez plus de lot/);
    await app.tap('Relevé de compte');
    await app.see(/Solde aujourd’hui ?0,00 €/i);
    await app.tap('Relevé en PDF');
    await app.setDate('Du', dayFromNow(1));
    await app.seeDisabled('Télécharger le relevé');
    await app.setDate('Du', dayFromNow(-40));
    await app.tap('Télécharger le relevé');
    await eventually(async () => expect((await app.openedFiles())[0].buffer.toString('latin1', 0, 5)).toBe('%PDF-'));
    await app.tap('Fermer');
    await app.tap('Chèque');
    await app.see(/Paiement reçu ?150,00 €/i);
  },
);
