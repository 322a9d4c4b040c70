import { useServices } from './useServices';
import { useShowToast } from './useShowToast';

/** Opens a URL in the in-app browser, and reports a failure. */
export function useOpenWebPage(): (url: string) => void {
  const { linkOpener } = useServices();
  const showToast = useShowToast();

  async function openWebPage(url: string) {
    if (!(await linkOpener.openInAppBrowser(url))) {
      showToast({ kind: 'failure', message: 'The page did not open. Check that this phone has a web browser.' });
    }
  }

  return url => void openWebPage(url);
}
