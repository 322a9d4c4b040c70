import { Hono } from 'hono';
import { HTTPException } from 'hono/http-exception';
import { createContentRoutes } from './routes/createContentRoutes';
import { createLiveInfoRoutes } from './routes/createLiveInfoRoutes';
import { createTranslationRoutes } from './routes/createTranslationRoutes';
import type { ServerDependencies } from './ServerDependencies';
import { describeError, UpstreamError } from './upstream/UpstreamError';

const NO_STORE = { 'Cache-Control': 'no-store' };

export function createApp(dependencies: ServerDependencies) {
  return new Hono()
    .get('/health', context => context.json({ status: 'ok' }, 200, NO_STORE))
    .route('/v1/live-info', createLiveInfoRoutes(dependencies))
    .route('/v1/content', createContentRoutes(dependencies))
    .route('/v1/translate', createTranslationRoutes(dependencies))
    .notFound(context => context.json({ error: 'Not found.' }, 404, NO_STORE))
    .onError((error, context) => {
      if (error instanceof HTTPException) {
        return context.json({ error: error.message }, error.status, NO_STORE);
      }
      const message = describeError(error);
      dependencies.logError(message);
      return context.json({ error: message }, error instanceof UpstreamError ? 502 : 500, NO_STORE);
    });
}
