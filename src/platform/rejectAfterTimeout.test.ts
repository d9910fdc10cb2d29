import { rejectAfterTimeout, TimeoutError } from './rejectAfterTimeout';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

it('resolves with a result that arrives before the timeout', async () => {
  const result = rejectAfterTimeout(new Promise((resolve) => setTimeout(resolve, 999, 'result')), 1000);

  await jest.advanceTimersByTimeAsync(1000);

  await expect(result).resolves.toBe('result');
});

it('rejects with the error of a failed operation', async () => {
  const error = new Error('Operation failed');

  await expect(rejectAfterTimeout(Promise.reject(error), 1000)).rejects.toBe(error);
});

it('rejects with a TimeoutError when the operation is still pending at the timeout', async () => {
  const result = rejectAfterTimeout(new Promise(() => undefined), 1000);

  jest.advanceTimersByTime(1000);

  await expect(result).rejects.toBeInstanceOf(TimeoutError);
});

it('clears its timer once the operation settles', async () => {
  await rejectAfterTimeout(Promise.resolve(), 1000);

  expect(jest.getTimerCount()).toBe(0);
});
