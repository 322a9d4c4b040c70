import { readFile } from 'node:fs/promises';
import { getRequestListener } from '@hono/node-server';
import { Hono } from 'hono';
import type { Connect, Plugin } from 'vite';

const SAMPLE_RATES = { EUR: '7.8412', GBP: '9.1840', AUD: '4.7015', CAD: '5.2233', JPY: '0.0478', KRW: '0.0053' };

// The app's clock can be moved by a URL parameter, so its offset is a segment of the backend's address.
const fakeBackend = new Hono()
  .all('/failing/*', context => context.html('<h1>Sign in to the hotel Wi-Fi</h1>'))
  .basePath('/working/:clockOffsetMs/v1')
  .get('/live-info', context =>
    context.json({
      city: context.req.query('city'),
      usdCny: '7.2315',
      cnyRates: SAMPLE_RATES,
      tempC: 24,
      code: 'cloudy',
      aqi: 68,
      time: new Date(Date.now() + Number(context.req.param('clockOffsetMs'))).toISOString(),
    }),
  )
  .get('/content/manifest', async context =>
    context.body(await readFile('generated/content/manifest.json', 'utf8'), 200, {
      'Content-Type': 'application/json',
    }),
  )
  .post('/translate', context => context.json({ translation: 'Sample text from the simulated translator' }));

/** Serves fixed JSON under /backend on the preview's own origin, for the app's real HTTP client. */
export const fakeBackendPlugin: Plugin = {
  name: 'fake-backend',
  configureServer: mountFakeBackend,
  configurePreviewServer: mountFakeBackend,
};

function mountFakeBackend({ middlewares }: { middlewares: Connect.Server }): void {
  const handleRequest = getRequestListener(fakeBackend.fetch);
  middlewares.use('/backend', (request, response) => void handleRequest(request, response));
}
