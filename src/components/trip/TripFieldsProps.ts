import type { Trip } from '../../domain/trip/trip';

/** The props of each group of fields that onboarding and Settings share. */
export interface TripFieldsProps {
  value: Trip;
  onChange: (changes: Partial<Trip>) => void;
}
