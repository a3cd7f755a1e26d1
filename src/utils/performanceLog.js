import { CODE_NAME_PATTERN, CODE_PLACE_PATTERN, MAX_DURATION_MS, MAX_EVENTS_PER_REPORT } from '#domain/performance';
import { LAUNCH_TIME } from './device/runtime/launchTime';

/** @import { AppError, Timing } from '#domain/schemas/performance' */

/** @type {Timing[]} */
const timings = [];
/** @type {AppError[]} */
const errors = [];
let currentPage = 'App';
/** @type {{ kind: Timing['kind'], since: number } | null} */
let wait = { kind: 'startup', since: LAUNCH_TIME };

export function recordPageRequested() {
  if (wait?.kind !== 'startup') wait = { kind: 'page', since: performance.now() };
}

/**
 * Ends the wait that began at launch or at the last navigation, once the page's first frame is due.
 * @param {string} page The screen's name, to which errors are put down from now on.
 */
export function recordPageShown(page) {
  if (page === currentPage) return;
  currentPage = page;
  if (!wait) return;
  const { kind, since } = wait;
  wait = null;
  requestAnimationFrame(() => {
    const durationMs = Math.round(performance.now() - since);
    // A longer one means that the app was put away meanwhile.
    if (durationMs <= MAX_DURATION_MS && timings.length < MAX_EVENTS_PER_REPORT)
      timings.push({ kind, page, durationMs });
  });
}

/**
 * Keeps the error's type and its place in the code. Its message could quote what someone typed.
 * @param {unknown} error
 */
export function recordError(error) {
  if (errors.length >= MAX_EVENTS_PER_REPORT) return;
  const { name = '', message = '', stack = '' } = error instanceof Error ? error : {};
  errors.push({
    page: currentPage,
    errorType: new RegExp(CODE_NAME_PATTERN).test(name) ? name : 'Error',
    errorPlace: stack.replace(message, '').match(CODE_PLACE_PATTERN)?.[0] ?? null,
  });
}

/** Empties the log. Gives nothing if there is nothing to report. */
export function takeEvents() {
  if (timings.length + errors.length === 0) return null;
  return { timings: timings.splice(0), errors: errors.splice(0) };
}
