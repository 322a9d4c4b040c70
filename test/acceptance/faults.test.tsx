import { screen } from '@testing-library/react-native';
import { createFakeBackend } from '../support/createFakeBackend';
import { createTestServices } from '../support/createTestServices';
import { launchApp, renderApp } from '../support/renderApp';
import { readUserTables, seedEveryTable } from '../support/seedEveryTable';
import { pressButton, pressTab, restartApp } from '../support/userActions';

describe('a failed start', () => {
  it('still calls an emergency number when user.db is damaged', async () => {
    const services = createTestServices();
    await services.disk.damageFile('user.db');
    await launchApp(services);

    await pressButton('Call 120, Ambulance');

    expect(services.linkOpener.openUrl).toHaveBeenCalledWith('tel:120');
  });

  it('opens the saved trip on a retry', async () => {
    const services = await renderApp({ trip: { type: 'student' } });
    services.disk.failStatements(/from "trip"/);
    await restartApp(services);
    services.disk.failStatements(null);

    await pressButton('Try again');

    expect(screen.getByText('Student trip')).toBeOnTheScreen();
  });

  it('asks for an update when user.db is from a newer version', async () => {
    const services = createTestServices();
    await services.disk.executeSql('user.db', 'pragma user_version = 999');

    await launchApp(services);

    expect(screen.getByText('Update the app to continue')).toBeOnTheScreen();
  });
});

it('leaves Emergency reachable after a render error in another screen', async () => {
  const logError = jest.spyOn(console, 'error').mockImplementation(() => {});
  const CameraView = () => {
    throw new Error('native view is missing');
  };
  await renderApp({ services: createTestServices({ CameraView }) });
  await pressTab('Scan');

  await pressButton('Go back');
  await pressTab('Emergency');

  expect(screen.getByText('Lost passport')).toBeOnTheScreen();
  logError.mockRestore();
});

describe('Clear all data', () => {
  let services;

  beforeEach(async () => {
    services = createTestServices({ backend: createFakeBackend() });
    await renderApp({ services, seedData: stores => seedEveryTable(stores, services) });
    await pressButton('Settings');
    await pressButton('Clear all data');
    services.widgetStorage.deleteSnapshot.mockClear();
  });

  it('erases nothing before the confirm step', async () => {
    const tables = await readUserTables(services.disk);

    expect(Object.keys(tables).filter(name => tables[name].length === 0)).toEqual([]);
  });

  it('leaves no row in any table, no photo and no widget snapshot', async () => {
    await pressButton('Erase everything');

    expect(Object.values(await readUserTables(services.disk)).flat()).toEqual([]);
    expect(await services.photoStorage.listFileNames()).toEqual([]);
    expect(services.widgetStorage.deleteSnapshot).toHaveBeenCalled();
  });

  it('returns to onboarding', async () => {
    await pressButton('Erase everything');

    expect(screen.getByRole('button', { name: 'Set up my trip' })).toBeOnTheScreen();
  });
});
