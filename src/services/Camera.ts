import type { Ref } from 'react';

export interface CameraPermission {
  /** Never shows the system prompt. */
  isGranted(): Promise<boolean>;
  /** Shows the system prompt if the system still allows it, and resolves to whether access is granted. */
  requestAccess(): Promise<boolean>;
}

export interface CameraHandle {
  /** Resolves to the URI of a temporary image file. Rejects on failure or timeout. */
  capturePhoto(): Promise<string>;
}

/** The view fills its parent. It cannot be re-attached, so mount it only while its screen is focused. */
export interface CameraViewProps {
  ref: Ref<CameraHandle>;
  mode: 'menu' | 'qr';
  isTorchOn: boolean;
  /** Called in `qr` mode, repeatedly while a code is in view. */
  onQrCodeRead?: (payload: string) => void;
  /** Called when the camera cannot start. */
  onError: () => void;
}
