import { createContext, useContext } from 'react';
import { colorsByScheme, type Colors, type ColorScheme } from './colors';

/** `App` provides the system's scheme. A screen overrides it: cards shown to others are always light. */
export const ColorSchemeContext = createContext<ColorScheme>('light');

export function useColors(): Colors {
  return colorsByScheme[useContext(ColorSchemeContext)];
}
