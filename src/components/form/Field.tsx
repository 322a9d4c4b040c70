import CircleAlert from 'lucide-react-native/icons/circle-alert';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { spacing } from '../../theme/spacing';
import { Icon } from '../Icon';
import { Row } from '../Row';
import { Text } from '../Text';

export interface FieldProps {
  label: string;
  hint?: string;
  error?: string;
}

/** The label above a control, and its hint and error below. */
export function Field({ label, hint, error, children }: FieldProps & { children: ReactNode }) {
  useAnnouncement(error);
  return (
    <View style={styles.field}>
      <Text variant="label" style={styles.inset}>
        {label}
      </Text>
      {children}
      {error !== undefined && (
        <Row gap="xs" align="flex-start" style={styles.inset}>
          <Icon icon={CircleAlert} color="warning" size={17} />
          <Text role="alert" variant="caption" color="warning" style={styles.error}>
            {error}
          </Text>
        </Row>
      )}
      {hint !== undefined && (
        <Text variant="caption" color="textSecondary" style={styles.inset}>
          {hint}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: 6, paddingTop: spacing.xs },
  inset: { paddingHorizontal: spacing.xs },
  error: { flex: 1 },
});
