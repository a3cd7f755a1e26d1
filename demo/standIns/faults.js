/** @import { FastifyInstance, FastifyRequest } from 'fastify' */
/** @import { Socket } from 'node:net' */

/**
 * @typedef {object} FaultScope
 * @property {number} [times] How many requests the fault hits. By default all, until `clear()`.
 * @property {string | RegExp} [path] Only requests whose address matches.
 *
 * @typedef {FaultScope & { kind: 'hang' | 'loseReply' | 'status', status?: number, retryAfterSeconds?: number }} Fault
 * @typedef {ReturnType<typeof addFaults>} Faults
 */

/**
 * Lets tests make a stand-in misbehave the way an outside service does.
 * @param {FastifyInstance} app
 * @param {(status: number) => unknown} errorBody The service's own body for a failure with that status.
 */
export function addFaults(app, errorBody) {
  /** @type {Fault[]} */
  let pending = [];
  /** @type {Set<Socket>} */
  const sockets = new Set();
  /** @type {Set<Socket>} */
  const hungSockets = new Set();
  /** @type {WeakSet<FastifyRequest>} */
  const unanswered = new WeakSet();
  let isDown = false;

  // While down, the port stays taken and connections are cut: a released port could be gone by `up()`.
  app.server.on('connection', (socket) => {
    sockets.add(socket);
    socket.once('close', () => {
      sockets.delete(socket);
      hungSockets.delete(socket);
    });
    if (isDown) socket.destroy();
  });

  /** @param {string} url */
  function takeFault(url) {
    const fault = pending.find(({ path, times }) => times !== 0 && (!path || url.match(path)));
    if (fault?.times) fault.times -= 1;
    return fault;
  }

  app.addHook('onRequest', async (request, reply) => {
    // Otherwise a client could pick a kept connection that `down()` has just cut, and fail once more after `up()`.
    reply.raw.setHeader('connection', 'close');
    const fault = takeFault(request.url);
    if (fault?.kind === 'loseReply') unanswered.add(request);
    if (fault?.kind === 'hang') {
      hungSockets.add(request.socket);
      reply.hijack();
    }
    if (fault?.status) {
      if (fault.retryAfterSeconds) reply.header('retry-after', fault.retryAfterSeconds);
      return reply.code(fault.status).send(errorBody(fault.status));
    }
  });

  app.addHook('onSend', async (request) => {
    if (unanswered.has(request)) request.socket.destroy();
  });

  return {
    /** Requests get no answer and have no effect. @param {FaultScope} [scope] */
    hang: (scope) => void pending.push({ ...scope, kind: 'hang' }),
    /** Requests take effect, but their answer is lost. @param {FaultScope} [scope] */
    loseReply: (scope) => void pending.push({ ...scope, kind: 'loseReply' }),
    /**
     * Requests are refused with this status, such as 500 or 429.
     * @param {number} status
     * @param {FaultScope & { retryAfterSeconds?: number }} [scope]
     */
    fail: (status, scope) => void pending.push({ ...scope, kind: 'status', status }),
    /** Cuts every connection, WebSockets included, and each new one until `up()`. */
    down() {
      isDown = true;
      for (const socket of sockets) socket.destroy();
    },
    up() {
      isDown = false;
    },
    /** Back to normal. Requests left hanging are cut. */
    clear() {
      pending = [];
      isDown = false;
      for (const socket of hungSockets) socket.destroy();
    },
  };
}
