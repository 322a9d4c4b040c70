import CircleQuestionMark from 'lucide-react-native/icons/circle-question-mark';
import ImageIcon from 'lucide-react-native/icons/image';
import type { ReactNode } from 'react';
import { IconButton } from '../../../components/IconButton';
import { Row } from '../../../components/Row';
import { Sheet } from '../../../components/Sheet';
import { Text } from '../../../components/Text';
import { CameraLayout } from '../CameraLayout';
import type { Camera } from '../useCamera';
import { QrResultSheet } from './QrResultSheet';
import { ScreenshotRoute } from './ScreenshotRoute';
import { useQrScanner } from './useQrScanner';

interface QrScannerProps {
  camera: Camera;
  modeSwitch: ReactNode;
  onScanMenu: () => void;
}

export function QrScanner({ camera, modeSwitch, onScanMenu }: QrScannerProps) {
  const { state, acceptLivePayload, scanLibraryPhoto, showHelp, resumeScanning } = useQrScanner();
  return (
    <>
      <CameraLayout camera={camera} mode="qr" onQrCodeRead={acceptLivePayload} onPickPhoto={scanLibraryPhoto}>
        {modeSwitch}
        <Row justify="space-evenly">
          <IconButton icon={ImageIcon} label="Photos" tone="onFill" isLabelVisible onPress={scanLibraryPhoto} />
          <IconButton icon={CircleQuestionMark} label="Not scanning?" tone="onFill" isLabelVisible onPress={showHelp} />
        </Row>
      </CameraLayout>
      {state.status === 'decoded' && (
        <QrResultSheet codes={state.codes} onScanMenu={onScanMenu} onClose={resumeScanning} />
      )}
      {state.status === 'undecoded' && (
        <Sheet title="No QR code found" onClose={resumeScanning}>
          <Text color="textSecondary">
            Move closer and avoid glare. A round code is a WeChat mini-program, which only WeChat can read. If it is a
            menu:
          </Text>
          <ScreenshotRoute appName="WeChat" onScanMenu={onScanMenu} />
        </Sheet>
      )}
    </>
  );
}
