import type { ComponentType } from 'react';
import { View } from 'react-native';
import type { ColorRole } from '../theme/colors';
import { useColors } from '../theme/useColors';

export type IconComponent = ComponentType<{ size?: number; color?: string; strokeWidth?: number }>;

interface IconProps {
  icon: IconComponent;
  size?: number;
  color?: ColorRole;
  strokeWidth?: number;
}

export function Icon({ icon: Glyph, size = 20, color = 'text', strokeWidth = 1.9 }: IconProps) {
  const colors = useColors();
  return (
    <View aria-hidden>
      <Glyph size={size} color={colors[color]} strokeWidth={strokeWidth} />
    </View>
  );
}
