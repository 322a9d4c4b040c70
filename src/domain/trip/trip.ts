import type { FoodRestrictions } from '../allergens/foodRestrictions';
import type { CalendarDate } from '../calendar/calendarDate';

export const TRIP_TYPES = ['tourist', 'transit', 'business', 'student', 'nomad'] as const;

export type TripType = (typeof TRIP_TYPES)[number];

export const TRIP_TYPE_NAMES: Record<TripType, string> = {
  tourist: 'Tourist',
  transit: 'Transit',
  business: 'Business',
  student: 'Student',
  nomad: 'Nomad',
};

export interface Trip extends FoodRestrictions {
  type: TripType;
  arrivalDate: CalendarDate | null;
  departureDate: CalendarDate | null;
  cityId: string;
  /** ISO 3166-1 alpha-2. */
  nationality: string | null;
  /** ISO 4217. */
  homeCurrency: string;
}

export const DEFAULT_TRIP: Trip = {
  type: 'tourist',
  arrivalDate: null,
  departureDate: null,
  cityId: 'beijing',
  nationality: null,
  homeCurrency: 'USD',
  allergenIds: [],
  dietId: null,
};

/** Returns the message for the departure field, or undefined when the dates are valid. */
export function getDepartureDateError({ arrivalDate, departureDate }: Trip): string | undefined {
  const isReversed = arrivalDate !== null && departureDate !== null && departureDate < arrivalDate;
  return isReversed ? 'Choose a day on or after your arrival.' : undefined;
}
