import type { Worker } from '@craftsman/domain/records/worker';
import { foldText } from '@craftsman/domain/text/fold-text';
import type { IndexDefinition } from '../store/index-definition';

export const workerIndexes = {
  indexes: { byName: (worker) => [foldText(worker.name)] },
} satisfies IndexDefinition<Worker>;
