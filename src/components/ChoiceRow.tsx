import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { spacing } from '../theme/spacing';
import { CheckMark } from './CheckMark';
import { Column } from './Column';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface ChoiceRowProps {
  role: 'radio' | 'checkbox';
  title: string;
  subtitle?: string;
  leading?: ReactNode;
  isChecked: boolean;
  onPress: () => void;
}

export function ChoiceRow({ role, title, subtitle, leading, isChecked, onPress }: ChoiceRowProps) {
  return (
    <Touchable role={role} aria-checked={isChecked} onPress={() => onPress()} style={styles.row}>
      {leading}
      <Column flex={1}>
        <Text variant="rowText">{title}</Text>
        {subtitle !== undefined && (
          <Text variant="caption" color="textSecondary">
            {subtitle}
          </Text>
        )}
      </Column>
      <CheckMark isChecked={isChecked} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    gap: spacing.md,
  },
});
