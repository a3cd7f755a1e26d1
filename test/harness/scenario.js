import { addDays, parisDateOf, parisInstant } from '#domain/dates.js';
import { createDriver } from './driver.js';

export const CHECK_TIMEOUT_MS = 300_000;

/** Gives a scenario a portal of its own and a way to open the app on new devices, then clears it all away. */
export async function runScenario(scenario, { startPortal, openDevice }) {
  // At noon, so that no check sees the day or the month change.
  const server = await startPortal({ now: parisInstant(addDays(parisDateOf(new Date()), 1), '12:00').getTime() });
  const devices = [];

  async function openApp({ as: email, locale = 'fr', ...options } = {}) {
    const device = await openDevice({ url: server.url, now: server.clock.now(), locale, ...options });
    devices.push(device);
    const app = createDriver(device);
    if (email) await app.signIn(email);
    return app;
  }

  try {
    await scenario({ server, openApp });
    const [crash] = devices.flatMap((device) => device.crashes);
    if (crash) throw crash;
  } finally {
    for (const device of devices) await device.close();
    await server.stop();
  }
}
