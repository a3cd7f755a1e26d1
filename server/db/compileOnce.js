/** @import { CompiledQuery, RawBuilder } from 'kysely' */
/** @import { Db } from './database.js' */

/**
 * For the few statements that run on every request: builds the SQL on first use, and only fills in the values after.
 * @template {Record<string, unknown>} Values
 * @template Row
 * @param {(values: Record<keyof Values, unknown>) => RawBuilder<any>} build Must use its values as parameters only.
 * @returns {(db: Db, values: Values) => Promise<Row[]>}
 */
export function compileOnce(build) {
  /** @type {CompiledQuery<Row> | undefined} */
  let compiled;
  return async (db, values) => {
    const slots = () => Object.fromEntries(Object.keys(values).map((name) => [name, Symbol(name)]));
    compiled ??= build(/** @type {Record<keyof Values, unknown>} */ (slots())).compile(db);
    const parameters = compiled.parameters.map((value) =>
      typeof value === 'symbol' ? values[String(value.description)] : value,
    );
    return (await db.executeQuery({ ...compiled, parameters })).rows;
  };
}
