import { ServiceError } from '@craftsman/domain/services/service-error';
import type { Store, StoreChange } from '../../data/store/store';

const FIRST_RETRY_DELAY_MS = 1_000;

/** A write to this local key ends the backoff of every loop, in every tab. */
export const RETRY_REQUEST_KEY = 'fileTransfer/retryRequest';

export type BatchOutcome = 'empty' | 'progressed' | 'failed';

export interface BatchLoop {
  /** Loops with the same name take turns across tabs. */
  name: string;
  maxRetryDelayMs: number;
  /** Whether `change` may have added work. */
  isTrigger: (change: StoreChange) => boolean;
  processBatch: () => Promise<BatchOutcome>;
}

/** Processes batches until `signal` aborts. It idles after an empty batch and backs off after a failed one. */
export async function runBatchLoop(
  store: Store,
  loop: BatchLoop,
  signal: AbortSignal,
): Promise<void> {
  const pending = { hasNewWork: false, hasRetryRequest: false };
  let outcome: BatchOutcome = 'progressed';
  let retryDelayMs = 0;
  let resumeLoop: (() => void) | undefined;

  function resumeIfDue(): void {
    const hasWork = outcome === 'progressed' || (outcome === 'empty' && pending.hasNewWork);
    if (hasWork || pending.hasRetryRequest || signal.aborted) resumeLoop?.();
  }

  async function waitUntilDue(): Promise<void> {
    let timeout: ReturnType<typeof setTimeout> | undefined;
    await new Promise<void>((resolve) => {
      resumeLoop = resolve;
      if (outcome === 'failed') timeout = setTimeout(resolve, retryDelayMs);
      resumeIfDue();
    });
    clearTimeout(timeout);
  }

  async function runBatch(): Promise<BatchOutcome> {
    pending.hasNewWork = false;
    pending.hasRetryRequest = false;
    try {
      return await store.runExclusive(`${store.name}/${loop.name}`, loop.processBatch);
    } catch (error) {
      if (!(error instanceof ServiceError)) console.warn(error);
      return 'failed';
    }
  }

  signal.addEventListener('abort', resumeIfDue);
  const unsubscribe = store.subscribe((changes) => {
    pending.hasNewWork ||= changes.some(loop.isTrigger);
    pending.hasRetryRequest ||= changes.some((change) => change.id === RETRY_REQUEST_KEY);
    resumeIfDue();
  });
  while (!signal.aborted) {
    outcome = await runBatch();
    const doubledDelayMs = Math.max(retryDelayMs * 2, FIRST_RETRY_DELAY_MS);
    retryDelayMs = outcome === 'failed' ? Math.min(doubledDelayMs, loop.maxRetryDelayMs) : 0;
    await waitUntilDue();
  }
  unsubscribe();
}
