import { LRUCache } from 'lru-cache';
import type { ServerDependencies } from './ServerDependencies';
import { describeError } from './upstream/UpstreamError';

interface CachedLoaderOptions<Key, Value> extends Pick<ServerDependencies, 'clock' | 'logError'> {
  loadValue: (key: Key) => Promise<Value>;
  maxKeyCount: number;
  ttlMs: number;
  /** The greatest age at which the last good value is returned in place of a failure. */
  maxStaleAgeMs: number;
}

type Entry<Value> = { status: 'loaded'; value: Value; loadedAt: number } | { status: 'failed'; error: unknown };

/** A failure is cached too, so that an outage costs one upstream call a key in this interval. */
const RETRY_DELAY_MS = 30_000;

/** Wraps `loadValue` in a cache. Concurrent misses of one key share one call. */
export function createCachedLoader<Key extends NonNullable<unknown>, Value>({
  loadValue,
  maxKeyCount,
  ttlMs,
  maxStaleAgeMs,
  clock,
  logError,
}: CachedLoaderOptions<Key, Value>): (key: Key) => Promise<Value> {
  const cache = new LRUCache<Key, Entry<Value>>({
    max: maxKeyCount,
    ttl: ttlMs,
    ttlResolution: 0,
    perf: clock,
    async fetchMethod(key, staleEntry, { options }) {
      try {
        return { status: 'loaded', value: await loadValue(key), loadedAt: clock.now() };
      } catch (error) {
        logError(describeError(error));
        options.ttl = RETRY_DELAY_MS;
        const isUsable = staleEntry?.status === 'loaded' && clock.now() - staleEntry.loadedAt <= maxStaleAgeMs;
        return isUsable ? staleEntry : { status: 'failed', error };
      }
    },
  });

  return async key => {
    const entry = await cache.forceFetch(key);
    if (entry.status === 'failed') {
      throw entry.error;
    }
    return entry.value;
  };
}
