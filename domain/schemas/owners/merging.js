import { Type } from 'typebox';
import { Field, Id, Nullable, OneOf, Seen } from '#domain/schemas/common.js';
import { CallLine, Person, Summary } from './sight.js';

/** @import { Static } from 'typebox' */

export const MAX_OWNERS_AT_ONCE = 200;

/** The details of which a merge keeps one value. */
export const MERGED_FIELDS = /** @type {const} */ ([
  'name',
  'code',
  'addressee',
  'address',
  'email',
  'phone',
  'delivery',
]);

const OwnerLine = Type.Object({
  id: Id,
  name: Type.String(),
  code: Nullable(Type.String()),
  reference: Type.String(),
  lotNumbers: Type.Array(Type.String()),
});
/** @typedef {Static<typeof OwnerLine>} OwnerLine */

/** @param {number} minItems */
const OwnerIds = (minItems) => Type.Array(Id, { minItems, maxItems: MAX_OWNERS_AT_ONCE });

export const MergeDraft = Type.Object({ otherIds: OwnerIds(1) });

export const MergeSummary = Type.Object({
  ...Summary.properties,
  owners: Type.Array(OwnerLine, { description: 'The one that is kept comes first.' }),
  conflicts: Type.Array(
    Type.Object({ field: OneOf(MERGED_FIELDS), kept: Type.String(), dropped: Type.Array(Type.String()) }),
  ),
  balanceCents: Type.Integer({ description: 'Of the merged account.' }),
});
/** @typedef {Static<typeof MergeSummary>} MergeSummary */

export const Merge = Type.Object({ ...MergeDraft.properties, seen: Seen(Summary, ['fingerprint']) });
/** @typedef {Static<typeof Merge>} Merge */

export const MoveDraft = Type.Object({
  ownerAccountId: Type.Optional(Nullable(Id)),
  ownerName: Type.Optional(Type.String({ maxLength: 1000, description: 'For a new owner, with no `ownerAccountId`.' })),
  keptEmails: Type.Optional(Type.Array(Field, { maxItems: 100, description: 'Those who are to keep the lot.' })),
});
/** @typedef {Static<typeof MoveDraft>} MoveDraft */

export const MoveSummary = Type.Object({
  ...Summary.properties,
  holdingId: Id,
  fromName: Type.String(),
  toName: Type.String(),
  isLastLot: Type.Boolean(),
  passing: Type.Array(CallLine, { description: 'Unpaid calls, which follow the lot.' }),
  isProcessing: Type.Boolean(),
  mayKeep: Type.Array(Person, { description: 'Those who lose the lot unless they are in `keptEmails`.' }),
});
/** @typedef {Static<typeof MoveSummary>} MoveSummary */

export const Move = Type.Object({
  ...MoveDraft.properties,
  id: Type.Optional(Type.String({ ...Id, description: "The new owner's." })),
  seen: Seen(Summary, ['fingerprint']),
});
/** @typedef {Static<typeof Move>} Move */

export const DuplicatesQuery = Type.Object({ ownerAccountId: Type.Optional(Id) });

const LikelyDuplicates = Type.Object({
  owners: Type.Array(OwnerLine, { description: 'The best one to keep comes first.' }),
  reasons: Type.Array(OneOf(/** @type {const} */ (['name', 'email', 'phone', 'signIn']))),
});
/** @typedef {Static<typeof LikelyDuplicates>} LikelyDuplicates */

export const DuplicateList = Type.Object({
  items: Type.Array(LikelyDuplicates, { description: 'The likeliest first. Others follow as these are dealt with.' }),
  total: Type.Integer(),
});
/** @typedef {Static<typeof DuplicateList>} DuplicateList */

export const DistinctOwners = Type.Object({ ownerAccountIds: OwnerIds(2) });
