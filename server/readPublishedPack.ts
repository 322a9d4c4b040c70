import { readFileSync } from 'node:fs';
import path from 'node:path';
import { gzipSync } from 'node:zlib';
import type { City } from '../src/domain/cities/city';
import { contentManifestSchema, type ContentManifest } from '../src/domain/content/contentPack';
import { parseContentPack } from '../src/domain/content/parseContentPack';

export interface PublishedPack {
  manifest: ContentManifest;
  bytes: Buffer<ArrayBuffer>;
  gzipBytes: Buffer<ArrayBuffer>;
  cities: City[];
}

/** Reads the output of `npm run build:content`. Throws for a pack that the app would refuse as damaged. */
export function readPublishedPack(packDirectory: string): PublishedPack {
  const manifestJson = readFileSync(path.join(packDirectory, 'manifest.json'), 'utf8');
  const manifest = contentManifestSchema.parse(JSON.parse(manifestJson));
  const bytes = readFileSync(path.join(packDirectory, 'pack.json'));
  const pack = parseContentPack(bytes.toString(), manifest, []);
  if (!pack || bytes.length !== manifest.byteCount) {
    throw new Error(`${packDirectory}/pack.json is invalid or does not match its manifest. Run npm run build:content.`);
  }
  return { manifest, bytes, gzipBytes: gzipSync(bytes), cities: pack.tables.cities };
}
