import { useContext } from 'react';
import { Input } from '#src/components/inputs/Input';
import { submitOnEnter } from '#src/utils/device/input/formKeys';
import { SubmitContext } from './Form';
import { useFormField } from './useFormField';

/** @param {import('#src/components/inputs/Input').InputProps & { name: string }} props */
export function TextField({ name, ...props }) {
  const { value, onChange, onBlur, error, isSubmitting } = useFormField(name);
  const submit = useContext(SubmitContext);
  return (
    <Input
      {...(!props.multiline && submitOnEnter(submit))}
      {...props}
      readOnly={props.readOnly || isSubmitting}
      value={String(value ?? '')}
      onChangeText={onChange}
      onBlur={onBlur}
      error={error}
    />
  );
}
