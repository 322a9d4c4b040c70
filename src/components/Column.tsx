import { View, type ViewProps, type ViewStyle } from 'react-native';
import { spacing } from '../theme/spacing';

interface ColumnProps extends ViewProps {
  gap?: keyof typeof spacing;
  align?: ViewStyle['alignItems'];
  flex?: number;
}

export function Column({ gap, align, flex, style, ...viewProps }: ColumnProps) {
  return <View style={[{ gap: gap && spacing[gap], alignItems: align, flex }, style]} {...viewProps} />;
}
