import { serveOnLoopback } from './serveOnLoopback';

/** One server in place of Open-Meteo, Frankfurter and LibreTranslate. A test can replace any of its `handlers`. */
export async function startMockUpstream() {
  const requests: { path: string; query: Record<string, string>; body: string }[] = [];
  const handlers: Record<string, () => Response> = {
    '/v1/forecast': () => buildOpenMeteoResponse({ temperature_2m: 24, weather_code: 2 }),
    '/v1/air-quality': () => buildOpenMeteoResponse({ us_aqi: 68 }),
    '/v2/rates': () => buildRatesResponse({ CNY: 7.2315, EUR: 0.9, JPY: 150 }),
    '/translate': () => Response.json({ translatedText: 'Chef’s special' }),
  };
  const { url, close } = await serveOnLoopback(async request => {
    const { pathname, searchParams } = new URL(request.url);
    requests.push({ path: pathname, query: Object.fromEntries(searchParams), body: await request.text() });
    return handlers[pathname]?.() ?? new Response(null, { status: 404 });
  });
  const environment = { OPEN_METEO_URL: url, FRANKFURTER_URL: url, LIBRETRANSLATE_URL: url };
  const listRequests = (path: string) => requests.filter(request => request.path === path);
  return { url, environment, handlers, listRequests, close };
}

/** The default `time` is 2025-05-02T08:00:00Z. */
export function buildOpenMeteoResponse(variables: Record<string, number | null>): Response {
  return Response.json({ current: { time: 1_746_172_800, interval: 900, ...variables } });
}

export function buildRatesResponse(unitsPerUsd: Record<string, number>): Response {
  return Response.json(
    Object.entries(unitsPerUsd).map(([quote, rate]) => ({ date: '2025-05-02', base: 'USD', quote, rate })),
  );
}
