import ScanText from 'lucide-react-native/icons/scan-text';
import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { Column } from '../../../components/Column';
import { Row } from '../../../components/Row';
import { Tag } from '../../../components/Tag';
import { Text } from '../../../components/Text';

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
          <Tag label={String(index + 1)} tone="primary" />
          <Column flex={1}>
            <Text>{step}</Text>
          </Column>
        </Row>
      ))}
      <Button label="Go to Menu Scan" icon={ScanText} tone="primary" isCompact onPress={onScanMenu} />
    </Card>
  );
}
