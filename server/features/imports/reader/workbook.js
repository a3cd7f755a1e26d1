import { text } from 'node:stream/consumers';
import readExcelFile from 'read-excel-file/universal';
import yauzl from 'yauzl';
import { IMPORT_LIMITS } from '#domain/imports.js';
import { finding, Unreadable } from './findings.js';

const MAX_PARTS = 2000;
const MAX_GRID_CELLS = 10_000_000;
const FAILED_CELLS_NAMED = 10;
const LAST_EXCEL_ROW = 1_048_576;
const ROW_OR_CELL = /<(?:\w+:)?(?:row|c)\s(?:[^<>]*?\s)?r\s*=\s*["']([^"'<>]*)["'][^<>]*>/g;

/**
 * What read-excel-file does not say. It fills the whole rectangle up to a sheet's furthest value, so one stray cell can
 * cost gigabytes, and it reads a formula in error as an empty cell.
 * @param {string} xml
 */
function surveyPart(xml) {
  const failedCells = [];
  let rows = 0;
  let columns = 0;
  for (const [tag, address] of xml.matchAll(ROW_OR_CELL)) {
    const [, letters, digits] = /^([A-Z]{0,3})(\d+)$/.exec(address) ?? [];
    if (!(Number(digits) <= LAST_EXCEL_ROW)) throw new Unreadable('workbookTooLarge');
    if (!letters || tag.endsWith('/>')) continue;
    if (tag.includes(' t="e"')) failedCells.push(address);
    rows = Math.max(rows, Number(digits));
    columns = Math.max(
      columns,
      [...letters].reduce((column, letter) => column * 26 + letter.charCodeAt(0) - 64, 0),
    );
  }
  return { gridCells: rows * columns, failedCells };
}

/**
 * yauzl fails on a part that is larger than it declares, so the declared sizes can be trusted.
 * @param {Buffer} bytes
 */
async function survey(bytes) {
  const zip = await yauzl.fromBufferPromise(bytes);
  if (zip.entryCount > MAX_PARTS) throw new Unreadable('workbookTooLarge');
  let unpackedBytes = 0;
  let gridCells = 0;
  const failedCells = [];
  for await (const entry of zip.eachEntry()) {
    unpackedBytes += entry.uncompressedSize;
    if (unpackedBytes > IMPORT_LIMITS.unpackedBytes) throw new Unreadable('workbookTooLarge');
    const part = surveyPart(await text(await zip.openReadStreamPromise(entry)));
    failedCells.push(...part.failedCells.slice(0, FAILED_CELLS_NAMED));
    gridCells += part.gridCells;
    if (gridCells > MAX_GRID_CELLS) throw new Unreadable('workbookTooLarge');
  }
  return { failedCells };
}

/**
 * @param {Buffer} bytes
 */
export async function readWorkbook(bytes) {
  try {
    const { failedCells } = await survey(bytes);
    const sheets = await readExcelFile(new Uint8Array(bytes).buffer);
    return {
      sheets,
      warnings: failedCells.length > 0 ? [finding('failedFormulas', { value: failedCells.join(', ') })] : [],
    };
  } catch (error) {
    throw error instanceof Unreadable ? error : new Unreadable('unreadableFile');
  }
}
