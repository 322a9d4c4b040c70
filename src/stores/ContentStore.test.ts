import manifest from '../../generated/content/manifest.json';
import bundledPack from '../../generated/content/pack.json';
import { createTestServices } from '../../test/support/createTestServices';
import { startTestApp } from '../../test/support/startTestApp';

function buildBundledContent(version) {
  return { manifest: { ...manifest, version }, loadPack: jest.fn(async () => ({ ...bundledPack, version })) };
}

it('installs the newer pack of an app update', async () => {
  const { services } = await startTestApp(createTestServices({ bundledContent: buildBundledContent(5) }));

  const { contentStore } = await startTestApp({ ...services, bundledContent: buildBundledContent(6) });

  expect(contentStore.version).toBe(6);
});

it('starts on the older content when the pack of an app update cannot be written', async () => {
  const { services } = await startTestApp(createTestServices({ bundledContent: buildBundledContent(5) }));
  services.disk.failStatements(/insert into "contentTable"/);

  const { contentStore } = await startTestApp({ ...services, bundledContent: buildBundledContent(6) });

  expect(contentStore.version).toBe(5);
});

it.each([4, 5])('does not load a bundled version %i over version 5', async version => {
  const { services } = await startTestApp(createTestServices({ bundledContent: buildBundledContent(5) }));
  const bundledContent = buildBundledContent(version);

  await startTestApp({ ...services, bundledContent });

  expect(bundledContent.loadPack).not.toHaveBeenCalled();
});

it('rebuilds a damaged content.db from the bundle', async () => {
  const services = createTestServices();
  await services.disk.damageFile('content.db');

  const { contentStore } = await startTestApp(services);

  expect(contentStore.guide.checklistItems).toHaveLength(28);
});

it('rebuilds content.db when only the dictionary is damaged', async () => {
  const { contentStore, services } = await startTestApp();
  await services.disk.executeSql('content.db', "update contentTable set rows = '[{' where name = 'dishes'");

  await contentStore.loadDictionary();

  expect(contentStore.dictionary.status).toBe('ready');
});
