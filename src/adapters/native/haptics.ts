import HapticFeedback, { type HapticFeedbackTypes } from 'react-native-haptic-feedback';
import type { HapticEffect, Haptics } from '../../services/Haptics';

const FEEDBACK_TYPES: Record<HapticEffect, keyof typeof HapticFeedbackTypes> = {
  tick: 'impactLight',
  capture: 'impactMedium',
  alert: 'notificationWarning',
};

export const haptics: Haptics = {
  playEffect: effect => HapticFeedback.trigger(FEEDBACK_TYPES[effect]),
};
