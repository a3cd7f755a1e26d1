/** @type {import('.').Area} */
export default {
  screens: [
    {
      name: 'StaffCallBatches',
      path: 'staff/call-batches',
      role: 'staff',
      load: () => import('#src/pages/staff/money/StaffCallBatches/StaffCallBatchesPage'),
    },
    {
      name: 'StaffCallBatchForm',
      path: 'staff/call-batches/new',
      role: 'staff',
      load: () => import('#src/pages/staff/money/StaffCallBatchForm/StaffCallBatchFormPage'),
    },
    {
      name: 'StaffCallBatch',
      path: 'staff/call-batches/:batchId',
      role: 'staff',
      load: () => import('#src/pages/staff/money/StaffCallBatch/StaffCallBatchPage'),
    },
    {
      name: 'StaffBatchCorrection',
      path: 'staff/call-batches/:batchId/correction',
      role: 'staff',
      load: () => import('#src/pages/staff/money/StaffBatchCorrection/StaffBatchCorrectionPage'),
    },
    {
      name: 'StaffAdjustment',
      path: 'staff/call-batches/adjustment',
      role: 'staff',
      load: () => import('#src/pages/staff/money/StaffAdjustment/StaffAdjustmentPage'),
    },
    {
      name: 'StaffBudgets',
      path: 'staff/call-batches/budgets',
      role: 'staff',
      load: () => import('#src/pages/staff/money/StaffBudgets/StaffBudgetsPage'),
    },
    {
      name: 'StaffBudgetForm',
      path: 'staff/call-batches/budgets/form',
      role: 'staff',
      load: () => import('#src/pages/staff/money/StaffBudgetForm/StaffBudgetFormPage'),
    },
    {
      name: 'StaffBudget',
      path: 'staff/call-batches/budgets/:budgetId',
      role: 'staff',
      load: () => import('#src/pages/staff/money/StaffBudget/StaffBudgetPage'),
    },
  ],
};
