import { buildLiveSnapshot } from '../../../test/support/buildLiveSnapshot';
import { formatAge, getAsOfTimestamp, isRefreshDue, isStale } from './snapshotAge';

const snapshot = buildLiveSnapshot();
const getTimestamp = minuteOffset => snapshot.fetchedAt + minuteOffset * 60_000;

it('dates a snapshot by the time of the provider', () => {
  expect(getAsOfTimestamp(buildLiveSnapshot({}, getTimestamp(420)))).toBe(getTimestamp(0));
});

it('caps the time of the provider at fetchedAt', () => {
  expect(getAsOfTimestamp(buildLiveSnapshot({}, getTimestamp(-60)))).toBe(getTimestamp(-60));
});

it.each([
  [360, false],
  [361, true],
  [-1, false],
  [-60, true],
])('is stale when older than six hours or of unknown age: %i minutes gives %s', (minuteOffset, expected) => {
  expect(isStale(snapshot, getTimestamp(minuteOffset))).toBe(expected);
});

it.each([
  [29, false],
  [30, true],
  [-10, true],
])('is due after 30 minutes or when the clock was set back: %i minutes gives %s', (minuteOffset, expected) => {
  expect(isRefreshDue(snapshot, getTimestamp(minuteOffset))).toBe(expected);
});

it('counts the 30 minutes from fetchedAt', () => {
  expect(isRefreshDue(buildLiveSnapshot({}, getTimestamp(420)), getTimestamp(421))).toBe(false);
});

it('is due with no snapshot', () => {
  expect(isRefreshDue(undefined, getTimestamp(0))).toBe(true);
});

it.each([
  [0.5, 'just now'],
  [1, '1 minute ago'],
  [59.9, '59 minutes ago'],
  [450, '7 hours ago'],
  [2880, '2 days ago'],
  [-1, 'just now'],
  [-60, 'some time ago'],
])('formats an age of %d minutes as "%s"', (minuteOffset, expected) => {
  expect(formatAge(getTimestamp(0), getTimestamp(minuteOffset))).toBe(expected);
});
