import { createContext, useState } from 'react';

/** @typedef {(close: () => void) => boolean} CloseGuard Answers true to keep its form in view, and may close it later. */

/** The guards of the enclosing part that can take a form away, such as a sheet. */
export const CloseGuardsContext = createContext(/** @type {Set<CloseGuard> | null} */ (null));

/** Gives the value for `CloseGuardsContext`, and the function that closes unless a guard objects. */
export function useCloseGuards() {
  const [guards] = useState(() => /** @type {Set<CloseGuard>} */ (new Set()));
  const tryClosing = (/** @type {() => void} */ close) => [...guards].some((holds) => holds(close)) || close();
  return { guards, tryClosing };
}
