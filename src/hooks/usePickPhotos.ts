import type { PhotoPickerOptions } from '../services/PhotoPicker';
import { useServices } from './useServices';
import { useShowToast } from './useShowToast';

const FAILURE_MESSAGES = {
  denied: 'Photo access is off. Allow it in your phone’s Settings.',
  failed: 'That photo did not open. If it is stored in the cloud, download it first.',
};

interface PickOptions {
  purpose?: PhotoPickerOptions['purpose'];
  /** Replaces the message that photo access is off. */
  onDenied?: () => void;
}

/** The returned function resolves to no photos when the user cancels, or after it has reported a failure. */
export function usePickPhotos(): (maxCount: number, options?: PickOptions) => Promise<string[]> {
  const { photoPicker } = useServices();
  const showToast = useShowToast();
  return async (maxCount, { purpose = 'recognition', onDenied } = {}) => {
    const result = await photoPicker.pickPhotos({ maxCount, purpose });
    if (result.status === 'picked') {
      return result.photoUris;
    }
    if (result.status === 'denied' && onDenied) {
      onDenied();
    } else if (result.status !== 'cancelled') {
      showToast({ kind: 'failure', message: FAILURE_MESSAGES[result.status] });
    }
    return [];
  };
}
