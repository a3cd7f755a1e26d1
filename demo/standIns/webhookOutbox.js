import { setTimeout as sleep } from 'node:timers/promises';

/**
 * Sends a stand-in's webhooks one after the other, and lets tests hold, delay, repeat, reorder or drop them.
 * @template Event
 * @param {object} options
 * @param {(event: Event, signal: AbortSignal) => Promise<boolean>} options.deliver Makes one attempt, and resolves to
 *   false if the service would try again. Throwing counts as false.
 * @param {number[]} [options.retryDelaysMs] The wait before each further attempt.
 */
export function createWebhookOutbox({ deliver, retryDelaysMs = [] }) {
  const stopping = new AbortController();
  const { signal } = stopping;
  const normal = { isHolding: false, delayMs: 0, copies: 1, dropCount: 0 };
  let mode = { ...normal };
  /** @type {Event[]} */
  let held = [];
  /** @type {Event[]} */
  const sent = [];
  /** @type {Set<Promise<void>>} */
  const inFlight = new Set();
  let lastAttempt = Promise.resolve(true);

  /** @param {Event} event */
  function attempt(event) {
    lastAttempt = lastAttempt.then(() => deliver(event, signal)).catch(() => false);
    return lastAttempt;
  }

  /** @param {Event} event @param {number} delayMs */
  async function deliverWithRetries(event, delayMs) {
    for (const waitMs of [delayMs, ...retryDelaysMs]) {
      if (waitMs > 0) await sleep(waitMs, undefined, { signal }).catch(() => {});
      if (signal.aborted || (await attempt(event))) return;
    }
  }

  /** @param {Event} event */
  function dispatch(event) {
    for (let copy = 0; copy < mode.copies; copy += 1) {
      const delivery = deliverWithRetries(event, mode.delayMs);
      inFlight.add(delivery);
      delivery.then(() => inFlight.delete(delivery));
    }
  }

  /** Resolves once nothing is on its way. Held webhooks do not count. */
  async function settled() {
    while (inFlight.size > 0) await Promise.all(inFlight);
  }

  /**
   * Stops holding and delivers what was held.
   * @param {(held: Event[]) => Event[]} [arrange] Reorders, repeats or leaves out.
   */
  function release(arrange = (events) => events) {
    const events = arrange(held);
    held = [];
    mode.isHolding = false;
    events.forEach(dispatch);
    return settled();
  }

  return {
    /** Called by the stand-in when something happens. @param {Event} event */
    send(event) {
      sent.push(event);
      if (mode.dropCount > 0) mode.dropCount -= 1;
      else if (mode.isHolding) held.push(event);
      else dispatch(event);
    },
    /** Every event so far, delivered or not. */
    sent,
    settled,
    release,
    hold: () => void (mode.isHolding = true),
    /** Delivers what was held, last first. */
    reorder: () => release((events) => events.reverse()),
    /** @param {number} delayMs */
    delay: (delayMs) => void (mode.delayMs = delayMs),
    /** Delivers each webhook from now on this many times. */
    repeat: (copies = 2) => void (mode.copies = copies),
    /** Loses the next webhooks: by default all, until `clear()`. */
    drop: (count = Infinity) => void (mode.dropCount = count),
    /** Delivers an earlier event again. @param {Event} event */
    resend(event) {
      dispatch(event);
      return settled();
    },
    /** Back to normal. What was held is delivered. */
    clear() {
      mode = { ...normal };
      return release();
    },
    stop() {
      stopping.abort();
      return settled();
    },
  };
}
