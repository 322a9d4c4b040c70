import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { StyleSheet } from 'react-native';
import { MIN_TOUCH_SIZE, radii } from '../theme/spacing';
import { tones } from '../theme/tones';
import { useColors } from '../theme/useColors';
import { Icon, type IconComponent } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface ChipProps {
  /** A `button` chip opens a picker, and has a chevron. */
  role: 'radio' | 'checkbox' | 'button';
  label: string;
  icon?: IconComponent;
  isSelected: boolean;
  onPress: () => void;
}

export function Chip({ role, label, icon, isSelected, onPress }: ChipProps) {
  const colors = useColors();
  const { background, foreground } = isSelected ? tones.primaryFill : tones.surface;
  return (
    <Touchable
      role={role}
      aria-checked={role === 'button' ? undefined : isSelected}
      onPress={() => onPress()}
      style={[styles.chip, { backgroundColor: colors[background] }]}
    >
      {icon && <Icon icon={icon} color={foreground} size={17} />}
      <Text variant="label" color={foreground} style={styles.label}>
        {label}
      </Text>
      {role === 'button' && <Icon icon={ChevronDown} color={foreground} size={17} />}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    maxWidth: '100%',
    minWidth: MIN_TOUCH_SIZE,
    minHeight: MIN_TOUCH_SIZE,
    paddingHorizontal: 14,
    borderRadius: radii.sheet,
  },
  label: { flexShrink: 1 },
});
