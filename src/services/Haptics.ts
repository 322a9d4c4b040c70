export type HapticEffect = 'tick' | 'capture' | 'alert';

export interface Haptics {
  playEffect(effect: HapticEffect): void;
}
