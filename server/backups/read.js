import { createReadStream } from 'node:fs';
import { pipeline, Readable } from 'node:stream';
import { json } from 'node:stream/consumers';
import { finished } from 'node:stream/promises';
import { createGunzip } from 'node:zlib';
import tar from 'tar-stream';
import { listMigrations } from '#server/db/migrate.js';
import { hasCode } from '#server/disk.js';
import { isStorageKey } from '#server/gateways/storage.js';
import { OperatorError } from '#server/operatorError.js';
import { ENTRIES, FORMAT, FORMAT_VERSION } from './format.js';

/** @import { DumpPart, Manifest, Summary } from './format.js' */

/**
 * @typedef {{ manifest: Manifest } | { part: DumpPart } | { key: string, content: Readable } | { summary: Summary }} Item
 */

/** @param {Readable} content */
async function* readLines(content) {
  let rest = '';
  for await (const text of content.setEncoding('utf8')) {
    const lines = text.split('\n');
    lines[0] = rest + lines[0];
    rest = lines.pop();
    yield* lines;
  }
}

/**
 * What a backup holds, in order. A file's content must be read before asking for the next item.
 * @param {string} path
 * @returns {AsyncGenerator<Item>}
 */
export async function* readBackup(path) {
  const entries = tar.extract();
  // An error in any of the streams destroys `entries`, and is thrown by the loop.
  pipeline(createReadStream(path), createGunzip(), entries, () => {});
  for await (const entry of entries) {
    const { name } = entry.header;
    const content = Readable.from(entry, { objectMode: false });
    const key = name.slice(ENTRIES.files.length);
    if (name === ENTRIES.manifest) yield { manifest: /** @type {Manifest} */ (await json(content)) };
    else if (name === ENTRIES.summary) yield { summary: /** @type {Summary} */ (await json(content)) };
    else if (name === ENTRIES.dump) for await (const line of readLines(content)) yield { part: JSON.parse(line) };
    else if (name.startsWith(ENTRIES.files) && isStorageKey(key)) yield { key, content };
    else throw new Error(`it holds ${JSON.stringify(name)}`);
  }
}

/** @param {Manifest} manifest */
async function assertReadable({ format, version, migration, release }) {
  if (format !== FORMAT) throw new Error('its manifest is another program’s');
  if (version !== FORMAT_VERSION || !(await listMigrations()).includes(migration)) {
    throw new OperatorError(
      `This backup was made by a newer release (${release}). Install that release to restore it.`,
    );
  }
}

/** @param {string} path */
async function inspect(path) {
  let manifest, summary;
  let [rows, files] = [0, 0];
  const jobNames = new Set();
  for await (const item of readBackup(path)) {
    if ('manifest' in item) await assertReadable((manifest = item.manifest));
    else if (!manifest) break;
    else if ('summary' in item) summary = item.summary;
    else if ('key' in item) {
      await finished(item.content.resume());
      files += 1;
    } else if ('rows' in item.part) rows += item.part.rows.length;
    else if ('jobs' in item.part) for (const { name } of item.part.jobs) jobNames.add(name);
  }
  if (!manifest) throw new Error('it has no manifest');
  if (!summary) throw new Error('it was never finished');
  if (rows !== summary.rows || files !== summary.files) throw new Error('part of its content is missing');
  return { manifest, summary, jobNames: /** @type {string[]} */ ([...jobNames]) };
}

/**
 * Reads a backup to its end, which also tests gzip's checksum, and throws unless this release can restore all of it.
 * @param {string} path
 */
export const checkBackup = (path) =>
  inspect(path).catch((cause) => {
    if (cause instanceof OperatorError) throw cause;
    if (hasCode(cause, 'ENOENT', 'EACCES', 'EISDIR')) throw new OperatorError(`Cannot read ${path} (${cause.code}).`);
    throw new OperatorError(`${path} is damaged or is not a copro backup: ${cause.message}.`, { cause });
  });
