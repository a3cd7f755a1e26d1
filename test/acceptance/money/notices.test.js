import { check, eventually, expect } from '#test/harness/check.js';
import { moneySteps } from '#test/support/money.js';

async function seePdfOpened(app) {
  await eventually(async () => expect(await app.openedFiles()).toHaveLength(1));
  const [{ buffer }] = await app.openedFiles();
  expect(buffer.toString('latin1', 0, 5)).toBe('%PDF-');
}

check('staff are told of a notice to post, print it and mark it posted', async ({ server, openApp }) => {
  const lot = await server.createLot({ ownerName: 'Mme Courrier' });
  await moneySteps(server).issueBatch([lot]);
  const app = await openApp({ as: server.staff.user.email });
  await app.tap('1 avis à poster');
  await app.see(/Pas d’adresse postale/);
  await app.tap('Imprimer (PDF)');
  await seePdfOpened(app);
  await app.tap('Marquer 1 avis comme posté');
  await app.tap('Oui, c’est posté');
  await app.see('Rien à poster');
  expect((await server.staff.ok.get('/notices')).items.map(({ status }) => status)).toEqual(['posted']);
});

check('an owner finds their notice and opens it', async ({ server, openApp }) => {
  const owner = await server.createOwner();
  await moneySteps(server).issueBatch(owner.lots);
  const app = await openApp({ as: owner.user.email });
  await app.tap('Paiements');
  await app.tap('Mes avis');
  await app.tap(/Avis du /);
  await seePdfOpened(app);
});
