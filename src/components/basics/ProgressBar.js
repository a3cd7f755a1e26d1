import { View } from 'react-native';
import { makeStyles, radius } from '#src/components/theme';

/** @param {{ label: string, fraction: number }} props */
export function ProgressBar({ label, fraction }) {
  const styles = useStyles();
  const percent = Math.round(fraction * 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={styles.track}
    >
      <View style={[styles.done, { width: `${percent}%` }]} />
    </View>
  );
}

const useStyles = makeStyles((colors) => ({
  track: { height: 6, overflow: 'hidden', borderRadius: radius.badge, backgroundColor: colors.hairline },
  done: { height: '100%', backgroundColor: colors.action },
}));
