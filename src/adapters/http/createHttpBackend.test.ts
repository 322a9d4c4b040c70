import { http, HttpResponse } from 'msw';
import { buildLiveSnapshot } from '../../../test/support/buildLiveSnapshot';
import { setUpMockNetwork } from '../../../test/support/setUpMockNetwork';
import { createHttpBackend } from './createHttpBackend';

const network = setUpMockNetwork();
const { liveInfoProvider, contentPackProvider, translator } = createHttpBackend('https://backend.test/');
const { info } = buildLiveSnapshot();
const manifest = { formatVersion: 1, version: 2, byteCount: 100 };

const mockResponse = resolver => network.use(http.all('https://backend.test/v1/*', resolver));
const downloadPack = (onProgress = () => {}) => contentPackProvider.downloadPack(manifest, onProgress);

/** Sends one of `chunks` every `intervalMs`. The body ends after the last one only when `isComplete`. */
function buildStreamedResponse(chunks, { intervalMs = 1, isComplete = true } = {}) {
  const body = new ReadableStream({
    async start(controller) {
      for (const chunk of chunks) {
        await new Promise(resolve => setTimeout(resolve, intervalMs));
        controller.enqueue(new TextEncoder().encode(chunk));
      }
      if (isComplete) {
        controller.close();
      }
    },
  });
  // Without a Content-Length, msw buffers the body before it reports progress.
  return new HttpResponse(body, { headers: { 'Content-Type': 'application/json', 'Content-Length': '100' } });
}

async function getStateAfter(durationMs, promise) {
  let state = 'pending';
  promise.then(
    () => (state = 'resolved'),
    () => (state = 'rejected'),
  );
  await jest.advanceTimersByTimeAsync(durationMs);
  return state;
}

beforeEach(() => jest.useFakeTimers({ doNotFake: ['nextTick', 'queueMicrotask', 'setImmediate'] }));
afterEach(() => jest.useRealTimers());

describe.each([
  ['fetchLiveInfo', () => liveInfoProvider.fetchLiveInfo('shanghai')],
  ['fetchManifest', () => contentPackProvider.fetchManifest()],
  ['translateText', () => translator.translateText('主厨推荐')],
  ['downloadPack', downloadPack],
])('%s failures', (_, sendRequest) => {
  it('rejects an error status', async () => {
    mockResponse(() => HttpResponse.json({ error: 'Unavailable' }, { status: 503 }));

    await expect(sendRequest()).rejects.toThrow('status 503');
  });

  it.each([
    ['a network error', () => HttpResponse.error(), /Failed to fetch|network error/],
    ['a hotel Wi-Fi login page', () => HttpResponse.html('<h1>Sign in to continue</h1>'), /JSON|text\/html/],
  ])('rejects %s', async (_, resolver, messagePattern) => {
    mockResponse(resolver);

    await expect(sendRequest()).rejects.toThrow(messagePattern);
  });

  it.each([
    ['pending', 7_999],
    ['rejected', 8_000],
  ])('is %s after %i ms with no response', async (expected, durationMs) => {
    mockResponse(() => new Promise(() => {}));

    expect(await getStateAfter(durationMs, sendRequest())).toBe(expected);
  });

  it('times out when the body stops arriving', async () => {
    mockResponse(() => buildStreamedResponse(['{"city":'], { isComplete: false }));

    expect(await getStateAfter(8_100, sendRequest())).toBe('rejected');
  });
});

describe('fetchLiveInfo', () => {
  it.each([
    ['the required fields', {}],
    ['a null air quality', { aqi: null }],
    ['the rates of other currencies', { cnyRates: { EUR: '8.035' } }],
  ])('accepts %s', async (_, overrides) => {
    mockResponse(() => HttpResponse.json({ ...info, ...overrides }));

    expect(await liveInfoProvider.fetchLiveInfo('shanghai')).toEqual({ ...info, ...overrides });
  });

  it('reads an unfamiliar weather code as unknown', async () => {
    mockResponse(() => HttpResponse.json({ ...info, code: 'sandstorm' }));

    expect(await liveInfoProvider.fetchLiveInfo('shanghai')).toEqual({ ...info, code: 'unknown' });
  });

  it('rejects malformed JSON', async () => {
    mockResponse(() => HttpResponse.text('{"city":"shanghai",'));

    await expect(liveInfoProvider.fetchLiveInfo('shanghai')).rejects.toThrow('JSON');
  });

  it.each([
    ['usdCny', '0'],
    ['usdCny', '0.0000'],
    ['usdCny', '-7.2'],
    ['cnyRates', { EUR: '0' }],
    ['time', 'yesterday'],
    ['city', 'beijing'],
  ])('rejects a reply whose %s is %j', async (fieldName, value) => {
    mockResponse(() => HttpResponse.json({ ...info, [fieldName]: value }));

    await expect(liveInfoProvider.fetchLiveInfo('shanghai')).rejects.toThrow(fieldName);
  });
});

describe('translateText', () => {
  it('sends only the text, with no cookies', async () => {
    const requests = [];
    mockResponse(async ({ request }) => {
      requests.push({ url: request.url, credentials: request.credentials, body: await request.json() });
      return HttpResponse.json({ translation: 'Chef’s special' });
    });

    await translator.translateText('主厨推荐');

    expect(requests).toEqual([
      { url: 'https://backend.test/v1/translate', credentials: 'omit', body: { text: '主厨推荐' } },
    ]);
  });
});

describe('downloadPack', () => {
  const chunk = 'x'.repeat(30);

  it('reports progress against the size in the manifest', async () => {
    mockResponse(() => buildStreamedResponse([chunk, chunk, chunk]));
    const onProgress = jest.fn();

    await getStateAfter(100, downloadPack(onProgress));

    expect(onProgress.mock.calls.flat()).toEqual([0.3, 0.6, 0.9, 1]);
  });

  it('outlasts the timeout while data keeps arriving', async () => {
    mockResponse(() => buildStreamedResponse([chunk, chunk, chunk], { intervalMs: 7_000 }));

    expect(await getStateAfter(22_000, downloadPack())).toBe('resolved');
  });

  it('stops as soon as the body passes the size in the manifest', async () => {
    mockResponse(() => buildStreamedResponse([chunk, chunk, chunk, chunk], { isComplete: false }));

    expect(await getStateAfter(100, downloadPack())).toBe('rejected');
  });

  it('aborts the request of a download that it stops', async () => {
    mockResponse(() => buildStreamedResponse([chunk.repeat(4)], { isComplete: false }));
    const abortSpy = jest.spyOn(XMLHttpRequest.prototype, 'abort');

    await getStateAfter(100, downloadPack());

    expect(abortSpy).toHaveBeenCalledTimes(1);
  });
});
