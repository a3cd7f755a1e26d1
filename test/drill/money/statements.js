// Owners who pay by transfer, and staff who import the bank's overlapping exports, confirm them, and undo some.
import { randomUUID } from 'node:crypto';
import { sql } from 'kysely';
import sum from 'lodash/sum.js';
import times from 'lodash/times.js';
import { totalOf } from '#domain/accounting/calls.js';
import { addDays } from '#domain/dates.js';
import { insisting, twice } from '#test/drill/requests.js';
import { csvOf, ofxOf } from '#test/support/bank.js';
import { findAmountsTold, findMiscounts, findWrongBalances } from './compare.js';

/** More than one transaction confirms, so that a kill can fall between two. */
const BUSY_DAY_TRANSFERS = 110;
const BUSY_DAY_EVERY = 9;
/** Each turn is a day at the bank. */
const FIRST_DAY = -3000;

/** Imports the files at once, then confirms each line to review as `decide` says, twice at once. */
export async function confirmStatement(staff, buildingId, files, decide) {
  await Promise.all(files.map((file) => staff.upload(`/buildings/${buildingId}/statements`, file)));
  const { lines, receipts } = await staff.get(`/buildings/${buildingId}/bank-lines/review?limit=500`);
  const confirmation = {
    lines: lines.map((line) => ({ id: line.id, ...decide(line) })),
    seen: { receiptIds: receipts.map(({ id }) => id) },
  };
  for (const reply of await twice(() => staff.post(`/buildings/${buildingId}/bank-lines/confirm`, confirmation))) {
    if (reply.confirmedCount + reply.repeatedCount !== lines.length) {
      throw new Error(`Statement lines were refused: ${JSON.stringify(reply.refused[0])}.`);
    }
  }
}

export function matchStatements({ ledger, staff: client, today }, { owners, accountNumber }) {
  const staff = insisting(ledger, client);
  const { buildingId } = owners[0].lot;
  const done = { 'statements confirmed': 0, 'statement lines': 0, 'statements undone': 0 };
  const [days, calls] = [[], []];
  const wordingOf = (owner) => `VIR SEPA ${['ARNAUD', 'COLIN'][owners.indexOf(owner)]} CHARGES`;

  function passDay(random) {
    const date = addDays(today, FIRST_DAY + days.length);
    const count = days.length % BUSY_DAY_EVERY === 1 ? BUSY_DAY_TRANSFERS : random.between(1, 4);
    const transfers = times(count, () => ({ date, owner: random.pick(owners), amountCents: random.between(1, 9999) }));
    // Two identical transfers on one day both count.
    days.push({ transfers: [...transfers, transfers[0]], isRecorded: false });
  }

  async function undo(fileName) {
    const { items } = await staff.get(`/bank-imports?buildingId=${buildingId}&limit=2`);
    for (const { id, confirmedCount } of items.filter((item) => item.fileName.startsWith(fileName))) {
      await twice(() => staff.post(`/bank-imports/${id}/undo`, { seen: { confirmedCount } }));
    }
  }

  async function act(random) {
    const owner = random.pick(owners);
    const call = { id: randomUUID(), lotId: owner.lot.id, label: 'Charges', amountCents: random.between(100, 99_999) };
    await staff.post('/calls', { ...call, dueDate: addDays(today, 30) });
    calls.push({ ...call, owner });

    passDay(random);
    const exported = days.slice(-2);
    const rows = exported.flatMap(({ transfers }) =>
      transfers.map((transfer) => [transfer.date, transfer.amountCents, wordingOf(transfer.owner)]),
    );
    const name = `releve-${days.length}.`;
    const files = [csvOf(rows, `${name}csv`), { ...ofxOf({ [accountNumber]: rows }), name: `${name}ofx` }];
    await confirmStatement(staff, buildingId, files, ({ text, amountCents }) => {
      const { ownerAccountId } = owners.find((payer) => text.includes(wordingOf(payer))).lot;
      return { shares: [{ ownerAccountId, amountCents }] };
    });
    const brought = exported.filter(({ isRecorded }) => !isRecorded);
    done['statements confirmed'] += 1;
    done['statement lines'] += sum(brought.map(({ transfers }) => transfers.length));

    if (days.length === 1 || random.between(0, 1) === 0) {
      await undo(name);
      done['statements undone'] += 1;
    } else for (const day of brought) day.isRecorded = true;
  }

  async function audit({ rowsOf }) {
    const standing = days.flatMap(({ transfers, isRecorded }) => (isRecorded ? transfers : []));
    const totalFor = (owner, list) => totalOf(list.filter((item) => item.owner === owner));
    const lines = await rowsOf(sql`
      select date, amount_cents, status, (select count(*) from bank_line_receipts where line_id = bank_lines.id) as receipts
      from bank_lines where building_id = ${buildingId}`);
    const untold = [];
    for (const owner of owners) {
      const told = async (kind) => sum(await findAmountsTold(rowsOf, owner, kind));
      const cents = (await told('paymentReceived')) - (await told('paymentReversed'));
      if (cents !== totalFor(owner, standing)) untold.push(`${cents} cents told for ${totalFor(owner, standing)}`);
    }
    return {
      'each line of the bank is recorded once, unless undone': findMiscounts(
        standing.map(({ date, amountCents }) => [date, amountCents, 'confirmed', 1]),
        lines.map(Object.values),
      ),
      'each transfer is on its payer’s account once': await findWrongBalances(
        staff,
        owners,
        (owner) => totalFor(owner, calls) - totalFor(owner, standing),
      ),
      'what payers heard of statements adds up to their transfers': untold,
    };
  }

  return { done, act, audit };
}
