/**
 * Moves the focus to the title of a page that has just come into view. A phone's screen reader does so by itself.
 * @type {(title: unknown) => void}
 */
export const focusTitle = () => {};
