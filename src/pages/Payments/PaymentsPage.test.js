// Under Jest alone: in a browser, a link loads the app anew.
import { check, eventually, expect } from '#test/harness/check.js';

const issueCall = (server, { lot }, label, amountCents) =>
  server.staff.ok.post('/calls', { lotId: lot.id, label, amountCents, dueDate: '2090-01-01' });

for (const [way, payCalls, amount] of [
  ['one call', 'Ravalement', '450,00 €'],
  ['a whole balance', 'Tout payer', '462,50 €'],
]) {
  check(`a link waits for the end of a card payment of ${way}`, async ({ server, openApp }) => {
    const owner = await server.createOwner();
    await issueCall(server, owner, 'Ravalement', 45_000);
    const linked = await issueCall(server, owner, 'Badge', 1250);
    const app = await openApp({ as: owner.user.email, path: 'payments' });
    await app.tap(payCalls);
    await app.tap(`Payer ${amount} par carte`);
    await app.seeEnabled(`Valider ${amount}`);

    await app.openLink(`payments?callId=${linked.id}`);
    await app.wait(1000);
    await app.seeEnabled(`Valider ${amount}`);
    await app.tap('Fermer');
    await app.seeEnabled('Payer 12,50 € par carte');
    expect((await owner.ok.get('/calls')).items.map(({ status }) => status)).toEqual(['open', 'open']);
  });
}

check('a link held during a payment that succeeds is there after the receipt', async ({ server, openApp }) => {
  const owner = await server.createOwner();
  const paid = await issueCall(server, owner, 'Ravalement', 45_000);
  const linked = await issueCall(server, owner, 'Badge', 1250);
  const app = await openApp({ as: owner.user.email, path: `payments?callId=${paid.id}` });
  await app.tap('Payer 450,00 € par carte');
  await app.seeEnabled('Valider 450,00 €');
  await app.openLink(`payments?callId=${linked.id}`);
  await app.wait(1000);
  await app.tap('Valider 450,00 €');
  await app.see('Reçu de paiement');
  await app.tap('Retour');
  await app.seeEnabled('Payer 12,50 € par carte');
});

check('leaving while Pay is on its way frees the call, and opens no card sheet', async ({ server, openApp }) => {
  const owner = await server.createOwner();
  const call = await issueCall(server, owner, 'Ravalement', 45_000);
  const app = await openApp({ as: owner.user.email, path: `payments?callId=${call.id}` });
  await app.seeEnabled('Payer 450,00 € par carte');
  await server.db.transaction().execute(async (trx) => {
    await trx.selectFrom('calls').select('id').forUpdate().execute();
    await app.tap('Payer 450,00 € par carte');
    await app.openLink('profile');
    await app.wait(1000);
  });

  await eventually(async () => {
    expect(await server.db.selectFrom('payments').select('status').execute()).toEqual([{ status: 'cancelled' }]);
  });
  await app.see('Mes coordonnées');
  await app.notSee('Ravalement');
  expect((await owner.ok.get(`/calls/${call.id}`)).status).toBe('open');
});
