import { URL } from 'whatwg-url-minimum';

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
  url.hostname = url.hostname.replace(/\.$/, '');
  url.username = '';
  url.password = '';
  return { host: url.hostname, path: url.pathname, url: url.href, isSecure: url.protocol === 'https:' };
}

export function isInDomain(host: string, domain: string): boolean {
  return host === domain || host.endsWith(`.${domain}`);
}
