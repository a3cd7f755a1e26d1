import { addMonths } from '#domain/accounting/budgets.js';
import { check, expect } from '#test/harness/check.js';
import { moneySteps } from '#test/support/money.js';

check(
  'staff enter a budget late, say what its past instalment becomes, change it and copy it',
  async ({ server, openApp }) => {
    const { buildingId } = await server.createLot();
    const first = moneySteps(server).dayFromNow(-15);
    const budgets = async () => (await server.staff.ok.get('/budgets')).items;
    const app = await openApp({
      as: server.staff.user.email,
      path: `staff/call-batches/budgets/form?buildingId=${buildingId}`,
    });
    await app.type('Libellé', 'Budget 2040');
    await app.type('Montant 1', '4000');
    await app.tap('En une fois');
    await app.setDate('À partir du', first);
    await app.tap('Par trimestre');
    await app.tap('Enregistrer le budget');
    await app.see('Son jour d’émission est passé');
    await app.tap('L’émettre maintenant');
    await app.tap('Enregistrer le budget');
    await app.see('Dont 1 000,00 € déjà appelés');

    await app.tap('Modifier');
    await app.type('Montant 1', '5000');
    await app.tap('Supprimer l’échéance 4');
    await app.see('2 000,00 €, émission le');
    await app.tap('Enregistrer le budget');
    await app.seeEnabled('Copier pour l’année suivante');
    expect((await budgets())[0].instalments.map(({ amountCents }) => amountCents)).toEqual([100_000, 200_000, 200_000]);

    await app.tap('Copier pour l’année suivante');
    await app.tap('Enregistrer le budget');
    await app.see('Dont 0,00 € déjà appelés');
    const [copy] = await budgets();
    expect([copy.label, copy.totalCents]).toEqual(['Budget 2041', 500_000]);
    expect(copy.dueDates).toEqual([0, 3, 6].map((months) => addMonths(addMonths(first, months), 12)));
    await app.tap(/Émission automatique le/);
    await app.tap('Émettre les appels');
    await app.see('Dont 1 666,67 € déjà appelés');
    await app.tap('Arrêter les échéances à venir');
    await app.tap('Arrêter le budget');
    await app.seeEnabled('Reprendre ce budget');
  },
);

check('staff correct a paid batch, then issue an adjustment and take it back', async ({ server, openApp }) => {
  const { issueBatch, recordCheque, dayFromNow } = moneySteps(server);
  const owner = await server.createOwner();
  const batchId = await issueBatch(owner.lots);
  await recordCheque((await owner.ok.get('/calls')).items);
  const credit = async () => (await owner.ok.get('/balances')).items[0].creditCents;
  const app = await openApp({ as: server.staff.user.email, path: `staff/call-batches/${batchId}` });
  await app.tap('Corriger cette émission');
  await app.type('Montant 1', '80');
  await app.type('Motif', 'Devis revu');
  await app.tap('Voir l’effet');
  await app.see('20,00 € en crédit');
  await app.tap('Remplacer les appels');
  await app.seeEnabled('Voir l’appel remplacé');
  expect(await credit()).toBe(2000);

  await app.openLink(`staff/call-batches/adjustment?buildingId=${owner.lot.buildingId}`);
  await app.type('Libellé', 'Régularisation 2026');
  await app.setDate('Date d’approbation des comptes', dayFromNow(-1));
  await app.setDate('Échéance', dayFromNow(30));
  await app.type('Montant 1', '230,10');
  await app.tap('À rendre');
  await app.tap('Voir la répartition');
  await app.see('230,10 € en crédit');
  await app.tap('Émettre la régularisation');
  await app.tap('Annuler cette régularisation');
  expect(await credit()).toBe(25_010);
  await app.type('Motif', 'Mauvais exercice');
  await app.tap('Annuler la régularisation');
  await app.see('Annulé le');
  expect(await credit()).toBe(2000);
});
