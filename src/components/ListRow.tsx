import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useIsLargeText } from '../hooks/useIsLargeText';
import { spacing } from '../theme/spacing';
import { Column } from './Column';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface ListRowProps {
  title: string;
  /** A string is set as a caption. Pass `ChineseText` for Chinese. */
  subtitle?: string | ReactElement;
  leading?: ReactNode;
  /** A tag or price at the end of the row. At large text sizes it moves below the subtitle. */
  value?: ReactNode;
  /** Replaces the chevron. Not a control: `action` holds one. */
  trailing?: ReactNode;
  /** A control beside the row's own touch target, so that screen readers reach both. */
  action?: ReactElement;
  onPress?: () => void;
}

export function ListRow({ title, subtitle, leading, value, trailing, action, onPress }: ListRowProps) {
  const isLargeText = useIsLargeText();
  const hasRoomForLeading = !isLargeText || !action;
  const chevron = onPress && !action && <Icon icon={ChevronRight} color="textSecondary" size={18} />;
  const content = (
    <>
      {hasRoomForLeading && leading}
      <Column flex={1}>
        <Text variant="rowText">{title}</Text>
        {typeof subtitle === 'string' ? (
          <Text variant="caption" color="textSecondary">
            {subtitle}
          </Text>
        ) : (
          subtitle
        )}
        {isLargeText && Boolean(value) && <View style={styles.stackedValue}>{value}</View>}
      </Column>
      {!isLargeText && value}
      {trailing ?? chevron}
    </>
  );
  return (
    <View style={styles.row}>
      {onPress ? (
        <Touchable onPress={() => onPress()} style={styles.content}>
          {content}
        </Touchable>
      ) : (
        <View style={styles.content}>{content}</View>
      )}
      {action && <View style={styles.action}>{action}</View>}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  content: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: 56,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
  stackedValue: { alignItems: 'flex-start', paddingTop: spacing.xs },
  action: { paddingRight: spacing.md },
});
