const FIRST_DELAY_MS = 1000;
const LONGEST_DELAY_MS = 15_000;

/**
 * The wait before trying again. It doubles up to a limit, and varies so that devices do not all return at once.
 * @param {number} earlierRetries
 */
export const retryDelayMs = (earlierRetries) =>
  Math.min(FIRST_DELAY_MS * 2 ** earlierRetries, LONGEST_DELAY_MS) * (0.5 + Math.random() / 2);
