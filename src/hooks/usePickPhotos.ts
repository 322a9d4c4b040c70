import { useServices } from './useServices';
import { useShowToast } from './useShowToast';

const FAILURE_MESSAGES = {
  denied: 'Photo access is off. Allow it in your phone’s Settings.',
  failed: 'That photo did not open. If it is stored in the cloud, download it first.',
};

/** Picks photos to recognise. Resolves to none when the user cancels, or after reporting a failure. */
export function usePickPhotos(): (maxCount: number) => Promise<string[]> {
  const { photoPicker } = useServices();
  const showToast = useShowToast();
  return async maxCount => {
    const result = await photoPicker.pickPhotos({ maxCount, purpose: 'recognition' });
    if (result.status === 'picked') {
      return result.photoUris;
    }
    if (result.status !== 'cancelled') {
      showToast({ kind: 'failure', message: FAILURE_MESSAGES[result.status] });
    }
    return [];
  };
}
