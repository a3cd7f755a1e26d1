import { check, eventually, expect } from '#test/harness/check.js';

const pick = (app, name, ...rows) =>
  app.pick('Choisir un fichier', [{ name, mimeType: 'text/csv', buffer: Buffer.from(rows.join('\n')) }]);

async function openImport({ server, openApp }, ...rows) {
  const { id } = await server.createBuilding();
  const file = { name: 'premier.csv', content: rows.join('\n') };
  if (rows.length > 0) await server.staff.ok.upload(`/buildings/${id}/import`, file);
  const app = await openApp({ as: server.staff.user.email, path: `staff/buildings/${id}/import` });
  const list = async (path) => (await server.staff.ok.get(path)).items;
  return { app, lots: () => list(`/buildings/${id}/lots`), owners: () => list(`/owner-accounts?buildingId=${id}`) };
}

const answer = async (app, label) => {
  await app.seeEnabled(label, { role: 'radio' });
  await app.tap(label, { role: 'radio' });
};

check('staff answer a list’s questions, import it with its balances, and undo it', async (world) => {
  const { app, lots, owners } = await openImport(world);
  await pick(app, 'lots.csv', 'Nom;Lot;Type;Tantièmes;Solde', 'Ana Témoin;1;T2;600;-120,50', ';11;Cave;400;');
  await answer(app, 'Le copropriétaire doit cette somme');
  await app.see(/Fichier : crédit de 120,50/);
  await answer(app, 'Oui, reporter les noms');
  await app.see('Lots 1, 11');
  await app.tap('Importer 2 lots');
  await app.see('2 lots importés, 1 écriture inscrite');
  expect((await owners()).map(({ balanceCents }) => balanceCents)).toEqual([-12050]);

  await app.tap('Importer des lots');
  await app.tap('Annuler l’import de lots.csv');
  await app.see('Une écriture ne s’efface pas');
  await app.tap(/^Annuler l’import$/);
  await app.see('Import annulé');
  expect([await lots(), (await owners())[0].balanceCents]).toEqual([[], 0]);
});

check('a second import shows the building’s totals, and is refused once a colleague changes them', async (world) => {
  const { app, lots } = await openImport(world, 'Lot;Type;Tantièmes', '1;T2;800', '3;Cave;200');
  await pick(app, 'lots.csv', 'Lot;Type;Tantièmes', '1;T2;800', '30;Cave;200');
  await app.see('Diffère du fichier');
  await app.tap('Retirer le lot 3');
  await app.see('Lots retirés');
  await app.notSee('Diffère du fichier');

  await world.server.staff.ok.patch(`/lots/${(await lots())[0].id}`, { shares: 790 });
  await app.tap('Importer 1 lot');
  await app.see('L’immeuble a changé depuis l’aperçu');
  await app.see(/Avant : 790\sAprès : 800/);
  await app.tap('Importer 2 lots');
  await app.see('2 lots importés, 1 lot retiré');
  expect((await lots()).map(({ number }) => number)).toEqual(['1', '30']);
});

check('staff check balances against the books at a date, and a lost reply posts them once', async (world) => {
  const { app, owners } = await openImport(world, 'Lot;Type;Tantièmes;Compte;Nom', '1;T2;10;451;Karl Essai');
  await answer(app, 'Soldes');
  await pick(app, 'balance.csv', 'Compte;Débit;Crédit', '451;340,00;');
  await app.see('un montant débiteur est dû par le copropriétaire');
  await app.setDate('Date des soldes', '2025-12-31');
  await app.see('Soldes au 31 décembre 2025');

  const cut = app.loseReply('POST', /import$/);
  await app.tap('Inscrire 1 écriture');
  await cut;
  await eventually(async () => expect((await owners())[0].balanceCents).toBe(34000));
  await app.seeEnabled('Inscrire 1 écriture');
  await app.tap('Inscrire 1 écriture');
  await app.see('1 écriture inscrite');
  const { items } = await world.server.staff.ok.get(`/owner-accounts/${(await owners())[0].id}/entries`);
  expect(items.map(({ date, amountCents }) => [date, amountCents])).toEqual([['2025-12-31', 34000]]);
});
