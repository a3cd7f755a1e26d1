import { Choice } from '#src/components/inputs/Choice';
import { useFormField } from './useFormField';

/** @param {Omit<Parameters<typeof Choice<string>>[0], 'value' | 'onChange'> & { name: string }} props */
export function ChoiceField({ name, ...props }) {
  const { value, onChange, error } = useFormField(name);
  return <Choice {...props} value={value} onChange={onChange} error={error} />;
}
