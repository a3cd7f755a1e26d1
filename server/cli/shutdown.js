/** Under systemd's default of 90 s, after which it would kill the process. */
export const FORCED_EXIT_MS = 60_000;

/**
 * Stops in good order on Ctrl-C or SIGTERM. Repeats are ignored, since npm passes on a signal that the terminal has
 * already sent.
 * @param {() => Promise<unknown>} stop
 * @param {(error: unknown) => void} report
 */
export function stopOnSignal(stop, report) {
  let isStopping = false;
  async function onSignal() {
    if (isStopping) return;
    isStopping = true;
    setTimeout(() => process.exit(1), FORCED_EXIT_MS);
    try {
      await stop();
      process.exit(0);
    } catch (error) {
      report(error);
      process.exit(1);
    }
  }
  for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP']) process.on(signal, onSignal);
}
