import { Type } from 'typebox';
import { BUDGET_NATURES, INSTALMENT_STATUSES, LATE_CHOICES, MAX_INSTALMENTS } from '#domain/accounting/budgets.js';
import { MAX_BATCH_LINES } from '#domain/accounting/callBatches.js';
import { BatchLine } from './callBatches.js';
import { CalendarDate, Field, Id, Nullable, OneOf, PageQuery, ScopeQuery, Seen } from '#domain/schemas/common.js';

/** @import { Static } from 'typebox' */

const lineFields = { key: BatchLine.properties.key, nature: OneOf(BUDGET_NATURES), amountCents: Type.Integer() };

const Instalment = Type.Object({
  id: Id,
  dueDate: CalendarDate,
  issueDate: CalendarDate,
  status: OneOf(INSTALMENT_STATUSES),
  amounts: Type.Array(Type.Integer(), { description: 'Cents, line by line.' }),
  amountCents: Type.Integer(),
  batchId: Nullable(Id),
  problem: Nullable(Type.String({ description: 'The code of the refusal that blocks it.' })),
});
/** @typedef {Static<typeof Instalment>} Instalment */

export const Budget = Type.Object({
  id: Id,
  buildingId: Id,
  buildingName: Type.String(),
  isArchived: Type.Boolean({ description: 'Its building is, so it issues nothing.' }),
  label: Type.String(),
  leadDays: Type.Integer(),
  isStopped: Type.Boolean(),
  lines: Type.Array(Type.Object({ id: Id, label: Type.String(), ...lineFields })),
  dueDates: Type.Array(CalendarDate),
  instalments: Type.Array(Instalment),
  totalCents: Type.Integer(),
  calledCents: Type.Integer(),
});
/** @typedef {Static<typeof Budget>} Budget */

const BudgetTerms = Type.Object({
  label: Field,
  leadDays: Type.Optional(Type.Integer({ description: 'How long before its due date an instalment is issued.' })),
  lines: Type.Array(Type.Object({ id: Type.Optional(Id), label: Type.Optional(Field), ...lineFields }), {
    maxItems: MAX_BATCH_LINES,
  }),
  instalments: Type.Array(
    Type.Object({ dueDate: CalendarDate, choice: Type.Optional(Nullable(OneOf(LATE_CHOICES))) }),
    {
      maxItems: MAX_INSTALMENTS,
      description: 'All of them. One whose day has come, and is not called, needs a choice.',
    },
  ),
});
/** @typedef {Static<typeof BudgetTerms>} BudgetTerms */

export const NewBudget = Type.Object({ id: Type.Optional(Id), buildingId: Id, ...BudgetTerms.properties });
/** @typedef {Static<typeof NewBudget>} NewBudget */

export const BudgetChanges = Type.Object({
  ...BudgetTerms.properties,
  seen: Seen(Budget, ['label', 'leadDays', 'isStopped', 'lines', 'dueDates']),
});
/** @typedef {Static<typeof BudgetChanges>} BudgetChanges */

export const InstalmentIssue = Type.Object({ seen: Seen(Instalment, ['amounts']) });
/** @typedef {Static<typeof InstalmentIssue>} InstalmentIssue */

export const BudgetQuery = PageQuery({
  ...ScopeQuery.properties,
  isNear: Type.Optional(Type.Boolean({ description: 'Only those with an instalment that goes out within 7 days.' })),
  buildingId: Type.Optional(Id),
  isStuck: Type.Optional(Type.Boolean({ description: 'Only those with an instalment that waits for staff.' })),
});
/** @typedef {Static<typeof BudgetQuery>} BudgetQuery */
