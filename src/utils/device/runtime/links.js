import { Linking } from 'react-native';
import { APP_SIGN_IN_REDIRECT } from '#domain/users';

const isPage = (/** @type {string | null} */ url) => !!url && !url.startsWith(APP_SIGN_IN_REDIRECT);

/** @param {(url: string) => void} onLink */
function listen(onLink) {
  const subscription = Linking.addEventListener('url', ({ url }) => isPage(url) && onLink(url));
  return () => subscription.remove();
}

/**
 * The system tells of a link only once, and may do so while the app is starting and nothing can follow it yet.
 * @type {{ url: string } | null}
 */
let lastOpened = null;
listen((url) => (lastOpened = { url }));

/** @type {Set<(url: null) => void>} */
const watchers = new Set();

/**
 * Calls back with the last link opened so far, or null, with each one opened later, and with null once it is forgotten.
 * @param {(url: string | null) => void} onLink
 */
export function watchLinks(onLink) {
  Linking.getInitialURL().then((url) => onLink(lastOpened?.url ?? (isPage(url) ? url : null)));
  watchers.add(onLink);
  const stopListening = listen(onLink);
  return () => {
    watchers.delete(onLink);
    stopListening();
  };
}

/**
 * A navigator's `subscribe`. It is drawn a frame before it subscribes, and is then given any link opened in between.
 * @returns {((onLink: (url: string) => void) => () => void) | undefined}
 */
export function linksFromNowOn() {
  const known = lastOpened;
  return (onLink) => {
    if (lastOpened && lastOpened !== known) onLink(lastOpened.url);
    return listen(onLink);
  };
}

/** Leaves no trace of the last page for whoever signs in next. */
export function forgetLink() {
  lastOpened = null;
  for (const onLink of watchers) onLink(null);
}
