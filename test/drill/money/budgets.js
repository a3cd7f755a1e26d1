// Budgets whose instalments issue themselves, while staff now and then issue one by hand at the same instant.
import { randomUUID } from 'node:crypto';
import { setTimeout as delay } from 'node:timers/promises';
import { sql } from 'kysely';
import sumBy from 'lodash/sumBy.js';
import { addDays, parisDateOf } from '#domain/dates.js';
import { insisting, PATIENCE_MS, twice } from '#test/drill/requests.js';
import { findMiscounts } from './compare.js';

/** Soon enough for their debits' file to be made today. */
const DAYS_TO_PAY = [11, 12];
const ROUND_MS = 1000;

/** @param owners With equal shares. */
export function callBudgets({ ledger, staff: client }, { owners, mailbox }) {
  const staff = insisting(ledger, client);
  const { buildingId } = owners[0].lot;
  const done = { 'instalments that issued themselves': 0 };
  const instalments = [];
  let budgetCount = 0;

  async function runRounds(id) {
    for (const deadline = Date.now() + PATIENCE_MS; Date.now() < deadline;) {
      await twice(() => staff.post('/drill/queue-round/budgets.issue'));
      await delay(ROUND_MS);
      if ((await staff.get(`/budgets/${id}`)).instalments.every(({ status }) => status === 'issued')) return;
    }
    throw new Error(`Budget ${id} did not issue itself.`);
  }

  async function act(random) {
    budgetCount += 1;
    const shareCents = random.between(100, 50_000);
    const dueDates = DAYS_TO_PAY.map((days) => addDays(parisDateOf(new Date()), days));
    const budget = await staff.post('/budgets', {
      ...{ id: randomUUID(), buildingId, label: `Budget ${budgetCount}`, leadDays: 0 },
      lines: [{ key: 'general', nature: 'budget', amountCents: shareCents * owners.length * dueDates.length }],
      instalments: dueDates.map((dueDate) => ({ dueDate })),
    });
    await staff.post(`/drill/bring-budget-forward/${budget.id}`);
    const raced = budget.instalments.slice(0, random.between(0, 1));
    await Promise.all([
      runRounds(budget.id),
      ...raced.map(({ id }) => staff.post(`/budgets/${budget.id}/instalments/${id}/issue`, {})),
    ]);
    instalments.push(...budget.instalments.map(({ id }) => ({ id, shareCents })));
    done['instalments that issued themselves'] += budget.instalments.length - raced.length;
  }

  /** A notice has gone by e-mail, or else waits for the post because a kill hid whether it had. */
  async function findMailingFaults(rowsOf) {
    const problems = [];
    for (const owner of owners) {
      const notices = await rowsOf(sql`
        select id, status, batch_id, to_json(array(select id from notice_mails where notice_id = notices.id)) as mail_ids
        from notices where owner_account_id = ${owner.lot.ownerAccountId}`);
      const received = mailbox.readBy(owner).filter(({ subject }) => /Budget \d/.test(subject));
      const receivedIds = new Set(received.map(({ id }) => id));
      for (const { id, status, mailIds } of notices.filter(({ batchId }) => batchId)) {
        const hasGone = status === 'emailed' ? receivedIds.has(mailIds[0]) : status === 'toPost';
        if (mailIds.length !== 1 || !hasGone)
          problems.push(`notice ${id} is ${status}, with ${mailIds.length} e-mails`);
      }
      const knownIds = new Set(notices.flatMap(({ mailIds }) => mailIds));
      problems.push(...received.flatMap(({ id, subject }) => (knownIds.has(id) ? [] : `${subject} has another id`)));
    }
    return problems;
  }

  async function audit({ rowsOf }) {
    const expected = instalments.flatMap(({ id, shareCents }) =>
      owners.map(({ lot }) => [id, lot.ownerAccountId, shareCents]),
    );
    async function compareWith(table) {
      const rows = await rowsOf(sql`
        select instalment_id, owner_account_id, issued.amount_cents
        from ${sql.table(table)} as issued join call_batches on call_batches.id = batch_id
        where call_batches.building_id = ${buildingId}`);
      return findMiscounts(expected, rows.map(Object.values));
    }
    return {
      'each instalment called each owner once': await compareWith('calls'),
      'each owner has one notice of each instalment': await compareWith('notices'),
      'each notice went under one Message-ID, or waits for the post': await findMailingFaults(rowsOf),
    };
  }

  return { done, act, audit, pauseMs: [1000, 3000], calledOfEach: () => sumBy(instalments, 'shareCents') };
}
