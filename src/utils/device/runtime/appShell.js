// What only a browser needs done around the app.

/** Keeps the app's files on the device, so that it reopens offline. */
export const keepAppOffline = () => {};

/** @type {(locale: string) => void} */
export const declareLanguage = () => {};

/**
 * The way out of a page that could not be shown.
 * @param {() => void} drawAgain
 */
export const recover = (drawAgain) => drawAgain();

/**
 * Restarts this tab when another one saves a state for which `isOutdatedBy` holds. A phone runs one copy of the app.
 * @type {(storageKey: string, isOutdatedBy: (saved: string) => boolean) => void}
 */
export const followOtherTabs = () => {};

/**
 * Opens a line to the app's other tabs, and gives the function that speaks on it.
 * @type {<Message>(onMessage: (message: Message) => void) => (message: Message) => void}
 */
export const talkToOtherTabs = () => () => {};
