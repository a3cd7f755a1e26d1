import { readUploadInWorker } from '#server/tables/inWorker.js';
import { emptyBalanceReading, emptyReading } from './reading.js';

/**
 * Reads a building's lots from a CSV, tab-separated or xlsx file, in a worker. It needs no database, and whatever is
 * wrong with the file comes back in `problems`.
 * @param {Buffer} bytes
 * @param {import('./reading.js').Corrections} [corrections]
 */
export function readLots(bytes, corrections) {
  const module = new URL('understand.js', import.meta.url).href;
  return readUploadInWorker({ module, name: 'understandLots', args: [bytes, corrections] }, emptyReading());
}

/**
 * The same for a list of owners with an amount each.
 * @param {Buffer} bytes
 * @param {import('./reading.js').Corrections} [corrections]
 */
export function readBalances(bytes, corrections) {
  const module = new URL('balanceList.js', import.meta.url).href;
  return readUploadInWorker({ module, name: 'understandBalances', args: [bytes, corrections] }, emptyBalanceReading());
}
