import { View } from 'react-native';
import { Text } from '#src/components/basics/Text';
import { makeStyles, radius, space } from '#src/components/theme';

/**
 * One message of a thread: one's own on the right, other people's on the left.
 * @param {object} props
 * @param {string} props.author
 * @param {string} props.body
 * @param {string} props.footnote When it was sent, or why it has not been.
 * @param {boolean} props.isMine
 * @param {boolean} [props.hasFailed]
 * @param {import('react').ReactNode} [props.children] Buttons under it.
 */
export function MessageBubble({ author, body, footnote, isMine, hasFailed, children }) {
  const styles = useStyles();
  return (
    <View style={[styles.message, isMine && styles.onTheRight]}>
      <View accessible style={[styles.bubble, isMine && styles.mine, hasFailed && styles.failed]}>
        <Text variant="label" color={isMine ? 'action' : 'text'}>
          {author}
        </Text>
        <Text selectable>{body}</Text>
        <Text variant="detail" color={hasFailed ? 'danger' : 'secondary'}>
          {footnote}
        </Text>
      </View>
      {children}
    </View>
  );
}

const useStyles = makeStyles((colors) => ({
  message: { alignItems: 'flex-start', marginTop: space.m },
  onTheRight: { alignItems: 'flex-end' },
  bubble: {
    maxWidth: '86%',
    gap: 2,
    paddingHorizontal: space.m,
    paddingVertical: space.s,
    borderRadius: radius.plate,
    backgroundColor: colors.surface,
  },
  mine: { backgroundColor: colors.actionTint },
  failed: { backgroundColor: colors.dangerTint },
}));
