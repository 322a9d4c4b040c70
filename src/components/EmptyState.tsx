import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { spacing } from '../theme/spacing';
import { Column } from './Column';
import { Text } from './Text';

/** In a shorter window the illustration would push the buttons off the screen. */
const MIN_ILLUSTRATED_WINDOW_HEIGHT = 680;

interface EmptyStateProps {
  /** Usually a `SpotIllustration`. */
  illustration: ReactElement;
  title: string;
  message: string;
  /** The buttons that lead onwards. */
  children?: ReactNode;
}

/** The layout of every empty, offline, denied and error state. */
export function EmptyState({ illustration, title, message, children }: EmptyStateProps) {
  const hasRoomForIllustration = useWindowDimensions().height >= MIN_ILLUSTRATED_WINDOW_HEIGHT;
  return (
    <View style={styles.container}>
      <Column gap="sm" align="center">
        {hasRoomForIllustration && illustration}
        <Text role="heading" variant="heading" align="center">
          {title}
        </Text>
        <Text color="textSecondary" align="center">
          {message}
        </Text>
      </Column>
      <Column gap="sm">{children}</Column>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flexGrow: 1, justifyContent: 'center', gap: spacing.xl, padding: spacing.lg },
});
