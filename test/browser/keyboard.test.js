import { check, eventually, expect } from '#test/harness/check.js';
import { moneySteps } from '#test/support/money.js';
import { tenantFields } from '#test/support/records.js';

const focusedName = (page) => page.evaluate(() => document.activeElement.getAttribute('aria-label'));
const seeFocusOn = (page, name) => eventually(async () => expect(await focusedName(page)).toContain(name));
const seeFocusOnTitle = (page) => page.locator('h1:focus').waitFor();

/** Holds back the page's animation frames, as a busy machine does. Resolves to what lets them run. */
async function holdFrames(page) {
  await page.evaluate(() => {
    window.lateFrames = [];
    window.requestAnimationFrame = (callback) => window.lateFrames.push(callback);
  });
  return () => page.evaluate(() => window.lateFrames.splice(0).forEach((callback) => callback(performance.now())));
}

async function tabTo(page, name) {
  for (let presses = 0; presses < 60; presses += 1) {
    await page.keyboard.press('Tab');
    if ((await focusedName(page)) === name) return;
  }
  throw new Error(`Tab never reaches "${name}".`);
}

check('a selector works from the keyboard, and keeps the focus', async ({ server, openApp }) => {
  const lots = [await server.createLot({ number: '7' }), await server.createLot({ number: '31' })];
  const owner = await server.createOwner({ lots });
  const app = await openApp({ as: owner.user.email });
  const page = app.page();
  const selector = page.getByRole('combobox');
  await app.see('Total à régler');

  await tabTo(page, 'Lot affiché');
  await page.keyboard.press('Enter');
  await page.getByRole('listbox').waitFor();
  await page.keyboard.press('ArrowDown');
  await seeFocusOn(page, 'Tous mes lots');
  await page.keyboard.press('Escape');
  await seeFocusOn(page, 'Lot affiché');
  expect(await selector.getAttribute('aria-expanded')).toBe('false');

  for (const choose of ['Enter', 'Space']) {
    await page.keyboard.press('Space');
    await page.getByRole('listbox').waitFor();
    for (let step = 0; step < (choose === 'Enter' ? 2 : 3); step += 1) await page.keyboard.press('ArrowDown');
    const wanted = await focusedName(page);
    await page.keyboard.press(choose);
    await eventually(async () => expect(await selector.innerText()).toBe(wanted));
    await seeFocusOn(page, 'Lot affiché');
  }
});

check('Enter sends a form, and a refused one goes to its first error', async ({ server, openApp }) => {
  const owner = await server.createOwner();
  const app = await openApp({ as: owner.user.email, path: `lots/${owner.lot.id}/tenants/form` });
  const page = app.page();
  await app.type('Prénom', 'Zoé');
  await app.setDate('Début du bail', '2025-04-01');
  await tabTo(page, 'Note');
  await page.keyboard.type('Deux\nlignes');
  await tabTo(page, 'Enregistrer');
  await page.keyboard.press('Enter');
  await seeFocusOn(page, 'Nom');
  await page.keyboard.type('Martin\n');
  await seeFocusOn(page, 'E-mail');
  await page.keyboard.type('zoe@example.com\n');
  await app.see('Locataire ajouté');
  expect((await owner.ok.get(`/lots/${owner.lot.id}/tenants`)).items).toMatchObject([{ note: 'Deux\nlignes' }]);
});

check('a form, a switch and a sheet work from the keyboard', async ({ server, openApp }) => {
  const owner = await server.createOwner();
  const saved = (values) => eventually(async () => expect(await owner.ok.get('/me')).toMatchObject(values));
  const app = await openApp({ as: owner.user.email });
  const page = app.page();
  await app.see('Total à régler');
  await tabTo(page, 'Profil');
  await page.keyboard.press('Enter');
  await app.see('Mes coordonnées');
  await eventually(async () => expect(await page.evaluate(() => document.activeElement.textContent)).toBe('Profil'));

  await tabTo(page, 'Téléphone');
  await page.keyboard.type('06 12 34 56 78');
  await tabTo(page, 'Enregistrer');
  await page.keyboard.press('Enter');
  await saved({ phone: '+33612345678' });
  await tabTo(page, 'Demandes d’assistance');
  await page.keyboard.press('Space');
  await saved({ notifPrefs: { incidents: false } });

  await app.type('Nom', 'Pas enregistré');
  await tabTo(page, 'Retour');
  await page.keyboard.press('Enter');
  const sheet = page.getByRole('dialog', { name: /Abandonner la saisie/ });
  await sheet.waitFor();
  for (let presses = 0; presses < 8; presses += 1) {
    await page.keyboard.press('Tab');
    expect(await sheet.evaluate((dialog) => dialog.contains(document.activeElement))).toBe(true);
  }
  await page.keyboard.press('Escape');
  await sheet.waitFor({ state: 'detached' });
  await seeFocusOn(page, 'Retour');
  expect(await app.valueOf('Nom')).toBe('Pas enregistré');
});

