/** Whether the person points with a mouse, which needs smaller targets than a thumb. @type {boolean} */
export const HAS_MOUSE = false;

/**
 * Props that show a text while the mouse rests on a control.
 * @type {(text: string) => object}
 */
export const tooltipProps = () => ({});

/** Around a button that leaves the focus, and so the keypad, where it is. A phone's buttons all do. */
export const leaveFocusProps = {};
