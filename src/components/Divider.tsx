import { View } from 'react-native';
import { spacing } from '../theme/spacing';
import { useColors } from '../theme/useColors';

export function Divider({ isInset }: { isInset?: boolean }) {
  const colors = useColors();
  return <View style={{ height: 1, backgroundColor: colors.border, marginHorizontal: isInset ? spacing.lg : 0 }} />;
}
