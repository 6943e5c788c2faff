import type { Worker } from '@craftsman/domain/records/worker';
import type { StoreReader } from '../store/store';

export function listWorkers(store: StoreReader): Promise<Worker[]> {
  return store.list('workers', 'byName');
}
