import { millisecondsInDay, millisecondsInMinute } from 'date-fns/constants';
import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';

/** A day with no time or zone, as `YYYY-MM-DD`. String order is date order. */
export type CalendarDate = string;

export const CHINA_UTC_OFFSET_MINUTES = 480;

export function getCalendarDate(timestamp: number, utcOffsetMinutes: number): CalendarDate {
  return toLocalIsoString(timestamp, utcOffsetMinutes).slice(0, 10);
}

/** The time of day as `HH:mm`. */
export function formatTime(timestamp: number, utcOffsetMinutes: number): string {
  return toLocalIsoString(timestamp, utcOffsetMinutes).slice(11, 16);
}

function toLocalIsoString(timestamp: number, utcOffsetMinutes: number): string {
  return new Date(timestamp + utcOffsetMinutes * millisecondsInMinute).toISOString();
}

// `Date.parse` reads a CalendarDate as UTC midnight, where every day has the same length.
export function addDays(date: CalendarDate, dayCount: number): CalendarDate {
  return getCalendarDate(Date.parse(date) + dayCount * millisecondsInDay, 0);
}

/** Negative when `endDate` is before `startDate`. */
export function countDaysBetween(startDate: CalendarDate, endDate: CalendarDate): number {
  return (Date.parse(endDate) - Date.parse(startDate)) / millisecondsInDay;
}

const DATE_PATTERNS = {
  short: 'd MMM',
  weekday: 'EEE d MMM',
  long: 'd MMM yyyy',
  full: 'EEE d MMM yyyy',
};

export function formatDate(date: CalendarDate, style: keyof typeof DATE_PATTERNS): string {
  return format(parseISO(date), DATE_PATTERNS[style]);
}
