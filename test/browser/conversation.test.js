import { check, eventually, expect } from '#test/harness/check.js';
import { fileIncident, joinThread, noticesAbout } from '#test/support/incidents.js';

const numbersShown = async (app) =>
  [...(await app.text()).matchAll(/Message n°(\d+)/g)].map(([, number]) => Number(number));

async function write(app, number) {
  await app.type('Votre message', `Message n°${number}`);
  await app.tap('Envoyer le message');
}

check(
  'owner and staff converse in two windows while the chat server stops and returns',
  async ({ server, openApp }) => {
    const { chat } = server.standIns;
    const owner = await server.createOwner();
    const incident = await fileIncident(owner);
    const phone = await openApp({ as: owner.user.email });
    const desk = await openApp({ as: server.staff.user.email, width: 'desk' });
    await phone.tap('Assistance');
    await desk.tap(/Incidents/);
    for (const app of [phone, desk]) await app.tap(/Fuite d’eau/);

    async function bothShow(numbers) {
      for (const app of [phone, desk]) {
        await eventually(async () => expect(await numbersShown(app)).toEqual(numbers));
        await app.notSee('En attente d’envoi');
      }
    }
    await write(phone, 1);
    await bothShow([1]);
    await write(desk, 2);
    await bothShow([1, 2]);

    // It stops with one message on its way, and the portal hears nothing of the next ones.
    chat.webhooks.drop();
    chat.faults.hang({ path: 'chat.sendMessage' });
    await write(phone, 3);
    await phone.see('Message n°3 En attente d’envoi');
    chat.faults.down();
    for (const app of [phone, desk]) {
      await app.see('La messagerie est injoignable');
      await app.seeDisabled('Votre message');
    }
    expect(await numbersShown(desk)).toEqual([1, 2]);

    chat.faults.clear();
    await bothShow([1, 2, 3]);
    await write(desk, 4);
    await bothShow([1, 2, 3, 4]);

    await server.portal.jobs.run('chat.sweep');
    const { items } = await owner.ok.get(`/incidents/${incident.id}/messages`);
    expect(items.map(({ body }) => body.at(-1))).toEqual(['4', '3', '2', '1']);
    expect(await noticesAbout(owner, incident)).toEqual(['messageReceived', 'messageReceived']);

    await desk.tap('Changer le statut');
    await desk.tap('En cours', { role: 'radio' });
    await desk.tap('Enregistrer');
    await desk.notSee('Nouveau statut');
    await phone.wait(30_000);
    await phone.see('En cours');
  },
);

check('a long thread opens on its last message and follows new ones', async ({ server, openApp }) => {
  const owner = await server.createOwner();
  const incident = await fileIncident(owner);
  const thread = await joinThread(server.staff, incident);
  for (let number = 1; number <= 120; number += 1) await thread.say(`Message n°${number}`);

  const app = await openApp({ as: owner.user.email });
  await app.tap('Assistance');
  await app.tap(/Fuite d’eau/);
  async function expectInView(number) {
    const top = async (locator) => (await locator.boundingBox({ timeout: 1000 })).y;
    const messageTop = await top(app.page().getByText(`Message n°${number}`, { exact: true }));
    expect(messageTop).toBeGreaterThan(0);
    expect(messageTop).toBeLessThan(await top(app.page().getByLabel('Votre message')));
  }
  await eventually(() => expectInView(120));
  await thread.say('Message n°121');
  await eventually(() => expectInView(121));
});
