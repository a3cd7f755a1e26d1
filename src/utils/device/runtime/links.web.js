/** @param {(url: string) => void} onLink */
export function watchLinks(onLink) {
  onLink(window.location.href);
  return () => {};
}

/** In a browser, the navigator follows the address bar by itself. */
export const linksFromNowOn = () => undefined;

export const forgetLink = () => window.history.replaceState(null, '', '/app/');
