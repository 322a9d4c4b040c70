import { ALLERGEN_NAMES } from '../../src/domain/allergens/allergen';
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
  await page.getByText('no Mandarin voice').waitFor({ state: 'hidden' });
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
  await clickControl(page, 'Allergens and diet');
  for (const { en } of Object.values(ALLERGEN_NAMES)) {
    await page.getByRole('checkbox', { name: en, exact: true }).check();
  }
  await captureScreen(page, 'settings-allergens-all');
  await clickControl(page, 'Save');
  await captureScreen(page, 'allergy-card-all-allergens', { isDense: true });
  await clickControl(page, 'Close');
  await clickControl(page, 'Dishes');
  await captureScreen(page, 'dictionary-all-allergens');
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

test('many addresses with long names', async ({ page }) => {
  await openPreview(page, { sample: 'travelling' });
  await clickControl(page, 'Addresses');
  for (const type of ['Other', 'Restaurant', 'Office']) {
    await clickControl(page, 'New address');
    await fillField(page, 'Chinese name', '上海张江高科技园区国际会议中心东区第三接待大厅');
    await fillField(
      page,
      'Chinese address',
      '上海市浦东新区张江高科技园区科苑路1500号东区3号楼28层2801室（近祖冲之路，地铁2号线5号口）',
    );
    await clickControl(page, type, 'radio');
    await fillField(
      page,
      'English name',
      'Zhangjiang Hi-Tech Park International Conference Centre, East Reception Hall',
    );
    await clickControl(page, 'Save');
  }
  await captureScreen(page, 'addresses-many', { isDense: true });
  await clickControl(page, 'Zhangjiang');
  await captureScreen(page, 'address-detail-long-name');
  await clickControl(page, 'Show to driver');
  await page.setViewportSize(LANDSCAPE_VIEWPORT);
  await captureScreen(page, 'driver-mode-long-address');
});

test('maps unavailable', async ({ page }) => {
  await openPreview(page, { sample: 'travelling', network: 'offline' });
  await clickControl(page, 'Navigate');
  await captureScreen(page, 'address-maps-unavailable');
});
