import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useIsLargeText } from '../hooks/useIsLargeText';
import { useIsShortWindow } from '../hooks/useIsShortWindow';
import { spacing } from '../theme/spacing';
import { Column } from './Column';
import { Text } from './Text';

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
  // The illustration would push the buttons off the screen.
  const isShortWindow = useIsShortWindow();
  const isLargeText = useIsLargeText();
  return (
    <View style={styles.container}>
      <Column gap="sm" align="center">
        {!isShortWindow && !isLargeText && illustration}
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
