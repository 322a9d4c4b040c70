import { DEFAULT_PREFERENCES } from '../preferences';
import { listArrivalReminders } from './listArrivalReminders';
import { DEFAULT_TRIP } from './trip';

const trip = { ...DEFAULT_TRIP, arrivalDate: '2027-01-19', departureDate: '2027-01-22' };

it.each(['2027-01-18', '2027-01-23'])('has none outside the stay: %s', today => {
  expect(listArrivalReminders(trip, today, DEFAULT_PREFERENCES)).toEqual([]);
});

it.each([
  ['tourist', 1],
  ['student', 2],
  ['business', 2],
])('gives a %s trip %i', (type, expectedCount) => {
  expect(listArrivalReminders({ ...trip, type }, '2027-01-19', DEFAULT_PREFERENCES)).toHaveLength(expectedCount);
});

it('repeats a reminder that was dismissed on an earlier trip', () => {
  const preferences = { ...DEFAULT_PREFERENCES, registrationReminderDismissedFor: '2026-05-01' };

  expect(listArrivalReminders(trip, '2027-01-19', preferences)).toHaveLength(1);
});
