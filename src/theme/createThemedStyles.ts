import { useContext } from 'react';
import { StyleSheet, type ImageStyle, type TextStyle, type ViewStyle } from 'react-native';
import { colorsByScheme, type Colors } from './colors';
import { ColorSchemeContext } from './useColors';

/** Builds the styles once for each scheme, and returns a hook that selects the current ones. */
export function createThemedStyles<Styles extends Record<string, ViewStyle | TextStyle | ImageStyle>>(
  buildStyles: (colors: Colors) => Styles,
): () => Styles {
  const stylesByScheme = {
    light: StyleSheet.create(buildStyles(colorsByScheme.light)),
    dark: StyleSheet.create(buildStyles(colorsByScheme.dark)),
  };
  return function useStyles() {
    return stylesByScheme[useContext(ColorSchemeContext)];
  };
}
