import { useIsFocused } from '@react-navigation/native';
import { StatusBar } from 'react-native';
import type { ColorScheme } from '../theme/colors';

/** Overrides the status bar while its screen is focused. `backgroundScheme` describes what is behind the bar. */
export function FocusedStatusBar({ backgroundScheme }: { backgroundScheme: ColorScheme }) {
  return useIsFocused() && <StatusBar barStyle={backgroundScheme === 'dark' ? 'light-content' : 'dark-content'} />;
}
