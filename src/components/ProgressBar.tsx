import { View } from 'react-native';
import { createThemedStyles } from '../theme/createThemedStyles';
import { radii } from '../theme/spacing';

/** `fraction` is from 0 to 1. */
export function ProgressBar({ fraction, label }: { fraction: number; label: string }) {
  const styles = useStyles();
  const percent = Math.round(fraction * 100);
  return (
    <View accessible role="progressbar" aria-label={label} aria-valuetext={`${percent}%`} style={styles.track}>
      <View style={[styles.fill, { width: `${percent}%` }]} />
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  track: { alignSelf: 'stretch', borderRadius: radii.pill, backgroundColor: colors.border },
  fill: { height: 5, borderRadius: radii.pill, backgroundColor: colors.primary },
}));
