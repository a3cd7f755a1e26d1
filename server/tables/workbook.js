// Streams an xlsx file and keeps only the cells that hold a value. Spreadsheet libraries fill the whole rectangle up
// to the furthest cell, which one stray value or one styled column makes a million rows long.
import { posix } from 'node:path';
import { IMPORT_LIMITS } from '#domain/property/imports.js';
import { tidyCell } from './cells.js';
import { Unreadable } from './findings.js';
import { openXmlParts } from './xmlParts.js';

/** @import { Cell, Row } from './cells.js' */
/** @import { ReadPart } from './xmlParts.js' */

/** @typedef {{ strings: Cell[], formats: ('date' | 'percent' | null)[], epoch: number }} Lookups */

const DAY_MS = 86_400_000;
const BUILT_IN_DATES = [14, 15, 16, 17, 18, 19, 20, 21, 22, 45, 46, 47];
const BUILT_IN_PERCENTS = [9, 10];

/** Gathers what the `v` and `t` tags hold, less phonetic guides. */
function textCollector() {
  let collected = '';
  let isInValue = false;
  let isInGuide = false;
  return {
    mark(/** @type {string} */ tag, /** @type {boolean} */ isOpen) {
      if (tag === 'v' || tag === 't') isInValue = isOpen;
      else if (tag === 'rPh') isInGuide = isOpen;
    },
    text(/** @type {string} */ text) {
      if (isInValue && !isInGuide) collected += text;
    },
    take() {
      const text = collected;
      collected = '';
      return text && text.replace(/_x([\da-f]{4})_/gi, (_, code) => String.fromCharCode(parseInt(code, 16)));
    },
  };
}

/**
 * @param {ReadPart} readPart
 * @param {string} path
 */
async function readStrings(readPart, path) {
  /** @type {Cell[]} */
  const strings = [];
  const { mark, text, take } = textCollector();
  await readPart(path, {
    open: (tag) => mark(tag, true),
    text,
    close: (tag) => (tag === 'si' ? strings.push(tidyCell(take())) : mark(tag, false)),
  });
  return strings;
}

/**
 * @param {ReadPart} readPart
 * @param {string} path
 */
async function readFormats(readPart, path) {
  /** @type {Lookups['formats']} */
  const formats = [];
  const codes = new Map();
  let isInCellStyles = false;
  await readPart(path, {
    open(tag, attributes, decode) {
      const { numFmtId, formatCode = '' } = attributes();
      if (tag === 'cellXfs') isInCellStyles = true;
      if (tag === 'numFmt') codes.set(numFmtId, decode(formatCode).replace(/"[^"]*"|\[[^\]]*\]|[\\_*]./g, ''));
      if (tag !== 'xf' || !isInCellStyles) return;
      const code = codes.get(numFmtId) ?? '';
      if (BUILT_IN_PERCENTS.includes(Number(numFmtId)) || code.includes('%')) formats.push('percent');
      else if (BUILT_IN_DATES.includes(Number(numFmtId)) || /^[^0#]*(?:d\W*m|m\W*[dy]|yy)/i.test(code))
        formats.push('date');
      else formats.push(null);
    },
    close(tag) {
      if (tag === 'cellXfs') isInCellStyles = false;
    },
  });
  return formats;
}

/**
 * @param {string} text
 * @param {Record<string, string>} attributes `t` is the cell's type, and `s` its style.
 * @param {Lookups} lookups
 * @returns {Cell} A formula in error gives its error, such as "#REF!", as it does in a CSV file.
 */
function valueOf(text, { t: type = 'n', s: style }, { strings, formats, epoch }) {
  if (type === 's') return strings[Number(text)] ?? '';
  if (type === 'b') return String(text === '1');
  if (type === 'd') return new Date(text.slice(0, 10));
  const figure = Number(text);
  if (type !== 'n' || !Number.isFinite(figure)) return tidyCell(text);
  const format = formats[Number(style)];
  if (format === 'date') return new Date(epoch + Math.round(figure * DAY_MS));
  return format === 'percent' ? `${tidyCell(figure * 100)} %` : tidyCell(figure);
}

/** @param {string} address Such as "AB12". */
const columnOf = (address) =>
  [...address.replace(/\d+$/, '')].reduce((column, letter) => column * 26 + letter.charCodeAt(0) - 64, 0) - 1;

/**
 * @param {ReadPart} readPart
 * @param {string} path
 * @param {Lookups} lookups
 */
async function readRows(readPart, path, lookups) {
  /** @type {Row[]} */
  const rows = [];
  const { mark, text, take } = textCollector();
  let number = 0;
  let column = -1;
  /** @type {Record<string, string>} */
  let cell = {};

  function closeCell() {
    const written = take();
    if (!written) return;
    const value = valueOf(written, cell, lookups);
    if (value === '' || !(column >= 0 && column < IMPORT_LIMITS.columns)) return;
    if (rows.at(-1)?.number !== number && rows.push({ number, cells: [] }) > IMPORT_LIMITS.records) {
      throw new Unreadable('tooManyRows', { max: IMPORT_LIMITS.rows });
    }
    const { cells } = rows[rows.length - 1];
    while (cells.length < column) cells.push('');
    cells[column] = value;
  }

  await readPart(path, {
    open(tag, attributes) {
      if (tag === 'row') {
        number = parseInt(attributes().r) || number + 1;
        column = -1;
      } else if (tag === 'c') {
        cell = attributes();
        column = cell.r ? columnOf(cell.r) : column + 1;
      } else mark(tag, true);
    },
    text,
    close: (tag) => (tag === 'c' ? closeCell() : mark(tag, false)),
  });
  return rows;
}

/** @param {ReadPart} readPart */
async function readSheets(readPart) {
  /** @type {{ id: string, kind: string, path: string }[]} */
  const parts = [];
  await readPart('xl/_rels/workbook.xml.rels', {
    open(tag, attributes) {
      if (tag !== 'Relationship') return;
      const { Id, Type, Target } = attributes();
      parts.push({ id: Id, kind: posix.basename(Type), path: posix.resolve('/xl', Target).slice(1) });
    },
  });

  /** @type {Lookups} */
  const lookups = { strings: [], formats: [], epoch: Date.UTC(1899, 11, 30) };
  /** @type {{ name: string, path: string }[]} */
  const listed = [];
  await readPart('xl/workbook.xml', {
    open(tag, attributes, decode) {
      const { name, date1904, ...others } = attributes();
      if (tag === 'workbookPr' && ['1', 'true'].includes(date1904)) lookups.epoch = Date.UTC(1904, 0, 1);
      if (tag !== 'sheet') return;
      const [, partId] = Object.entries(others).find(([key]) => key.endsWith(':id')) ?? [];
      const part = parts.find(({ id, kind }) => id === partId && kind === 'worksheet');
      if (part) listed.push({ name: decode(name), path: part.path });
    },
  });
  for (const { kind, path } of parts) {
    if (kind === 'sharedStrings') lookups.strings = await readStrings(readPart, path);
    if (kind === 'styles') lookups.formats = await readFormats(readPart, path);
  }

  const sheets = [];
  for (const { name, path } of listed)
    sheets.push({ name, delimiter: null, rows: await readRows(readPart, path, lookups) });
  return sheets;
}

/** @param {Buffer} bytes */
export async function readWorkbook(bytes) {
  try {
    return await readSheets(await openXmlParts(bytes));
  } catch (error) {
    throw error instanceof Unreadable ? error : new Unreadable('unreadableFile');
  }
}
