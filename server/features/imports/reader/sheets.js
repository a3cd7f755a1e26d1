import { CsvError, parse } from 'csv-parse/sync';
import iconv from 'iconv-lite';
import { chardet } from 'jschardet';
import maxBy from 'lodash/maxBy.js';
import { IMPORT_LIMITS } from '#domain/imports.js';
import { tidyCell } from './cells.js';
import { Unreadable } from './findings.js';
import { isGarbled } from './garbled.js';
import { findHeader, HEADER_SEARCH_ROWS } from './header.js';
import { readWorkbook } from './workbook.js';

/** @import { Cell } from './cells.js' */

/**
 * @typedef {object} Sheet
 * @property {string | null} name Null for a text file.
 * @property {string | null} delimiter Null for a workbook.
 * @property {Cell[][]} rows
 */

/**
 * What French offices save in: Unicode, Windows and DOS. Offered Mac Roman or Latin-9 as well, jschardet takes half of
 * the Windows and DOS files written in capitals for one of them.
 */
const ENCODINGS = ['utf-8', 'utf-8-sig', 'utf-16', 'utf-16-le', 'utf-16-be', 'utf-32', 'windows-1252', 'cp850'];
/** Between two scores closer than this, jschardet has no opinion. */
const TIE = 1e-5;
/** A zip, and Office's older container. jschardet can take either for UTF-16. */
const WORKBOOK_SIGNATURES = ['504b0304', 'd0cf11e0'];
const DELIMITERS = [';', '\t', ',', '|'];
/** Leaves room for titles, subtotals and blank rows around the largest list of lots. */
const MAX_RECORDS = IMPORT_LIMITS.rows * 5;
const MAX_RECORD_CHARACTERS = 100_000;

/** @param {unknown[][]} records */
const tidyRows = (records) => records.map((record) => record.map(tidyCell));

/**
 * @param {string} text
 * @param {string} delimiter
 * @param {import('csv-parse/sync').Options} options
 */
function parseText(text, delimiter, options) {
  return parse(text, {
    delimiter,
    record_delimiter: ['\r\n', '\n', '\r'],
    relax_column_count: true,
    relax_quotes: true,
    ltrim: true,
    max_record_size: MAX_RECORD_CHARACTERS,
    ...options,
  });
}

/**
 * Titles and decimal commas mislead a count of characters; the right delimiter is the one that reveals a header.
 * @param {string} text
 */
function findDelimiter(text) {
  const opening = text.slice(0, MAX_RECORD_CHARACTERS);
  const best = maxBy(DELIMITERS, (delimiter) => {
    const rows = tidyRows(parseText(opening, delimiter, { to: HEADER_SEARCH_ROWS, skip_records_with_error: true }));
    return findHeader(rows).score * IMPORT_LIMITS.columns + rows.filter((row) => row.length > 1).length;
  });
  return best ?? DELIMITERS[0];
}

/**
 * @param {string} text
 * @returns {Sheet}
 */
function readText(text) {
  try {
    const delimiter = findDelimiter(text);
    const records = parseText(text, delimiter, { to: MAX_RECORDS + 1 });
    if (records.length > MAX_RECORDS) throw new Unreadable('tooManyRows', { max: IMPORT_LIMITS.rows });
    return { name: null, delimiter, rows: tidyRows(records) };
  } catch (error) {
    if (error instanceof CsvError) throw new Unreadable('unclosedQuote', { near: Number(error.records) + 1 });
    throw error;
  }
}

/** @param {Buffer} bytes */
function decode(bytes) {
  const [best, next] = chardet.detectAll(bytes, {
    includeEncodings: ENCODINGS,
    maxBytes: IMPORT_LIMITS.fileBytes,
    ignoreThreshold: true,
  });
  if (!best.encoding) throw new Unreadable('unreadableFile');
  // iconv-lite has no name for "UTF-8-SIG", and drops the byte-order mark by itself.
  const text = iconv.decode(bytes, best.encoding.replace(/-sig$/i, ''));
  // The same bytes are "IRÈNE" in DOS and "IRÔNE" in Windows. With nothing else to go by, refuse rather than guess.
  const rival = next?.encoding && best.confidence - next.confidence < TIE ? iconv.decode(bytes, next.encoding) : text;
  if (rival !== text && !isGarbled(rival)) throw new Unreadable('uncertainAccents');
  return text;
}

/**
 * Turns a file into tables of cells. The file is judged by its content, never by its name.
 * @param {Buffer} bytes
 * @returns {Promise<{ sheets: Sheet[], warnings: import('./findings.js').Finding[] }>}
 */
export async function readSheets(bytes) {
  if (bytes.length > IMPORT_LIMITS.fileBytes) throw new Unreadable('fileTooLarge');
  if (WORKBOOK_SIGNATURES.includes(bytes.toString('hex', 0, 4))) {
    const { sheets, warnings } = await readWorkbook(bytes);
    return {
      sheets: sheets.map(({ sheet, data }) => ({ name: sheet, delimiter: null, rows: tidyRows(data) })),
      warnings,
    };
  }
  return { sheets: [readText(decode(bytes))], warnings: [] };
}
