import { once } from 'node:events';
import { createServer } from 'node:net';
import { OperatorError } from '#server/operatorError.js';

/**
 * Takes a port until `release()`. The stand-ins must be told the portal's address before the portal can start.
 * @param {string} host
 * @param {number} port 0 for any free one.
 */
export async function holdPort(host, port) {
  const server = createServer((socket) => socket.destroy()).listen(port, host);
  await once(server, 'listening').catch((cause) => {
    if (cause.code !== 'EADDRINUSE') throw cause;
    throw new OperatorError(`Port ${port} is in use. Stop the program that has it, or set PORT to another.`, { cause });
  });
  const { port: heldPort } = /** @type {import('node:net').AddressInfo} */ (server.address());
  return { port: heldPort, release: () => void server.close() };
}
