import { countDaysBetween, type CalendarDate } from '../calendar/calendarDate';
import type { Trip } from './trip';

export type TripPhase =
  | { kind: 'undated' }
  | { kind: 'upcoming'; arrivalDate: CalendarDate; daysUntilArrival: number }
  /** `dayNumber` is 1 on the arrival date. `daysUntilDeparture` is negative after the departure date. */
  | { kind: 'arrived'; dayNumber: number; daysUntilDeparture: number | null };

export function getTripPhase({ arrivalDate, departureDate }: Trip, today: CalendarDate): TripPhase {
  if (arrivalDate === null) {
    return { kind: 'undated' };
  }
  if (today < arrivalDate) {
    return { kind: 'upcoming', arrivalDate, daysUntilArrival: countDaysBetween(today, arrivalDate) };
  }
  return {
    kind: 'arrived',
    dayNumber: countDaysBetween(arrivalDate, today) + 1,
    daysUntilDeparture: departureDate === null ? null : countDaysBetween(today, departureDate),
  };
}
