const lightColors = {
  background: '#F7F4EE',
  surface: '#FFFFFF',
  surfaceMuted: '#EEEAE1',
  /** A selected control on `surfaceMuted`. */
  surfaceRaised: '#FFFFFF',
  border: '#E4DFD4',
  /** The outline of an unticked control. */
  outline: '#7F8A87',
  text: '#15211F',
  textSecondary: '#5A6663',
  primary: '#0B5F55',
  onPrimary: '#FFFFFF',
  primaryContainer: '#E0EFEA',
  danger: '#BF2718',
  dangerContainer: '#FDEAE6',
  dangerFill: '#C62A1A',
  warning: '#855400',
  warningContainer: '#FCF0D6',
  spice: '#C2570C',
  /** Decoration only: it lacks the contrast for text on paper. */
  accent: '#E9BE66',
  /** Text and icons over `dangerFill`, the mountain header, the camera and photos. */
  onFill: '#FFFFFF',
  onFillSecondary: '#DDEEE9',
  /** A control over a fill, and over a camera image or photo. */
  fillOverlay: 'rgba(255, 255, 255, 0.16)',
  photoOverlay: 'rgba(0, 0, 0, 0.62)',
  /** The top of the mountain header. */
  sky: '#093F3B',
  weatherFill: '#26668A',
  photoBackground: '#121110',
  scrim: 'rgba(8, 16, 15, 0.5)',
  shadow: 'rgba(60, 48, 20, 0.07)',
};

export type ColorRole = keyof typeof lightColors;
export type Colors = Record<ColorRole, string>;
export type ColorScheme = 'light' | 'dark';

export const colorsByScheme: Record<ColorScheme, Colors> = {
  light: lightColors,
  dark: {
    ...lightColors,
    background: '#0D1413',
    surface: '#17211F',
    surfaceMuted: '#202C2A',
    surfaceRaised: '#364744',
    border: '#283532',
    outline: '#71807C',
    text: '#EEF2EF',
    textSecondary: '#9CABA7',
    primary: '#63CDB8',
    onPrimary: '#06241F',
    primaryContainer: '#14352F',
    danger: '#FF9384',
    dangerContainer: '#3B1813',
    warning: '#F0C469',
    warningContainer: '#352A10',
    spice: '#F08A3C',
    sky: '#091A20',
    weatherFill: '#1A4660',
    scrim: 'rgba(0, 0, 0, 0.66)',
    shadow: 'rgba(0, 0, 0, 0.2)',
  },
};

/** The six bands of the US air quality index, from good to hazardous. */
export const AIR_QUALITY_COLORS = ['#4DA66C', '#DDB021', '#E58128', '#CC3A2E', '#85489C', '#7A2433'] as const;
