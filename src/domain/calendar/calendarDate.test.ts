import { addDays, countDaysBetween, formatDate, formatTime, getCalendarDate } from './calendarDate';

it.each([
  [-660, '2027-01-08'],
  [-210, '2027-01-09'],
  [0, '2027-01-09'],
  [345, '2027-01-09'],
  [840, '2027-01-10'],
])('gives the local date at a UTC offset of %i minutes', (utcOffsetMinutes, expectedDate) => {
  expect(getCalendarDate(Date.parse('2027-01-09T10:30:00Z'), utcOffsetMinutes)).toBe(expectedDate);
});

it.each([
  ['a 23-hour day in New York', '2027-03-13T23:30:00-05:00', -300, '2027-03-15T00:10:00-04:00', -240],
  ['a 25-hour day in London', '2027-10-30T00:10:00+01:00', 60, '2027-11-01T23:50:00Z', 0],
])('counts two days across %s', (_change, startTime, startOffset, endTime, endOffset) => {
  const startDate = getCalendarDate(Date.parse(startTime), startOffset);
  const endDate = getCalendarDate(Date.parse(endTime), endOffset);

  expect(countDaysBetween(startDate, endDate)).toBe(2);
});

it('subtracts days across a leap day', () => {
  expect(addDays('2028-03-01', -2)).toBe('2028-02-28');
});

it('formats a date with its weekday', () => {
  expect(formatDate('2027-01-19', 'weekday')).toBe('Tue 19 Jan');
});

it('formats the time at the given offset', () => {
  expect(formatTime(Date.parse('2027-01-09T18:40:00Z'), 480)).toBe('02:40');
});
