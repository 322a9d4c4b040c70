export interface Wallet {
  en: string;
  zh: string;
}

export interface PaymentCode {
  kind: 'payment';
  raw: string;
  /** Null for a code that several wallets can pay. */
  wallet: Wallet | null;
  /** A customer code lets whoever holds it take money from its owner. */
  isCustomerCode: boolean;
  maskedText: string;
  openUrl: string | null;
}

export interface TransitCode {
  kind: 'transit';
  raw: string;
  host: string;
  openUrl: string;
}

export interface UrlCode {
  kind: 'url';
  raw: string;
  /** The host that `openUrl` reaches, in punycode if it is not ASCII. */
  host: string;
  openUrl: string;
  isSecure: boolean;
  isTableOrdering: boolean;
  /** Set when the link works only inside that app. */
  requiredApp: 'WeChat' | 'Alipay' | null;
}

export interface WifiCode {
  kind: 'wifi';
  raw: string;
  networkName: string;
  password: string | null;
}

export type QrCode =
  PaymentCode | TransitCode | UrlCode | WifiCode | { kind: 'text'; raw: string } | { kind: 'unknown'; raw: string };
