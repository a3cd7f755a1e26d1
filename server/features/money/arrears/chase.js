import { randomUUID } from 'node:crypto';
import { sql } from 'kysely';
import groupBy from 'lodash/groupBy.js';
import keyBy from 'lodash/keyBy.js';
import partition from 'lodash/partition.js';
import uniqBy from 'lodash/uniqBy.js';
import { nextStep } from '#domain/accounting/chasing.js';
import { pastDateRules } from '#domain/accounting/payments.js';
import { parisDateOf } from '#domain/dates.js';
import { anyOf } from '#server/db/anyOf.js';
import { addresseeOf, assertNotArchived, letterEmailsOf, requireBuilding } from '#server/features/buildings/index.js';
import { NATURE_PARTS } from '#server/features/money/statements/natures.js';
import { isAlreadyCreated } from '#server/http/createOnce.js';
import { ApiError, assertValid } from '#server/http/errors.js';
import { assertAsSeen } from '#server/http/seen.js';
import { findLetterhead } from '#server/print/letterhead.js';
import { debtsFrom, OBSTACLE, REACHED, selectLateCalls } from './debts.js';
import { queueReminders } from './mail.js';

/** @import { RawBuilder } from 'kysely' */
/** @import { Call } from '#domain/schemas/money/calls.js' */
/** @import { ChaseStep, NewChase } from '#domain/schemas/money/chasing.js' */
/** @import { Locale } from '#domain/schemas/users.js' */
/** @import { Db } from '#server/db/database.js' */
/** @import { Portal } from '#server/portal.js' */

/** English only where everyone who reads the account has chosen it. @type {RawBuilder<Locale>} */
const LOCALE = sql`(
  select coalesce(max(locale), 'fr') from account_members join users on users.id = user_id
  where owner_account_id = debts.owner_account_id)`;

/**
 * A building's late owners, the largest debt first, with what a letter of this step would meet.
 * @param {Portal} portal
 * @param {string} buildingId
 * @param {ChaseStep} step
 */
async function findLatePayers(portal, buildingId, step) {
  const rows = await portal.db
    .selectFrom(debtsFrom(selectLateCalls(portal).where('calls.buildingId', '=', buildingId)))
    .innerJoin('ownerAccounts', 'ownerAccounts.id', 'debts.ownerAccountId')
    .select(['id', 'name', 'addressee', 'address', 'reference', 'totalCents', 'creditCents'])
    .select([REACHED.as('reached'), OBSTACLE.as('obstacle'), LOCALE.as('locale')])
    .select(letterEmailsOf(portal, sql`owner_accounts.id`).as('emails'))
    .orderBy('totalCents', 'desc')
    .orderBy('id')
    .execute();
  const today = parisDateOf(portal.now());
  return rows.map((row) => {
    // A formal demand has no value by e-mail.
    const isByEmail = step === 'reminder' && row.emails.length > 0;
    const obstacle = row.obstacle ?? (isByEmail || row.address ? null : /** @type {const} */ ('noAddress'));
    return { ...row, isByEmail, obstacle, isProposed: !obstacle && nextStep(row.reached, today) === step };
  });
}

/**
 * 1 January, unless the running budget goes on into the next calendar year: then its first due date.
 * @param {Db} db
 * @param {string} buildingId
 * @param {string} today
 */
async function findYearStart(db, buildingId, today) {
  /** @type {RawBuilder<string>} */
  const first = sql`min(due_date)`;
  const budget = await db
    .selectFrom('budgets')
    .innerJoin('instalments', 'instalments.budgetId', 'budgets.id')
    .select(first.as('firstDueDate'))
    .where('budgets.buildingId', '=', buildingId)
    .where(sql`exists (select from budget_lines where budget_id = budgets.id and nature = 'budget')`, '=', true)
    .groupBy('budgets.id')
    .having(first, '<=', today)
    .having(sql`${first} + interval '1 year'`, '>', sql`${today}::date`)
    .having(sql`extract(year from max(due_date))`, '>', sql`extract(year from ${first})`)
    .orderBy('firstDueDate', 'desc')
    .executeTakeFirst();
  return budget?.firstDueDate ?? `${today.slice(0, 4)}-01-01`;
}

/**
 * @param {Portal} portal
 * @param {string} buildingId
 * @param {ChaseStep} step
 */
export async function previewChase(portal, buildingId, step) {
  const { name } = await requireBuilding(portal.db, buildingId);
  await assertNotArchived(portal.db, [buildingId]);
  const yearStart = await findYearStart(portal.db, buildingId, parisDateOf(portal.now()));
  return { buildingName: name, yearStart, items: await findLatePayers(portal, buildingId, step) };
}

/**
 * Each owner's late calls, a line for each nature, with this year's provisions apart from the rest.
 * @param {Portal} portal
 * @param {string[]} accountIds
 * @param {string} yearStart
 */
