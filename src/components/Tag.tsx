import { StyleSheet, View } from 'react-native';
import { radii, spacing } from '../theme/spacing';
import { tones, type Tone } from '../theme/tones';
import { useColors } from '../theme/useColors';
import { Icon, type IconComponent } from './Icon';
import { Text } from './Text';

interface TagProps {
  label: string;
  icon?: IconComponent;
  tone?: Tone;
  /** A dashed outline marks something uncertain. */
  isDashed?: boolean;
  accessibilityLabel?: string;
}

/** A small label that is not a control. */
export function Tag({ label, icon, tone = 'neutral', isDashed, accessibilityLabel }: TagProps) {
  const colors = useColors();
  const { background, foreground } = tones[tone];
  const outline = isDashed && ({ borderStyle: 'dashed', borderColor: colors[foreground] } as const);
  return (
    <View style={[styles.tag, { backgroundColor: colors[background] }, outline]}>
      {icon && <Icon icon={icon} color={foreground} size={14} />}
      <Text variant="tag" color={foreground} aria-label={accessibilityLabel} style={styles.label}>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  tag: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    maxWidth: '100%',
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xs,
    borderRadius: radii.card,
    borderWidth: 1,
    borderColor: 'transparent',
  },
  label: { flexShrink: 1 },
});
