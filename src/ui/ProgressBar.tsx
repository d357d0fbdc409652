import { View } from 'react-native';
import { radius, themedStyles } from './theme';

/** `value` runs from 0 to 1. */
export function ProgressBar({ label, value }: { label: string; value: number }) {
  const styles = useStyles();
  const percent = Math.round(value * 100);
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
      <View style={[styles.fill, { width: `${percent}%` }]} />
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  track: { borderRadius: radius.full, backgroundColor: colors.line },
  fill: { height: 6, borderRadius: radius.full, backgroundColor: colors.accent },
}));
