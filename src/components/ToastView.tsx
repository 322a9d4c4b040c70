import Check from 'lucide-react-native/icons/check';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { createContext, useContext } from 'react';
import { Keyboard, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import type { Toast } from '../hooks/useShowToast';
import { createThemedStyles } from '../theme/createThemedStyles';
import { radii, spacing } from '../theme/spacing';
import { Icon } from './Icon';
import { Row } from './Row';
import { Text } from './Text';
import { TOP_BAR_HEIGHT } from './TopBar';

const MAX_FOOTER_HEIGHT = 104;

export const CurrentToastContext = createContext<Toast | null>(null);

/** Draws the current toast. A sheet draws it again, because its native modal covers the app's views. */
export function ToastView() {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const toast = useContext(CurrentToastContext);
  // Above the footer or tab bar, where it hides neither Back nor the primary action. The keyboard would cover it there.
  const position = Keyboard.isVisible()
    ? { top: insets.top + TOP_BAR_HEIGHT }
    : { bottom: insets.bottom + MAX_FOOTER_HEIGHT };
  return (
    toast && (
      <View style={[styles.container, position]}>
        <Row style={styles.toast}>
          <Icon icon={toast.kind === 'success' ? Check : CircleAlert} color="onFill" />
          <Text variant="label" color="onFill" style={styles.message}>
            {toast.message}
          </Text>
        </Row>
      </View>
    )
  );
}

const useStyles = createThemedStyles(colors => ({
  container: { position: 'absolute', left: spacing.lg, right: spacing.lg, alignItems: 'center', pointerEvents: 'none' },
  toast: {
    maxWidth: '100%',
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderRadius: radii.button,
    borderWidth: 1,
    borderColor: colors.outline,
    // Dark in both schemes, because it also shows over cards, which are always white.
    backgroundColor: colors.sky,
  },
  message: { flexShrink: 1 },
}));
