import { mkdirSync, writeFileSync } from 'node:fs';
import type { ContentManifest } from '../src/domain/content/contentPack';
import { buildContentPack } from './content/buildContentPack';
import { ContentError } from './content/ContentError';

try {
  const pack = buildContentPack('content');
  const packJson = JSON.stringify(pack);
  const manifest: ContentManifest = {
    formatVersion: pack.formatVersion,
    version: pack.version,
    byteCount: Buffer.byteLength(packJson),
  };
  mkdirSync('generated/content', { recursive: true });
  writeFileSync('generated/content/pack.json', packJson);
  writeFileSync('generated/content/manifest.json', JSON.stringify(manifest));
} catch (error) {
  if (!(error instanceof ContentError)) {
    throw error;
  }
  console.error(error.message);
  process.exitCode = 1;
}
