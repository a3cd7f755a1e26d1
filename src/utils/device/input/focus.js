/**
 * Moves the focus to the title of a page that has just come into view. A phone's screen reader does so by itself.
 * @type {(title: unknown) => void}
 */
export const focusTitle = () => {};

/**
 * Notes what has the focus, and gives the function that returns it there. A phone's sheets do so by themselves.
 * @type {() => (() => void) | undefined}
 */
export const rememberFocus = () => undefined;

/**
 * Moves the focus on whenever what holds it is removed, and gives the function that stops doing so. Phones do this by
 * themselves.
 * @type {() => (() => void) | undefined}
 */
export const catchDroppedFocus = () => undefined;
