import { createFakeBackend } from '../../test/support/createFakeBackend';
import { createTestServices } from '../../test/support/createTestServices';
import { startTestApp } from '../../test/support/startTestApp';

let app;
let fetchLiveInfo;

beforeEach(async () => {
  app = await startTestApp(createTestServices({ backend: createFakeBackend() }));
  ({ fetchLiveInfo } = app.services.backend.liveInfoProvider);
  await app.tripStore.createTrip({});
  await app.liveInfoStore.refreshIfDue();
});

it('keeps the last snapshot when a refresh fails', async () => {
  fetchLiveInfo.mockRejectedValue(new Error('timeout'));

  await app.liveInfoStore.refreshSnapshot();

  expect(app.liveInfoStore).toMatchObject({ status: 'failed', snapshot: { info: { tempC: 24 } } });
});

it('applies the 30-minute limit to each city', async () => {
  await app.tripStore.updateTrip({ cityId: 'xian' });

  await app.liveInfoStore.refreshIfDue();

  expect(fetchLiveInfo.mock.calls).toEqual([['beijing'], ['xian']]);
});

it('uses another city’s rate but not its weather', async () => {
  await app.tripStore.updateTrip({ cityId: 'xian' });

  expect([app.liveInfoStore.preferredRate.cnyPerUnit, app.liveInfoStore.snapshot]).toEqual(['7.2315', undefined]);
});

it('returns to the live rate when the user’s own is deleted', async () => {
  await app.liveInfoStore.saveOwnRate('USD', '7');

  await app.liveInfoStore.saveOwnRate('USD', null);

  expect(app.liveInfoStore.preferredRate.source).toBe('provider');
});
