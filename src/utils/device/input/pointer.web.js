export const HAS_MOUSE = matchMedia('(pointer: fine)').matches;

/**
 * react-native-web does not pass `title` on.
 * @param {string} text
 */
export const tooltipProps = (text) => ({
  ref: (/** @type {HTMLElement | null} */ element) => element?.setAttribute('title', text),
});

export const leaveFocusProps = { onMouseDown: (/** @type {Event} */ event) => event.preventDefault() };
