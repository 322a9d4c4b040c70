/** Each method resolves to whether it succeeded, and never rejects. */
export interface LinkOpener {
  /** Hands `url` to the system: the dialer, mail, a maps app or the browser. */
  openUrl(url: string): Promise<boolean>;
  /** Detects an installed app by its scheme. Not a precondition of `openUrl`. */
  canOpenUrl(url: string): Promise<boolean>;
  openInAppBrowser(url: string): Promise<boolean>;
  openAppSettings(): Promise<boolean>;
}
