import { Type } from 'typebox';
import { CalendarDate, Id, Nullable, Text } from '#domain/schemas/common.js';

/** @import { Static } from 'typebox' */

const Answer = Type.Optional(Text(200));

/** Each is the `value` of one of its question's choices. @typedef {Static<typeof StatementAnswers>} StatementAnswers */
export const StatementAnswers = Type.Object(
  { dateOrder: Answer, sign: Answer, dateColumn: Answer, amountColumn: Answer },
  { additionalProperties: false },
);

/** What keeps a file from being imported. @typedef {Static<typeof Unclear>} Unclear */
const Unclear = Type.Object({
  questions: Type.Array(
    Type.Object({
      id: Type.String(),
      message: Type.String(),
      choices: Type.Array(Type.Object({ value: Type.String(), label: Type.String() })),
    }),
  ),
  problems: Type.Array(
    Type.Object({
      code: Type.String(),
      message: Type.String(),
      row: Nullable(Type.Integer()),
      column: Nullable(Type.String()),
    }),
  ),
});

/** An account that a file names. @typedef {Static<typeof NamedAccount>} NamedAccount */
const NamedAccount = Type.Object({
  number: Type.String(),
  buildingId: Nullable(Id),
  buildingName: Nullable(Type.String()),
});

/** @typedef {Static<typeof StatementPreview>} StatementPreview */
export const StatementPreview = Type.Object({
  lines: Type.Array(
    Type.Object({
      date: CalendarDate,
      amountCents: Type.Integer({ description: 'Money in is positive.' }),
      text: Type.String(),
      ownerAccountId: Nullable(Id),
      isSure: Type.Boolean(),
      reason: Type.String(),
      isKnown: Type.Boolean({ description: 'An earlier import has it, so it would not be added.' }),
      receiptIds: Type.Array(Id, { description: 'The receipts entered by hand that it seems to be.' }),
    }),
    { description: 'In the file’s order. Empty while there is a question or a problem.' },
  ),
  otherAccounts: Type.Array(NamedAccount),
  ...Unclear.properties,
});

/** @typedef {Static<typeof StatementImported>} StatementImported */
export const StatementImported = Type.Object({
  imports: Type.Array(
    Type.Object({
      id: Nullable(Type.String({ ...Id, description: 'Null when the file had nothing new.' })),
      buildingId: Id,
      buildingName: Type.String(),
      addedCount: Type.Integer(),
      knownCount: Type.Integer(),
    }),
  ),
  skippedAccounts: Type.Array(Type.String(), { description: 'The file’s accounts that are not one building’s.' }),
});
