import { buildAddress, buildOwnCard } from '../../test/support/records';
import { startTestApp } from '../../test/support/startTestApp';

it('stores text with quotes and SQL as typed', async () => {
  const { ownCardStore, services } = await startTestApp();
  const card = buildOwnCard({ en: `O'Brien"); drop table ownCard; -- 🥜` });

  await ownCardStore.saveRecord('a', card);

  expect((await startTestApp(services)).ownCardStore.records).toEqual([{ ...card, id: 'a' }]);
});

it('keeps an edited record in its position after a restart', async () => {
  const { ownCardStore, services } = await startTestApp();
  await ownCardStore.saveRecord('z', buildOwnCard());
  await ownCardStore.saveRecord('a', buildOwnCard());

  await ownCardStore.saveRecord('z', buildOwnCard({ en: 'Changed' }));

  expect((await startTestApp(services)).ownCardStore.records).toMatchObject([{ id: 'z', en: 'Changed' }, { id: 'a' }]);
});

it('removes coordinates that an edit clears', async () => {
  const { addressStore, services } = await startTestApp();
  await addressStore.saveRecord('a', buildAddress({ coordinatesText: '31.2, 121.4' }));

  await addressStore.saveRecord('a', buildAddress());

  expect((await startTestApp(services)).addressStore.records).toMatchObject([{ coordinates: null }]);
});

it('refuses invalid values', async () => {
  const { ownCardStore } = await startTestApp();

  await expect(ownCardStore.saveRecord('a', buildOwnCard({ zh: ' ' }))).rejects.toThrow('Add the Chinese text.');
});
