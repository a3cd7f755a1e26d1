import { Type } from 'typebox';
import { Id, Nullable } from '#domain/schemas/common.js';

/** @import { Static } from 'typebox' */

const Sight = Type.Object({
  lotNumbers: Type.Array(Type.String()),
  tenantCount: Type.Integer(),
  documentCount: Type.Integer({ description: 'Of these lots alone.' }),
  statement: Type.Boolean({ description: "The owner's record and statement." }),
  building: Type.Boolean({ description: "The building's documents, meetings and contacts." }),
});
/** @typedef {Static<typeof Sight>} Sight */

export const Person = Type.Object({
  email: Type.String(),
  name: Nullable(Type.String({ description: 'Null for someone who is invited and has not signed in.' })),
});

const SightChange = Type.Object({ ...Person.properties, gains: Nullable(Sight), loses: Nullable(Sight) });
/** @typedef {Static<typeof SightChange>} SightChange */

/** What every summary of a change of owner has. */
export const Summary = Type.Object({
  people: Type.Array(SightChange, { description: 'Those who would gain or lose sight of something.' }),
  fingerprint: Type.String({ description: 'Confirm with it as `seen`, and the write is 409 if the summary differs.' }),
});

export const CallLine = Type.Object({
  id: Id,
  label: Type.String(),
  lotNumber: Type.String(),
  amountCents: Type.Integer(),
  dueDate: Type.String(),
});
/** @typedef {Static<typeof CallLine>} CallLine */
