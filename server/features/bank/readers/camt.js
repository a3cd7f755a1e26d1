// ISO 20022's camt.052, .053 and .054, of any version. Each entry is read as it closes: no tree is ever built.
import sum from 'lodash/sum.js';
import { Parser } from 'saxen';
import { Unreadable } from '#server/tables/findings.js';
import { identify } from './accounts.js';
import { accountOf, assertEuros, lineOf, readCompactDate, STATEMENT_LIMITS, Tally, withinLimit } from './statement.js';

/** @import { Account, Content } from './statement.js' */
/** @typedef {Record<string, string | undefined>} Fields The texts under an element, by their path from it. */

const MESSAGES = ['BkToCstmrStmt', 'BkToCstmrAcctRpt', 'BkToCstmrDbtCdtNtfctn'];
const STATEMENTS = ['Stmt', 'Rpt', 'Ntfctn'];
const GATHERED = ['Acct', 'Bal', 'Ntry', 'TxDtls'];
/** A wording for the families of operations that banks leave to a code. */
const FAMILIES = /** @type {Fields} */ ({ RCHQ: 'REMISE CHEQUES', IDDT: 'REMISE PRELEVEMENTS' });

/**
 * @param {Fields} fields
 * @param {string} path Of the amount.
 * @param {string | undefined} side
 */
function centsOf(fields, path, side) {
  assertEuros(fields[`${path}@Ccy`]);
  const [, euros, cents = ''] = /^\+?(\d{0,15})(?:[.,](\d{0,2})0{0,9})?$/.exec(fields[path] || '?') ?? [];
  if (euros === undefined) throw new Unreadable('badAmount');
  if (side !== 'CRDT' && side !== 'DBIT') throw new Unreadable('noSide');
  const amount = withinLimit(Number(euros + cents.padEnd(2, '0')));
  return side === 'CRDT' ? amount : 0 - amount;
}

/**
 * What each transaction of an entry brings, if that is known and makes up the entry.
 * @param {Fields} entry
 * @param {Fields[]} transactions
 * @param {number} totalCents
 */
function sharesOf(entry, transactions, totalCents) {
  const unreported = new Tally();
  const shares = transactions.map((fields) => {
    const path = ['Amt', 'AmtDtls/TxAmt/Amt'].find((each) => fields[each]) ?? 'AmtDtls/InstdAmt/Amt';
    return unreported.attempt({}, () => centsOf(fields, path, fields.CdtDbtInd ?? entry.CdtDbtInd)) ?? NaN;
  });
  return sum(shares) === totalCents ? shares : null;
}

/**
 * @param {string} date
 * @param {number} cents
 * @param {(string | undefined)[]} entryWordings
 * @param {Fields} fields Of the transaction.
 */
function transactionLine(date, cents, entryWordings, fields) {
  const nameOf = (/** @type {string} */ party) =>
    fields[`RltdPties/${party}/Nm`] ?? fields[`RltdPties/${party}/Pty/Nm`];
  const returnReason = fields['RtrInf/Rsn/Cd'] ?? fields['RtrInf/Rsn/Prtry'];
  const isFromDebtor = cents > 0 || returnReason !== undefined;
  const party = nameOf(isFromDebtor ? 'Dbtr' : 'Cdtr');
  const wordings = [
    entryWordings.some((wording) => party && wording?.includes(party)) ? null : party,
    fields['RmtInf/Ustrd'],
    fields['RmtInf/Strd/CdtrRefInf/Ref'],
    fields['RmtInf/Strd/AddtlRmtInf'],
    cents > 0 ? nameOf('UltmtDbtr') : null,
    fields.AddtlTxInf,
  ];
  return lineOf(date, cents, [...entryWordings, ...wordings], {
    payerName: isFromDebtor ? party : null,
    payerIban: isFromDebtor ? fields['RltdPties/DbtrAcct/Id/IBAN'] : null,
    endToEndId: fields['Refs/EndToEndId'],
    mandateReference: fields['Refs/MndtId'],
    returnReason,
  });
}

/**
 * @param {Fields} entry
 * @param {Fields[]} transactions
 * @param {number} row The entry's rank in the file.
 * @param {Tally} tally
 */
