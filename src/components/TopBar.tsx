import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { MIN_TOUCH_SIZE, spacing } from '../theme/spacing';
import { BackButton } from './BackButton';
import { Column } from './Column';
import { Row } from './Row';
import { Text } from './Text';

interface TopBarProps {
  leading?: ReactNode;
  title?: string | ReactElement;
  actions?: ReactNode;
}

export const TOP_BAR_HEIGHT = MIN_TOUCH_SIZE + 2 * spacing.sm;

export function TopBar({ leading = <BackButton />, title, actions }: TopBarProps) {
  return (
    <Row style={styles.bar}>
      {leading}
      <Column flex={1} align="center">
        {typeof title === 'string' ? (
          <Text role="heading" variant="rowTitle" numberOfLines={1} maxFontSizeMultiplier={1.3}>
            {title}
          </Text>
        ) : (
          title
        )}
      </Column>
      <Row justify="flex-end" style={styles.actions}>
        {actions}
      </Row>
    </Row>
  );
}

const styles = StyleSheet.create({
  bar: { minHeight: TOP_BAR_HEIGHT, paddingHorizontal: spacing.lg },
  actions: { minWidth: MIN_TOUCH_SIZE },
});
