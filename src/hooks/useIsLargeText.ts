import { useWindowDimensions } from 'react-native';

/** True when the system's text size needs side-by-side layouts to stack. */
export function useIsLargeText(): boolean {
  return useWindowDimensions().fontScale > 1.3;
}
