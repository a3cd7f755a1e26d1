/** An account's pages, Home first. Sign-in does not wait for them. */
export const loadNavigator = () => import('./Navigator');

// At once, so that they download while the rest of the app starts. The gate reports a failure.
loadNavigator().catch(() => {});
