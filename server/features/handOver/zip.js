import { extname } from 'node:path';
import { finished } from 'node:stream/promises';
import { ZipFile } from 'yazl';

/** @import { Readable } from 'node:stream' */
/** @typedef {{ path: string[], content: Readable, isText?: boolean }} ZippedFile */

/** Windows opens no path of more than 260 characters, the folder that it is unpacked into included. */
const MAX_NAME_LENGTH = 70;
const FORBIDDEN = /[\p{Cc}\p{Cf}<>:"/\\|?*]/gu;
const DEVICE = /^(?=(?:con|prn|aux|nul|com\d|lpt\d)(?:\.|$))/i;

/** A name that every system takes as one file or folder. @param {string} name */
const tame = (name) =>
  [...name.normalize().replace(FORBIDDEN, '-')]
    .slice(0, MAX_NAME_LENGTH)
    .join('')
    .replace(/^[ .]+|[ .]+$/g, '')
    .replace(DEVICE, '_') || '_';

/** Gives each file a path that no other has, whatever the case of its letters. */
function createNamer() {
  /** @type {Map<string, number>} */
  const uses = new Map();
  /** @type {(stem: string, extension: string) => string} */
  function claim(stem, extension) {
    const key = (stem + extension).toLowerCase();
    const count = (uses.get(key) ?? 0) + 1;
    uses.set(key, count);
    return count === 1 ? stem + extension : claim(`${stem} (${count})`, extension);
  }
  return (/** @type {string[]} */ path) => {
    const name = path[path.length - 1];
    const extension = /^\.\w{1,5}$/.test(extname(name)) ? extname(name) : '';
    return claim([...path.slice(0, -1), name.slice(0, name.length - extension.length)].map(tame).join('/'), extension);
  };
}

/**
 * Zips one file at a time, as fast as the reader takes it. A failure cuts the stream before the zip's index, so that
 * part of an archive never passes for all of it.
 * @param {AsyncIterable<ZippedFile>} files
 * @param {Date} mtime
 */
export function streamZip(files, mtime) {
  const zip = new ZipFile();
  const output = /** @type {Readable} */ (zip.outputStream);
  const nameOf = createNamer();
  /** @type {Readable | undefined} */
  let current;
  output.once('close', () => current?.destroy());
  zip.on('error', (error) => output.destroy(error));

  async function fill() {
    for await (const { path, content, isText = false } of files) {
      current = content;
      if (output.destroyed) return void content.destroy();
      // Documents and photos are compressed already.
      zip.addReadStream(content, nameOf(path), { mtime, compress: isText });
      await finished(content);
    }
    zip.end();
  }
  fill().catch((error) => output.destroy(error));
  return output;
}
