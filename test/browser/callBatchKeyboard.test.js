import { check, expect } from '#test/harness/check.js';

check('an amount added from the keyboard takes the focus', async ({ server, openApp }) => {
  const { buildingId } = await server.createLot();
  const path = `staff/call-batches/new?buildingId=${buildingId}`;
  const app = await openApp({ as: server.staff.user.email, width: 'desk', path });
  await app.type('Montant 1', '1200');
  await app.page().getByRole('button', { name: 'Ajouter un montant' }).press('Enter');
  await app.see('Montant 2');
  await app.page().keyboard.type('680,50');
  expect([await app.valueOf('Montant 1'), await app.valueOf('Montant 2')]).toEqual(['1200', '680,50']);
});
