import { checkManifest, MAX_PACK_BYTE_COUNT } from './checkManifest';
import { CONTENT_FORMAT_VERSION } from './contentPack';

it.each([
  ['available', {}],
  ['upToDate', { version: 5 }],
  ['older', { version: 4 }],
  ['older', { formatVersion: CONTENT_FORMAT_VERSION - 1 }],
  ['newerFormat', { formatVersion: CONTENT_FORMAT_VERSION + 1 }],
  ['oversized', { byteCount: MAX_PACK_BYTE_COUNT + 1 }],
])('returns %s for %j when version 5 is installed', (expected, overrides) => {
  const manifest = { formatVersion: CONTENT_FORMAT_VERSION, version: 6, byteCount: MAX_PACK_BYTE_COUNT, ...overrides };

  expect(checkManifest(manifest, 5)).toBe(expected);
});
