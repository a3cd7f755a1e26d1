import {
  CODE_NAME_PATTERN,
  CODE_PLACE_PATTERN,
  MAX_DURATION_MS,
  MAX_EVENTS_PER_REPORT,
} from '../../domain/performance';

/** @import { AppError, Timing } from '../../domain/schemas/performance' */

/** @type {Timing[]} */
const timings = [];
/** @type {AppError[]} */
const errors = [];
let currentPage = 'App';

/** @param {string} page The screen that errors are put down to from now on. */
export function setCurrentPage(page) {
  currentPage = page;
}

/**
 * @param {Timing['kind']} kind
 * @param {number} durationMs
 */
export function recordTiming(kind, durationMs) {
  // A longer one means that the app was put away meanwhile.
  if (durationMs > MAX_DURATION_MS || timings.length >= MAX_EVENTS_PER_REPORT) return;
  timings.push({ kind, page: currentPage, durationMs: Math.round(durationMs) });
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
