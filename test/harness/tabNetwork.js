import { lag, longestLagMs } from './pace.js';

export const SERVER_FAILURE = { code: 'internal', message: 'Something went wrong.' };
const WATCHED = longestLagMs ? [{}] : [{ resourceType: 'XHR' }, { resourceType: 'Fetch' }];

/** The network of one browser profile, which a check can cut, slow or make fail. */
export function tabNetwork(context) {
  const cuts = [];
  const failingPaths = new Set();
  let isOffline = false;

  async function decide(devTools, { requestId, request, responseStatusCode, responseErrorReason }) {
    const send = (command, values) => devTools.send(`Fetch.${command}`, { requestId, ...values });
    // Closing a page frees its paused requests, even offline.
    if (isOffline || responseErrorReason) return send('continueRequest');
    await lag();
    const asked = { method: request.method, path: new URL(request.url).pathname };
    if (failingPaths.has(asked.path))
      return send('fulfillRequest', { responseCode: 500, body: btoa(JSON.stringify(SERVER_FAILURE)) });

    const cut = cuts.find((rule) => rule.matches(asked));
    if (cut?.kind !== (responseStatusCode ? 'loseReply' : 'hang')) return send('continueRequest');
    cut.isSpent = true;
    if (cut.kind === 'loseReply') await send('failRequest', { errorReason: 'ConnectionReset' });
    cut.hasHappened = true;
  }

  return {
    /** Call it before the page loads: Chromium sometimes ignores an interception begun later, `page.route` included. */
    async watch(devTools) {
      // A request may be abandoned while it is paused.
      devTools.on('Fetch.requestPaused', (event) => decide(devTools, event).catch(() => {}));
      const patterns = ['Request', 'Response'].flatMap((requestStage) =>
        WATCHED.map((kind) => ({ ...kind, requestStage })),
      );
      await devTools.send('Fetch.enable', { patterns });
    },
    addCut: (rule) => cuts.push(rule),
    /** The server answers this path with an error, until `end()`. */
    failRequests(path) {
      failingPaths.add(path);
      return { end: () => failingPaths.delete(path) };
    },
    setOffline(value) {
      isOffline = value;
      return context.setOffline(value);
    },
  };
}
