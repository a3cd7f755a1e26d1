import { Input } from '../Input';
import { useFormField } from './useFormField';

/** @param {import('../Input').InputProps & { name: string }} props */
export function TextField({ name, ...props }) {
  const { value, onChange, onBlur, error } = useFormField(name);
  return <Input {...props} value={String(value ?? '')} onChangeText={onChange} onBlur={onBlur} error={error} />;
}
