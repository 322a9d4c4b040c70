import Check from 'lucide-react-native/icons/check';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { useEffect, useState, type ReactNode } from 'react';
import { AccessibilityInfo, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { ShowToastContext, type Toast } from '../hooks/useShowToast';
import { createThemedStyles } from '../theme/createThemedStyles';
import { radii, spacing } from '../theme/spacing';
import { Icon } from './Icon';
import { Row } from './Row';
import { Text } from './Text';

const DURATIONS_MS = { success: 2000, failure: 6000 };

export function ToastProvider({ children }: { children: ReactNode }) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const [toast, setToast] = useState<Toast | null>(null);

  useEffect(() => {
    if (!toast) {
      return;
    }
    AccessibilityInfo.announceForAccessibility(toast.message);
    const timer = setTimeout(() => setToast(null), DURATIONS_MS[toast.kind]);
    return () => clearTimeout(timer);
  }, [toast]);

  return (
    <ShowToastContext value={setToast}>
      {children}
      {toast && (
        <View style={[styles.container, { top: insets.top + spacing.sm }]}>
          <Row style={styles.toast}>
            <Icon icon={toast.kind === 'success' ? Check : CircleAlert} color="background" />
            <Text variant="label" color="background" style={styles.message}>
              {toast.message}
            </Text>
          </Row>
        </View>
      )}
    </ShowToastContext>
  );
}

const useStyles = createThemedStyles(colors => ({
  container: { position: 'absolute', left: spacing.lg, right: spacing.lg, alignItems: 'center', pointerEvents: 'none' },
  toast: {
    maxWidth: '100%',
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderRadius: radii.button,
    backgroundColor: colors.text,
  },
  message: { flexShrink: 1 },
}));
