import { useEffect } from 'react';
import { useStores } from './useStores';

/** Keeps the screen bright and awake while the calling `observer` is mounted and the app is in the foreground. */
export function useMaxBrightness(): void {
  const { brightnessStore, deviceStore } = useStores();
  const { isForeground } = deviceStore;
  useEffect(() => (isForeground ? brightnessStore.acquireLock() : undefined), [brightnessStore, isForeground]);
}
