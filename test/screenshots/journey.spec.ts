import { clickControl, fillField, openPreview, pickFiles, test, waitForText } from '../support/previewTest';
import { captureScreen } from './captureScreen';

test('first check-in', async ({ page }) => {
  await page.clock.install();
  await openPreview(page, { sample: 'planning' });
  await clickControl(page, 'Journey', 'tab');
  await captureScreen(page, 'journey-empty', { isDense: true });
  await clickControl(page, 'Check in');
  await fillField(page, 'Note', 'Ordered a whole dinner from a menu with no pictures.');
  await pickFiles(page, 'Add photos', Array(3).fill('dev/samples/menu.jpg'));
  await captureScreen(page, 'check-in-form');
  await clickControl(page, 'Save');
  await waitForText(page, 'Badges unlocked');
  // The celebration would otherwise leave between the two screenshots.
  await page.clock.pauseAt(await page.evaluate(() => Date.now() + 1000));
  await captureScreen(page, 'journey-celebration', { isPaused: true });
  await page.clock.resume();
  await clickControl(page, 'Pin 1');
  await captureScreen(page, 'check-in-detail');
  await clickControl(page, 'Photo 1');
  await captureScreen(page, 'check-in-photo');

  await page.evaluate(() => void indexedDB.deleteDatabase('keyval-store'));
  await openPreview(page);
  await clickControl(page, 'Journey', 'tab');
  await clickControl(page, 'Pin 1');
  await captureScreen(page, 'check-in-photos-missing');
});

test('journey and badges', async ({ page }) => {
  await openPreview(page, { sample: 'travelling', photos: 'denied' });
  await clickControl(page, 'Journey', 'tab');
  await captureScreen(page, 'journey', { isDense: true });
  await clickControl(page, '12 badges');
  await captureScreen(page, 'badges', { isDense: true });
  await clickControl(page, 'Dragon');
  await captureScreen(page, 'badge-detail');
  await clickControl(page, 'Close');
  await clickControl(page, 'Back');
  await clickControl(page, 'Check in');
  await clickControl(page, 'Add photos');
  await clickControl(page, 'Save');
  await captureScreen(page, 'check-in-invalid-photos-denied');
});

test('500 check-ins', async ({ page }) => {
  await openPreview(page, { sample: 'large' });
  await clickControl(page, 'Journey', 'tab');
  await captureScreen(page, 'journey-many');
  await clickControl(page, /^Pin.*Beijing/);
  await captureScreen(page, 'journey-repeat-visits');
});