check('the focus is never dropped: by a busy button, a sheet, or a control that goes', async ({ server, openApp }) => {
  const owner = await server.createOwner();
  const app = await openApp({ as: owner.user.email, path: 'data-deletion' });
  const page = app.page();
  await app.see('Ce qui sera supprimé');
  await tabTo(page, 'Télécharger mes données');
  await page.keyboard.press('Enter');
  await eventually(async () => expect(await app.openedFiles()).toHaveLength(1));
  await seeFocusOn(page, 'Télécharger mes données');

  for (const name of ['Demander la suppression', 'Envoyer la demande']) {
    await tabTo(page, name);
    await page.keyboard.press('Enter');
  }
  await app.see('Demande enregistrée');
  await seeFocusOnTitle(page);

  const staff = await openApp({ as: server.staff.user.email, path: 'staff/invitations/new' });
  await staff.tap(/Ajouter un lot/);
  const sheet = staff.page().getByRole('dialog');
  await sheet.waitFor();
  await staff.page().keyboard.press('Escape');
  await sheet.waitFor({ state: 'detached' });
  await seeFocusOn(staff.page(), 'Ajouter un lot');
});

check('a page whose first frame is late leaves the focus where it has since been put', async ({ server, openApp }) => {
  const owner = await server.createOwner();
  const app = await openApp({ as: owner.user.email });
  const page = app.page();
  await app.see('Total à régler');
  await tabTo(page, 'Profil');
  const runFrames = await holdFrames(page);
  await page.keyboard.press('Enter');
  await app.seeEnabled('Se déconnecter');
  await tabTo(page, 'Se déconnecter');

  await runFrames();
  expect(await focusedName(page)).toBe('Se déconnecter');
});

check('a filter that swaps its list keeps the focus, however late the frames', async ({ server, openApp }) => {
  const owner = await server.createOwner();
  const app = await openApp({ as: owner.user.email });
  const page = app.page();
  await app.see('Total à régler');
  const runFrames = await holdFrames(page);
  await app.tap('Paiements', { role: 'tab' });
  await page.getByRole('radio', { name: 'À payer' }).press('End');
  await page.getByRole('radio', { name: 'Historique', checked: true }).waitFor();

  await runFrames();
  expect(await focusedName(page)).toBe('Historique');
});

check('the tab bar and a radio group are one stop each, and follow the arrow keys', async ({ server, openApp }) => {
  const owner = await server.createOwner();
  const app = await openApp({ as: owner.user.email });
  const page = app.page();
  async function pressFor(key, role, name) {
    await page.keyboard.press(key);
    await page.getByRole(role, { name, [role === 'tab' ? 'selected' : 'checked']: true }).waitFor();
    await seeFocusOn(page, name);
  }
  await app.see('Total à régler');
  await tabTo(page, 'Accueil');
  await pressFor('ArrowLeft', 'tab', 'Assistance');
  await pressFor('Home', 'tab', 'Accueil');
  await pressFor('ArrowRight', 'tab', 'Paiements');

  await app.seeEnabled('À payer', { role: 'radio' });
  await tabTo(page, 'À payer');
  await pressFor('ArrowDown', 'radio', 'Tous les appels');
  await pressFor('End', 'radio', 'Historique');
  await pressFor('ArrowRight', 'radio', 'À payer');
  for (const role of ['tab', 'radio'])
    expect(await page.getByRole(role).and(page.locator('[tabindex="0"]:not([inert] *)')).count()).toBe(1);
});

check('when a row is deleted, the focus goes to the next one, or else to the title', async ({ server, openApp }) => {
  const owner = await server.createOwner();
  for (const firstName of ['Anne', 'Bruno', 'Chloé'])
    await owner.ok.post(`/lots/${owner.lot.id}/tenants`, tenantFields({ firstName }));
  const app = await openApp({ as: owner.user.email, path: `lots/${owner.lot.id}/tenants` });
  const page = app.page();
  await app.see('Anne');
  const [, second, third] = (await owner.ok.get(`/lots/${owner.lot.id}/tenants`)).items.map((it) => it.firstName);
  async function remove(firstName) {
    for (const name of [`Supprimer ${firstName}`, 'Supprimer le locataire'])
      await page.getByRole('button', { name }).press('Enter');
    await app.notSee(firstName);
  }

  await remove(second);
  await seeFocusOn(page, `Appeler ${third}`);
  await remove(third);
  await seeFocusOnTitle(page);
});

check('a button that its own action removes passes the focus on', async ({ server, openApp }) => {
  const { ownerWithCalls, enterCard } = moneySteps(server);
  const { owner, call, buildingId } = await ownerWithCalls();
  const intent = await enterCard(await owner.ok.post(`/calls/${call.id}/pay`));
  server.standIns.stripe.refund(intent.id);
  await server.standIns.stripe.webhooks.settled();
  const app = await openApp({ as: server.staff.user.email, width: 'desk', path: 'staff/payments' });
  const page = app.page();
  const handled = page.getByRole('button', { name: /traité/ });
  await handled.press('Enter');
  await page.getByRole('button', { name: 'Clore l’alerte' }).press('Enter');
  await handled.waitFor({ state: 'detached' });
  await page.locator('[role=main] :focus').waitFor();

  await app.openLink(`staff/buildings/${buildingId}/import`);
  const buffer = Buffer.from('Lot;Nature;Poids\n901;Cave;600');
  await app.pick('Choisir un fichier', [{ name: 'lots.csv', mimeType: 'text/csv', buffer }]);
  await seeFocusOn(page, 'Changer de fichier');
});
