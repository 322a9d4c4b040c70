import { clickControl, openPreview, pickFiles, test, waitForText } from '../support/previewTest';
import { captureScreen } from './captureScreen';

test('menu scan', async ({ page }) => {
  await openPreview(page, { sample: 'planning' });
  await clickControl(page, 'Scan menu');
  await captureScreen(page, 'scan-camera', { isDense: true });
  await clickControl(page, 'Take photo');
  await waitForText(page, 'Recipes vary');
  await captureScreen(page, 'scan-result', { isDense: true });
  await clickControl(page, 'View the whole photo');
  await captureScreen(page, 'scan-photo');
  await clickControl(page, 'On the photo: Kung Pao');
  await captureScreen(page, 'dish-detail', { isDense: true });
  await clickControl(page, 'Show to server');
  await captureScreen(page, 'dish-question-card');
  await clickControl(page, 'Close');
  await clickControl(page, 'Back');
  await clickControl(page, 'Close');
  await clickControl(page, 'Unknown', 'tab');
  await clickControl(page, 'Translate');
  await clickControl(page, 'Other text');
  await captureScreen(page, 'scan-result-unmatched', { isDense: true });
  await clickControl(page, 'Search dictionary');
  await clickControl(page, 'Scanned menus');
  await captureScreen(page, 'scan-history');
});

test('menu scan failures', async ({ page }) => {
  await openPreview(page, { sample: 'planning', camera: 'denied' });
  await clickControl(page, 'Scan menu');
  await captureScreen(page, 'scan-camera-denied', { isDense: true });
  await pickFiles(page, 'Pick a photo', { name: 'menu.jpg', mimeType: 'image/jpeg', buffer: Buffer.from('text') });
  await waitForText(page, 'That file did not open');
  await captureScreen(page, 'scan-unreadable-file');
  await clickControl(page, 'Back to the camera');
  await pickFiles(page, 'Pick a photo', Array(20).fill('dev/samples/menu.jpg'));
  await waitForText(page, /Photo [2-9] of 20/);
  await captureScreen(page, 'scan-progress');
});
