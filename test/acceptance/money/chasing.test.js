import { addDays, parisDateOf } from '#domain/dates.js';
import { check, expect } from '#test/harness/check.js';

const address = { lines: ['3 rue des Essais'], postcode: '75019', city: 'Paris', country: null };

check('late payers are reminded once confirmed, then sent a formal demand', async ({ server, openApp }) => {
  const { staff } = server;
  const { id: buildingId } = await server.createBuilding({ name: 'Les Lilas' });
  const dueDate = addDays(parisDateOf(server.clock.now()), -40);
  const paths = [];
  for (const [index, ownerName] of ['Zoé Témoin', 'Paul Exemple'].entries()) {
    const lot = await server.createLot({ buildingId, ownerName });
    paths.push(`/owner-accounts/${lot.ownerAccountId}`);
    await staff.ok.patch(paths[index], { address, email: `late${index}@example.com` });
    await staff.ok.post('/calls', { lotId: lot.id, label: 'Charges', amountCents: 77_064, dueDate });
  }
  await staff.ok.put(`${paths[1]}/chase-hold`, { reason: 'plan' });

  const app = await openApp({ as: staff.user.email, path: `staff/arrears?buildingId=${buildingId}` });
  await app.tap('Relancer');
  await app.see('Laissés de côté');
  await app.seeEnabled('Envoyer 1 relance');
  await staff.ok.post(`${paths[0]}/receipts`, { amountCents: 30_000, method: 'cheque' });
  await app.tap('Envoyer 1 relance');
  await app.see('Rien n’est parti');
  await app.see('Zoé Témoin · 470,64 €');
  await app.tap('Envoyer 1 relance');
  await app.see('Par e-mail : 1. À poster : 0.');
  await server.drain();

  await app.tap('Mettre en demeure');
  await app.tap(/^Zoé Témoin/, { role: 'checkbox' });
  await app.tap('Préparer 1 mise en demeure');
  await app.tap('Noter 1 courrier comme posté');
  await app.see('Aucun courrier à poster');
  const { items } = await staff.ok.get(`/chase-letters?buildingId=${buildingId}`);
  expect(items.map(({ step, status, amountCents }) => [step, status, amountCents])).toEqual([
    ['demand', 'posted', 47_064],
    ['reminder', 'emailed', 47_064],
  ]);
});
