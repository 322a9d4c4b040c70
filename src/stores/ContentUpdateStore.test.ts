import manifest from '../../generated/content/manifest.json';
import { tables } from '../../generated/content/pack.json';
import { createFakeBackend } from '../../test/support/createFakeBackend';
import { createTestServices } from '../../test/support/createTestServices';
import { readUserTables, seedEveryTable } from '../../test/support/seedEveryTable';
import { startTestApp } from '../../test/support/startTestApp';

const HOUR_MS = 3_600_000;
let app;
let backend;

beforeEach(async () => {
  backend = createFakeBackend();
  app = await startTestApp(createTestServices({ backend }));
});

it('replaces the content with a higher version', async () => {
  backend.publishPack({ phrases: tables.phrases.slice(0, 1) });

  await app.contentUpdateStore.checkForUpdate();

  expect(app.contentStore.guide.phrases).toHaveLength(1);
});

it.each([
  ['upToDate', {}],
  ['newerFormat', { version: 99, formatVersion: 99 }],
  ['oversized', { version: 99, byteCount: 1e9 }],
])('downloads nothing when the pack is %s', async (expectedStatus, manifestChanges) => {
  backend.contentPackProvider.fetchManifest.mockResolvedValue({ ...manifest, ...manifestChanges });

  await app.contentUpdateStore.checkForUpdate();

  expect(app.contentUpdateStore.state.status).toBe(expectedStatus);
  expect(backend.contentPackProvider.downloadPack).not.toHaveBeenCalled();
});

it('keeps the installed version when the pack is damaged', async () => {
  backend.publishPack({ dishes: [{ id: 'incomplete' }] });

  await app.contentUpdateStore.checkForUpdate();

  expect([app.contentUpdateStore.state.status, app.contentStore.version]).toEqual(['damaged', manifest.version]);
});

it('keeps the old content and every user record when an install is interrupted', async () => {
  const { services } = app;
  await seedEveryTable(app, services);
  await app.contentUpdateStore.checkForUpdate();
  const expectedTables = await readUserTables(services.disk);
  backend.publishPack({ phrases: tables.phrases.slice(0, 1) });
  services.disk.failStatements(/insert into "contentPack"/);

  await app.contentUpdateStore.checkForUpdate();

  const { contentStore } = await startTestApp(services);
  expect(app.contentUpdateStore.state.status).toBe('installFailed');
  expect(contentStore.guide.phrases).toHaveLength(tables.phrases.length);
  expect(await readUserTables(services.disk)).toEqual(expectedTables);
});

it.each([
  [23, 1],
  [24, 2],
])('after %i hours has checked quietly %i times', async (hourCount, expectedCheckCount) => {
  await app.contentUpdateStore.checkIfDue();
  app.services.clock.timestamp += hourCount * HOUR_MS;
  const { contentUpdateStore } = await startTestApp(app.services);

  await contentUpdateStore.checkIfDue();

  expect(backend.contentPackProvider.fetchManifest).toHaveBeenCalledTimes(expectedCheckCount);
});
