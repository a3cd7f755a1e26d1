import { readFileSync } from 'node:fs';
import { BUILDINGS, NAMED_LOTS } from '#demo/sampleFirm/property.js';

const building = `staff/buildings/${BUILDINGS.tilleuls.id}`;
const lotId = NAMED_LOTS.ownerFlat.id;
const SEARCH = /Copropriétaire, lot ou immeuble|Co-owner, lot or building/;
const save = (app) => app.tap(/^(Enregistrer|Save)$/);

const search = (text, result) => async (app) => {
  await app.type(SEARCH, text);
  await app.see(result);
};

const preview = (name) => async (app) => {
  const buffer = readFileSync(new URL(`../../server/features/imports/fixtures/${name}`, import.meta.url));
  await app.pick(/Choisir un fichier|Choose a file/, [{ name, mimeType: 'text/csv', buffer }]);
  await app.see(/Colonnes du fichier|The file’s columns/);
};

export default [
  { name: 'staff-home', path: 'staff' },
  { name: 'staff-search', path: 'staff', steps: search('tilleuls', BUILDINGS.tilleuls.address) },
  { name: 'staff-search-empty', path: 'staff', steps: search('zzz', /Aucun résultat|No results/) },
  { name: 'buildings', path: 'staff/buildings' },
  { name: 'building', path: building },
  { name: 'building-form', path: `staff/building-form?buildingId=${BUILDINGS.tilleuls.id}` },
  { name: 'building-form-errors', path: 'staff/building-form', steps: save },
  { name: 'import', path: `${building}/import` },
  { name: 'import-preview', path: `${building}/import`, steps: preview('accounting-export.csv') },
  { name: 'import-problems', path: `${building}/import`, steps: preview('mistakes.csv') },
  {
    name: 'import-column',
    path: `${building}/import`,
    async steps(app) {
      await preview('accounting-export.csv')(app);
      await app.tap(/^Escalier/);
    },
  },
  { name: 'staff-lot', path: `staff/lots/${lotId}` },
  { name: 'staff-lot-form', path: `${building}/lot-form?lotId=${lotId}` },
  { name: 'staff-lot-form-errors', path: `${building}/lot-form`, steps: save },
  { name: 'invitations', path: 'staff/invitations' },
  {
    name: 'invitation-correction',
    path: 'staff/invitations',
    steps: (app) => app.tap(/^(Corriger l’adresse|Correct the address)/),
  },
  { name: 'invitation-form', path: `staff/invitations/new?lotId=${lotId}` },
  {
    name: 'lot-picker',
    path: 'staff/invitations/new',
    async steps(app) {
      await app.tap(/Ajouter un lot|Add a lot/);
      await search('tilleuls', 'Lot 12')(app);
    },
  },
  { name: 'building-managers', path: building, steps: (app) => app.tap(/^(Suivi par|Managed by)/) },
  { name: 'firm', path: 'staff/firm' },
  { name: 'portfolios', path: 'staff/firm/managers' },
  {
    name: 'portfolios-hand-over',
    path: 'staff/firm/managers',
    async steps(app) {
      await app.tap(/^(Cocher les|Tick all)/);
      await app.tap(/^(Confier 3|Give 3)/);
    },
  },
  { name: 'expiring-papers', path: 'staff/expiring-papers' },
  { name: 'debit-queue', path: 'staff/debits' },
  { name: 'team-absence', path: 'staff/team', steps: (app) => app.tap(/(absence pour|absence for) Claire/) },
  { name: 'team', path: 'staff/team' },
  { name: 'team-invitation', path: 'staff/team', steps: (app) => app.tap(/Inviter un collègue|Invite a colleague/) },
].map((screen) => ({ as: 'manager', ...screen }));
