import { sampleBatchId } from '#demo/sampleFirm/calls.js';
import { BUILDINGS } from '#demo/sampleFirm/property.js';

const batch = { as: 'manager', path: `staff/call-batches/${sampleBatchId('tilleuls', 0)}` };
const form = { as: 'manager', path: `staff/call-batches/new?buildingId=${BUILDINGS.tilleuls.id}` };
const seeSplit = (app) => app.tap(/Voir la répartition|See the split/);

export default [
  { name: 'call-batches', as: 'manager', path: 'staff/call-batches' },
  { name: 'call-batch', ...batch },
  { name: 'call-batch-withdraw', ...batch, steps: (app) => app.tap(/Annuler toute|Cancel this whole/) },
  { name: 'call-batch-form', ...form },
  { name: 'call-batch-form-errors', ...form, steps: seeSplit },
  {
    name: 'call-batch-preview',
    ...form,
    async steps(app) {
      await app.type(/^(Libellé|Description)/, 'Ravalement de la façade');
      await app.setDate(/^(Échéance|Due date)/, '2099-04-01');
      await app.type(/^(Montant|Amount) 1/, '12 345,67');
      await app.tap(/Ajouter un montant|Add an amount/);
      await app.type(/^(Montant|Amount) 2/, '900');
      await seeSplit(app);
      await app.see(/Répartition par lot|Split by lot/);
    },
  },
];
