import { expect, it, onTestFinished, vi } from 'vitest';
import { openTestStore } from '../../../test/open-test-store';
import { runBatchLoop } from './run-batch-loop';

it('doubles the retry delay up to the limit', async () => {
  const store = await openTestStore();
  vi.useFakeTimers({ now: 0 });
  onTestFinished(() => void vi.useRealTimers());
  const attemptSeconds = [];
  async function processBatch() {
    attemptSeconds.push(Date.now() / 1000);
    return 'failed';
  }

  const controller = new AbortController();
  const loop = { name: 'test', maxRetryDelayMs: 5_000, isTrigger: () => false, processBatch };
  const completion = runBatchLoop(store, loop, controller.signal);
  await vi.advanceTimersByTimeAsync(20_000);
  controller.abort();
  await completion;
  expect(attemptSeconds).toEqual([0, 1, 3, 7, 12, 17]);
});
