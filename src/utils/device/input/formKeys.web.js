const CONTROLS = 'input, textarea, button, [tabindex="0"]';

/** @type {typeof import('./formKeys').submitOnEnter} */
export const submitOnEnter = (submit) => ({ onSubmitEditing: submit, blurOnSubmit: false });

/**
 * Goes to the control beside the form's first error, which may be off screen.
 * @type {typeof import('./formKeys').focusFirstError}
 */
export async function focusFirstError({ view }) {
  if (!(view instanceof HTMLElement)) return;
  const field = view.querySelector('[role=alert]')?.parentElement;
  const control = field?.querySelector(CONTROLS);
  if (control instanceof HTMLElement) control.focus({ preventScroll: true });
  field?.scrollIntoView({ block: 'nearest' });
}
