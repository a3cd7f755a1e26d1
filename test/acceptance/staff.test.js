import { check, eventually, expect } from '#test/harness/check.js';

const SEARCH = 'Copropriétaire, lot ou immeuble';
const openAsStaff = ({ server, openApp }, path) => openApp({ as: server.staff.user.email, path });

check('staff correct a column and name the types in the preview, then import and invite', async (world) => {
  const { staff, createBuilding } = world.server;
  const { id } = await createBuilding();
  const rows = [
    'Lot;Nature;Poids;Nom;Mail',
    '1;Péniche;600;Zoé Témoin;zoe@example.com',
    '2;;400;Zoé Témoin;zoe@example.com',
  ];
  const app = await openAsStaff(world, `staff/buildings/${id}/import`);
  await app.pick('Choisir un fichier', [
    { name: 'lots.csv', mimeType: 'text/csv', buffer: Buffer.from(rows.join('\n')) },
  ]);

  await app.see('Aucune colonne ne donne les tantièmes généraux');
  await app.tap(/^Poids/);
  await app.tap('Tantièmes généraux', { role: 'radio' });
  await app.see('Ligne 2 · Nature');
  await app.tap('Appartement', { role: 'radio' });
  await app.seeDisabled('Importer 2 lots');
  await app.tap('Cave', { role: 'radio', nth: 1 });
  await app.tap('Inviter 1 copropriétaire');
  await app.tap('Importer 2 lots');

  await app.see('2 lots importés, 1 invitation créée');
  const { items } = await staff.ok.get(`/buildings/${id}/lots`);
  expect(items.map(({ type, shares, access }) => [type, shares, access])).toEqual([
    ['apartment', 600, 'invited'],
    ['cellar', 400, 'invited'],
  ]);
});

check('staff add a lot with a key, edit it, and change where the money goes', async (world) => {
  const { staff, createBuilding } = world.server;
  const { id } = await createBuilding();
  const app = await openAsStaff(world, `staff/buildings/${id}`);
  await app.tap('Ajouter un lot');
  await app.type('Numéro de lot', '12B');
  await app.tap('Cave');
  await app.type('Surface', '6,5');
  await app.type('Tantièmes généraux', 'beaucoup');
  await app.see('Saisissez un nombre.');
  await app.type('Tantièmes généraux', '1 480');
  await app.tap('Ajouter une clé de répartition');
  await app.type('Nom de la nouvelle clé', 'Esc. B');
  await app.type('Tantièmes de la nouvelle clé', '7');
  await app.tap('Enregistrer');

  await app.tap('Modifier le lot');
  await app.type('Étage', '-1');
  await app.tap('Enregistrer');
  await app.see('Étage 1er sous-sol');
  const [lot] = (await staff.ok.get(`/buildings/${id}/lots`)).items;
  const { surfaceM2, shares, keys } = await staff.ok.get(`/staff/lots/${lot.id}`);
  expect([surfaceM2, shares, keys]).toEqual([6.5, 1480, { 'Esc. B': 7 }]);

  await app.tap('Retour');
  await app.tap('Modifier l’immeuble');
  await app.type('IBAN', 'FR14 2004 1010 0505 0001 3M02 607');
  await app.see('Cet IBAN n’est pas valide');
  await app.type('IBAN', 'FR14 2004 1010 0505 0001 3M02 606');
  await app.tap('Enregistrer');
  await app.tap('Changements de bénéficiaire');
  await app.see('Avant : FR76 3000');
});

check('staff find a lot without its accents, see what a sale hands over, and record it', async (world) => {
  const { staff, createLot, createOwner } = world.server;
  const lot = await createLot({ ownerName: 'Hélène Vendeuse' });
  const seller = await createOwner({ lots: [lot] });
  await staff.ok.post('/calls', { lotId: lot.id, label: 'Ravalement', amountCents: 45_000, dueDate: '2099-01-01' });

  const app = await openAsStaff(world);
  await app.type(SEARCH, 'helene');
  await app.tap('Hélène Vendeuse');
  await app.tap(`Lot ${lot.number}`);
  await app.tap('Enregistrer une vente');
  await app.type('Nom de l’acquéreur', 'Zoé Acheteuse');
  await app.type('E-mail de l’acquéreur', 'zoe@example.com');
  await app.tap('Voir le récapitulatif');
  await app.see(/Passe à l’acquéreur ?Ravalement/);
  await app.tap('Enregistrer la vente');

  await app.see(/Anciens propriétaires ?Hélène Vendeuse/);
  await app.seeEnabled('Copier le lien de zoe@example.com');
  expect((await seller.get(`/lots/${lot.id}`)).status).toBe(404);
});

