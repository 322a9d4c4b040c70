import { useNavigationState } from '@react-navigation/native';
import { useEffect } from 'react';
import { useStores } from './useStores';

const CARD_ROUTE_NAMES = ['ShowCard', 'AllergyCard', 'MedicalCard', 'DriverMode'];

/** Keeps the screen bright and awake while a card is the top screen and the app is in the foreground. Call it in an `observer`. */
export function useMaxBrightness(): void {
  const { brightnessStore, deviceStore } = useStores();
  // Focus would not do: it is lost for a moment between a card and Driver Mode, and the brightness would flicker.
  const isCardOnTop = useNavigationState(({ routes, index }) => CARD_ROUTE_NAMES.includes(routes[index]?.name ?? ''));
  const isEnabled = isCardOnTop && deviceStore.isForeground;
  useEffect(() => (isEnabled ? brightnessStore.acquireLock() : undefined), [brightnessStore, isEnabled]);
}
