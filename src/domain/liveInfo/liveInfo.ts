import { z } from 'zod';
import { currencyCodeSchema } from '../trip/country';

const weatherCodeSchema = z.enum([
  'clear',
  'cloudy',
  'overcast',
  'fog',
  'drizzle',
  'rain',
  'showers',
  'snow',
  'thunderstorm',
  'unknown',
]);

/** A decimal string above zero. */
const rateSchema = z.string().regex(/^(?=.*[1-9])\d{1,9}(\.\d{1,20})?$/);

export const liveInfoSchema = z.object({
  city: z.string().min(1),
  usdCny: rateSchema,
  /** Yuan for one unit of each currency. */
  cnyRates: z.record(currencyCodeSchema, rateSchema).optional(),
  tempC: z.number().min(-90).max(60),
  // A code added by a newer backend must not invalidate the rest of the reply.
  code: z.string().pipe(weatherCodeSchema.catch('unknown')),
  /** On the US scale. Modelled values can exceed 500. */
  aqi: z.int().nonnegative().nullable(),
  /** The time of the weather reading. */
  time: z.iso.datetime({ offset: true }),
});

export type LiveInfo = z.infer<typeof liveInfoSchema>;
export type WeatherCode = z.infer<typeof weatherCodeSchema>;

export interface LiveSnapshot {
  info: LiveInfo;
  /** Milliseconds since the Unix epoch, by the device's clock. */
  fetchedAt: number;
}

export const WEATHER_NAMES: Record<WeatherCode, { en: string; zh: string }> = {
  clear: { en: 'Clear', zh: '晴' },
  cloudy: { en: 'Cloudy', zh: '多云' },
  overcast: { en: 'Overcast', zh: '阴' },
  fog: { en: 'Fog', zh: '雾' },
  drizzle: { en: 'Drizzle', zh: '毛毛雨' },
  rain: { en: 'Rain', zh: '雨' },
  showers: { en: 'Showers', zh: '阵雨' },
  snow: { en: 'Snow', zh: '雪' },
  thunderstorm: { en: 'Thunderstorm', zh: '雷雨' },
  unknown: { en: 'Conditions unknown', zh: '天气不详' },
};
