import { Suspense, useImperativeHandle, useRef } from 'react';
import { StyleSheet } from 'react-native';
import { Camera, CameraType, type CameraApi, type CodeFormat } from 'react-native-camera-kit';
import type { CameraViewProps } from '../../../services/Camera';
import { awaitWithTimeout } from '../awaitWithTimeout';

// On Android, `capture` never settles when it is called before the camera is bound.
const CAPTURE_TIMEOUT_MILLISECONDS = 8000;
const QR_READ_INTERVAL_MILLISECONDS = 500;
const CODE_FORMATS: CodeFormat[] = ['qr'];

export function CameraView({ ref, mode, isTorchOn, onQrCodeRead, onError }: CameraViewProps) {
  const cameraRef = useRef<CameraApi>(null);

  useImperativeHandle(ref, () => ({
    async capturePhoto() {
      if (!cameraRef.current) {
        throw new Error('capturePhoto was called before the camera was mounted.');
      }
      const photo = await awaitWithTimeout(cameraRef.current.capture(), CAPTURE_TIMEOUT_MILLISECONDS);
      return photo.uri;
    },
  }));

  // The library exports Camera through React.lazy.
  return (
    <Suspense>
      <Camera
        ref={cameraRef}
        style={StyleSheet.absoluteFill}
        cameraType={CameraType.Back}
        resizeMode="cover"
        focusMode="on"
        zoomMode="on"
        flashMode="off"
        torchMode={isTorchOn ? 'on' : 'off'}
        shutterPhotoSound={false}
        scanBarcode={mode === 'qr'}
        allowedBarcodeTypes={CODE_FORMATS}
        scanThrottleDelay={QR_READ_INTERVAL_MILLISECONDS}
        // On Android the value is null for a binary payload, although its type is string.
        onReadCode={event => onQrCodeRead?.(event.nativeEvent.codeStringValue ?? '')}
        onError={() => onError()}
      />
    </Suspense>
  );
}
