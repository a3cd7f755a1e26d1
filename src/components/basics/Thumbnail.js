import ImageIcon from 'lucide-react-native/icons/image';
import { Image, StyleSheet, View } from 'react-native';
import { makeStyles, radius, size } from '#src/components/theme';
import { Glyph } from './Glyph';

const SIDE = 96;

/**
 * A square preview. An icon shows in its place until the picture comes, or if it cannot.
 * @param {{ source: import('react-native').ImageSourcePropType | undefined, label: string }} props
 */
export function Thumbnail({ source, label }) {
  const styles = useStyles();
  return (
    <View accessible role="img" aria-label={label} style={styles.frame}>
      <Glyph icon={ImageIcon} color="secondary" />
      {source && <Image aria-hidden source={source} resizeMode="cover" style={StyleSheet.absoluteFill} />}
    </View>
  );
}

const useStyles = makeStyles((colors) => ({
  frame: {
    width: SIDE,
    height: SIDE,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderWidth: size.hairline,
    borderColor: colors.hairline,
    borderRadius: radius.control,
    backgroundColor: colors.surface,
  },
}));
