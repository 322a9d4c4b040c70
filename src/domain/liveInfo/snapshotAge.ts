import { millisecondsInDay, millisecondsInHour, millisecondsInMinute } from 'date-fns/constants';
import { formatCount } from '../text/formatCount';
import type { LiveSnapshot } from './liveInfo';

const STALE_AGE_MS = 6 * millisecondsInHour;
const REFRESH_INTERVAL_MS = 30 * millisecondsInMinute;
/** A caller's `now` can have been read shortly before the snapshot arrived. */
const CLOCK_TOLERANCE_MS = 2 * millisecondsInMinute;

const AGE_UNITS = [
  { name: 'day', durationMs: millisecondsInDay },
  { name: 'hour', durationMs: millisecondsInHour },
  { name: 'minute', durationMs: millisecondsInMinute },
];

/** The provider's time, capped at `fetchedAt` in case the provider's clock is ahead of the device's. */
export function getAsOfTimestamp({ info, fetchedAt }: LiveSnapshot): number {
  return Math.min(Date.parse(info.time), fetchedAt);
}

export function sortNewestFirst(snapshots: Iterable<LiveSnapshot>): LiveSnapshot[] {
  return Array.from(snapshots).sort(
    (first, second) => getAsOfTimestamp(second) - getAsOfTimestamp(first) || second.fetchedAt - first.fetchedAt,
  );
}

export function isStale(snapshot: LiveSnapshot, now: number): boolean {
  return getAgeMs(getAsOfTimestamp(snapshot), now) > STALE_AGE_MS;
}

/** Limits automatic refreshes. Pull to refresh ignores it. */
export function isRefreshDue(snapshot: LiveSnapshot | undefined, now: number): boolean {
  return !snapshot || getAgeMs(snapshot.fetchedAt, now) >= REFRESH_INTERVAL_MS;
}

/** "just now", "7 hours ago", or "some time ago" when the age is unknown. */
export function formatAge(timestamp: number, now: number): string {
  const ageMs = getAgeMs(timestamp, now);
  if (ageMs === Infinity) {
    return 'some time ago';
  }
  const unit = AGE_UNITS.find(({ durationMs }) => ageMs >= durationMs);
  return unit ? `${formatCount(Math.floor(ageMs / unit.durationMs), unit.name)} ago` : 'just now';
}

/** `Infinity` when `timestamp` is in the future: the clock was set back, so the age is unknown. */
function getAgeMs(timestamp: number, now: number): number {
  return timestamp > now + CLOCK_TOLERANCE_MS ? Infinity : now - timestamp;
}
