import { randomUUID } from 'node:crypto';

const termsOf = () => ({
  label: `Budget ${randomUUID()}`,
  lines: [{ key: 'general', nature: 'budget', amountCents: 90_000 }],
  instalments: [{ dueDate: '2099-04-01' }],
});
const inputFor = ({ buildingId }) => ({ buildingId, ...termsOf() });

const ofBudget = (describe) => ({
  allow: 'staff',
  async request({ staff, lot }) {
    const budget = await staff.ok.post('/budgets', inputFor(lot));
    const { suffix = '', json } = describe?.(budget) ?? {};
    return { path: `/budgets/${budget.id}${suffix}`, json };
  },
});

export default {
  'GET /budgets': { allow: 'staff', request: () => ({ path: '/budgets' }) },
  'POST /budgets': { allow: 'staff', request: ({ lot }) => ({ path: '/budgets', json: inputFor(lot) }) },
  'GET /budgets/{id}': ofBudget(),
  'PUT /budgets/{id}': ofBudget(() => ({ json: termsOf() })),
  'DELETE /budgets/{id}': ofBudget(),
  'POST /budgets/{id}/stop': ofBudget(() => ({ suffix: '/stop' })),
  'POST /budgets/{id}/instalments/{instalmentId}/issue': ofBudget(({ instalments }) => ({
    suffix: `/instalments/${instalments[0].id}/issue`,
    json: {},
  })),
  ...Object.fromEntries(
    ['/adjustments/preview', '/adjustments'].map((path) => [
      `POST ${path}`,
      {
        allow: 'staff',
        request: ({ lot }) => ({ path, json: { ...inputFor(lot), approvedOn: '2020-05-04', dueDate: '2099-04-01' } }),
      },
    ]),
  ),
  ...Object.fromEntries(
    ['/correction/preview', '/correction'].map((suffix) => [
      `POST /call-batches/{id}${suffix}`,
      {
        allow: 'staff',
        async request({ staff, lot }) {
          const json = { ...inputFor(lot), dueDate: '2099-04-01', reason: 'Erreur' };
          return { path: `/call-batches/${(await staff.ok.post('/call-batches', json)).id}${suffix}`, json };
        },
      },
    ]),
  ),
};
