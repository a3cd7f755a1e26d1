import { check, eventually, expect } from '#test/harness/check.js';
import { tenantFields } from '#test/support/records.js';

check('an impossible date is an error, and never erases the saved one', async ({ server, openApp }) => {
  const owner = await server.createOwner();
  const tenants = `/lots/${owner.lot.id}/tenants`;
  const { id } = await owner.ok.post(tenants, tenantFields({ leaseEnd: '2030-11-11' }));
  const savedEnd = async () => (await owner.ok.get(`/tenants/${id}`)).leaseEnd;
  const app = await openApp({ as: owner.user.email, path: `${tenants.slice(1)}/form?tenantId=${id}` });
  await app.see('11 novembre 2030');
  const field = app.page().getByLabel('Fin du bail');
  const { keyboard } = app.page();

  // The order of day and month is the browser's own. Typed as a month, 31 gives a date that exists.
  await field.focus();
  await keyboard.type('31');
  if (await field.inputValue()) {
    await field.fill('2030-11-11');
    await field.click({ position: { x: 20, y: 24 } });
    await keyboard.type('1131');
  }
  await app.tap('Enregistrer');
  await app.see('Saisissez une date valide.');
  expect(await savedEnd()).toBe('2030-11-11');

  await field.click({ position: { x: 20, y: 24 } });
  for (const key of ['Backspace', 'ArrowRight', 'Backspace', 'ArrowRight', 'Backspace']) await keyboard.press(key);
  await app.notSee('Saisissez une date valide.');
  await app.tap('Enregistrer');
  await eventually(async () => expect(await savedEnd()).toBeNull());
});
