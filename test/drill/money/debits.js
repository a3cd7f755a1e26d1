// The budgets' owners pay by direct debit. Staff confirm each run and reject a debit, by hand or from a statement.
import { randomUUID } from 'node:crypto';
import { sql } from 'kysely';
import { totalOf } from '#domain/accounting/calls.js';
import { insist, insisting, twice } from '#test/drill/requests.js';
import { csvOf } from '#test/support/bank.js';
import { makeCreditor, mandateFields } from '#test/support/debits.js';
import { findAmountsTold, findMiscounts, findWrongBalances } from './compare.js';
import { confirmStatement } from './statements.js';

export async function collectDebits({ ledger, staff: client }, { owners, mailbox, budgets }) {
  const staff = insisting(ledger, client);
  const { buildingId } = owners[0].lot;
  const done = { mandates: 0, 'runs confirmed by hand': 0, 'runs confirmed by statement': 0, 'debits rejected': 0 };
  const [mandates, runs, bankRows] = [[], [], []];

  /** It replaces the one in force, and has the calls of rejected debits announced again. */
  async function signMandate(owner) {
    const path = `/owner-accounts/${owner.lot.ownerAccountId}/mandates`;
    const { id } = await insisting(ledger, owner).post(path, mandateFields({ id: randomUUID() }));
    mandates.push({ id, owner });
    done.mandates += 1;
  }

  async function prepareRun() {
    const { upcoming } = await staff.get(`/buildings/${buildingId}/debits`);
    const { date, count, totalCents } = upcoming.find((planned) => planned.count > 0) ?? {};
    if (!date) return undefined;
    const order = { id: randomUUID(), date, seen: { count, totalCents } };
    const { status, body } = await insist(ledger, () => client.post(`/buildings/${buildingId}/debit-runs`, order));
    // Another notice has gone since the page was read.
    if (body.code === 'run_changed') return undefined;
    if (status >= 300) throw new Error(`A run was refused with ${status} ${body.code}.`);
    await staff.post(`/drill/bring-run-forward/${order.id}`);
    return staff.get(`/debit-runs/${order.id}`);
  }

  async function recordByHand(run, rejected) {
    await twice(() => staff.post(`/debit-runs/${run.id}/confirm`, {}));
    await twice(() => staff.post(`/debits/${rejected.id}/reject`, { reason: 'AM04' }));
    done['runs confirmed by hand'] += 1;
  }

  /** Each export has all the earlier lines too. */
  async function recordFromStatement({ date, totalCents, debits }, rejected) {
    bankRows.push(
      [date, totalCents, 'REMISE PRELEVEMENTS SEPA'],
      [date, -rejected.amountCents, `REJET PRLV SEPA RUM ${rejected.mandateReference} AM04`],
    );
    await confirmStatement(staff, buildingId, [csvOf(bankRows)], ({ amountCents }) => ({
      debitIds: (amountCents > 0 ? debits : [rejected]).map(({ id }) => id),
    }));
    done['runs confirmed by statement'] += 1;
  }

  async function act(random) {
    const run = await prepareRun();
    if (!run) return;
    const rejected = random.pick(run.debits);
    await (runs.length % 2 === 0 ? recordByHand : recordFromStatement)(run, rejected);
    runs.push({ ...run, rejected });
    done['debits rejected'] += 1;
    await signMandate(owners.find(({ lot }) => lot.ownerAccountId === rejected.ownerAccountId));
  }

  async function audit({ rowsOf, find }) {
    const debits = runs.flatMap((run) =>
      run.debits.map((debit) => ({ ...debit, status: debit === run.rejected ? 'rejected' : 'collected' })),
    );
    const debitsOf = ({ lot }, status) =>
      debits.filter((debit) => debit.ownerAccountId === lot.ownerAccountId && debit.status === status);
    const compare = async (expected, query) => findMiscounts(expected, (await rowsOf(query)).map(Object.values));
    const [unmailed, untold] = [[], []];
    for (const owner of owners) {
      const signed = mandates.filter((mandate) => mandate.owner === owner).map(() => owner.user.id);
      const mails = mailbox.readBy(owner).filter(({ subject }) => subject.startsWith('Votre mandat'));
      unmailed.push(...findMiscounts(signed, Array(mails.length).fill(owner.user.id)));
      const rejectedCents = debitsOf(owner, 'rejected').map(({ amountCents }) => amountCents);
      untold.push(...findMiscounts(rejectedCents, await findAmountsTold(rowsOf, owner, 'debitRejected')));
    }
    return {
      'each mandate is there once': await compare(
        mandates.map(({ id }) => id),
        sql`select id from mandates`,
      ),
      'each mandate was confirmed under one Message-ID': unmailed,
      'each run’s debits are collected or rejected as acknowledged': await compare(
        debits.map(({ id, runId, amountCents, status }) => [id, runId, amountCents, status]),
        sql`select id, run_id, amount_cents, status from debits where run_id is not null`,
      ),
      'no call is in two debits that stand': await find(sql`
        select call_id from debits, unnest(call_ids) as call_id
        where status in ('announced', 'running', 'collected') group by 1 having count(*) > 1`),
      'debited owners owe their instalments less what was collected': await findWrongBalances(
        staff,
        owners,
        (owner) => budgets.calledOfEach() - totalOf(debitsOf(owner, 'collected')),
      ),
      'owners heard once of each rejection': untold,
    };
  }

  await makeCreditor(client, buildingId);
  for (const owner of owners) await signMandate(owner);
  return { done, act, audit };
}
