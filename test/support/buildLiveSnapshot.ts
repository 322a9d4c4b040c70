import type { LiveInfo, LiveSnapshot } from '../../src/domain/liveInfo/liveInfo';

const DEFAULT_INFO: LiveInfo = {
  city: 'shanghai',
  usdCny: '7.2315',
  tempC: 24,
  code: 'cloudy',
  aqi: 68,
  time: '2025-05-02T08:00:00Z',
};

/** `fetchedAt` defaults to the provider's time. */
export function buildLiveSnapshot(overrides: Partial<LiveInfo> = {}, fetchedAt?: number): LiveSnapshot {
  const info = { ...DEFAULT_INFO, ...overrides };
  return { info, fetchedAt: fetchedAt ?? Date.parse(info.time) };
}
