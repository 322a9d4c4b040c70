import X from 'lucide-react-native/icons/x';
import { useEffect, type ReactNode } from 'react';
import { KeyboardAvoidingView, Modal, Pressable, StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { createThemedStyles } from '../theme/createThemedStyles';
import { radii, spacing } from '../theme/spacing';
import { DoubleTapGuard } from './DoubleTapGuard';
import { IconButton } from './IconButton';
import { Row } from './Row';
import { ScrollContent } from './ScrollContent';
import { Text } from './Text';
import { ToastView } from './ToastView';

interface SheetProps {
  title: string;
  leading?: ReactNode;
  onClose: () => void;
  /** Takes the full height, for a child that scrolls by itself. */
  isFullHeight?: boolean;
  children: ReactNode;
}

const SLIDE_DISTANCE = 120;

/** The bottom sheet of every picker and confirm step. It is open while mounted. */
export function Sheet({ title, leading, onClose, isFullHeight, children }: SheetProps) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const progress = useSharedValue(0);
  useEffect(() => progress.set(withTiming(1, { duration: 200 })), [progress]);
  const scrimStyle = useAnimatedStyle(() => ({ opacity: progress.get() }));
  const slideStyle = useAnimatedStyle(() => ({ transform: [{ translateY: (1 - progress.get()) * SLIDE_DISTANCE }] }));

  return (
    <Modal transparent statusBarTranslucent navigationBarTranslucent aria-label={title} onRequestClose={onClose}>
      <Animated.View aria-hidden style={[styles.scrim, scrimStyle]}>
        <Pressable tabIndex={-1} onPress={onClose} style={StyleSheet.absoluteFill} />
      </Animated.View>
      <KeyboardAvoidingView behavior="padding" keyboardVerticalOffset={-insets.bottom} style={styles.container}>
        <Animated.View
          onAccessibilityEscape={onClose}
          style={[
            styles.sheet,
            isFullHeight && styles.fill,
            { marginTop: insets.top + spacing.lg, paddingBottom: insets.bottom },
            slideStyle,
          ]}
        >
          <Row gap="md" style={styles.header}>
            {leading}
            <Text role="heading" variant="heading" style={styles.fill}>
              {title}
            </Text>
            <IconButton icon={X} label="Close" tone="muted" onPress={onClose} />
          </Row>
          {isFullHeight ? <View style={styles.fill}>{children}</View> : <ScrollContent>{children}</ScrollContent>}
        </Animated.View>
      </KeyboardAvoidingView>
      <ToastView />
      <DoubleTapGuard />
    </Modal>
  );
}

const useStyles = createThemedStyles(colors => ({
  scrim: { position: 'absolute', inset: 0, backgroundColor: colors.scrim },
  container: { flex: 1, alignItems: 'center', justifyContent: 'flex-end', pointerEvents: 'box-none' },
  sheet: {
    flexShrink: 1,
    width: '100%',
    maxWidth: 560,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    backgroundColor: colors.background,
    boxShadow: `0 -1px 0 ${colors.border}`,
  },
  header: { padding: spacing.lg, paddingBottom: spacing.md },
  fill: { flex: 1 },
}));
