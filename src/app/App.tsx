import { StatusBar, useColorScheme } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { ToastProvider } from '../components/ToastProvider';
import { NewerDatabaseError } from '../database/migrateUserDatabase';
import { ClearAllDataContext } from '../hooks/useClearAllData';
import { ServicesContext, useServices } from '../hooks/useServices';
import { StoresContext } from '../hooks/useStores';
import { FailureScreen } from '../screens/startup/FailureScreen';
import { StartingScreen } from '../screens/startup/StartingScreen';
import type { Services } from '../services/Services';
import { ColorSchemeContext } from '../theme/useColors';
import { AppNavigation } from './AppNavigation';
import { RenderErrorBoundary } from './RenderErrorBoundary';
import { useStartup } from './useStartup';

export function App({ services }: { services: Services }) {
  const colorScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <ServicesContext value={services}>
          <ColorSchemeContext value={colorScheme}>
            <StatusBar barStyle={colorScheme === 'dark' ? 'light-content' : 'dark-content'} />
            <ToastProvider>
              <AppContent />
            </ToastProvider>
          </ColorSchemeContext>
        </ServicesContext>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

function AppContent() {
  const { state, restartApp, clearAllData } = useStartup(useServices());
  switch (state.status) {
    case 'starting':
      return <StartingScreen />;
    case 'failed':
      return (
        <FailureScreen
          failure={state.error instanceof NewerDatabaseError ? 'newerDatabase' : 'startup'}
          onRetry={restartApp}
        />
      );
    case 'ready':
      return (
        <StoresContext value={state.app.stores}>
          <ClearAllDataContext value={() => clearAllData(state.app)}>
            <RenderErrorBoundary>
              <AppNavigation />
            </RenderErrorBoundary>
          </ClearAllDataContext>
        </StoresContext>
      );
  }
}
