// OFX 1 is SGML, whose values have no closing tag, and OFX 2 is XML. Reading "a tag, then its text" serves both, and
// bears the empty tags and bare ampersands of real files, on which ofx-js throws.
import { decode } from 'saxen';
import { readAmount } from '#server/tables/amounts.js';
import { Unreadable } from '#server/tables/findings.js';
import { identify } from './accounts.js';
import { accountOf, assertEuros, lineOf, readCompactDate, STATEMENT_LIMITS, Tally, withinLimit } from './statement.js';

/** @import { Account, Content } from './statement.js' */

const TAG = /<(\/?)([A-Z][\w.]{0,40})\s{0,9}(\/?)>/gi;
const STATEMENTS = ['STMTRS', 'CCSTMTRS'];

/** @param {string} text */
export const isOfx = (text) => /^\s*OFXHEADER|<OFX[\s>]/i.test(text.slice(0, 2000));

/** @param {string} text */
function* tagsOf(text) {
  let previous;
  for (const match of text.matchAll(TAG)) {
    if (previous) yield { ...previous, value: text.slice(previous.end, match.index).trim() };
    const [whole, slash, name, selfClosing] = match;
    previous = { name: name.toUpperCase(), isClosing: Boolean(slash), selfClosing, end: match.index + whole.length };
  }
  if (previous) yield { ...previous, value: '' };
}

const unescaped = (/** @type {string} */ value) =>
  value.startsWith('<![CDATA[') ? value.slice('<![CDATA['.length, -']]>'.length) : decode(value);

/** OFX has no thousands, so a third decimal is no riddle. @param {string} written */
const centsOf = (written) => withinLimit(readAmount(written.replace(/^([+-]?\d{1,15}[.,]\d\d)0$/, '$1')).cents);

/**
 * @param {Record<string, string>} fields
 * @param {number} row The transaction's rank in the file.
 * @param {Tally} tally
 */
function readTransaction({ DTPOSTED = '', TRNAMT = '', TRNTYPE, NAME, EXTDNAME, MEMO, CURSYM }, row, tally) {
  const date = tally.attempt({ row, value: DTPOSTED }, () => readCompactDate(DTPOSTED));
  const cents = tally.attempt({ row, value: TRNAMT }, () => (assertEuros(CURSYM), centsOf(TRNAMT)));
  if (!date || !cents) return [];
  // The standard has the amount carry the sign, but some banks leave it to the type.
  const isUnsignedDebit = TRNTYPE?.toUpperCase() === 'DEBIT' && cents > 0 && !TRNAMT.startsWith('+');
  return [lineOf(date, isUnsignedDebit ? -cents : cents, [EXTDNAME ?? NAME, MEMO])];
}

/**
 * @param {string} text
 * @returns {Content}
 */
export function readOfx(text) {
  const tally = new Tally();
  /** @type {Account[]} */
  const accounts = [];
  /** @type {string[]} The open tags. An empty SGML value stays here until its parent closes. */
  const path = [];
  /** @type {Record<string, string> | null} */
  let fields = null;
  let rank = 0;

  /** @param {string} name */
  function close(name) {
    if (path.includes(name)) path.length = path.lastIndexOf(name);
    if (!fields || path.includes('STMTTRN')) return;
    if (accounts.length === 0) accounts.push(accountOf());
    accounts[accounts.length - 1].lines.push(...readTransaction(fields, rank, tally));
    fields = null;
  }

  /** @param {string} name */
  function open(name) {
    if (STATEMENTS.includes(name)) accounts.push(accountOf());
    if (name === 'STMTTRN') {
      close(name);
      tally.countLine();
      rank += 1;
      fields = {};
    }
    if (path.push(name) > STATEMENT_LIMITS.nesting) throw new Unreadable('tooDeep', { max: STATEMENT_LIMITS.nesting });
  }

  /** @param {string} name @param {string} value */
  function keep(name, value) {
    const account = accounts.at(-1);
    if (fields) {
      if (!path.includes('ORIGCURRENCY')) fields[name] ??= value;
    } else if (name === 'CURDEF') assertEuros(value);
    else if (account && name === 'ACCTID') Object.assign(account, identify(value));
    else if (account && name === 'BALAMT' && path.includes('LEDGERBAL')) {
      account.closingCents = tally.attempt({ value }, () => centsOf(value));
    }
  }

  for (const { name, isClosing, selfClosing, value } of tagsOf(text)) {
    if (isClosing) close(name);
    else if (value && name !== 'STMTTRN') keep(name, unescaped(value));
    else if (!selfClosing) open(name);
  }
  if (path.length > 0) tally.report('cutShort');
  return { accounts, questions: [], problems: tally.problems };
}
