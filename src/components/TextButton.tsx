import { StyleSheet } from 'react-native';
import type { ColorRole } from '../theme/colors';
import { MIN_TOUCH_SIZE, spacing } from '../theme/spacing';
import { Icon, type IconComponent } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface TextButtonProps {
  label: string;
  onPress: () => void;
  icon?: IconComponent;
  color?: ColorRole;
}

export function TextButton({ label, onPress, icon, color = 'primary' }: TextButtonProps) {
  return (
    <Touchable onPress={() => onPress()} style={styles.button}>
      {icon && <Icon icon={icon} color={color} size={18} />}
      <Text variant="rowTitle" color={color} style={styles.label}>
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
    gap: 6,
    minHeight: MIN_TOUCH_SIZE,
    minWidth: MIN_TOUCH_SIZE,
    maxWidth: '100%',
    paddingHorizontal: spacing.xs,
  },
  label: { flexShrink: 1, fontSize: 15 },
});
