import { check } from '#test/harness/check.js';

async function issueCall(server) {
  const owner = await server.createOwner();
  const call = { lotId: owner.lot.id, label: 'Ravalement', amountCents: 45_000, dueDate: '2090-01-01' };
  return { owner, call: await server.staff.ok.post('/calls', call) };
}

for (const role of ['owner', 'staff']) {
  check(`a call’s sheet tells ${role} when it could not be refreshed`, async ({ server, openApp }) => {
    const { owner, call } = await issueCall(server);
    const [{ user }, path] = role === 'staff' ? [server.staff, 'staff/calls'] : [owner, 'payments'];
    const app = await openApp({ as: user.email, path });
    await app.see('Ravalement');
    const failure = app.failRequests(`/calls/${call.id}`);
    await app.tap('Ravalement', { role: 'button' });
    await app.seeEnabled('Réessayer');

    await server.staff.ok.post('/payments', { callIds: [call.id], method: 'transfer' });
    failure.end();
    await app.tap('Réessayer');
    await app.see('Payé le');
  });
}

check('a linked call never opens over another tab, however slowly its page loads', async ({ server, openApp }) => {
  const { owner, call } = await issueCall(server);
  const app = await openApp({ as: owner.user.email, profile: { serviceWorkers: 'block' } });
  await app.see('Prochaine échéance');
  const page = app.page();
  let letCodeArrive;
  const mayArrive = new Promise((resolve) => (letCodeArrive = resolve));
  await page.route('**/assets/pages-*', (route) => mayArrive.then(() => route.continue()));
  await page.goto(`${server.url}/app/payments?callId=${call.id}`, { waitUntil: 'commit' });
  await app.tap('Accueil', { role: 'tab' });

  const asked = page.waitForResponse(`**/calls/${call.id}`);
  letCodeArrive();
  await asked;
  await app.notSee('Payer par virement');
  await app.tap('Paiements', { role: 'tab' });
  await app.seeEnabled('Ravalement', { role: 'button' });
});
