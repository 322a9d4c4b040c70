import { millisecondsInMinute } from 'date-fns/constants';
import { getCalendarDate, type CalendarDate } from '../../../domain/calendar/calendarDate';
import type { DatePickerProps } from '../../../services/DatePicker';

/**
 * Converts the dates in `props` to noon in the system's time zone, where daylight saving cannot change the day.
 * The pickers stay in that zone because Android's dialog reads its limits in it, whatever `timeZoneName` is.
 */
export function getPickerDates(
  { value, minimumDate, maximumDate }: Pick<DatePickerProps, 'value' | 'minimumDate' | 'maximumDate'>,
  utcOffsetMinutes: number,
) {
  const getNoon = (date: CalendarDate) =>
    new Date(Date.parse(`${date}T12:00:00Z`) - utcOffsetMinutes * millisecondsInMinute);
  return {
    value: getNoon(value),
    minimumDate: minimumDate ? getNoon(minimumDate) : undefined,
    maximumDate: maximumDate ? getNoon(maximumDate) : undefined,
  };
}

export function readPickerDate(pickerDate: Date, utcOffsetMinutes: number): CalendarDate {
  return getCalendarDate(pickerDate.getTime(), utcOffsetMinutes);
}
