const WORKER_SCOPES = { '/app/service-worker.js': '/app/', '/app/root-worker.js': '/' };

export function keepAppOffline() {
  // Browsers have no service workers outside https and localhost, and may refuse one: the app then works online only.
  if (__DEV__) return;
  for (const [script, scope] of Object.entries(WORKER_SCOPES))
    navigator.serviceWorker
      ?.register(script, { scope })
      // Left to itself, a browser may put off looking for a new version for as long as the app is in use.
      .then((registration) => registration.update())
      .catch(() => {});
}

/** @param {string} locale */
export function declareLanguage(locale) {
  document.documentElement.lang = locale;
}

/** A page's code is usually missing because a new version replaced it, which a reload picks up. */
export const recover = () => window.location.reload();

/**
 * @param {string} storageKey
 * @param {(saved: string) => boolean} isOutdatedBy
 */
export function followOtherTabs(storageKey, isOutdatedBy) {
  window.addEventListener('storage', ({ key, newValue }) => {
    // At Home, since this tab's page was somebody else's.
    if (key === storageKey && newValue && isOutdatedBy(newValue)) window.location.replace('/app/');
  });
}

/** @type {typeof import('./appShell').talkToOtherTabs} */
export function talkToOtherTabs(onMessage) {
  const channel = new BroadcastChannel('copro');
  channel.onmessage = ({ data }) => onMessage(data);
  return (message) => channel.postMessage(message);
}
