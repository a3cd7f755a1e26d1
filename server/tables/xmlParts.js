import { Parser } from 'saxen';
import yauzl from 'yauzl';
import { IMPORT_LIMITS } from '#domain/property/imports.js';
import { Unreadable } from './findings.js';

const MAX_PARTS = 2000;

/**
 * Tags come without their namespace prefix.
 * @typedef {object} XmlListener
 * @property {(tag: string, attributes: () => Record<string, string>, decode: (text: string) => string) => void} open
 * @property {(text: string) => void} [text]
 * @property {(tag: string) => void} [close]
 */

/** @typedef {(path: string, listener: XmlListener) => Promise<void>} ReadPart */

const localName = (/** @type {string} */ name) => name.slice(name.indexOf(':') + 1);

/**
 * Opens a zip of XML parts, each of which is then streamed and never held whole.
 * @param {Buffer} bytes
 * @returns {Promise<ReadPart>}
 */
export async function openXmlParts(bytes) {
  const zip = await yauzl.fromBufferPromise(bytes);
  if (zip.entryCount > MAX_PARTS) throw new Unreadable('workbookTooLarge');
  const entries = new Map();
  for await (const entry of zip.eachEntry()) entries.set(entry.fileName.toLowerCase(), entry);
  let unpackedBytes = 0;

  return async (path, { open, text, close }) => {
    const entry = entries.get(path.toLowerCase());
    if (!entry) throw new Unreadable('unreadableFile');
    // yauzl fails on a part that is larger than it declares, so the declared sizes can be trusted.
    unpackedBytes += entry.uncompressedSize;
    if (unpackedBytes > IMPORT_LIMITS.unpackedBytes) throw new Unreadable('workbookTooLarge');
    const parser = new Parser();
    parser.on('openTag', (name, attributes, decode) => open(localName(name), attributes, decode));
    if (close) parser.on('closeTag', (name) => close(localName(name)));
    if (text) parser.on('text', (raw, decode) => text(decode(raw))).on('cdata', text);
    const stream = await zip.openReadStreamPromise(entry);
    for await (const chunk of stream.setEncoding('utf8')) parser.write(chunk);
    parser.end();
  };
}
