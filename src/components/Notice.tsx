import Info from 'lucide-react-native/icons/info';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { radii, spacing } from '../theme/spacing';
import { tones, type Tone } from '../theme/tones';
import { useColors } from '../theme/useColors';
import { Column } from './Column';
import { Icon, type IconComponent } from './Icon';
import { Row } from './Row';
import { Text } from './Text';

interface NoticeProps {
  message: string;
  title?: string;
  icon?: IconComponent;
  tone?: Tone;
  /** Controls below the message. */
  children?: ReactNode;
}

export function Notice({ message, title, icon = Info, tone = 'warning', children }: NoticeProps) {
  const colors = useColors();
  const { background, foreground } = tones[tone];
  return (
    <Row gap="md" align="flex-start" style={[styles.notice, { backgroundColor: colors[background] }]}>
      <Icon icon={icon} color={foreground} />
      <Column flex={1} gap="xs" align="flex-start">
        {title !== undefined && (
          <Text variant="label" color={foreground}>
            {title}
          </Text>
        )}
        <Text color={foreground} style={styles.message}>
          {message}
        </Text>
        {Boolean(children) && <Column style={styles.controls}>{children}</Column>}
      </Column>
    </Row>
  );
}

const styles = StyleSheet.create({
  notice: { paddingHorizontal: spacing.lg, paddingVertical: spacing.md, borderRadius: radii.button },
  controls: { maxWidth: '100%', paddingTop: spacing.xs },
  message: { fontSize: 14, lineHeight: 20 },
});
