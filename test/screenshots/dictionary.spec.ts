import { clickControl, fillField, openPreview, test, waitForText } from '../support/previewTest';
import { captureScreen } from './captureScreen';

test.beforeEach(async ({ page }) => {
  await openPreview(page, { sample: 'planning' });
  await clickControl(page, 'Dishes');
});

test('dictionary', async ({ page }) => {
  await captureScreen(page, 'dictionary', { isDense: true });
  await page.getByRole('searchbox').fill('dumplngs');
  await waitForText(page, 'spelt alike');
  await captureScreen(page, 'dictionary-typo');
  await page.getByRole('searchbox').fill('外婆的秘密花园');
  await waitForText(page, 'No matches');
  await captureScreen(page, 'dictionary-no-results');
  await clickControl(page, 'Scanned menus');
  await captureScreen(page, 'scan-history-empty');
});

test('pasted menu and order', async ({ page }) => {
  await clickControl(page, 'Paste menu text');
  await fillField(page, 'Menu text', '牛肉面 小12 大15\n清蒸鲈鱼 68/斤\n西芹腰果炒牛肉盖饭 ¥28\n龙虾 时价');
  await captureScreen(page, 'paste-menu');
  await clickControl(page, 'Read this menu');
  await clickControl(page, /Add to order: .*cashew/i);
  await clickControl(page, /Add to order: Steamed/);
  await clickControl(page, /Add to order: Beef noodle/);
  await captureScreen(page, 'order-choose-size');
  await clickControl(page, '¥15');
  await captureScreen(page, 'scan-result-prices', { isDense: true });
  await clickControl(page, 'Show order');
  await captureScreen(page, 'order', { isDense: true });
  await clickControl(page, 'Copy allergy note');
  await captureScreen(page, 'order-allergy-note');
  await clickControl(page, 'Show to server');
  await captureScreen(page, 'order-card');
  await clickControl(page, 'Close');
  await clickControl(page, 'Delete order');
  await clickControl(page, 'Yes, delete');
  await captureScreen(page, 'order-empty');
});

test('approximate, unknown and long names', async ({ page }) => {
  await clickControl(page, 'Paste menu text');
  await fillField(
    page,
    'Menu text',
    '水者肉片 48元\n月下独酌 32元\n招牌秘制香辣孜然洋葱青椒土豆炒鱿鱼须盖浇饭 1288元\n电话 021-55500100',
  );
  await clickControl(page, 'Read this menu');
  await waitForText(page, 'Approximate match');
  await captureScreen(page, 'scan-result-approximate');
  await clickControl(page, 'Translate');
  await clickControl(page, 'Other text');
  await captureScreen(page, 'scan-result-unmatched', { isDense: true });
  await clickControl(page, 'Not in dictionary');
  await captureScreen(page, 'dish-detail-long-name', { isDense: true });
  await clickControl(page, /^Back$/);
  await clickControl(page, 'Approximate match');
  await captureScreen(page, 'dish-detail-approximate');
});
