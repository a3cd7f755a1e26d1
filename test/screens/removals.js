import { BUILDINGS, NAMED_LOTS } from '#demo/sampleFirm/property.js';

const building = `staff/buildings/${BUILDINGS.tilleuls.id}`;

const ask = (button, answer) => async (app) => {
  await app.tap(button);
  await app.see(answer);
};

export default [
  { name: 'cost-keys', path: `${building}/cost-keys` },
  {
    name: 'cost-key-rename',
    path: `${building}/cost-keys`,
    steps: (app) => app.tap(/^(Renommer la clé|Rename the key) ascenseur/),
  },
  {
    name: 'cost-key-removal',
    path: `${building}/cost-keys`,
    steps: ask(/^(Supprimer la clé|Remove the key) ascenseur/, /seront effacés|will be erased|budget/),
  },
  {
    name: 'lot-deletion',
    path: `staff/lots/${NAMED_LOTS.ownerFlat.id}`,
    steps: ask(/^(Supprimer le lot|Delete the lot)/, /historique|has history/),
  },
  {
    name: 'building-archive',
    path: building,
    steps: ask(/^(Archiver ou supprimer|Archive or delete)/, /historique|has history/),
  },
  { name: 'building-hand-over', path: building, steps: ask(/^(Transmettre l’immeuble|Hand the building over)/, /zip/) },
  {
    name: 'buildings-archived',
    path: 'staff/buildings',
    steps: ask(/^(Archivés|Archived)$/, /Aucun immeuble archivé|No archived building/),
  },
].map((screen) => ({ as: 'manager', ...screen }));
