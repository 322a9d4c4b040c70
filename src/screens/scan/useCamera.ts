import { useEffect, useRef, useState, type RefObject } from 'react';
import { useServices } from '../../hooks/useServices';
import type { CameraHandle } from '../../services/Camera';

export interface Camera {
  status: 'checking' | 'ready' | 'denied' | 'failed';
  handleRef: RefObject<CameraHandle | null>;
  reportFailure: () => void;
  restartCamera: () => void;
}

/** Asks for camera access, and checks again when the user comes back from the system's settings. */
export function useCamera(): Camera {
  const { cameraPermission, foregroundEvents } = useServices();
  const handleRef = useRef<CameraHandle>(null);
  const [status, setStatus] = useState<Camera['status']>('checking');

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

  return { status, handleRef, reportFailure: () => setStatus('failed'), restartCamera: () => setStatus('ready') };
}
