import { Type } from 'typebox';
import { COLUMN_ROLES, IMPORT_LIMITS } from '#domain/imports.js';
import { Nullable, OneOf, Text } from './common.js';
import { LotType } from './lots.js';

/** @import { Static } from 'typebox' */

const ColumnRole = OneOf(COLUMN_ROLES);

/** Sent as JSON in the form field `options`, before the file. */
export const ImportOptions = Type.Partial(
  Type.Object({
    sheet: Type.Integer({ minimum: 0 }),
    roles: Type.Array(ColumnRole, { maxItems: IMPORT_LIMITS.columns }),
    types: Type.Array(Type.Object({ value: Text(200), type: LotType }), { maxItems: 200 }),
    defaultType: LotType,
    carryNames: Type.Boolean(),
    jointRows: Type.Boolean(),
    positiveBalance: OneOf(/** @type {const} */ (['owed', 'credit'])),
    balancesPerLot: Type.Boolean(),
    invite: Type.Boolean(),
  }),
);
/** @typedef {Static<typeof ImportOptions>} ImportOptions */

export const ImportFinding = Type.Object({
  row: Nullable(Type.Integer()),
  column: Nullable(Type.String()),
  value: Nullable(Type.String()),
  code: Type.String(),
  message: Type.String({ description: "In the reader's language, with the fix." }),
});
/** @typedef {Static<typeof ImportFinding>} ImportFinding */

export const ImportResult = Type.Object({
  created: Type.Integer(),
  updated: Type.Integer(),
  unchanged: Type.Integer(),
  invitations: Type.Integer({ description: 'In a preview, how many would be sent if asked for.' }),
});
/** @typedef {Static<typeof ImportResult>} ImportResult */

export const ImportPreview = Type.Object({
  ...ImportResult.properties,
  sheets: Type.Array(Type.String()),
  sheet: Type.Integer(),
  columns: Type.Array(
    Type.Object({
      heading: Type.String(),
      role: ColumnRole,
      keyName: Nullable(Type.String()),
      samples: Type.Array(Type.String()),
    }),
  ),
  totals: Type.Array(Type.Object({ key: Nullable(Type.String()), total: Type.Number() })),
  firstLots: Type.Array(
    Type.Object({
      number: Type.String(),
      type: Nullable(LotType),
      floor: Nullable(Type.Integer()),
      surfaceM2: Nullable(Type.Number()),
      shares: Type.Number(),
      ownerName: Nullable(Type.String()),
      emails: Type.Array(Type.String()),
    }),
  ),
  untypedCount: Type.Integer({ description: 'New lots with no type, which take `defaultType`.' }),
  unknownTypes: Type.Array(Type.String(), { description: 'Words that `types` can explain.' }),
  problemCount: Type.Integer(),
  problems: Type.Array(ImportFinding),
  warningCount: Type.Integer(),
  warnings: Type.Array(ImportFinding),
});
/** @typedef {Static<typeof ImportPreview>} ImportPreview */