function readEntry(entry, transactions, row, tally) {
  if (['PDNG', 'INFO', 'FUTR'].includes(entry['Sts/Cd'] ?? entry.Sts ?? '')) return [];
  const day = entry['BookgDt/Dt'] ?? entry['BookgDt/DtTm'] ?? entry['ValDt/Dt'] ?? entry['ValDt/DtTm'] ?? '';
  const date = tally.attempt({ row, value: day }, () => readCompactDate(day));
  const cents = tally.attempt({ row, value: entry.Amt ?? '' }, () => centsOf(entry, 'Amt', entry.CdtDbtInd));
  if (!date || !cents) return [];

  const isCollected = transactions.length > 1 && transactions.every((fields) => fields['Refs/MndtId']);
  const family = cents > 0 ? (isCollected ? 'IDDT' : entry['BkTxCd/Domn/Fmly/Cd']) : undefined;
  const isReturn = cents < 0 && entry['BkTxCd/Domn/Fmly/Cd'] === 'IDDT';
  const kind = isReturn ? 'REJET PRELEVEMENT' : FAMILIES[family ?? ''];
  if (transactions.length === 1) return [transactionLine(date, cents, [kind, entry.AddtlNtryInf], transactions[0])];
  // A run of direct debits stays one line, since its total is what confirms it.
  const shares = family === 'IDDT' ? null : sharesOf(entry, transactions, cents);
  if (!shares) {
    const endToEndId = entry['NtryDtls/Btch/PmtInfId'] ?? transactions[0]?.['Refs/PmtInfId'];
    return [lineOf(date, cents, [kind, entry.AddtlNtryInf], { endToEndId })];
  }
  return shares.flatMap((share, index) => (share ? transactionLine(date, share, [kind], transactions[index]) : []));
}

/** @param {Account} account @param {Fields} fields @param {Tally} tally */
function readBalance(account, fields, tally) {
  const code = fields['Tp/CdOrPrtry/Cd'] ?? '';
  const cents = () => tally.attempt({ value: fields.Amt ?? '' }, () => centsOf(fields, 'Amt', fields.CdtDbtInd));
  if (code === 'OPBD' || (code === 'PRCD' && account.openingCents === null)) account.openingCents = cents();
  if (code === 'CLBD') account.closingCents = cents();
}

/**
 * @param {string} text
 * @returns {Content}
 */
export function readCamt(text) {
  const tally = new Tally();
  /** @type {Account[]} */
  const accounts = [];
  /** @type {string[]} */
  const path = [];
  /** @type {{ depth: number, fields: Fields }[]} The elements being gathered, innermost last. */
  const scopes = [];
  /** @type {Fields[]} */
  let transactions = [];
  let rank = 0;
  let isCamt = false;
  let content = '';

  /** A repeated element, such as a wording's second line, follows the first. @param {string} value */
  function keep(value, suffix = '') {
    const scope = scopes.at(-1);
    if (!scope || !value) return;
    const key = path.slice(scope.depth).join('/') + suffix;
    const earlier = scope.fields[key];
    scope.fields[key] = (earlier ? `${earlier} ${value}` : value).slice(0, STATEMENT_LIMITS.textLength);
  }

  /** @param {string} tag @param {Fields} fields */
  function finish(tag, fields) {
    const account = accounts[accounts.length - 1];
    if (tag === 'Acct') Object.assign(account, identify(fields['Id/IBAN'] ?? fields['Id/Othr/Id'] ?? ''));
    else if (tag === 'Bal') readBalance(account, fields, tally);
    else if (tag === 'TxDtls') {
      if (transactions.push(fields) > 1) tally.countLine();
    } else {
      tally.countLine();
      rank += 1;
      account.lines.push(...readEntry(fields, transactions, rank, tally));
      transactions = [];
    }
  }

  const parser = new Parser();
  parser.on('openTag', (name, attributes) => {
    const [tag, parent = ''] = [name.slice(name.indexOf(':') + 1), path.at(-1)];
    if (path.push(tag) > STATEMENT_LIMITS.nesting) throw new Unreadable('tooDeep', { max: STATEMENT_LIMITS.nesting });
    content = '';
    isCamt ||= MESSAGES.includes(tag);
    if (MESSAGES.includes(parent) && STATEMENTS.includes(tag)) accounts.push(accountOf());
    const isInPlace = tag === 'TxDtls' ? scopes.length === 1 : STATEMENTS.includes(parent) && accounts.length > 0;
    if (isInPlace && GATHERED.includes(tag)) scopes.push({ depth: path.length, fields: Object.create(null) });
    if (tag === 'Amt') keep(attributes().Ccy, '@Ccy');
  });
  parser.on('text', (raw, decode) => (content += decode(raw))).on('cdata', (raw) => (content += raw));
  parser.on('closeTag', () => {
    const scope = scopes.at(-1)?.depth === path.length ? scopes.pop() : undefined;
    if (scope) finish(path[path.length - 1], scope.fields);
    else keep(content.trim());
    content = '';
    path.pop();
  });
  parser.on('error', () => {
    throw new Unreadable(isCamt ? 'brokenXml' : 'notAStatement');
  });
  parser.parse(text);
  if (!isCamt) throw new Unreadable('notAStatement');
  return { accounts, questions: [], problems: tally.problems };
}
