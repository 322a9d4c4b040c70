import { getPickerDates, readPickerDate } from './pickerDates';

// The offsets are those of January, so a date in July is across a daylight-saving change where the zone has one.
const ZONES = [
  { timeZone: 'America/Los_Angeles', utcOffsetMinutes: -480 },
  { timeZone: 'Asia/Shanghai', utcOffsetMinutes: 480 },
  { timeZone: 'Pacific/Auckland', utcOffsetMinutes: 780 },
];

it.each(ZONES)('shows the given days in $timeZone', ({ timeZone, utcOffsetMinutes }) => {
  const dates = { value: '2027-07-10', minimumDate: '2027-07-01', maximumDate: '2027-07-31' };

  const pickerDates = Object.values(getPickerDates(dates, utcOffsetMinutes));

  expect(pickerDates.map(date => date.toLocaleDateString('sv', { timeZone }))).toEqual(Object.values(dates));
});

it.each(ZONES)('reads back the day that it showed in $timeZone', ({ utcOffsetMinutes }) => {
  const { value } = getPickerDates({ value: '2027-07-10' }, utcOffsetMinutes);

  expect(readPickerDate(value, utcOffsetMinutes)).toBe('2027-07-10');
});
