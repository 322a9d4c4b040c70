import { useWindowDimensions } from 'react-native';

/** True on a phone whose height leaves no room for decoration. */
export function useIsShortWindow(): boolean {
  return useWindowDimensions().height < 680;
}
