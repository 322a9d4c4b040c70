import type { CalendarDate } from './calendar/calendarDate';
import { DEFAULT_ALLERGY_CARD_OPTIONS, type AllergyCardOptions } from './cards/allergyCardOptions';
import { EMPTY_MEDICAL_PROFILE, type MedicalProfile } from './emergency/medicalProfile';
import type { OwnRate } from './money/exchangeRate';

/** Single values that the app keeps. Each is stored as JSON under its key, so a changed shape needs a migration. */
export interface Preferences {
  /** The arrival date for which the reminder was dismissed. A later trip shows it again. */
  registrationReminderDismissedFor: CalendarDate | null;
  residencePermitReminderDismissedFor: CalendarDate | null;
  allergyCardOptions: AllergyCardOptions;
  medicalProfile: MedicalProfile;
  ownRates: OwnRate[];
  lastContentCheckAt: number;
}

export const DEFAULT_PREFERENCES: Preferences = {
  registrationReminderDismissedFor: null,
  residencePermitReminderDismissedFor: null,
  allergyCardOptions: DEFAULT_ALLERGY_CARD_OPTIONS,
  medicalProfile: EMPTY_MEDICAL_PROFILE,
  ownRates: [],
  lastContentCheckAt: 0,
};
