import { useContext } from 'react';
import { ColorSchemeContext } from '../../../theme/useColors';

const PALETTES = {
  light: {
    sea: '#B4D6DA',
    shallows: '#C6E2E2',
    coast: '#8DB9BB',
    river: '#96C4CD',
    desert: '#F3E3C0',
    steppe: '#F3EDD9',
    lowland: '#E2EBD2',
    peakLight: '#CFDCC0',
    peakShade: '#ADC7AE',
    seaText: '#2C5F68',
    regionText: '#77602F',
    cityText: '#4C5955',
    pinOutline: '#FFFFFF',
    pinShadow: 'rgba(21, 48, 42, 0.28)',
    latestPinText: '#2E2104',
    latestPinHalo: 'rgba(222, 168, 56, 0.3)',
  },
  dark: {
    sea: '#08181E',
    shallows: '#0D242B',
    coast: '#2C5559',
    river: '#2D5B65',
    desert: '#313429',
    steppe: '#24322C',
    lowland: '#1D342D',
    peakLight: '#385347',
    peakShade: '#2C4438',
    seaText: '#74A3AD',
    regionText: '#B3A57E',
    cityText: '#B0BEBA',
    pinOutline: '#0D1413',
    pinShadow: 'rgba(0, 0, 0, 0.5)',
    latestPinText: '#2E2104',
    latestPinHalo: 'rgba(233, 190, 102, 0.22)',
  },
};

export function useMapPalette() {
  return PALETTES[useContext(ColorSchemeContext)];
}
