import type { LinkOpener } from '../../src/services/LinkOpener';

/** Behaves as a device with a browser and no other app, so calls and mail show their fallbacks. */
export const browserLinkOpener: LinkOpener = {
  openUrl: openWebPage,
  openInAppBrowser: openWebPage,
  canOpenUrl: async () => false,
  openAppSettings: async () => false,
};

async function openWebPage(url: string): Promise<boolean> {
  const isWebPage = /^https?:/i.test(url);
  if (isWebPage) {
    window.open(url, '_blank', 'noopener');
  }
  return isWebPage;
}
