import type { LiveInfoStatus } from '../../stores/LiveInfoStore';

/** Says why there is no rate. */
export const MISSING_RATE_TITLES: Record<LiveInfoStatus, string> = {
  unavailable: 'Live data is not available in this build',
  refreshing: 'Loading rates…',
  offline: 'Connect once to load rates',
  failed: 'Connect once to load rates',
  idle: 'No live rate for this currency',
};
