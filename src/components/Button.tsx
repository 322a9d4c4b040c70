import { StyleSheet, type ViewProps } from 'react-native';
import { useIsLargeText } from '../hooks/useIsLargeText';
import { CONTROL_HEIGHT, MIN_TOUCH_SIZE, radii, spacing } from '../theme/spacing';
import { tones, type Tone } from '../theme/tones';
import { useColors } from '../theme/useColors';
import { Icon, type IconComponent } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface ButtonProps {
  label: string;
  onPress: () => void;
  icon?: IconComponent;
  /** `primaryFill` for the screen's one primary action, `primary` for a secondary one. */
  tone?: Tone;
  isCompact?: boolean;
  isDisabled?: boolean;
  style?: ViewProps['style'];
}

export function Button({ label, onPress, icon, tone = 'primaryFill', isCompact, isDisabled, style }: ButtonProps) {
  const colors = useColors();
  // A full-size label needs the whole width.
  const isIconHidden = useIsLargeText() && !isCompact;
  const { background, foreground } = tones[tone];
  return (
    <Touchable
      onPress={() => onPress()}
      disabled={isDisabled}
      style={[styles.button, isCompact && styles.compact, { backgroundColor: colors[background] }, style]}
    >
      {icon && !isIconHidden && <Icon icon={icon} color={foreground} size={isCompact ? 18 : 20} />}
      <Text variant={isCompact ? 'label' : 'rowTitle'} color={foreground} align="center" style={styles.label}>
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    minHeight: CONTROL_HEIGHT,
    maxWidth: '100%',
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    borderRadius: radii.button,
  },
  compact: { minHeight: MIN_TOUCH_SIZE, paddingHorizontal: 14, gap: 6 },
  label: { flexShrink: 1 },
});
