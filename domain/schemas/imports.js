import { Type } from 'typebox';
import { COLUMN_ROLES, IMPORT_KINDS, IMPORT_LIMITS, OFFER_KINDS, UNDO_OBSTACLES } from '#domain/property/imports.js';
import { CalendarDate, Id, Instant, Nullable, OneOf, Text } from './common.js';
import { LotType } from './lots.js';
import { OwnerPerson } from './owners/owners.js';

/** @import { Static } from 'typebox' */

const ColumnRole = OneOf(COLUMN_ROLES);
const ImportKind = OneOf(IMPORT_KINDS);
const Words = Nullable(Type.String());

/**
 * The first items of a list that may be as long as the file.
 * @template {import('typebox').TSchema} Item
 * @param {Item} item
 */
const Excerpt = (item) => Type.Object({ count: Type.Integer(), items: Type.Array(item) });

/** Sent as JSON in the form field `options`, before the file. */
export const ImportOptions = Type.Partial(
  Type.Object({
    kind: ImportKind,
    sheet: Type.Integer({ minimum: 0 }),
    roles: Type.Array(ColumnRole, { maxItems: IMPORT_LIMITS.columns }),
    types: Type.Array(Type.Object({ value: Text(200), type: LotType }), { maxItems: 200 }),
    defaultType: LotType,
    carryNames: Type.Boolean(),
    jointRows: Type.Boolean(),
    positiveBalance: OneOf(/** @type {const} */ (['owed', 'credit'])),
    balancesPerLot: Type.Boolean(),
    accept: Type.Array(Text(400), { maxItems: 1000, description: "Offers' ids, or kinds for all of a kind." }),
    postBalances: Type.Boolean(),
    date: CalendarDate,
    year: Type.Integer({ minimum: 2000, maximum: 2100 }),
    invite: Type.Boolean(),
    id: Id,
    seen: Type.Object({ plan: Text(100) }),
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

const ImportCounts = Type.Object({
  created: Type.Integer(),
  updated: Type.Integer(),
  unchanged: Type.Integer(),
  dropped: Type.Integer(),
  ownersCreated: Type.Integer(),
  ownersUpdated: Type.Integer(),
  revoked: Type.Integer({ description: 'Addresses that lose a lot.' }),
  invitations: Type.Integer({ description: 'In a preview, how many would be sent if asked for.' }),
  entries: Type.Integer({ description: "Calls and credits posted to owners' accounts." }),
});
/** @typedef {Static<typeof ImportCounts>} ImportCounts */

export const ImportResult = Type.Object({
  id: Nullable(Type.String({ description: 'Null when nothing changed.' })),
  ...ImportCounts.properties,
});
/** @typedef {Static<typeof ImportResult>} ImportResult */

export const ImportRecord = Type.Object({
  id: Id,
  kind: ImportKind,
  fileName: Type.String(),
  createdAt: Instant,
  undoneAt: Nullable(Instant),
  obstacle: Nullable(OneOf(UNDO_OBSTACLES)),
  ...ImportCounts.properties,
});
/** @typedef {Static<typeof ImportRecord>} ImportRecord */

export const ImportRecords = Type.Object({ items: Type.Array(ImportRecord) });

const ImportedOwner = Type.Object({
  name: Type.String(),
  code: Words,
  isNew: Type.Boolean(),
  lotNumbers: Type.Array(Type.String()),
  people: Type.Array(OwnerPerson),
  address: Words,
  email: Words,
  phone: Words,
});

const ImportChange = Type.Object({
  lotNumber: Words,
  ownerName: Words,
  field: Type.String(),
  key: Nullable(Type.String({ description: 'The cost key, when `field` is `key`.' })),
  before: Words,
  after: Words,
});
/** @typedef {Static<typeof ImportChange>} ImportChange */

const ImportOffer = Type.Object({
  id: Type.String(),
  subject: Type.String({ description: "The lot's number, the key, the name or the address." }),
  instead: Nullable(Type.String({ description: 'The name or the addresses in the file.' })),
  lotNumbers: Type.Array(Type.String()),
  hasHistory: Type.Boolean({ description: 'A lot that has some is kept, with no shares.' }),
  isAccepted: Type.Boolean(),
});
/** @typedef {Static<typeof ImportOffer>} ImportOffer */

const ImportGain = Type.Object({
  email: Type.String(),
  lotNumbers: Type.Array(Type.String()),
  needsInvitation: Type.Boolean({ description: "False for those who have all of the owner's other lots." }),
});
/** @typedef {Static<typeof ImportGain>} ImportGain */

const BalanceLine = Type.Object({
  name: Type.String(),
  code: Words,
  portalCents: Type.Integer(),
  fileCents: Type.Integer(),
  differenceCents: Type.Integer({ description: 'Posted as a call if positive, and as a credit if negative.' }),
});
/** @typedef {Static<typeof BalanceLine>} BalanceLine */

const BalanceComparison = Type.Object({
  date: CalendarDate,
  year: Nullable(Type.Integer({ description: 'Of an adjustment.' })),
  isPosted: Type.Boolean({ description: 'False when a list of lots leaves its balances out.' }),
  lines: Excerpt(BalanceLine),
  differenceCount: Type.Integer(),
  noticeCount: Type.Integer({ description: 'Owners who are sent a notice. An opening balance has none.' }),
  portalCents: Type.Integer(),
  fileCents: Type.Integer(),
  callCents: Type.Integer(),
  creditCents: Type.Integer(),
});
/** @typedef {Static<typeof BalanceComparison>} BalanceComparison */

export const ImportPreview = Type.Object({
  ...ImportCounts.properties,
  plan: Type.String({ description: 'Send it back in `seen`, and the import does what was shown or is refused.' }),
  questions: Type.Array(Type.String(), { description: 'The options that this file calls for, answered or not.' }),
  owners: Excerpt(ImportedOwner),
  changes: Excerpt(ImportChange),
  offers: Type.Array(Type.Object({ kind: OneOf(OFFER_KINDS), ...Excerpt(ImportOffer).properties })),
  gains: Excerpt(ImportGain),
  balances: Nullable(BalanceComparison),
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
  totals: Type.Array(
    Type.Object({
      key: Nullable(Type.String()),
      before: Nullable(Type.Number()),
      inFile: Nullable(Type.Number()),
      total: Nullable(Type.Number({ description: 'What the building will have; null for a key that is dropped.' })),
    }),
  ),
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
