import { Linking } from 'react-native';
import { APP_SIGN_IN_REDIRECT } from '../../domain/accounts';

const isPage = (/** @type {string | null} */ url) => !!url && !url.startsWith(APP_SIGN_IN_REDIRECT);

/**
 * Calls back with the link that started the app, or null, and with each one opened later.
 * @param {(url: string | null) => void} onLink
 */
export function watchLinks(onLink) {
  Linking.getInitialURL().then((url) => onLink(isPage(url) ? url : null));
  const subscription = Linking.addEventListener('url', ({ url }) => isPage(url) && onLink(url));
  return () => subscription.remove();
}

/** Leaves no trace of the last page for whoever signs in next. A phone keeps none. */
export const forgetLink = () => {};
