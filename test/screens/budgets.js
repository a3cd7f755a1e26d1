import { sampleBudgetId } from '#demo/sampleFirm/budgets.js';
import { sampleBatchId } from '#demo/sampleFirm/calls.js';
import { BUILDINGS } from '#demo/sampleFirm/property.js';
import { inParis } from '#domain/dates.js';

const budgetId = sampleBudgetId(inParis(new Date()).add(1, 'quarter').year());
const at = (path) => ({ as: 'manager', path: `staff/call-batches/${path}` });
const inBuilding = `?buildingId=${BUILDINGS.tilleuls.id}`;
const budget = at(`budgets/${budgetId}`);
const correction = at(`${sampleBatchId('tilleuls', 0)}/correction`);
const adjustment = at(`adjustment${inBuilding}`);

export default [
  { name: 'budgets', ...at('budgets') },
  { name: 'budgets-empty', ...at(`budgets?buildingId=${BUILDINGS.artisans.id}`) },
  { name: 'budget', ...budget },
  { name: 'budget-form', ...at(`budgets/form${inBuilding}`) },
  { name: 'budget-change', ...at(`budgets/form?budgetId=${budgetId}`) },
  { name: 'batch-correction', ...correction },
  {
    name: 'batch-correction-preview',
    ...correction,
    async steps(app) {
      await app.type(/^(Montant|Amount) 1/, '3 900');
      await app.type(/^(Motif|Reason)/, 'Erreur de saisie');
      await app.tap(/Voir l’effet|See the effect/);
      await app.see(/Effet de la correction|Effect of the correction/);
    },
  },
  { name: 'adjustment', ...adjustment },
  {
    name: 'adjustment-preview',
    ...adjustment,
    async steps(app) {
      await app.type(/^(Libellé|Description)/, 'Régularisation des charges');
      await app.setDate(/^(Date d’approbation|Day the accounts)/, '2026-06-15');
      await app.setDate(/^(Échéance|Due date)/, '2099-04-01');
      await app.type(/^(Montant|Amount) 1/, '1 240,50');
      await app.tap(/À rendre|To give back/);
      await app.tap(/Voir la répartition|See the split/);
      await app.see(/Régularisation par copropriétaire|Adjustment by co-owner/);
    },
  },
];
