import { useField } from 'react-final-form';
import { DateInput } from '#src/components/inputs/DateInput';
import { UNREADABLE_DATE } from '#src/components/inputs/unreadableDate';
import { useFormField } from './useFormField';

const ALWAYS_READABLE = {
  subscription: {},
  validate: (/** @type {unknown} */ value) => (value === UNREADABLE_DATE ? 'invalid_date' : undefined),
};

/** @param {import('#src/components/inputs/Labelled').LabelProps & { name: string, mode?: 'date' | 'datetime' }} props */
export function DateField({ name, ...props }) {
  useField(name, ALWAYS_READABLE);
  const { value, onChange, onBlur, error } = useFormField(name);
  return <DateInput {...props} {...{ value, onChange, onBlur, error }} />;
}
