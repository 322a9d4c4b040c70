import { expect } from '@playwright/test';
import { clickControl, fillField, openPreview, test } from '../support/previewTest';

for (const characterCount of [2, 30, 200]) {
  test(`Driver Mode fills the screen with ${characterCount} characters and clips none`, async ({ page }) => {
    await openPreview(page, { sample: 'planning' });
    await clickControl(page, 'Cards', 'tab');
    await clickControl(page, 'New card');
    await fillField(page, 'Chinese', '停车后请在路口等我，'.repeat(20).slice(0, characterCount));
    await clickControl(page, 'Save');
    await clickControl(page, 'My card 停车');

    await clickControl(page, 'Rotate');
    await page.setViewportSize({ width: 568, height: 320 });

    const getHeight = async testId => (await page.getByTestId(testId).last().boundingBox()).height;
    await expect(async () => {
      const filledFraction = (await getHeight('fitted-text')) / (await getHeight('driver-text-area'));
      expect(filledFraction).toBeGreaterThan(0.7);
      expect(filledFraction).toBeLessThanOrEqual(1);
    }).toPass();
  });
}
