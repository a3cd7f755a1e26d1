import { existsSync, mkdirSync, readFileSync, renameSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import Fastify from 'fastify';
import { addFaults } from './faults.js';

/** @import { AddressInfo } from 'node:net' */

export { createWebhookOutbox } from './webhookOutbox.js';

export const LOOPBACK = '127.0.0.1';

/**
 * What every stand-in is started with.
 * @typedef {object} StandInOptions
 * @property {string} portalUrl
 * @property {string} [host] The address to listen on; loopback by default.
 * @property {string} [stateDir] Where state is kept across restarts. Without it, state lives in memory.
 */

/**
 * The base of every stand-in: add routes to `app`, keep data in `state`, then `listen()`.
 * @template {object} State
 * @param {StandInOptions & { name: string, initialState: State, errorBody?: (status: number) => unknown }} options
 *   `initialState` is plain JSON; `errorBody` gives the service's own body for a failure forced by `faults`.
 */
export function createStandInServer({ name, initialState, portalUrl, host = LOOPBACK, stateDir, errorBody }) {
  const app = Fastify({ forceCloseConnections: true });
  const faults = addFaults(app, errorBody ?? ((status) => ({ error: `Failed with status ${status}` })));
  const stateFile = stateDir && join(stateDir, `${name}.json`);
  /** @type {State} */
  const state = {
    ...initialState,
    ...(stateFile && existsSync(stateFile) && JSON.parse(readFileSync(stateFile, 'utf8'))),
  };

  /** Runs before each answer to a write. Call it after a change made outside a request. */
  function save() {
    if (!stateDir || !stateFile) return;
    mkdirSync(stateDir, { recursive: true });
    writeFileSync(`${stateFile}.new`, JSON.stringify(state), { mode: 0o600 });
    renameSync(`${stateFile}.new`, stateFile);
  }

  app.addHook('onSend', async (request) => {
    if (request.method !== 'GET') save();
  });

  return {
    app,
    state,
    save,
    faults,
    /** Listens on a free port and resolves to the address, under the name by which the portal is reached if not local. */
    async listen() {
      await app.listen({ host, port: 0 });
      const { port } = /** @type {AddressInfo} */ (app.server.address());
      return `http://${host === LOOPBACK ? host : new URL(portalUrl).hostname}:${port}`;
    },
    async stop() {
      faults.down();
      await app.close();
    },
  };
}
