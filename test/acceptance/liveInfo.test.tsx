import { act, screen } from '@testing-library/react-native';
import manifest from '../../generated/content/manifest.json';
import { createFakeBackend } from '../support/createFakeBackend';
import { createTestServices } from '../support/createTestServices';
import { flushPromises, renderApp } from '../support/renderApp';
import { emitDeviceEvent, enterText, pressButton, pressTab, restartApp, scanMenu } from '../support/userActions';

const MINUTE_MS = 60_000;

describe('with a backend', () => {
  let services;
  let backend;

  beforeEach(async () => {
    backend = createFakeBackend();
    services = await renderApp({ services: createTestServices({ backend }), trip: { homeCurrency: 'EUR' } });
  });

  it('check 9: shows a 7-hour-old snapshot offline, with the stale badge and its time', async () => {
    services.clock.timestamp += 7 * 60 * MINUTE_MS;
    backend.liveInfoProvider.fetchLiveInfo.mockRejectedValue(new TypeError('Network request failed'));
    await restartApp(services);
    await emitDeviceEvent(services.connectivityEvents, false);

    await pressButton('Convert');

    expect(screen.getByText('24°')).toBeOnTheScreen();
    expect(screen.getByText('Stale')).toBeOnTheScreen();
    expect(screen.getByText('Offline · as of 10:00, 7 hours ago')).toBeOnTheScreen();
  });

  it.each([
    [29, 1],
    [30, 2],
  ])('on foreground after %i minutes has made %i requests', async (minuteCount, expectedRequestCount) => {
    await emitDeviceEvent(services.foregroundEvents, false);
    services.clock.timestamp += minuteCount * MINUTE_MS;

    await emitDeviceEvent(services.foregroundEvents, true);

    expect(backend.liveInfoProvider.fetchLiveInfo).toHaveBeenCalledTimes(expectedRequestCount);
  });

  it('refreshes when the connection returns', async () => {
    await emitDeviceEvent(services.connectivityEvents, false);
    services.clock.timestamp += 60 * MINUTE_MS;

    await emitDeviceEvent(services.connectivityEvents, true);

    expect(backend.liveInfoProvider.fetchLiveInfo).toHaveBeenCalledTimes(2);
  });

  it('ignores the 30-minute limit on pull to refresh', async () => {
    await pressButton('Convert');
    const [scrollView] = screen.container.queryAll(node => node.props.refreshControl);

    await act(() => scrollView.props.refreshControl.props.onRefresh());
    await flushPromises();

    expect(backend.liveInfoProvider.fetchLiveInfo).toHaveBeenCalledTimes(2);
  });

  it('converts a typed amount to USD', async () => {
    await pressButton('Convert');
    await pressTab('USD');

    await enterText('Amount in CNY', '¥２６８');

    expect(screen.getByText('$37.06')).toBeOnTheScreen();
  });

  it('says when an amount is ambiguous', async () => {
    await pressButton('Convert');

    await enterText('Amount in CNY', '1.234');

    expect(screen.getByText('That can be read two ways')).toBeOnTheScreen();
  });

  it('shows menu prices in the home currency', async () => {
    await scanMenu(services, '宫保鸡丁 38元');

    expect(screen.getByText('€4.75')).toBeOnTheScreen();
  });

  it('sends only the requested line for translation, and labels the answer', async () => {
    await scanMenu(services, '月下独酌 32元', '宫保鸡丁 38元');

    await pressButton('Translate');

    expect(backend.translator.translateText.mock.calls).toEqual([['月下独酌']]);
    expect(screen.getByText('Machine translation: Drinking alone under the moon')).toBeOnTheScreen();
  });

  it('says when translation fails', async () => {
    backend.translator.translateText.mockRejectedValue(new TypeError('Network request failed'));
    await scanMenu(services, '月下独酌 32元');

    await pressButton('Translate');

    expect(screen.getByText('Translation unavailable offline')).toBeOnTheScreen();
  });

  it('installs a newer content pack from Settings', async () => {
    backend.publishPack();
    await pressButton('Settings');

    await pressButton('Check for updates');

    expect(screen.getByText(`Content version ${manifest.version + 1}`)).toBeOnTheScreen();
  });
});

it('asks to connect once when there has never been a snapshot', async () => {
  const backend = createFakeBackend();
  backend.liveInfoProvider.fetchLiveInfo.mockRejectedValue(new TypeError('Network request failed'));
  await renderApp({ services: createTestServices({ backend }) });

  await pressButton('Convert');

  expect(screen.getByText('Connect once to load rates')).toBeOnTheScreen();
});

it('converts with the user’s own rate in a build with no backend', async () => {
  await renderApp();
  await pressButton(/Live data is not available in this build/);
  await pressButton('Type a rate');
  await enterText('Yuan for 1 USD', '6,25');

  await pressButton('Save');

  expect(screen.getByText('1 USD = 6.2500 CNY · 1 CNY = 0.1600 USD')).toBeOnTheScreen();
  expect(screen.getByText(/Your own rate/)).toBeOnTheScreen();
});
