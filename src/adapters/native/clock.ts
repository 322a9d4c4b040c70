import type { Clock } from '../../services/Clock';
import NativeSystemTimeZone from './specs/NativeSystemTimeZone';

export const clock: Clock = {
  getTimestamp: () => Date.now(),
  getUtcOffsetMinutes: () => NativeSystemTimeZone.getUtcOffsetMinutes(),
};
