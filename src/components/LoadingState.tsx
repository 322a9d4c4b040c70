import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { spacing } from '../theme/spacing';
import { useColors } from '../theme/useColors';
import { Text } from './Text';

export function LoadingState({ message }: { message: string }) {
  const colors = useColors();
  return (
    <View style={styles.container}>
      <ActivityIndicator aria-label={message} color={colors.primary} />
      <Text color="textSecondary" align="center">
        {message}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flexGrow: 1, justifyContent: 'center', gap: spacing.md, padding: spacing.xl },
});
