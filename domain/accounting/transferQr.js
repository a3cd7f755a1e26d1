import QRCode from 'qrcode';
import { MAX_ACCOUNT_HOLDER_LENGTH } from '#domain/property/buildings.js';

/**
 * @typedef {object} Transfer
 * @property {string | null} accountHolder As the bank spells it.
 * @property {string | null} iban
 * @property {string} reference
 * @property {number} [amountCents] Left to the payer when absent or not positive.
 */

const MAX_REFERENCE_LENGTH = 140;
const MAX_CENTS = 99_999_999_999;
/** What a code of version 13 holds at error level M, which is the most that EPC069-12 allows. */
const MAX_BYTES = 331;
/** Outside the European Economic Area the code needs a BIC, which the portal does not hold. */
const EEA_IBAN = /^(AT|BE|BG|CY|CZ|DE|DK|EE|ES|FI|FR|GR|HR|HU|IE|IS|IT|LI|LT|LU|LV|MT|NL|NO|PL|PT|RO|SE|SI|SK)/;
const QUIET_MODULES = 4;

/** @param {string} iban */
export const isInEea = (iban) => EEA_IBAN.test(iban);

/** A line break would shift every field after it. @param {string} text */
const oneLine = (text) => text.replace(/[\s\p{Cc}]+/gu, ' ').trim();

/**
 * The text of a transfer's QR code (EPC069-12, version 002, UTF-8), or null where no right one can be made. Banks
 * check the payee's name against the IBAN, so a name is never guessed or cut.
 * @param {Transfer} transfer
 */
export function transferPayload({ accountHolder, iban, reference, amountCents = 0 }) {
  const [name, text] = [accountHolder ?? '', reference].map(oneLine);
  if (!name || !iban || !isInEea(iban) || amountCents > MAX_CENTS) return null;
  if ([...name].length > MAX_ACCOUNT_HOLDER_LENGTH || [...text].length > MAX_REFERENCE_LENGTH) return null;
  const amount = amountCents > 0 ? `EUR${(amountCents / 100).toFixed(2)}` : '';
  // The empty fields are the BIC, the purpose and the structured reference, which is for ISO 11649 references.
  const payload = ['BCD', '002', '1', 'SCT', '', name, iban, amount, '', '', text].join('\n').trimEnd();
  return new TextEncoder().encode(payload).length <= MAX_BYTES ? payload : null;
}

/**
 * A transfer's QR code as an SVG path to fill, in a white square of `side` units that includes its margin.
 * @param {Transfer} transfer
 * @returns {{ side: number, path: string } | null}
 */
export function drawTransferQr(transfer) {
  const payload = transferPayload(transfer);
  if (!payload) return null;
  const data = new TextEncoder().encode(payload);
  const { modules } = QRCode.create([{ mode: 'byte', data }], { errorCorrectionLevel: 'M' });
  let path = '';
  for (let row = 0; row < modules.size; row += 1) {
    const line = modules.data.subarray(row * modules.size, (row + 1) * modules.size).join('');
    for (const { 0: run, index } of line.matchAll(/1+/g)) {
      path += `M${index + QUIET_MODULES} ${row + QUIET_MODULES}h${run.length}v1h-${run.length}z`;
    }
  }
  return { side: modules.size + 2 * QUIET_MODULES, path };
}
