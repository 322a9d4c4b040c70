import { serve } from '@hono/node-server';
import { z } from 'zod';
import { createApp } from './createApp';
import { readPublishedPack } from './readPublishedPack';
import { settingsSchema } from './settingsSchema';

const { data: settings, error } = settingsSchema.safeParse(process.env);
if (error) {
  console.error(z.prettifyError(error));
  process.exit(1);
}

const app = createApp({
  settings,
  pack: readPublishedPack('generated/content'),
  clock: performance,
  logError: console.error,
});
const server = serve({ fetch: app.fetch, hostname: settings.HOST, port: settings.PORT }, ({ port }) => {
  console.log(`Listening on port ${port}`);
});
process.once('SIGTERM', () => server.close());
