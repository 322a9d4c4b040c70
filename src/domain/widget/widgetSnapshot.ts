import type { CalendarDate } from '../calendar/calendarDate';

/** A tap on a widget opens this URL. */
export const CHECKLIST_DEEP_LINK = 'travelsurvivalkit://checklist';

/** The JSON that the native widgets parse. It holds the date, so the countdown moves while the app is closed. */
export interface WidgetSnapshot {
  formatVersion: 1;
  arrivalDate: CalendarDate | null;
  /** An integer from 0 to 100. */
  completionPercent: number;
  /** The title of the next blocking task, or null when nothing blocks the trip. */
  nextTaskTitle: string | null;
}
