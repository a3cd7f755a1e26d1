import { check, eventually, expect } from '#test/harness/check.js';
import { createDriver } from '#test/harness/driver.js';
import { seeSaved } from '#test/harness/saved.js';
import { letAppSave } from '#test/harness/tab.js';
import { tabScreen } from '#test/harness/tabScreen.js';
import { fileIncident } from '#test/support/incidents.js';

async function openSecondTab(app, url, prepare) {
  const page = await app.page().context().newPage();
  await prepare?.(page);
  await page.goto(url);
  return createDriver({ ...tabScreen(() => page), actions: { page: () => page } });
}

async function writeDraft(app, description) {
  await app.tap('Nouvelle demande');
  await app.choose('Catégorie', 'Fuite d’eau');
  await app.type('Description', description);
  await app.tap('Envoyer la demande');
  await app.see('Demande pas encore envoyée');
}

check('each tab keeps the drafts written in the other, and drops those discarded', async ({ server, openApp }) => {
  const owner = await server.createOwner();
  const first = await openApp({ as: owner.user.email, path: 'assistance' });
  await first.see('Aucune demande');
  await seeSaved(first, /^(?=.*getHome)(?=.*getMyIncidents)/s);
  await first.goOffline();
  const second = await openSecondTab(first, `${server.url}/app/assistance`);
  await second.see('Aucune demande');

  await writeDraft(first, 'Écrit dans le premier onglet');
  await writeDraft(second, 'Écrit puis abandonné');
  await second.tap('Supprimer le brouillon');
  await second.tap('Supprimer');
  await writeDraft(second, 'Écrit dans le second onglet');
  await letAppSave(second.page());
  await second.page().close();
  await first.restart();

  await first.goOnline();
  await eventually(async () => {
    const { items } = await owner.ok.get('/incidents');
    expect(items.map(({ description }) => description).sort()).toEqual([
      'Écrit dans le premier onglet',
      'Écrit dans le second onglet',
    ]);
  });
});

check('a message left unsent in a closed tab goes from the other, once', async ({ server, openApp }) => {
  const owner = await server.createOwner();
  const incident = await fileIncident(owner);
  const first = await openApp({ as: owner.user.email });
  await first.see('Total à régler');
  const holdMessages = (page) => page.route('**/chat.sendMessage', () => {});
  const second = await openSecondTab(first, `${server.url}/app/incidents/${incident.id}`, holdMessages);
  await second.seeEnabled('Votre message');

  await second.type('Votre message', 'Toujours pas de plombier');
  await second.tap('Envoyer le message');
  await second.see('Toujours pas de plombier');
  await letAppSave(second.page());
  await second.page().close();

  const written = () => server.standIns.chat.workspace.messages.filter(({ t }) => !t).map(({ msg }) => msg);
  await eventually(() => expect(written()).toEqual(['Toujours pas de plombier']));
});
