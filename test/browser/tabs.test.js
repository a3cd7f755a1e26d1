import { check, expect } from '#test/harness/check.js';

async function openHome({ server, openApp }) {
  const owner = await server.createOwner();
  const call = { lotId: owner.lot.id, label: 'Ravalement', amountCents: 45_000, dueDate: '2090-01-01' };
  await server.staff.ok.post('/calls', call);
  const app = await openApp({ as: owner.user.email });
  await app.see('Prochaine échéance');
  return { app, call };
}

check('the keyboard never reaches a tab that is behind another', async (setting) => {
  const { app } = await openHome(setting);
  await app.tap('Paiements');
  await app.see('Ravalement');

  const reached = [];
  for (let presses = 0; presses < 25; presses += 1) {
    await app.page().keyboard.press('Tab');
    reached.push(await app.page().evaluate(() => document.activeElement.ariaLabel));
  }
  expect(reached).toContain('À payer');
  expect(reached).not.toContain('Profil');
});

check('Payments says when its total could not be refreshed, and trying again mends it', async (setting) => {
  const { app, call } = await openHome(setting);
  await app.tap('Paiements');
  await app.see('450,00 €');
  await app.tap('Accueil');

  const failure = app.failRequests('/balances');
  await setting.server.staff.ok.post('/calls', call);
  await app.tap('Paiements');
  await app.seeEnabled('Réessayer');
  await app.notSee('900,00 €');

  failure.end();
  await app.tap('Réessayer');
  await app.see('900,00 €');
});
