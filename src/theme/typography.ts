// Each family is one bundled file, named after its PostScript name. `fontWeight` applies to the system font only.
const serif = { fontFamily: 'Fraunces-SemiBold', fontWeight: '700' } as const;
const semiBold = { fontFamily: 'Inter-SemiBold', fontWeight: '700' } as const;
const medium = { fontFamily: 'Inter-Medium', fontWeight: '500' } as const;
const regular = { fontFamily: 'Inter-Regular', fontWeight: '400' } as const;

export const typography = {
  display: { ...serif, fontSize: 56, lineHeight: 62, letterSpacing: -1 },
  figure: { ...serif, fontSize: 40, lineHeight: 46, letterSpacing: -0.6 },
  title: { ...serif, fontSize: 32, lineHeight: 38, letterSpacing: -0.5 },
  heading: { ...serif, fontSize: 21, lineHeight: 26, letterSpacing: -0.2 },
  numeral: { ...semiBold, fontSize: 40, lineHeight: 46, letterSpacing: -0.5 },
  lead: { ...regular, fontSize: 18, lineHeight: 26 },
  rowTitle: { ...semiBold, fontSize: 16, lineHeight: 22, letterSpacing: -0.15 },
  rowText: { ...medium, fontSize: 16, lineHeight: 22, letterSpacing: -0.15 },
  body: { ...regular, fontSize: 15, lineHeight: 21 },
  label: { ...semiBold, fontSize: 14, lineHeight: 19 },
  caption: { ...regular, fontSize: 13, lineHeight: 18 },
  tag: { ...semiBold, fontSize: 12, lineHeight: 16 },
  tab: { ...medium, fontSize: 11, lineHeight: 14 },
  overline: { ...semiBold, fontSize: 12, lineHeight: 16, letterSpacing: 0.7, textTransform: 'uppercase' },
} as const;

export type TextVariant = keyof typeof typography;

const MAX_SCALED_TEXT_SIZE = 34;

/** Small text follows the system's text size up to 200%. Text that is already large grows less. */
export function getMaxFontScale(variant: TextVariant): number {
  const { fontSize } = typography[variant];
  return Math.min(2, Math.max(1.25, MAX_SCALED_TEXT_SIZE / fontSize));
}
