import { fireEvent, screen } from '@testing-library/react-native';
import { buildAddress, buildRecognitionResult } from '../support/records';
import { flushPromises, renderApp } from '../support/renderApp';
import { enterText, pressButton, restartApp } from '../support/userActions';

describe('a saved address', () => {
  let services;

  beforeEach(async () => {
    services = await renderApp({
      trip: { arrivalDate: '2027-01-09' },
      seedData: ({ addressStore }) =>
        addressStore.saveRecord('hotel', buildAddress({ coordinatesText: '31.2393, 121.4895' })),
    });
  });

  it('check 6: opens the system maps app with directions to its coordinates', async () => {
    await pressButton('Addresses');

    await pressButton('Navigate');

    expect(services.linkOpener.openUrl).toHaveBeenCalledWith('https://maps.apple.com/?daddr=31.2393,121.4895');
  });

  it('check 12: is gone after it is deleted and the app restarts', async () => {
    await pressButton(/Peace Hotel/);
    await pressButton('Delete');
    await pressButton('Yes, delete');

    await restartApp(services);
    await pressButton('Addresses');

    expect(screen.getByText('Save your hotel first')).toBeOnTheScreen();
  });

  it('is one tap from Home for a driver after arrival', async () => {
    await pressButton('Show to driver');

    expect(screen.getByText('上海市黄浦区南京东路20号')).toBeOnTheScreen();
  });

  it('offers Amap when it is installed', async () => {
    services.linkOpener.canOpenUrl.mockImplementation(async url => url.startsWith('iosamap:'));
    await pressButton('Navigate');

    await pressButton('Amap');

    expect(services.linkOpener.openUrl).toHaveBeenCalledWith(expect.stringMatching(/^iosamap:.*dlat=31.2393/));
  });

  it('says Maps unavailable when no maps app opens', async () => {
    services.linkOpener.openUrl.mockResolvedValue(false);

    await pressButton('Navigate');

    expect(screen.getByText('Maps unavailable')).toBeOnTheScreen();
  });

  it('copies its Chinese address', async () => {
    await pressButton(/Peace Hotel/);

    await pressButton('Copy for a ride app');

    expect(services.clipboard.writeText).toHaveBeenCalledWith('上海市黄浦区南京东路20号');
  });
});

describe('the address form', () => {
  let services;

  beforeEach(async () => {
    services = await renderApp();
    await pressButton('Addresses');
    await pressButton('Paste from a booking');
  });

  it('fills in a pasted booking, and asks before it is lost', async () => {
    services.clipboard.readText.mockResolvedValue('和平饭店\n地址：上海市黄浦区南京东路20号');

    await pressButton('Paste copied text');
    await pressButton('Back');

    expect(screen.getByLabelText('Chinese name')).toHaveDisplayValue('和平饭店');
    expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
  });

  it('fills in a screenshot of a booking', async () => {
    services.textRecognizer.recognizeLines.mockResolvedValue(
      buildRecognitionResult('和平饭店', '上海市黄浦区南京东路20号'),
    );

    await pressButton('Pick a screenshot');

    expect(screen.getByLabelText('Chinese address')).toHaveDisplayValue('上海市黄浦区南京东路20号');
  });

  it('needs a Chinese address or coordinates, and keeps what was typed', async () => {
    await enterText('English name', 'Peace Hotel');

    await pressButton('Save');

    expect(screen.getByText('Add the Chinese address or coordinates.')).toBeOnTheScreen();
    expect(screen.getByLabelText('English name')).toHaveDisplayValue('Peace Hotel');
  });

  it('offers a choice between several phone numbers', async () => {
    await enterText('Phone', '021-55500100，13800138000');

    await pressButton('Use 13800138000');

    expect(screen.getByLabelText('Phone')).toHaveDisplayValue('13800138000');
  });

  it('saves once on a double tap', async () => {
    await enterText('Chinese address', '北京市东城区');
    const saveButton = screen.getByRole('button', { name: 'Save' });
    const releaseStatements = services.disk.holdStatements();

    await fireEvent.press(saveButton);
    await fireEvent.press(saveButton);
    releaseStatements();
    await flushPromises();

    expect(await services.disk.executeSql('user.db', 'select * from address')).toHaveLength(1);
  });

  it('stays open with its text when the write fails', async () => {
    await enterText('Chinese address', '北京市东城区');
    services.disk.failStatements(/insert/);

    await pressButton('Save');

    expect(screen.getByText(/That change was not saved/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Chinese address')).toHaveDisplayValue('北京市东城区');
  });
});
