/** @param {() => boolean} shouldAsk */
export function guardUnload(shouldAsk) {
  const ask = (/** @type {Event} */ event) => shouldAsk() && event.preventDefault();
  window.addEventListener('beforeunload', ask);
  return () => window.removeEventListener('beforeunload', ask);
}
