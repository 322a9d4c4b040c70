import manifest from '../../generated/content/manifest.json';
import bundledPack from '../../generated/content/pack.json';
import { START_TIMESTAMP } from './createTestServices';

/** A backend that answers at once. The HTTP client has its own tests. */
export function createFakeBackend() {
  const liveInfo = { usdCny: '7.2315', cnyRates: { EUR: '8' }, tempC: 24, code: 'cloudy', aqi: 68 };
  const contentPackProvider = { fetchManifest: jest.fn(async () => manifest), downloadPack: jest.fn() };
  return {
    liveInfoProvider: {
      fetchLiveInfo: jest.fn(async city => ({ ...liveInfo, city, time: new Date(START_TIMESTAMP).toISOString() })),
    },
    translator: { translateText: jest.fn(async () => 'Drinking alone under the moon') },
    contentPackProvider,
    /** Offers the bundled pack under the next version, with `tables` replaced. */
    publishPack(tables = {}) {
      const version = manifest.version + 1;
      contentPackProvider.fetchManifest.mockResolvedValue({ ...manifest, version });
      contentPackProvider.downloadPack.mockResolvedValue(
        JSON.stringify({ ...bundledPack, version, tables: { ...bundledPack.tables, ...tables } }),
      );
    },
  };
}
