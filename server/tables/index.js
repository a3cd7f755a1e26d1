import { IMPORT_LIMITS } from '#domain/property/imports.js';
import { Unreadable } from './findings.js';
import { findHeader } from './header.js';
import { decodeText, readDelimited } from './text.js';
import { readWorkbook } from './workbook.js';

/** @import { Row } from './cells.js' */
/** @import { Header, Vocabulary } from './header.js' */

/**
 * @typedef {object} Table
 * @property {string | null} name The sheet's; null for a text file.
 * @property {string | null} delimiter Null for a workbook.
 * @property {string[]} headings Empty when there is no header.
 * @property {number} score How many kinds of column the header names.
 * @property {boolean} isComplete Whether it names all that the vocabulary needs.
 * @property {Row[]} titles The rows above the body, header included.
 * @property {(Row & { isShifted: boolean })[]} rows The body, without its empty rows.
 */

/** A zip, and Office's older container. jschardet can take either for UTF-16. */
const WORKBOOK_SIGNATURES = ['504b0304', 'd0cf11e0'];

/** @param {Buffer} bytes */
export const isWorkbook = (bytes) => WORKBOOK_SIGNATURES.includes(bytes.toString('hex', 0, 4));

/**
 * A delimiter left unquoted in a value, such as the comma of 84,5, pushes every later value one column along.
 * @param {Row[]} rows
 * @param {string | null} delimiter
 * @param {Header} header
 * @returns {(row: Row) => boolean}
 */
function shiftDetector(rows, delimiter, { headings, bodyIndex }) {
  if (delimiter === null || headings.length === 0) return () => false;
  const width = Math.max(headings.length, rows[bodyIndex - 1].cells.length);
  const isPadded = rows
    .slice(bodyIndex)
    .every(({ cells }) => cells.length < 2 || (cells.length > width && cells.at(-1) === ''));
  return ({ cells }) =>
    cells.slice(width).some((cell) => cell !== '') || (delimiter === ',' && !isPadded && cells.length > width);
}

/**
 * Turns a CSV, tab-separated or xlsx file into one table a sheet. The file is judged by its content, never by its
 * name. For an upload, call it inside `readUploadInWorker`.
 * @param {Uint8Array} content
 * @param {Vocabulary} vocabulary
 * @returns {Promise<Table[]>}
 * @throws {Unreadable}
 */
export async function readTables(content, vocabulary) {
  if (content.length > IMPORT_LIMITS.fileBytes) throw new Unreadable('fileTooLarge');
  const bytes = Buffer.from(content.buffer, content.byteOffset, content.length);
  const sheets = isWorkbook(bytes) ? await readWorkbook(bytes) : [readDelimited(decodeText(bytes), vocabulary)];
  return sheets.map(({ name, delimiter, rows }) => {
    const header = findHeader(rows, vocabulary);
    const { bodyIndex, ...named } = header;
    const isShifted = shiftDetector(rows, delimiter, header);
    const body = rows.slice(bodyIndex).map((row) => ({ ...row, isShifted: isShifted(row) }));
    return { name, delimiter, ...named, titles: rows.slice(0, bodyIndex), rows: body };
  });
}
