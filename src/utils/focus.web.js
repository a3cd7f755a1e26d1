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
