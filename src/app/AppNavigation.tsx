import { DefaultTheme, NavigationContainer, useNavigationContainerRef } from '@react-navigation/native';
import { useContext, useEffect, useMemo } from 'react';
import { CHECKLIST_DEEP_LINK } from '../domain/widget/widgetSnapshot';
import { useServices } from '../hooks/useServices';
import { useStores } from '../hooks/useStores';
import { colorsByScheme } from '../theme/colors';
import { ColorSchemeContext } from '../theme/useColors';
import { AutomaticRefresh } from './AutomaticRefresh';
import { PendingCelebration } from './PendingCelebration';
import { RootNavigator } from './RootNavigator';

export function AppNavigation() {
  const { deepLinkEvents } = useServices();
  const { contentStore, tripStore } = useStores();
  const navigationRef = useNavigationContainerRef();
  const colorScheme = useContext(ColorSchemeContext);
  const theme = useMemo(
    () => ({
      ...DefaultTheme,
      dark: colorScheme === 'dark',
      colors: { ...DefaultTheme.colors, background: colorsByScheme[colorScheme].background },
    }),
    [colorScheme],
  );

  useEffect(
    () =>
      deepLinkEvents.subscribe(url => {
        if (url === CHECKLIST_DEEP_LINK && tripStore.isOnboarded) {
          navigationRef.navigate('Checklist');
        }
      }),
    [deepLinkEvents, navigationRef, tripStore],
  );

  return (
    <NavigationContainer
      ref={navigationRef}
      theme={theme}
      // The dictionary loads after the first screen has rendered.
      onReady={() => void contentStore.loadDictionary()}
    >
      <RootNavigator />
      <AutomaticRefresh />
      <PendingCelebration navigationRef={navigationRef} />
    </NavigationContainer>
  );
}
