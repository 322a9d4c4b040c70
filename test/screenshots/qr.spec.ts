import { clickControl, openPreview, test, waitForText } from '../support/previewTest';
import { captureScreen } from './captureScreen';

const PAYLOADS = {
  payment: 'wxp://f2f0SampleCodeForThePreview',
  link: 'http://example.com/offers?from=poster',
  ordering: 'https://mp.weixin.qq.com/a/~SampleTable~~',
  transit: 'https://app.shmetro.com/download',
  wifi: 'WIFI:T:WPA;S:Peace Hotel Guest;P:bund1929;;',
  text: '欢迎光临',
  unknown: '',
};

for (const [name, qr] of Object.entries(PAYLOADS)) {
  test(`${name} code`, async ({ page }) => {
    await openPreview(page, { sample: 'planning', qr });
    await clickControl(page, 'Check QR');
    await waitForText(page, 'Scan another code');
    await captureScreen(page, `qr-${name}`, { isDense: name === 'payment' });
  });
}

test('no code', async ({ page }) => {
  await openPreview(page, { sample: 'planning', qr: 'none' });
  await clickControl(page, 'Check QR');
  await captureScreen(page, 'qr-camera');
  await clickControl(page, 'Not scanning?');
  await captureScreen(page, 'qr-not-decoded');
});
