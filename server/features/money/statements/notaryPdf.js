import { sql } from 'kysely';
import { NATURES, totalOf } from '#domain/accounting/calls.js';
import { notaryStatementRules, sideOf } from '#domain/accounting/entries.js';
import { formatDay } from '#domain/dateFormats.js';
import { addDays, parisDateOf, parisInstant } from '#domain/dates.js';
import { formatMoney } from '#domain/money.js';
import { requireOwnerAccount } from '#server/features/buildings/index.js';
import { assertValid } from '#server/http/errors.js';
import { createLetter } from '#server/print/letter.js';
import { textsIn } from '#server/texts/index.js';
import { findWorksFundShares, NATURE_PARTS } from './natures.js';
import { amountColumn } from './statementPdf.js';

/** @import { RawBuilder } from 'kysely' */
/** @import { Db } from '#server/db/database.js' */

/**
 * The calls that were due and unsettled at the end of a day, whatever has been paid, reversed or cancelled since. The
 * entries say which calls the account then bore.
 * @param {Db} db
 * @param {string} accountId
 * @param {string} date
 */
async function sumUnpaid(db, accountId, date) {
  /** @type {RawBuilder<{ lotNumber: string | null, nature: string, amountCents: number }>} */
  const sums = sql`
    with borne as (
      select call_id from account_entries where owner_account_id = ${accountId} and date <= ${date} and call_id is not null
      group by call_id having sum(amount_cents) > 0
    )
    select lots.number as lot_number, parts.nature, sum(parts.cents)::bigint as amount_cents
    from borne join calls on calls.id = call_id
    left join holdings on holdings.id = calls.holding_id left join lots on lots.id = holdings.lot_id,
    lateral ${NATURE_PARTS} as parts
    where calls.amount_cents > (
      select coalesce(sum(amount_cents), 0) from payments
      where payments.call_id = calls.id and payments.date <= ${date}
        and (payments.status = 'succeeded' or reversed_at >= ${parisInstant(addDays(date, 1))}))
    group by lots.id, parts.nature having sum(parts.cents) <> 0
    order by lots.position, array_position(${[...NATURES]}::text[], parts.nature)`;
  return (await sums.execute(db)).rows;
}

/**
 * A lot sold by then is given as it stood on the seller's last day, since what the buyer paid in is not the seller's.
 * @param {Db} db
 * @param {string} accountId
 * @param {string} date
 */
async function findFundShares(db, accountId, date) {
  const held = await db
    .selectFrom('holdings')
    .innerJoin('lots', 'lots.id', 'holdings.lotId')
    .select(['lotId', 'number', 'endedOn'])
    .where('ownerAccountId', '=', accountId)
    .where((eb) => eb('startedOn', 'is', null).or('startedOn', '<=', date))
    .orderBy('lots.position')
    .execute();
  const lots = held.map(({ endedOn, ...lot }) => {
    const soldOn = endedOn && endedOn <= date ? endedOn : null;
    return { ...lot, soldOn, day: soldOn ? addDays(soldOn, -1) : date };
  });
  const lotIds = lots.map(({ lotId }) => lotId);
  const shares = await findWorksFundShares(db, lotIds, [...new Set(lots.map(({ day }) => day))]);
  return lots.map((lot) => ({
    ...lot,
    amountCents: totalOf(shares.filter((share) => share.lotId === lot.lotId && share.date === lot.day)),
  }));
}

/** One snapshot, so that the lines add up to the balance. @param {Db} db @param {string} accountId @param {string} date */
const readPosition = (db, accountId, date) =>
  db
    .transaction()
    .setIsolationLevel('repeatable read')
    .execute(async (trx) => {
      const { cents } = await trx
        .selectFrom('accountEntries')
        .select(sql`coalesce(sum(amount_cents), 0)::bigint`.as('cents'))
        .where('ownerAccountId', '=', accountId)
        .where('date', '<=', date)
        .executeTakeFirstOrThrow();
      const unpaid = await sumUnpaid(trx, accountId, date);
      return { balanceCents: Number(cents), unpaid, fund: await findFundShares(trx, accountId, date) };
    });

/**
 * @param {import('#server/portal.js').Portal} portal
 * @param {import('#server/http/fastify.js').SignedInUser} staff
 * @param {string} accountId
 * @param {{ date: string }} query
 */
export async function printNotaryStatement(portal, staff, accountId, { date }) {
  assertValid({ date }, notaryStatementRules);
  const { locale } = staff;
  const t = textsIn(locale);
  const money = (/** @type {number} */ cents) => formatMoney(cents, locale);
  const account = await requireOwnerAccount(portal.db, staff, accountId);
  const { balanceCents, unpaid, fund } = await readPosition(portal.db, account.id, date);
  const today = parisDateOf(portal.now());
  const days = { to: formatDay(date, locale), date: formatDay(date, locale), today: formatDay(today, locale) };

  const title = t('statements.notary.title');
  const letter = await createLetter(portal, { title, locale });
  letter.addPage(title, { subject: `${title} · ${account.name}` });
  const closing = t(`statements.closing.${sideOf(balanceCents)}`, days);
  letter.plate(balanceCents < 0 ? t('statements.notary.inCredit', days) : closing, money(Math.abs(balanceCents)));
  letter.facts([
    [t('payments.columns.owner'), account.name],
    [t('payments.columns.code'), account.code],
    [t('payments.columns.building'), account.buildingName],
    [t('statements.reference'), account.reference],
    [t('statements.notary.asAt'), days.date],
  ]);
  if (date > today) letter.paragraph(t('statements.notary.future', days));

  letter.section(t('statements.notary.owed'));
  const restCents = balanceCents - totalOf(unpaid);
  const rest = [
    ['', t('statements.notary.unpaid'), money(totalOf(unpaid))],
    ['', t(restCents < 0 ? 'statements.notary.credit' : 'statements.notary.other'), money(restCents)],
  ];
  if (unpaid.length === 0 && restCents <= 0) letter.paragraph(t('statements.notary.nothingOwed'));
  else {
    letter.table(
      [
        { title: t('payments.columns.lot'), share: 0.16 },
        { title: t('statements.nature'), share: 0.62 },
        amountColumn(t('statements.notary.amount'), 0.22),
      ],
      [
        ...unpaid.map(({ lotNumber, nature, amountCents }) => [
          lotNumber ?? t('statements.notary.noLot'),
          t(`statements.natures.${nature}`),
          money(amountCents),
        ]),
        ...(restCents === 0 ? [] : rest),
        ['', t('statements.balance'), money(balanceCents)],
      ],
    );
  }

  if (fund.length > 0) {
    letter.section(t('statements.worksFund', days));
    letter.table(
      [{ title: t('payments.columns.lot'), share: 0.78 }, amountColumn(t('statements.share'), 0.22)],
      fund.map(({ number, soldOn, amountCents }) => [
        soldOn ? t('statements.notary.soldOn', { number, date: formatDay(soldOn, locale) }) : number,
        money(amountCents),
      ]),
    );
  }
  letter.paragraph(t('statements.notary.scope', days));

  const fileName = `${t('statements.notary.file', { reference: account.reference, date })}.pdf`;
  return { body: letter.finish(), fileName, contentType: 'application/pdf' };
}
