import Copy from 'lucide-react-native/icons/copy';
import { useState, type ReactNode } from 'react';
import { buildDialerUrl } from '../../domain/phone/buildDialerUrl';
import { useCopyText } from '../../hooks/useCopyText';
import { useServices } from '../../hooks/useServices';
import { Button } from '../Button';
import { Card } from '../Card';
import { Sheet } from '../Sheet';
import { Text } from '../Text';

const MAX_SHORT_NUMBER_LENGTH = 5;

interface Dialer {
  dialNumber: (phoneNumber: string) => void;
  /** Render it: it shows the number when the device cannot place calls. */
  fallbackSheet: ReactNode;
}

export function useDialer(): Dialer {
  const { linkOpener } = useServices();
  const copyText = useCopyText();
  const [undialedNumber, setUndialedNumber] = useState<string | null>(null);

  async function openDialer(phoneNumber: string) {
    if (!(await linkOpener.openUrl(buildDialerUrl(phoneNumber)))) {
      setUndialedNumber(phoneNumber);
    }
  }

  function copyNumber(phoneNumber: string) {
    copyText(phoneNumber);
    setUndialedNumber(null);
  }

  return {
    dialNumber: phoneNumber => void openDialer(phoneNumber),
    fallbackSheet: undialedNumber !== null && (
      <Sheet title="Call this number" onClose={() => setUndialedNumber(null)}>
        <Text color="textSecondary">The call did not start on this device. Dial it on any phone nearby.</Text>
        <Card>
          <Text
            selectable
            variant={undialedNumber.length > MAX_SHORT_NUMBER_LENGTH ? 'title' : 'display'}
            align="center"
          >
            {undialedNumber}
          </Text>
        </Card>
        <Button label="Copy number" icon={Copy} onPress={() => copyNumber(undialedNumber)} />
      </Sheet>
    ),
  };
}
