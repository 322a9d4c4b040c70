import { ActivityIndicator } from 'react-native';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { ProgressBar } from '../../components/ProgressBar';
import { Row } from '../../components/Row';
import { Sheet } from '../../components/Sheet';
import { Text } from '../../components/Text';
import { MAX_PAGE_COUNT } from '../../domain/menuScan/menuScan';
import { useColors } from '../../theme/useColors';
import type { MenuScannerState, ScanFailureReason } from './useMenuScanner';

const FAILURE_TEXTS: Record<ScanFailureReason, { title: string; message: string }> = {
  noText: {
    title: 'No text found',
    message: 'Nothing was checked for allergens. Move closer, hold steady, and use the torch in dim light.',
  },
  unreadableFile: {
    title: 'That file did not open',
    message: 'It may be damaged, or not a photo. Take a screenshot of it and pick that instead.',
  },
  recognizerFailed: {
    title: 'The text reader stopped',
    message: 'Nothing was checked for allergens. Try again, and restart the app if it keeps happening.',
  },
  pageLimit: {
    title: 'This scan is full',
    message: `A scan holds up to ${MAX_PAGE_COUNT} pages. Start a new scan for the rest of the menu.`,
  },
  captureFailed: { title: 'The photo was not taken', message: 'Wait for the picture to appear, then try again.' },
  saveFailed: { title: 'The scan was not saved', message: 'Check your phone’s free space, then try again.' },
};

export function ScanStatusSheet({ state, onClose }: { state: MenuScannerState; onClose: () => void }) {
  const colors = useColors();
  switch (state.status) {
    case 'idle':
      return null;
    case 'reading':
      return (
        <Sheet title="Reading the menu" onClose={onClose}>
          <Card>
            <Row gap="md">
              <ActivityIndicator aria-label="Reading" color={colors.primary} />
              <Text variant="rowText">{`Photo ${state.photoIndex + 1} of ${state.photoCount}`}</Text>
            </Row>
            {state.photoCount > 1 && <ProgressBar label="Photos read" fraction={state.photoIndex / state.photoCount} />}
          </Card>
          <Button label="Cancel" tone="muted" onPress={onClose} />
        </Sheet>
      );
    case 'failed':
      return (
        <Sheet title={FAILURE_TEXTS[state.reason].title} onClose={onClose}>
          <Text color="textSecondary">{FAILURE_TEXTS[state.reason].message}</Text>
          <Button label="Try again" onPress={onClose} />
        </Sheet>
      );
  }
}
