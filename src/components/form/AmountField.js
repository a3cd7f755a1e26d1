import { TextField } from './TextField';

/**
 * Holds the amount as it was typed; the form turns it into cents.
 * @param {import('#src/components/inputs/Input').InputProps & { name: string }} props
 */
export function AmountField(props) {
  return <TextField kind="decimal" suffix="€" {...props} />;
}
