import ScanText from 'lucide-react-native/icons/scan-text';
import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { Column } from '../../../components/Column';
import { Row } from '../../../components/Row';
import { Text } from '../../../components/Text';
import { spacing } from '../../../theme/spacing';

/** How to bring a menu that opens only in another app into Menu Scan. */
export function ScreenshotRoute({ appName, onScanMenu }: { appName: string; onScanMenu: () => void }) {
  const steps = [
    `Scan the code with ${appName}.`,
    'Take screenshots as you scroll the menu.',
    'Come back to Menu Scan and tap Photos.',
  ];
  return (
    <Card>
      {steps.map((step, index) => (
        <Row key={step} gap="md">
          <Text variant="heading" color="primary" align="center" style={{ minWidth: spacing.xl }}>
            {index + 1}
          </Text>
          <Column flex={1}>
            <Text>{step}</Text>
          </Column>
        </Row>
      ))}
      <Button label="Go to Menu Scan" icon={ScanText} tone="primary" isCompact onPress={onScanMenu} />
    </Card>
  );
}
