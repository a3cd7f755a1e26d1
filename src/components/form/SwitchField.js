import { Toggle } from '#src/components/inputs/Toggle';
import { useFormField } from './useFormField';

/** @param {Omit<Parameters<typeof Toggle>[0], 'value' | 'onChange'> & { name: string }} props */
export function SwitchField({ name, ...props }) {
  const { value, onChange } = useFormField(name);
  return <Toggle {...props} value={!!value} onChange={onChange} />;
}
