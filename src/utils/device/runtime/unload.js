/**
 * Has a browser ask before its tab is closed or reloaded while `shouldAsk` holds. A phone has no such moment.
 * @param {() => boolean} _shouldAsk
 * @returns {(() => void) | undefined} Ends the guard.
 */
export const guardUnload = (_shouldAsk) => undefined;
