/** @param {(url: string) => void} onLink */
export function watchLinks(onLink) {
  onLink(window.location.href);
  return () => {};
}

export const forgetLink = () => window.history.replaceState(null, '', '/app/');
