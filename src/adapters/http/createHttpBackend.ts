import { z } from 'zod';
import { contentManifestSchema } from '../../domain/content/contentPack';
import { liveInfoSchema } from '../../domain/liveInfo/liveInfo';
import { translationRequestSchema, translationResponseSchema } from '../../domain/translation/translation';
import type { Backend } from '../../services/Backend';
import { downloadJsonText } from './downloadJsonText';
import { fetchJson } from './fetchJson';

export function createHttpBackend(backendUrl: string): Backend {
  const apiUrl = `${backendUrl.trim().replace(/\/+$/, '')}/v1`;
  return {
    liveInfoProvider: {
      async fetchLiveInfo(cityId) {
        const body = await fetchJson(`${apiUrl}/live-info?city=${encodeURIComponent(cityId)}`);
        // A CDN that ignores the query string answers with another city.
        return liveInfoSchema.extend({ city: z.literal(cityId) }).parse(body);
      },
    },
    contentPackProvider: {
      async fetchManifest() {
        return contentManifestSchema.parse(await fetchJson(`${apiUrl}/content/manifest`));
      },
      downloadPack({ version, byteCount }, onProgress) {
        return downloadJsonText(`${apiUrl}/content/packs/${version}`, byteCount, onProgress);
      },
    },
    translator: {
      async translateText(text) {
        const body = await fetchJson(`${apiUrl}/translate`, {
          method: 'POST',
          headers: { 'Content-Type': 'application/json' },
          body: JSON.stringify(translationRequestSchema.parse({ text })),
        });
        return translationResponseSchema.parse(body).translation;
      },
    },
  };
}
