import { awaitWithTimeout } from './awaitWithTimeout';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

it('resolves to the value of a promise that settles in time', async () => {
  await expect(awaitWithTimeout(Promise.resolve('photo'), 1000)).resolves.toBe('photo');
});

it('passes on the rejection of the promise', async () => {
  await expect(awaitWithTimeout(Promise.reject(new Error('No camera')), 1000)).rejects.toThrow('No camera');
});

it('rejects when the promise never settles', async () => {
  const result = awaitWithTimeout(new Promise(() => {}), 1000);

  jest.advanceTimersByTime(1000);

  await expect(result).rejects.toThrow('Timed out after 1000 ms.');
});
