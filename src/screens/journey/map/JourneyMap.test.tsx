import { render, screen, userEvent, waitFor } from '@testing-library/react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { buildLongRoute, buildRoute, bundledCities } from '../../../../test/support/bundledCities';
import { JourneyMap } from './JourneyMap';

const buildMap = (route, onPressCity = jest.fn()) => (
  <GestureHandlerRootView>
    <JourneyMap
      route={route}
      referenceCities={bundledCities}
      padding={{ top: 100, bottom: 300 }}
      onPressCity={onPressCity}
    />
  </GestureHandlerRootView>
);

it('numbers the pins in visit order', async () => {
  await render(buildMap(buildRoute('shanghai', 'beijing', 'xian')));

  expect(screen.getByRole('button', { name: 'Pin 2: Beijing' })).toBeOnTheScreen();
});

it('stacks repeat visits on one pin', async () => {
  await render(buildMap(buildRoute('shanghai', 'beijing', 'xian', 'shanghai')));

  expect(screen.getByRole('button', { name: 'Pins 1, 4: Shanghai' })).toBeOnTheScreen();
});

it('reports the city of a pressed pin', async () => {
  const onPressCity = jest.fn();
  await render(buildMap(buildRoute('shanghai', 'beijing'), onPressCity));

  await userEvent.press(screen.getByRole('button', { name: 'Pin 1: Shanghai' }));

  expect(onPressCity).toHaveBeenCalledWith('shanghai');
});

it('adds a pin for a new check-in outside the view', async () => {
  await render(buildMap(buildRoute('shanghai')));

  await screen.rerender(buildMap(buildRoute('shanghai', 'kashgar')));

  expect(screen.getByRole('button', { name: 'Pin 2: Kashgar' })).toBeOnTheScreen();
});

it('mounts few pins for 500 check-ins', async () => {
  await render(buildMap(buildLongRoute(500)));

  expect(screen.getAllByRole('button', { name: /^Pin/ }).length).toBeLessThan(50);
});

it('cannot zoom out past all of China', async () => {
  await render(buildMap([]));

  expect(screen.getByRole('button', { name: 'Zoom out' })).toBeDisabled();
});

it('can zoom out after zooming in', async () => {
  await render(buildMap([]));

  await userEvent.press(screen.getByRole('button', { name: 'Zoom in' }));

  await waitFor(() => expect(screen.getByRole('button', { name: 'Zoom out' })).toBeEnabled(), { timeout: 20_000 });
});
