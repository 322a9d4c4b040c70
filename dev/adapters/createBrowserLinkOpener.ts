import type { LinkOpener } from '../../src/services/LinkOpener';

/** Behaves as a device with a browser and no other app, so calls, mail and offline maps show their fallbacks. */
export function createBrowserLinkOpener(isOnline: boolean): LinkOpener {
  async function openWebPage(url: string): Promise<boolean> {
    const canOpen = isOnline && /^https?:/i.test(url);
    if (canOpen) {
      window.open(url, '_blank', 'noopener');
    }
    return canOpen;
  }

  return {
    openUrl: openWebPage,
    openInAppBrowser: openWebPage,
    canOpenUrl: async () => false,
    openAppSettings: async () => false,
  };
}
