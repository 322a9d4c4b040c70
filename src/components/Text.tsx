import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';
import type { ColorRole } from '../theme/colors';
import { getMaxFontScale, typography, type TextVariant } from '../theme/typography';
import { useColors } from '../theme/useColors';

export interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  color?: ColorRole;
  align?: 'center' | 'right';
}

export function Text({ variant = 'body', color = 'text', align, style, ...textProps }: TextProps) {
  const colors = useColors();
  return (
    <NativeText
      maxFontSizeMultiplier={getMaxFontScale(variant)}
      // With a bold `fontWeight`, Android looks for a "_bold" file and falls back to the system font.
      style={[typography[variant], { fontWeight: 'normal', color: colors[color], textAlign: align }, style]}
      {...textProps}
    />
  );
}
