import { check, expect } from '#test/harness/check.js';

/** Signs in on a page while Home's reply, which lists the lots, is kept waiting. */
async function openBeforeHome({ server, openApp }, path) {
  const owner = await server.createOwner();
  const app = await openApp({ path });
  await app.see('Bienvenue');
  const home = app.hangRequest('GET', '/home');
  await app.signIn(owner.user.email);
  await home.happened();
  return { app, owner };
}

for (const [path, message] of [
  ['assistance', 'Signalez-le ici'],
  ['meetings', 'La prochaine apparaîtra ici'],
  ['documents', 'Demandez-le au syndic'],
  ['requests', 'suivez sa préparation ici'],
])
  check(`${path} does not tell an owner whose lots are still loading that they have none`, async (world) => {
    const { app } = await openBeforeHome(world, path);
    await app.see(new RegExp(`${message}|dès qu’un lot`));
    expect(await app.text()).toContain(message);
  });

check('the form for a document waits for the lots, and says so if there is none', async (world) => {
  const { app, owner } = await openBeforeHome(world, 'requests/form');
  await app.see('Demander un document');
  expect(await app.text()).not.toContain('Précisions');

  await world.server.staff.ok.delete(`/lots/${owner.lot.id}/owners/${owner.user.id}`);
  await app.restart();
  await app.openLink('requests/form');
  await app.see('dès qu’un lot sera rattaché');
});
