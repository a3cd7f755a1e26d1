import { check, eventually, expect } from '#test/harness/check.js';

const LYON = { lines: ['4 quai des Exemples', 'Bâtiment B'], postcode: '69002', city: 'Lyon', country: null };

check('staff find an owner, fill in the record, invite to every lot and remove an access', async (world) => {
  const { staff, createLot, createOwner } = world.server;
  const flat = await createLot({ number: '7', ownerName: 'Sophie Lefèvre' });
  const cellar = await createLot({ number: '31', type: 'cellar', sameOwnerAs: flat });
  const son = await createOwner({ lots: [cellar] });
  await son.ok.post('/incidents', {
    lotId: cellar.id,
    category: 'leak',
    urgency: 'normal',
    description: 'La cave est inondée.',
  });
  const path = `/owner-accounts/${flat.ownerAccountId}`;

  const app = await world.openApp({ as: staff.user.email });
  await app.type('Copropriétaire, lot ou immeuble', 'Mme Lefevre');
  await app.tap(/^Sophie Lefèvre/);
  await app.see('La cave est inondée.');
  await app.see('Lot 31 seulement');

  await app.tap('Modifier la fiche');
  await app.type('E-mail', 'sophie@example.com');
  await app.tap('Par courrier');
  await app.tap('Ajouter une personne');
  await app.type('Nom de la personne 1', 'Une erreur');
  await app.tap('Ajouter une personne');
  await app.type('Nom de la personne 2', 'Yvonne Lefèvre');
  await app.choose('Qualité de la personne 2', 'Usufruit');
  await app.tap('Retirer la personne 1');
  await app.tap('Enregistrer');
  await app.see('Saisissez une adresse pour l’envoi par courrier.');
  await app.type('Adresse', LYON.lines.join('\n'));
  await app.type('Code postal', '69002');
  await app.type('Ville', 'Lyon');
  await app.tap('Enregistrer');
  await app.see(/Yvonne Lefèvre ?Usufruit/);

  await app.tap('Modifier les notes');
  await app.type('Notes', 'Appeler le matin.');
  await staff.ok.patch(path, { notes: 'Écrit par un collègue.' });
  await app.tap('Enregistrer');
  await app.see('Actuellement enregistré : Écrit par un collègue.');
  await app.tap('Enregistrer');
  await eventually(async () =>
    expect(await staff.ok.get(path)).toMatchObject({
      address: LYON,
      delivery: 'post',
      notes: 'Appeler le matin.',
      people: [{ name: 'Yvonne Lefèvre', capacity: 'usufructuary' }],
    }),
  );

  await app.tap('Inviter');
  await app.tap(/^Retirer : Lot 31/);
  await app.tap('Ajouter ce lot');
  await app.tap('Envoyer l’invitation');
  await app.see(/sophie@example.com ?Lots 7, 31/);
  await app.tap(`Retirer l’accès de ${son.user.displayName}`);
  await app.tap('Retirer l’accès');
  await app.see('Personne n’a encore accès.');
  expect((await son.get(`/lots/${cellar.id}`)).status).toBe(404);
});

check('an owner changes their address and asks for post', async ({ server, openApp }) => {
  const owner = await server.createOwner();
  const { ownerAccountId } = owner.lot;
  await server.staff.ok.patch(`/owner-accounts/${ownerAccountId}`, { code: 'C42', notes: 'Mauvais payeur.' });

  const app = await openApp({ as: owner.user.email, path: 'profile' });
  await app.tap(/^Ma fiche/);
  await app.see('C42');
  await app.notSee('Mauvais payeur.');
  await app.type('Adresse', '4 quai des Exemples');
  await app.type('Code postal', '6900');
  await app.type('Ville', 'Lyon');
  await app.tap('Par courrier');
  await app.tap('Enregistrer');
  await app.see('Saisissez cinq chiffres');
  await app.type('Code postal', '69002');
  await app.tap('Enregistrer');
  await app.see('Demander la suppression de mes données');

  expect(await owner.ok.get(`/owner-accounts/${ownerAccountId}`)).toMatchObject({
    address: { ...LYON, lines: ['4 quai des Exemples'] },
    delivery: 'post',
  });
});

check('staff see who changed an address, and who gains a lot that they add', async ({ server, openApp }) => {
  const owner = await server.createOwner();
  const { ownerAccountId, buildingId } = owner.lot;
  await owner.ok.patch(`/owner-accounts/${ownerAccountId}`, { address: LYON, delivery: 'post' });
  const app = await openApp({ as: server.staff.user.email, path: `staff/owners/${ownerAccountId}` });
  await app.see(`par ${owner.user.displayName} (copropriétaire)`);
  await app.tap(/^Adresse ou envoi modifié/);
  await app.see('Après : 4 quai des Exemples, Bâtiment B, 69002 Lyon · Par courrier');
  await app.tap('Fermer');

  await app.openLink(`staff/buildings/${buildingId}/lot-form`);
  await app.type('Numéro de lot', 'P9');
  await app.tap('Cave');
  await app.type('Tantièmes généraux', '10');
  await app.tap('À un copropriétaire déjà dans l’immeuble');
  await app.tap(/^Copropriétaire :/);
  await app.tap(/^M. et Mme Exemple/);
  await app.see(new RegExp(`${owner.user.email}\\)? aura accès à ce lot`));
  await app.tap('Enregistrer');
  await app.tap('Fiche du copropriétaire');
  await app.see('Lot P9');
  expect((await owner.ok.get('/lots')).items.map(({ number }) => number)).toEqual([owner.lot.number, 'P9']);
});
