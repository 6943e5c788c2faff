import type { Store } from '../../src/data/store/store';
import { insertSampleDirectory, type SampleDirectory } from './sample-directory';

/** Fills an empty store with a small painting firm, dated relative to today. */
export async function insertSampleFirm(store: Store): Promise<SampleDirectory> {
  return insertSampleDirectory(store);
}
