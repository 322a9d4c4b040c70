import { z } from 'zod';
import type { City } from '../../src/domain/cities/city';
import { liveInfoSchema, type LiveInfo, type WeatherCode } from '../../src/domain/liveInfo/liveInfo';
import { requestUpstream, type Upstream } from './requestUpstream';

const WMO_CODE_GROUPS: { code: WeatherCode; wmoCodes: number[] }[] = [
  { code: 'clear', wmoCodes: [0, 1] },
  { code: 'cloudy', wmoCodes: [2] },
  { code: 'overcast', wmoCodes: [3] },
  { code: 'fog', wmoCodes: [45, 48] },
  { code: 'drizzle', wmoCodes: [51, 53, 55, 56, 57] },
  { code: 'rain', wmoCodes: [61, 63, 65, 66, 67] },
  { code: 'showers', wmoCodes: [80, 81, 82] },
  { code: 'snow', wmoCodes: [71, 73, 75, 77, 85, 86] },
  { code: 'thunderstorm', wmoCodes: [95, 96, 99] },
];

const weatherSchema = z.object({
  current: z.object({
    time: z.int().positive(),
    temperature_2m: liveInfoSchema.shape.tempC,
    weather_code: z.int().nullable(),
  }),
});
const airQualitySchema = z.object({ current: z.object({ us_aqi: z.number().nonnegative().nullable() }) });

export async function fetchWeather(upstream: Upstream, city: City): Promise<Pick<LiveInfo, 'tempC' | 'code' | 'time'>> {
  const url = buildUrl(upstream, 'forecast', city, 'temperature_2m,weather_code');
  const { current } = await requestUpstream('Open-Meteo weather', url, weatherSchema);
  const group = WMO_CODE_GROUPS.find(({ wmoCodes }) => wmoCodes.some(wmoCode => wmoCode === current.weather_code));
  return {
    tempC: current.temperature_2m,
    code: group?.code ?? 'unknown',
    time: new Date(current.time * 1000).toISOString(),
  };
}

export async function fetchAirQuality(upstream: Upstream, city: City): Promise<LiveInfo['aqi']> {
  const url = buildUrl(upstream, 'air-quality', city, 'us_aqi');
  const { current } = await requestUpstream('Open-Meteo air quality', url, airQualitySchema);
  return current.us_aqi === null ? null : Math.round(current.us_aqi);
}

function buildUrl({ baseUrl, apiKey }: Upstream, endpoint: string, city: City, variables: string): string {
  const query = new URLSearchParams({
    latitude: String(city.lat),
    longitude: String(city.lng),
    current: variables,
    timeformat: 'unixtime',
    ...(apiKey && { apikey: apiKey }),
  });
  return `${baseUrl}/v1/${endpoint}?${query.toString()}`;
}
