import { View } from 'react-native';
import { makeStyles, radius, space } from '#src/components/theme';
import { Glyph } from './Glyph';
import { Text } from './Text';

/**
 * Fills a page that has nothing to list, and says what to do next.
 * @param {{ icon: import('#src/components/theme').Icon, title: string, message?: string, children?: import('react').ReactNode }} props
 */
export function EmptyState({ icon, title, message, children }) {
  const styles = useStyles();
  return (
    <View style={styles.state}>
      <View style={styles.blankPlate}>
        <View style={styles.line}>
          <Glyph icon={icon} color="action" size={space.xxl} />
        </View>
      </View>
      <Text variant="heading" align="center" style={styles.words}>
        {title}
      </Text>
      {!!message && (
        <Text color="secondary" align="center" style={styles.words}>
          {message}
        </Text>
      )}
      {!!children && <View style={styles.actions}>{children}</View>}
    </View>
  );
}

const useStyles = makeStyles((colors) => ({
  state: {
    width: '100%',
    maxWidth: 420,
    alignSelf: 'center',
    alignItems: 'center',
    gap: space.s,
    paddingVertical: space.xxl,
  },
  blankPlate: {
    marginBottom: space.s,
    padding: space.xs,
    borderRadius: radius.plate,
    backgroundColor: colors.actionTint,
  },
  line: {
    paddingHorizontal: space.xl,
    paddingVertical: space.m,
    borderWidth: 1.5,
    borderColor: colors.action,
    borderRadius: radius.control,
  },
  words: { maxWidth: '100%' },
  actions: { maxWidth: '100%', marginTop: space.m, gap: space.m },
}));