check('staff invite an owner, copy the link, send it again and revoke it', async (world) => {
  const { staff, createLot } = world.server;
  await createLot({ number: '7', ownerName: 'Paul Témoin' });
  const app = await openAsStaff(world);
  await app.tap('Invitation d’un copropriétaire');
  await app.type('E-mail', 'paul@example.com');
  await app.tap('Ajouter un lot');
  await app.type(SEARCH, 'temoin');
  await app.tap('Lot 7');
  await app.tap('Envoyer l’invitation');

  await app.tap('Copier le lien de paul@example.com');
  const [{ link }] = (await staff.ok.get('/invitations?email=paul')).items;
  await eventually(async () => expect(await app.clipboard()).toBe(link));
  await app.tap('Renvoyer à paul@example.com');
  await app.see('Invitation renvoyée');
  await app.tap('Révoquer l’invitation de paul@example.com');
  await app.tap('Révoquer');
  await app.see('Invitation révoquée');
  expect((await staff.ok.get('/invitations?email=paul')).items[0].status).toBe('revoked');
});

check('staff invite a colleague and remove them, and unlink an owner', async (world) => {
  const { as, createOwner } = world.server;
  const owner = await createOwner();
  const app = await openAsStaff(world, 'staff/team');
  await app.tap('Inviter un collègue');
  await app.type('E-mail', 'thomas@example.com');
  await app.tap('Envoyer l’invitation');
  await app.see('Invitations en attente');

  const colleague = await as('thomas@example.com');
  await app.tap('Retour');
  await app.seeEnabled('Appel de fonds pour un immeuble');
  await app.openLink('staff/team');
  await app.tap(`Retirer ${colleague.user.displayName}`);
  await app.tap('Retirer');
  await app.see('Membre retiré');
  expect((await colleague.get('/staff/home')).status).toBe(401);

  await app.openLink(`staff/lots/${owner.lot.id}`);
  await app.tap(`Retirer l’accès de ${owner.user.displayName}`);
  await app.tap('Retirer l’accès');
  await app.see('Personne n’a encore accès à ce lot.');
  expect((await owner.get(`/lots/${owner.lot.id}`)).status).toBe(404);
});

check('a member who removes themselves is told what it means, and cannot do it offline', async (world) => {
  const { staff, as } = world.server;
  await staff.ok.post('/invitations', { email: 'thomas@example.com', role: 'staff' });
  await as('thomas@example.com');
  const app = await openAsStaff(world, 'staff/team');
  const leave = `Retirer ${staff.user.displayName}`;
  await app.seeEnabled(leave);
  await app.goOffline();
  await app.seeDisabled(leave);
  await app.goOnline();

  await app.tap(leave);
  await app.see('il faudra qu’un collègue vous invite');
  await app.tap('Quitter l’équipe');
  await app.seeEnabled('Démo');
  expect((await staff.get('/staff/home')).status).toBe(401);
});

check('a form says so when the lot or building that it was opened for cannot be named', async (world) => {
  const unknownId = '00000000-0000-4000-8000-000000000000';
  const app = await openAsStaff(world, `staff/invitations/new?lotId=${unknownId}`);
  await app.see('Élément introuvable');
  await app.openLink(`staff/contacts/form?buildingId=${unknownId}`);
  await app.seeEnabled('Immeuble : Nom indisponible');
});

check('staff see their unread notifications without opening the menu', async (world) => {
  const owner = await world.server.createOwner();
  await owner.ok.post('/me/deletion-request');
  const app = await openAsStaff(world);
  await app.tap('Notifications 1');
  await app.see('Demande de suppression de données');
});

check('one tap clears a search and brings the queues back', async (world) => {
  await world.server.createLot();
  const app = await openAsStaff(world);
  await app.type(SEARCH, 'zzz');
  await app.see('Aucun résultat');
  await app.tap('Effacer la recherche');
  await app.seeEnabled(/Demandes de documents/);
  await app.notSee('Aucun résultat');
  expect(await app.valueOf(SEARCH)).toBe('');
});

check('saving a lot keeps a colleague’s change to its keys, unless a key was edited', async (world) => {
  const { staff, createLot } = world.server;
  const { id } = await createLot();
  const setKeys = (...keys) => staff.ok.patch(`/lots/${id}`, { keys: keys.map((name) => ({ name, shares: 7 })) });
  const keysNow = async () => (await staff.ok.get(`/staff/lots/${id}`)).keys;
  await setKeys('Ascenseur');
  const app = await openAsStaff(world, `staff/lots/${id}`);
  await app.tap('Modifier le lot');
  await app.type('Étage', '-1');
  await setKeys('Ascenseur', 'Chauffage');
  await app.tap('Enregistrer');
  await app.see('Étage 1er sous-sol');
  expect(await keysNow()).toEqual({ Ascenseur: 7, Chauffage: 7 });

  await app.see('Chauffage');
  await app.tap('Modifier le lot');
  await app.type('Tantièmes : Ascenseur', '');
  await app.tap('Enregistrer');
  await eventually(async () => expect(await keysNow()).toEqual({ Chauffage: 7 }));
});
