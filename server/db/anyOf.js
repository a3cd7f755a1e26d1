import { sql } from 'kysely';

/**
 * For `.where(column, '=', anyOf(values))`: one parameter however long the list, which may also be empty.
 * @template Value
 * @param {readonly Value[]} values
 * @returns {import('kysely').RawBuilder<Value>}
 */
export const anyOf = (values) => sql`any(${values})`;
