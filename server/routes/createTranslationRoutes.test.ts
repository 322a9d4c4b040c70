/** @jest-environment node */
import { startTestServer } from '../testing/startTestServer';

async function postTranslation(url, { body = '{"text":"主厨推荐"}', forwardedFor = 'client' } = {}) {
  const headers = { 'Content-Type': 'application/json', 'X-Forwarded-For': forwardedFor };
  const response = await fetch(`${url}/v1/translate`, { method: 'POST', headers, body });
  return { status: response.status, body: await response.json() };
}

async function countAcceptedRequests(url, requestCount, getForwardedFor) {
  let acceptedCount = 0;
  for (let index = 0; index < requestCount; index++) {
    const { status } = await postTranslation(url, { forwardedFor: getForwardedFor(index) });
    acceptedCount += status === 429 ? 0 : 1;
  }
  return acceptedCount;
}

it('sends LibreTranslate the text, the languages and the API key', async () => {
  const { url, upstream } = await startTestServer({ LIBRETRANSLATE_API_KEY: 'test-key' });

  await postTranslation(url);

  expect(JSON.parse(upstream.listRequests('/translate')[0].body)).toEqual({
    q: '主厨推荐',
    source: 'zh',
    target: 'en',
    format: 'text',
    api_key: 'test-key',
  });
});

it('answers 503 and names LIBRETRANSLATE_URL when it is not set', async () => {
  const { url } = await startTestServer({ LIBRETRANSLATE_URL: '' });

  expect(await postTranslation(url)).toEqual({ status: 503, body: { error: 'LIBRETRANSLATE_URL is not set.' } });
});

it.each([
  [200, '200 characters', JSON.stringify({ text: '𰻞'.repeat(200) })],
  [400, '201 characters', JSON.stringify({ text: '面'.repeat(201) })],
  [400, 'blank text', '{"text":" "}'],
  [400, 'malformed JSON', '{"text":'],
  [413, 'an oversized body', JSON.stringify({ text: '面', padding: 'x'.repeat(5000) })],
])('answers %i for %s', async (status, _, body) => {
  const { url } = await startTestServer();

  expect(await postTranslation(url, { body })).toMatchObject({ status });
});

it('logs an upstream failure without the text or the address', async () => {
  const { url, upstream, logLines } = await startTestServer();
  upstream.handlers['/translate'] = () => Response.json({ error: 'Cannot translate 主厨推荐' }, { status: 500 });

  await postTranslation(url);

  expect(logLines).toEqual(['LibreTranslate responded with status 500.']);
});

describe('rate limits', () => {
  const proxyEnvironment = { CLIENT_ADDRESS_HEADER: 'X-Forwarded-For' };

  it('limits a client by its socket address unless a header is trusted', async () => {
    const { url } = await startTestServer();

    expect(await countAcceptedRequests(url, 62, index => `client-${index}`)).toBe(60);
  });

  it('ignores the addresses that a client writes before that of the proxy', async () => {
    const { url } = await startTestServer(proxyEnvironment);

    expect(await countAcceptedRequests(url, 62, index => `other-${index}, client`)).toBe(60);
  });

  it('counts clients behind a proxy separately, up to the total limit', async () => {
    const { url } = await startTestServer(proxyEnvironment);

    expect(await countAcceptedRequests(url, 602, index => `client-${index}`)).toBe(600);
  });
});
