import { BUILDINGS } from '#demo/sampleFirm/property.js';

const pathTo = ({ id }, kind = 'lots') => `staff/buildings/${id}/import?kind=${kind}`;

const preview = (rows, answer) => async (app) => {
  const file = { name: 'export.csv', mimeType: 'text/csv', buffer: Buffer.from(rows.join('\n')) };
  await app.pick(/Choisir un fichier|Choose a file/, [file]);
  await app.see(/Colonnes du fichier|The file’s columns/);
  if (!answer) return;
  await app.tap(answer, { role: 'radio' });
  await app.see(/Dans ce fichier, un montant|In this file, a/);
};

const SECOND_LIST = [
  'Lot;Type;Tantièmes;Copropriétaire;Adresse;E-mail',
  '1;Local commercial;1750;Atelier Boisseau SARL;;',
  '2;Local commercial;1050;;;',
  '3;Appartement;1600;Camille Faure;8 rue Neuve 69003 Lyon;camille@example.com',
  '4;Appartement;1100;Luc Barbié;;',
  '5;Appartement;1700;Amina Haddad;;',
  '6;Appartement;1200;Succession Picard;;',
  '7;Appartement;1500;Julien Gaillard;;',
  '80;Cave;100;Camille Faure;;',
];
const AMOUNTS = ['Succession Picard;1 240,50', 'Luc Barbier;-120,00', 'Amina Haddad;0'];

/** Its own id makes it one import, however many times it is sent. */
async function afterAnImport(api) {
  const file = { name: 'surfaces.csv', content: 'Lot;Tantièmes;Surface\n12;40;4,2' };
  const options = JSON.stringify({ id: '00000000-0000-4000-8000-000000000026' });
  await api.upload(`/buildings/${BUILDINGS.belvedere.id}/import`, file, { options });
  return pathTo(BUILDINGS.belvedere);
}

export default [
  { name: 'import-again', path: pathTo(BUILDINGS.artisans), steps: preview(SECOND_LIST) },
  {
    name: 'import-balances',
    path: pathTo(BUILDINGS.artisans, 'balances'),
    steps: preview(['Nom;Solde', ...AMOUNTS], /doit cette somme|owes it/),
  },
  {
    name: 'import-adjustment',
    path: pathTo(BUILDINGS.artisans, 'adjustment'),
    steps: preview(['Nom;Régularisation', ...AMOUNTS], /doit cette somme|owes it/),
  },
  { name: 'import-history', path: afterAnImport, steps: (app) => app.see('surfaces.csv') },
  { name: 'import-undo', path: afterAnImport, steps: (app) => app.tap(/Annuler l’import de|Undo the import of/) },
].map((screen) => ({ as: 'manager', ...screen }));
