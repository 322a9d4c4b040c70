import { StyleSheet } from 'react-native';
import { spacing } from '../theme/spacing';
import { tones, type Tone } from '../theme/tones';
import { useColors } from '../theme/useColors';
import { Icon, type IconComponent } from './Icon';
import { Row } from './Row';
import { Text } from './Text';

/** A coloured strip across the top of a card. */
export function Banner({ icon, tone, text }: { icon: IconComponent; tone: Tone; text: string }) {
  const colors = useColors();
  const { background, foreground } = tones[tone];
  return (
    <Row style={[styles.banner, { backgroundColor: colors[background] }]}>
      <Icon icon={icon} color={foreground} size={17} />
      <Text variant="label" color={foreground} style={styles.text}>
        {text}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  banner: { paddingHorizontal: spacing.lg, paddingVertical: 7 },
  text: { flex: 1 },
});
