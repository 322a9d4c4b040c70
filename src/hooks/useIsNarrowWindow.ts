import { useWindowDimensions } from 'react-native';

/** True on the smallest phones, which are 320 points wide. */
export function useIsNarrowWindow(): boolean {
  return useWindowDimensions().width < 360;
}
