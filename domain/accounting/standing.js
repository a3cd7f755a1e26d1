// The figure that an owner is shown and the amount that their card is charged come from here alone. The app works it out
// from the unpaid calls, so that it holds for one lot, and offline as days pass.
import { totalOf } from './calls.js';

/** @import { CalendarDate } from '#domain/dates.js' */
/** @import { Standing } from '#domain/schemas/money/calls.js' */

/** @typedef {Pick<Standing, 'calls' | 'creditCents'>} Account */

/**
 * What a payment of these calls takes of the account's credit. Credit that would cover any one of them is waiting for an
 * older call, which the payer left out, and stays.
 * @param {{ amountCents: number }[]} calls
 * @param {number} creditCents
 */
export const creditTaken = (calls, creditCents) =>
  calls.some(({ amountCents }) => amountCents > creditCents) ? creditCents : 0;

/** @param {{ amountCents: number }[]} calls @param {number} creditCents */
export const chargeFor = (calls, creditCents) => totalOf(calls) - creditTaken(calls, creditCents);

/** @param {Account} account */
export const payableOf = ({ calls }) => calls.filter(({ isProcessing, debitOn }) => !isProcessing && !debitOn);

/**
 * What each announced debit would take, the earliest first. Credit comes off that one, unless the owner has a call to pay
 * themselves, which then takes it.
 * @template {{ id: string, amountCents: number, dueDate: CalendarDate }} Call
 * @param {Call[]} calls An account's unpaid calls, without those being paid.
 * @param {number} creditCents
 * @param {(call: Call) => string | null | undefined} debitOf
 */
export function chargesOfDebits(calls, creditCents, debitOf) {
  const inOrder = [...calls].sort(
    (a, b) => a.dueDate.localeCompare(b.dueDate) || a.amountCents - b.amountCents || a.id.localeCompare(b.id),
  );
  const isAllDebited = calls.every(debitOf);
  return [...new Set(inOrder.flatMap((call) => debitOf(call) ?? []))].map((key, rank) => {
    const own = inOrder.filter((call) => debitOf(call) === key);
    return { key, calls: own, amountCents: chargeFor(own, rank === 0 && isAllDebited ? creditCents : 0) };
  });
}

/**
 * What the bank will take and when, the earliest first, with the credit that has come off.
 * @param {Account[]} accounts
 */
function debitsOf(accounts) {
  const charges = accounts.flatMap(({ calls, creditCents }) => {
    const waiting = calls.filter(({ isProcessing }) => !isProcessing);
    const running = calls.filter(({ isProcessing }) => isProcessing);
    return [
      ...chargesOfDebits(waiting, creditCents, ({ debitOn }) => debitOn),
      ...chargesOfDebits(running, 0, ({ debitOn }) => debitOn),
    ];
  });
  return [...new Set(charges.map(({ key }) => key))].sort().map((date) => {
    const own = charges.filter(({ key }) => key === date);
    return { date, amountCents: totalOf(own), takenCents: totalOf(own.flatMap(({ calls }) => calls)) - totalOf(own) };
  });
}

/**
 * The accounts with only one lot's calls. The lot's own account stays for its credit.
 * @template {Account & { ownerAccountId: string }} Each
 * @param {Each[]} accounts
 * @param {{ id: string, ownerAccountId?: string }} [lot]
 */
export const narrowToLot = (accounts, lot) =>
  lot
    ? accounts
        .map((account) => ({ ...account, calls: account.calls.filter(({ lotId }) => lotId === lot.id) }))
        .filter(({ calls, ownerAccountId }) => calls.length > 0 || ownerAccountId === lot.ownerAccountId)
    : accounts;

/**
 * What is due now, else the next instalment, else the credit. One account's credit never comes off another's calls.
 * @template {Account} Each
 * @param {Each[]} accounts
 * @param {CalendarDate} today
 */
export function figureOn(accounts, today) {
  const payable = accounts.flatMap(payableOf);
  const date = payable.map(({ dueDate }) => dueDate).sort()[0];
  const until = date > today ? date : today;
  /** Each is one payment. */
  const parts = accounts
    .map((account) => {
      const calls = payableOf(account).filter(({ dueDate }) => dueDate <= until);
      return { account, calls, amountCents: chargeFor(calls, account.creditCents) };
    })
    .filter(({ calls }) => calls.length > 0);
  const calledCents = totalOf(parts.flatMap(({ calls }) => calls));
  const takenCents = calledCents - totalOf(parts);
  const debits = debitsOf(accounts);
  const creditCents =
    accounts.reduce((sum, account) => sum + account.creditCents, 0) -
    debits.reduce((sum, debit) => sum + debit.takenCents, 0);
  /** @type {'due' | 'next' | 'credit' | 'settled'} */
  const kind = date ? (date > today ? 'next' : 'due') : creditCents > 0 ? 'credit' : 'settled';

  return {
    kind,
    amountCents: date ? totalOf(parts) : creditCents,
    /** The earliest due date. */
    date,
    parts,
    calledCents,
    takenCents,
    otherCreditCents: date ? creditCents - takenCents : 0,
    laterCents: totalOf(payable) - calledCents,
    processingCents: totalOf(
      accounts.flatMap(({ calls }) => calls.filter((call) => call.isProcessing && !call.debitOn)),
    ),
    debits,
  };
}
