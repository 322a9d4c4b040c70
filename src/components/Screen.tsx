import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { useContext, type ReactNode } from 'react';
import { KeyboardAvoidingView, StyleSheet, View, type ScrollViewProps } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import type { ColorRole } from '../theme/colors';
import { spacing } from '../theme/spacing';
import { useColors } from '../theme/useColors';
import { ScrollContent } from './ScrollContent';
import { TopBar } from './TopBar';

interface ScreenProps {
  /** A `TopBar`. The default has a back button on a pushed screen, and is absent on a tab. */
  topBar?: ReactNode;
  /** The primary action, which stays above the keyboard. */
  footer?: ReactNode;
  /** Turn off when a child scrolls by itself. The children then supply their own margins. */
  isScrollable?: boolean;
  refreshControl?: ScrollViewProps['refreshControl'];
  background?: ColorRole;
  children: ReactNode;
}

/** The frame of a screen: background, insets, top bar, scrolling and keyboard avoidance. */
export function Screen({
  topBar,
  footer,
  isScrollable = true,
  refreshControl,
  background = 'background',
  children,
}: ScreenProps) {
  const colors = useColors();
  const insets = useSafeAreaInsets();
  const isTab = useContext(BottomTabBarHeightContext) !== undefined;
  const insetPadding = {
    paddingTop: insets.top + (isTab ? spacing.md : 0),
    paddingBottom: isTab ? 0 : insets.bottom,
    paddingLeft: insets.left,
    paddingRight: insets.right,
  };
  return (
    // Android draws edge to edge and does not resize the window, so both platforms need the padding.
    <KeyboardAvoidingView
      testID="screen"
      behavior="padding"
      keyboardVerticalOffset={-insetPadding.paddingBottom}
      style={[styles.body, { backgroundColor: colors[background] }]}
    >
      <View style={[styles.body, insetPadding]}>
        {topBar ?? (!isTab && <TopBar />)}
        <View style={styles.body}>
          {isScrollable ? <ScrollContent refreshControl={refreshControl}>{children}</ScrollContent> : children}
        </View>
        {Boolean(footer) && <View style={[styles.footer, { borderColor: colors.border }]}>{footer}</View>}
      </View>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  body: { flex: 1 },
  footer: {
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderTopWidth: StyleSheet.hairlineWidth,
  },
});
