import { View, type ViewProps, type ViewStyle } from 'react-native';
import { spacing } from '../theme/spacing';

interface RowProps extends ViewProps {
  gap?: keyof typeof spacing;
  align?: ViewStyle['alignItems'];
  justify?: ViewStyle['justifyContent'];
  canWrap?: boolean;
}

export function Row({ gap = 'sm', align = 'center', justify, canWrap = false, style, ...viewProps }: RowProps) {
  const layout: ViewStyle = {
    flexDirection: 'row',
    flexWrap: canWrap ? 'wrap' : 'nowrap',
    alignItems: align,
    justifyContent: justify,
    gap: spacing[gap],
  };
  return <View style={[layout, style]} {...viewProps} />;
}
