/** @jest-environment node */
import { buildOpenMeteoResponse, buildRatesResponse } from '../testing/startMockUpstream';
import { startTestServer } from '../testing/startTestServer';

const requestLiveInfo = (url, cityId = 'shanghai') => fetch(`${url}/v1/live-info?city=${cityId}`);
const readLiveInfo = async (url, cityId) => (await requestLiveInfo(url, cityId)).json();
const respondWithError = () => Response.json({ reason: 'Limit exceeded' }, { status: 429 });
const respondWithLaterWeather = () =>
  buildOpenMeteoResponse({ time: 1_746_180_000, temperature_2m: 19, weather_code: 63 });

it('asks Open-Meteo about the coordinates of the city, with the API key', async () => {
  const { url, upstream, pack } = await startTestServer({ OPEN_METEO_API_KEY: 'test-key' });
  const { lat, lng } = pack.cities.find(city => city.id === 'chengdu');

  await requestLiveInfo(url, 'chengdu');

  expect(upstream.listRequests('/v1/forecast')[0].query).toEqual({
    latitude: String(lat),
    longitude: String(lng),
    current: 'temperature_2m,weather_code',
    timeformat: 'unixtime',
    apikey: 'test-key',
  });
});

it('reads air quality from its own host when one is set', async () => {
  const { upstream: airUpstream } = await startTestServer();
  airUpstream.handlers['/v1/air-quality'] = () => buildOpenMeteoResponse({ us_aqi: 612 });
  const { url } = await startTestServer({ OPEN_METEO_AIR_QUALITY_URL: airUpstream.url });

  expect(await readLiveInfo(url)).toMatchObject({ aqi: 612 });
});

it.each(['atlantis', '', '__proto__'])('answers 400 for the city "%s"', async cityId => {
  const { url } = await startTestServer();

  expect((await requestLiveInfo(url, cityId)).status).toBe(400);
});

it.each(['OPEN_METEO_URL', 'FRANKFURTER_URL'])('answers 503 and names %s when it is not set', async name => {
  const { url } = await startTestServer({ [name]: '' });

  const response = await requestLiveInfo(url);

  expect([response.status, await response.json()]).toEqual([503, { error: `${name} is not set.` }]);
});

describe('caching', () => {
  it('makes one upstream call for concurrent misses', async () => {
    const { url, upstream } = await startTestServer();

    await Promise.all(Array.from({ length: 20 }, () => readLiveInfo(url)));

    expect(upstream.listRequests('/v1/forecast')).toHaveLength(1);
  });

  it.each([
    [9, 'cloudy'],
    [11, 'rain'],
  ])('keeps a reply for ten minutes: after %i it is %s', async (minuteCount, code) => {
    const { url, upstream, advanceMinutes } = await startTestServer();
    await readLiveInfo(url);
    upstream.handlers['/v1/forecast'] = respondWithLaterWeather;

    advanceMinutes(minuteCount);

    expect(await readLiveInfo(url)).toMatchObject({ code });
  });

  it('caches the weather per city', async () => {
    const { url, upstream } = await startTestServer();
    await readLiveInfo(url, 'shanghai');
    upstream.handlers['/v1/forecast'] = respondWithLaterWeather;

    expect(await readLiveInfo(url, 'beijing')).toMatchObject({ city: 'beijing', tempC: 19 });
  });

  it('shares the rates between cities', async () => {
    const { url, upstream } = await startTestServer();
    await readLiveInfo(url, 'shanghai');

    await readLiveInfo(url, 'beijing');

    expect(upstream.listRequests('/v2/rates')).toHaveLength(1);
  });
});

describe('upstream failures', () => {
  it.each([
    ['an error status', respondWithError],
    ['plain text in a 200 reply', () => new Response('Unexpected error while streaming data')],
    ['a null temperature', () => buildOpenMeteoResponse({ temperature_2m: null, weather_code: 0 })],
  ])('serves the last good reply with its own time after %s', async (_, handler) => {
    const { url, upstream, advanceMinutes } = await startTestServer();
    const expected = await readLiveInfo(url);
    upstream.handlers['/v1/forecast'] = handler;

    advanceMinutes(600);

    expect(await readLiveInfo(url)).toEqual({ ...expected, time: '2025-05-02T08:00:00.000Z' });
  });

  it('answers an uncacheable 502 when there is no good reply', async () => {
    const { url, upstream } = await startTestServer();
    upstream.handlers['/v1/forecast'] = respondWithError;

    const response = await requestLiveInfo(url);

    expect([response.status, response.headers.get('Cache-Control')]).toEqual([502, 'no-store']);
  });

  it('does not call a failing upstream on every request', async () => {
    const { url, upstream, advanceMinutes } = await startTestServer();
    await readLiveInfo(url);
    upstream.handlers['/v1/forecast'] = respondWithError;
    advanceMinutes(11);
    await readLiveInfo(url);

    await readLiveInfo(url);

    expect(upstream.listRequests('/v1/forecast')).toHaveLength(2);
  });

  it('recovers within a minute of the upstream', async () => {
    const { url, upstream, advanceMinutes } = await startTestServer();
    upstream.handlers['/v1/forecast'] = respondWithError;
    await readLiveInfo(url);
    upstream.handlers['/v1/forecast'] = respondWithLaterWeather;

    advanceMinutes(1);

    expect(await readLiveInfo(url)).toMatchObject({ tempC: 19 });
  });

  it.each([
    ['is null', () => buildOpenMeteoResponse({ us_aqi: null })],
    ['fails', respondWithError],
  ])('serves the weather when air quality %s', async (_, handler) => {
    const { url, upstream } = await startTestServer();
    upstream.handlers['/v1/air-quality'] = handler;

    expect(await readLiveInfo(url)).toMatchObject({ tempC: 24, aqi: null });
  });

  it('serves the temperature when the weather code is null', async () => {
    const { url, upstream } = await startTestServer();
    upstream.handlers['/v1/forecast'] = () => buildOpenMeteoResponse({ temperature_2m: 24, weather_code: null });

    expect(await readLiveInfo(url)).toMatchObject({ tempC: 24, code: 'unknown' });
  });

  it.each([
    [2, '2025-05-02T10:00:00.000Z'],
    [25, '2025-05-02T08:00:00.000Z'],
  ])('pairs the last rates with new weather for a day at most: after %i hours', async (hourCount, time) => {
    const { url, upstream, advanceMinutes } = await startTestServer();
    await readLiveInfo(url);
    upstream.handlers['/v2/rates'] = respondWithError;
    upstream.handlers['/v1/forecast'] = respondWithLaterWeather;

    advanceMinutes(hourCount * 60);

    expect(await readLiveInfo(url)).toMatchObject({ usdCny: '7.2315', time });
  });

  it('treats a yuan rate of zero as a failure', async () => {
    const { url, upstream } = await startTestServer();
    upstream.handlers['/v2/rates'] = () => buildRatesResponse({ CNY: 0, EUR: 0.9 });

    expect((await requestLiveInfo(url)).status).toBe(502);
  });

  it('omits an unusable rate and keeps the others', async () => {
    const { url, upstream } = await startTestServer();
    upstream.handlers['/v2/rates'] = () => buildRatesResponse({ CNY: 7.2, EUR: 0.9, XAU: 0, USDT: 1 });

    expect((await readLiveInfo(url)).cnyRates).toEqual({ EUR: '8' });
  });
});
