export interface BuildSettings {
  appVersion: string;
  platform: 'ios' | 'android';
  /** Affiliate IDs by setting name. An empty ID leaves its links without an affiliate parameter. */
  partnerIds: Readonly<Record<string, string>>;
}
