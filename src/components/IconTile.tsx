import { StyleSheet, View } from 'react-native';
import { radii } from '../theme/spacing';
import { tones, type Tone } from '../theme/tones';
import { useColors } from '../theme/useColors';
import { Icon, type IconComponent } from './Icon';

interface IconTileProps {
  icon: IconComponent;
  tone?: Tone;
  size?: number;
  isRound?: boolean;
}

export function IconTile({ icon, tone = 'primary', size = 40, isRound }: IconTileProps) {
  const colors = useColors();
  const { background, foreground } = tones[tone];
  const borderRadius = isRound ? radii.pill : radii.tile;
  return (
    <View style={[styles.tile, { width: size, height: size, borderRadius, backgroundColor: colors[background] }]}>
      <Icon icon={icon} color={foreground} size={Math.round(size * 0.48)} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { alignItems: 'center', justifyContent: 'center' },
});
