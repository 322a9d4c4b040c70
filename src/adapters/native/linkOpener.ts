import { Linking } from 'react-native';
import { InAppBrowser, type InAppBrowserOptions } from 'react-native-inappbrowser-reborn';
import type { LinkOpener } from '../../services/LinkOpener';

const BROWSER_OPTIONS: InAppBrowserOptions = {
  animated: true,
  modalEnabled: true,
  dismissButtonStyle: 'close',
  // Otherwise Android closes the page when the user switches apps, as they do to read a verification code.
  showInRecents: true,
};

export const linkOpener: LinkOpener = {
  openUrl: url => reportSuccess(() => Linking.openURL(url)),
  canOpenUrl: url => reportSuccess(() => Linking.canOpenURL(url)),
  openInAppBrowser: url => reportSuccess(() => openBrowser(url)),
  openAppSettings: () => reportSuccess(() => Linking.openSettings()),
};

async function openBrowser(url: string): Promise<unknown> {
  // Unavailable on an Android phone with no browser that supports Custom Tabs.
  return (await InAppBrowser.isAvailable()) ? InAppBrowser.open(url, BROWSER_OPTIONS) : Linking.openURL(url);
}

/** Linking reports a failure by throwing, by rejecting, or by resolving to `false`. */
async function reportSuccess(action: () => Promise<unknown>): Promise<boolean> {
  try {
    return (await action()) !== false;
  } catch {
    return false;
  }
}
