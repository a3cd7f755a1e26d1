import { DateInput } from '../DateInput';
import { useFormField } from './useFormField';

/** @param {import('../Labelled').LabelProps & { name: string, mode?: 'date' | 'datetime' }} props */
export function DateField({ name, ...props }) {
  return <DateInput {...props} {...useFormField(name)} />;
}
