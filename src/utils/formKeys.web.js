const CONTROLS = 'input, textarea, button, [tabindex="0"]';

/** @type {typeof import('./formKeys').submitOnEnter} */
export const submitOnEnter = (submit) => ({ onSubmitEditing: submit, blurOnSubmit: false });

/**
 * Goes to the control beside the form's first error, which may be off screen.
 * @type {typeof import('./formKeys').focusFirstError}
 */
export function focusFirstError(form) {
  if (!(form instanceof HTMLElement)) return;
  // The errors are drawn a frame after the form is refused.
  requestAnimationFrame(() => {
    const field = form.querySelector('[role=alert]')?.parentElement;
    const control = field?.querySelector(CONTROLS);
    if (control instanceof HTMLElement) control.focus({ preventScroll: true });
    field?.scrollIntoView({ block: 'nearest' });
  });
}
