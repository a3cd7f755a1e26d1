import { BUILDINGS, lotOf, NAMED_LOTS, sampleId } from '#demo/sampleFirm/property.js';

const { id: buildingId } = BUILDINGS.belvedere;

/** The same run each time, since it has the same id. */
async function runPath(api) {
  const id = sampleId('debit run');
  const { upcoming, runs } = await api.get(`/buildings/${buildingId}/debits`);
  if (runs.length === 0) await api.post(`/buildings/${buildingId}/debit-runs`, { id, date: upcoming[0].date });
  return `staff/debit-runs/${id}`;
}

export default [
  { name: 'debit-home', as: 'daSilva', path: '' },
  { name: 'debit-payments', as: 'daSilva', path: 'payments' },
  { name: 'debit-mandate', as: 'daSilva', path: 'payments/direct-debit' },
  { name: 'debit-offer', as: 'owner', path: 'payments/direct-debit' },
  { name: 'debit-form', as: 'owner', path: `mandates/${NAMED_LOTS.ownerStudio.ownerAccountId}/new` },
  { name: 'debit-paper-form', as: 'manager', path: `mandates/${lotOf(BUILDINGS.belvedere, 1).ownerAccountId}/new` },
  { name: 'debit-building', as: 'manager', path: `staff/buildings/${buildingId}/debits` },
  { name: 'debit-run', as: 'manager', path: runPath },
];
