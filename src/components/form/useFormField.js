import noop from 'lodash/noop';
import { useLayoutEffect } from 'react';
import { useField, useForm } from 'react-final-form';
import { useTranslation } from 'react-i18next';
import { describeFieldError } from '#src/utils/errors';
import { formatDate } from '#src/utils/format';

const SUBSCRIPTION = {
  value: true,
  initial: true,
  touched: true,
  modified: true,
  submitting: true,
  submitFailed: true,
  error: true,
  submitError: true,
  dirtySinceLastSubmit: true,
};
const keep = (/** @type {unknown} */ value) => value;

/** Text as it is, and a date field's day in words. */
const plainWords = (/** @type {unknown} */ value) =>
  String(value ?? '').replace(/^(\d{4}-\d\d-\d\d)(?:T(\d\d:\d\d))?$/, (_, day, time) =>
    [formatDate(day), time].filter(Boolean).join(', '),
  );

/**
 * Binds a control to the enclosing Form. Its error shows once the field was edited and left, or the form
 * submitted. Shown on merely leaving it, the error would move the button that the person is pressing.
 * @param {string} name
 * @param {(value: any) => string | undefined} [inWords] Names the value that the server has, after a conflict.
 */
export function useFormField(name, inWords = plainWords) {
  const { t } = useTranslation();
  const form = useForm();
  // On mounting, `useField` gives its initial value back to a field that is not registered yet. A row added to a list
  // would then take the values of the row that first stood there.
  useLayoutEffect(() => form.registerField(name, noop, {}), [form, name]);
  const { input, meta } = useField(name, { subscription: SUBSCRIPTION, parse: keep, format: keep, allowNull: true });
  const code =
    (meta.touched && (meta.modified || meta.submitFailed) && meta.error) ||
    (!meta.dirtySinceLastSubmit && meta.submitError);
  const describe = () =>
    code === 'saved_otherwise'
      ? t('conflicts.savedValue', { value: inWords(meta.initial) || t('conflicts.noValue') })
      : describeFieldError(code);
  return {
    value: input.value,
    onChange(/** @type {unknown} */ value) {
      // A change made during a save would be in neither the save nor the question before leaving.
      if (!meta.submitting) input.onChange(value);
    },
    onBlur: () => input.onBlur(),
    isSubmitting: !!meta.submitting,
    error: code ? describe() : undefined,
  };
}

/**
 * One field's value, for the part of a form that depends on it.
 * @param {string} name
 */
export const useFormValue = (name) =>
  useField(name, { subscription: { value: true }, format: keep, allowNull: true }).input.value;
