// eslint-disable-next-line @typescript-eslint/triple-slash-reference -- ambient declarations cannot be imported
/// <reference path="./punycode.d.ts" />
import { toASCII } from 'punycode/punycode.js';
import { URL } from 'react-native-url-polyfill';

export interface WebLink {
  /** Lower-case ASCII with no trailing dot. */
  host: string;
  path: string;
  url: string;
  isSecure: boolean;
}

const MAX_DNS_NAME_LENGTH = 254;

/** Returns null unless `text` is one http(s) URL. */
export function parseWebLink(text: string): WebLink | null {
  const url = /^https?:\/\/[^\r\n]+$/i.test(text) ? URL.parse(text) : null;
  if (url === null || url.hostname.length > MAX_DNS_NAME_LENGTH) {
    return null;
  }
  // The polyfill omits IDNA, so the host is mapped here as a browser maps it.
  const host = toASCII(url.hostname.normalize('NFKC').toLowerCase()).replace(/\.$/, '');
  url.hostname = host;
  // The setter ignores or truncates an invalid host. The host shown must be the host opened.
  if (url.hostname !== host) {
    return null;
  }
  url.username = '';
  url.password = '';
  return { host, path: url.pathname, url: url.href, isSecure: url.protocol === 'https:' };
}

export function isInDomain(host: string, domain: string): boolean {
  return host === domain || host.endsWith(`.${domain}`);
}
