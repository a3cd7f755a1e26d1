import { lag } from '#test/harness/pace.js';
import { device, emit } from './device.js';

const { outside } = globalThis;
const never = new Promise(() => {});
const isLocal = (url) => new URL(url).hostname === '127.0.0.1';
const networkError = () => new TypeError('Network request failed');

/** Gives one run of the app a real `fetch` and `WebSocket`, which obey the phone's airplane mode and cuts. */
export function connectApp() {
  let radio = new AbortController();
  let isKilled = false;
  const sockets = new Set();
  const underWay = new Set();

  async function exchange(request, signal) {
    await lag();
    const response = await outside.fetch(request, { signal });
    await lag();
    return response;
  }

  async function send(request) {
    const signal = AbortSignal.any([request.signal, radio.signal]);
    const cut = device.cuts.find((rule) =>
      rule.matches({ method: request.method, path: new URL(request.url).pathname }),
    );
    if (cut) cut.isSpent = true;
    if (cut?.kind === 'hang') {
      cut.hasHappened = true;
      await new Promise((_resolve, reject) => signal.addEventListener('abort', () => reject(signal.reason)));
    }
    const reply = exchange(request, signal);
    underWay.add(reply);
    const response = await reply.finally(() => underWay.delete(reply));
    if (!cut) return response;
    await response.arrayBuffer();
    cut.hasHappened = true;
    throw networkError();
  }

  async function fetch(input, init) {
    if (isKilled) return never;
    const request = new Request(input, init);
    if (!device.isOnline || !isLocal(request.url)) throw networkError();
    // A killed app hears nothing more, not even of a failure.
    return send(request).finally(() => isKilled && never);
  }

  class WebSocket extends outside.WebSocket {
    constructor(...args) {
      super(...args);
      sockets.add(this);
      this.on('error', () => {});
      if (!device.isOnline) this.terminate();
    }
  }

  Object.assign(globalThis, { fetch, WebSocket });

  function dropConnections() {
    radio.abort(networkError());
    radio = new AbortController();
    for (const socket of sockets) socket.terminate();
    sockets.clear();
  }

  return {
    /** Hung requests are not waited for. */
    allAnswered: () => Promise.allSettled(underWay),
    setOnline(isOnline) {
      device.isOnline = isOnline;
      if (!isOnline) dropConnections();
      emit('connection');
    },
    kill() {
      isKilled = true;
      for (const socket of sockets) socket.removeAllListeners().on('error', () => {});
      dropConnections();
    },
  };
}
