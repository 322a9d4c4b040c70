import type { z } from 'zod';
import { UpstreamError } from './UpstreamError';

export interface Upstream {
  baseUrl: string;
  apiKey: string | undefined;
}

/** Shorter than the app's timeout, so that the last good value still reaches the app. */
const UPSTREAM_TIMEOUT_MS = 5_000;

export async function requestUpstream<Body>(
  serviceName: string,
  url: string,
  bodySchema: z.ZodType<Body>,
  options?: RequestInit,
): Promise<Body> {
  const signal = AbortSignal.timeout(UPSTREAM_TIMEOUT_MS);
  const throwError = (reason: string): never => {
    throw new UpstreamError(`${serviceName} ${signal.aborted ? `timed out after ${UPSTREAM_TIMEOUT_MS} ms` : reason}.`);
  };

  const response = await fetch(url, { ...options, signal }).catch(() => throwError('is unreachable'));
  const body: unknown = await response.json().catch(() => undefined);
  if (!response.ok) {
    throwError(`responded with status ${response.status}`);
  }
  return bodySchema.safeParse(body).data ?? throwError('responded with an invalid body');
}
