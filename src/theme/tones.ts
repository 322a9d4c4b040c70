import type { ColorRole } from './colors';

/** Pairs of colour roles with a contrast of at least 4.5 in both schemes. */
export const tones = {
  neutral: { background: 'surfaceMuted', foreground: 'textSecondary' },
  muted: { background: 'surfaceMuted', foreground: 'text' },
  surface: { background: 'surface', foreground: 'text' },
  primary: { background: 'primaryContainer', foreground: 'primary' },
  primaryFill: { background: 'primary', foreground: 'onPrimary' },
  warning: { background: 'warningContainer', foreground: 'warning' },
  danger: { background: 'dangerContainer', foreground: 'danger' },
  dangerFill: { background: 'dangerFill', foreground: 'onFill' },
  onFill: { background: 'fillOverlay', foreground: 'onFill' },
  onPhoto: { background: 'photoOverlay', foreground: 'onFill' },
} satisfies Record<string, { background: ColorRole; foreground: ColorRole }>;

export type Tone = keyof typeof tones;
