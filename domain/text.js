/**
 * An optional text is kept as typed, unless it is blank.
 * @param {string | null | undefined} text
 */
export const blankToNull = (text) => (text?.trim() ? text : null);
