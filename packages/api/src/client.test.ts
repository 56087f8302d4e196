import { expect, onTestFinished, test, vi } from 'vitest';
import { createApiClient } from './client';

test('a call is given up when no answer starts within 10 seconds', async () => {
  vi.useFakeTimers();
  onTestFinished(() => void vi.useRealTimers());
  let isGivenUp = false;
  const api = createApiClient({
    baseUrl: 'https://server.example',
    fetch: (_request, { signal }) =>
      new Promise((_resolve, reject) => signal?.addEventListener('abort', reject)),
  });
  api.GET('/health').catch(() => {
    isGivenUp = true;
  });

  await vi.advanceTimersByTimeAsync(9_999);
  expect(isGivenUp).toBe(false);
  await vi.advanceTimersByTimeAsync(1);
  expect(isGivenUp).toBe(true);
});
