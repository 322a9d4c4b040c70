import type { CalendarDate } from '../domain/calendar/calendarDate';

/** Open while mounted: an inline calendar on iOS and a dialog on Android. */
export interface DatePickerProps {
  /** The date that is selected when the picker opens. */
  value: CalendarDate;
  minimumDate?: CalendarDate;
  maximumDate?: CalendarDate;
  accentColor: string;
  onSelect: (date: CalendarDate) => void;
  /** Called when the picker has closed itself, as the Android dialog does after a selection or a cancel. */
  onClose: () => void;
}
