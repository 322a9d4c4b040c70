import { useServices } from './useServices';
import { useShowToast } from './useShowToast';

export function useOpenAppSettings(): () => void {
  const { linkOpener } = useServices();
  const showToast = useShowToast();

  async function openAppSettings() {
    if (!(await linkOpener.openAppSettings())) {
      showToast({ kind: 'failure', message: 'Open your phone’s Settings and find Travel Survival Kit.' });
    }
  }

  return () => void openAppSettings();
}
