// Scores the matcher on months whose lines say whose money they are. All names are invented, and all labels are
// model-labelled.
import { readFileSync } from 'node:fs';
import { matchLines, payerKeyOf } from '#server/features/bank/matching/index.js';

const cents = (/** @type {string} */ euros) => Math.round(Number(euros) * 100);

/**
 * @typedef {object} Month
 * @property {import('#server/features/bank/matching/index.js').Owner[]} owners
 * @property {{ key: string, ownerAccountId: string }[]} knownPayers
 * @property {{ amountCents: number, text: string, payerName?: string | null, ownerId: string | null }[]} lines
 */

/** An owner's code is also their id, and gives their reference. @param {string} code */
const referenceOf = (code) => `CP${code.padStart(8, '1').slice(-8)}`;

/**
 * @param {string} code
 * @param {string[]} names The account's, then its people's.
 * @param {string[]} lotNumbers
 * @param {number[]} calls In cents, the oldest first.
 */
export function ownerOf(code, [name, ...peopleNames], lotNumbers, calls) {
  const openCalls = calls.map((amountCents, at) => ({
    id: `call-${code.padStart(7, 'a').slice(-7)}${at}`,
    amountCents,
    dueDate: `2027-0${at + 1}-01`,
  }));
  const due = calls.reduce((total, each) => total + each, 0);
  const reference = referenceOf(code);
  return { id: code, name, peopleNames, code, reference, lotNumbers, dueNowCents: due, balanceCents: due, openCalls };
}

/**
 * Reads rows of `owner | code | names | lots | calls`, `known | code | wording` and `line | code | euros | wording`.
 * @param {string} name
 * @returns {Month}
 */
export function writtenMonth(name) {
  const text = readFileSync(new URL(`${name}.txt`, import.meta.url), 'utf8');
  const rows = text.split('\n').map((row) => row.split('|').map((cell) => cell.trim()));
  const of = (/** @type {string} */ kind) => rows.filter(([first]) => first === kind).map((row) => row.slice(1));
  return {
    owners: of('owner').map(([code, names, lots, calls]) =>
      ownerOf(code, names.split(' ; '), lots.split(' '), calls.split(' ').filter(Boolean).map(cents)),
    ),
    knownPayers: of('known').map(([code, wording]) => ({
      key: String(payerKeyOf({ amountCents: 1, text: wording })),
      ownerAccountId: code,
    })),
    lines: of('line').map(([code, euros, wording]) => ({
      ownerId: code === '-' ? null : code,
      amountCents: cents(euros),
      text: wording,
    })),
  };
}

/** @param {Month[]} months */
export function score(months) {
  const results = months.flatMap((month) =>
    matchLines(month.lines, month).map((match, at) => ({ ...month.lines[at], ...match })),
  );
  const transfers = results.filter(({ ownerId }) => ownerId);
  const wrong = results.filter(({ ownerId, ownerAccountId }) => ownerAccountId && ownerAccountId !== ownerId);
  return {
    lines: results.length,
    transfers: transfers.length,
    right: transfers.filter(({ ownerId, ownerAccountId }) => ownerId === ownerAccountId).length,
    sure: results.filter(({ isSure }) => isSure).length,
    wrongProposals: wrong.length,
    wrongSure: wrong.filter(({ isSure }) => isSure),
    missed: results.filter(({ ownerId, ownerAccountId }) => ownerId !== ownerAccountId),
  };
}
