import { expect } from '@playwright/test';
import { listSeriousViolations } from '../support/listSeriousViolations';
import { clickControl, openPreview, pickFiles, test, waitForText } from '../support/previewTest';

/** Onboards a fresh install that arrives today, offline. */
async function completeOnboarding(page, tripType, restrictionNames) {
  await openPreview(page, { network: 'offline' });
  await expectAccessibleScreen(page, 'Set up my trip');
  await clickControl(page, 'Set up my trip');
  await clickControl(page, tripType, 'radio');
  await clickControl(page, 'Continue');
  await clickControl(page, 'Arrival date');
  await clickControl(page, 'Choose Sat 9 Jan');
  await clickControl(page, 'Continue');
  await clickControl(page, 'Continue');
  for (const name of restrictionNames) {
    await clickControl(page, name, 'checkbox');
  }
  await clickControl(page, 'Finish');
  await expectAccessibleScreen(page, 'Arrived');
}

async function expectAccessibleScreen(page, expectedText) {
  await waitForText(page, expectedText);
  expect(await listSeriousViolations(page)).toEqual([]);
}

test('a parent orders from screenshots for a child with a peanut allergy', async ({ page }) => {
  await completeOnboarding(page, 'Tourist', ['Peanut']);
  await clickControl(page, 'Allergy card');
  await clickControl(page, 'My child', 'tab');
  await expectAccessibleScreen(page, /My child has a severe allergy/);
  await clickControl(page, 'Close');

  await clickControl(page, 'Scan', 'tab');
  await pickFiles(page, 'Photos', ['dev/samples/menu.jpg', 'dev/samples/menu.jpg']);
  await expectAccessibleScreen(page, /^12 dishes/);
  await clickControl(page, 'Add to order: Mapo tofu');
  await clickControl(page, 'Show order');
  await expectAccessibleScreen(page, 'Your order');
  await clickControl(page, 'Copy allergy note');

  expect(await page.evaluate(() => navigator.clipboard.readText())).toMatch(/孩子对花生严重过敏/);
});

test('a business visitor with no data shows a pasted hotel to a driver', async ({ page }) => {
  await completeOnboarding(page, 'Business', []);
  await page.evaluate(() =>
    navigator.clipboard.writeText('Booking no. 1234567890\nPeace Hotel 和平饭店\nAddress: 上海市黄浦区南京东路20号'),
  );

  await clickControl(page, 'Save your hotel');
  await clickControl(page, 'Paste copied text');
  await expectAccessibleScreen(page, 'Filled in from your booking');
  await clickControl(page, 'Save');
  await clickControl(page, 'Show to driver');

  await expectAccessibleScreen(page, /^上海市黄浦区南京东路20号$/);
});

test('a vegetarian student is reminded of the permit and warned of hidden meat', async ({ page }) => {
  await completeOnboarding(page, 'Student', ['Vegetarian']);
  await waitForText(page, 'residence permit');

  await clickControl(page, 'Dishes');
  await page.getByRole('searchbox').fill('mapo doufu');

  await expectAccessibleScreen(page, 'Mapo tofu');
  await expect(page.getByRole('button', { name: /^Contains meat or seafood Mapo tofu/ }).first()).toBeVisible();
});

test('someone who has lost a passport reaches the card for the police', async ({ page }) => {
  await openPreview(page, { network: 'offline' });

  await clickControl(page, 'Emergency numbers');
  await expectAccessibleScreen(page, 'Ask someone to call for you');
  await clickControl(page, 'Lost passport');
  await expectAccessibleScreen(page, 'Report it to the police');
  await clickControl(page, 'Show the card for step 1');

  await expectAccessibleScreen(page, /报案回执/);
});
