import { View } from 'react-native';
import { Text } from '../../components/Text';
import { createThemedStyles } from '../../theme/createThemedStyles';
import { radii, spacing } from '../../theme/spacing';

const HINTS = { menu: 'Fit one page in the frame', qr: 'Point at a code. Nothing opens by itself.' };

// Clockwise from the top left, so each is the first one turned by a further quarter.
const CORNER_POSITIONS = [
  { top: 0, left: 0 },
  { top: 0, right: 0 },
  { bottom: 0, right: 0 },
  { bottom: 0, left: 0 },
];

export function Viewfinder({ mode }: { mode: keyof typeof HINTS }) {
  const styles = useStyles();
  return (
    <View style={styles.container}>
      <View style={mode === 'menu' ? styles.pageFrame : styles.codeFrame}>
        {CORNER_POSITIONS.map((position, index) => (
          <View key={index} style={[styles.corner, position, { transform: [{ rotate: `${index * 90}deg` }] }]} />
        ))}
      </View>
      <View style={styles.hint}>
        <Text variant="label" color="onFill" align="center" maxFontSizeMultiplier={1.3}>
          {HINTS[mode]}
        </Text>
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  container: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.lg,
    padding: spacing.lg,
    pointerEvents: 'none',
  },
  pageFrame: { flex: 1, alignSelf: 'stretch', maxHeight: 440 },
  codeFrame: { flex: 1, width: 260, maxHeight: 260 },
  corner: {
    position: 'absolute',
    width: 44,
    height: 44,
    borderTopWidth: 4,
    borderLeftWidth: 4,
    borderTopLeftRadius: radii.button,
    borderColor: colors.onFill,
  },
  hint: {
    paddingHorizontal: spacing.md,
    paddingVertical: 6,
    borderRadius: radii.button,
    backgroundColor: colors.photoOverlay,
  },
}));
