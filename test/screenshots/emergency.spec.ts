import { clickControl, fillField, openPreview, test } from '../support/previewTest';
import { captureScreen } from './captureScreen';

test.beforeEach(async ({ page }) => {
  await openPreview(page, { sample: 'travelling' });
  await clickControl(page, 'Emergency', 'tab');
});

test('calls and contacts', async ({ page }) => {
  await captureScreen(page, 'emergency', { isDense: true });
  await clickControl(page, 'Call 120');
  await captureScreen(page, 'emergency-cannot-call');
  await clickControl(page, 'Close');
  await clickControl(page, 'Ambulance');
  await captureScreen(page, 'emergency-bystander-card');
  await clickControl(page, 'Close');
  await page.getByText('Immigration line').scrollIntoViewIfNeeded();
  await captureScreen(page, 'emergency-contacts');
  await clickControl(page, 'Add your embassy');
  await clickControl(page, 'Save');
  await captureScreen(page, 'emergency-contact-invalid');
});

test('guides', async ({ page }) => {
  await clickControl(page, 'Emergency phrases');
  await captureScreen(page, 'emergency-phrases');
  await clickControl(page, /^Back$/);
  await clickControl(page, 'Lost passport');
  await captureScreen(page, 'emergency-lost-passport', { isDense: true });
  await clickControl(page, 'Back');
  await clickControl(page, 'My medical card');
  await captureScreen(page, 'medical-card-empty');
  await clickControl(page, 'Fill it in');
  await clickControl(page, 'Penicillin', 'checkbox');
  await clickControl(page, 'Asthma', 'checkbox');
  await captureScreen(page, 'medical-card-form');
  await clickControl(page, 'Save');
  await captureScreen(page, 'medical-card');
});

test('many contacts', async ({ page }) => {
  for (const name of ['British Consulate-General Shanghai, consular emergencies', 'Mum', 'Li Wei', 'Tour guide']) {
    await clickControl(page, /^Add$/);
    await fillField(page, 'Name', name);
    await fillField(page, 'Phone', '+44 20 7946 0100');
    await clickControl(page, 'Save');
  }
  await page.getByText('Immigration line').scrollIntoViewIfNeeded();
  await captureScreen(page, 'emergency-contacts-many', { isDense: true });
});
