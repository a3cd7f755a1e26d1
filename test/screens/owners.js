import { BUILDINGS, lotOf, NAMED_LOTS } from '#demo/sampleFirm/property.js';

const { ownerAccountId } = NAMED_LOTS.ownerFlat;
const owner = `staff/owners/${ownerAccountId}`;
const usufruct = `staff/owners/${lotOf(BUILDINGS.belvedere, 1).ownerAccountId}`;

export default [
  { name: 'owners', path: `staff/buildings/${BUILDINGS.tilleuls.id}/owners` },
  { name: 'owner', path: owner },
  { name: 'owner-usufruct', path: usufruct },
  { name: 'owner-form', path: `${usufruct}/edit` },
  { name: 'owner-notes', path: usufruct, steps: (app) => app.tap(/Modifier les notes|Edit the notes/) },
  {
    name: 'owner-changes',
    path: owner,
    steps: (app) => app.tap(/^(Adresse ou envoi modifié|Address or delivery changed)/),
  },
  {
    name: 'owner-search',
    path: 'staff',
    async steps(app) {
      await app.type(/Copropriétaire, lot ou immeuble|Co-owner, lot or building/, 'Mme Lefevre');
      await app.see('Sophie Lefèvre');
    },
  },
  { name: 'own-record', as: 'owner', path: `profile/records/${ownerAccountId}` },
].map((screen) => ({ as: 'manager', ...screen }));
