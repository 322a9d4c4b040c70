import Check from 'lucide-react-native/icons/check';
import ClipboardPaste from 'lucide-react-native/icons/clipboard-paste';
import ImageIcon from 'lucide-react-native/icons/image';
import { useState } from 'react';
import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { LoadingState } from '../../../components/LoadingState';
import { Notice } from '../../../components/Notice';
import { Text } from '../../../components/Text';
import type { AddressFormValues } from '../../../domain/addresses/addressForm';
import { joinRecognizedLines } from '../../../domain/addresses/joinRecognizedLines';
import { parseBooking } from '../../../domain/addresses/parseBooking';
import { usePickPhotos } from '../../../hooks/usePickPhotos';
import { useServices } from '../../../hooks/useServices';

type ImportState = { status: 'closed' | 'open' | 'reading' | 'imported' } | { status: 'failed'; message: string };

interface BookingImportProps {
  isInitiallyOpen: boolean;
  onImport: (values: Partial<AddressFormValues>) => void;
}

/** Reads a booking from the clipboard or a screenshot. */
export function BookingImport({ isInitiallyOpen, onImport }: BookingImportProps) {
  const { clipboard, textRecognizer } = useServices();
  const pickPhotos = usePickPhotos();
  const [state, setState] = useState<ImportState>({ status: isInitiallyOpen ? 'open' : 'closed' });
  const reportFailure = (message: string) => setState({ status: 'failed', message });

  function importText(text: string) {
    const result = parseBooking(text);
    if (result.status === 'found') {
      onImport(result.values);
      setState({ status: 'imported' });
    } else if (result.status === 'tooLong') {
      reportFailure(`That is over ${result.maxLength} characters. Copy just the part with the address.`);
    } else {
      reportFailure('No address found there. In your booking, look for the address in Chinese and copy that part.');
    }
  }

  function importClipboard() {
    clipboard
      .readText()
      .then(importText, () => reportFailure('The copied text could not be read. Paste it into a field below.'));
  }

  async function importScreenshot() {
    const [photoUri] = await pickPhotos(1);
    if (photoUri === undefined) {
      return;
    }
    setState({ status: 'reading' });
    const result = await textRecognizer.recognizeLines(photoUri).catch(() => null);
    if (result?.status === 'recognized') {
      importText(joinRecognizedLines(result.page.lines));
    } else {
      reportFailure('That screenshot could not be read. Try another, or copy the text instead.');
    }
  }

  switch (state.status) {
    case 'closed':
      return (
        <Button
          label="Paste from a booking"
          icon={ClipboardPaste}
          tone="primary"
          onPress={() => setState({ status: 'open' })}
        />
      );
    case 'reading':
      return <LoadingState message="Reading the screenshot" />;
    case 'imported':
      return (
        <Notice
          icon={Check}
          tone="primary"
          title="Filled in from your booking"
          message="Compare each line with the booking, then save."
        >
          <Button label="Try another" tone="surface" isCompact onPress={() => setState({ status: 'open' })} />
        </Notice>
      );
    default:
      return (
        <Card>
          <Text color="textSecondary">
            Copy your booking confirmation, or take a screenshot of it. It is read on this phone.
          </Text>
          {state.status === 'failed' && <Notice message={state.message} />}
          <Button label="Paste copied text" icon={ClipboardPaste} tone="primary" onPress={importClipboard} />
          <Button label="Pick a screenshot" icon={ImageIcon} tone="primary" onPress={() => void importScreenshot()} />
        </Card>
      );
  }
}
