import { StyleSheet } from 'react-native';
import { CONTROL_HEIGHT, MIN_TOUCH_SIZE } from '../theme/spacing';
import type { Tone } from '../theme/tones';
import type { IconComponent } from './Icon';
import { IconTile } from './IconTile';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface IconButtonProps {
  icon: IconComponent;
  label: string;
  onPress: () => void;
  tone?: Tone;
  /** Draws a larger button with `label` below it. Otherwise only screen readers get the label. */
  isLabelVisible?: boolean;
  isDisabled?: boolean;
}

export function IconButton({ icon, label, onPress, tone = 'surface', isLabelVisible, isDisabled }: IconButtonProps) {
  return (
    <Touchable aria-label={label} onPress={() => onPress()} disabled={isDisabled} style={styles.button}>
      <IconTile icon={icon} tone={tone} size={isLabelVisible ? CONTROL_HEIGHT : MIN_TOUCH_SIZE} isRound />
      {isLabelVisible && (
        <Text variant="caption" maxFontSizeMultiplier={1.4}>
          {label}
        </Text>
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { alignItems: 'center', gap: 6 },
});
