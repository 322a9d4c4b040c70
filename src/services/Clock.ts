export interface Clock {
  /** Milliseconds since the Unix epoch. */
  getTimestamp(): number;
  /** Minutes east of UTC (480 in China). Read from the system on each call, because Hermes caches the zone. */
  getUtcOffsetMinutes(): number;
}
