import { act, render } from '@testing-library/react-native';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { bundledContent } from '../../src/adapters/native/bundledContent';
import { App } from '../../src/app/App';
import { startApp } from '../../src/app/startApp';
import { createTestServices } from './createTestServices';

// Animations and list batches would otherwise update the screen between a test's steps. `findBy` queries advance time.
jest.useFakeTimers({ doNotFake: ['nextTick', 'queueMicrotask', 'setImmediate'] });

const WINDOW_METRICS = {
  frame: { x: 0, y: 0, width: 390, height: 844 },
  insets: { top: 47, right: 0, bottom: 34, left: 0 },
};

/** Renders the whole app past onboarding. `seedData` first writes through the real stores. */
export async function renderApp({ services = createTestServices(), trip = {}, seedData = undefined } = {}) {
  const { stores, stopApp } = await startApp(services);
  await stores.tripStore.createTrip(trip);
  await seedData?.(stores);
  await stopApp();
  return launchApp(services);
}

/** `renderApp` with the content pack that ships. */
export function renderAppWithDictionary(options = {}) {
  return renderApp({ ...options, services: createTestServices({ bundledContent }) });
}

/** Renders the whole app on whatever `services` holds: a fresh install by default. */
export async function launchApp(services = createTestServices()) {
  // The app's own provider inherits these metrics, which a phone reports natively.
  await render(
    <SafeAreaProvider initialMetrics={WINDOW_METRICS}>
      <App services={services} />
    </SafeAreaProvider>,
  );
  await flushPromises();
  return services;
}

/** The fakes and SQLite resolve in microtasks, so one macrotask later everything pending has rendered. */
export function flushPromises() {
  return act(() => new Promise(resolve => setImmediate(resolve)));
}
