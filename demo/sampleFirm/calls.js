import { sql } from 'kysely';
import { totalOf } from '#domain/accounting/calls.js';
import { addDays, DATE_FORMAT, inParis, parisDateOf, parisInstant } from '#domain/dates.js';
import { splitByShares } from '#domain/shares.js';
import { natureOf } from '#server/features/money/batches/split.js';
import { postCalls, postReceipts } from '#server/features/money/ledger/post.js';
import { BUILDINGS, lotOf, LOTS, NAMED_LOTS, sampleId, USERS } from './property.js';

/** @import { Seed } from './index.js' */

/** @typedef {{ label: string, key: string, nature: 'budget' | 'worksFund', amountCents: number }} Line */

const PAST_QUARTERS = 7;
/** @type {(label: string, key: string, amountCents: number) => Line} */
const running = (label, key, amountCents) => ({ label, key, nature: 'budget', amountCents });
const general = (/** @type {number} */ amountCents) => running('Charges générales', 'general', amountCents);
const lift = (/** @type {number} */ amountCents) => running('Ascenseur', 'ascenseur', amountCents);

/** @type {Record<keyof typeof BUILDINGS, Line[]>} */
export const QUARTERLY_BUDGETS = {
  tilleuls: [
    general(412_500),
    lift(68_000),
    running('Chauffage collectif', 'chauffage', 154_000),
    { label: 'Fonds de travaux', key: 'general', nature: 'worksFund', amountCents: 31_725 },
  ],
  belvedere: [general(356_000), lift(59_500)],
  artisans: [general(198_000)],
};

/** How many past quarters each of these lots has left unpaid. */
const QUARTERS_UNPAID = new Map([
  [NAMED_LOTS.ownerStudio, 1],
  [lotOf(BUILDINGS.tilleuls, 8), 3],
  [lotOf(BUILDINGS.tilleuls, 10), 1],
  [lotOf(BUILDINGS.belvedere, 5), 2],
  [lotOf(BUILDINGS.artisans, 6), 5],
]);

/**
 * The id of a sample call, or of the payment of a past one.
 * @param {'call' | 'payment'} kind
 * @param {{ id: string }} lot
 * @param {number} quartersAgo 0 is the quarter under way, and -1 the next.
 */
export const sampleMoneyId = (kind, lot, quartersAgo) => sampleId(`${kind} ${lot.id} ${quartersAgo}`);

/** @param {keyof typeof BUILDINGS} building @param {number} quartersAgo */
export const sampleBatchId = (building, quartersAgo) => sampleId(`batch ${building} ${quartersAgo}`);

/** Each owner has a cheque book of their own. @param {string} ownerName @param {number} quartersAgo */
const chequeNumberOf = (ownerName, quartersAgo) =>
  String(4_100_000 + parseInt(sampleId(ownerName).slice(0, 5), 16) - quartersAgo * 3);

/** @param {typeof LOTS} lots @param {Line[]} lines */
function breakdownsOf(lots, lines) {
  const splits = lines.map(({ label, key, nature, amountCents: totalCents }) => {
    const shares = lots.map((lot) => (key === 'general' ? lot.shares : (lot.keys[key] ?? 0)));
    const totalShares = shares.reduce((sum, share) => sum + share);
    return splitByShares(totalCents, shares).map((amountCents, index) => ({
      label,
      key,
      nature,
      totalCents,
      totalShares,
      shares: shares[index],
      amountCents,
    }));
  });
  return lots.map((_lot, index) => splits.map((split) => split[index]).filter((part) => part.amountCents > 0));
}

/** @param {keyof typeof BUILDINGS} building @param {number} quartersAgo @param {Date} now */
function quarterOf(building, quartersAgo, now) {
  const buildingId = BUILDINGS[building].id;
  const start = inParis(now).startOf('quarter').subtract(quartersAgo, 'quarters');
  const dueDate = start.format(DATE_FORMAT);
  const issuedOn = [addDays(dueDate, -25), addDays(parisDateOf(now), -2)].sort()[0];
  const shared = {
    buildingId,
    label: `Charges du ${start.quarter()}${start.quarter() === 1 ? 'er' : 'e'} trimestre ${start.year()}`,
    dueDate,
    createdAt: parisInstant(issuedOn, '10:30'),
  };
  const lines = QUARTERLY_BUDGETS[building];
  // One owner is left with no calls, to show the empty pages.
  const lots = LOTS.filter((lot) => lot.buildingId === buildingId && !lot.ownerIds.includes(USERS.nguyen.id));
  const batchId = sampleBatchId(building, quartersAgo);

  const entries = breakdownsOf(lots, lines).map((breakdown, index) => {
    const lot = lots[index];
    const owed = {
      ownerAccountId: lot.ownerAccountId,
      holdingId: lot.holdingId,
      buildingId,
      amountCents: totalOf(breakdown),
    };
    const call = {
      ...shared,
      ...owed,
      id: sampleMoneyId('call', lot, quartersAgo),
      batchId,
      nature: natureOf(lines),
      breakdown: JSON.stringify(breakdown),
    };
    if (quartersAgo < (QUARTERS_UNPAID.get(lot) ?? 0)) return { call, payments: [] };

    // An owner's lots are paid together, on a day and in a way that are that owner's habit.
    const habit = lot.ownerName.length;
    const date = [addDays(dueDate, 4 - (habit % 14)), parisDateOf(now)].sort()[0];
    const paidAt = new Date(Math.min(parisInstant(date, '11:15').getTime(), now.getTime()));
    const isCheque = habit % 3 === 0;
    const payment = {
      ...owed,
      id: sampleMoneyId('payment', lot, quartersAgo),
      groupId: sampleId(`${batchId} ${lot.ownerName}`),
      callId: call.id,
      method: isCheque ? /** @type {const} */ ('cheque') : /** @type {const} */ ('transfer'),
      status: /** @type {const} */ ('succeeded'),
      date,
      reference: isCheque ? chequeNumberOf(lot.ownerName, quartersAgo) : null,
      createdAt: paidAt,
      recordedBy: USERS.assistant.id,
    };
    return { call: { ...call, status: /** @type {const} */ ('paid'), paidAt }, payments: [payment] };
  });

  const totals = { totalCents: totalOf(entries.map((entry) => entry.call)), callCount: entries.length };
  return {
    entries,
    batch: { ...shared, ...totals, id: batchId, lines: JSON.stringify(lines), createdBy: USERS.manager.id },
  };
}

/** Two years of quarterly calls for every building, and the next quarter's, which nobody has paid yet. @type {Seed} */
export async function seed(trx, portal) {
  const quartersAgo = Array.from({ length: PAST_QUARTERS + 2 }, (_, index) => index - 1);
  const buildings = /** @type {(keyof typeof BUILDINGS)[]} */ (Object.keys(BUILDINGS));
  const quarters = buildings.flatMap((building) => quartersAgo.map((ago) => quarterOf(building, ago, portal.now())));
  const entries = quarters.flatMap((quarter) => quarter.entries);

  await trx
    .insertInto('callBatches')
    .values(quarters.map((quarter) => quarter.batch))
    .execute();
  await trx
    .insertInto('calls')
    .values(entries.map((entry) => entry.call))
    .execute();
  await trx
    .insertInto('payments')
    .values(entries.flatMap((entry) => entry.payments))
    .execute();
  await postCalls(trx, sql`true`);
  await postReceipts(trx, sql`true`);
}
