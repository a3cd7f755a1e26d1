// CFONB 120: records of fixed width. 01 opens a block, 04 is a movement, 05 adds to it and 07 closes the block.
import { stripVTControlCharacters } from 'node:util';
import { Unreadable } from '#server/tables/findings.js';
import { accountOf, assertEuros, lineOf, readCompactDate, Tally, withinLimit } from './statement.js';

/** @import { Account, Content } from './statement.js' */
/** @typedef {{ row: number, record: string, complements: [string, string][] }} Movement */

const RECORD_LENGTH = 120;
const LAST_DIGITS = '{ABCDEFGHI}JKLMNOPQR';
const FREE_TEXTS = ['LIB', 'LCC', 'LC2', 'LCS'];
const MAX_COMPLEMENTS = 50;

/** Positions count from 1, as the standard does. @param {string} record @param {number} from @param {number} to */
const field = (record, from, to) => record.slice(from - 1, to).trim();

/** @param {string} text */
export const isCfonb = (text) => /^\s*0[14]\d{5}[^;,\t\r\n]{4}\d{5}[A-Z ]{3}[\d ]/.test(text.slice(0, 1000));

/** @param {string} record */
function amountOf(record) {
  assertEuros(field(record, 17, 19));
  const [, digits, last] = /^(\d{13})(.)$/.exec(field(record, 91, 104)) ?? [];
  // French EBCDIC has é and è where others have the braces.
  const place = digits ? LAST_DIGITS.indexOf(last.replace('é', '{').replace('è', '}')) : -1;
  const cents = (Number(`${digits}${place % 10}`) * 100) / 10 ** Number(field(record, 20, 20) || 2);
  if (place < 0 || !Number.isInteger(cents)) throw new Unreadable('badAmount');
  return withinLimit(place < 10 ? cents : 0 - cents);
}

/**
 * The 31 characters of a wording often end with the start of the name.
 * @param {string} wording
 * @param {string} name
 */
function withWholeName(wording, name) {
  if (wording.includes(name)) return wording;
  const start = [...wording.matchAll(/(?<!\S)\S/g)].find(({ index }) => name.startsWith(wording.slice(index)));
  return start ? wording.slice(0, start.index) + name : `${wording} ${name}`;
}

/** @param {Movement} movement @param {Tally} tally */
function readMovement({ row, record, complements }, tally) {
  const day = field(record, 35, 40);
  const date = tally.attempt({ row, value: day }, () => readCompactDate(day.replace(/^(..)(..)(..)$/, '20$3$2$1')));
  const cents = tally.attempt({ row, value: field(record, 91, 104) }, () => amountOf(record));
  if (!date || !cents) return [];
  const { NPY = '', NBE = '', RCN = '', RUM = '', CPY } = Object.fromEntries(complements);
  const texts = complements.filter(([qualifier]) => FREE_TEXTS.includes(qualifier)).map(([, text]) => text);
  const wording = withWholeName(field(record, 49, 79), (cents < 0 && NBE.trim()) || NPY.trim());
  const details = {
    payerName: cents > 0 || RUM ? NPY : null,
    payerIban: cents > 0 ? CPY : null,
    endToEndId: field(RCN, 1, 35),
    mandateReference: field(RUM, 1, 35),
  };
  return [lineOf(date, cents, [wording, ...texts], details)];
}

/** Some banks put no line break between records. @param {string} text */
const recordsOf = (text) =>
  stripVTControlCharacters(text)
    .replaceAll('\u00a0', ' ')
    .split(/\r\n?|\n/)
    .map((line) => line.replaceAll('\x1a', '').trim())
    .flatMap((line) => (line.length < 2 * RECORD_LENGTH - 16 ? line : (line.match(/[^]{1,120}/g) ?? [])));

/**
 * @param {string} text
 * @returns {Content}
 */
export function readCfonb(text) {
  const tally = new Tally();
  /** @type {{ account: Account, movements: Movement[] }[]} */
  const blocks = [];
  /** @type {(typeof blocks)[number] | null} */
  let open = null;
  for (const [index, record] of recordsOf(text).entries()) {
    if (!record) continue;
    const [row, code, accountNumber] = [index + 1, record.slice(0, 2), field(record, 22, 32)];
    const balance = () => tally.attempt({ row, value: field(record, 91, 104) }, () => amountOf(record));
    if (code === '01') {
      if (open) tally.report('cutShort', { row });
      const bankCode = field(record, 3, 7);
      open = { account: accountOf({ accountNumber, bankCode, openingCents: balance() }), movements: [] };
      blocks.push(open);
    } else if (!open || accountNumber !== open.account.accountNumber) tally.report('badRecord', { row, value: record });
    else if (code === '04') {
      tally.countLine();
      open.movements.push({ row, record, complements: [] });
    } else if (code === '05' && open.movements.length > 0) {
      const { complements } = open.movements[open.movements.length - 1];
      if (complements.length < MAX_COMPLEMENTS) complements.push([field(record, 46, 48), record.slice(48, 118)]);
    } else if (code === '07') {
      open.account.closingCents = balance();
      open = null;
    } else tally.report('badRecord', { row, value: record });
  }
  if (open) tally.report('cutShort');
  const accounts = blocks.map(({ account, movements }) => ({
    ...account,
    lines: movements.flatMap((movement) => readMovement(movement, tally)),
  }));
  return { accounts, questions: [], problems: tally.problems };
}
