import { Choice } from '#src/components/inputs/Choice';
import { useFormField } from './useFormField';

/** @param {Omit<Parameters<typeof Choice<string>>[0], 'value' | 'onChange'> & { name: string }} props */
export function ChoiceField({ name, ...props }) {
  const { value, onChange, error } = useFormField(
    name,
    (saved) => props.options.find((option) => option.value === saved)?.label,
  );
  return <Choice {...props} value={value} onChange={onChange} error={error} />;
}
