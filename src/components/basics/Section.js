import { View } from 'react-native';
import { makeStyles, size, space } from '#src/components/theme';
import { Text } from './Text';

/** @import { ReactNode } from 'react' */

const RULE_WIDTH = 1.5;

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
    // As tall with a button as without, so that the rules of sections side by side meet.
    minHeight: size.target + RULE_WIDTH,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: space.m,
    borderBottomWidth: RULE_WIDTH,
    borderColor: colors.text,
  },
  spaced: { marginTop: space.xl },
  title: { flexShrink: 1, paddingVertical: space.s },
}));
