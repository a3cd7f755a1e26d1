import { CsvError, parse } from 'csv-parse/sync';
import iconv from 'iconv-lite';
import { chardet } from 'jschardet';
import maxBy from 'lodash/maxBy.js';
import { IMPORT_LIMITS } from '#domain/property/imports.js';
import { tidyCell } from './cells.js';
import { Unreadable } from './findings.js';
import { findHeader, HEADER_SEARCH_ROWS } from './header.js';

/** @import { Row } from './cells.js' */
/** @import { Vocabulary } from './header.js' */

/**
 * What French offices save in: Unicode, Windows and DOS. Offered Mac Roman or Latin-9 as well, jschardet takes half of
 * the Windows and DOS files written in capitals for one of them.
 */
const ENCODINGS = ['utf-8', 'utf-8-sig', 'utf-16', 'utf-16-le', 'utf-16-be', 'utf-32', 'windows-1252', 'cp850'];
const DELIMITERS = [';', '\t', ',', '|'];
const MAX_RECORD_CHARACTERS = 100_000;

/**
 * @param {string[][]} records
 * @returns {Row[]}
 */
const toRows = (records) =>
  records
    .map((record, index) => ({ number: index + 1, cells: record.map(tidyCell) }))
    .filter(({ cells }) => cells.some((cell) => cell !== ''));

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
 * @param {Vocabulary} vocabulary
 */
function findDelimiter(text, vocabulary) {
  const opening = text.slice(0, MAX_RECORD_CHARACTERS);
  const best = maxBy(DELIMITERS, (delimiter) => {
    const rows = toRows(parseText(opening, delimiter, { to: HEADER_SEARCH_ROWS, skip_records_with_error: true }));
    return (
      findHeader(rows, vocabulary).score * IMPORT_LIMITS.columns + rows.filter(({ cells }) => cells.length > 1).length
    );
  });
  return best ?? DELIMITERS[0];
}

/**
 * @param {string} text
 * @param {Vocabulary} vocabulary
 */
export function readDelimited(text, vocabulary) {
  try {
    const delimiter = findDelimiter(text, vocabulary);
    // A spreadsheet saves a row of bare delimiters for each styled row under the table.
    let end = text.length;
    while (end > 0 && `${delimiter}\r\n`.includes(text[end - 1])) end -= 1;
    while (text[end] === delimiter) end += 1;
    const records = parseText(text.slice(0, end), delimiter, { to: IMPORT_LIMITS.records + 1 });
    if (records.length > IMPORT_LIMITS.records) throw new Unreadable('tooManyRows', { max: IMPORT_LIMITS.rows });
    return { name: null, delimiter, rows: toRows(records) };
  } catch (error) {
    if (error instanceof CsvError) throw new Unreadable('unclosedQuote', { near: Number(error.records) + 1 });
    throw error;
  }
}

/** @param {Buffer} bytes */
export function decodeText(bytes) {
  const { encoding } = chardet.detect(bytes, { includeEncodings: ENCODINGS, maxBytes: IMPORT_LIMITS.fileBytes });
  if (!encoding) throw new Unreadable('unreadableFile');
  // iconv-lite has no name for "UTF-8-SIG", and drops the byte-order mark by itself.
  return iconv.decode(bytes, encoding.replace(/-sig$/i, ''));
}
