import { readFile } from 'node:fs/promises';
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
  await captureScreen(page, 'dish-question-card', { isDense: true });
  await clickControl(page, /^有/);
  await captureScreen(page, 'dish-question-next', { isDense: true });
  await clickControl(page, 'Next question');
  await clickControl(page, /^没有/);
  await captureScreen(page, 'dish-question-answers');
  await clickControl(page, 'Close');
  await clickControl(page, 'Back');
  await clickControl(page, 'Close');

  await clickControl(page, 'Search dictionary');
  await clickControl(page, 'Scanned menus');
  await captureScreen(page, 'scan-history');
  await clickControl(page, 'Delete the scan');
  await clickControl(page, 'Yes, delete');
  await clickControl(page, /^Back$/);
  await clickControl(page, /^Back$/);
  await captureScreen(page, 'scan-deleted');
});

test('several photos and no allergens', async ({ page }) => {
  await openPreview(page);
  await clickControl(page, 'Skip for now');
  await clickControl(page, 'Scan menu');
  const blankPhoto = {
    name: 'blank.png',
    mimeType: 'image/png',
    buffer: await page.screenshot({ clip: { x: 0, y: 0, width: 8, height: 8 } }),
  };
  const menuPhoto = { name: 'menu.jpg', mimeType: 'image/jpeg', buffer: await readFile('dev/samples/menu.jpg') };
  await pickFiles(page, 'Photos', blankPhoto);
  await waitForText(page, 'No text found');
  await captureScreen(page, 'scan-no-text');
  await clickControl(page, 'Try again');
  await pickFiles(page, 'Photos', [menuPhoto, blankPhoto, menuPhoto]);
  await waitForText(page, 'Not every photo was checked');
  await captureScreen(page, 'scan-result-pages-no-allergens');
});

test('menu scan failures', async ({ page }) => {
  await openPreview(page, { sample: 'planning', camera: 'denied' });
  await clickControl(page, 'Scan menu');
  await captureScreen(page, 'scan-camera-denied', { isDense: true });
  await pickFiles(page, 'Pick a photo', { name: 'menu.jpg', mimeType: 'image/jpeg', buffer: Buffer.from('text') });
  await waitForText(page, 'That file did not open');
  await captureScreen(page, 'scan-unreadable-file');
  await clickControl(page, 'Try again');
  await pickFiles(page, 'Pick a photo', Array(20).fill('dev/samples/menu.jpg'));
  await waitForText(page, /Photo [2-9] of 20/);
  await captureScreen(page, 'scan-progress');
});