async function findClaims(portal, accountIds, yearStart) {
  const lines = await selectLateCalls(portal)
    .leftJoin('holdings', 'holdings.id', 'calls.holdingId')
    .leftJoin('lots', 'lots.id', 'holdings.lotId')
    .crossJoinLateral(/** @type {RawBuilder<{ nature: Call['nature'], cents: number }>} */ (NATURE_PARTS).as('parts'))
    .select(['calls.ownerAccountId', 'kind', 'label', 'dueDate', 'lots.number as lotNumber', 'parts.nature'])
    .select(/** @type {RawBuilder<number>} */ (sql`sum(parts.cents)::bigint`).as('amountCents'))
    .where('calls.ownerAccountId', '=', anyOf(accountIds))
    .groupBy(['calls.id', 'lots.id', 'parts.nature'])
    .orderBy('dueDate')
    .orderBy('lots.position')
    .orderBy('parts.nature')
    .execute();
  const linesByAccount = groupBy(lines, 'ownerAccountId');
  return (/** @type {string} */ accountId) => {
    const [provisions, others] = partition(
      linesByAccount[accountId],
      ({ kind, dueDate }) => kind === 'call' && dueDate >= yearStart,
    );
    return { provisions, others };
  };
}

/** @param {Db} db @param {string} roundId */
async function countRound(db, roundId) {
  const letters = await db.selectFrom('chaseLetters').select('status').where('roundId', '=', roundId).execute();
  const emailCount = letters.filter(({ status }) => status === 'sending' || status === 'emailed').length;
  return { emailCount, postCount: letters.length - emailCount };
}

/**
 * Writes to these owners, all or none. Reminders go by e-mail where they can; the rest waits on the pile to post.
 * @param {Portal} portal
 * @param {string} staffId
 * @param {string} buildingId
 * @param {NewChase} chase
 */
export async function chaseOwners(portal, staffId, buildingId, { id = randomUUID(), ...chase }) {
  const createdAt = portal.now();
  const date = parisDateOf(createdAt);
  const { step, yearStart = await findYearStart(portal.db, buildingId, date) } = chase;
  assertValid({ yearStart }, { yearStart: pastDateRules(date) });
  const owners = uniqBy(chase.owners, (owner) => owner.id.toLowerCase());

  return portal.db.transaction().execute(async (trx) => {
    const read = () => countRound(trx, id);
    const content = { buildingId, step, yearStart: chase.yearStart, ids: owners.map((owner) => owner.id).sort() };
    const creation = { id, userId: staffId, content, read };
    if (await isAlreadyCreated(trx, { table: 'chaseRounds', creatorColumn: 'createdBy', ...creation })) return read();

    const building = await requireBuilding(trx, buildingId, { lock: true });
    await assertNotArchived(trx, [buildingId]);
    const payers = keyBy(await findLatePayers({ ...portal, db: trx }, buildingId, step), 'id');
    const chosen = owners.map((owner) => {
      const payer = payers[owner.id.toLowerCase()];
      if (!payer || payer.obstacle) {
        throw new ApiError(409, 'late_payers_changed', `Owner ${owner.id} is not late, or is not to be chased.`);
      }
      const shown = { totalCents: payer.totalCents, lastLetterId: payer.reached?.id ?? null };
      assertAsSeen(shown, owner.seen, { code: 'late_payers_changed' });
      return payer;
    });

    const claimsOf = await findClaims(
      { ...portal, db: trx },
      chosen.map((payer) => payer.id),
      yearStart,
    );
    const { name: buildingName, address: buildingAddress, accountHolder, iban } = building;
    const { version: letterheadVersion } = await findLetterhead(trx);
    const manager = { name: building.managerName, phone: building.managerPhone };
    const shared = { date, letterheadVersion, buildingName, buildingAddress, accountHolder, iban, manager };
    await trx.insertInto('chaseRounds').values({ id, createdBy: staffId, createdAt }).execute();
    const letters = await trx
      .insertInto('chaseLetters')
      .values(
        chosen.map((payer) => ({
          ...{ roundId: id, ownerAccountId: payer.id, buildingId, step, amountCents: payer.totalCents, createdAt },
          status: payer.isByEmail ? 'sending' : 'toPost',
          content: JSON.stringify({
            ...shared,
            ...claimsOf(payer.id),
            // A court reads a formal demand.
            locale: step === 'demand' ? 'fr' : payer.locale,
            to: addresseeOf(payer),
            reference: payer.reference,
            creditCents: payer.creditCents,
          }),
        })),
      )
      .returning(['id', 'status'])
      .execute();
    const toMail = letters.filter(({ status }) => status === 'sending').map((letter) => letter.id);
    await queueReminders(trx, portal, toMail);
    return read();
  });
}
