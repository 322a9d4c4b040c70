import { millisecondsInDay, millisecondsInHour, millisecondsInMinute } from 'date-fns/constants';
import { Hono } from 'hono';
import { HTTPException } from 'hono/http-exception';
import type { City } from '../../src/domain/cities/city';
import { liveInfoSchema, type LiveInfo } from '../../src/domain/liveInfo/liveInfo';
import { createCachedLoader } from '../createCachedLoader';
import { requireSetting } from '../requireSetting';
import type { ServerDependencies } from '../ServerDependencies';
import { fetchRates } from '../upstream/fetchRates';
import { fetchAirQuality, fetchWeather } from '../upstream/openMeteo';
import { describeError } from '../upstream/UpstreamError';

const RESPONSE_HEADERS = {
  'Content-Type': 'application/json',
  'Cache-Control': 'public, max-age=60, stale-if-error=86400',
};

export function createLiveInfoRoutes(dependencies: ServerDependencies) {
  const citiesById = new Map(dependencies.pack.cities.map(city => [city.id, city]));
  const loadLiveInfoJson = createLiveInfoLoader(dependencies);

  return new Hono().get('/', async context => {
    const city = citiesById.get(context.req.query('city') ?? '');
    if (!city) {
      throw new HTTPException(400, { message: 'The city parameter must be a city ID, such as shanghai.' });
    }
    return new Response(await loadLiveInfoJson(city), { headers: RESPONSE_HEADERS });
  });
}

/** A city's reply is cached whole, so its `time` always dates the weather and air quality beside it. */
function createLiveInfoLoader({ settings, pack, clock, logError }: ServerDependencies) {
  const loadRates = createCachedLoader({
    clock,
    logError,
    maxKeyCount: 1,
    ttlMs: millisecondsInHour,
    // Reference rates change daily. Older ones must not appear under a fresh `time`.
    maxStaleAgeMs: millisecondsInDay,
    loadValue: fetchRates,
  });

  async function fetchLiveInfoJson(city: City): Promise<string> {
    const weatherUrl = requireSetting(settings, 'OPEN_METEO_URL');
    const ratesUrl = requireSetting(settings, 'FRANKFURTER_URL');
    const apiKey = settings.OPEN_METEO_API_KEY;
    const [rates, weather, aqi] = await Promise.all([
      loadRates(ratesUrl),
      fetchWeather({ baseUrl: weatherUrl, apiKey }, city),
      fetchAirQuality({ baseUrl: settings.OPEN_METEO_AIR_QUALITY_URL ?? weatherUrl, apiKey }, city).catch(error => {
        logError(describeError(error));
        return null;
      }),
    ]);
    return JSON.stringify(liveInfoSchema.parse({ city: city.id, ...rates, ...weather, aqi } satisfies LiveInfo));
  }

  return createCachedLoader({
    clock,
    logError,
    maxKeyCount: pack.cities.length,
    ttlMs: 10 * millisecondsInMinute,
    maxStaleAgeMs: Infinity,
    loadValue: fetchLiveInfoJson,
  });
}
