import { DateInput } from '#src/components/inputs/DateInput';
import { useFormField } from './useFormField';

/** @param {import('#src/components/inputs/Labelled').LabelProps & { name: string, mode?: 'date' | 'datetime' }} props */
export function DateField({ name, ...props }) {
  const { value, onChange, onBlur, error } = useFormField(name);
  return <DateInput {...props} {...{ value, onChange, onBlur, error }} />;
}
