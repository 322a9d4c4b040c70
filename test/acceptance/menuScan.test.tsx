import { screen } from '@testing-library/react-native';
import { createTestServices } from '../support/createTestServices';
import { buildRecognitionResult } from '../support/records';
import { renderApp, renderAppWithDictionary } from '../support/renderApp';
import { emitDeviceEvent, pressButton, pressControl, pressTab, restartApp, scanMenu } from '../support/userActions';

describe('offline with a peanut allergy', () => {
  let services;

  beforeEach(async () => {
    services = await renderAppWithDictionary({ trip: { allergenIds: ['peanut'] } });
    await emitDeviceEvent(services.connectivityEvents, false);
  });

  it('check 3: lists 宫保鸡丁 in English with a peanut alert', async () => {
    await scanMenu(services, '宫保鸡丁 38元');

    expect(screen.getByText('Kung Pao chicken')).toBeOnTheScreen();
    expect(screen.getByText('Contains peanut')).toBeOnTheScreen();
  });

  it('check 4: shows the raw text of a line that is not in the dictionary', async () => {
    await scanMenu(services, '月下独酌 32元');

    expect(screen.getByText('月下独酌')).toBeOnTheScreen();
    expect(screen.getByText('Not in dictionary')).toBeOnTheScreen();
  });

  it('plays the alert haptic for a red warning', async () => {
    await scanMenu(services, '宫保鸡丁');

    expect(services.haptics.playEffect).toHaveBeenLastCalledWith('alert');
  });

  it('mentions peanut oil once', async () => {
    await scanMenu(services, '宫保鸡丁', '米饭');

    expect(screen.getAllByText(/cook in peanut oil/)).toHaveLength(1);
  });

  it('hides dishes with no warning under Flagged', async () => {
    await scanMenu(services, '宫保鸡丁', '米饭');

    await pressTab('Flagged 1');

    expect(screen.queryByText('米饭')).not.toBeOnTheScreen();
  });

  it('opens the reasons for a warning from its outline on the photo', async () => {
    await scanMenu(services, '宫保鸡丁');

    await pressButton('On the photo: Kung Pao chicken');

    expect(screen.getByText('From peanuts')).toBeOnTheScreen();
  });

  it('lists a dish once when an added page repeats it', async () => {
    await scanMenu(services, '宫保鸡丁', '米饭');
    services.textRecognizer.recognizeLines.mockResolvedValue(buildRecognitionResult('米饭', '雪碧'));

    await pressButton('Add page');
    await pressButton('Take photo');

    expect(screen.getByText('3 dishes, 1 flagged')).toBeOnTheScreen();
  });

  it('copies the allergy note with no order', async () => {
    await scanMenu(services, '米饭');

    await pressButton('Copy allergy note');

    expect(services.clipboard.writeText).toHaveBeenCalledWith(expect.stringMatching(/花生.*过敏/));
  });

  it('says that an open scan was deleted from the history', async () => {
    await scanMenu(services, '米饭');
    await pressButton('Add page');
    await pressButton('History');
    await pressButton(/^Delete the scan/);
    await pressButton('Yes, delete');

    await pressButton('Back');
    await pressButton('Close');

    expect(screen.getByText('This scan was deleted')).toBeOnTheScreen();
  });

  it('names a photo that was left out of the scan', async () => {
    services.photoPicker.pickPhotos.mockResolvedValue({ status: 'picked', photoUris: ['file:///1', 'file:///2'] });
    services.textRecognizer.recognizeLines
      .mockResolvedValueOnce(buildRecognitionResult('米饭'))
      .mockResolvedValueOnce(buildRecognitionResult());
    await pressTab('Scan');

    await pressButton('Photos');

    expect(screen.getByText('Photo 2 had no readable text.')).toBeOnTheScreen();
  });

  it.each([
    ['No text found', async () => buildRecognitionResult()],
    ['That file did not open', async () => ({ status: 'unreadableFile' })],
    ['The text reader stopped', () => Promise.reject(new Error('model not loaded'))],
  ])('has its own message for a failed photo: %s', async (expectedTitle, recognizeLines) => {
    services.textRecognizer.recognizeLines.mockImplementation(recognizeLines);
    await pressTab('Scan');

    await pressButton('Take photo');

    expect(screen.getByText(expectedTitle)).toBeOnTheScreen();
  });

  describe('after a restart', () => {
    beforeEach(async () => {
      await scanMenu(services, '宫保鸡丁');
      await restartApp(services);
      await pressTab('Scan');
      await pressButton('History');
    });

    it('opens a scan from the history with its warning', async () => {
      await pressButton(/1 dish, 1 flagged/);

      expect(screen.getByText('Contains peanut')).toBeOnTheScreen();
    });

    it('deletes a scan from the history', async () => {
      await pressButton(/^Delete the scan/);
      await pressButton('Yes, delete');

      expect(screen.getByText('No menus yet')).toBeOnTheScreen();
    });
  });
});

it('flags an open scan as soon as allergens are set from it', async () => {
  await scanMenu(await renderApp(), '宫保鸡丁');

  await pressButton('Set allergens');
  await pressControl('checkbox', 'Peanut');
  await pressButton('Save');

  expect(screen.getByText('Contains peanut')).toBeOnTheScreen();
});

it('keeps the torch on from Menu to QR mode', async () => {
  await renderApp();
  await pressTab('Scan');

  await pressButton('Turn torch on');
  await pressTab('QR code');

  expect(screen.getByTestId('camera')).toHaveProp('isTorchOn', true);
});

it('starts the camera when the user returns from Settings with access granted', async () => {
  const services = createTestServices();
  services.cameraPermission.requestAccess.mockResolvedValue(false);
  await renderApp({ services });
  await pressTab('Scan');
  await pressButton('Open Settings');

  await emitDeviceEvent(services.foregroundEvents, true);

  expect(screen.getByTestId('camera')).toBeOnTheScreen();
});
