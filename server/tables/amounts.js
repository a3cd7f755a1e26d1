import { parseAmount } from '#domain/money.js';
import { foldText } from '#domain/words.js';
import { textOf } from './cells.js';
import { Unreadable } from './findings.js';

/** @import { Cell } from './cells.js' */

const MAX_AMOUNT_LENGTH = 60;
const SIDE = '(d|db|dr|dt|deb|debit(?:eur)?|du|c|cr|ct|cred|credit(?:eur)?)\\.?';
const ONLY_A_SIDE = new RegExp(`^${SIDE}$`);
const WITH_A_SIDE = new RegExp(`^${SIDE} ?(?=\\d)|(?<=[\\d ])\\(?${SIDE}\\)?$`);
const WITH_EXPONENT = /^-?\d[.,]\d+E[+-]\d\d$/;
const NEGATIVE = /^- ?(.+)$|^(.+?) ?-$|^\((.+)\)$/;

/**
 * Reads the "D" or "Crédit" that ledgers write beside an amount.
 * @param {Cell} cell
 * @returns {'debit' | 'credit' | null}
 */
export function readSide(cell) {
  const text = foldText(textOf(cell).slice(0, MAX_AMOUNT_LENGTH));
  if (!ONLY_A_SIDE.test(text)) return null;
  return text.startsWith('d') ? 'debit' : 'credit';
}

/**
 * Reads euros as exports write them: "-1 234,56 €", "1.234,56-", "(120,50)", "120,50 CR".
 * @param {Cell} cell
 * @returns {{ cents: number, side: 'debit' | 'credit' | null }} `cents` bears the written sign; `side` is left to the
 *   caller, since a bank's debit is an owner's credit.
 * @throws {Unreadable}
 */
export function readAmount(cell) {
  if (typeof cell === 'number') {
    const cents = Math.sign(cell) * Math.round(Number(Math.abs(cell * 100).toPrecision(12)));
    if (!Number.isSafeInteger(cents)) throw new Unreadable('badAmount');
    return { cents: cents || 0, side: null };
  }
  const written = textOf(cell);
  if (written.length > MAX_AMOUNT_LENGTH) throw new Unreadable('badAmount');
  if (WITH_EXPONENT.test(written)) return readAmount(Number(written.replace(',', '.')));
  const text = foldText(written)
    .replace(/€|euros?|eur(?![a-z])(?<![dt]eur)/, ' ')
    .replace(/[−‐‑–—]/g, '-')
    .replace(/['’]/g, ' ')
    .trim();
  const marked = WITH_A_SIDE.exec(text);
  const signed = text.replace(WITH_A_SIDE, '').trim();
  const negative = NEGATIVE.exec(signed)?.slice(1).find(Boolean);
  const figure = (negative ?? signed.replace(/^\+/, '')).trim();
  const cents = parseAmount(figure.replace(/^(?=[.,]\d)/, '0').replace(/([.,]\d\d)0{2,}$/, '$1'));
  if (cents === null) throw new Unreadable(/^[1-9]\d{0,2}[.,]\d{3}$/.test(figure) ? 'ambiguousAmount' : 'badAmount');
  return { cents: negative && cents ? -cents : cents, side: marked && readSide(marked[1] ?? marked[2]) };
}
