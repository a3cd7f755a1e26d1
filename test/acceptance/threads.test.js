import { Buffer } from 'node:buffer';
import { check, eventually, expect } from '#test/harness/check.js';

const PICTURE =
  'iVBORw0KGgoAAAANSUhEUgAAAAgAAAAGCAYAAAD+Bd/7AAAACXBIWXMAAAPoAAAD6AG1e1JrAAAADElEQVQImWNgGA4AAADGAAGVHepQAAAAAElFTkSuQmCC';

const report = (owner) => ({
  lotId: owner.lot.id,
  category: 'leak',
  urgency: 'normal',
  description: 'Le plafond goutte.',
});

async function write(app, text) {
  await app.type('Votre message', text);
  await app.tap('Envoyer le message');
}

async function reply({ staff, nobody }, incident, msg) {
  const { url, roomId, chatUserId, token } = await staff.ok.post(`/incidents/${incident.id}/chat`);
  await nobody.ok.request('POST', `${url}/api/v1/chat.sendMessage`, {
    json: { message: { rid: roomId, msg } },
    headers: { 'x-user-id': chatUserId, 'x-auth-token': token },
  });
}

const timesShown = async (app, text) => (await app.text()).split(text).length - 1;

/** An owner on the page of their incident, with one message already sent. */
async function openThread({ server, openApp }) {
  const owner = await server.createOwner();
  const incident = await owner.ok.post('/incidents', report(owner));
  const app = await openApp({ as: owner.user.email });
  await app.tap('Assistance');
  await app.tap(/Fuite d’eau/);
  await write(app, 'Bonjour <à tous> 💧');

  const { chat } = server.standIns;
  const written = () => chat.workspace.messages.filter(({ t }) => !t).map(({ msg }) => msg);
  await eventually(() => expect(written()).toEqual(['Bonjour <à tous> 💧']));
  await app.notSee('En attente d’envoi');
  await chat.webhooks.settled();
  return { app, owner, incident, chat, written };
}

check('a reply from the firm arrives live, under its author’s name', async (world) => {
  const { app, incident } = await openThread(world);
  const { staff } = world.server;
  world.server.standIns.chat.webhooks.drop();
  await reply(world.server, incident, 'Le plombier arrive.');

  await app.see(`${staff.user.displayName} · Syndic Le plombier arrive.`);
  expect(await timesShown(app, 'Bonjour <à tous> 💧')).toBe(1);
});

check('a message whose reply is lost, or whose token has lapsed, is sent once', async (world) => {
  const { app, chat, written } = await openThread(world);
  const cut = app.loseReply('POST', 'chat.sendMessage');
  await write(app, 'Premier');
  await cut.happened();
  await app.notSee('En attente d’envoi');

  for (const user of chat.workspace.users) user.tokens = [];
  await write(app, 'Second');
  await eventually(() => expect(written().slice(1)).toEqual(['Premier', 'Second']));
  await app.notSee('En attente d’envoi');
  expect([await timesShown(app, 'Premier'), await timesShown(app, 'Second')]).toEqual([1, 1]);
});

check('a message shows at once, and goes after a restart without its page being opened', async (world) => {
  const { app, written } = await openThread(world);
  const cut = app.hangRequest('POST', 'chat.sendMessage');
  await write(app, 'Toujours pas de plombier');
  await cut.happened();
  await app.see('Toujours pas de plombier En attente d’envoi');

  await app.restart();
  await eventually(() => expect(written().slice(1)).toEqual(['Toujours pas de plombier']));
});

check('a message that the chat server refuses is kept, to try again', async (world) => {
  const { app, chat, written } = await openThread(world);
  chat.faults.fail(400, { path: 'chat.sendMessage', times: 1 });
  await write(app, 'Des nouvelles');
  await app.see('Des nouvelles Non envoyé');
  await app.tap('Supprimer');
  await app.see('son texte sera perdu');
  await app.tap('Annuler');

  await app.tap('Réessayer');
  await eventually(() => expect(written().slice(1)).toEqual(['Des nouvelles']));
  await app.notSee('Non envoyé');
});

check(
  'with chat or the network down, the thread shows its saved messages and says why one cannot write',
  async (world) => {
    const { app, chat } = await openThread(world);
    await app.type('Votre message', 'Pas fini');
    chat.faults.down();
    await app.see('La messagerie est injoignable');
    await app.seeDisabled('Votre message');
    chat.faults.up();
    await app.seeEnabled('Votre message');
    expect(await app.valueOf('Votre message')).toBe('Pas fini');

    await app.goOffline();
    await app.restart();
    await app.tap('Assistance');
    await app.tap(/Fuite d’eau/);
    await app.see('Bonjour <à tous> 💧');
    await app.see('Vous pourrez écrire dès le retour du réseau.');
    await app.seeDisabled('Votre message');
  },
);

check('an owner closes their incident once it is resolved', async (world) => {
  const { app, owner, incident } = await openThread(world);
  await app.notSee('Clore la demande');
  await world.server.staff.ok.patch(`/incidents/${incident.id}`, { status: 'resolved' });
  await app.wait(30_000);

  await app.tap('Clore la demande');
  await app.tap('Oui, clore');
  await app.see('Cette demande est close');
  expect((await owner.ok.get(`/incidents/${incident.id}`)).status).toBe('closed');
  await app.tap('Retour');
  await app.see('Demandes closes');
});

check('an open thread follows its status and photos, is read live, and is reopened by a message', async (world) => {
  const { server } = world;
  const { app, owner, incident, chat } = await openThread(world);
  const path = `/incidents/${incident.id}`;
  await app.see('Attend une réponse');
  await reply(server, incident, 'C’est réparé.');
  await app.see('C’est réparé.');
  await chat.webhooks.settled();
  await server.staff.ok.patch(path, { status: 'resolved' });
  await owner.ok.upload(`${path}/photos`, { name: 'plafond.png', content: Buffer.from(PICTURE, 'base64') });
  await app.see('votre message rouvre la demande');
  await app.seeEnabled('Agrandir la photo 1');
  await app.notSee('Attend une réponse');
  await eventually(async () =>
    expect((await owner.ok.get('/notifications')).items.map(({ read }) => read)).toEqual([true, true]),
  );

  await write(app, 'Ça fuit toujours !');
  await app.notSee('Résolu');
  await app.tap('Retour');
  await app.see('Signalé Attend une réponse');
});
