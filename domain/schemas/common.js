import { Type } from 'typebox';
import { CALENDAR_DATE_PATTERN } from '#domain/dates.js';

/** @import { Static, TProperties, TSchema, TUnsafe } from 'typebox' */

/**
 * @template Item
 * @typedef {{ items: Item[], next: string | null }} Page
 */

export const DEFAULT_PAGE_SIZE = 50;
export const MAX_PAGE_SIZE = 200;

export const ID_PATTERN = '^[0-9a-fA-F]{8}(-[0-9a-fA-F]{4}){3}-[0-9a-fA-F]{12}$';
/** Keeps out leap seconds and offsets that the `date-time` format allows and `Date` cannot read. */
export const INSTANT_PATTERN =
  '^(19|20)\\d\\d-\\d\\d-\\d\\dT\\d\\d:\\d\\d:[0-5]\\d(\\.\\d{1,9})?(Z|[+-]\\d\\d:\\d\\d)$';

export const Id = Type.String({ pattern: ID_PATTERN });
export const IdParams = Type.Object({ id: Id });
export const CalendarDate = Type.String({ format: 'date', pattern: CALENDAR_DATE_PATTERN });
export const Instant = Type.String({ format: 'date-time', pattern: INSTANT_PATTERN });
export const NoContent = Type.Null({ description: 'Done.' });

/** What a person types. Its bounds are those of its rule, which the form runs too; this only stops a flood of blanks. */
export const Field = Type.String({ maxLength: 10_000 });

/** For text that no form's rule covers, such as a token. @param {number} maxLength */
export const Text = (maxLength) => Type.String({ maxLength });

/**
 * @template {string} Value
 * @param {readonly Value[]} values
 * @returns {TUnsafe<Value>}
 */
export const OneOf = (values) => Type.Unsafe({ type: 'string', enum: [...values] });

/** The filter of each of the staff's queues. */
export const ScopeQuery = Type.Object({
  scope: Type.Optional({
    ...OneOf(['all', 'mine']),
    description: 'For staff, `mine` keeps what they are in charge of today. The default is the whole firm.',
  }),
});
/** @typedef {Static<typeof ScopeQuery>} ScopeQuery */

/**
 * A list of types, because a union would make the serialiser validate every value that it writes.
 * @template {TSchema} Schema
 * @param {Schema} schema
 * @returns {TUnsafe<Static<Schema> | null>}
 */
export function Nullable(schema) {
  const { type, enum: choices } = /** @type {{ type?: string, enum?: unknown[] }} */ (schema);
  return Type.Unsafe({ ...schema, type: [type, 'null'], ...(choices && { enum: [...choices, null] }) });
}

/**
 * @template {TSchema} Schema
 * @param {Schema} item
 */
export const PageOf = (item) => Type.Object({ items: Type.Array(item), next: Nullable(Type.String()) });

/**
 * The query string of a list.
 * @template {TProperties} Filters
 * @param {Filters} filters
 */
export const PageQuery = (filters) =>
  Type.Object({
    ...filters,
    cursor: Type.Optional(Text(2000)),
    limit: Type.Optional(Type.Integer({ minimum: 1, maximum: MAX_PAGE_SIZE })),
  });

/**
 * A write's `seen`: fields of the record, as the API gave them, on which the write depends.
 * @template {TProperties} Fields
 * @template {keyof Fields & string} Name
 * @param {{ properties: Fields }} record
 * @param {Name[]} names
 */
export function Seen({ properties }, names) {
  const fields = /** @type {Pick<Fields, Name>} */ (Object.fromEntries(names.map((name) => [name, properties[name]])));
  return Type.Optional(Type.Partial(Type.Object(fields), { description: 'The write is 409 if one has changed.' }));
}

/**
 * The body of a PATCH: any of the fields, and what was seen of them.
 * @template {TProperties} Fields
 * @param {{ properties: Fields }} fields
 * @param {{ properties: TProperties }} record
 */
export const ChangesTo = (fields, record) =>
  Type.Object({
    ...Type.Partial(Type.Object(fields.properties)).properties,
    seen: Seen(record, Object.keys(fields.properties)),
  });

export const ErrorReply = Type.Object({
  code: Type.String(),
  message: Type.String(),
  fields: Type.Optional(Type.Record(Type.String(), Type.String())),
  saved: Type.Optional(Type.Unknown({ description: 'The record that this id already made, with other content.' })),
  current: Type.Optional(Type.Unknown({ description: 'The fields that are no longer as seen, as they are now.' })),
});
