const { rnStartupTiming } = /** @type {{ rnStartupTiming?: { startTime?: number | null } }} */ (performance);

/** When the app was started, on the clock of `performance.now()`. Not every build knows its native start. */
export const LAUNCH_TIME = rnStartupTiming?.startTime ?? performance.now();
