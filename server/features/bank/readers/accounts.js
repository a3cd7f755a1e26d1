// Which account a file is about, and whether its figures agree.
import { isValidIBAN } from 'ibantools';
import groupBy from 'lodash/groupBy.js';
import sumBy from 'lodash/sumBy.js';
import { finding } from '#server/tables/findings.js';

/** @import { Account } from './statement.js' */

const BRANCH_LENGTH = 5;

const compacted = (/** @type {string} */ text) => text.toUpperCase().replace(/[^A-Z\d]/g, '');
const unpadded = (/** @type {string} */ number) => number.replace(/^0+/, '');

/**
 * @param {string} written An IBAN or a national number. A masked one names no account.
 * @returns {Pick<Account, 'iban' | 'accountNumber'>}
 */
export function identify(written) {
  const number = compacted(written.slice(0, 60));
  if (/[*•…]|X{3}/i.test(written) || !/\d/.test(number)) return { iban: null, accountNumber: null };
  return isValidIBAN(number) ? { iban: number, accountNumber: null } : { iban: null, accountNumber: number };
}

/**
 * Whether a file names this account. Banks write the national number with or without its bank, branch, key and zeros.
 * @param {Pick<Account, 'iban' | 'accountNumber' | 'bankCode'>} account
 * @param {string} iban
 * @returns {boolean} False also when the file names no account.
 */
export function isSameAccount({ iban: named, accountNumber, bankCode }, iban) {
  const own = compacted(iban);
  if (named) return compacted(named) === own;
  const written = unpadded(compacted(accountNumber ?? '').replace(/EUR$/, ''));
  if (!written) return false;
  const [, bank, branch, number, key] = /^(?:FR|MC)\d\d(\d{5})(\d{5})(\w{11})(\d\d)$/.exec(own) ?? [];
  if (!number) return written.length > BRANCH_LENGTH && own.endsWith(written);
  if (bankCode && bankCode !== bank) return false;
  const shortened = Array.from({ length: number.length - unpadded(number).length + 1 }, (_, zeros) =>
    number.slice(zeros),
  );
  return ['', branch, bank + branch].some((start) =>
    shortened.some((middle) => [start + middle, start + middle + key].map(unpadded).includes(written)),
  );
}

/**
 * Follows balances from step to step, in whatever order the steps are listed.
 * @template {{ before: number, after: number }} Step
 * @param {Step[]} steps
 * @returns {{ starts: Step[], ends: Step[] }} One of each if none is missing; none if it ends where it began.
 */
export function looseEndsOf(steps) {
  /** @param {'before' | 'after'} side @param {'before' | 'after'} otherSide */
  function unmatched(side, otherSide) {
    const others = groupBy(steps, otherSide);
    return steps.filter((step) => !others[step[side]]?.pop());
  }
  return { starts: unmatched('before', 'after'), ends: unmatched('after', 'before') };
}

/** @param {Account} account */
function checkBalance({ openingCents, closingCents, lines, iban, accountNumber }) {
  if (openingCents === null || closingCents === null) return [];
  const linesCents = sumBy(lines, 'amountCents');
  if (openingCents + linesCents === closingCents) return [];
  const params = { openingCents, closingCents, linesCents, gapCents: closingCents - openingCents - linesCents };
  return [finding('unbalanced', { value: iban ?? accountNumber ?? undefined, params })];
}

/** @param {Account[]} blocks Of one account. */
function join(blocks) {
  const [first, last] = [blocks[0], blocks[blocks.length - 1]];
  const account = { ...first, closingCents: last.closingCents, lines: blocks.flatMap(({ lines }) => lines) };
  const problems = blocks.flatMap(checkBalance);
  if (blocks.length === 1 || problems.length > 0) return { account, problems };
  if (blocks.some(({ openingCents, closingCents }) => openingCents === null || closingCents === null)) {
    return { account: { ...account, openingCents: null, closingCents: null }, problems };
  }
  const { starts, ends } = looseEndsOf(
    blocks.map((block) => ({ before: Number(block.openingCents), after: Number(block.closingCents) })),
  );
  const openingCents = starts[0]?.before ?? first.openingCents;
  const whole = { ...account, openingCents, closingCents: ends.at(-1)?.after ?? openingCents };
  const value = first.iban ?? first.accountNumber ?? undefined;
  return { account: whole, problems: starts.length > 1 ? [finding('missingPeriod', { value })] : [] };
}

/**
 * Joins the blocks that a file has for each day or page of an account. Each must add up, and follow from another.
 * @param {Account[]} blocks
 */
export function joinBlocks(blocks) {
  const byAccount = groupBy(blocks, ({ iban, bankCode, accountNumber }) => `${iban} ${bankCode} ${accountNumber}`);
  const joined = Object.values(byAccount).map(join);
  return { accounts: joined.map(({ account }) => account), problems: joined.flatMap(({ problems }) => problems) };
}
