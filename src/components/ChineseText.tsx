import { typography } from '../theme/typography';
import { Text, type TextProps } from './Text';

/** Text in the system font, which screen readers speak in Mandarin. */
export function ChineseText({ variant = 'body', style, ...textProps }: TextProps) {
  const systemFont = { fontFamily: 'System', fontWeight: typography[variant].fontWeight, letterSpacing: 0 };
  return <Text accessibilityLanguage="zh-CN" variant={variant} style={[systemFont, style]} {...textProps} />;
}
