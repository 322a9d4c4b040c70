import { clickControl, fillField, openPreview, test, waitForText } from '../support/previewTest';
import { captureScreen } from './captureScreen';

test('live info', async ({ page }) => {
  await openPreview(page, { sample: 'travelling' });
  await waitForText(page, 'Air quality');
  await captureScreen(page, 'home-arrived', { isDense: true });
  await clickControl(page, 'Convert');
  await captureScreen(page, 'live-info', { isDense: true });
  await fillField(page, 'Amount in CNY', '1.234');
  await captureScreen(page, 'live-info-ambiguous');
  await page.getByText('What to eat').evaluate(element => element.scrollIntoView({ block: 'center' }));
  await captureScreen(page, 'live-info-city-tips');

  await openPreview(page, { network: 'offline', time: '2027-01-09T08:45:00Z' });
  await clickControl(page, 'Convert');
  await captureScreen(page, 'live-info-stale');
});

test('live info never loaded', async ({ page }) => {
  await openPreview(page, { sample: 'planning', backend: 'failing' });
  await clickControl(page, 'Convert');
  await captureScreen(page, 'live-info-no-snapshot');
  await clickControl(page, 'Type a rate');
  await fillField(page, 'Yuan for 1 GBP', '0');
  await clickControl(page, 'Save');
  await captureScreen(page, 'live-info-rate-invalid');

  await openPreview(page, { backend: 'none' });
  await clickControl(page, 'Convert');
  await captureScreen(page, 'live-info-no-backend');
});

test('no air quality reading', async ({ page }) => {
  await page.route('**/live-info*', async route => {
    const liveInfo = await (await route.fetch()).json();
    await route.fulfill({ json: { ...liveInfo, aqi: null, tempC: -12, code: 'snow' } });
  });
  await openPreview(page, { sample: 'travelling' });
  await waitForText(page, '-12°');
  await captureScreen(page, 'home-no-air-quality');
  await clickControl(page, 'Convert');
  await fillField(page, 'Amount in CNY', '12,345,678.90');
  await captureScreen(page, 'live-info-no-air-quality', { isDense: true });
});
