import { space } from '#src/components/theme';
import { Text } from './Text';

/**
 * A quiet line in place of, or after, a section's rows.
 * @param {{ text: string }} props
 */
export function Note({ text }) {
  return (
    <Text role="status" variant="detail" color="secondary" style={{ paddingVertical: space.m }}>
      {text}
    </Text>
  );
}
