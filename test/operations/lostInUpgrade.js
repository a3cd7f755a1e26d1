import { createHash } from 'node:crypto';
import { buffer } from 'node:stream/consumers';
import { readBackup } from '#server/backups/read.js';

/** By table, its rows as objects. Files, unfinished jobs and sequences count as three more tables. */
async function readWhole(path) {
  const tables = {};
  const add = (name, rows) => (tables[name] ??= []).push(...rows);
  for await (const { part, key, content } of readBackup(path)) {
    if (key) {
      const hash = createHash('sha256').update(await buffer(content));
      add('(files)', [{ key, digest: hash.digest('hex') }]);
    }
    if (part?.sequences) add('(sequences)', part.sequences);
    if (part?.jobs)
      add(
        '(jobs)',
        part.jobs.map(({ name, data }) => ({ name, data: JSON.stringify(data) })),
      );
    if (part?.rows)
      add(
        part.table,
        part.rows.map((cells) => Object.fromEntries(part.columns.map((name, index) => [name, cells[index]]))),
      );
  }
  return tables;
}

/** A column that gains decimals keeps its value. */
const plain = (cell) => cell?.replace(/^(-?\d+)\.0+$/, '$1') ?? cell;

/**
 * What an earlier backup holds and a later one does not, value for value: `table.column` for a value, or else the row.
 * @param rewritten The `table.column` names that are left out of the comparison.
 */
export async function findLosses(earlierPath, laterPath, rewritten) {
  const [earlier, later] = [await readWhole(earlierPath), await readWhole(laterPath)];
  const losses = new Set();
  for (const [table, rows] of Object.entries(earlier)) {
    const columns = Object.keys(rows[0]).filter((column) => !rewritten.includes(`${table}.${column}`));
    const unmatched = later[table] ?? [];
    for (const row of rows) {
      const changesIn = (other) => columns.filter((column) => plain(other[column]) !== plain(row[column]));
      const index = unmatched.findIndex((other) => changesIn(other).length === 0);
      const namesake = row.id && unmatched.find(({ id }) => id === row.id);
      if (index >= 0) unmatched.splice(index, 1);
      else if (namesake) for (const column of changesIn(namesake)) losses.add(`${table}.${column}`);
      else losses.add(`${table} ${JSON.stringify(row)}`);
    }
  }
  return [...losses];
}
