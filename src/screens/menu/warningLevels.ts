import type { WarningLevel } from '../../domain/allergens/findWarning';
import type { Tone } from '../../theme/tones';

export const WARNING_LABELS: Record<WarningLevel, string> = { contains: 'Contains', mayContain: 'May contain' };

/** For what the user avoids. Every other allergen is neutral. */
export const WARNING_TONES: Record<WarningLevel, Tone> = { contains: 'danger', mayContain: 'warning' };
