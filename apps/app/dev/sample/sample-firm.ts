import type { Store } from '../../src/data/store/store';
import { insertSampleDirectory, type SampleDirectory } from './sample-directory';
import { insertSampleDocuments } from './sample-documents';
import { insertSampleFiles } from './sample-files';
import { insertSampleMoney } from './sample-money';
import { insertSamplePhotos } from './sample-photos';
import { insertSampleSite } from './sample-site';
import { insertSampleTakeOffs } from './sample-take-offs';

/** Fills an empty store with a small painting firm, dated relative to today. */
export async function insertSampleFirm(store: Store): Promise<SampleDirectory> {
  const directory = await insertSampleDirectory(store);
  await insertSampleSite(store, directory);
  await insertSamplePhotos(store, directory);
  await insertSampleTakeOffs(store, directory);
  await insertSampleFiles(store, directory);
  await insertSampleMoney(store, directory);
  await insertSampleDocuments(store, directory);
  return directory;
}
