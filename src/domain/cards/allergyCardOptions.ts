export interface AllergyCardOptions {
  /** Who has the allergies and follows the diet. */
  subject: 'me' | 'child';
  severity: 'mild' | 'severe';
}

/** Severe until the user says otherwise, because understating an allergy is the costlier error. */
export const DEFAULT_ALLERGY_CARD_OPTIONS: AllergyCardOptions = { subject: 'me', severity: 'severe' };
