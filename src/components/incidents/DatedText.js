import { View } from 'react-native';
import { Text } from '#src/components/basics/Text';
import { makeStyles, size, space } from '#src/components/theme';

/**
 * An update or a note, in a list of them.
 * @param {{ heading: string, body: string, children?: import('react').ReactNode }} props `children` are its buttons.
 */
export function DatedText({ heading, body, children }) {
  const styles = useStyles();
  return (
    <View style={styles.entry}>
      <View style={styles.words}>
        <Text variant="detail" color="secondary">
          {heading}
        </Text>
        <Text selectable>{body}</Text>
      </View>
      {children}
    </View>
  );
}

const useStyles = makeStyles((colors) => ({
  entry: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingVertical: space.m,
    borderBottomWidth: size.hairline,
    borderColor: colors.hairline,
  },
  words: { flex: 1, gap: 2 },
}));
