const CONTROLS = ':is(input, textarea, [role][tabindex="0"], button):not(:disabled, [aria-disabled=true])';
/** The scrolling part of a page or sheet. */
const CONTENT = '[tabindex="0"]:not([role])';

const isLost = () => document.activeElement === document.body;

/** @param {unknown} element */
function focusInPlace(element) {
  if (!(element instanceof HTMLElement)) return;
  if (element.tabIndex < 0) element.tabIndex = -1;
  element.focus({ preventScroll: true });
}

/**
 * Without this, the focus would stay on a control of the page now hidden, and a screen reader would say nothing.
 * @param {unknown} title
 */
export function focusTitle(title) {
  if (!(title instanceof HTMLElement)) return;
  const before = document.activeElement;
  // The page is shown a frame after it gains the focus. On a slow machine, its reader may have moved on by then.
  requestAnimationFrame(() => {
    const now = document.activeElement;
    const isTaken = (now !== before && !isLost()) || now?.closest('input, textarea, [role=dialog], [role=tab]');
    if (!isTaken || now?.closest('[aria-hidden=true]')) focusInPlace(title);
  });
}

/**
 * Unless something has taken the focus, gives it to the control that follows the place where one was, or failing that
 * to the title of its sheet or page.
 * @param {Range} place When its element is removed, a range shrinks to the place where that was.
 */
function passFocusOn(place) {
  if (!isLost()) return;
  const parent = /** @type {Element} */ (place.startContainer);
  const controls = [...(parent.closest(CONTENT)?.querySelectorAll(CONTROLS) ?? [])];
  const successors = [
    controls.find((control) => place.comparePoint(control, 0) >= 0),
    parent.closest('[role=dialog]')?.querySelector('h2'),
    document.querySelector('h1:not([aria-hidden=true] *, [inert] *)'),
  ];
  for (const successor of successors) if (isLost()) focusInPlace(successor);
}

/**
 * A filter that swaps the list under it is drawn anew with that list. The next key may come before the next frame.
 * @param {Element} gone
 * @param {Range} place
 */
function focusRedrawnRadio(gone, place) {
  const chosen = /** @type {Element} */ (place.startContainer).querySelectorAll('[role=radio][aria-checked=true]');
  if (isLost()) focusInPlace([...chosen].find((radio) => radio.ariaLabel === gone.ariaLabel));
}

/** @type {typeof import('./focus').rememberFocus} */
export function rememberFocus() {
  const opener = document.activeElement;
  if (!(opener instanceof HTMLElement)) return undefined;
  const place = document.createRange();
  place.selectNode(opener);
  return () =>
    requestAnimationFrame(() => {
      if (isLost()) opener.focus();
      // What was done in the sheet may have removed the control that opened it.
      passFocusOn(place);
    });
}

/** @type {typeof import('./focus').catchDroppedFocus} */
export function catchDroppedFocus() {
  const place = document.createRange();
  /** @type {Element | null} */
  let holder = null;
  function follow() {
    holder = document.activeElement;
    if (holder) place.selectNode(holder);
  }
  const observer = new MutationObserver(() => {
    const gone = holder;
    if (!gone || gone.isConnected) return;
    holder = null;
    // A sheet that closes gives the focus back by itself.
    if (gone.closest('[role=dialog]')) return;
    if (gone.role === 'radio') focusRedrawnRadio(gone, place);
    requestAnimationFrame(() => passFocusOn(place));
  });
  document.addEventListener('focusin', follow);
  observer.observe(document.body, { childList: true, subtree: true });
  return () => {
    document.removeEventListener('focusin', follow);
    observer.disconnect();
  };
}
