import { clickControl, openPreview, test, waitForText } from '../support/previewTest';
import { captureScreen } from './captureScreen';

test('start-up', async ({ page }) => {
  await openPreview(page, { database: 'stalled' });
  await waitForText(page, 'Getting your kit ready');
  await captureScreen(page, 'startup-loading');
  await openPreview(page, { database: 'failing' });
  await waitForText(page, 'The app could not start');
  await captureScreen(page, 'startup-failed', { isDense: true });
});

test('onboarding', async ({ page }) => {
  await openPreview(page);
  await waitForText(page, 'Set up my trip');
  await captureScreen(page, 'onboarding-welcome', { isDense: true });
  await clickControl(page, 'Emergency numbers');
  await captureScreen(page, 'onboarding-emergency');
  await clickControl(page, 'Back');
  await clickControl(page, 'Set up my trip');
  await captureScreen(page, 'onboarding-type');
  await clickControl(page, 'Continue');
  await clickControl(page, 'Arrival date');
  await page.getByLabel('Date', { exact: true }).fill('2027-01-19');
  await clickControl(page, 'Choose Tue 19 Jan');
  await captureScreen(page, 'onboarding-dates', { isDense: true });
  await clickControl(page, 'First city');
  await captureScreen(page, 'onboarding-city-picker');
  await page.getByRole('searchbox').fill('atlantis');
  await captureScreen(page, 'onboarding-city-no-results');
  await clickControl(page, 'Close');
  await clickControl(page, 'Continue');
  await captureScreen(page, 'onboarding-nationality');
  await clickControl(page, 'Continue');
  await clickControl(page, 'Peanut', 'checkbox');
  await clickControl(page, 'Shellfish', 'checkbox');
  await page.getByText('What do you need').scrollIntoViewIfNeeded();
  await captureScreen(page, 'onboarding-allergens', { isDense: true });
});

test('home', async ({ page }) => {
  await openPreview(page, { sample: 'planning' });
  await waitForText(page, '10 days');
  await captureScreen(page, 'home-countdown', { isDense: true });
  await openPreview(page, { time: '2027-01-18T01:00:00Z' });
  await waitForText(page, '1 day');
  await captureScreen(page, 'home-one-day');
  await clickControl(page, 'Trip checklist');
  await clickControl(page, 'To do', 'tab');
  await captureScreen(page, 'checklist-overdue', { isDense: true });
  await openPreview(page, { time: '2027-01-20T01:00:00Z' });
  await waitForText(page, 'Arrived');
  await captureScreen(page, 'home-arrived-no-hotel');
});

test('home with no date', async ({ page }) => {
  await openPreview(page, { network: 'offline' });
  await clickControl(page, 'Skip for now');
  await captureScreen(page, 'home-no-date', { isDense: true });
  await clickControl(page, 'Offers');
  await captureScreen(page, 'offers-offline');
});

test('checklist', async ({ page }) => {
  await openPreview(page, { sample: 'planning' });
  await clickControl(page, 'Trip checklist');
  await captureScreen(page, 'checklist', { isDense: true });
  await clickControl(page, 'Details: Confirm your visa');
  await captureScreen(page, 'checklist-item', { isDense: true });
  await page.getByRole('textbox', { name: 'Notes' }).fill('Ask about the second entry');
  await clickControl(page, 'Back');
  await captureScreen(page, 'checklist-discard');
  await clickControl(page, 'Discard changes');
  for (const checkbox of await page.getByRole('checkbox').all()) {
    if (!(await checkbox.isChecked())) {
      await checkbox.click();
    }
  }
  await clickControl(page, 'To do', 'tab');
  await captureScreen(page, 'checklist-all-done');
  await clickControl(page, 'Back');
  await captureScreen(page, 'home-all-done');
});

test('settings and offers', async ({ page }) => {
  await openPreview(page, { sample: 'planning' });
  await clickControl(page, 'Offers');
  await captureScreen(page, 'offers');
  await clickControl(page, 'Back');
  await clickControl(page, 'Settings');
  await captureScreen(page, 'settings', { isDense: true });
  await clickControl(page, 'Trip details');
  await captureScreen(page, 'settings-trip');
  await clickControl(page, /^Back$/);
  await clickControl(page, 'About');
  await captureScreen(page, 'settings-about');
  await clickControl(page, /^Back$/);
  await clickControl(page, 'Send feedback');
  await captureScreen(page, 'settings-no-mail-app');
  await clickControl(page, 'Cancel');
  await clickControl(page, 'Clear all data');
  await captureScreen(page, 'settings-clear-data');
});

test('content update', async ({ page, baseURL }) => {
  await page.route('**/content/manifest', async route => {
    const manifest = await (await route.fetch()).json();
    await route.fulfill({ json: { ...manifest, version: manifest.version + 1 } });
  });
  // The bundled pack, slowly. Its version differs from the manifest's, so the app then rejects it.
  const session = await page.context().newCDPSession(page);
  await session.send('Network.enable');
  await page.route('**/content/packs/*', async route => {
    await session.send('Network.emulateNetworkConditions', {
      offline: false,
      latency: 0,
      downloadThroughput: 200_000,
      uploadThroughput: -1,
    });
    await route.continue({ url: `${baseURL}/assets/pack.json` });
  });
  await openPreview(page, { sample: 'planning' });
  await clickControl(page, 'Settings');
  await clickControl(page, 'Check for updates');
  await waitForText(page, 'Downloading new content');
  await captureScreen(page, 'settings-content-downloading');
  await waitForText(page, 'incomplete or damaged');
  await captureScreen(page, 'settings-content-damaged');
});
