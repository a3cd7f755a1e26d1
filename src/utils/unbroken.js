/** Keeps a date or a phone number on one line. */
export const unbroken = (/** @type {string} */ text) => text.replaceAll(' ', '\u00a0');
