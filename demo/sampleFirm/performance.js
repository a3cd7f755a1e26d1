import { addDays, parisDateOf } from '#domain/dates.js';

/** @import { Seed } from './index.js' */

// Made-up figures, there only to show the page.
const DEVICES = /** @type {const} */ ([
  { platform: 'ios', systemVersion: '18.4', model: 'iPhone 13', startupMs: 700 },
  { platform: 'android', systemVersion: '14', model: 'SM-A145R', startupMs: 1400 },
  { platform: 'web', systemVersion: '', model: '', startupMs: 900 },
]);
const PAGE_MS = { Payments: 110, Meetings: 60, Assistance: 80, Contacts: 45 };
const DAYS = 60;

/** @type {Seed} */
export async function seed(trx, portal) {
  const today = parisDateOf(portal.now());
  const events = Array.from({ length: DAYS }).flatMap((_, daysAgo) => {
    const { startupMs, ...device } = DEVICES[daysAgo % DEVICES.length];
    const visit = { ...device, appVersion: '1.0.0', day: addDays(today, -daysAgo) };
    const varied = (/** @type {number} */ ms) => Math.round(ms * (1 + ((daysAgo * 7) % 11) / 20));
    return [
      { ...visit, kind: /** @type {const} */ ('startup'), page: 'Home', durationMs: varied(startupMs) },
      ...Object.entries(PAGE_MS).map(([page, ms]) => ({
        ...visit,
        kind: /** @type {const} */ ('page'),
        page,
        durationMs: varied(ms),
      })),
    ];
  });
  await trx.insertInto('performanceEvents').values(events).execute();

  const crash = {
    kind: /** @type {const} */ ('error'),
    errorType: 'TypeError',
    errorPlace: 'index.android.bundle:1:482113',
  };
  const { durationMs, ...visit } = events.filter(
    ({ platform, page }) => platform === 'android' && page === 'Meetings',
  )[1];
  await trx
    .insertInto('performanceEvents')
    .values({ ...visit, ...crash })
    .execute();
}
