import Check from 'lucide-react-native/icons/check';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { createContext, useContext } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import type { Toast } from '../hooks/useShowToast';
import { createThemedStyles } from '../theme/createThemedStyles';
import { radii, spacing } from '../theme/spacing';
import { Icon } from './Icon';
import { Row } from './Row';
import { Text } from './Text';

export const CurrentToastContext = createContext<Toast | null>(null);

/** Draws the current toast. A sheet draws it again, because its native modal covers the app's views. */
export function ToastView() {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const toast = useContext(CurrentToastContext);
  return (
    toast && (
      <View style={[styles.container, { top: insets.top + spacing.sm }]}>
        <Row style={styles.toast}>
          <Icon icon={toast.kind === 'success' ? Check : CircleAlert} color="background" />
          <Text variant="label" color="background" style={styles.message}>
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
    backgroundColor: colors.text,
  },
  message: { flexShrink: 1 },
}));
