/** @jest-environment node */
import { bypass, http, passthrough } from 'msw';
import { createHttpBackend } from '../src/adapters/http/createHttpBackend';
import { parseContentPack } from '../src/domain/content/parseContentPack';
import { setUpMockNetwork } from '../test/support/setUpMockNetwork';
import { startTestServer } from './testing/startTestServer';

it('is healthy with no upstream set', async () => {
  const { url } = await startTestServer({ OPEN_METEO_URL: '', FRANKFURTER_URL: '', LIBRETRANSLATE_URL: '' });

  expect((await fetch(`${url}/health`)).status).toBe(200);
});

it.each(['/v1/live-info?city=shanghai', '/v1/content/manifest', '/v1/content/packs/:version'])(
  'lets a CDN cache %s',
  async path => {
    const { url, pack } = await startTestServer();

    const response = await fetch(url + path.replace(':version', pack.manifest.version), { method: 'HEAD' });

    expect(response.headers.get('Cache-Control')).toMatch(/^public, max-age=[1-9]/);
  },
);

describe('with the client of the app', () => {
  setUpMockNetwork(
    // XMLHttpRequest has no native transport in Jest, so `fetch` carries its request to the server.
    http.get('*/v1/content/packs/:version', ({ request }) => fetch(bypass(request))),
    http.all(/^http:\/\/127\.0\.0\.1:/, passthrough),
  );

  it('delivers live info', async () => {
    const { liveInfoProvider } = createHttpBackend((await startTestServer()).url);

    expect(await liveInfoProvider.fetchLiveInfo('shanghai')).toEqual({
      city: 'shanghai',
      usdCny: '7.2315',
      cnyRates: { EUR: '8.035', JPY: '0.04821' },
      tempC: 24,
      code: 'cloudy',
      aqi: 68,
      time: '2025-05-02T08:00:00.000Z',
    });
  });

  it('delivers a translation', async () => {
    const { translator } = createHttpBackend((await startTestServer()).url);

    expect(await translator.translateText('主厨推荐')).toBe('Chef’s special');
  });

  it('delivers the pack that the manifest describes', async () => {
    const { url, pack } = await startTestServer();
    const { contentPackProvider } = createHttpBackend(url);
    const manifest = await contentPackProvider.fetchManifest();

    const json = await contentPackProvider.downloadPack(manifest, () => {});

    expect(parseContentPack(json, manifest, ['beijing'])?.version).toBe(pack.manifest.version);
  });
});
