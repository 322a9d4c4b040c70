import { createTestServices } from '../../test/support/createTestServices';
import { DeviceStore } from './DeviceStore';

afterEach(() => jest.useRealTimers());

it('moves to the next day after midnight with no event', () => {
  jest.useFakeTimers();
  const services = createTestServices();
  const deviceStore = new DeviceStore(services);
  deviceStore.startObserving();

  services.clock.timestamp = Date.parse('2027-01-10T00:00:01+08:00');
  jest.runOnlyPendingTimers();

  expect(deviceStore.today).toBe('2027-01-10');
});
