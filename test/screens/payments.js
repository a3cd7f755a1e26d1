import { sampleBatchId, sampleMoneyId } from '#demo/sampleFirm/calls.js';
import { BUILDINGS, NAMED_LOTS } from '#demo/sampleFirm/property.js';

const { ownerFlat, neighbourShop } = NAMED_LOTS;
const receipt = `receipts/${sampleMoneyId('payment', ownerFlat, 1)}`;
const account = `staff/owners/${ownerFlat.ownerAccountId}`;
const findPayer = (app) => app.type(/Nom, code ou référence|Name, code or reference/, 'VIR SEPA SUCCESSION PICARD');
async function callGroup(api) {
  const { items } = await api.get('/notifications');
  return `call-groups/${items.find(({ targetType }) => targetType === 'callGroup').targetId}`;
}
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
  { name: 'payments-group', as: 'owner', path: callGroup },
  { name: 'statement', as: 'owner', path: 'statement' },
  { name: 'statement-years', as: 'owner', path: 'statement', steps: tap(/^(Par année|By year)$/) },
  { name: 'statement-pdf', as: 'owner', path: 'statement', steps: tap(/PDF/) },
  { name: 'receipt', as: 'owner', path: receipt },
  { name: 'staff-receipt', as: 'manager', path: receipt },
  { name: 'staff-reverse', as: 'manager', path: receipt, steps: tap(/Annuler ce paiement|Reverse this payment/) },
  { name: 'staff-calls', as: 'manager', path: 'staff/calls' },
  { name: 'staff-calls-batch', as: 'manager', path: `staff/calls?batchId=${sampleBatchId('tilleuls', 0)}` },
  { name: 'staff-call', as: 'manager', path: 'staff/calls', steps: tap(/Succession Picard/, { role: 'button' }) },
  { name: 'staff-till', as: 'manager', path: 'staff/till' },
  {
    name: 'staff-till-found',
    as: 'manager',
    path: 'staff/till',
    steps: (app) => findPayer(app).then(() => app.see('Succession Picard')),
  },
  {
    name: 'staff-record',
    as: 'manager',
    path: 'staff/till',
    async steps(app) {
      await findPayer(app);
      await app.tap(/Succession Picard/, { role: 'button' });
      await app.type(/Montant reçu|Amount received/, '1000');
      await app.see(/Ce règlement de|This payment of/);
    },
  },
  { name: 'staff-credit-note', as: 'manager', path: account, steps: tap(/Accorder un avoir|Grant a credit note/) },
  { name: 'staff-fee', as: 'manager', path: account, steps: tap(/Facturer des frais|Charge a fee/) },
  { name: 'staff-notary', as: 'manager', path: account, steps: tap(/pour le notaire|for a notary/) },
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
