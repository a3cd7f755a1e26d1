import { sql } from 'kysely';
import groupBy from 'lodash/groupBy.js';
import keyBy from 'lodash/keyBy.js';
import range from 'lodash/range.js';
import uniq from 'lodash/uniq.js';
import { NATURES } from '#domain/accounting/calls.js';
import { findWorksFundShares, NATURE_PARTS } from './natures.js';

/** @import { RawBuilder } from 'kysely' */
/** @import { AccountYear } from '#domain/schemas/money/statements.js' */
/** @import { Db } from '#server/db/database.js' */

/** @param {Db} db @param {string} accountId */
async function sumByNature(db, accountId) {
  /** @type {RawBuilder<AccountYear['natures'][number] & { year: number }>} */
  const sums = sql`
    select extract(year from due_date)::int as year, parts.nature, sum(parts.cents)::bigint as called_cents,
      coalesce(sum(parts.cents) filter (where status = 'paid'), 0)::bigint as paid_cents
    from calls, lateral ${NATURE_PARTS} as parts
    where owner_account_id = ${accountId} and status <> 'cancelled'
    group by 1, 2 order by array_position(${[...NATURES]}::text[], parts.nature)`;
  return (await sums.execute(db)).rows;
}

/** @param {Db} db @param {string} accountId */
const findHoldings = (db, accountId) =>
  db
    .selectFrom('holdings')
    .innerJoin('lots', 'lots.id', 'holdings.lotId')
    .select(['lotId', 'lots.number as lotNumber', 'startedOn', 'endedOn'])
    .where('ownerAccountId', '=', accountId)
    .orderBy('lots.position')
    .execute();

/**
 * The latest year first. A lot's share of the works fund is given only for days on which the account held it, so that a
 * buyer learns nothing of the seller's years, nor a seller of the buyer's.
 * @param {Db} db
 * @param {string} accountId One that the reader may see.
 * @param {string} today
 * @returns {Promise<AccountYear[]>}
 */
export async function listYears(db, accountId, today) {
  const sums = groupBy(await sumByNature(db, accountId), 'year');
  const holdings = await findHoldings(db, accountId);
  const thisYear = Number(today.slice(0, 4));
  const known = [thisYear, ...Object.keys(sums).map(Number)];
  const years = range(Math.max(...known), Math.min(...known) - 1, -1);
  const dateOf = (/** @type {number} */ year) => (year < thisYear ? `${year}-12-31` : today);
  const shares = keyBy(
    await findWorksFundShares(db, uniq(holdings.map(({ lotId }) => lotId)), uniq(years.map(dateOf))),
    ({ lotId, date }) => `${lotId} ${date}`,
  );

  return years
    .map((year) => {
      const date = dateOf(year);
      const worksFund = holdings
        .filter(
          ({ startedOn, endedOn }) =>
            year <= thisYear && !(startedOn && startedOn > date) && !(endedOn && endedOn <= date),
        )
        .map(({ lotId, lotNumber }) => ({ lotId, lotNumber, amountCents: shares[`${lotId} ${date}`]?.amountCents }))
        .filter(({ amountCents }) => amountCents);
      return { year, natures: sums[year] ?? [], worksFundDate: date, worksFund };
    })
    .filter(({ natures, worksFund }) => natures.length + worksFund.length > 0);
}
