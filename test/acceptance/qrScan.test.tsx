import { fireEvent, screen } from '@testing-library/react-native';
import { renderApp } from '../support/renderApp';
import { pressButton } from '../support/userActions';

const PAYMENT_PAYLOAD = 'wxp://f2f0ExampleToken';
let services;

beforeEach(async () => {
  services = await renderApp();
});

async function scanCode(payload) {
  await pressButton('Check QR');
  await fireEvent(screen.getByTestId('camera'), 'qrCodeRead', payload);
}

it('check 7: labels a wxp:// code as payment, warns, and offers no copy', async () => {
  await scanCode(PAYMENT_PAYLOAD);

  expect(screen.getByText('Payment code')).toBeOnTheScreen();
  expect(screen.getByText('This code sends money')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Copy code' })).not.toBeOnTheScreen();
});

it('check 7: copies a payment code after the confirm step', async () => {
  await scanCode(PAYMENT_PAYLOAD);
  await pressButton(/I understand/);

  await pressButton('Copy code');

  expect(services.clipboard.writeText).toHaveBeenCalledWith(PAYMENT_PAYLOAD);
});

it('check 11: offers Settings and a photo when the camera is denied', async () => {
  services.cameraPermission.requestAccess.mockResolvedValue(false);

  await pressButton('Check QR');

  expect(screen.getByRole('button', { name: 'Open Settings' })).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Pick a photo' })).toBeOnTheScreen();
});

it('does not reopen a closed result while the code is still in view', async () => {
  await scanCode(PAYMENT_PAYLOAD);
  await pressButton('Scan another code');

  await fireEvent(screen.getByTestId('camera'), 'qrCodeRead', PAYMENT_PAYLOAD);

  expect(screen.queryByText('Payment code')).not.toBeOnTheScreen();
});

it('asks about the real host before it opens a link', async () => {
  await scanCode('https://www.bank.example@example.com/menu');

  await pressButton('Open link');

  expect(screen.getByText('Open example.com?')).toBeOnTheScreen();
  expect(services.linkOpener.openInAppBrowser).not.toHaveBeenCalled();
});

it('opens a link after the confirm step', async () => {
  await scanCode('https://example.com/menu');
  await pressButton('Open link');

  await pressButton('Yes, open it');

  expect(services.linkOpener.openInAppBrowser).toHaveBeenCalledWith('https://example.com/menu');
});

it('copies the password of a Wi-Fi code in a photo', async () => {
  services.qrDecoder.decodeQrCodes.mockResolvedValue(['WIFI:S:Lobby;T:WPA;P:tea\\;88;;']);
  await pressButton('Check QR');
  await pressButton('Photos');

  await pressButton('Copy password');

  expect(services.clipboard.writeText).toHaveBeenCalledWith('tea;88');
});

it('leads to Menu Scan when a photo has no code', async () => {
  await pressButton('Check QR');
  await pressButton('Photos');

  await pressButton('Go to Menu Scan');

  expect(screen.getByRole('button', { name: 'Take photo' })).toBeOnTheScreen();
});
