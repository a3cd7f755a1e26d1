import sortBy from 'lodash/sortBy.js';
import { creditTaken } from './standing.js';

/**
 * @typedef {object} UnpaidCall
 * @property {string} id
 * @property {number} amountCents
 * @property {import('#domain/dates.js').CalendarDate} dueDate
 * @property {string} status
 * @property {string | null} [attemptId] Set while a card may still be charged for it.
 */

/**
 * The calls that an owner's money settles, each whole. First come those that the payer named; then the others by due
 * date, the smallest first within a day, up to the first that it cannot cover. The rest waits as credit.
 * @template {UnpaidCall} Call
 * @param {number} cents
 * @param {Call[]} unpaid
 * @param {string[]} [namedIds]
 */
export function callsSettledBy(cents, unpaid, namedIds = []) {
  const inOrder = sortBy(
    unpaid.filter(({ status }) => status !== 'processing'),
    ['dueDate', 'amountCents', 'id'],
  );
  /** @type {Set<Call>} */
  const settled = new Set();
  let left = cents;
  /** A declined card can be tried again, so its call waits for the sheet to close. @param {Call} call */
  function settle(call) {
    if (call.amountCents > left || call.attemptId) return false;
    left -= call.amountCents;
    return Boolean(settled.add(call));
  }
  const named = new Set(namedIds);
  for (const call of inOrder) if (named.has(call.id)) settle(call);
  for (const call of inOrder) if (!settled.has(call) && !settle(call)) break;
  return [...settled];
}

/**
 * Cuts sums of money so that they cover some uses exactly. A use takes the sums meant for it, then the others in order.
 * @param {{ id: string, amountCents: number, useId?: string | null }[]} sums Enough for all the uses.
 * @param {{ id: string, amountCents: number }[]} uses
 * @returns {{ sumId: string, useId: string | null, amountCents: number }[]} The pieces of each sum that was touched,
 *   with what is left of it last.
 */
export function allocate(sums, uses) {
  const missing = new Map(uses.map(({ id, amountCents }) => [id, amountCents]));
  const purses = sums.map((sum) => ({ ...sum, left: sum.amountCents }));
  /** @type {ReturnType<typeof allocate>} */
  const pieces = [];
  /** @param {(typeof purses)[number]} purse @param {string} useId */
  function take(purse, useId) {
    const needed = missing.get(useId) ?? 0;
    const amountCents = Math.min(purse.left, needed);
    if (amountCents === 0) return;
    purse.left -= amountCents;
    missing.set(useId, needed - amountCents);
    pieces.push({ sumId: purse.id, useId, amountCents });
  }

  for (const purse of purses) if (purse.useId) take(purse, purse.useId);
  let next = 0;
  for (const { id } of uses) {
    while (missing.get(id)) {
      if (next === purses.length) throw new RangeError('The sums do not cover the uses.');
      take(purses[next], id);
      if (purses[next].left === 0) next += 1;
    }
  }
  const cut = purses.filter(({ left, amountCents }) => left > 0 && left < amountCents);
  return [...pieces, ...cut.map(({ id, left }) => ({ sumId: id, useId: null, amountCents: left }))];
}

/**
 * The call that a card payment takes an account's credit off, which is the largest.
 * @template {{ amountCents: number }} Call
 * @param {Call[]} calls
 * @param {number} creditCents
 */
export const callTakingCredit = (calls, creditCents) =>
  creditTaken(calls, creditCents) > 0 ? sortBy(calls, 'amountCents').at(-1) : undefined;
