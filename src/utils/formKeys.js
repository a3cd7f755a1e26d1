// What people expect of a form in a browser. On a phone, the return key only puts the keypad away.

/** @type {(submit: (() => void) | undefined) => import('react-native').TextInputProps} */
export const submitOnEnter = () => ({});

/** @type {(form: unknown) => void} */
export const focusFirstError = () => {};
