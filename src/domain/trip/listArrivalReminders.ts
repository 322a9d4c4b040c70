import type { CalendarDate } from '../calendar/calendarDate';
import type { Preferences } from '../preferences';
import { TRIP_TYPES, type Trip, type TripType } from './trip';

export interface ArrivalReminder {
  dismissalKey: 'registrationReminderDismissedFor' | 'residencePermitReminderDismissedFor';
  tripTypes: readonly TripType[];
  title: string;
  message: string;
}

const REMINDERS: ArrivalReminder[] = [
  {
    dismissalKey: 'registrationReminderDismissedFor',
    tripTypes: TRIP_TYPES,
    title: 'Not staying in a hotel?',
    message: 'Register your address within 24 hours, at a police station or in the NIA 12367 app.',
  },
  {
    dismissalKey: 'residencePermitReminderDismissedFor',
    tripTypes: ['student', 'business'],
    title: 'On an X1 or Z visa?',
    message: 'Apply for a residence permit at the exit-entry bureau within 30 days of entry.',
  },
];

/** The reminders that apply during the stay and that the user has not dismissed. */
export function listArrivalReminders(trip: Trip, today: CalendarDate, preferences: Preferences): ArrivalReminder[] {
  const { arrivalDate, departureDate, type } = trip;
  const isInChina = arrivalDate !== null && arrivalDate <= today && (departureDate === null || today <= departureDate);
  return REMINDERS.filter(
    ({ tripTypes, dismissalKey }) => isInChina && tripTypes.includes(type) && preferences[dismissalKey] !== arrivalDate,
  );
}
