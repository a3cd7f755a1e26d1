import { Type } from 'typebox';
import { AUDIENCES, EXEMPTABLE_HEADINGS, HEADINGS, STATUTORY_HEADINGS } from '#domain/filing/headings.js';
import { HEADING_STATUSES } from '#domain/filing/standing.js';
import { CAPACITIES } from '#domain/property/owners.js';
import { CalendarDate, Field, Id, Nullable, OneOf, PageQuery } from './common.js';

/** @import { Static } from 'typebox' */

export const Audience = OneOf(AUDIENCES);
export const Heading = OneOf(HEADINGS);

export const Count = Type.Object({ count: Type.Integer({ description: 'How many documents it changed.' }) });

export const ShelfQuery = Type.Object({ buildingId: Type.Optional(Id), lotId: Type.Optional(Id) });
/** @typedef {Static<typeof ShelfQuery>} ShelfQuery */

const Shelf = Type.Object({
  audience: Audience,
  heading: Heading,
  year: Type.Integer(),
  count: Type.Integer(),
  newCount: Type.Integer({ description: 'Published in the last 30 days.' }),
});
/** @typedef {Static<typeof Shelf>} Shelf */

export const Shelves = Type.Object({ items: Type.Array(Shelf) });

export const Standing = Type.Object({
  buildingId: Id,
  buildingName: Type.String(),
  inOrderCount: Type.Integer(),
  headingCount: Type.Integer(),
  headings: Type.Array(
    Type.Object({
      heading: OneOf(AUDIENCES.flatMap((audience) => [...STATUTORY_HEADINGS[audience]])),
      audience: Audience,
      status: OneOf(HEADING_STATUSES),
      expiresOn: Nullable(CalendarDate),
      reason: Nullable(Type.String({ description: 'Why it does not apply.' })),
      missingParts: Type.Array(Heading, { description: "Which of the firm's three papers are lacking." }),
    }),
  ),
});
/** @typedef {Static<typeof Standing>} Standing */

export const StandingQuery = PageQuery({ buildingId: Type.Optional(Id) });
/** @typedef {Static<typeof StandingQuery>} StandingQuery */

export const ExemptionParams = Type.Object({ id: Id, heading: OneOf(EXEMPTABLE_HEADINGS) });
export const Exemption = Type.Object({ reason: Field });

/** What article 32 of décret 67-223 lists, as far as the portal holds it. */
export const ListedOwner = Type.Object({
  name: Type.String(),
  people: Type.Array(Type.Object({ name: Type.String(), capacity: OneOf(CAPACITIES) })),
  address: Type.Array(Type.String()),
  lotNumbers: Type.Array(Type.String()),
});
/** @typedef {Static<typeof ListedOwner>} ListedOwner */
