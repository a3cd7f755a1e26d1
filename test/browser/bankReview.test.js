import { parisDateOf } from '#domain/dates.js';
import { check, expect } from '#test/harness/check.js';
import { csvOf } from '#test/support/bank.js';

check('a statement is dropped on the page, and reviewed with the keyboard', async ({ server, openApp }) => {
  const colin = await server.createLot({ ownerName: 'COLIN Marc' });
  const nguyen = await server.createLot({ buildingId: colin.buildingId, ownerName: 'NGUYEN Lan' });
  const day = parisDateOf(server.clock.now());
  const file = csvOf([
    [day, 1000, 'VIR COLIN'],
    [day, 2000, 'VIR SOPHIE TEMOIN'],
  ]);
  const app = await openApp({ as: server.staff.user.email, path: `staff/bank/${colin.buildingId}` });
  await app.see('Aucune ligne à vérifier');
  const page = app.page();
  await page.evaluate(({ name, content }) => {
    const dataTransfer = new globalThis.DataTransfer();
    dataTransfer.items.add(new File([content], name));
    globalThis.dispatchEvent(new globalThis.DragEvent('drop', { dataTransfer }));
  }, file);
  await app.see('À décider (2)');

  await page.getByRole('checkbox').first().focus();
  for (const key of ['Space', 'ArrowDown', 'Space']) await page.keyboard.press(key);
  await page.locator('input:focus').waitFor();
  await page.keyboard.type('ngu');
  await page.keyboard.press('Enter');
  await app.see('Valider 2 lignes');
  await page.locator('[role=checkbox]:focus').waitFor();
  await page.keyboard.press('Control+Enter');
  await app.see('2 lignes validées');
  const balanceOf = async (lot) => (await server.staff.ok.get(`/owner-accounts/${lot.ownerAccountId}`)).balanceCents;
  expect([await balanceOf(colin), await balanceOf(nguyen)]).toEqual([-1000, -2000]);
});
