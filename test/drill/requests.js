import { setTimeout as delay } from 'node:timers/promises';

export const PATIENCE_MS = 180_000;

/** What the portal has acknowledged, and what went wrong on the way. */
export const createLedger = () => ({
  ...{ calls: [], cheques: [], incidents: [], documents: [] },
  ...{ setbacks: {}, errors: [], lastKillAt: 0, isAbandoned: false },
});

/**
 * Repeats a request, as the app does, until the portal accepts or refuses it. Patience starts again at each kill, since
 * a lone server lives for a second between two.
 */
export async function insist(ledger, send) {
  let reply;
  for (let deadline = Date.now() + PATIENCE_MS; Date.now() < deadline && !ledger.isAbandoned; await delay(150)) {
    reply = await send().catch(() => ({ status: 'cut' }));
    if (reply.status < 500 && reply.status !== 429) return reply;
    ledger.setbacks[reply.status] = (ledger.setbacks[reply.status] ?? 0) + 1;
    deadline = Math.max(deadline, ledger.lastKillAt + PATIENCE_MS);
  }
  throw new Error(`The portal stopped answering, with ${reply?.status} ${reply?.body?.code}: ${send}`);
}

/** The same, for a request that the portal has no reason to refuse. */
export async function achieve(ledger, what, send) {
  const { status, body } = await insist(ledger, send);
  if (status >= 300) throw new Error(`${what} was refused with ${status} ${body.code}.`);
  return body;
}

/** A client whose every request is achieved, and resolves to the reply's body. */
export const insisting = (ledger, client) =>
  Object.fromEntries(
    ['get', 'post', 'upload'].map((method) => [
      method,
      (path, ...rest) => achieve(ledger, `${method} ${path}`, () => client[method](path, ...rest)),
    ]),
  );

/** As two colleagues at once, or one who clicks again. */
export const twice = (act) => Promise.all([act(), act()]);
