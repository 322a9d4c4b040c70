import { clickControl, fillField, openPreview, test } from '../support/previewTest';
import { captureScreen } from './captureScreen';

const LANDSCAPE_VIEWPORT = { width: 844, height: 390 };

test('phrases', async ({ page }) => {
  await openPreview(page, { sample: 'planning' });
  await clickControl(page, 'Cards', 'tab');
  await captureScreen(page, 'cards-phrases', { isDense: true });
  await clickControl(page, 'Search');
  await page.getByRole('searchbox').fill('zzz');
  await captureScreen(page, 'cards-no-results');
  await page.getByRole('searchbox').fill('can I pay alipay');
  await clickControl(page, /Alipay/);
  await captureScreen(page, 'card-question', { isDense: true });
  await clickControl(page, 'Not sure');
  await clickControl(page, 'Speak');
  await captureScreen(page, 'card-answered-no-voice');
  await clickControl(page, 'Edit');
  await fillField(page, 'Chinese', '请'.repeat(201));
  await clickControl(page, 'Save as my card');
  await captureScreen(page, 'card-form-invalid');
});

test('allergy card', async ({ page }) => {
  await openPreview(page);
  await clickControl(page, 'Skip for now');
  await clickControl(page, 'Allergy card');
  await captureScreen(page, 'allergy-card-empty');
  await clickControl(page, 'Set allergens');
  await clickControl(page, 'Peanut', 'checkbox');
  await clickControl(page, 'Save');
  await captureScreen(page, 'allergy-card', { isDense: true });
  await clickControl(page, 'Card options');
  await captureScreen(page, 'allergy-card-options');
});

test('new address', async ({ page }) => {
  await openPreview(page, { sample: 'planning' });
  await clickControl(page, 'Addresses');
  await captureScreen(page, 'addresses-empty', { isDense: true });
  await clickControl(page, 'Paste from a booking');
  await captureScreen(page, 'address-form-import');
  await page.evaluate(() =>
    navigator.clipboard.writeText('和平饭店\n地址：上海市黄浦区南京东路20号\n电话：021-55500100/55500101'),
  );
  await clickControl(page, 'Paste copied text');
  await clickControl(page, 'Save');
  await captureScreen(page, 'address-form-invalid', { isDense: true });
});

test('saved addresses', async ({ page }) => {
  await openPreview(page, { sample: 'travelling' });
  await clickControl(page, 'Addresses');
  await captureScreen(page, 'addresses', { isDense: true });
  await clickControl(page, 'Airports and stations');
  await captureScreen(page, 'destinations');
  await clickControl(page, 'Hongqiao Railway');
  await captureScreen(page, 'destination');
  await clickControl(page, 'Close');
  await clickControl(page, 'Back');
  await clickControl(page, 'Peace Hotel');
  await captureScreen(page, 'address-detail', { isDense: true });
  await clickControl(page, 'Show to driver');
  await page.setViewportSize(LANDSCAPE_VIEWPORT);
  await captureScreen(page, 'driver-mode');
});

test('longest card', async ({ page }) => {
  await openPreview(page, { sample: 'planning' });
  await clickControl(page, 'Cards', 'tab');
  await clickControl(page, 'New card');
  await fillField(page, 'Chinese', '请帮我给酒店打电话。'.repeat(20));
  await clickControl(page, 'Save');
  await clickControl(page, '请帮我');
  await captureScreen(page, 'card-long-text');
  await clickControl(page, 'Rotate');
  await page.setViewportSize(LANDSCAPE_VIEWPORT);
  await captureScreen(page, 'driver-mode-long-text');
});
