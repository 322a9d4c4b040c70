import { useNavigation } from '@react-navigation/native';
import { useEffect, useRef, useState } from 'react';
import { MAX_PAGE_COUNT, type PhotoFailureReason } from '../../domain/menuScan/menuScan';
import { usePickPhotos } from '../../hooks/usePickPhotos';
import { useServices } from '../../hooks/useServices';
import { useStores } from '../../hooks/useStores';
import type { StackNavigation } from '../routes';
import type { Camera } from './useCamera';

export type ScanFailureReason = PhotoFailureReason | 'captureFailed' | 'saveFailed';

export type MenuScannerState =
  | { status: 'idle' }
  | { status: 'reading'; photoIndex: number; photoCount: number }
  | { status: 'failed'; reason: ScanFailureReason };

interface MenuScanner {
  state: MenuScannerState;
  scanCameraPhoto: () => void;
  scanLibraryPhotos: () => void;
  cancelScan: () => void;
}

/** Takes photos through recognition, and opens the result. */
export function useMenuScanner(camera: Camera, existingScanId: string | undefined): MenuScanner {
  const navigation = useNavigation<StackNavigation>();
  const { haptics } = useServices();
  const { menuScanStore } = useStores();
  const pickPhotos = usePickPhotos();
  const [state, setState] = useState<MenuScannerState>({ status: 'idle' });
  const controllerRef = useRef<AbortController>(null);
  useEffect(() => () => controllerRef.current?.abort(), []);

  /** Aborts any earlier attempt, so a double tap saves one scan. */
  function startAttempt(): AbortSignal {
    controllerRef.current?.abort();
    controllerRef.current = new AbortController();
    return controllerRef.current.signal;
  }

  async function scanPhotos(photoUris: readonly string[], signal: AbortSignal) {
    try {
      const { scanId, failures } = await menuScanStore.scanPhotos(photoUris, {
        scanId: existingScanId,
        signal,
        onProgress: photoIndex => setState({ status: 'reading', photoIndex, photoCount: photoUris.length }),
      });
      if (scanId !== null) {
        setState({ status: 'idle' });
        // Returns to the result that "Add page" came from, or else takes the camera's place in the stack.
        navigation.popTo('MenuResult', { scanId, failures });
      } else if (failures[0]) {
        setState({ status: 'failed', reason: failures[0].reason });
      }
    } catch {
      if (!signal.aborted) {
        setState({ status: 'failed', reason: 'saveFailed' });
      }
    }
  }

  async function scanCameraPhoto() {
    const signal = startAttempt();
    haptics.playEffect('capture');
    setState({ status: 'reading', photoIndex: 0, photoCount: 1 });
    const photoUri = await camera.handleRef.current?.capturePhoto().catch(() => undefined);
    if (signal.aborted) {
      return;
    }
    if (photoUri === undefined) {
      setState({ status: 'failed', reason: 'captureFailed' });
    } else {
      await scanPhotos([photoUri], signal);
    }
  }

  async function scanLibraryPhotos() {
    const photoUris = await pickPhotos(MAX_PAGE_COUNT);
    if (photoUris.length > 0) {
      await scanPhotos(photoUris, startAttempt());
    }
  }

  return {
    state,
    scanCameraPhoto: () => void scanCameraPhoto(),
    scanLibraryPhotos: () => void scanLibraryPhotos(),
    cancelScan: () => {
      controllerRef.current?.abort();
      setState({ status: 'idle' });
    },
  };
}
