import { sampleBatchId } from '#demo/sampleFirm/calls.js';

const batchId = sampleBatchId('tilleuls', -1);
const pile = { as: 'manager', path: 'staff/call-batches/notices' };

export default [
  { name: 'notices', as: 'owner', path: 'payments/notices' },
  { name: 'notices-on-batch', as: 'manager', path: `staff/call-batches/${batchId}` },
  { name: 'notices-of-batch', as: 'manager', path: `staff/call-batches/notices?batchId=${batchId}` },
  { name: 'notices-pile', ...pile },
  {
    name: 'notices-sheet',
    as: 'manager',
    path: `staff/call-batches/notices?batchId=${batchId}`,
    steps: (app) => app.tap(/anne\.rousseau@/),
  },
];
