import type { FileStore } from '@craftsman/domain/services/file-store';
import type { Store } from '../../data/store/store';
import { createPrefetchLoops } from './create-prefetch-loops';
import { createTransferLoops } from './create-transfer-loops';
import { runBatchLoop } from './run-batch-loop';

interface FileSync {
  /** Aborts running transfers. Resolves when the store is no longer in use. */
  stop(): Promise<void>;
}

export function startFileSync(store: Store, fileStore: FileStore): FileSync {
  const controller = new AbortController();
  const loops = [
    ...createTransferLoops(store, fileStore, controller.signal),
    ...createPrefetchLoops(store),
  ];
  const completion = Promise.all(loops.map((loop) => runBatchLoop(store, loop, controller.signal)));
  return {
    async stop() {
      controller.abort();
      await completion;
    },
  };
}
