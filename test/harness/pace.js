import { randomInt } from 'node:crypto';
import { setTimeout as sleep } from 'node:timers/promises';

/** A check must pass whoever wins a race. Each of these makes one side lose. */
const PACES = {
  normal: {},
  slowPerson: { stepPauseMs: 800 },
  slowNetwork: { longestLagMs: 700 },
  slowDevice: { cpuSlowdown: 6 },
};

const name = process.env.CHECK_PACE ?? 'normal';
if (!Object.hasOwn(PACES, name)) throw new Error(`CHECK_PACE must be one of ${Object.keys(PACES).join(', ')}.`);

export const { stepPauseMs, longestLagMs, cpuSlowdown } = PACES[name];

export const pauseBeforeStep = async () => stepPauseMs && sleep(stepPauseMs);

/** Uneven, so that requests overtake one another. */
export const lag = async () => longestLagMs && sleep(randomInt(longestLagMs));
