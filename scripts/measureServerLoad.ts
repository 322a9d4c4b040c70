import { spawn } from 'node:child_process';
import { readFileSync } from 'node:fs';
import { createInterface } from 'node:readline';
import type { Readable } from 'node:stream';
import autocannon from 'autocannon';
import { buildRatesResponse, startMockUpstream } from '../server/testing/startMockUpstream';
import { contentPackSchema } from '../src/domain/content/contentPack';

const CONNECTION_COUNT = 20;
const ROUND_COUNT = 5;
const ROUND_DURATION_SECONDS = 2;
const MIN_THROUGHPUT_RATIO = 0.5;

async function measureServerLoad(): Promise<void> {
  const upstream = await startMockUpstream();
  upstream.handlers['/v2/rates'] = buildFullRatesResponse;
  const server = spawn(process.execPath, ['--import', 'tsx', 'server/main.ts'], {
    env: { ...upstream.environment, HOST: '127.0.0.1', PORT: '0' },
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  try {
    await compareRoutes(`http://127.0.0.1:${await readPort(server.stdout)}`);
    console.log(`Upstream weather calls: ${upstream.listRequests('/v1/forecast').length}`);
  } finally {
    server.kill();
    upstream.close();
  }
}

/** Every currency of the app, which gives the live info reply a realistic size. */
function buildFullRatesResponse(): Response {
  const { tables } = contentPackSchema.parse(JSON.parse(readFileSync('generated/content/pack.json', 'utf8')));
  return buildRatesResponse(Object.fromEntries(tables.currencies.map(({ code }, index) => [code, index + 1])));
}

async function readPort(serverOutput: Readable): Promise<string> {
  for await (const line of createInterface(serverOutput)) {
    return line.replace('Listening on port ', '');
  }
  throw new Error('The server exited before it listened.');
}

/** The routes alternate, so that other load on the machine affects both alike. Round 0 is a warm-up. */
async function compareRoutes(serverUrl: string): Promise<void> {
  const health = { path: '/health', requestsPerSecond: 0, errorCount: 0 };
  const liveInfo = { ...health, path: '/v1/live-info?city=shanghai' };
  for (let roundIndex = 0; roundIndex <= ROUND_COUNT; roundIndex++) {
    for (const route of [health, liveInfo]) {
      const result = await autocannon({
        url: serverUrl + route.path,
        connections: CONNECTION_COUNT,
        duration: ROUND_DURATION_SECONDS,
      });
      route.errorCount += result.errors + result.non2xx;
      if (roundIndex > 0) {
        route.requestsPerSecond += Math.round(result['2xx'] / result.duration / ROUND_COUNT);
      }
    }
  }
  const throughputRatio = liveInfo.requestsPerSecond / health.requestsPerSecond;
  console.table([health, liveInfo]);
  console.log(`Live info / health: ${throughputRatio.toFixed(2)} (minimum ${MIN_THROUGHPUT_RATIO})`);
  if (throughputRatio < MIN_THROUGHPUT_RATIO || health.errorCount + liveInfo.errorCount > 0) {
    process.exitCode = 1;
  }
}

void measureServerLoad();
