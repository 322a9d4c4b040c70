import { expect } from '@playwright/test';
import QRCode from 'qrcode';
import { clickControl, openPreview, pickFiles, test, waitForText } from '../support/previewTest';

test('Tesseract reads a menu photo, and the scan survives a reload', async ({ page }) => {
  await openPreview(page, { sample: 'planning', network: 'offline' });
  await clickControl(page, 'Scan menu');
  await clickControl(page, 'Take photo');
  await waitForText(page, 'Kung Pao chicken');

  await page.reload();
  await clickControl(page, 'Scan menu');
  await clickControl(page, 'History');
  await clickControl(page, 'flagged');

  await expect(page.getByRole('button', { name: /^Contains peanut.* Kung Pao chicken/ })).toBeVisible();
});

test('a real QR image is decoded and labelled as payment', async ({ page }) => {
  await openPreview(page, { sample: 'planning', camera: 'denied' });
  await clickControl(page, 'Check QR');

  await pickFiles(page, 'Pick a photo', {
    name: 'code.png',
    mimeType: 'image/png',
    buffer: await QRCode.toBuffer('wxp://f2f0Example'),
  });

  await expect(page.getByRole('heading', { name: 'Payment code' })).toBeVisible();
});
