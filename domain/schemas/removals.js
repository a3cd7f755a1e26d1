import { Type } from 'typebox';
import { OneOf } from './common.js';

/** @import { Static } from 'typebox' */

export const HISTORY_KINDS = /** @type {const} */ ([
  'calls',
  'payments',
  'sales',
  'tenants',
  'documents',
  'requests',
  'incidents',
  'meetings',
  'news',
  'budgets',
  'other',
]);
/** @typedef {(typeof HISTORY_KINDS)[number]} HistoryKind */

export const RemovalPreview = Type.Object({
  history: Type.Array(OneOf(HISTORY_KINDS), { description: 'What stands in the way. Empty if it can be deleted.' }),
  lotCount: Type.Integer(),
  personCount: Type.Integer({ description: 'The people who would lose access.' }),
});
/** @typedef {Static<typeof RemovalPreview>} RemovalPreview */

export const BuildingRemovalQuery = Type.Object({
  seenLotCount: Type.Optional(Type.Integer({ description: 'The deletion is 409 if it has changed.' })),
});
