import { useEffect, useEffectEvent, useImperativeHandle, type ComponentType } from 'react';
import type { CameraViewProps } from '../../src/services/Camera';
import menuUrl from '../samples/menu.jpg';
import qrCodeUrl from '../samples/qr-code.png';

const QR_READ_DELAY_MS = 1200;

/** A camera that always sees the sample menu or, in QR mode, a code that holds `qrPayload`. */
export function createSampleCameraView(qrPayload: string): ComponentType<CameraViewProps> {
  return function SampleCameraView({ ref, mode, isTorchOn, onQrCodeRead }) {
    useImperativeHandle(ref, () => ({ capturePhoto: () => Promise.resolve(menuUrl) }));
    const reportQrCode = useEffectEvent(() => qrPayload !== 'none' && onQrCodeRead?.(qrPayload));
    useEffect(() => {
      const timer = setTimeout(reportQrCode, QR_READ_DELAY_MS);
      return () => clearTimeout(timer);
    }, []);

    return (
      <div style={{ height: '100%', background: '#33241a', filter: isTorchOn ? 'brightness(1.2)' : undefined }}>
        <img
          alt="Simulated camera"
          src={mode === 'menu' ? menuUrl : qrCodeUrl}
          style={{ width: '100%', height: '82%', objectFit: mode === 'menu' ? 'contain' : 'none' }}
        />
      </div>
    );
  };
}
