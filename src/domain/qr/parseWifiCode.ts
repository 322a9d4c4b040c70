import type { WifiCode } from './qrCode';

const PREFIX = /^wifi:/i;
const FIELDS = /(?:\\.|[^;])+/g;
const ESCAPED_CHARACTERS = /\\([\\;,:"])/g;

/** Reads `WIFI:T:WPA;S:name;P:password;;` with its fields in any order. Returns null without a network name. */
export function parseWifiCode(text: string): Omit<WifiCode, 'kind' | 'raw'> | null {
  if (!PREFIX.test(text)) {
    return null;
  }
  const fields = (text.replace(PREFIX, '').match(FIELDS) ?? []).map(field => field.trimStart());
  const networkName = getFieldValue(fields, 'S:');
  if (networkName === '') {
    return null;
  }
  const password = getFieldValue(fields, 'P:');
  const isOpen = password === '' || getFieldValue(fields, 'T:').toLowerCase() === 'nopass';
  return { networkName, password: isOpen ? null : password };
}

function getFieldValue(fields: readonly string[], key: string): string {
  const value = fields.find(field => field.slice(0, key.length).toUpperCase() === key)?.slice(key.length) ?? '';
  // Unescaped quotes enclose a value and are not part of it.
  return value.replace(/^"(.+)"$/, '$1').replace(ESCAPED_CHARACTERS, '$1');
}
