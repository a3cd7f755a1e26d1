import { text } from 'node:stream/consumers';
import readExcelFile from 'read-excel-file/universal';
import yauzl from 'yauzl';
import { IMPORT_LIMITS } from '../../../../domain/imports.js';
import { Unreadable } from './findings.js';

const MAX_PARTS = 2000;
const MAX_GRID_CELLS = 10_000_000;
const LAST_EXCEL_ROW = 1_048_576;
const ROW_OR_CELL = /<(?:\w+:)?(?:row|c)\s(?:[^<>]*?\s)?r\s*=\s*["']([^"'<>]*)["'][^<>]*>/g;

/**
 * read-excel-file fills the whole rectangle up to a sheet's furthest value, so one stray cell can cost gigabytes.
 * @param {string} xml
 */
function countGridCells(xml) {
  let rows = 0;
  let columns = 0;
  for (const [tag, address] of xml.matchAll(ROW_OR_CELL)) {
    const [, letters, digits] = /^([A-Z]{0,3})(\d+)$/.exec(address) ?? [];
    if (!(Number(digits) <= LAST_EXCEL_ROW)) return Infinity;
    if (!letters || tag.endsWith('/>')) continue;
    rows = Math.max(rows, Number(digits));
    columns = Math.max(
      columns,
      [...letters].reduce((column, letter) => column * 26 + letter.charCodeAt(0) - 64, 0),
    );
  }
  return rows * columns;
}

/**
 * yauzl fails on a part that is larger than it declares, so the declared sizes can be trusted.
 * @param {Buffer} bytes
 */
async function checkUnpackedSize(bytes) {
  const zip = await yauzl.fromBufferPromise(bytes);
  if (zip.entryCount > MAX_PARTS) throw new Unreadable('workbookTooLarge');
  let unpackedBytes = 0;
  let gridCells = 0;
  for await (const entry of zip.eachEntry()) {
    unpackedBytes += entry.uncompressedSize;
    if (unpackedBytes > IMPORT_LIMITS.unpackedBytes) throw new Unreadable('workbookTooLarge');
    gridCells += countGridCells(await text(await zip.openReadStreamPromise(entry)));
    if (gridCells > MAX_GRID_CELLS) throw new Unreadable('workbookTooLarge');
  }
}

/**
 * @param {Buffer} bytes
 * @returns {Promise<{ name: string, records: unknown[][] }[]>}
 */
export async function readWorkbook(bytes) {
  try {
    await checkUnpackedSize(bytes);
    const sheets = await readExcelFile(new Uint8Array(bytes).buffer);
    return sheets.map(({ sheet, data }) => ({ name: sheet, records: data }));
  } catch (error) {
    throw error instanceof Unreadable ? error : new Unreadable('unreadableFile');
  }
}
