import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { spacing } from '../theme/spacing';
import { Column } from './Column';
import { Row } from './Row';
import { Text } from './Text';

interface SectionProps {
  title: string;
  accessory?: ReactNode;
  children?: ReactNode;
}

export function Section({ title, accessory, children }: SectionProps) {
  return (
    <Column gap="sm">
      <Row justify="space-between" canWrap style={styles.header}>
        <Text role="heading" variant="overline" color="textSecondary" style={styles.title}>
          {title}
        </Text>
        {accessory}
      </Row>
      {children}
    </Column>
  );
}

const styles = StyleSheet.create({
  header: { paddingTop: spacing.sm, paddingHorizontal: spacing.xs },
  title: { flexShrink: 1 },
});
