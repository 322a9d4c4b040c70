import { Hono } from 'hono';
import { accepts } from 'hono/accepts';
import type { ServerDependencies } from '../ServerDependencies';

export function createContentRoutes({ pack }: ServerDependencies) {
  return new Hono()
    .get('/manifest', context => context.json(pack.manifest, 200, { 'Cache-Control': 'public, max-age=60' }))
    .get('/packs/:version', context => {
      if (context.req.param('version') !== String(pack.manifest.version)) {
        return context.notFound();
      }
      context.header('Content-Type', 'application/json; charset=utf-8');
      context.header('Cache-Control', 'public, max-age=86400');
      context.header('Vary', 'Accept-Encoding');
      const encoding = accepts(context, { header: 'Accept-Encoding', supports: ['gzip'], default: 'identity' });
      return encoding === 'gzip'
        ? context.body(pack.gzipBytes, 200, { 'Content-Encoding': 'gzip' })
        : context.body(pack.bytes);
    });
}
