import { sampleBatchId, sampleMoneyId } from '#demo/sampleFirm/calls.js';
import { BUILDINGS, NAMED_LOTS } from '#demo/sampleFirm/property.js';

const { ownerFlat, neighbourShop } = NAMED_LOTS;
const receipt = `receipts/${sampleMoneyId('payment', ownerFlat, 1)}`;
const tap = (name, options) => (app) => app.tap(name, options);

export default [
  { name: 'payments', as: 'owner', path: 'payments' },
  { name: 'payments-one-lot', as: 'owner', path: `payments?lotId=${ownerFlat.id}` },
  { name: 'payments-empty', as: 'nguyen', path: 'payments' },
  { name: 'payments-history', as: 'owner', path: 'payments', steps: tap(/^(Historique|History)$/) },
  { name: 'payments-call', as: 'owner', path: `payments?callId=${sampleMoneyId('call', ownerFlat, -1)}` },
  {
    name: 'payments-transfer-only',
    as: 'neighbour',
    path: `payments?callId=${sampleMoneyId('call', neighbourShop, -1)}`,
  },
  { name: 'payments-building', as: 'owner', path: 'payments', steps: tap(/^(Payer|Pay), Résidence/) },
  { name: 'payments-group', as: 'owner', path: 'notifications', steps: tap(/au total pour vos|in all for your/) },
  { name: 'statement', as: 'owner', path: 'statement' },
  { name: 'statement-years', as: 'owner', path: 'statement', steps: tap(/^(Par année|By year)$/) },
  { name: 'statement-pdf', as: 'owner', path: 'statement', steps: tap(/PDF/) },
  { name: 'receipt', as: 'owner', path: receipt },
  { name: 'staff-receipt', as: 'manager', path: receipt },
  { name: 'staff-reverse', as: 'manager', path: receipt, steps: tap(/Annuler ce paiement|Reverse this payment/) },
  { name: 'staff-calls', as: 'manager', path: 'staff/calls', steps: tap(/^S[ée]lect/, { role: 'checkbox' }) },
  { name: 'staff-calls-batch', as: 'manager', path: `staff/calls?batchId=${sampleBatchId('tilleuls', 0)}` },
  { name: 'staff-call', as: 'manager', path: 'staff/calls', steps: tap(/Succession Picard/, { role: 'button' }) },
  {
    name: 'staff-record',
    as: 'manager',
    path: 'staff/calls',
    async steps(app) {
      await app.tap(/^S[ée]lect/, { role: 'checkbox' });
      await app.tap(/Saisir un règlement|Record a payment/);
    },
  },
  {
    name: 'staff-call-form',
    as: 'manager',
    path: `staff/calls/new?lotId=${ownerFlat.id}`,
    steps: tap(/Émettre l’appel|Issue the call/),
  },
  { name: 'staff-arrears', as: 'manager', path: 'staff/arrears' },
  { name: 'staff-arrears-building', as: 'manager', path: `staff/arrears?buildingId=${BUILDINGS.tilleuls.id}` },
  { name: 'staff-payments', as: 'manager', path: 'staff/payments' },
];
