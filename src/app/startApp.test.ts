import { createFakeBackend } from '../../test/support/createFakeBackend';
import { createTestServices } from '../../test/support/createTestServices';
import { seedEveryTable } from '../../test/support/seedEveryTable';
import { startTestApp } from '../../test/support/startTestApp';
import { startApp } from './startApp';

it('reads no dish rows when the content is installed', async () => {
  const { services } = await startTestApp();
  services.disk.executedStatements.length = 0;

  await startTestApp(services);

  expect(services.disk.executedStatements.flatMap(statement => statement.parameters)).not.toContain('dishes');
});

it('does not replace a damaged user.db', async () => {
  const services = createTestServices();
  await services.disk.damageFile('user.db');

  await Promise.allSettled([startTestApp(services)]);

  await expect(services.disk.executeSql('user.db', 'select * from sqlite_schema')).rejects.toMatchObject({
    message: expect.stringContaining('not a database'),
  });
});

it('deletes only the photos that no row refers to', async () => {
  const { services, ...stores } = await startTestApp(createTestServices({ backend: createFakeBackend() }));
  await seedEveryTable(stores, services);
  const usedFileNames = await services.photoStorage.listFileNames();
  await services.photoStorage.importPhoto('file:///orphan.jpg');

  await startTestApp(services);

  expect(await services.photoStorage.listFileNames()).toEqual(usedFileNames);
});

it('writes the widget snapshot when the checklist changes', async () => {
  const { checklistStore, tripStore, services } = await startTestApp();
  await tripStore.createTrip({ type: 'business', arrivalDate: '2027-01-19' });

  await checklistStore.setDone('visa', true);

  expect(services.widgetStorage.writeSnapshot).toHaveBeenLastCalledWith({
    formatVersion: 1,
    arrivalDate: '2027-01-19',
    completionPercent: 4,
    nextTaskTitle: 'Check your passport’s expiry date',
  });
});

it('keeps downloaded content when the app stops during a dictionary load', async () => {
  const services = createTestServices({ backend: createFakeBackend() });
  const { stores, stopApp } = await startApp(services);
  services.backend.publishPack();
  await stores.contentUpdateStore.checkForUpdate();
  const downloadedVersion = stores.contentStore.version;
  const releaseStatements = services.disk.holdStatements();
  const loadPromise = stores.contentStore.loadDictionary();

  await stopApp();
  releaseStatements();
  await loadPromise;

  expect((await startTestApp(services)).contentStore.version).toBe(downloadedVersion);
});

it('does not install a pack whose download ends after the app has stopped', async () => {
  const services = createTestServices({ backend: createFakeBackend() });
  const { stores, stopApp } = await startApp(services);
  const bundledVersion = stores.contentStore.version;
  const { downloadPack } = services.backend.contentPackProvider;
  services.backend.publishPack();
  downloadPack.mockImplementationOnce(() => stopApp().then(downloadPack));

  await stores.contentUpdateStore.checkForUpdate();

  expect((await startTestApp(services)).contentStore.version).toBe(bundledVersion);
});
