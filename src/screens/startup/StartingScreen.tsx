import { View } from 'react-native';
import { LoadingState } from '../../components/LoadingState';
import { useColors } from '../../theme/useColors';

export function StartingScreen() {
  const colors = useColors();
  return (
    <View style={{ flex: 1, backgroundColor: colors.background }}>
      <LoadingState message="Getting your kit ready" />
    </View>
  );
}
