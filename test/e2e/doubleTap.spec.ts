import { expect } from '@playwright/test';
import { clickControl, openPreview, test, waitForText } from '../support/previewTest';

// These need real hit testing, which the acceptance tests lack.

test('a double tap on Continue skips no question', async ({ page }) => {
  await openPreview(page);
  await clickControl(page, 'Set up my trip');

  await page.getByRole('button', { name: 'Continue' }).dblclick();

  await expect(page.getByRole('img', { name: 'Step 2 of 4' })).toBeVisible();
});

test('a double tap on the shutter does not cancel the scan', async ({ page }) => {
  await openPreview(page, { sample: 'planning' });
  await clickControl(page, 'Scan menu');

  await page.getByRole('button', { name: 'Take photo' }).dblclick();

  await waitForText(page, 'Kung Pao chicken');
});
