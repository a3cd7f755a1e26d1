import { startChatStandIn } from './chat/index.js';
import { startMailStandIn } from './mail/index.js';
import { startOpenIdStandIn } from './openId/index.js';
import { startPushStandIn } from './push/index.js';
import { startStripeStandIn } from './stripe/index.js';

/** @import { StandInOptions } from './standInServer.js' */

const STAND_INS = {
  chat: startChatStandIn,
  mail: startMailStandIn,
  openId: startOpenIdStandIn,
  push: startPushStandIn,
  stripe: startStripeStandIn,
};

/**
 * @typedef {{ [Name in keyof typeof STAND_INS]: Awaited<ReturnType<(typeof STAND_INS)[Name]>> }} RunningStandIns
 * @typedef {Awaited<ReturnType<typeof startStandIns>>} StandIns
 */

/**
 * Starts a stand-in for every outside service. `env` holds the settings that point the portal at them.
 * @param {StandInOptions} options
 */
export async function startStandIns(options) {
  const results = await Promise.allSettled(
    Object.entries(STAND_INS).map(async ([name, start]) => /** @type {const} */ ([name, await start(options)])),
  );
  const started = results.flatMap((result) => (result.status === 'fulfilled' ? [result.value] : []));
  const stop = async () => void (await Promise.all(started.map(([, standIn]) => standIn.stop())));

  const failure = results.find((result) => result.status === 'rejected');
  if (failure) {
    await stop();
    throw failure.reason;
  }
  /** @type {Record<string, string>} */
  const env = Object.assign({}, ...started.map(([, standIn]) => standIn.env));
  return { .../** @type {RunningStandIns} */ (Object.fromEntries(started)), env, stop };
}
