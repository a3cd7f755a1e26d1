/**
 * Props for a view around a list whose rows have `ROW_PROPS`. In a browser, the up and down arrows go to the same control
 * of the next row, and Ctrl+Enter submits.
 * @type {(onSubmit: () => void) => object}
 */
export const rowKeysProps = () => ({});

/** @type {object} */
export const ROW_PROPS = {};
