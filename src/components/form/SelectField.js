import { Select } from '#src/components/inputs/Select';
import { useFormField } from './useFormField';

/** @param {Omit<Parameters<typeof Select<string>>[0], 'value' | 'onChange'> & { name: string }} props */
export function SelectField({ name, ...props }) {
  const { value, onChange, error } = useFormField(
    name,
    (saved) => props.options.find((option) => option.value === saved)?.label,
  );
  return <Select {...props} value={value} onChange={onChange} error={error} />;
}
