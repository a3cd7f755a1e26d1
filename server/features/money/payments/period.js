// A reversal belongs to the period in which it was made, since the one it undoes may be with the accountant already.
import { sql } from 'kysely';
import { callReference } from '#domain/calls.js';
import { addDays, parisDateOf, parisInstant } from '#domain/dates.js';
import { dateCell, moneyCell, readAll } from '#server/features/money/spreadsheet.js';
import { IN_ORDER, selectDetails, WAS_RECEIVED } from './queries.js';

/** @import { TFunction } from 'i18next' */
/** @import { InferResult, RawBuilder } from 'kysely' */
/** @import { Period } from '#domain/schemas/payments.js' */
/** @import { Db } from '#server/db/database.js' */

/** @param {Period} period @returns {Record<'received' | 'reversed', RawBuilder<boolean>>} */
function conditionsOf({ from, to, buildingId }) {
  const inBuilding = buildingId ? sql`payments.building_id = ${buildingId}` : sql.lit(true);
  return {
    received: sql`${inBuilding} and ${WAS_RECEIVED} and payments.date between ${from} and ${to}`,
    reversed: sql`${inBuilding} and ${WAS_RECEIVED}
      and payments.reversed_at >= ${parisInstant(from)} and payments.reversed_at < ${parisInstant(addDays(to, 1))}`,
  };
}

/** @param {Db} db @param {Period} period */
export function sumPeriod(db, period) {
  const { received, reversed } = conditionsOf(period);
  /** @param {RawBuilder<boolean>} condition @returns {RawBuilder<number>} */
  const sumOf = (condition) => sql`(select coalesce(sum(amount_cents), 0) from payments where ${condition})`;
  return db
    .selectNoFrom([sumOf(received).as('receivedCents'), sumOf(reversed).as('reversedCents')])
    .executeTakeFirstOrThrow();
}

/**
 * What was received in a period, then what was reversed in it.
 * @param {Db} db
 * @param {TFunction} t
 * @param {Period} period
 */
export async function* periodRows(db, t, period) {
  const columns = [
    'date',
    'building',
    'owner',
    'lot',
    'call',
    'reference',
    'method',
    'paymentReference',
    'received',
    'reversed',
    'by',
    'note',
  ];
  yield columns.map((column) => t(`payments.columns.${column}`));

  // The words before a lot or cheque number keep Excel from reading "007" as 7, or "1-2" as a date.
  /** @param {InferResult<ReturnType<typeof selectDetails>>[number]} payment */
  const describe = (payment) => [
    payment.buildingName,
    payment.ownerName,
    payment.lotNumber && t('payments.lot', { number: payment.lotNumber }),
    payment.label,
    payment.callId && callReference(payment.callId),
    t(`payments.methods.${payment.method}`),
    payment.reference && t('payments.reference', { reference: payment.reference }),
  ];

  const { received, reversed } = conditionsOf(period);
  for await (const payment of readAll(selectDetails(db).where(received), IN_ORDER)) {
    const note = payment.note ?? (payment.callId ? null : t('payments.surplus'));
    yield [
      dateCell(payment.date),
      ...describe(payment),
      moneyCell(payment.amountCents),
      null,
      payment.recordedByName,
      note,
    ];
  }
  for await (const payment of readAll(selectDetails(db).where(reversed), ['payments.reversedAt', 'payments.id'])) {
    const date = dateCell(payment.reversedAt && parisDateOf(payment.reversedAt));
    yield [
      date,
      ...describe(payment),
      null,
      moneyCell(payment.amountCents),
      payment.reversedByName,
      payment.reversalReason,
    ];
  }
}
