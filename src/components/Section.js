import { View } from 'react-native';
import { Text } from './Text';
import { makeStyles, space } from './theme';

/** @import { ReactNode } from 'react' */

/**
 * A title over a firm rule. On its own, it heads a group inside a virtualised list.
 * @param {{ title: string, action?: ReactNode, isSpaced?: boolean }} props
 */
export function SectionTitle({ title, action, isSpaced }) {
  const styles = useStyles();
  return (
    <View style={[styles.head, isSpaced && styles.spaced]}>
      <Text variant="heading" headingLevel={2} style={styles.title}>
        {title}
      </Text>
      {action}
    </View>
  );
}

/**
 * A titled run of rows, which touch; wrap other content in a Group.
 * @param {{ title: string, action?: ReactNode, children: ReactNode }} props
 */
export function Section({ title, action, children }) {
  return (
    <View>
      <SectionTitle title={title} action={action} />
      {children}
    </View>
  );
}

const useStyles = makeStyles((colors) => ({
  head: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: space.m,
    borderBottomWidth: 1.5,
    borderColor: colors.text,
  },
  spaced: { marginTop: space.xl },
  title: { flexShrink: 1, paddingVertical: space.s },
}));
