import { expect } from '@playwright/test';
import { clickControl, openPreview, test, waitForText } from '../support/previewTest';

test('a wide window shows the app in a phone-sized frame', async ({ page }) => {
  await page.setViewportSize({ width: 1280, height: 900 });

  await openPreview(page);

  await expect(page.frameLocator('iframe').getByRole('button', { name: 'Set up my trip' })).toBeVisible();
  await expect(page.locator('iframe')).toHaveCSS('width', '390px');
});

test('Clear all data still holds after a reload', async ({ page }) => {
  await openPreview(page, { sample: 'travelling' });
  await clickControl(page, 'Settings');
  await clickControl(page, 'Clear all data');
  await clickControl(page, 'Erase everything');
  await waitForText(page, 'Set up my trip');

  await openPreview(page);

  await expect(page.getByRole('button', { name: 'Set up my trip' })).toBeVisible();
});
