import { afterEach } from '@jest/globals';
import { createApp } from '../createApp';
import { readPublishedPack } from '../readPublishedPack';
import { settingsSchema } from '../settingsSchema';
import { serveOnLoopback } from './serveOnLoopback';
import { startMockUpstream } from './startMockUpstream';

const pack = readPublishedPack('generated/content');
const openServers: { close: () => void }[] = [];

afterEach(() => openServers.splice(0).forEach(server => server.close()));

/** Runs the real app and a mock upstream on loopback until the test ends. */
export async function startTestServer(environment: Record<string, string> = {}) {
  const upstream = await startMockUpstream();
  const logLines: string[] = [];
  let now = 1;
  const app = createApp({
    settings: settingsSchema.parse({ ...upstream.environment, ...environment }),
    pack,
    clock: { now: () => now },
    logError: message => logLines.push(message),
  });
  const server = await serveOnLoopback(app.fetch);
  openServers.push(server, upstream);
  const advanceMinutes = (minuteCount: number) => (now += minuteCount * 60_000);
  return { url: server.url, pack, upstream, logLines, advanceMinutes };
}
