const ROW = '[data-row]';
const CONTROLS = '[role=checkbox], [role=button]';

export const ROW_PROPS = { dataSet: { row: true } };

/** @type {typeof import('./rowKeys').rowKeysProps} */
export const rowKeysProps = (onSubmit) => ({
  // Captured, since a control would take Enter for a press.
  onKeyDownCapture(/** @type {import('react').KeyboardEvent<HTMLElement>} */ event) {
    const { target, currentTarget, key } = event;
    // React also brings the events of a sheet, which is elsewhere in the page.
    if (!(target instanceof HTMLElement) || !currentTarget.contains(target)) return;
    if (key === 'Enter' && (event.ctrlKey || event.metaKey)) {
      event.preventDefault();
      event.stopPropagation();
      if (!event.repeat) onSubmit();
      return;
    }
    const row = target.closest(ROW);
    if (!row || (key !== 'ArrowDown' && key !== 'ArrowUp')) return;
    event.preventDefault();
    const rows = [...currentTarget.querySelectorAll(ROW)];
    const column = [...row.querySelectorAll(CONTROLS)].indexOf(target);
    const controls = rows[rows.indexOf(row) + (key === 'ArrowDown' ? 1 : -1)]?.querySelectorAll(CONTROLS) ?? [];
    const next = controls[Math.min(column, controls.length - 1)];
    if (next instanceof HTMLElement) next.focus();
  },
});
