import { randomInt } from 'node:crypto';
import { createSocket } from 'node:dgram';
import { once } from 'node:events';
import { createServer } from 'node:net';
import { LOOPBACK } from './programs.js';

/** Below the ports that a system gives out by itself, to listeners on port 0 and to outgoing connections. */
export const PORT_RANGE = { from: 20_000, to: 32_768 };

/** @param {unknown} error */
const isTaken = (error) => /** @type {NodeJS.ErrnoException} */ (error).code === 'EADDRINUSE';

/**
 * A loopback port for a server that starts later, or stops and starts again. Other runs pass it over as long as this
 * process lives, because it holds the UDP port of the same number.
 * @param {typeof PORT_RANGE} [range] `to` is left out.
 */
export async function reservePort({ from, to } = PORT_RANGE) {
  const count = to - from;
  const offset = randomInt(count);
  for (let tried = 0; tried < count; tried += 1) {
    const port = from + ((offset + tried) % count);
    const claim = createSocket('udp4').unref();
    try {
      await once(claim.bind(port, LOOPBACK), 'listening');
      const probe = createServer().listen(port, LOOPBACK);
      await once(probe, 'listening');
      await once(probe.close(), 'close');
      return port;
    } catch (error) {
      claim.close();
      if (!isTaken(error)) throw error;
    }
  }
  throw new Error(`No port is free from ${from} to ${to - 1}.`);
}

/** @param {number} count */
export const reservePorts = (count) => Promise.all(Array.from({ length: count }, () => reservePort()));
