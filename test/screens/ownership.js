import { BUILDINGS, lotOf, NAMED_LOTS } from '#demo/sampleFirm/property.js';
import { SOLD_LOT } from '#demo/sampleFirm/sales.js';

const { ownerFlat, neighbourFlat } = NAMED_LOTS;
const owner = `staff/owners/${ownerFlat.ownerAccountId}`;
const review = /Voir le récapitulatif|See the summary/;
const summary = /Qui gagne un accès|Who gains access/;

export default [
  { name: 'sale', path: `${owner}/sale?lotId=${ownerFlat.id}` },
  {
    name: 'sale-summary',
    path: `${owner}/sale`,
    async steps(app) {
      await app.type(/Nom de l’acquéreur|Buyer’s name/, 'Zoé Exemple');
      await app.type(/E-mail de l’acquéreur|Buyer’s e-mail/, 'zoe@example.com');
      await app.tap(review);
      await app.see(summary);
    },
  },
  { name: 'sale-cancellation', path: `staff/sales/${SOLD_LOT.holdingId}/cancellation` },
  { name: 'merge-picker', path: `${owner}/merge`, steps: (app) => app.tap(/^(Fusionner avec|Merge with)/) },
  { name: 'merge-summary', path: `${owner}/merge?otherIds=${neighbourFlat.ownerAccountId}` },
  { name: 'lot-move', path: `staff/lots/${ownerFlat.id}/move` },
  {
    name: 'lot-move-summary',
    path: `staff/lots/${lotOf(BUILDINGS.tilleuls, 14).id}/move`,
    async steps(app) {
      await app.tap(/Nouveau copropriétaire|New co-owner/, { role: 'radio' });
      await app.type(/Nom du propriétaire|Owner’s name/, 'Anne Rousseau');
      await app.tap(review);
      await app.see(summary);
    },
  },
  { name: 'duplicates', path: `staff/buildings/${SOLD_LOT.buildingId}/duplicates` },
  { name: 'duplicates-empty', path: `staff/buildings/${BUILDINGS.belvedere.id}/duplicates` },
  {
    name: 'duplicates-of-seller',
    path: async (api) => `staff/owners/${(await api.get(`/sales?lotId=${SOLD_LOT.id}`)).items[0].sellerId}`,
  },
  { name: 'duplicates-notice', path: `staff/buildings/${SOLD_LOT.buildingId}/owners` },
].map((screen) => ({ as: 'manager', ...screen }));
