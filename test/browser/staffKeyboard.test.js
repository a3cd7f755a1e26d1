import { check, eventually, expect } from '#test/harness/check.js';

/** Presses a control from the keyboard, as someone would who had tabbed to it. */
const press = (app, name, role = 'button') => app.page().getByRole(role, { name }).press('Enter');

const seeFocusOn = (app, name) =>
  eventually(async () => {
    const focused = app.page().getByRole('button', { name }).and(app.page().locator(':focus'));
    expect(await focused.count()).toBe(1);
  });

check('the focus stays in place through a lot picker and an invitation sent again', async ({ server, openApp }) => {
  await server.createLot({ number: '7', ownerName: 'Paul Témoin' });
  const app = await openApp({ as: server.staff.user.email, width: 'desk', path: 'staff/invitations/new' });
  await app.type('E-mail', 'paul@example.com');
  await press(app, /Ajouter un lot/);
  await app.see('Cherchez par nom');
  await app.page().keyboard.type('temoin');
  await press(app, /^Lot 7/);
  await seeFocusOn(app, /Ajouter un lot/);

  await press(app, 'Envoyer l’invitation');
  await press(app, /^Renvoyer/);
  await app.see('Invitation renvoyée');
  await seeFocusOn(app, /^Renvoyer/);
});

check('the focus returns to an import’s column once its role is chosen', async ({ server, openApp }) => {
  const { id } = await server.createBuilding();
  const app = await openApp({ as: server.staff.user.email, width: 'desk', path: `staff/buildings/${id}/import` });
  const buffer = Buffer.from('Lot;Nature;Poids\n1;Cave;600');
  await app.pick('Choisir un fichier', [{ name: 'lots.csv', mimeType: 'text/csv', buffer }]);
  await press(app, /^Poids/);
  // An arrow only moves here, since a choice closes the sheet.
  await app.page().getByRole('radio', { name: 'Numéro de lot' }).press('ArrowRight');
  await app.seeEnabled('Tantièmes généraux', { role: 'radio' });
  await app.page().keyboard.press('Enter');
  await app.seeEnabled('Importer 1 lot');
  await seeFocusOn(app, /^Poids/);
});

check('clearing a search leaves the focus in its box', async ({ server, openApp }) => {
  const app = await openApp({ as: server.staff.user.email, width: 'desk', path: 'staff/buildings' });
  await app.type('Nom ou adresse', 'zzz');
  await press(app, 'Effacer la recherche');
  await app.page().keyboard.type('tilleuls');
  expect(await app.valueOf('Nom ou adresse')).toBe('tilleuls');
});

check('Enter in a field only leads to the summary of a sale', async ({ server, openApp }) => {
  const lot = await server.createLot();
  const app = await openApp({
    as: server.staff.user.email,
    width: 'desk',
    path: `staff/owners/${lot.ownerAccountId}/sale`,
  });
  await app.type('Nom de l’acquéreur', 'Zoé Acheteuse');
  await app.type('E-mail de l’acquéreur', 'zoe@example.com');
  await app.page().getByRole('textbox', { name: 'E-mail de l’acquéreur' }).press('Enter');
  await app.see('Qui gagne un accès');
  expect((await server.staff.ok.get('/sales')).items).toEqual([]);
  await press(app, 'Enregistrer la vente');
  await eventually(async () => {
    const { items } = await server.staff.ok.get('/invitations');
    expect(items.map(({ email }) => email)).toContain('zoe@example.com');
  });
});
