import { check, expect } from '../../../test/harness/check.js';

// Under Jest alone: in a browser, a link loads the app anew.
for (const [way, payCalls, amount] of [
  ['one call', 'Ravalement', '450,00 €'],
  ['a whole balance', 'Tout payer', '462,50 €'],
]) {
  check(`a link waits for the end of a card payment of ${way}`, async ({ server, openApp }) => {
    const owner = await server.createOwner();
    const issue = (label, amountCents) =>
      server.staff.ok.post('/calls', { lotId: owner.lot.id, label, amountCents, dueDate: '2090-01-01' });
    await issue('Ravalement', 45_000);
    const linked = await issue('Badge', 1250);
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
