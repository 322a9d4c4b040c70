import { useEffect, useRef, useState, type RefObject } from 'react';
import { useServices } from '../../hooks/useServices';
import type { CameraHandle } from '../../services/Camera';

export interface Camera {
  status: 'checking' | 'ready' | 'denied' | 'failed';
  handleRef: RefObject<CameraHandle | null>;
  isTorchOn: boolean;
  toggleTorch: () => void;
  reportFailure: () => void;
  restartCamera: () => void;
}

/** Asks for camera access, and checks again when the user comes back from the system's settings. */
export function useCamera(): Camera {
  const { cameraPermission, foregroundEvents } = useServices();
  const handleRef = useRef<CameraHandle>(null);
  const [status, setStatus] = useState<Camera['status']>('checking');
  const [isTorchOn, setIsTorchOn] = useState(false);

  useEffect(() => {
    function applyPermission(permission: Promise<boolean>) {
      permission.then(
        isGranted => setStatus(isGranted ? 'ready' : 'denied'),
        () => setStatus('failed'),
      );
    }
    applyPermission(cameraPermission.requestAccess());
    return foregroundEvents.subscribe(isForeground => {
      if (isForeground) {
        applyPermission(cameraPermission.isGranted());
      }
    });
  }, [cameraPermission, foregroundEvents]);

  return {
    status,
    handleRef,
    isTorchOn,
    toggleTorch: () => setIsTorchOn(!isTorchOn),
    reportFailure: () => setStatus('failed'),
    restartCamera: () => setStatus('ready'),
  };
}
