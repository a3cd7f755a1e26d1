/** @import { IncomingMessage } from 'node:http' */
/** @import { App } from './fastify.js' */

/** More than the largest upload. */
const MOST_DISCARDED_BYTES = 64 * 1024 * 1024;
/** A sender silent for this long may be waiting for the answer. */
const LONGEST_PAUSE_MS = 2000;

/**
 * Reads the rest of a body and throws it away.
 * @param {IncomingMessage} body
 * @returns {Promise<boolean>} whether all of it had come
 */
const discard = (body) =>
  new Promise((resolve) => {
    const stopWaiting = () => {
      clearTimeout(pause);
      resolve(body.complete);
    };
    const pause = setTimeout(stopWaiting, LONGEST_PAUSE_MS);
    let bytes = 0;
    body.unpipe();
    body.once('close', stopWaiting).on('data', (chunk) => {
      bytes += chunk.length;
      if (bytes > MOST_DISCARDED_BYTES) stopWaiting();
      else pause.refresh();
    });
    body.resume();
  });

/**
 * Lets an upload finish arriving before it is answered. A browser reads no answer until it has sent everything, and a
 * proxy would give the blocked connection to someone else's request.
 * @param {App} app
 */
export function discardUnreadUploads(app) {
  app.addHook('onSend', ({ raw, headers }, reply, _payload, done) => {
    if (raw.destroyed || !/^multipart\//i.test(headers['content-type'] ?? '')) return done();
    discard(raw).then((isWhole) => {
      if (!isWhole) reply.header('connection', 'close');
      done();
    });
  });
}
