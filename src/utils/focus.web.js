/**
 * Without this, the focus would stay on a control of the page now hidden, and a screen reader would say nothing.
 * @param {unknown} title
 */
export function focusTitle(title) {
  if (!(title instanceof HTMLElement)) return;
  // The page is shown a frame after it gains the focus.
  requestAnimationFrame(() => {
    const isTaken = document.activeElement?.closest('input, textarea, [role=dialog], [role=tab]');
    if (isTaken && !isTaken.closest('[aria-hidden=true]')) return;
    title.tabIndex = -1;
    title.focus({ preventScroll: true });
  });
}

/** @type {typeof import('./focus').rememberFocus} */
export function rememberFocus() {
  const opener = document.activeElement;
  const isLost = () => document.activeElement === document.body;
  return () =>
    requestAnimationFrame(() => {
      if (isLost() && opener instanceof HTMLElement) opener.focus();
      // What was done in the sheet may have removed the control that opened it.
      if (isLost()) focusTitle(document.querySelector('h1:not([aria-hidden=true] *)'));
    });
}
