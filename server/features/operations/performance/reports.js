import { sql } from 'kysely';
import { addDays, parisDateOf } from '#domain/dates.js';
import { PERFORMANCE_DAYS_KEPT } from '#domain/performance.js';

/** @import { PerformanceReport } from '#domain/schemas/performance.js' */
/** @import { Portal } from '#server/portal.js' */

const ROWS_SHOWN = 50;

/**
 * @param {Portal} portal
 * @param {PerformanceReport} report
 */
export async function saveReport(portal, { device, timings, errors }) {
  const { platform, appVersion, systemVersion, model } = device;
  const shared = { day: parisDateOf(portal.now()), platform, appVersion, systemVersion, model };
  const events = [
    ...timings.map(({ kind, page, durationMs }) => ({ kind, page, durationMs, errorType: null, errorPlace: null })),
    ...errors.map(({ page, errorType, errorPlace }) => ({
      kind: /** @type {const} */ ('error'),
      page,
      durationMs: null,
      errorType,
      errorPlace,
    })),
  ];
  if (events.length === 0) return;
  await portal.db
    .insertInto('performanceEvents')
    .values(events.map((event) => ({ ...shared, ...event })))
    .execute();
}

/**
 * @param {Portal} portal
 * @param {number} days Counting today.
 */
const firstOfLastDays = (portal, days) => addDays(parisDateOf(portal.now()), 1 - days);

/** @param {Portal} portal */
export async function removeOldReports(portal) {
  await portal.db
    .deleteFrom('performanceEvents')
    .where('day', '<', firstOfLastDays(portal, PERFORMANCE_DAYS_KEPT))
    .execute();
}

/** @type {import('kysely').RawBuilder<number>} */
const count = sql`count(*)::int`;

/**
 * @param {number} share
 * @returns {import('kysely').RawBuilder<number>}
 */
const percentile = (share) => sql`percentile_disc(${sql.lit(share)}) within group (order by duration_ms)`;

/**
 * @param {Portal} portal
 * @param {number} days
 */
export async function summariseReports(portal, days) {
  const events = portal.db
    .selectFrom('performanceEvents')
    .where('day', '>=', firstOfLastDays(portal, days))
    .limit(ROWS_SHOWN);
  const timings = events.select([count.as('count'), percentile(0.5).as('medianMs'), percentile(0.9).as('p90Ms')]);
  const startups = timings.where('kind', '=', 'startup');
  const device = /** @type {const} */ (['platform', 'appVersion', 'systemVersion', 'model']);

  const [startup, pages, devices, errors] = await Promise.all([
    startups.having(count, '>', 0).executeTakeFirst(),
    timings
      .where('kind', '=', 'page')
      .select('page')
      .groupBy('page')
      .orderBy('p90Ms', 'desc')
      .orderBy('page')
      .execute(),
    startups.select(device).groupBy(device).orderBy('count', 'desc').orderBy('model').execute(),
    events
      .where('kind', '=', 'error')
      .select(['page', 'errorPlace', 'platform', 'appVersion'])
      .select((eb) => [
        eb.ref('errorType').$notNull().as('errorType'),
        count.as('count'),
        eb.fn.max('day').as('lastSeenOn'),
      ])
      .groupBy(['page', 'errorType', 'errorPlace', 'platform', 'appVersion'])
      .orderBy('count', 'desc')
      .orderBy('lastSeenOn', 'desc')
      .execute(),
  ]);
  return { startup: startup ?? null, pages, devices, errors };
}
