import { CONTENT_FORMAT_VERSION, type ContentManifest } from './contentPack';

/** A pack is parsed whole, in memory. */
export const MAX_PACK_BYTE_COUNT = 20_000_000;

export type ManifestStatus = 'available' | 'upToDate' | 'older' | 'newerFormat' | 'oversized';

/** Only an `available` pack is downloaded. `older` covers an older format too. */
export function checkManifest(manifest: ContentManifest, installedVersion: number): ManifestStatus {
  if (manifest.formatVersion > CONTENT_FORMAT_VERSION) {
    return 'newerFormat';
  }
  if (manifest.formatVersion < CONTENT_FORMAT_VERSION || manifest.version < installedVersion) {
    return 'older';
  }
  if (manifest.version === installedVersion) {
    return 'upToDate';
  }
  return manifest.byteCount > MAX_PACK_BYTE_COUNT ? 'oversized' : 'available';
}
