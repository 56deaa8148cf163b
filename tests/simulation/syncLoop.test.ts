import { afterEach, beforeEach, expect, test, vi } from 'vitest';
import { ApiError } from '../../mobile/data/Api';
import { SyncLoop } from '../../mobile/data/SyncLoop';

beforeEach(() => void vi.useFakeTimers({ now: 0 }));
afterEach(() => void vi.useRealTimers());

function failingWith(status) {
  const seconds = [];
  const round = () => (seconds.push(Date.now() / 1000), Promise.reject(new ApiError(status, 'code', 'reason')));
  return { seconds, loop: new SyncLoop({ round, onFailure() {} }) };
}

test.each([0, 429, 503])('status %i backs off by 5 s, 30 s, 2 min and then 10 min', async (status) => {
  const { loop, seconds } = failingWith(status);
  await loop.syncNow();
  loop.nudge();
  await vi.advanceTimersByTimeAsync(1400_000);
  await loop.syncNow();
  expect(seconds).toEqual([0, 5, 35, 155, 755, 1355, 1400]);
});

test.each([401, 426])('status %i pauses the outbox', async (status) => {
  const { loop, seconds } = failingWith(status);
  await loop.syncNow();
  await vi.advanceTimersByTimeAsync(3600_000);
  expect(seconds).toEqual([0]);
});
